import { getIn } from 'formik';
import { useCallback, useEffect, useEffectEvent, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { useNameOf } from '../../../components/catalog/hooks';
import { useFieldTraits } from '../../../components/form';
import { Card, Section } from '../../../components/kit';
import { useVatModeText } from '../../../components/quotes/hooks';
import { sumText } from '../../../components/quotes/RequestLine';
import { plainColumn } from '../../../platform/longRows';
import { ReplyLine } from './ReplyLine';
import { readLine } from './replyValues';

/** A fault may be far down a long reply, so a refused send goes to the first registered input with one. */
function useFocusOnFault({ errors, isSubmitting, submitCount }) {
  const inputs = useRef({});
  const focusFirstFault = useEffectEvent(() => inputs.current[Object.keys(errors)[0]]?.focus());
  useEffect(() => {
    if (submitCount > 0 && !isSubmitting) focusFirstFault();
  }, [submitCount, isSubmitting]);
  return useCallback((path, input) => {
    inputs.current[path] = input;
  }, []);
}

export function ReplyLines({ request, form }) {
  const { t } = useTranslation('quotes');
  const { values, errors, touched, submitCount, errorText } = form;
  const registerInput = useFocusOnFault(form);
  const nameOf = useNameOf();
  useFieldTraits(form, 'lines.*', {
    label: (index) => nameOf(request.lines[index]),
    show: (line) =>
      line.available ? readLine(line) && sumText(readLine(line)) : t('items.marks.unavailable'),
  });

  const errorAt = (path) =>
    errors[path] && (submitCount > 0 || getIn(touched, path)) ? errorText(errors[path]) : undefined;

  return (
    <Section title={t('items.title')} hint={useVatModeText(request.shop)}>
      <Card flush role="list" aria-label={t('items.title')} style={plainColumn}>
        {request.lines.map((requested, index) => (
          <ReplyLine
            key={requested.id}
            name={`lines.${index}`}
            requested={requested}
            values={values.lines[index]}
            qtyError={errorAt(`lines.${index}.qty`)}
            priceError={errorAt(`lines.${index}.unitPriceVt`)}
            registerInput={registerInput}
            setFieldValue={form.setFieldValue}
            setFieldTouched={form.setFieldTouched}
          />
        ))}
      </Card>
    </Section>
  );
}
