import { useTranslation } from 'react-i18next';
import { useApi } from '../../api/ApiContext';
import { shareLink } from '../../platform/shareLink';
import { toast } from './toast';

/** Returns a function that shares `{ title, path }`, and says so if it could only copy the link. */
export function useShareLink() {
  const { t } = useTranslation();
  const api = useApi();
  return async ({ title, path }) => {
    const outcome = await shareLink({ title, url: api.urlOf(path) });
    if (outcome === 'copied') toast(t('linkCopied'));
  };
}
