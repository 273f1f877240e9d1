import { dotted } from '@lukluk/domain/catalog/wording';
import { differencesText } from '@lukluk/domain/matching/wording';
import { formatVatu } from '@lukluk/domain/money/format';
import { useTranslation } from 'react-i18next';
import {
  Badge,
  Footnote,
  Icon,
  makeStyles,
  Row,
  Stack,
  Text,
  Touchable,
} from '../../../../components/kit';
import { useLineName } from '../../../../components/quotes/hooks';
import { targetSize } from '../../../../platform/pointer';
import { useLanguage } from '../../../../stores/preferences';
import { isInstead } from '../reply/lineValues';
import { offerOfProduct } from '../reply/offers';
import { CELL_HEIGHT, FigureCell } from './Cell';

function BestMatch({ row: { index, matches, actions, inputs } }) {
  const { t } = useTranslation('desk');
  const styles = useStyles();
  const offer = offerOfProduct(matches[0]);
  const name = useLineName()(offer);
  // What the product's name only adds is there to read in it.
  const unmet = matches[0].differences.filter(({ wanted }) => wanted);
  const warning = dotted(
    differencesText(useLanguage(), unmet),
    matches[0].stock === 0 && t('storefront:stock.out'),
  );
  const price = offer.unitPriceVt === null ? t('search.noPrice') : formatVatu(offer.unitPriceVt);
  const details = warning || price;
  function take() {
    actions.offer(index, offer);
    inputs.focusSoon(index, 'unitPriceVt');
  }
  return (
    <Touchable
      ref={(button) => inputs.register(index, 'match', button)}
      label={dotted(t('line.take', { item: name }), details)}
      onPress={take}
      style={styles.match}
    >
      <Icon name="add-circle-outline" size={18} color="brandText" />
      <Stack gap="none" grow>
        <Text variant="label" color="brandText">
          {name}
        </Text>
        <Text variant="small" color={warning ? 'warning' : 'muted'}>
          {details}
        </Text>
      </Stack>
    </Touchable>
  );
}

/** What the shop offers on a line. Pressing it looks for another item. */
export function OfferCell({ row, line, onSearch }) {
  const { t } = useTranslation('desk');
  const styles = useStyles();
  const { index, values, requested, matches, inputs } = row;
  const opener = (shown) => ({
    ref: (button) => inputs.register(index, 'item', button),
    label: dotted(shown, line.labelOf('offerOther')),
    onPress: onSearch,
  });

  if (line.isUnmatched && matches?.length > 0) {
    return (
      <Row gap="none">
        <BestMatch row={row} />
        <Touchable {...opener()} style={styles.search}>
          <Icon name="search-outline" size={18} color="muted" />
        </Touchable>
      </Row>
    );
  }

  if (line.isUnmatched || !values.available) {
    const text = t(values.available ? 'line.find' : 'line.unavailable');
    return (
      <Touchable {...opener(text)} style={styles.empty}>
        <Text variant="label" color={values.available ? 'brandText' : 'danger'}>
          {text}
        </Text>
      </Touchable>
    );
  }

  // The requested item has its whole name in the column before.
  const name = (
    <Text variant="label" numberOfLines={values.item ? undefined : 1} style={styles.name}>
      {line.offeredName}
    </Text>
  );
  return (
    <>
      {requested ? (
        <Touchable {...opener(line.offeredName)} style={styles.opener}>
          {name}
          <Icon name="chevron-down" size={13} color="muted" />
        </Touchable>
      ) : (
        name
      )}
      <Row wrap gap="xs">
        {line.badge && <Badge {...line.badge} />}
        {isInstead(values) ? (
          <Row gap="xs">
            <Footnote>{t('table.covers')}</Footnote>
            <FigureCell
              {...line.numberInput('covers')}
              isInvalid={line.errors.covers}
              style={styles.covers}
            />
            <Footnote>{t('table.ofAsked', { qty: requested.qty })}</Footnote>
          </Row>
        ) : (
          <Footnote grow>{line.facts}</Footnote>
        )}
      </Row>
    </>
  );
}

const useStyles = makeStyles(({ colors, radius, space }) => ({
  opener: { minHeight: targetSize(0), flexDirection: 'row', alignItems: 'center', gap: space.xs },
  name: { flexShrink: 1, fontWeight: '700' },
  empty: { minHeight: CELL_HEIGHT, justifyContent: 'center' },
  match: {
    flex: 1,
    minHeight: targetSize(36),
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    marginVertical: 2,
    paddingHorizontal: 6,
    backgroundColor: colors.brandSoft,
    borderRadius: radius.sm,
  },
  search: {
    width: targetSize(32),
    height: targetSize(32),
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.sm,
  },
  covers: {
    width: 48,
    minHeight: targetSize(20),
    paddingHorizontal: space.xs,
    fontSize: 13,
    borderRadius: 6,
  },
}));
