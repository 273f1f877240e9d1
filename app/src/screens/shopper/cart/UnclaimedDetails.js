import { useTranslation } from 'react-i18next';
import { Button, Notice } from '../../../components/kit';
import { setCartDetails } from '../../../stores/cart';

/** Offers back addresses and notes whose author is not known, without showing them. */
export function UnclaimedDetails({ groups }) {
  const { t } = useTranslation('accounts');
  const waiting = groups.filter(({ unclaimed }) => unclaimed);
  if (waiting.length === 0) return null;

  function answer({ areMine }) {
    for (const { shop, unclaimed } of waiting) {
      setCartDetails(shop, { ...(areMine && unclaimed), unclaimed: null });
    }
  }
  return (
    <Notice icon="document-text-outline" message={t('unclaimed.message')}>
      <Button small label={t('unclaimed.mine')} onPress={() => answer({ areMine: true })} />
      <Button
        small
        variant="secondary"
        label={t('unclaimed.erase')}
        onPress={() => answer({ areMine: false })}
      />
    </Notice>
  );
}
