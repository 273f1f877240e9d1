import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

/**
 * Returns a function that puts any error, Problem or field fault into plain words: those under
 * `errors.<code>` in the given namespace, else in `common`, else in whichever namespace has them.
 */
export function useErrorText(namespace = 'common') {
  const { t, i18n } = useTranslation();
  return useCallback(
    (error) => {
      const ns = [namespace, 'common', ...Object.keys(i18n.getDataByLanguage(i18n.language))];
      const values = error.details ?? error;
      const keys = [`errors.${error.code}`, 'errors.unknown'];
      return t(keys, { ns, count: values.count, replace: values });
    },
    [t, i18n, namespace],
  );
}
