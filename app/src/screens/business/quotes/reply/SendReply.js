import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { SubmitButton } from '../../../../components/form';
import { Button, Notice } from '../../../../components/kit';
import { isUnpriced } from './lineValues';
import { TakeSure, useSureMatches } from './TakeSure';

/** A shop that has half of a long list need not untick the other half line by line. */
function Unpriced({ request, form }) {
  const { t } = useTranslation('desk');
  const sure = useSureMatches(request, form);
  const { lines } = form.values;
  const count = lines.filter(isUnpriced).length;
  const untick = (line) => (isUnpriced(line) ? { ...line, available: false } : line);
  return (
    <Notice tone="danger" message={t('reply.unpriced', { count })}>
      {sure.count > 0 ? (
        <TakeSure sure={sure} variant="secondary" />
      ) : (
        <Button
          small
          variant="secondary"
          label={t('reply.untick', { count })}
          onPress={() => form.setFieldValue('lines', lines.map(untick))}
        />
      )}
    </Notice>
  );
}

/** The reply's main button. Its advice goes at the next edit, to leave room above a keyboard. */
export function SendReply({ request, form, ...props }) {
  const { submitCount, values } = form;
  const [tried, setTried] = useState({ submitCount });
  if (tried.submitCount !== submitCount) setTried({ submitCount, values });
  const lacksPrices = tried.values === values && values.lines.some(isUnpriced);
  return (
    <SubmitButton
      form={form}
      advice={lacksPrices && <Unpriced request={request} form={form} />}
      {...props}
    />
  );
}
