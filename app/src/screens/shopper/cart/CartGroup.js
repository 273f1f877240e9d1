import { dealEnds, reviewGroup } from '@lukluk/domain/cart/review';
import { dotted } from '@lukluk/domain/catalog/wording';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { BrandBand } from '../../../components/catalog/BrandBand';
import { ShopLogo } from '../../../components/catalog/ShopLogo';
import {
  Badge,
  Card,
  ErrorNotice,
  Icon,
  makeStyles,
  Notice,
  Skeleton,
  Stack,
  Text,
  Touchable,
  useLayout,
} from '../../../components/kit';
import { RequestedTotals } from '../../../components/quotes/Totals';
import { useCartRecheck } from '../../../services/cart';
import { useServerNow } from '../../../services/clock';
import { useRefreshOnFocus } from '../../../services/queries';
import { CartLine } from './CartLine';
import { GroupActions } from './GroupActions';
import { GroupDetails } from './GroupDetails';

const ShopBand = memo(function ShopBand({ shop, count }) {
  const { t } = useTranslation('quotes');
  const styles = useStyles();
  return (
    <BrandBand>
      <Touchable to={{ screen: 'Shop', params: { slug: shop.slug } }} style={styles.band}>
        <ShopLogo shop={shop} size={44} onBrand />
        <Stack gap="none" grow>
          <Text variant="heading" color="onBrand" numberOfLines={2}>
            {shop.name}
          </Text>
          <Text variant="small" color="onBrand">
            {dotted(t('items.count', { count }), shop.town)}
          </Text>
        </Stack>
        <Icon name="chevron-forward" color="onBrand" />
      </Touchable>
    </BrandBand>
  );
});

/** A product says too little of its shop to offer delivery, so the first recheck has to arrive. */
function AwaitingShop({ recheck }) {
  const { t } = useTranslation('quotes');
  if (recheck.isPaused) return <Notice tone="neutral" message={t('cart.deliveryLater')} />;
  if (recheck.isFetching) return <Skeleton height={120} />;
  return <ErrorNotice error={recheck.error} onRetry={recheck.refetch} />;
}

/** Memoised, as its parts are, so that a key draws only what it changes. */
export const CartGroup = memo(function CartGroup({ group, progress, quantities, ...actions }) {
  const { t } = useTranslation('quotes');
  const styles = useStyles();
  const { isWide } = useLayout();
  const { shop, lines, attempt } = group;
  const now = useServerNow(dealEnds(group));
  const { request, totals, savingVt, changes, block } = reviewGroup(group, now, quantities.errors);
  const isLocked = attempt !== null;
  const recheck = useCartRecheck(shop.id);
  useRefreshOnFocus(recheck);

  return (
    <Card flush role="region" aria-label={shop.name}>
      <ShopBand shop={shop} count={lines.length} />
      <View role="list" aria-label={t('items.title')}>
        {lines.map((line) => (
          <CartLine
            key={line.productId}
            line={line}
            isLocked={isLocked}
            error={quantities.errors[line.productId]}
            onError={quantities.setError}
          />
        ))}
      </View>
      <View style={[styles.checkout, isWide && styles.sideBySide]}>
        <Stack gap="lg" grow={isWide}>
          {shop.deliveryOptions ? (
            <GroupDetails
              shop={shop}
              deliveryMethod={group.deliveryMethod}
              deliveryAddress={group.deliveryAddress}
              note={group.note}
              organisation={group.organisation}
              orderNumber={group.orderNumber}
              block={progress.showsBlock && block}
              disabled={isLocked}
            />
          ) : (
            <AwaitingShop recheck={recheck} />
          )}
        </Stack>
        <Stack grow={isWide}>
          {!isLocked &&
            changes.map(({ flag, ...fees }) => (
              <Notice key={flag} tone="warning" message={t(`cart.flags.${flag}`, fees)} />
            ))}
          <RequestedTotals document={{ ...totals, lines: request.lines }} vatSetup={shop} />
          {savingVt > 0 && (
            <Badge
              tone="dealSoft"
              icon="pricetag"
              label={t('cart.saving', { saving: savingVt })}
              style={styles.saving}
            />
          )}
          <GroupActions
            shopId={shop.id}
            isLocked={isLocked}
            block={block}
            progress={progress}
            {...actions}
          />
        </Stack>
      </View>
    </Card>
  );
});

const useStyles = makeStyles(({ space }) => ({
  band: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    outlineOffset: -4,
  },
  checkout: { gap: space.lg, padding: space.lg },
  sideBySide: { flexDirection: 'row', gap: space.xxl },
  saving: { justifyContent: 'flex-end' },
}));
