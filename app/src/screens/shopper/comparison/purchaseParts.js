// The parts of a purchase, drawn from its view: a split, what is being accepted, or what was.
import { qtyAndName } from '@lukluk/domain/comparisons/view/cellView';
import { formatNumber, formatVatu } from '@lukluk/domain/money/format';
import isEqual from 'lodash/isEqual';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ShopLogo } from '../../../components/catalog/ShopLogo';
import {
  Badge,
  Card,
  Footnote,
  Icon,
  makeStyles,
  Notice,
  Row,
  Stack,
  Text,
  Touchable,
  useLayout,
} from '../../../components/kit';
import { TOUCH_SIZE } from '../../../theme/tokens';
import { Marks } from './badges';
import { Remarks } from './lineParts';
import { useBatches } from './rowParts';
import { Sentences } from './Verdict';

const LINES_AT_FIRST = 12;

const isWarning = ({ marks }) => marks.some(({ tone }) => tone === 'warning');

/** In a wide window it keeps its height as the words change, so the table under it stays still. */
export function PurchaseHeadline({ purchase: { title, totalVt, summary }, badge }) {
  const styles = useStyles();
  const { isWide } = useLayout();
  return (
    <Card highlighted gap={isWide ? 'xl' : 'xs'} style={isWide && styles.abreast}>
      <Stack gap="xs">
        <Badge tone="brand" label={title} {...badge} />
        <Text variant="display">{formatVatu(totalVt)}</Text>
      </Stack>
      <Stack grow={isWide}>
        <Sentences parts={summary} />
      </Stack>
    </Card>
  );
}

/** Each move words every line anew, so they are compared by what they say. */
const OrderLine = memo(function OrderLine({ line, onMove }) {
  const { t } = useTranslation('comparisons');
  const styles = useStyles();
  const Surface = onMove ? Touchable : View;
  const press = onMove && {
    accessibilityHint: t('mix.moveHint'),
    onPress: () => onMove(line.rowId),
  };
  return (
    <Surface style={styles.line} {...press}>
      <Stack gap="xxs" grow>
        <Marks marks={line.marks}>
          <Text style={styles.name}>{qtyAndName(line)}</Text>
        </Marks>
        <Remarks remarks={line.remarks} />
      </Stack>
      <Text>{formatNumber(line.amountVt)}</Text>
      {onMove && <Icon name="swap-horizontal" size={20} color="brandText" />}
    </Surface>
  );
}, isEqual);

/** One shop's order. With `onMove(rowId)` its lines can be pressed; `rowIds` leaves only those. */
export function OrderCard({ order, rowIds, onMove, style, children }) {
  const styles = useStyles();
  const lines = order.lines.filter(({ rowId }) => !rowIds || rowIds.has(rowId));
  const { shown, more } = useBatches(lines, LINES_AT_FIRST, isWarning);
  return (
    <Card role="group" aria-label={order.heading} gap="none" style={[styles.card, style]}>
      <Row style={styles.shop}>
        <ShopLogo shop={order.shop} size={32} />
        <Text variant="strong" level={2} grow>
          {order.heading}
        </Text>
        <Text variant="strong">{formatVatu(order.totalVt)}</Text>
      </Row>
      {shown.map((line) => (
        <OrderLine key={line.id} line={line} onMove={line.rowId && onMove} />
      ))}
      {more}
      <Stack gap="xs" style={[styles.charges, onMove && styles.clearOfIcons]}>
        {order.charges.map(({ kind, label, amountVt }) => (
          <Row key={kind}>
            <Footnote grow>{label}</Footnote>
            <Footnote>{formatNumber(amountVt)}</Footnote>
          </Row>
        ))}
      </Stack>
      {children}
    </Card>
  );
}

export function Missing({ purchase: { missing }, children }) {
  const { t } = useTranslation('comparisons');
  const { shown, more } = useBatches(missing, LINES_AT_FIRST);
  if (missing.length === 0) return null;
  return (
    <Notice
      tone="warning"
      title={t('purchase.missing', { count: missing.length })}
      message={shown.map(qtyAndName).join('\n')}
    >
      {(more || children) && (
        <>
          {more}
          {children}
        </>
      )}
    </Notice>
  );
}

const useStyles = makeStyles(({ colors, space }) => ({
  abreast: { flexDirection: 'row', alignItems: 'center' },
  card: { paddingVertical: space.xs },
  shop: { paddingVertical: space.sm },
  line: {
    minHeight: TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingVertical: space.sm,
    borderTopWidth: 1,
    borderColor: colors.line,
  },
  name: { flexShrink: 1 },
  charges: { paddingVertical: space.md, borderTopWidth: 1, borderColor: colors.line },
  clearOfIcons: { paddingRight: 20 + space.sm },
}));
