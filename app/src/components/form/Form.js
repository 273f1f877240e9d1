import { FormikProvider } from 'formik';
import { useTranslation } from 'react-i18next';
import { Button, Notice, Stack } from '../kit';

export function DraftOffer({ form: { draft } }) {
  const { t } = useTranslation();
  if (!draft.isOffered) return null;
  return (
    <Notice icon="document-text-outline" title={t('draft.title')} message={t('draft.message')}>
      <Button small label={t('draft.restore')} onPress={draft.restore} />
      <Button small variant="secondary" label={t('draft.discard')} onPress={draft.discard} />
    </Notice>
  );
}

/** A column of fields that belong to `form`, under the offer of an earlier draft if there is one. */
export function Form({ form, children, ...layout }) {
  return (
    <FormikProvider value={form}>
      <Stack gap="lg" {...layout}>
        <DraftOffer form={form} />
        {children}
      </Stack>
    </FormikProvider>
  );
}
