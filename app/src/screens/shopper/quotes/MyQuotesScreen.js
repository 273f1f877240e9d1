import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ComparisonList } from '../../../components/comparisons/ComparisonList';
import { Button, EmptyState, PagedList, Screen, Section } from '../../../components/kit';
import { NoneInState } from '../../../components/quotes/NoneInState';
import { RequestCard } from '../../../components/quotes/RequestCard';
import { StateFilter, useStateFilter } from '../../../components/quotes/StateFilter';
import { useRefreshOnFocus } from '../../../services/queries';
import { useMyRequests, useRefreshQuotes } from '../../../services/quotes';
import { CompareTicked, TickableRequest } from './Ticking';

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

function ListHeader({ isTicking, onToggleTicking }) {
  const { t } = useTranslation('quotes');
  const toggle = (
    <Button
      small
      variant="secondary"
      icon={isTicking ? 'close' : 'git-compare-outline'}
      label={t(isTicking ? 'actions.cancel' : 'myQuotes.compare')}
      onPress={onToggleTicking}
    />
  );
  return (
    <>
      <ComparisonList />
      <Section title={t('myQuotes.requests')} action={toggle}>
        <StateFilter />
      </Section>
    </>
  );
}

export function MyQuotesScreen() {
  const { t } = useTranslation('quotes');
  const state = useStateFilter();
  const requests = useMyRequests(state);
  const [tickedIds, setTickedIds] = useState(null);
  const refreshQuotes = useRefreshQuotes();
  useRefreshOnFocus({ isEnabled: true, refetch: refreshQuotes });

  const isTicking = tickedIds !== null;
  const toggleTicking = () => setTickedIds(isTicking ? null : []);
  const hasNone = !state && requests.data?.length === 0;

  const renderRequest = ({ item }) =>
    isTicking ? (
      <TickableRequest request={item} tickedIds={tickedIds} onChange={setTickedIds} />
    ) : (
      <RequestCard request={item} to={{ screen: 'Quote', params: { requestId: item.id } }} />
    );

  return (
    <Screen
      title={t('myQuotes.title')}
      scroll={false}
      onRefresh={refreshQuotes}
      footer={isTicking && <CompareTicked tickedIds={tickedIds} onDone={toggleTicking} />}
    >
      <PagedList
        query={requests}
        onRefresh={refreshQuotes}
        header={!hasNone && <ListHeader isTicking={isTicking} onToggleTicking={toggleTicking} />}
        empty={state ? <NoneInState /> : <NoQuotes />}
        renderItem={renderRequest}
      />
    </Screen>
  );
}
