import { useTranslation } from 'react-i18next';
import { columnsIn } from '../../../components/catalog/measures';
import { inRowsOf } from '../../../components/catalog/TileRow';
import { TownChip } from '../../../components/catalog/TownChip';
import { Button, EmptyState, PagedList, Row, Screen, useLayout } from '../../../components/kit';
import { rowsAtFirst } from '../../../platform/firstScreen';
import { useLiveDeals } from '../../../services/deals';
import { SHOWN_PRODUCTS } from './BestProducts';
import { DealCard } from './DealCard';

const DEAL_CARD = { minWidth: 340, usualHeight: 260 };
const TITLE_WIDTH = 124;

function NoDeals({ town, onClear }) {
  const { t } = useTranslation('deals');
  const title = town ? t('noneIn', { town }) : t('none');
  return (
    <EmptyState icon="pricetags-outline" tone="dealSoft" title={title} message={t('noneHint')}>
      {town ? (
        <Button label={t('allTowns')} onPress={onClear} />
      ) : (
        <Button label={t('browseShops')} to={{ screen: 'Home' }} />
      )}
    </EmptyState>
  );
}

export function DealsScreen({ navigation, route }) {
  const { t } = useTranslation('deals');
  const { town } = route.params ?? {};
  const { query, deals } = useLiveDeals({ town, best: SHOWN_PRODUCTS });
  const { contentWidth, height } = useLayout('wide');
  const columns = columnsIn(contentWidth, DEAL_CARD);
  const screenful = Math.ceil(height / DEAL_CARD.usualHeight);
  const chooseTown = (chosen) => navigation.setParams({ town: chosen });

  return (
    <Screen
      title={t('tabs.Deals')}
      subtitle={t('endingSoonest')}
      actions={
        <TownChip
          town={town}
          onChange={chooseTown}
          style={{ maxWidth: contentWidth - TITLE_WIDTH }}
        />
      }
      width="wide"
      scroll={false}
    >
      <PagedList
        query={query}
        items={inRowsOf(columns.count, deals)}
        initialNumToRender={rowsAtFirst(screenful, 2 * screenful)}
        keyExtractor={([first]) => first.id}
        renderItem={({ item }) => (
          <Row gap="md" align="stretch">
            {item.map((deal) => (
              <DealCard key={deal.id} deal={deal} width={columns.width} />
            ))}
          </Row>
        )}
        empty={<NoDeals town={town} onClear={() => chooseTown(undefined)} />}
      />
    </Screen>
  );
}
