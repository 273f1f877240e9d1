import { useTranslation } from 'react-i18next';
import { useNameOf } from '../../../components/catalog/hooks';
import { columnsIn, PRODUCT_CARD } from '../../../components/catalog/measures';
import { TileRows } from '../../../components/catalog/TileRow';
import { useTileRows } from '../../../components/catalog/useTileRows';
import { Button, Section, useLayout } from '../../../components/kit';
import { useShopCategories, useShopProducts } from '../../../services/catalog';

const FEWEST_SHOWN = 4;

const cardIdOf = (product) => (product.group ?? product).id;

/** More from the product's category or, where it has none, from its shop. */
export function MoreProducts({ shop, product }) {
  const { t } = useTranslation('storefront');
  const nameOf = useNameOf();
  const width = useLayout().contentWidth;
  const arrange = useTileRows({ layout: shop.layout, width });
  const filters = { category: product.categoryId ?? undefined };
  const category = useShopCategories(shop.id).data?.find(({ id }) => id === product.categoryId);
  const others = useShopProducts(shop.id, filters).data?.filter(
    (other) => cardIdOf(other) !== cardIdOf(product),
  );
  if (!others?.length) return null;

  const columns = columnsIn(width, PRODUCT_CARD).count;
  const wholeRows = Math.ceil(FEWEST_SHOWN / columns) * columns;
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
      <TileRows rows={arrange(others.slice(0, wholeRows))} />
    </Section>
  );
}
