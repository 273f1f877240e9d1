import { can } from '@lukluk/domain/businesses/roles';
import { otherSide } from '@lukluk/domain/quotes/timeline';
import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useBusiness } from '../../services/businesses';
import { useOnline } from '../../services/connection';
import { useMarkMessagesRead, useTimeline } from '../../services/timeline';
import { Button, Card, ErrorNotice, Footnote, Skeleton, Stack, Text } from '../kit';
import { MessageBox } from './MessageBox';
import { TimelineEvent } from './TimelineEvent';

const RECENT_EVENTS = 6;

const Remark = (props) => <Footnote align="center" {...props} />;

function Events({ events, request, side }) {
  const { t } = useTranslation('quotes');
  const [earlierCount, setEarlierCount] = useState(() =>
    events.findIndex(({ unread }, index) => unread || index >= events.length - RECENT_EVENTS),
  );
  return (
    <>
      {earlierCount > 0 && (
        <Button
          small
          variant="ghost"
          label={t('timeline.showEarlier')}
          onPress={() => setEarlierCount(0)}
        />
      )}
      <Stack role="list" gap="sm">
        {events.slice(earlierCount).map((event) => (
          <TimelineEvent key={event.id} event={event} request={request} side={side} />
        ))}
      </Stack>
    </>
  );
}

function AwaitingEvents({ timeline }) {
  const { t } = useTranslation('quotes');
  if (timeline.isPaused) return <Remark>{t('offline.notSaved')}</Remark>;
  if (timeline.isFetching) return <Skeleton height={44} />;
  return <ErrorNotice error={timeline.error} onRetry={timeline.refetch} />;
}

/** The key of why one cannot write, if there is a reason. */
function whySilent({ contacts, shopSuspended }, side, isReadOnly) {
  if (!contacts[otherSide(side)]) return `timeline.gone.${otherSide(side)}`;
  if (shopSuspended) return 'timeline.suspended';
  return isReadOnly && 'timeline.managersOnly';
}

function Conversation({ request, side, isReadOnly, style }) {
  const { t } = useTranslation('quotes');
  const timeline = useTimeline(request, side);
  const { mutate: markRead } = useMarkMessagesRead(request, side);
  const [isFocused, isOnline] = [useIsFocused(), useOnline()];
  const recipient = request.contacts[otherSide(side)];
  const silence = whySilent(request, side, isReadOnly);

  // What staff read stays unread, for someone who can answer it.
  const isReading = isFocused && isOnline && !isReadOnly;
  const lastId = isReading && timeline.data?.findLast(({ unread }) => unread)?.id;
  useEffect(() => {
    if (lastId) markRead({ side, lastId });
  }, [markRead, side, lastId]);

  return (
    <Card role="region" aria-label={t('timeline.title')} style={style}>
      <Text variant="heading">{t('timeline.title')}</Text>
      {timeline.data ? (
        <Events events={timeline.data} request={request} side={side} />
      ) : (
        <AwaitingEvents timeline={timeline} />
      )}
      {silence ? (
        <Remark>{t(silence)}</Remark>
      ) : (
        <MessageBox request={request} side={side} recipient={recipient} />
      )}
    </Card>
  );
}

function ShopConversation(props) {
  const { role } = useBusiness(props.request.businessId).data;
  return <Conversation {...props} isReadOnly={!can(role, 'replyToQuotes')} />;
}

/** Who did and wrote what on a request, and the box in which its 'shopper' or 'shop' writes. */
export function Messages(props) {
  const OfSide = props.side === 'shop' ? ShopConversation : Conversation;
  return <OfSide key={props.request.id} {...props} />;
}
