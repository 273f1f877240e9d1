import { knownDelivery } from '@lukluk/domain/businesses/delivery';
import { deliveryChanges } from '@lukluk/domain/businesses/schemas';
import { addsVat } from '@lukluk/domain/money/vat';
import { useTranslation } from 'react-i18next';
import {
  AmountField,
  Form,
  SubmitButton,
  SwitchField,
  TextField,
  useForm,
} from '../../../components/form';
import {
  Card,
  Column,
  Columns,
  Divider,
  FooterActions,
  Notice,
  Screen,
  Text,
  toast,
} from '../../../components/kit';
import { useBusiness, useSetDeliveryOptions } from '../../../services/businesses';

const valuesOf = (business) => ({ items: knownDelivery(business) });

// An option that is off keeps its saved fee and note, so that no hidden field can be at fault.
const toInput = ({ items }, saved) => ({
  items: items.map((option, index) =>
    option.enabled ? option : { ...saved.items[index], enabled: false },
  ),
});

function OptionCard({ name, option: { method, enabled }, business }) {
  const { t } = useTranslation('businesses');
  const title = t(`delivery.${method}`, { ns: 'storefront' });
  return (
    <Card role="group" aria-label={title}>
      <SwitchField name={`${name}.enabled`} label={title} hint={t(`delivery.hints.${method}`)} />
      {enabled && (
        <>
          <Divider />
          <AmountField
            name={`${name}.feeVt`}
            label={t('delivery.fee')}
            partOf={title}
            hint={t(addsVat(business) ? 'delivery.feeHintPlusVat' : 'delivery.feeHint')}
            selectTextOnFocus
          />
          <TextField
            name={`${name}.note`}
            label={t('delivery.note')}
            partOf={title}
            placeholder={t(`delivery.examples.${method}`)}
          />
        </>
      )}
    </Card>
  );
}

export function DeliveryScreen({ route, navigation }) {
  const { t } = useTranslation('businesses');
  const { businessId } = route.params;
  const business = useBusiness(businessId).data;
  const save = useSetDeliveryOptions(businessId);
  const form = useForm({
    schema: deliveryChanges,
    initialValues: valuesOf(business),
    valuesOf,
    toInput,
    sendsAll: true,
    version: business.version,
    draftKey: `delivery/${businessId}`,
    async onSubmit(input) {
      await save.mutateAsync(input);
      toast(t('saved'));
      navigation.goBack();
    },
  });
  const { items } = form.values;

  return (
    <Screen
      title={t('delivery.title')}
      width="wide"
      footer={
        <FooterActions>
          <SubmitButton form={form} />
        </FooterActions>
      }
    >
      <Form form={form}>
        <Text color="muted">{t('delivery.intro')}</Text>
        <Columns>
          {items.map((option, index) => (
            <Column key={option.method}>
              <OptionCard name={`items.${index}`} option={option} business={business} />
            </Column>
          ))}
        </Columns>
        {!items.some(({ enabled }) => enabled) && (
          <Notice tone="warning" message={t('delivery.noneOffered')} />
        )}
      </Form>
    </Screen>
  );
}
