import { formatVatu } from '@lukluk/domain/money/format';
import { documentTotals } from '@lukluk/domain/money/pricing';
import { partOf } from '@lukluk/domain/quotes/orders';
import { useTranslation } from 'react-i18next';
import { Button, OfflineReason, Row, Stack, Text } from '../../../components/kit';
import { AskAgainButton } from '../../../components/quotes/AskAgainButton';
import { useRequestStatus } from '../../../components/quotes/hooks';
import { callPhone } from '../../../platform/otherApps';

function ClosingButton({ action, closing, ...props }) {
  const { t } = useTranslation('quotes');
  return (
    <Button
      grow
      needsNetwork
      label={t(`decisions.${action}.action`)}
      busy={closing.isPending}
      onPress={() => closing.close(action)}
      {...props}
    />
  );
}

function PartTotal({ request: { quotation, shop }, choice: { lineIds, offeredCount } }) {
  const { t } = useTranslation('quotes');
  const count = lineIds.length;
  const { totalVt } = documentTotals(partOf(quotation, lineIds), shop);
  return (
    <Row role="status">
      <Text variant="label" grow>
        {count > 0 ? t('confirm.part', { count, offered: offeredCount }) : t('confirm.noneTicked')}
      </Text>
      {count > 0 && <Text variant="price">{formatVatu(totalVt)}</Text>}
    </Row>
  );
}

/** The footer of a quotation that can be accepted. */
export function DecisionBar({ request, choice, closing, onAccept }) {
  const { t } = useTranslation('quotes');
  return (
    <>
      {choice.isPart && <PartTotal request={request} choice={choice} />}
      <OfflineReason />
      <Row>
        <ClosingButton action="decline" closing={closing} variant="secondary" />
        <Button
          grow
          needsNetwork
          icon="checkmark"
          label={t('decisions.accept.action')}
          disabled={closing.isPending || choice.lineIds.length === 0}
          onPress={onAccept}
        />
      </Row>
    </>
  );
}

export function OtherActions({ request, closing }) {
  const { t } = useTranslation('quotes');
  const { can } = useRequestStatus(request);
  const phone = !request.shopSuspended && request.contacts.shop?.phone;
  return (
    <Stack gap="sm">
      <Button
        variant="soft"
        label={t('askOthers')}
        to={{ screen: 'List', params: { requestId: request.id } }}
      />
      <Row wrap>
        {phone ? (
          <Button
            grow
            variant="secondary"
            icon="call-outline"
            label={t('quote.callShop')}
            onPress={() => callPhone(phone)}
          />
        ) : null}
        {request.businessId && !request.shopSuspended && (
          <Button
            grow
            variant="secondary"
            label={t('quote.visitShop')}
            to={{ screen: 'Shop', params: { slug: request.shop.slug } }}
          />
        )}
        {request.closedAt && <AskAgainButton grow request={request} variant="secondary" />}
        {can('cancel') && <ClosingButton action="cancel" closing={closing} variant="danger" />}
      </Row>
      {can('cancel') && <OfflineReason />}
    </Stack>
  );
}
