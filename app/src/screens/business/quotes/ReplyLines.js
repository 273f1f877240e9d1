import { getIn } from 'formik';
import { useTranslation } from 'react-i18next';
import { Card, Section } from '../../../components/kit';
import { useVatModeText } from '../../../components/quotes/hooks';
import { ReplyLine } from './ReplyLine';

export function ReplyLines({ request, form }) {
  const { t } = useTranslation('quotes');
  const { values, errors, touched, submitCount, errorText } = form;

  const errorAt = (path) =>
    errors[path] && (submitCount > 0 || getIn(touched, path)) ? errorText(errors[path]) : undefined;

  return (
    <Section title={t('items.title')} hint={useVatModeText(request.shop)}>
      <Card flush role="list" aria-label={t('items.title')}>
        {request.lines.map((requested, index) => (
          <ReplyLine
            key={requested.id}
            name={`lines.${index}`}
            requested={requested}
            values={values.lines[index]}
            qtyError={errorAt(`lines.${index}.qty`)}
            priceError={errorAt(`lines.${index}.unitPriceVt`)}
            setFieldValue={form.setFieldValue}
            setFieldTouched={form.setFieldTouched}
          />
        ))}
      </Card>
    </Section>
  );
}
