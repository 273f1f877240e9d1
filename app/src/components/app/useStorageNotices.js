import { useEffect } from 'react';
import { i18n } from '../../i18n';
import { reportCrash } from '../../services/crashReports';
import { useUnreadableRow, useUnsavedRows } from '../../stores/deviceRow';
import { toast } from '../kit';

/** Tells the user that something stored had to be set aside, or that the device takes no more. */
export function useStorageNotices(isLanguageKnown) {
  const { error } = useUnreadableRow();
  useEffect(() => {
    if (!error || !isLanguageKnown) return;
    toast(i18n.t('unreadableRow'), { failed: true });
    reportCrash(error);
  }, [error, isLanguageKnown]);

  const hasUnsaved = useUnsavedRows((rows) => Object.values(rows).includes(true));
  useEffect(() => {
    if (hasUnsaved && isLanguageKnown) toast(i18n.t('unsavedRow'), { failed: true });
  }, [hasUnsaved, isLanguageKnown]);
}
