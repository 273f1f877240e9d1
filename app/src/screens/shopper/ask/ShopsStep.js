import { roomForShops } from '@lukluk/domain/comparisons/askPlans';
import { MAX_OFFERS } from '@lukluk/domain/comparisons/limits';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useNameOf } from '../../../components/catalog/hooks';
import { Button, Notice, PagedList, Screen, Text } from '../../../components/kit';
import { FindShopSheet } from './FindShopSheet';
import { StockistCard } from './StockistCard';

const MOST_ITEMS_NAMED = 4;

function ListSummary({ list: { items } }) {
  const { t } = useTranslation('comparisons');
  const nameOf = useNameOf();
  const named = items.slice(0, MOST_ITEMS_NAMED).map((item) => `${item.qty} × ${nameOf(item)}`);
  return (
    <>
      <Notice
        icon="list"
        title={t('ask.yourList', { count: items.length })}
        message={named.join(' · ') + (items.length > named.length ? '…' : '')}
      />
      <Text color="muted">{t('ask.intro')}</Text>
    </>
  );
}

export function ShopsStep({ list, query, stockists, tickedIds, onTick, onAdd, onContinue }) {
  const { t } = useTranslation('comparisons');
  const [isFinding, setFinding] = useState(false);
  const isFull = tickedIds.length >= roomForShops(list);

  function renderItem({ item: stockist }) {
    const { id } = stockist.shop;
    const isTicked = tickedIds.includes(id);
    return (
      <StockistCard
        stockist={stockist}
        list={list}
        isTicked={isTicked}
        disabled={isFull && !isTicked}
        onPress={() =>
          onTick(isTicked ? tickedIds.filter((other) => other !== id) : [...tickedIds, id])
        }
      />
    );
  }

  const footer = (
    <>
      {isFull && (
        <Text variant="small" color="muted" align="center">
          {t('errors.too_many_offers', { max: MAX_OFFERS })}
        </Text>
      )}
      <Button
        label={t('ask.continue', { count: tickedIds.length })}
        disabled={tickedIds.length === 0 || query.isPlaceholderData}
        onPress={onContinue}
      />
    </>
  );
  return (
    <Screen title={t('ask.title')} subtitle={t('ask.shopsStep')} scroll={false} footer={footer}>
      <PagedList
        query={query}
        items={stockists}
        keyExtractor={({ shop }) => shop.id}
        renderItem={renderItem}
        header={<ListSummary list={list} />}
        empty={<Notice tone="neutral" title={t('ask.noneTitle')} message={t('ask.none')} />}
        footer={
          <Button
            needsNetwork
            variant="secondary"
            icon="search"
            label={t('ask.findShop')}
            busy={query.isPlaceholderData}
            disabled={isFull || !query.data}
            onPress={() => setFinding(true)}
          />
        }
      />
      {isFinding && (
        <FindShopSheet
          exceptIds={[...list.askedShopIds, ...tickedIds]}
          onFound={onAdd}
          onClose={() => setFinding(false)}
        />
      )}
    </Screen>
  );
}
