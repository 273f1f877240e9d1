import { useEffect } from 'react';
import { i18n } from '../../i18n';
import { reportCrash } from '../../services/crashReports';
import { useUnreadableRow } from '../../stores/deviceRow';
import { toast } from '../kit';

/** Tells the user, and the crash reports, that something stored had to be set aside. */
export function useUnreadableRowNotice(isLanguageKnown) {
  const { error } = useUnreadableRow();
  useEffect(() => {
    if (!error || !isLanguageKnown) return;
    toast(i18n.t('unreadableRow'), { failed: true });
    reportCrash(error);
  }, [error, isLanguageKnown]);
}
