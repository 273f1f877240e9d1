import { readCatalogFilters } from '@lukluk/domain/catalog/addresses';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Catalog } from '../../../components/catalog/Catalog';
import { useAddressFilters } from '../../../components/catalog/useAddressFilters';
import { DealDetails } from '../../../components/deals/DealDetails';
import { useShareDeal } from '../../../components/deals/hooks';
import { Button } from '../../../components/kit';
import { useRefreshCatalog, useShopCategories, useShopProducts } from '../../../services/catalog';

/** The deal's shop, with the deal at the top and, unless the shopper searches, only its products. */
export function DealCatalog({ deal, shop }) {
  const { t } = useTranslation('deals');
  const navigation = useNavigation();
  const share = useShareDeal();
  const [chosen, changeFilters] = useAddressFilters(readCatalogFilters);
  const showsDeal = !chosen.q;
  const filters = showsDeal && deal.productCount > 0 ? { ...chosen, deal: deal.id } : chosen;
  const wholeShop = { screen: 'Shop', params: { slug: shop.slug } };

  function filter(changes) {
    const { category, deal: dealFilter } = { ...filters, ...changes };
    const leavesDeal = showsDeal && (category || dealFilter !== filters.deal);
    if (leavesDeal) navigation.navigate(wholeShop.screen, { ...wholeShop.params, ...changes });
    else changeFilters(changes);
  }

  const details = (
    <DealDetails deal={deal}>
      <Button
        label={t('shareDeal')}
        icon="share-social-outline"
        variant="secondary"
        small
        onPress={() => share(deal)}
      />
      <Button label={t('wholeShop')} variant="soft" small to={wholeShop} />
    </DealDetails>
  );

  return (
    <Catalog
      shop={shop}
      categories={useShopCategories(shop.id)}
      products={useShopProducts(shop.id, filters)}
      filters={filters}
      onFilter={filter}
      top={() => showsDeal && details}
      onRefresh={useRefreshCatalog()}
    />
  );
}
