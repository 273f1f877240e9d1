import { useIsFocused } from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { ErrorNotice, ShopTheme } from '../../../components/kit';
import { useRequestStatus } from '../../../components/quotes/hooks';
import { NextSteps } from '../../../components/quotes/NextSteps';
import { RequestDetails } from '../../../components/quotes/RequestDetails';
import { RequestGate } from '../../../components/quotes/RequestGate';
import { RequestItems } from '../../../components/quotes/RequestItems';
import { RequestScreen } from '../../../components/quotes/RequestScreen';
import { RequestSummary } from '../../../components/quotes/RequestSummary';
import { RevisionChanges } from '../../../components/quotes/RevisionChanges';
import { useMe } from '../../../services/account';
import { useOnline } from '../../../services/connection';
import { useMarkRead, useRequest } from '../../../services/quotes';
import { DecisionBar, OtherActions } from './QuoteActions';
import { useDecision } from './useDecision';

function useReadReceipt({ id: requestId, unread, quotation }) {
  const { mutate: markRead } = useMarkRead();
  const isOnline = useOnline();
  const revision = useIsFocused() && isOnline && unread && quotation.revision;
  useEffect(() => {
    if (revision) markRead({ requestId, revision });
  }, [markRead, requestId, revision]);
}

function Quote({ query }) {
  const request = query.data;
  const scrollRef = useRef(null);
  const { status, can } = useRequestStatus(request);
  // The outcome of a decision, or the reason why it failed, is at the top.
  const decision = useDecision(request, () => scrollRef.current?.scrollTo({ y: 0 }));
  useReadReceipt(request);

  return (
    <ShopTheme shop={request.shop}>
      <RequestScreen
        query={query}
        title={request.shop.name}
        scrollRef={scrollRef}
        footer={
          (can('decline') || (status === 'expired' && request.businessId)) && (
            <DecisionBar request={request} decision={decision} />
          )
        }
      >
        <ErrorNotice error={decision.error} namespace="quotes" />
        <RequestSummary request={request} side="shopper" />
        {can('decline') && <RevisionChanges request={request} />}
        {status === 'accepted' && <NextSteps request={request} />}
        <RequestItems request={request} />
        <RequestDetails request={request} side="shopper" />
        <OtherActions request={request} decision={decision} />
      </RequestScreen>
    </ShopTheme>
  );
}

export function QuoteScreen({ route }) {
  const { t } = useTranslation('quotes');
  const { data: me } = useMe();
  const query = useRequest(route.params.requestId);
  const isMine = ({ shopperId }) => !me || shopperId === me.id;
  return (
    <RequestGate query={query} title={t('quote.title')} belongs={isMine}>
      <Quote query={query} />
    </RequestGate>
  );
}
