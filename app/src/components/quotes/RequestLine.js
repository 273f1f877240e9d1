import { formatNumber, formatVatu } from '@lukluk/domain/money/format';
import { lineAmount } from '@lukluk/domain/money/pricing';
import { useTranslation } from 'react-i18next';
import { useNameOf } from '../catalog/hooks';
import { ProductPicture } from '../catalog/ProductPicture';
import { Badge, makeStyles, Row, Stack, Text } from '../kit';

export const sumText = ({ qty, unitPriceVt }) =>
  unitPriceVt === null ? formatNumber(qty) : `${formatNumber(qty)} × ${formatVatu(unitPriceVt)}`;

/** How the shop's answer departs from what was asked, as names under `items.marks`. */
function departures({ qty, unitPriceVt, quoted }) {
  if (!quoted) return [];
  if (!quoted.available) return ['unavailable'];
  const rise = quoted.unitPriceVt - (unitPriceVt ?? quoted.unitPriceVt);
  return [
    quoted.qty < qty && 'fewer',
    quoted.qty > qty && 'more',
    rise < 0 && 'cheaper',
    rise > 0 && 'dearer',
  ].filter(Boolean);
}

function origins({ productId, unitPriceVt, regularPriceVt }) {
  if (!productId) return ['byName'];
  return unitPriceVt < regularPriceVt ? ['deal'] : [];
}

const MARKS = {
  unavailable: { tone: 'danger' },
  fewer: { tone: 'warning' },
  more: { tone: 'warning' },
  cheaper: { tone: 'success', icon: 'arrow-down' },
  dearer: { tone: 'warning', icon: 'arrow-up' },
  deal: { tone: 'dealSoft', icon: 'pricetag' },
  byName: { tone: 'neutral' },
};

function Sum({ line }) {
  const { t } = useTranslation('quotes');
  const isPriced = line.unitPriceVt !== null;
  return (
    <Row wrap justify="space-between" gap="xs">
      <Text color="muted">{isPriced ? sumText(line) : t('items.quantity', { qty: line.qty })}</Text>
      <Text variant={isPriced ? 'strong' : 'small'} color={isPriced ? 'ink' : 'muted'}>
        {isPriced ? formatVatu(lineAmount(line)) : t('items.toBePriced')}
      </Text>
    </Row>
  );
}

/** One of `answeredLines`: what was quoted and, where that differs, what had been asked. */
export function RequestLine({ line, showsSku }) {
  const { t } = useTranslation('quotes');
  const styles = useStyles();
  const nameOf = useNameOf();
  const changes = departures(line);
  const marks = changes.length > 0 ? changes : origins(line);
  const isUnavailable = changes.includes('unavailable');
  return (
    <Row role="listitem" gap="md" align="flex-start" style={styles.line}>
      <ProductPicture
        product={{ ...line, imageUrls: [line.imageUrl] }}
        size="thumb"
        style={styles.picture}
      />
      <Stack gap="xxs" grow>
        <Text variant="strong" color={isUnavailable ? 'muted' : 'ink'}>
          {nameOf(line)}
        </Text>
        {showsSku && line.sku ? (
          <Text variant="small" color="muted">
            {t('storefront:product.sku', { sku: line.sku })}
          </Text>
        ) : null}
        {!isUnavailable && <Sum line={line.quoted ?? line} />}
        {changes.length > 0 && (
          <Text variant="small" color="muted">
            {t('items.requested', { sum: sumText(line) })}
          </Text>
        )}
        {marks.length > 0 && (
          <Row wrap gap="xs" style={styles.marks}>
            {marks.map((mark) => (
              <Badge
                key={mark}
                label={t(`items.marks.${mark}`, { qty: line.quoted?.qty })}
                {...MARKS[mark]}
              />
            ))}
          </Row>
        )}
      </Stack>
    </Row>
  );
}

const useStyles = makeStyles(({ colors, radius, space }) => ({
  line: { padding: space.lg, borderBottomWidth: 1, borderColor: colors.line },
  picture: { width: 48, height: 48, borderRadius: radius.sm },
  marks: { marginTop: space.xs },
}));
