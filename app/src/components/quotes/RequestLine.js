import { formatNumber, formatVatu } from '@lukluk/domain/money/format';
import { lineAmount } from '@lukluk/domain/money/pricing';
import { isSameItem } from '@lukluk/domain/quotes/items';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ProductPicture } from '../catalog/ProductPicture';
import { Footnote, makeStyles, Row, Stack, Text, TickBox, Touchable } from '../kit';
import { useLineName } from './hooks';
import { LineDetails } from './LineDetails';

export const sumText = ({ qty, unitPriceVt }) =>
  unitPriceVt === null ? formatNumber(qty) : `${formatNumber(qty)} × ${formatVatu(unitPriceVt)}`;

/** How the shop's answer departs from what was asked, as keys of MARKS. */
function departures(asked, offered) {
  if (!offered) return [];
  if (!asked) return ['extra'];
  if (!offered.available) return ['unavailable'];
  const isShort = offered.covers < asked.qty;
  // The price of another product or pack is neither higher nor lower.
  if (offered.instead) return isShort ? ['instead', 'partly'] : ['instead'];
  const rise = offered.unitPriceVt - (asked.unitPriceVt ?? offered.unitPriceVt);
  return [
    isShort && 'fewer',
    offered.qty > asked.qty && 'more',
    rise < 0 && 'cheaper',
    rise > 0 && 'dearer',
  ].filter(Boolean);
}

function origins({ productId, unitPriceVt, regularPriceVt }, isAnswered) {
  if (!productId) return isAnswered ? [] : ['byName'];
  return unitPriceVt < regularPriceVt ? ['deal'] : [];
}

const MARKS = {
  unavailable: { tone: 'danger' },
  instead: { tone: 'warning', icon: 'swap-horizontal' },
  partly: { tone: 'warning' },
  extra: { tone: 'info', icon: 'add' },
  fewer: { tone: 'warning' },
  more: { tone: 'warning' },
  cheaper: { tone: 'success', icon: 'arrow-down' },
  dearer: { tone: 'warning', icon: 'arrow-up' },
  deal: { tone: 'dealSoft', icon: 'pricetag' },
  byName: { tone: 'neutral' },
};

function Marks({ asked, offered }) {
  const { t } = useTranslation('quotes');
  const changes = departures(asked, offered);
  const { available = true, qty, savingVt } = offered ?? asked;
  const badges = [
    ...(changes.length > 0 ? changes : origins(asked, Boolean(offered))).map((mark) => ({
      ...MARKS[mark],
      label: t(`items.marks.${mark}`, { qty }),
    })),
    available &&
      savingVt > 0 && { ...MARKS.deal, label: t('remarks.saving', { saving: savingVt }) },
  ].filter(Boolean);
  return <LineDetails line={offered ?? asked} badges={badges} />;
}

function Sum({ line, isLeftOut }) {
  const { t } = useTranslation('quotes');
  const styles = useStyles();
  const isPriced = line.unitPriceVt !== null;
  return (
    <Row wrap justify="space-between" gap="xs">
      <Text color="muted">{isPriced ? sumText(line) : t('items.quantity', { qty: line.qty })}</Text>
      {isPriced ? (
        <Text variant="strong" style={isLeftOut && styles.struck}>
          {formatVatu(lineAmount(line))}
        </Text>
      ) : (
        <Footnote>{t('items.toBePriced')}</Footnote>
      )}
    </Row>
  );
}

function AsAsked({ asked, offered }) {
  const { t } = useTranslation('quotes');
  const item = useLineName()(asked);
  const { available, instead, covers } = offered;
  if (available && instead) {
    return <Footnote>{t('remarks.instead', { item, covers, qty: asked.qty })}</Footnote>;
  }
  if (available && !isSameItem(asked, offered)) {
    return (
      <Footnote>{t('items.requested', { sum: `${formatNumber(asked.qty)} × ${item}` })}</Footnote>
    );
  }
  if (departures(asked, offered).length === 0) return null;
  return <Footnote>{t('items.requested', { sum: sumText(asked) })}</Footnote>;
}

/**
 * What the shop `offered`, under its own name, and what was `asked` where that differs. An extra was
 * not asked for, and a new request has no offer. With `onToggle(lineId)` the line is a checkbox.
 */
export const RequestLine = memo(function RequestLine({
  asked,
  offered,
  showsSku,
  isLeftOut,
  onToggle,
}) {
  const { t } = useTranslation('quotes');
  const styles = useStyles();
  const nameOf = useLineName();
  const isUnavailable = offered?.available === false;
  const line = offered?.available ? offered : asked;
  const Surface = onToggle ? Touchable : View;
  const checkbox = onToggle && {
    role: 'checkbox',
    'aria-checked': !isLeftOut,
    onPress: () => onToggle(line.id),
  };
  return (
    <View role="listitem">
      <Surface {...checkbox} style={styles.line}>
        <ProductPicture
          product={{ ...line, imageUrls: [line.imageUrl] }}
          size="thumb"
          style={styles.picture}
        />
        <Stack gap="xxs" grow>
          <Row align="flex-start">
            <Text variant="strong" color={isUnavailable || isLeftOut ? 'muted' : 'ink'} grow>
              {nameOf(line)}
            </Text>
            {onToggle && <TickBox isTicked={!isLeftOut} />}
          </Row>
          {showsSku && line.sku ? (
            <Footnote>{t('storefront:product.sku', { sku: line.sku })}</Footnote>
          ) : null}
          {!isUnavailable && <Sum line={line} isLeftOut={isLeftOut} />}
          {asked && offered && <AsAsked asked={asked} offered={offered} />}
          <Marks asked={asked} offered={offered} />
        </Stack>
      </Surface>
    </View>
  );
});

const useStyles = makeStyles(({ colors, radius, space }) => ({
  line: {
    flexDirection: 'row',
    gap: space.md,
    padding: space.lg,
    borderBottomWidth: 1,
    borderColor: colors.line,
    outlineOffset: -4,
  },
  picture: { width: 48, height: 48, borderRadius: radius.sm },
  struck: { color: colors.muted, textDecorationLine: 'line-through' },
}));
