// What a row shows of a product or a group, in the table and on a phone alike.
import { dealEndsOf, itemPriceAt } from '@lukluk/domain/deals/prices';
import { formatNumber } from '@lukluk/domain/money/format';
import { useTranslation } from 'react-i18next';
import { DealTag } from '../../../components/catalog/DealTag';
import { HiddenBadge, VisibilityToggle } from '../../../components/inventory/visibility';
import { Badge, Icon, Picture, Toggle, useTheme } from '../../../components/kit';
import { useServerNow } from '../../../services/clock';
import { useOnline } from '../../../services/connection';
import { useUpdateProduct } from '../../../services/inventory';

/** "6 900 – 7 400" for a group, and null for a price on request. */
export function priceRange({ priceVt, variants }) {
  const prices = variants ? [variants.minPriceVt, variants.maxPriceVt] : [priceVt];
  return prices[0] === null ? null : [...new Set(prices)].map(formatNumber).join(' – ');
}

/** Under its group, a variant goes by its options, which the cut of a long name would lose. */
export const shownName = (kind, name, { optionValues }) =>
  kind === 'variant' && optionValues ? optionValues.join(', ') : name;

export function Thumbnail({ product: { imageUrls, variants, group }, size }) {
  const { radius } = useTheme();
  return (
    <Picture
      url={imageUrls[0] ?? variants?.imageUrl ?? group?.imageUrl}
      size="thumb"
      fallback={<Icon name="camera-outline" size={18} color="muted" />}
      style={{ width: size, height: size, borderRadius: radius.sm }}
    />
  );
}

function LiveDealTag({ product, business }) {
  const now = useServerNow(dealEndsOf(product));
  return <DealTag price={itemPriceAt(product, business, now)} />;
}

export function Marks({ product, business }) {
  const { t } = useTranslation('productList');
  const { variants, deals, variantOnDeal } = product;
  const { featured } = variants ?? product;
  const isPartlyHidden = variants?.visibleCount > 0 && variants.visibleCount < variants.ids.length;
  return (
    <>
      {(deals?.length > 0 || variantOnDeal) && (
        <LiveDealTag product={product} business={business} />
      )}
      {featured && <Badge tone="info" icon="star" label={t('featured')} />}
      {isPartlyHidden ? (
        <Badge
          icon="eye-off-outline"
          label={t('someHidden', { count: variants.ids.length - variants.visibleCount })}
        />
      ) : (
        <HiddenBadge item={product} />
      )}
    </>
  );
}

function ProductSwitch({ product, name }) {
  const update = useUpdateProduct(product.businessId, product.id);
  return <VisibilityToggle item={product} name={name} update={update} />;
}

function GroupSwitch({ product: { variants }, name, onEdit }) {
  const { t } = useTranslation('inventory');
  return (
    <Toggle
      hideLabel
      label={t('visibility.of', { name })}
      value={variants.visibleCount > 0}
      disabled={!useOnline()}
      onChange={(isOn) =>
        onEdit({ kind: isOn ? 'show' : 'hide', selection: { ids: variants.ids } })
      }
    />
  );
}

/** A group's switch starts a bulk edit of its variants, through `onEdit`. */
export const VisibleSwitch = (props) =>
  props.product.variants ? <GroupSwitch {...props} /> : <ProductSwitch {...props} />;
