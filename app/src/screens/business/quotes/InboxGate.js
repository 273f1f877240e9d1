import { useRoute } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { RequestGate } from '../../../components/quotes/RequestGate';
import { useInboxRequest } from '../../../services/inbox';

/** Loads the shop's request that the address names, and hands its `query` to `screen`. */
export function InboxGate({ screen: Loaded }) {
  const { t } = useTranslation('quotes');
  const { params } = useRoute();
  const query = useInboxRequest(params);
  const isOurs = ({ businessId }) => businessId === params.businessId;
  return (
    <RequestGate query={query} title={t('inbox.request')} belongs={isOurs}>
      <Loaded query={query} />
    </RequestGate>
  );
}
