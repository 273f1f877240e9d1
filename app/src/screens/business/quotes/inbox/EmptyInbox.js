import { isWithheld } from '@lukluk/domain/businesses/schemas';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button, EmptyState } from '../../../../components/kit';
import { useBusiness } from '../../../../services/businesses';
import { ListingNotice } from '../../dashboard/ListingNotice';
import { useInboxFilters } from './views';

export function EmptyInbox({ businessId }) {
  const { t } = useTranslation('desk');
  const navigation = useNavigation();
  const { view, q } = useInboxFilters();
  const business = useBusiness(businessId).data;
  if (!view && !q) {
    if (isWithheld(business)) return <ListingNotice business={business} />;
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
