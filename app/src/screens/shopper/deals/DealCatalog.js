import { readCatalogFilters } from '@lukluk/domain/catalog/addresses';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { isNarrowed, NoMatches } from '../../../components/catalog/NoMatches';
import { Picks } from '../../../components/catalog/Picks';
import { ProductList } from '../../../components/catalog/ProductList';
import { useAddressFilters } from '../../../components/catalog/useAddressFilters';
import { useContacts } from '../../../components/catalog/useContacts';
import { DealDetails } from '../../../components/deals/DealDetails';
import { Button, Stack, Text, useLayout } from '../../../components/kit';
import { useCountedVisit } from '../../../services/activity';
import { useRefreshCatalog, useShopProducts } from '../../../services/catalog';
import { useBestOfDeal, useDealCategories } from '../../../services/deals';
import { space } from '../../../theme/tokens';
import { DealFilters } from './DealFilters';
import { DealLead, FlyerButton } from './DealLead';

const MOST_SEEN_AT_A_GLANCE = 12;

function WholeShopButton({ shop, q, ...look }) {
  const { t } = useTranslation('deals');
  const to = { screen: 'Shop', params: { slug: shop.slug, q } };
  return <Button label={t('wholeShop')} variant="soft" to={to} {...look} />;
}

/** A deal with no products is its text. The shop's catalog follows it. */
function Announcement({ deal, shop, hasProducts }) {
  const { t } = useTranslation('storefront');
  return (
    <>
      <DealDetails deal={deal}>
        {useContacts(shop).map(({ way, icon, label, link }) => (
          <Button key={way} small variant="secondary" icon={icon} label={label} {...link} />
        ))}
        <FlyerButton deal={deal} />
        <WholeShopButton shop={shop} small />
      </DealDetails>
      {hasProducts && <Text variant="heading">{t('product.moreFrom', { name: shop.name })}</Text>}
    </>
  );
}

function BestOffers({ products }) {
  const { t } = useTranslation('deals');
  return (
    <Stack gap="lg">
      <Picks title={t('bestOffers')} picks={products} width={useLayout().contentWidth} />
      <Text variant="heading">{t('allOffers')}</Text>
    </Stack>
  );
}

/** A live deal and its products. */
export function DealCatalog({ deal, shop }) {
  const [filters, onFilter] = useAddressFilters(readCatalogFilters);
  const isAnnouncement = deal.productCount === 0;
  const categories = useDealCategories(deal.id);
  const products = useShopProducts(
    shop.id,
    isAnnouncement ? filters : { ...filters, deal: deal.id },
  );
  // A long list is in the order of its names, so what the deal's picture showed may be far down.
  const leadsWithBest = deal.productCount > MOST_SEEN_AT_A_GLANCE && !isNarrowed(filters);
  const best = useBestOfDeal(deal.id, { enabled: leadsWithBest });
  useCountedVisit(shop.id, 'deal_visit', deal.id);
  return (
    <ProductList
      query={products}
      isWaiting={categories.isLoading || best.isLoading}
      layout={shop.layout}
      subject={[filters.q, filters.category].join()}
      header={
        <Stack gap="sm" style={styles.header}>
          {isAnnouncement ? (
            <Announcement deal={deal} shop={shop} hasProducts={products.data?.length > 0} />
          ) : (
            <>
              <DealLead deal={deal} shop={shop} />
              <DealFilters
                deal={deal}
                categories={categories.data ?? []}
                filters={filters}
                onFilter={onFilter}
              />
              {leadsWithBest && !filters.sort && best.data?.length > 0 && (
                <BestOffers products={best.data} />
              )}
            </>
          )}
        </Stack>
      }
      empty={
        isNarrowed(filters) && (
          <NoMatches filters={filters} onFilter={onFilter}>
            <WholeShopButton shop={shop} q={filters.q} />
          </NoMatches>
        )
      }
      onRefresh={useRefreshCatalog()}
    />
  );
}

const styles = StyleSheet.create({ header: { paddingTop: space.md, paddingBottom: space.xs } });
