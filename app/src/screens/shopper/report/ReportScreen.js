import { MAX_REASON_LENGTH, newReport, REPORT_REASONS } from '@lukluk/domain/operator/inputs';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useNameOf } from '../../../components/catalog/hooks';
import { Form, RadioField, SubmitButton, TextField, useForm } from '../../../components/form';
import { hasContent, QueryPlaceholder, Screen, Text, toast } from '../../../components/kit';
import { useProduct, useShop } from '../../../services/catalog';
import { useSendReport } from '../../../services/operator';

/** `query` is of the shop or product, `name` its name, and `subject` its ids. */
function Report({ query, name, subject }) {
  const { t } = useTranslation('operator');
  const navigation = useNavigation();
  const send = useSendReport();
  const form = useForm({
    schema: newReport,
    initialValues: { reason: '', text: '' },
    toInput: (values) => ({ ...subject, ...values }),
    async onSubmit(report) {
      await send.mutateAsync(report);
      toast(t('report.sent'));
      navigation.pop();
    },
  });
  const options = REPORT_REASONS.map((value) => ({ value, label: t(`report.reasons.${value}`) }));
  const isLoaded = hasContent(query);

  return (
    <Screen
      title={t('report.title')}
      width="narrow"
      footer={isLoaded && <SubmitButton form={form} label={t('report.send')} />}
    >
      {isLoaded ? (
        <Form form={form}>
          <Text variant="heading">{name}</Text>
          <RadioField name="reason" label={t('report.reason')} options={options} />
          <TextField
            multiline
            name="text"
            label={t('report.text')}
            hint={t('report.private')}
            maxLength={MAX_REASON_LENGTH}
          />
        </Form>
      ) : (
        <QueryPlaceholder query={query} />
      )}
    </Screen>
  );
}

export function ReportShopScreen({ route }) {
  const query = useShop(route.params.slug);
  return <Report query={query} name={query.data?.name} subject={{ shopId: query.data?.id }} />;
}

export function ReportProductScreen({ route }) {
  const { productId } = route.params;
  const query = useProduct(productId);
  const nameOf = useNameOf();
  const subject = { shopId: query.data?.businessId, productId };
  return <Report query={query} name={query.data && nameOf(query.data)} subject={subject} />;
}
