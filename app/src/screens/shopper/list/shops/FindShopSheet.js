import { dotted } from '@lukluk/domain/catalog/wording';
import { takesRequests } from '@lukluk/domain/lists/stockists';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ShopLogo } from '../../../../components/catalog/ShopLogo';
import { ListGroup, ListRow, QueryState, SearchBar, Sheet, Text } from '../../../../components/kit';
import { useShops } from '../../../../services/catalog';

/** Many shops sell more than they list, so any of them can be asked. */
export function FindShopSheet({ exceptIds, onFound, onClose }) {
  const { t } = useTranslation('lists');
  const [text, setText] = useState('');
  const query = useShops({ q: text || undefined });

  function choose(shop) {
    onClose();
    onFound(shop.id);
  }
  function listShops(all) {
    const shops = all.filter((shop) => !exceptIds.includes(shop.id) && takesRequests(shop));
    if (shops.length === 0) return <Text color="muted">{t('shops.notFound')}</Text>;
    return (
      <ListGroup>
        {shops.map((shop) => (
          <ListRow
            key={shop.id}
            leading={<ShopLogo shop={shop} size={36} />}
            title={shop.name}
            subtitle={dotted(shop.tagline, shop.town)}
            onPress={() => choose(shop)}
          />
        ))}
      </ListGroup>
    );
  }

  return (
    <Sheet title={t('shops.find')} onClose={onClose}>
      <SearchBar value={text} placeholder={t('shops.name')} onSearch={setText} />
      <QueryState query={query}>{listShops}</QueryState>
    </Sheet>
  );
}
