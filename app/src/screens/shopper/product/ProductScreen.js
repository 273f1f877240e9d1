import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { useNameOf } from '../../../components/catalog/hooks';
import { galleryBox } from '../../../components/catalog/measures';
import { ShopCard } from '../../../components/catalog/ShopCard';
import { DeliveryMethods } from '../../../components/catalog/ShopDetails';
import {
  Button,
  hasContent,
  makeStyles,
  QueryPlaceholder,
  RefreshFailure,
  Screen,
  ShopTheme,
  Stack,
  useLayout,
} from '../../../components/kit';
import { useProduct, useRefreshCatalog, useShop } from '../../../services/catalog';
import { recordView } from '../../../stores/viewHistory';
import { AddToCart } from './AddToCart';
import { AtOtherShops } from './AtOtherShops';
import { Gallery } from './Gallery';
import { MoreProducts } from './MoreProducts';
import { Description, ProductSummary } from './ProductSummary';
import { ShopBar } from './ShopBar';
import { useCameByLink } from './useCameByLink';

function ProductDetail({ query }) {
  const { t } = useTranslation('storefront');
  const styles = useStyles();
  const { isWide, contentWidth } = useLayout('wide');
  const product = query.data;
  const name = useNameOf()(product);
  const shop = useShop(product.shop.slug).data;
  // A shop that shares its link does not send its own customers to its rivals.
  const showsOtherShops = !useCameByLink();
  useFocusEffect(useCallback(() => recordView(product.id), [product.id]));

  return (
    <ShopTheme shop={shop ?? product.shop}>
      <Screen
        title={name}
        width="wide"
        header={<ShopBar shop={shop ?? product.shop} product={product} />}
        footer={!isWide && <AddToCart product={product} />}
        onRefresh={useRefreshCatalog()}
      >
        <RefreshFailure query={query} />
        <Stack gap="lg" style={isWide ? styles.sideBySide : styles.stacked}>
          <Gallery product={product} {...galleryBox(product, contentWidth, isWide)} />
          <Stack gap="lg" grow={isWide}>
            <ProductSummary product={product} />
            {isWide && <AddToCart product={product} />}
            <Description product={product} />
            <Button
              variant="secondary"
              icon="chatbubble-outline"
              label={t('product.ask')}
              to={{ screen: 'AskAboutProduct', params: { productId: product.id } }}
            />
            {shop && <ShopCard shop={shop} />}
            {shop && <DeliveryMethods shop={shop} />}
          </Stack>
        </Stack>
        {showsOtherShops && <AtOtherShops product={product} />}
        {shop && <MoreProducts shop={shop} product={product} />}
      </Screen>
    </ShopTheme>
  );
}

export function ProductScreen({ route }) {
  const query = useProduct(route.params.productId);
  if (hasContent(query)) return <ProductDetail query={query} />;
  return (
    <Screen>
      <QueryPlaceholder query={query} />
    </Screen>
  );
}

const useStyles = makeStyles(({ space }) => ({
  stacked: { paddingTop: space.md },
  sideBySide: { flexDirection: 'row', alignItems: 'flex-start', gap: space.xxl, paddingTop: 20 },
}));
