import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button, EmptyState } from '../../../../components/kit';
import { useInboxFilters } from './views';

export function EmptyInbox({ businessId }) {
  const { t } = useTranslation('desk');
  const navigation = useNavigation();
  const { view, q } = useInboxFilters();
  if (!view && !q) {
    return (
      <EmptyState
        icon="receipt-outline"
        title={t('inbox.emptyTitle')}
        message={t('inbox.emptyMessage')}
      >
        <Button label={t('inbox.share')} to={{ screen: 'ShareShop', params: { businessId } }} />
      </EmptyState>
    );
  }
  return (
    <EmptyState
      icon={q ? 'search-outline' : 'file-tray-outline'}
      tone="neutral"
      title={q ? t('inbox.noMatch', { q }) : t('inbox.none', { context: view })}
    >
      <Button
        variant="secondary"
        label={t('inbox.showAll')}
        onPress={() => navigation.setParams({ state: undefined, q: undefined })}
      />
    </EmptyState>
  );
}
