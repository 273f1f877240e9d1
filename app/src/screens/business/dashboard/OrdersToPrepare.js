import { useTranslation } from 'react-i18next';
import { ListGroup, ListRow } from '../../../components/kit';
import { useInboxCounts } from '../../../services/inbox';
import { useRefreshOnFocus } from '../../../services/queries';

export function OrdersToPrepare({ businessId }) {
  const { t } = useTranslation('businesses');
  const counts = useInboxCounts(businessId);
  useRefreshOnFocus(counts);
  if (!counts.data?.toPrepare) return null;
  return (
    <ListGroup>
      <ListRow
        icon="bag-handle-outline"
        title={t('dashboard.toPrepare', { count: counts.data.toPrepare })}
        subtitle={t('dashboard.notReady')}
        to={{ screen: 'Inbox', params: { businessId, state: 'to_prepare' } }}
      />
    </ListGroup>
  );
}
