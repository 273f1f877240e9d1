import { readSearchFilters } from '@lukluk/domain/catalog/addresses';
import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { FilterBar } from '../../../components/catalog/FilterBar';
import { isNarrowed, NoMatches } from '../../../components/catalog/NoMatches';
import { ProductList } from '../../../components/catalog/ProductList';
import { useAddressFilters } from '../../../components/catalog/useAddressFilters';
import { ChipRow, Content, makeStyles, Screen, SearchBar } from '../../../components/kit';
import { useSearch } from '../../../services/catalog';
import { MatchingShops } from './MatchingShops';
import { CategoryFilter, ShopFilter } from './SearchFilters';
import { SearchIdeas } from './SearchIdeas';

function Results({ filters, onFilter, controls }) {
  return (
    <ProductList
      query={useSearch(filters)}
      subject={JSON.stringify(filters)}
      header={
        <>
          {controls}
          {filters.q && !filters.shop && <MatchingShops q={filters.q} />}
        </>
      }
      empty={<NoMatches filters={filters} onFilter={onFilter} />}
    />
  );
}

export function SearchScreen() {
  const { t } = useTranslation('storefront');
  const styles = useStyles();
  const input = useRef(null);
  const [filters, onFilter] = useAddressFilters(readSearchFilters);
  const isSearching = isNarrowed(filters) || Boolean(filters.sort);

  useFocusEffect(
    useCallback(() => {
      if (!isSearching) input.current?.focus();
    }, [isSearching]),
  );

  const controls = (
    <>
      <ChipRow>
        <ShopFilter filters={filters} onFilter={onFilter} />
        <CategoryFilter filters={filters} onFilter={onFilter} />
      </ChipRow>
      <FilterBar filters={filters} usualOrder="relevance" onFilter={onFilter} />
    </>
  );

  return (
    <Screen title={t('tabs.Search')} width="wide" scroll={false}>
      <Content style={styles.bar}>
        <SearchBar
          ref={input}
          value={filters.q}
          placeholder={t('search.placeholder')}
          onSearch={(q) => onFilter({ q })}
        />
      </Content>
      {isSearching ? (
        <Results filters={filters} onFilter={onFilter} controls={controls} />
      ) : (
        <SearchIdeas onFilter={onFilter} controls={controls} />
      )}
    </Screen>
  );
}

const useStyles = makeStyles(({ space }) => ({
  bar: { paddingBottom: space.md },
}));
