import { OWN_SORTS } from '@lukluk/domain/catalog/inventory/endpoints';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAddressFilters } from '../../../components/catalog/useAddressFilters';
import { useUndo } from '../../../components/changes/useUndo';
import { useLayout } from '../../../components/kit';
import { useBusiness } from '../../../services/businesses';
import { useOwnProducts } from '../../../services/inventory';
import { useLanguage } from '../../../stores/preferences';
import { BulkEdit } from './bulk/BulkEdit';
import { CardsLayout } from './cards/CardsLayout';
import { NoProductsYet } from './CatalogLinks';
import { NoneMatch, ProductFilters, readFilters } from './ProductFilters';
import { TableLayout } from './table/TableLayout';
import { useProductRows } from './useProductRows';
import { useSelection } from './useSelection';

const TABLE_PAGE_SIZE = 60;

export function ProductsScreen({ route }) {
  const { businessId } = route.params;
  const { t } = useTranslation('inventory');
  const { isWide } = useLayout();
  const { data: business } = useBusiness(businessId);
  const [filters, onFilter] = useAddressFilters(readFilters);
  const sort = OWN_SORTS.find((known) => known === route.params.sort);
  const products = useOwnProducts(businessId, {
    ...filters,
    sort,
    grouped: true,
    language: useLanguage(),
    limit: isWide ? TABLE_PAGE_SIZE : undefined,
  });
  const { rows, openIds, toggleGroup } = useProductRows(businessId, products.data);
  const selection = useSelection(businessId, filters, rows);
  // The `kind` and `selection` of the bulk edit whose sheet is open.
  const [editing, setEditing] = useState(null);
  const { announce } = useUndo(businessId);

  const isFiltered = Object.values(filters).some(Boolean);
  const isBare = !isFiltered && products.data?.length === 0 && !products.isPlaceholderData;
  const Layout = isWide ? TableLayout : CardsLayout;

  // Each keeps its identity until it changes, so that ticking one row draws no other.
  const propsOfRow = ({ key, kind, product }) => ({
    rowKey: key,
    kind,
    product,
    business,
    tick: selection.tickOf(product),
    isOpen: openIds.includes(key),
    onTick: selection.toggle,
    onOpen: toggleGroup,
    onEdit: setEditing,
  });

  function finishEdit(change) {
    setEditing(null);
    selection.clear();
    announce(change);
  }

  return (
    <>
      <Layout
        heading={{
          title: t('products.title'),
          onRefresh: products.refetch,
        }}
        filterBar={!isBare && <ProductFilters {...{ businessId, filters, onFilter, products }} />}
        empty={isBare ? <NoProductsYet business={business} /> : <NoneMatch onFilter={onFilter} />}
        onSort={(next) => onFilter({ sort: next })}
        onAction={(kind) => setEditing({ kind, selection: selection.toInput() })}
        {...{ business, products, rows, propsOfRow, selection, filters, sort }}
      />
      {editing && (
        <BulkEdit
          {...editing}
          business={business}
          onDone={finishEdit}
          onClose={() => setEditing(null)}
        />
      )}
    </>
  );
}
