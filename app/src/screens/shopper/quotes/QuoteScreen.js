import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ComparisonLinks } from '../../../components/comparisons/ComparisonLinks';
import {
  Column,
  Columns,
  ErrorNotice,
  FooterActions,
  ShopTheme,
  useLayout,
  useScrollToTop,
} from '../../../components/kit';
import { AskAgainButton } from '../../../components/quotes/AskAgainButton';
import { useRequestStatus } from '../../../components/quotes/hooks';
import { Messages } from '../../../components/quotes/Messages';
import { NextSteps } from '../../../components/quotes/NextSteps';
import { RequestDetails } from '../../../components/quotes/RequestDetails';
import { RequestGate } from '../../../components/quotes/RequestGate';
import { RequestItems } from '../../../components/quotes/RequestItems';
import { RequestScreen } from '../../../components/quotes/RequestScreen';
import { RequestSummary } from '../../../components/quotes/RequestSummary';
import { RevisionChanges } from '../../../components/quotes/RevisionChanges';
import { useMe } from '../../../services/account';
import { useReadReceipts, useRefreshQuotes, useRequest } from '../../../services/quotes';
import { AcceptQuotation } from './AcceptQuotation';
import { BuyerRow } from './BuyerRow';
import { Overdue } from './Overdue';
import { DecisionBar, OtherActions } from './QuoteActions';
import { useClosing } from './useClosing';
import { useLineChoice } from './useLineChoice';

/** True from an unread message until the request moves on, so that reading it does not move it. */
function useHadNews({ unreadMessages, state }) {
  const [stateWithNews, setStateWithNews] = useState(null);
  if (unreadMessages > 0 && stateWithNews !== state) setStateWithNews(state);
  return stateWithNews === state;
}

function Quote({ query }) {
  const request = query.data;
  const { isWide } = useLayout();
  const { status, can } = useRequestStatus(request);
  const choice = useLineChoice(request);
  const [isAccepting, setAccepting] = useState(false);
  // The outcome of a decision, or the reason why it failed, is at the top.
  const [scrollRef, showOutcome] = useScrollToTop();
  const closing = useClosing(request, showOutcome);
  const hadNews = useHadNews(request);
  const refreshQuotes = useRefreshQuotes();
  useReadReceipts([request]);

  const footer = can('accept') ? (
    <DecisionBar
      request={request}
      choice={choice}
      closing={closing}
      onAccept={() => setAccepting(true)}
    />
  ) : (
    status === 'expired' &&
    request.businessId &&
    !request.shopSuspended && <AskAgainButton request={request} />
  );
  const messages = <Messages request={request} side="shopper" />;
  const areMessagesFirst = hadNews && !isWide;
  const aside = (
    <>
      {!areMessagesFirst && messages}
      <RequestDetails request={request} side="shopper">
        <BuyerRow request={request} />
      </RequestDetails>
      <OtherActions request={request} closing={closing} />
    </>
  );

  return (
    <ShopTheme shop={request.shop}>
      <RequestScreen
        query={query}
        title={request.shop.name}
        width={isWide ? 'wide' : 'regular'}
        scrollRef={scrollRef}
        footer={footer && <FooterActions>{footer}</FooterActions>}
        onRefresh={refreshQuotes}
      >
        <ErrorNotice error={closing.error} namespace="quotes" />
        <Columns>
          <Column share={3}>
            <RequestSummary request={request} side="shopper" />
            <Overdue request={request} />
            {can('accept') && <RevisionChanges request={request} />}
            <ComparisonLinks requestId={request.id} />
            {areMessagesFirst && messages}
            {request.order && <NextSteps request={request} />}
            <RequestItems
              request={request}
              choice={can('accept') && choice.isAllowed ? choice : undefined}
            />
          </Column>
          <Column share={2}>{aside}</Column>
        </Columns>
        {isAccepting && (
          <AcceptQuotation
            request={request}
            choice={choice}
            onAccepted={showOutcome}
            onClose={() => setAccepting(false)}
          />
        )}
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
