import { formatPhone } from '@lukluk/domain/accounts/contact';
import { dotted } from '@lukluk/domain/catalog/wording';
import { onOneLine } from '@lukluk/domain/documents/paper';
import { neededByText } from '@lukluk/domain/quotes/wording';
import { useTranslation } from 'react-i18next';
import { PdfButton } from '../../../../components/documents/PdfButton';
import { BackButton, IconButton, Row, Stack, Text } from '../../../../components/kit';
import { StateBadge } from '../../../../components/quotes/StateBadge';
import { callPhone } from '../../../../platform/otherApps';

/** Who asks, and where it goes. Its children are more buttons. */
export function PaneHeader({ request, onClose, children }) {
  const { t, i18n } = useTranslation('desk');
  const { id, reference, shopper, contacts, organisation, orderNumber, quotation } = request;
  const phone = contacts.shopper?.phone;
  return (
    <Row>
      {onClose && <BackButton onPress={onClose} />}
      <Stack gap="none" grow>
        <Row wrap>
          <Text variant="heading">{shopper.name}</Text>
          <Text color="muted">{reference}</Text>
          <StateBadge request={request} side="shop" />
        </Row>
        <Text selectable variant="small" color="muted">
          {dotted(
            organisation,
            orderNumber,
            phone && formatPhone(phone),
            t(`storefront:delivery.${request.deliveryMethod}`),
            onOneLine(request.deliveryAddress),
            neededByText(i18n.language, request),
          )}
        </Text>
      </Stack>
      {phone ? (
        <IconButton
          icon="call-outline"
          variant="secondary"
          label={t('request.callName', { name: shopper.name })}
          onPress={() => callPhone(phone)}
        />
      ) : null}
      {quotation && <PdfButton iconOnly variant="secondary" requestId={id} />}
      {children}
    </Row>
  );
}
