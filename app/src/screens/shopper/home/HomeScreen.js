import { useTranslation } from 'react-i18next';
import { columnsIn } from '../../../components/catalog/measures';
import { LargeShopCard, ShopCard } from '../../../components/catalog/ShopCard';
import { inRowsOf } from '../../../components/catalog/TileRow';
import { TownChip } from '../../../components/catalog/TownChip';
import { DealStrip } from '../../../components/deals/DealStrip';
import {
  Button,
  Chip,
  EmptyState,
  PagedList,
  Row,
  Screen,
  Text,
  useLayout,
} from '../../../components/kit';
import { useRefreshCatalog } from '../../../services/catalog';
import { HomeBar, ListLink, SearchLink, Welcome } from './HomeParts';
import { useShopList } from './useShopList';

const SHOP_CARD = { minWidth: 320 };

function NoShops({ isFiltered, onClear }) {
  const { t } = useTranslation('storefront');
  return isFiltered ? (
    <EmptyState icon="moon-outline" title={t('home.noMatch')} message={t('home.noMatchHint')}>
      <Button label={t('home.showAll')} onPress={onClear} />
    </EmptyState>
  ) : (
    <EmptyState icon="storefront-outline" title={t('home.empty')} message={t('home.emptyHint')}>
      <Button label={t('home.createShop')} to={{ screen: 'CreateShop' }} />
    </EmptyState>
  );
}

export function HomeScreen({ navigation: { setParams }, route }) {
  const { t } = useTranslation('storefront');
  const { isWide, contentWidth } = useLayout('wide');
  const { town, open } = route.params ?? {};
  const { query, shops } = useShopList({ town, openOnly: Boolean(open) });
  const columns = columnsIn(contentWidth, SHOP_CARD);
  const Card = isWide ? LargeShopCard : ShopCard;
  const hasDeals = query.data?.some(({ activeDeals }) => activeDeals > 0);
  const townChip = <TownChip town={town} onChange={(chosen) => setParams({ town: chosen })} />;

  const header = (
    <>
      {isWide ? <Welcome /> : <SearchLink />}
      <ListLink town={town} />
      <DealStrip town={town} width={contentWidth} isExpected={hasDeals} />
      <Row>
        <Text variant="heading" grow>
          {t('tabs.Home')}
        </Text>
        {isWide && townChip}
        <Chip
          label={t('home.openNow')}
          icon="time-outline"
          selected={Boolean(open)}
          onPress={() => setParams({ open: open ? undefined : 'now' })}
        />
      </Row>
    </>
  );

  return (
    <Screen width="wide" scroll={false} header={!isWide && <HomeBar>{townChip}</HomeBar>}>
      <PagedList
        query={query}
        items={inRowsOf(columns.count, shops)}
        keyExtractor={([first]) => first.id}
        renderItem={({ item }) => (
          <Row gap="md" align="stretch">
            {item.map((shop) => (
              <Card key={shop.id} shop={shop} style={{ width: columns.width }} />
            ))}
          </Row>
        )}
        header={header}
        empty={
          <NoShops
            isFiltered={Boolean(town || open)}
            onClear={() => setParams({ town: undefined, open: undefined })}
          />
        }
        onRefresh={useRefreshCatalog()}
      />
    </Screen>
  );
}
