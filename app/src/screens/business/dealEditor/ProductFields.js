import { dotted } from '@lukluk/domain/catalog/wording';
import { isSale, MAX_PERCENT_OFF } from '@lukluk/domain/deals/planner/terms';
import { useFormikContext } from 'formik';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { NumberField, SegmentedField, useFieldTraits } from '../../../components/form';
import { Button, Card, Notice, Row, Section } from '../../../components/kit';
import { DealWarnings } from '../planner/DealWarnings';
import { CategoriesField } from './CategoriesField';
import { ChosenProducts } from './ChosenProducts';
import { choosesProducts, COVERS, DISCOUNTS } from './dealValues';
import { PasteSpecials } from './PasteSpecials';
import { ProductPicker } from './ProductPicker';
import { useTypedDeal } from './TypedDeal';
import { UnreadRows } from './UnreadRows';
import { useChosenProducts } from './useChosenProducts';

/** For products whose page has not been opened. */
function useOfferTraits(form) {
  const { t } = useTranslation('planner');
  useFieldTraits(form, 'prices.*', { label: t('products.price') });
  useFieldTraits(form, 'bundles.*', {
    label: t('products.multiBuy'),
    show: (bundle) => bundle && `${bundle.qty} ${t('products.for')} ${bundle.priceVt}`,
  });
  useFieldTraits(form, 'whileStocksLast', {
    label: t('deals:whileStocksLast'),
    show: ({ length: count }) => t('products.chosen', { count }),
    isSet: true,
  });
}

function DiscountFields() {
  const { t } = useTranslation('planner');
  const form = useFormikContext();
  const { discount, covers } = form.values;
  const show = (kind, { percentOff }) =>
    dotted(t(`discount.kinds.${kind}`), kind === 'percent' && `${percentOff} %`);
  useOfferTraits(form);
  return (
    <>
      <SegmentedField
        name="discount"
        traits={{ show, governs: ['percentOff', 'covers', 'categoryIds', 'prices', 'bundles'] }}
        label={t('discount.label')}
        hint={t(`discount.hints.${discount}`, { max: MAX_PERCENT_OFF })}
        options={DISCOUNTS.map((value) => ({ value, label: t(`discount.kinds.${value}`) }))}
      />
      {discount === 'percent' && (
        <>
          <NumberField name="percentOff" label={t('discount.percentOff')} suffix="%" />
          <SegmentedField
            name="covers"
            label={t('covers.label')}
            hint={covers === 'products' ? undefined : t(`covers.hints.${covers}`)}
            options={COVERS.map((value) => ({ value, label: t(`covers.kinds.${value}`) }))}
          />
          {covers === 'categories' && <CategoriesField />}
        </>
      )}
    </>
  );
}

/** Products can be deleted while a deal is being edited, or is lying as a draft. */
function DeletedProducts() {
  const { t } = useTranslation('planner');
  const { failure } = useFormikContext();
  const { error, remove } = useChosenProducts();
  if (!error) return null;
  const unknownIds = failure?.error.details?.fields?.productIds?.unknownIds;
  return (
    <Notice tone="danger" message={error}>
      {unknownIds && (
        <Button small label={t('products.removeDeleted')} onPress={() => remove(unknownIds)} />
      )}
    </Notice>
  );
}

function Warnings() {
  const { t } = useTranslation('planner');
  const { input, check } = useTypedDeal();
  if (check) return <DealWarnings warnings={check} />;
  const coversNothing = input.productIds.length === 0 && !isSale(input);
  return (
    coversNothing && input.discount !== 'none' && <Notice message={t('discount.needsProducts')} />
  );
}

function ProductTable({ width, unread }) {
  const { t } = useTranslation('planner');
  const { productIds, discount } = useFormikContext().values;
  const [isPicking, setPicking] = useState(false);
  const look = { variant: 'soft', style: styles.way };
  return (
    <>
      <Row wrap>
        <Button
          label={t('products.choose')}
          icon="add"
          onPress={() => setPicking(true)}
          {...look}
        />
        {discount !== 'percent' && <PasteSpecials onUnread={unread.setRows} {...look} />}
      </Row>
      <UnreadRows rows={unread.rows} onChange={unread.setRows} />
      {productIds.length === 0 && <Warnings />}
      <DeletedProducts />
      {productIds.length > 0 && !isPicking && <ChosenProducts width={width} />}
      {isPicking && <ProductPicker onClose={() => setPicking(false)} />}
    </>
  );
}

/** `unread` is what `useUnreadRows` gives. */
export function ProductFields({ width, unread }) {
  const { t } = useTranslation('planner');
  const { values } = useFormikContext();
  return (
    <Section title={t('products.heading')}>
      <Card gap="lg">
        <DiscountFields />
        {choosesProducts(values) ? <ProductTable width={width} unread={unread} /> : <Warnings />}
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({ way: { flexGrow: 1, flexBasis: 220 } });
