import { useTranslation } from 'react-i18next';
import { useNameOf } from '../../../components/catalog/hooks';
import { TileRows } from '../../../components/catalog/TileRow';
import { useTiles } from '../../../components/catalog/useTiles';
import { Button, Section, useLayout } from '../../../components/kit';
import { useShopCategories, useShopProducts } from '../../../services/catalog';

const FEWEST_SHOWN = 4;

/** More from the product's category or, where it has none, from its shop. */
export function MoreProducts({ shop, product }) {
  const { t } = useTranslation('storefront');
  const nameOf = useNameOf();
  const tiles = useTiles(shop, useLayout().contentWidth);
  const filters = { category: product.categoryId ?? undefined };
  const category = useShopCategories(shop.id).data?.find(({ id }) => id === product.categoryId);
  const others = useShopProducts(shop.id, filters).data?.filter(({ id }) => id !== product.id);
  if (!others?.length) return null;

  const wholeRows = Math.ceil(FEWEST_SHOWN / tiles.count) * tiles.count;
  const catalog = { screen: 'Shop', params: { slug: shop.slug, ...filters } };
  return (
    <Section
      title={
        category
          ? t('product.moreIn', { name: nameOf(category) })
          : t('product.moreFrom', { name: shop.name })
      }
      action={<Button small variant="ghost" label={t('seeAll')} to={catalog} />}
      gap="xs"
    >
      <TileRows products={others.slice(0, wholeRows)} tiles={tiles} />
    </Section>
  );
}
