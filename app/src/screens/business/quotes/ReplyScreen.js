import { useTranslation } from 'react-i18next';
import { Notice } from '../../../components/kit';
import { useRequestStatus } from '../../../components/quotes/hooks';
import { RequestScreen } from '../../../components/quotes/RequestScreen';
import { RequestSummary } from '../../../components/quotes/RequestSummary';
import { InboxGate } from './InboxGate';
import { PhoneReply } from './reply/PhoneReply';

function Reply({ query }) {
  const { t } = useTranslation('desk');
  const request = query.data;
  if (useRequestStatus(request).can('quote')) return <PhoneReply request={request} />;
  return (
    <RequestScreen query={query} title={request.shopper.name}>
      <Notice tone="warning" message={t('reply.closed')} />
      <RequestSummary request={request} side="shop" />
    </RequestScreen>
  );
}

export const ReplyScreen = () => <InboxGate screen={Reply} />;
