import { formatPhone } from '@lukluk/domain/accounts/contact';
import { can } from '@lukluk/domain/businesses/roles';
import { useTranslation } from 'react-i18next';
import { Button, ListGroup, ListRow, Section, Text } from '../../../components/kit';
import { useRequestStatus } from '../../../components/quotes/hooks';
import { RequestDetails } from '../../../components/quotes/RequestDetails';
import { RequestItems } from '../../../components/quotes/RequestItems';
import { RequestScreen } from '../../../components/quotes/RequestScreen';
import { RequestSummary } from '../../../components/quotes/RequestSummary';
import { callPhone, writeEmail } from '../../../platform/otherApps';
import { useBusiness } from '../../../services/businesses';
import { InboxGate } from './InboxGate';

function ShopperContact({ shopper: { name, phone, email } }) {
  const { t } = useTranslation('quotes');
  return (
    <Section title={t('inbox.contact')}>
      <ListGroup>
        <ListRow
          icon="call-outline"
          title={t('inbox.call', { name })}
          subtitle={formatPhone(phone)}
          onPress={() => callPhone(phone)}
        />
        <ListRow
          icon="mail-outline"
          title={t('inbox.write')}
          subtitle={email}
          onPress={() => writeEmail(email)}
        />
      </ListGroup>
    </Section>
  );
}

function ReplyButton({ request: { id: requestId, businessId, quotation } }) {
  const { t } = useTranslation('quotes');
  const { role } = useBusiness(businessId).data;
  if (!can(role, 'replyToQuotes')) {
    return (
      <Text variant="small" color="muted" align="center">
        {t('inbox.managersOnly')}
      </Text>
    );
  }
  return (
    <Button
      icon="create-outline"
      variant={quotation ? 'soft' : 'primary'}
      label={t(quotation ? 'inbox.correct' : 'inbox.reply')}
      to={{ screen: 'Reply', params: { businessId, requestId } }}
    />
  );
}

function InboxRequest({ query }) {
  const request = query.data;
  const isOpen = useRequestStatus(request).can('quote');
  return (
    <RequestScreen
      query={query}
      title={request.shopper.name}
      footer={isOpen && <ReplyButton request={request} />}
    >
      <RequestSummary request={request} side="shop" />
      <ShopperContact shopper={request.shopper} />
      <RequestDetails request={request} side="shop" />
      <RequestItems request={request} showsSku />
    </RequestScreen>
  );
}

export const InboxRequestScreen = () => <InboxGate screen={InboxRequest} />;
