import { useTranslation } from 'react-i18next';
import { useSignedIn } from '../../stores/session';
import { Notice } from '../kit';

/** For someone who pressed Send as a guest, and may think that signing in has finished the job. */
export function StillUnsent({ children }) {
  const { t } = useTranslation('quotes');
  if (!useSignedIn()) return null;
  return (
    <Notice tone="warning" title={t('cart.unsentTitle')} message={t('cart.unsent')}>
      {children}
    </Notice>
  );
}
