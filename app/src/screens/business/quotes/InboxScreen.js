import { useTranslation } from 'react-i18next';
import { ShopSwitcher } from '../../../components/businesses/ShopSwitcher';
import { Button, EmptyState, PagedList, Screen } from '../../../components/kit';
import { NoneInState } from '../../../components/quotes/NoneInState';
import { RequestCard } from '../../../components/quotes/RequestCard';
import { StateFilter, useStateFilter } from '../../../components/quotes/StateFilter';
import { useInbox, useRefreshInbox } from '../../../services/inbox';
import { useRefreshOnFocus } from '../../../services/queries';

function NoRequests({ businessId }) {
  const { t } = useTranslation('quotes');
  return (
    <EmptyState
      icon="receipt-outline"
      title={t('inbox.emptyTitle')}
      message={t('inbox.emptyMessage')}
    >
      <Button label={t('inbox.share')} to={{ screen: 'ShareShop', params: { businessId } }} />
    </EmptyState>
  );
}

export function InboxScreen({ route }) {
  const { t } = useTranslation('quotes');
  const { businessId } = route.params;
  const state = useStateFilter();
  const requests = useInbox(businessId, state);
  const refreshInbox = useRefreshInbox(businessId);
  useRefreshOnFocus({ isEnabled: true, refetch: refreshInbox });
  return (
    <Screen
      eyebrow={<ShopSwitcher businessId={businessId} />}
      title={t('inbox.title')}
      scroll={false}
      onRefresh={refreshInbox}
    >
      <PagedList
        query={requests}
        onRefresh={refreshInbox}
        header={<StateFilter side="shop" />}
        empty={state ? <NoneInState /> : <NoRequests businessId={businessId} />}
        renderItem={({ item }) => (
          <RequestCard
            request={item}
            side="shop"
            to={{ screen: 'InboxRequest', params: { businessId, requestId: item.id } }}
          />
        )}
      />
    </Screen>
  );
}
