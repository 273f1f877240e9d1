import { dotted } from '@lukluk/domain/catalog/wording';
import { MAX_OFFERS } from '@lukluk/domain/comparisons/limits';
import { hasRoomFor } from '@lukluk/domain/lists/askedSoFar';
import { replyTimeText } from '@lukluk/domain/quotes/waiting';
import { memo, useDeferredValue, useState } from 'react';
import { useTranslation } from 'react-i18next';
import useLatestCallback from 'use-latest-callback';
import { ShopLogo } from '../../../../components/catalog/ShopLogo';
import {
  Button,
  ErrorNotice,
  ListGroup,
  ListRow,
  Notice,
  Section,
  SkeletonList,
  TickBox,
} from '../../../../components/kit';
import { StateBadge } from '../../../../components/quotes/StateBadge';
import { useLanguage } from '../../../../stores/preferences';
import { toggled } from '../../../../utils/lists';
import { FindShopSheet } from './FindShopSheet';

const ShopRow = ({ shop, ...props }) => (
  <ListRow leading={<ShopLogo shop={shop} size={40} />} title={shop.name} {...props} />
);

/** Memoised, since a quantity that is being typed changes none of this. */
const StockistRow = memo(function StockistRow({
  shop,
  itemCount,
  listedCount,
  similarCount,
  lastRequest,
  isTicked,
  disabled,
  onToggle,
}) {
  const { t } = useTranslation('lists');
  const language = useLanguage();
  return (
    <ShopRow
      role="checkbox"
      aria-checked={isTicked}
      shop={shop}
      subtitle={dotted(
        t('shops.listed', { listed: listedCount, total: itemCount }),
        similarCount > 0 && t('shops.similar', { count: similarCount }),
        shop.town,
        replyTimeText(language, shop),
      )}
      trailing={
        <>
          {lastRequest && <StateBadge request={lastRequest} />}
          <TickBox isTicked={isTicked} />
        </>
      }
      chevron={false}
      disabled={disabled}
      onPress={() => onToggle(shop.id)}
    />
  );
});

function AwaitedShops({ query, hasSome }) {
  const { t } = useTranslation('lists');
  if (query.isPaused)
    return <Notice tone="neutral" icon="cloud-offline-outline" message={t('shops.offline')} />;
  if (query.error && !query.isFetching)
    return <ErrorNotice error={query.error} onRetry={query.refetch} />;
  return !hasSome && <SkeletonList count={2} />;
}

export function WhoToAsk({ list, shops: { stockists, ticked, asked, pending }, onChange }) {
  const { t } = useTranslation('lists');
  const [isFinding, setFinding] = useState(false);
  // A new item shows first, and each shop's count after it.
  const itemCount = useDeferredValue(list.items.length);
  const tickedIds = ticked.map(({ shop }) => shop.id);
  const askedIds = asked.open.map(({ shop }) => shop.id);
  const toggle = useLatestCallback((shopId) =>
    onChange((before) => ({ ...before, tickedIds: toggled(tickedIds, shopId) })),
  );
  const canToggle = (shopId) => hasRoomFor(asked, toggled(tickedIds, shopId));
  const isFull = !canToggle('another');
  const shown = stockists.filter(
    ({ shop, listedCount, similarCount }) =>
      !askedIds.includes(shop.id) &&
      (listedCount + similarCount > 0 || tickedIds.includes(shop.id)),
  );
  const hasSome = shown.length + asked.open.length > 0;
  const comparison = list.sentAs?.comparisonId && asked.requests.length > 0 && (
    <Button
      small
      variant="soft"
      label={t('shops.compare')}
      to={{ screen: 'Comparison', params: list.sentAs }}
    />
  );

  return (
    <Section
      title={t('shops.title')}
      hint={isFull && t('comparisons:errors.too_many_offers', { max: MAX_OFFERS })}
      action={comparison}
    >
      {hasSome && (
        <ListGroup>
          {asked.open.map((request) => (
            <ShopRow
              key={request.reference}
              shop={request.shop}
              subtitle={dotted(t('shops.asked'), request.reference)}
              trailing={<StateBadge request={request} />}
              to={{ screen: 'Quote', params: { requestId: request.id } }}
            />
          ))}
          {shown.map((stockist) => (
            <StockistRow
              key={stockist.shop.id}
              shop={stockist.shop}
              itemCount={itemCount}
              listedCount={stockist.listedCount}
              similarCount={stockist.similarCount}
              lastRequest={asked.requests.findLast(({ shop }) => shop.id === stockist.shop.id)}
              isTicked={ticked.includes(stockist)}
              disabled={!canToggle(stockist.shop.id)}
              onToggle={toggle}
            />
          ))}
        </ListGroup>
      )}
      {pending && <AwaitedShops query={pending} hasSome={hasSome} />}
      {!pending && !hasSome && (
        <Notice tone="neutral" title={t('shops.noneTitle')} message={t('shops.none')} />
      )}
      <Button
        needsNetwork
        variant="secondary"
        icon="search"
        label={t(hasSome ? 'shops.findAnother' : 'shops.find')}
        disabled={isFull}
        onPress={() => setFinding(true)}
      />
      {isFinding && (
        <FindShopSheet
          exceptIds={[...askedIds, ...tickedIds]}
          onFound={toggle}
          onClose={() => setFinding(false)}
        />
      )}
    </Section>
  );
}
