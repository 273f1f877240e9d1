import { formatPhone } from '@lukluk/domain/accounts/contact';
import { dotted } from '@lukluk/domain/catalog/wording';
import { onOneLine } from '@lukluk/domain/documents/paper';
import { neededByText } from '@lukluk/domain/quotes/wording';
import { useTranslation } from 'react-i18next';
import { Footnote, IconButton } from '../../../../components/kit';
import { callPhone } from '../../../../platform/otherApps';

/** Who asks, where it goes and by when. */
export function Brief({ request, ...props }) {
  const { t, i18n } = useTranslation('desk');
  const { contacts, organisation, orderNumber, deliveryMethod, deliveryAddress } = request;
  return (
    <Footnote selectable {...props}>
      {dotted(
        organisation,
        orderNumber,
        contacts.shopper && formatPhone(contacts.shopper.phone),
        t(`storefront:delivery.${deliveryMethod}`),
        onOneLine(deliveryAddress),
        neededByText(i18n.language, request),
      )}
    </Footnote>
  );
}

export function CallButton({ request: { shopper, contacts } }) {
  const { t } = useTranslation('desk');
  if (!contacts.shopper?.phone) return null;
  return (
    <IconButton
      icon="call-outline"
      variant="secondary"
      label={t('request.callName', { name: shopper.name })}
      onPress={() => callPhone(contacts.shopper.phone)}
    />
  );
}
