import { useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useOnline } from '../../services/connection';
import { useIsUploading } from '../../services/media';
import { Button, Notice, Stack, Text } from '../kit';

function StaleVersion({ form, current }) {
  const { t } = useTranslation();
  const queryClient = useQueryClient();

  function saveOver() {
    form.setStatus({ version: current.version });
    form.submitForm();
  }
  async function loadTheirs() {
    await queryClient.refetchQueries({ type: 'active' });
    form.clearFailure();
    form.resetForm();
  }

  return (
    <Notice tone="warning" title={t('errors.stale_version')} message={t('form.staleHint')}>
      <Button small needsNetwork label={t('form.saveMine')} onPress={saveOver} />
      <Button
        small
        needsNetwork
        variant="secondary"
        label={t('form.loadTheirs')}
        onPress={loadTheirs}
      />
    </Notice>
  );
}

function WhyNotSaved({ form: { failure, submitCount, errors, errorText, draft } }) {
  const { t } = useTranslation();
  if (!useOnline()) {
    return (
      <Text variant="small" color="muted" align="center">
        {t('offline.reason')} {draft.isKept && t('draft.kept')}
      </Text>
    );
  }
  if (submitCount > 0 && Object.keys(errors).length > 0) {
    // A fault of the input as a whole has no field to stand beside.
    return <Notice tone="danger" message={errorText(errors.input ?? { code: 'invalid_input' })} />;
  }
  return failure && <Notice tone="danger" message={errorText(failure.error)} />;
}

/** A form's main button, under the reason why it cannot save or did not. It may sit in a footer. */
export function SubmitButton({ form, label, grow, ...props }) {
  const { t } = useTranslation();
  // Saving now would leave out a picture that is on its way.
  const isUploading = useIsUploading();
  const error = form.failure?.error;
  if (error?.code === 'stale_version') {
    return <StaleVersion form={form} current={error.details.current} />;
  }
  return (
    <Stack gap="sm" grow={grow}>
      <WhyNotSaved form={form} />
      <Button
        needsNetwork
        label={isUploading ? t('inventory:pictures.uploading') : (label ?? t('actions.save'))}
        busy={form.isSubmitting || isUploading}
        onPress={form.submitForm}
        {...props}
      />
    </Stack>
  );
}
