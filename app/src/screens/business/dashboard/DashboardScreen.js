import { can } from '@lukluk/domain/businesses/roles';
import { useTranslation } from 'react-i18next';
import { BusinessMenu } from '../../../components/businesses/BusinessMenu';
import { ShopLogo } from '../../../components/catalog/ShopLogo';
import { QueryState, Screen, Section } from '../../../components/kit';
import { useBusiness, useDashboard } from '../../../services/businesses';
import { useRefreshInbox } from '../../../services/inbox';
import { useRefreshOnFocus } from '../../../services/queries';
import { CountCards } from './CountCards';
import { ListingNotice } from './ListingNotice';
import { NewQuotesCard } from './NewQuotesCard';
import { OrdersToPrepare } from './OrdersToPrepare';
import { SetupSteps } from './SetupSteps';
import { ShopFigures } from './ShopFigures';

const SHORTCUTS = ['ProductEditor', 'Import', 'Shop', 'ShareShop'];

export function DashboardScreen({ route }) {
  const { t } = useTranslation('businesses');
  const { businessId } = route.params;
  const business = useBusiness(businessId).data;
  const dashboard = useDashboard(businessId);
  useRefreshOnFocus(dashboard);

  return (
    <Screen
      title={t('dashboard.title')}
      actions={<ShopLogo shop={business} size={44} />}
      onRefresh={useRefreshInbox(businessId)}
    >
      <QueryState query={dashboard}>
        {({ stepsLeft, newQuotes, ...counts }) => (
          <>
            <ListingNotice business={business} activeListings={counts.activeListings} />
            <NewQuotesCard businessId={businessId} count={newQuotes} />
            <OrdersToPrepare businessId={businessId} />
            {stepsLeft.length > 0 && can(business.role, 'editSettings') && (
              <SetupSteps businessId={businessId} stepsLeft={stepsLeft} />
            )}
            <CountCards business={business} counts={counts} />
          </>
        )}
      </QueryState>
      <Section title={t('dashboard.shortcuts')}>
        <BusinessMenu business={business} screens={SHORTCUTS} />
      </Section>
      <ShopFigures businessId={businessId} />
    </Screen>
  );
}
