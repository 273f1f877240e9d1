import { formatPhone } from '@lukluk/domain/accounts/contact';
import { useTranslation } from 'react-i18next';
import { ListGroup, ListRow, Notice, Section } from '../../../../components/kit';
import { callPhone, writeEmail } from '../../../../platform/otherApps';
import { BlockSender } from './BlockSender';

/** How to reach the shopper today, which may not be as the request has it. */
export function ShopperContact({ request }) {
  const { contacts } = request;
  const { t } = useTranslation('desk');
  if (!contacts.shopper) return <Notice tone="warning" message={t('request.shopperGone')} />;
  const { name, phone, email } = contacts.shopper;
  return (
    <Section title={t('request.contact')}>
      <ListGroup>
        {phone ? (
          <ListRow
            icon="call-outline"
            title={t('request.callName', { name })}
            subtitle={formatPhone(phone)}
            onPress={() => callPhone(phone)}
          />
        ) : null}
        {email ? (
          <ListRow
            icon="mail-outline"
            title={t('request.write')}
            subtitle={email}
            onPress={() => writeEmail(email)}
          />
        ) : null}
      </ListGroup>
      <BlockSender request={request} />
    </Section>
  );
}
