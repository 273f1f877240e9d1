import { readSearchFilters } from '@lukluk/domain/catalog/addresses';
import { useFocusEffect } from '@react-navigation/native';
import { memo, useCallback, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { FilterChips } from '../../../components/catalog/FilterBar';
import { isNarrowed, NoMatches } from '../../../components/catalog/NoMatches';
import { ProductList } from '../../../components/catalog/ProductList';
import { useAddressFilters } from '../../../components/catalog/useAddressFilters';
import { Button, Content, makeStyles, Row, Screen, SearchBar, Text } from '../../../components/kit';
import { useSearch } from '../../../services/catalog';
import { MatchingShops } from './MatchingShops';
import { CategoryFilter, ShopFilter } from './SearchFilters';
import { SearchIdeas } from './SearchIdeas';

const isSearch = (filters) => isNarrowed(filters) || Boolean(filters.sort);

/** Many shops sell more than they list. */
function AskShops({ q }) {
  const { t } = useTranslation('storefront');
  return (
    <Button
      variant="soft"
      icon="chatbubble-outline"
      label={t('search.askShops')}
      to={{ screen: 'List', params: { q } }}
    />
  );
}

function Controls(filtering) {
  const styles = useStyles();
  return (
    <Row wrap style={styles.controls}>
      <ShopFilter {...filtering} />
      <CategoryFilter {...filtering} />
      <FilterChips usualOrder="relevance" {...filtering} />
    </Row>
  );
}

function Results({ filters, onFilter, controls }) {
  const query = useSearch(filters);
  const askShops = filters.q ? <AskShops q={filters.q} /> : null;
  return (
    <ProductList
      query={query}
      subject={JSON.stringify(filters)}
      header={
        <>
          {controls}
          {filters.q && !filters.shop && <MatchingShops q={filters.q} />}
          {query.data?.[0]?.match === 'near' && <Row>{askShops}</Row>}
        </>
      }
      empty={
        <NoMatches filters={filters} onFilter={onFilter}>
          {askShops}
        </NoMatches>
      }
    />
  );
}

const Findings = memo(function Findings({ filters, onFilter }) {
  const controls = <Controls filters={filters} onFilter={onFilter} />;
  const Body = isSearch(filters) ? Results : SearchIdeas;
  return <Body filters={filters} onFilter={onFilter} controls={controls} />;
});

export function SearchScreen() {
  const { t } = useTranslation('storefront');
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  const input = useRef(null);
  const [filters, onFilter] = useAddressFilters(readSearchFilters);
  const isSearching = isSearch(filters);

  useFocusEffect(
    useCallback(() => {
      if (!isSearching) input.current?.focus();
    }, [isSearching]),
  );

  return (
    <Screen title={t('tabs.Search')} width="wide" scroll={false} header={null}>
      <Content style={[styles.bar, { marginTop: top }]}>
        <Text level={1} style={styles.spokenOnly}>
          {t('tabs.Search')}
        </Text>
        <SearchBar
          ref={input}
          value={filters.q}
          placeholder={t('search.placeholder')}
          onSearch={(q) => onFilter({ q })}
        />
      </Content>
      <Findings filters={filters} onFilter={onFilter} />
    </Screen>
  );
}

const useStyles = makeStyles(({ space }) => ({
  bar: { paddingVertical: space.md },
  // With the keyboard up, the results need the room that a title would take.
  spokenOnly: { position: 'absolute', width: 1, height: 1, overflow: 'hidden' },
  controls: { gap: 6, paddingBottom: space.sm },
}));
