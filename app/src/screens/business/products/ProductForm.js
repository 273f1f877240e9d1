import { MAX_PRODUCT_PICTURES, newProduct } from '@lukluk/domain/catalog/inventory/inputs';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Form, SubmitButton, TextField, useForm } from '../../../components/form';
import { NameFields } from '../../../components/inventory/NameFields';
import { Card, Screen, toast } from '../../../components/kit';
import { PicturesField } from '../../../components/media/PicturesField';
import { DeleteProduct } from './DeleteProduct';
import { ListingFields } from './ListingFields';
import { SaleFields } from './SaleFields';

const BLANK = {
  nameEn: '',
  nameFr: '',
  descEn: '',
  descFr: '',
  priceVt: '',
  // Left for the owner to fill in: a default of 0 would list the product as sold out.
  stock: '',
  sku: '',
  categoryId: null,
  imageUrls: [],
  visible: true,
};

const valuesOf = (product) =>
  Object.fromEntries(
    Object.entries(BLANK).map(([name, blank]) => [name, product?.[name] ?? blank]),
  );

/** The form of `product`, or of a new one. `save` is the mutation that takes its input. */
export function ProductForm({ business, product, save }) {
  const { t } = useTranslation('inventory');
  const navigation = useNavigation();
  const form = useForm({
    schema: newProduct,
    initialValues: valuesOf(product),
    version: product?.version,
    valuesOf,
    draftKey: `product/${business.id}/${product?.id ?? 'new'}`,
    async onSubmit(input) {
      const saved = await save.mutateAsync(input);
      toast(t(product ? 'saved' : 'editor.added'));
      if (navigation.isFocused()) navigation.goBack();
      return saved;
    },
  });

  function leaveDeleted() {
    form.draft.discard();
    navigation.goBack();
  }

  return (
    <Screen
      title={t(product ? 'editor.title' : 'editor.newTitle')}
      footer={<SubmitButton form={form} />}
    >
      <Form form={form}>
        <Card gap="lg">
          <NameFields />
          <SaleFields business={business} />
        </Card>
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
        <Card gap="lg">
          <TextField multiline name="descEn" label={t('fields.descEn')} />
          <TextField multiline name="descFr" label={t('fields.descFr')} />
        </Card>
      </Form>
      {product && <DeleteProduct product={product} onDeleted={leaveDeleted} />}
    </Screen>
  );
}
