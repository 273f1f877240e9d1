import { changeTitle, keptText } from '@lukluk/domain/changes/wording';
import { useTranslation } from 'react-i18next';
import { useErrorText } from '../../i18n/errorText';
import { useUndoChange } from '../../services/changes';
import { useLanguage } from '../../stores/preferences';
import { toast } from '../kit';

/** `undo(changeId)` says how it went. `announce(change)` says what was done, and offers to undo it. */
export function useUndo(businessId) {
  const { t } = useTranslation('changes');
  const language = useLanguage();
  const errorText = useErrorText('changes');
  const { mutateAsync, isPending } = useUndoChange(businessId);

  async function undo(changeId, onUndone) {
    toast(t('undo.underWay'));
    try {
      const change = await mutateAsync(changeId);
      toast(`${t('undo.done')} ${keptText(language, change)}`.trim());
      onUndone?.(change);
    } catch (error) {
      toast(errorText(error), { failed: true });
    }
  }

  const announce = (change) =>
    toast(changeTitle(language, change), {
      action: { label: t('actions.undo'), onPress: () => undo(change.id) },
    });

  return { undo, announce, isPending };
}
