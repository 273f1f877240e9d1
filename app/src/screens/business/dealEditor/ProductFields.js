import { dotted } from '@lukluk/domain/catalog/wording';
import { dealOutline } from '@lukluk/domain/deals/planner/inputs';
import { MAX_PERCENT_OFF } from '@lukluk/domain/deals/planner/terms';
import { useFormikContext } from 'formik';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { DealWarnings } from '../../../components/deals/DealWarnings';
import { NumberField, SegmentedField, useFieldTraits } from '../../../components/form';
import { Button, Card, Notice, Section } from '../../../components/kit';
import { useDealCheck } from '../../../services/planner';
import { ChosenProducts } from './ChosenProducts';
import { DISCOUNTS } from './dealValues';
import { ProductPicker } from './ProductPicker';
import { useChosenProducts } from './useChosenProducts';

function DiscountFields({ hasProducts }) {
  const { t } = useTranslation('planner');
  const form = useFormikContext();
  const { discount } = form.values;
  const show = (kind, { percentOff }) =>
    dotted(t(`discount.kinds.${kind}`), kind === 'percent' && `${percentOff} %`);
  // For products whose page has not been opened.
  useFieldTraits(form, 'prices.*', { label: t('products.price') });
  return (
    <>
      <SegmentedField
        name="discount"
        traits={{ show, governs: ['percentOff', 'prices'] }}
        label={t('discount.label')}
        hint={t(`discount.hints.${discount}`, { max: MAX_PERCENT_OFF })}
        options={DISCOUNTS.map((value) => ({ value, label: t(`discount.kinds.${value}`) }))}
      />
      {discount === 'percent' && (
        <NumberField name="percentOff" label={t('discount.percentOff')} suffix="%" />
      )}
      {discount !== 'none' && !hasProducts && <Notice message={t('discount.needsProducts')} />}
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

export function ProductFields({ business, dealId, input }) {
  const { t } = useTranslation('planner');
  const [isPicking, setPicking] = useState(false);
  const { startsAt, endsAt, productIds } = input;
  const outline = { dealId, startsAt, endsAt, productIds };
  const hasProducts = productIds.length > 0;
  const { data: warnings } = useDealCheck(business.id, outline, {
    enabled: hasProducts && !isPicking && dealOutline.safeParse(outline).success,
  });

  return (
    <Section title={t('products.heading')}>
      <Card gap="lg">
        <DiscountFields hasProducts={hasProducts} />
        <Button
          label={t('products.choose')}
          icon="add"
          variant="soft"
          onPress={() => setPicking(true)}
        />
        {warnings && <DealWarnings warnings={warnings} />}
        <DeletedProducts />
        {hasProducts && !isPicking && <ChosenProducts business={business} input={input} />}
      </Card>
      {isPicking && (
        <ProductPicker business={business} input={input} onClose={() => setPicking(false)} />
      )}
    </Section>
  );
}
