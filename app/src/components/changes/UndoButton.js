import { useTranslation } from 'react-i18next';
import { Button, confirm } from '../kit';
import { useUndo } from './useUndo';

/** Asks, then undoes. `title` says what the change did. Other props go to the button. */
export function UndoButton({
  businessId,
  changeId,
  title,
  label,
  hasLaterOnes,
  onUndone,
  ...props
}) {
  const { t } = useTranslation('changes');
  const { undo, isPending } = useUndo(businessId);

  async function ask() {
    const sentences = [`${title}.`, t('undo.rule'), hasLaterOnes && t('undo.laterFirst')];
    const isSure = await confirm({
      title: t('undo.question'),
      message: sentences.filter(Boolean).join(' '),
      confirmLabel: t('undo.confirm'),
      cancelLabel: t('undo.keep'),
    });
    if (isSure) undo(changeId, onUndone);
  }

  return (
    <Button
      needsNetwork
      variant="secondary"
      icon="arrow-undo-outline"
      label={label ?? t('actions.undo')}
      aria-label={label ?? t('undo.of', { title })}
      busy={isPending}
      onPress={ask}
      {...props}
    />
  );
}
