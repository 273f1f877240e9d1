import { useTranslation } from 'react-i18next';
import { ProductList } from '../../../components/catalog/ProductList';
import { Button, confirm, EmptyState, Screen } from '../../../components/kit';
import { useRecentlyViewed } from '../../../services/recentlyViewed';
import { clearViewHistory, useViewHistory } from '../../../stores/viewHistory';

export function RecentlyViewedScreen() {
  const { t } = useTranslation('storefront');
  const hasHistory = useViewHistory().length > 0;

  async function clear() {
    const question = { title: t('recent.clearQuestion'), confirmLabel: t('recent.clearList') };
    if (await confirm({ ...question, destructive: true })) clearViewHistory();
  }

  return (
    <Screen
      title={t('recent.title')}
      width="wide"
      scroll={false}
      actions={
        hasHistory && <Button small variant="secondary" label={t('recent.clear')} onPress={clear} />
      }
    >
      <ProductList
        query={useRecentlyViewed()}
        empty={
          <EmptyState icon="eye-outline" title={t('recent.empty')} message={t('recent.emptyHint')}>
            <Button label={t('notFound.action')} to={{ screen: 'Home' }} />
          </EmptyState>
        }
      />
    </Screen>
  );
}
