import { useTranslation } from 'react-i18next';
import { Button, EmptyState, PagedList, Screen } from '../../../components/kit';
import { NoneInState } from '../../../components/quotes/NoneInState';
import { RequestCard } from '../../../components/quotes/RequestCard';
import { StateFilter, useStateFilter } from '../../../components/quotes/StateFilter';
import { useRefreshOnFocus } from '../../../services/queries';
import { useMyRequests, useRefreshQuotes } from '../../../services/quotes';

function NoQuotes() {
  const { t } = useTranslation('quotes');
  return (
    <EmptyState
      icon="receipt-outline"
      title={t('myQuotes.emptyTitle')}
      message={t('myQuotes.emptyMessage')}
    >
      <Button label={t('cart.browse')} to={{ screen: 'Home' }} />
    </EmptyState>
  );
}

export function MyQuotesScreen() {
  const { t } = useTranslation('quotes');
  const state = useStateFilter();
  const requests = useMyRequests(state);
  const refreshQuotes = useRefreshQuotes();
  useRefreshOnFocus(requests);
  return (
    <Screen title={t('myQuotes.title')} scroll={false} onRefresh={refreshQuotes}>
      <PagedList
        query={requests}
        onRefresh={refreshQuotes}
        header={<StateFilter side="shopper" />}
        empty={state ? <NoneInState /> : <NoQuotes />}
        renderItem={({ item }) => (
          <RequestCard
            request={item}
            side="shopper"
            to={{ screen: 'Quote', params: { requestId: item.id } }}
          />
        )}
      />
    </Screen>
  );
}
