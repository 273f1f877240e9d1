import { dotted } from '@lukluk/domain/catalog/wording';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { Icon, Row, Text } from '../../../../components/kit';
import { useTimeline } from '../../../../services/timeline';

const MOST_MESSAGES = 3;

function unanswered(events) {
  const since = events.slice(events.findLastIndex(({ side }) => side === 'shop') + 1);
  return since.filter(({ kind }) => kind === 'message').slice(-MOST_MESSAGES);
}

/** The note, and messages that await an answer. Under a long table they would be missed. */
export const ShoppersWords = memo(function ShoppersWords({ request }) {
  const { t } = useTranslation('desk');
  const { data: events = [] } = useTimeline(request, 'shop');
  const texts = [request.note, ...unanswered(events).map(({ text }) => text)].filter(Boolean);
  if (texts.length === 0) return null;
  return (
    <Row role="note" aria-label={t('request.note')} align="flex-start">
      <Icon name="chatbubble-outline" size={17} color="brandText" />
      <Text selectable variant="label" grow>
        {dotted(...texts.map((text) => t('quoted', { text })))}
      </Text>
    </Row>
  );
});
