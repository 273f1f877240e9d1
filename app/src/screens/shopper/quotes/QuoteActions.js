import { useTranslation } from 'react-i18next';
import { Button, OfflineReason, Row, Stack } from '../../../components/kit';
import { AskAgainButton } from '../../../components/quotes/AskAgainButton';
import { useRequestStatus } from '../../../components/quotes/hooks';

function DecisionButton({ action, decision: { decide, pendingAction }, ...props }) {
  const { t } = useTranslation('quotes');
  return (
    <Button
      needsNetwork
      label={t(`decisions.${action}.action`)}
      busy={pendingAction === action}
      disabled={pendingAction !== null}
      onPress={() => decide(action)}
      {...props}
    />
  );
}

/** The footer of a quotation: its answer while it is valid, and a way on once it has expired. */
export function DecisionBar({ request, decision }) {
  const { status, can } = useRequestStatus(request);
  return (
    <>
      <OfflineReason />
      <Row>
        {can('decline') && (
          <DecisionButton grow action="decline" decision={decision} variant="secondary" />
        )}
        {can('accept') && (
          <DecisionButton grow action="accept" decision={decision} icon="checkmark" />
        )}
        {status === 'expired' && <AskAgainButton grow request={request} />}
      </Row>
    </>
  );
}

export function OtherActions({ request, decision }) {
  const { t } = useTranslation('quotes');
  const { can } = useRequestStatus(request);
  return (
    <Stack gap="sm">
      <Button
        variant="soft"
        label={t('askOthers')}
        to={{ screen: 'AskOtherShops', params: { requestId: request.id } }}
      />
      <Row wrap>
        {request.businessId && (
          <Button
            grow
            variant="secondary"
            label={t('quote.visitShop')}
            to={{ screen: 'Shop', params: { slug: request.shop.slug } }}
          />
        )}
        {request.closedAt && <AskAgainButton grow request={request} variant="secondary" />}
        {can('cancel') && (
          <DecisionButton grow action="cancel" decision={decision} variant="danger" />
        )}
      </Row>
      {(can('cancel') || request.closedAt) && <OfflineReason />}
    </Stack>
  );
}
