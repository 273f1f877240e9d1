import { sumOf } from '@lukluk/domain/money/amounts';
import { useTranslation } from 'react-i18next';
import { useOnline } from '../../services/connection';
import { Button, Footnote, Notice, Stack } from '../kit';
import { Dispute } from './Dispute';

function FailedPictures({ uploads, count }) {
  const { t } = useTranslation('inventory');
  const forAll = (action) => () => uploads.forEach((field) => field[action]());
  return (
    <Notice tone="danger" message={t('pictures.failed', { count })}>
      <Button small label={t('pictures.sendAgain')} onPress={forAll('retry')} />
      <Button
        small
        variant="secondary"
        label={t('pictures.leaveOut', { count })}
        onPress={forAll('remove')}
      />
    </Notice>
  );
}

function WhyNotSaved({ form, advice }) {
  const { t } = useTranslation();
  const { failure, submitCount, errors, errorText, draft, dirty, merging, uploads } = form;
  const failedCount = sumOf(uploads.map((field) => field.failedCount));
  if (!useOnline()) {
    return (
      <Footnote align="center">
        {t('offline.reason')} {draft.isKept && t('draft.kept')}
      </Footnote>
    );
  }
  if (submitCount > 0 && Object.keys(errors).length > 0) {
    if (advice) return advice;
    // A fault of the input as a whole has no field to stand beside.
    return <Notice tone="danger" message={errorText(errors.input ?? { code: 'invalid_input' })} />;
  }
  if (submitCount > 0 && failedCount > 0)
    return <FailedPictures uploads={uploads} count={failedCount} />;
  if (merging.pause && dirty) return <Notice tone="warning" message={t('form.review')} />;
  return failure && <Notice tone="danger" message={errorText(failure.error)} />;
}

/**
 * A form's main button, under the reason why it cannot save or did not. It may sit in a footer.
 * `advice` is shown for faulty fields, where there is more to say than that they are marked.
 */
export function SubmitButton({ form, label, advice, grow, ...props }) {
  const { t } = useTranslation();
  // Saving now would leave out a picture that is on its way.
  const isUploading = form.uploads.some(({ isSending }) => isSending);
  if (form.merging.isAsking) {
    return (
      <Stack gap="sm" grow={grow}>
        <Dispute form={form} />
      </Stack>
    );
  }
  return (
    <Stack gap="sm" grow={grow}>
      <WhyNotSaved form={form} advice={advice} />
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
