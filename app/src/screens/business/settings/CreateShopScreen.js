import { newBusiness } from '@lukluk/domain/businesses/schemas';
import { useTranslation } from 'react-i18next';
import { EmailForm } from '../../../components/accounts/EmailForm';
import { Form, SubmitButton, useForm } from '../../../components/form';
import { Card, Screen, Text, toast } from '../../../components/kit';
import { useMe } from '../../../services/account';
import { useCreateBusiness } from '../../../services/businesses';
import { DetailFields } from './DetailFields';
import { detailsOf } from './shopValues';
import { VatFields, withoutHiddenRate } from './VatFields';

const BLANK_SHOP = {
  name: '',
  town: '',
  address: '',
  phone: '',
  vatRegistered: false,
  vatRate: '15',
  pricesIncludeVat: true,
};

function NewShop({ navigation }) {
  const { t } = useTranslation('businesses');
  const create = useCreateBusiness();
  const form = useForm({
    schema: newBusiness,
    initialValues: BLANK_SHOP,
    valuesOf: detailsOf,
    toInput: withoutHiddenRate,
    draftKey: 'newShop',
    async onSubmit(input) {
      const { id, name } = await create.mutateAsync(input);
      toast(t('create.done', { name }));
      navigation.replace('Dashboard', { businessId: id });
    },
  });
  return (
    <Screen
      title={t('create.title')}
      width="narrow"
      footer={<SubmitButton form={form} label={t('create.submit')} />}
    >
      <Form form={form}>
        <Text color="muted">{t('create.intro')}</Text>
        <Card gap="lg">
          <DetailFields />
        </Card>
        <Card gap="lg">
          <VatFields />
        </Card>
      </Form>
    </Screen>
  );
}

export function CreateShopScreen({ navigation }) {
  const { t } = useTranslation('businesses');
  if (useMe().data?.email !== null) return <NewShop navigation={navigation} />;
  return (
    <Screen title={t('create.title')} width="narrow">
      <EmailForm message={t('accounts:profile.shopNeedsEmail')} />
    </Screen>
  );
}
