import { neededDay } from '@lukluk/domain/comparisons/inputs';
import { useTranslation } from 'react-i18next';
import { DateField, Form, SubmitButton, useForm } from '../../../../components/form';
import { Button, ErrorNotice, Sheet } from '../../../../components/kit';
import { useUpdateComparison } from '../../../../services/comparisons';
import { useShownComparison } from '../ComparisonContext';

export function NeededBySheet({ onClose }) {
  const { t } = useTranslation('comparisons');
  const { id, neededBy } = useShownComparison();
  const [setting, clearing] = [useUpdateComparison(id), useUpdateComparison(id)];
  const form = useForm({
    schema: neededDay,
    initialValues: { neededBy: neededBy ?? '' },
    onSubmit: (input) => setting.mutateAsync(input).then(onClose),
  });
  const footer = (
    <>
      <ErrorNotice error={clearing.error} />
      <SubmitButton form={form} />
      {neededBy && (
        <Button
          needsNetwork
          variant="secondary"
          label={t('neededBy.clear')}
          busy={clearing.isPending}
          onPress={() => clearing.mutate({ neededBy: null }, { onSuccess: onClose })}
        />
      )}
    </>
  );
  return (
    <Sheet title={t('neededBy.ask')} footer={footer} onClose={onClose}>
      <Form form={form}>
        <DateField name="neededBy" label={t('neededBy.label')} hint={t('neededBy.hint')} />
      </Form>
    </Sheet>
  );
}
