import { dotted } from '@lukluk/domain/catalog/wording';
import { useFormikContext } from 'formik';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useNameOf } from '../../../components/catalog/hooks';
import { Checkbox, IconButton, Row, Stack, Text } from '../../../components/kit';
import { TOUCH_SIZE } from '../../../theme/tokens';
import { DealProduct } from './DealProduct';
import { OfferFields, takesOffer } from './OfferFields';
import { useChosenProducts } from './useChosenProducts';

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

function MultiBuyTick({ product, inColumns }) {
  const { t } = useTranslation('planner');
  const { values, setFieldValue } = useFormikContext();
  const { id } = product;
  // A second tap brings back what the first one took away.
  const putAside = useRef(new Map());
  if (values.discount !== 'prices') return null;
  function change(isMultiBuy) {
    const typed = { price: values.prices[id], bundle: values.bundles[id] };
    const fresh = isMultiBuy ? { bundle: NEW_BUNDLE } : { price: typed.price };
    const { price, bundle } = putAside.current.get(isMultiBuy) ?? fresh;
    putAside.current.set(!isMultiBuy, typed);
    setFieldValue(`bundles.${id}`, bundle);
    setFieldValue(`prices.${id}`, price);
  }
  return (
    <Tick
      {...{ product, inColumns }}
      label={t('products.multiBuy')}
      value={id in values.bundles}
      disabled={!takesOffer(product, values)}
      onChange={change}
    />
  );
}

function WhileStocksLastTick({ product, inColumns }) {
  const { t } = useTranslation('deals');
  const { values, setFieldValue } = useFormikContext();
  const others = values.whileStocksLast.filter((id) => id !== product.id);
  return (
    <Tick
      {...{ product, inColumns }}
      label={t('whileStocksLast')}
      value={values.whileStocksLast.includes(product.id)}
      onChange={(isOn) => setFieldValue('whileStocksLast', isOn ? [...others, product.id] : others)}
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

/** One of the deal's products: a row of the table, or three short lines where that has no room. */
export function SpecialRow({ product, inColumns }) {
  const { t } = useTranslation('planner');
  const name = useNameOf()(product);
  const { values } = useFormikContext();
  const { remove } = useChosenProducts();
  const offer = <OfferFields product={product} />;
  const ticks = (
    <>
      <MultiBuyTick product={product} inColumns={inColumns} />
      <WhileStocksLastTick product={product} inColumns={inColumns} />
    </>
  );
  return (
    <Stack gap="xs">
      <Row gap="xs">
        <DealProduct product={product} isChosen />
        {inColumns && values.discount === 'prices' && <View style={styles.offer}>{offer}</View>}
        {inColumns && ticks}
        <IconButton
          icon="close"
          color="muted"
          label={t('products.remove', { name })}
          onPress={() => remove([product.id])}
        />
      </Row>
      {!inColumns && offer}
      {!inColumns && <Row>{ticks}</Row>}
    </Stack>
  );
}

const styles = StyleSheet.create({
  headings: { paddingRight: TOUCH_SIZE + 4 },
  offer: { width: 256 },
  tick: { width: 84 },
  labelledTick: { flex: 1, gap: 6 },
});
