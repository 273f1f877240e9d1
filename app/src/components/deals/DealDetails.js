import { descriptionIn, kindText } from '@lukluk/domain/deals/wording';
import { makeStyles } from '../../context/ThemeContext';
import { useLanguage } from '../../stores/preferences';
import { Card, Footnote, Icon, Row, Stack, Text, useLayout } from '../kit';
import { DealArt } from './DealArt';
import { DealSurface } from './DealSurface';
import { EndsBadge } from './EndsBadge';
import { usePeriodOf, useTitleOf } from './hooks';

/** A deal in full: its banner, text and dates. `children` are its buttons. */
export function DealDetails({ deal, children }) {
  const styles = useStyles();
  const { isWide } = useLayout();
  const language = useLanguage();
  const titleOf = useTitleOf();
  const periodOf = usePeriodOf(deal.shop.timezone);
  const description = descriptionIn(language, deal);
  return (
    <Card flush>
      <DealSurface style={[styles.banner, isWide && styles.wide]}>
        <Stack gap="sm" grow>
          <Text variant="caption" color="onDeal">
            {kindText(language, deal)}
          </Text>
          <Text variant={isWide ? 'display' : 'title'} level={2} color="onDeal">
            {titleOf(deal)}
          </Text>
          <EndsBadge deal={deal} timezone={deal.shop.timezone} />
        </Stack>
        <DealArt deal={deal} size={isWide ? 128 : 96} />
      </DealSurface>
      <Stack style={[styles.words, isWide && styles.wide]}>
        {description ? <Text>{description}</Text> : null}
        <Row>
          <Icon name="calendar-outline" size={18} color="muted" />
          <Footnote grow>{periodOf(deal)}</Footnote>
        </Row>
        <Row wrap>{children}</Row>
      </Stack>
    </Card>
  );
}

const useStyles = makeStyles(({ space }) => ({
  banner: { flexDirection: 'row', alignItems: 'center', gap: space.sm, padding: space.lg },
  words: { padding: space.lg },
  wide: { paddingHorizontal: space.xl },
}));
