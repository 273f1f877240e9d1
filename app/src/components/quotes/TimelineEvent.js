import { dotted } from '@lukluk/domain/catalog/wording';
import { useTranslation } from 'react-i18next';
import { Footnote, makeStyles, Stack, Text } from '../kit';
import { useShopTimeText } from './hooks';

/** A message in a bubble, on the right if `side` wrote it. Any other event is a quiet line. */
export function TimelineEvent({ event, request, side }) {
  const { t } = useTranslation('quotes');
  const styles = useStyles();
  const time = useShopTimeText(request.shop)(event.createdAt, 'dayAndTime');
  const author = event.isMine ? t('timeline.you') : event.authorName;
  const isOurs = event.side === side;

  if (event.kind !== 'message') {
    const kind = event.kind === 'quoted' && event.revision > 1 ? 'corrected' : event.kind;
    // A shopper knows who did what. A shop has several members.
    const isNamed = side === 'shop' || kind === 'left';
    return (
      <Stack role="listitem">
        <Footnote align="center">
          {dotted(t(`timeline.events.${kind}`), isNamed && author, time)}
        </Footnote>
      </Stack>
    );
  }
  return (
    <Stack role="listitem" gap="xxs" style={[styles.bubble, isOurs ? styles.ours : styles.theirs]}>
      <Text selectable color={isOurs ? 'onBrand' : 'ink'}>
        {event.text}
      </Text>
      <Text variant="small" color={isOurs ? 'onBrand' : 'muted'}>
        {dotted(author, time)}
      </Text>
    </Stack>
  );
}

const useStyles = makeStyles(({ colors, radius, space }) => ({
  bubble: {
    maxWidth: '88%',
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radius.md,
  },
  ours: { alignSelf: 'flex-end', backgroundColor: colors.brand, borderBottomRightRadius: 4 },
  theirs: { alignSelf: 'flex-start', backgroundColor: colors.well, borderBottomLeftRadius: 4 },
}));
