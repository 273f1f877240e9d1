import {
  MAX_PRODUCT_PICTURES,
  newProduct,
  PRODUCT_DEFAULTS,
  productFields,
} from '@lukluk/domain/catalog/inventory/inputs';
import { useNavigation } from '@react-navigation/native';
import mapValues from 'lodash/mapValues';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { Form, SubmitButton, useForm } from '../../../components/form';
import { NameFields, TranslatableField } from '../../../components/inventory/NameFields';
import {
  Card,
  Column,
  Columns,
  FooterActions,
  Screen,
  toast,
  useLayout,
} from '../../../components/kit';
import { PicturesField } from '../../../components/media/PicturesField';
import { DeleteProduct } from './DeleteProduct';
import { ListingFields } from './ListingFields';
import { SaleFields } from './SaleFields';
import { VariantsCard } from './VariantsCard';

// The stock too is left for the owner to fill in: a default of 0 would list the product as sold out.
const BLANK = { ...mapValues(productFields, () => ''), ...PRODUCT_DEFAULTS };

const valuesOf = (product = BLANK) => ({
  ...mapValues(BLANK, (blank, name) => product[name] ?? blank),
  // Null is not a blank here: it is on request, or not counted.
  priceVt: product.priceVt,
  stock: product.stock,
});

/** The form of `product`, or of a new one. `save` is the mutation that takes its input. */
export function ProductForm({ business, product, save }) {
  const { t } = useTranslation('inventory');
  const navigation = useNavigation();
  const { isWide } = useLayout();
  const goBack = () => navigation.goBack();
  const goToVariants = ({ id }) =>
    navigation.replace('Variants', { businessId: business.id, productId: id });
  const afterSaving = useRef(goBack);

  const form = useForm({
    schema: newProduct,
    initialValues: valuesOf(product),
    version: product?.version,
    valuesOf,
    draftKey: `product/${business.id}/${product?.id ?? 'new'}`,
    async onSubmit(input) {
      const saved = await save.mutateAsync(input);
      toast(t(product ? 'saved' : 'editor.added'));
      if (navigation.isFocused()) afterSaving.current(saved);
      return saved;
    },
  });

  function saveAndThen(leave) {
    afterSaving.current = leave;
    form.submitForm();
  }

  function leaveDeleted() {
    form.draft.discard();
    goBack();
  }

  const needsSaving = !product || form.dirty;
  const variants = (
    <VariantsCard
      product={product}
      needsSaving={needsSaving}
      disabled={form.isSubmitting}
      onPress={() => (needsSaving ? saveAndThen(goToVariants) : goToVariants(product))}
    />
  );
  const descriptions = (
    <Card gap="lg">
      <TranslatableField multiline item={product} name="descEn" />
      <TranslatableField multiline item={product} name="descFr" />
    </Card>
  );
  return (
    <Screen
      title={t(product ? 'editor.title' : 'editor.newTitle')}
      width="wide"
      footer={
        <FooterActions>
          <SubmitButton form={form} onPress={() => saveAndThen(goBack)} />
        </FooterActions>
      }
    >
      <Form form={form}>
        <Columns>
          <Column share={3}>
            {product?.group && variants}
            <Card gap="lg">
              <NameFields item={product} />
              <SaleFields business={business} />
            </Card>
            {isWide && descriptions}
          </Column>
          <Column share={2}>
            <Card>
              <PicturesField
                name="imageUrls"
                label={t('fields.imageUrls')}
                max={MAX_PRODUCT_PICTURES}
              />
            </Card>
            <Card gap="lg">
              <ListingFields businessId={business.id} />
            </Card>
            {!product?.group && variants}
            {!isWide && descriptions}
            {product && <DeleteProduct product={product} onDeleted={leaveDeleted} />}
          </Column>
        </Columns>
      </Form>
    </Screen>
  );
}
