import { formatVatu } from '@lukluk/domain/money/format';
import { useTranslation } from 'react-i18next';
import { makeStyles, Row, Text, Touchable, useLayout } from '../../../../components/kit';
import { TOUCH_SIZE } from '../../../../theme/tokens';
import { useShownComparison } from '../ComparisonContext';
import { useMix } from './MixContext';

/** `outcome` is an offer or a Purchase. */
function Way({ label, outcome, isChosen, onPress }) {
  const { t } = useTranslation('comparisons');
  const styles = useStyles();
  const { isWide } = useLayout();
  const { itemCount } = useShownComparison();
  // A total for only some of the items would pass for the lower price.
  const figureOf = ({ totalVt, rowsInFull }) =>
    rowsInFull < itemCount ? t('mix.share', { rowsInFull, itemCount }) : formatVatu(totalVt);
  return (
    <Touchable
      role="radio"
      aria-checked={isChosen}
      style={[styles.way, isWide ? styles.inOneLine : styles.half, isChosen && styles.chosen]}
      onPress={onPress}
    >
      <Text
        variant={outcome ? 'small' : 'label'}
        align="center"
        color={isChosen ? 'onBrand' : 'ink'}
      >
        {label}
      </Text>
      {outcome && (
        <Text variant="label" align="center" color={isChosen ? 'onBrand' : 'ink'}>
          {figureOf(outcome)}
        </Text>
      )}
    </Touchable>
  );
}

/** One shop or several, each with what it comes to. */
export function WaySwitch() {
  const { t } = useTranslation('comparisons');
  const { verdict, offerOf } = useShownComparison();
  const { purchase, isMixing, setMixing } = useMix();
  if (!purchase) return null;

  const shops = purchase.parts.length;
  const mixed =
    shops > 1
      ? { label: t(shops === 2 ? 'mix.twoShops' : 'mix.moreShops', { shops }), outcome: purchase }
      : { label: t('mix.start') };
  return (
    <Row role="radiogroup" aria-label={t('mix.ways')} align="stretch">
      <Way
        label={t('mix.oneShop')}
        outcome={offerOf(verdict.requestIds[0] ?? verdict.closestRequestId)}
        isChosen={!isMixing}
        onPress={() => setMixing(false)}
      />
      <Way {...mixed} isChosen={isMixing} onPress={() => setMixing(true)} />
    </Row>
  );
}

const useStyles = makeStyles(({ colors, radius, space }) => ({
  way: {
    minHeight: TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    paddingVertical: space.xs,
    backgroundColor: colors.card,
    borderWidth: 1,
    borderColor: colors.line,
    borderRadius: radius.lg,
  },
  half: { flex: 1, paddingHorizontal: space.sm },
  inOneLine: { flexDirection: 'row', gap: space.sm, paddingHorizontal: space.xl },
  chosen: { backgroundColor: colors.brand, borderColor: colors.brand },
}));
