import { changeTitle, keptText } from '@lukluk/domain/changes/wording';
import { useTranslation } from 'react-i18next';
import { useUndoChange } from '../../services/changes';
import { useLanguage } from '../../stores/preferences';
import { toast, useErrorToast } from '../kit';

/** `undo(changeId)` says how it went. `announce(change)` says what was done, and offers to undo it. */
export function useUndo(businessId) {
  const { t } = useTranslation('changes');
  const language = useLanguage();
  const showError = useErrorToast('changes');
  const { mutateAsync, isPending } = useUndoChange(businessId);

  async function undo(changeId, onUndone) {
    toast(t('undo.underWay'));
    try {
      const change = await mutateAsync(changeId);
      toast(`${t('undo.done')} ${keptText(language, change)}`.trim());
      onUndone?.(change);
    } catch (error) {
      showError(error);
    }
  }

  const announce = (change) =>
    toast(changeTitle(language, change), {
      action: { label: t('actions.undo'), onPress: () => undo(change.id) },
    });

  return { undo, announce, isPending };
}
