import { dotted } from '@lukluk/domain/catalog/wording';
import { setIn, useFormikContext } from 'formik';
import without from 'lodash/without';
import { memo, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useNameOf } from '../../../components/catalog/hooks';
import { Checkbox, Divider, IconButton, Row, Stack, Text } from '../../../components/kit';
import { drawnOnlyInView } from '../../../platform/longRows';
import { TOUCH_SIZE } from '../../../theme/tokens';
import { toggled } from '../../../utils/lists';
import { DealProduct } from './DealProduct';
import { OfferFields, takesOffer } from './OfferFields';

const NEW_BUNDLE = { qty: '2', priceVt: '' };

function Tick({ product, label, inColumns, ...checkbox }) {
  const nameOf = useNameOf();
  return (
    <Checkbox
      label={label}
      aria-label={dotted(label, nameOf(product))}
      hideLabel={inColumns}
      style={inColumns ? styles.tick : styles.labelledTick}
      {...checkbox}
    />
  );
}

function MultiBuyTick({ entry, setValues, ...tick }) {
  const { t } = useTranslation('planner');
  const { id } = tick.product;
  // A second tap brings back what the first one took away.
  const putAside = useRef(new Map());
  function change(isMultiBuy) {
    const fresh = isMultiBuy ? { bundle: NEW_BUNDLE } : { price: entry.price };
    const { price, bundle } = putAside.current.get(isMultiBuy) ?? fresh;
    putAside.current.set(!isMultiBuy, entry);
    setValues((values) => setIn(setIn(values, `bundles.${id}`, bundle), `prices.${id}`, price));
  }
  return (
    <Tick
      {...tick}
      label={t('products.multiBuy')}
      value={Boolean(entry.bundle)}
      disabled={!takesOffer(tick.product, entry)}
      onChange={change}
    />
  );
}

function WhileStocksLastTick({ entry, setValues, ...tick }) {
  const { t } = useTranslation('deals');
  const flip = (values) => ({
    ...values,
    whileStocksLast: toggled(values.whileStocksLast, tick.product.id),
  });
  return (
    <Tick
      {...tick}
      label={t('whileStocksLast')}
      value={entry.whileStocksLast}
      onChange={() => setValues(flip)}
    />
  );
}

export function ColumnHeadings() {
  const { t } = useTranslation('planner');
  const setsPrices = useFormikContext().values.discount === 'prices';
  const heading = (key, props) => (
    <Text variant="caption" color="muted" {...props}>
      {t(key)}
    </Text>
  );
  const overTick = { align: 'center', style: styles.tick };
  return (
    <Row aria-hidden gap="xs" align="flex-end" style={styles.headings}>
      {heading('products.product', { grow: true })}
      {setsPrices && heading('products.price', { style: styles.offer })}
      {setsPrices && heading('products.multiBuy', overTick)}
      {heading('deals:whileStocksLast', overTick)}
    </Row>
  );
}

/**
 * One of the deal's products: a row of the table, or three short lines where that has no room.
 * `setValues` is the form's, and the other props are the product's Entry.
 */
export const SpecialRow = memo(function SpecialRow({ product, inColumns, setValues, ...entry }) {
  const { t } = useTranslation('planner');
  const name = useNameOf()(product);
  const shown = { product, shop: product.shop, entry };
  const tick = { product, entry, inColumns, setValues };
  const remove = (values) => ({ ...values, productIds: without(values.productIds, product.id) });
  const offer = <OfferFields {...shown} />;
  const ticks = (
    <>
      {entry.setsPrices && <MultiBuyTick {...tick} />}
      <WhileStocksLastTick {...tick} />
    </>
  );
  return (
    <Stack gap="sm" style={styles.row}>
      <Divider />
      <Row gap="xs">
        <DealProduct {...shown} />
        {inColumns && entry.setsPrices && <View style={styles.offer}>{offer}</View>}
        {inColumns && ticks}
        <IconButton
          icon="close"
          color="muted"
          label={t('products.remove', { name })}
          onPress={() => setValues(remove)}
        />
      </Row>
      {!inColumns && (
        <View>
          {offer}
          <View style={styles.ticks}>{ticks}</View>
        </View>
      )}
    </Stack>
  );
});

const styles = StyleSheet.create({
  headings: { paddingRight: TOUCH_SIZE + 4 },
  // It clips what it holds, so it leaves room at its sides for a focus ring.
  row: { ...drawnOnlyInView(170), marginHorizontal: -4, paddingHorizontal: 4, paddingBottom: 8 },
  offer: { width: 256 },
  tick: { width: 84 },
  ticks: { flexDirection: 'row', gap: 12 },
  labelledTick: { flexShrink: 1, gap: 6 },
});
