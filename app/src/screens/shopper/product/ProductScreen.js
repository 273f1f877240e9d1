import { picturesOf } from '@lukluk/domain/catalog/variants/pickers';
import { productPath } from '@lukluk/domain/sharing/links';
import { isId } from '@lukluk/domain/validation/fields';
import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { useNameOf } from '../../../components/catalog/hooks';
import { galleryBox } from '../../../components/catalog/measures';
import { ShopBar } from '../../../components/catalog/ShopBar';
import { ReportButton } from '../../../components/catalog/ReportButton';
import {
  Button,
  hasContent,
  makeStyles,
  PlaceholderScreen,
  RefreshFailure,
  Screen,
  ShopTheme,
  Stack,
  useLayout,
} from '../../../components/kit';
import { useCountedVisit } from '../../../services/activity';
import { useGroup, useProduct, useRefreshCatalog, useShop } from '../../../services/catalog';
import { forgetView, recordView } from '../../../stores/viewHistory';
import { AboutShop } from './AboutShop';
import { AddToCart } from './AddToCart';
import { AtOtherShops } from './AtOtherShops';
import { Gallery } from './Gallery';
import { MoreProducts } from './MoreProducts';
import { Description, ProductSummary } from './ProductSummary';
import { useCameByLink } from './useCameByLink';
import { VariantPickers } from './VariantPickers';

function ProductDetail({ query }) {
  const { t } = useTranslation('storefront');
  const styles = useStyles();
  const navigation = useNavigation();
  const { isWide, contentWidth } = useLayout('wide');
  const product = query.data;
  const name = useNameOf()(product);
  const shop = useShop(product.shop.slug).data;
  const group = useGroup(product.group?.variantCount > 1 ? product.group.id : undefined);
  const photos = picturesOf(product, group.data);
  // With no photo to show, a wide window sets the shop beside the product.
  const isShopBeside = isWide && photos.length === 0;
  // A shop that shares its link does not send its own customers to its rivals.
  const showsOtherShops = !useCameByLink();
  useFocusEffect(useCallback(() => recordView(product.id), [product.id]));
  useCountedVisit(product.shop.id, 'product_view', product.id);

  function chooseVariant({ id }) {
    if (id === product.id) return;
    // Trying ten sizes is one view.
    forgetView(product.id);
    navigation.setParams({ variant: id });
  }

  return (
    <ShopTheme shop={shop ?? product.shop}>
      <Screen
        title={name}
        width="wide"
        header={
          <ShopBar
            shop={shop ?? product.shop}
            shared={{ title: name, path: productPath(product) }}
          />
        }
        footer={!isWide && <AddToCart product={product} />}
        onRefresh={useRefreshCatalog()}
      >
        <RefreshFailure query={query} />
        <Stack gap="lg" style={isWide ? styles.sideBySide : styles.stacked}>
          {photos.length > 0 && (
            <Gallery
              key={photos[0]}
              product={product}
              urls={photos}
              {...galleryBox(contentWidth, isWide)}
            />
          )}
          <Stack gap="lg" grow={isWide}>
            <ProductSummary product={product}>
              {group.isEnabled && (
                <VariantPickers product={product} group={group} onChoose={chooseVariant} />
              )}
            </ProductSummary>
            {isWide && <AddToCart product={product} />}
            <Description product={product} />
            <Button
              variant="secondary"
              icon="chatbubble-outline"
              label={t('product.ask')}
              to={{ screen: 'AskAboutProduct', params: { productId: product.id } }}
            />
            {shop && !isShopBeside && <AboutShop shop={shop} />}
            <ReportButton product={product} />
          </Stack>
          {shop && isShopBeside && <AboutShop shop={shop} style={styles.shopBeside} />}
        </Stack>
        {showsOtherShops && <AtOtherShops product={product} />}
        {shop && <MoreProducts shop={shop} product={product} />}
      </Screen>
    </ShopTheme>
  );
}

/** A picked `variant` takes the product's place, and the screen stays as it was scrolled. */
export function ProductScreen({ route }) {
  const { productId, variant = '' } = route.params;
  const query = useProduct(isId(variant) ? variant : productId);
  if (hasContent(query)) return <ProductDetail query={query} />;
  return <PlaceholderScreen query={query} />;
}

const useStyles = makeStyles(({ space }) => ({
  stacked: { paddingTop: space.md },
  shopBeside: { width: '40%' },
  sideBySide: { flexDirection: 'row', alignItems: 'flex-start', gap: space.xxl, paddingTop: 20 },
}));
