import { inTreeOrder } from '@lukluk/domain/catalog/categoryTree';
import { fold } from '@lukluk/domain/text/fold';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useNameOf } from '../../../components/catalog/hooks';
import {
  Chip,
  hasContent,
  OptionSheet,
  QueryPlaceholder,
  SearchBar,
} from '../../../components/kit';
import { useCategoryNames, useShop, useShopCategories, useShops } from '../../../services/catalog';

/** A chip that opens a sheet of `Choices`, which are fetched only then and can be searched. */
function FilterChip({ title, anyLabel, chosenLabel, icon, Choices, ...choice }) {
  const [isOpen, setOpen] = useState(false);
  const [q, setQ] = useState('');
  const label = choice.value ? (chosenLabel ?? title) : anyLabel;

  function close() {
    setOpen(false);
    setQ('');
  }

  const renderSheet = (query, options = []) => (
    <OptionSheet
      title={title}
      options={[{ value: undefined, label: anyLabel }, ...options]}
      value={choice.value}
      onChange={choice.onChange}
      onClose={close}
      header={
        <>
          <SearchBar value={q} placeholder={title} onSearch={setQ} />
          {!hasContent(query) && <QueryPlaceholder query={query} />}
        </>
      }
    />
  );

  return (
    <>
      <Chip
        label={label}
        aria-label={`${title}: ${label}`}
        icon={icon}
        trailingIcon="chevron-down"
        selected={Boolean(choice.value)}
        onPress={() => setOpen(true)}
      />
      {isOpen && <Choices q={q} shopId={choice.shopId} renderSheet={renderSheet} />}
    </>
  );
}

function Shops({ q, renderSheet }) {
  const query = useShops({ q });
  return renderSheet(
    query,
    query.data?.map(({ slug, name, town }) => ({ value: slug, label: name, hint: town })),
  );
}

function CategoriesOfShop({ q, shopId, renderSheet }) {
  const nameOf = useNameOf();
  const query = useShopCategories(shopId);
  const options = inTreeOrder(query.data ?? [])
    .map((category) => ({ value: category.id, label: nameOf(category), depth: category.depth }))
    .filter(({ label }) => fold(label).includes(fold(q)));
  return renderSheet(query, options);
}

function CategoryNames({ q, renderSheet }) {
  const nameOf = useNameOf();
  const query = useCategoryNames(q);
  const names = [...new Set(query.data?.map(nameOf))];
  return renderSheet(
    query,
    names.map((name) => ({ value: name, label: name })),
  );
}

export function ShopFilter({ filters, onFilter }) {
  const { t } = useTranslation('storefront');
  return (
    <FilterChip
      title={t('filters.shop')}
      anyLabel={t('filters.anyShop')}
      chosenLabel={useShop(filters.shop).data?.name}
      icon="storefront-outline"
      Choices={Shops}
      value={filters.shop}
      onChange={(shop) => onFilter({ shop, category: undefined })}
    />
  );
}

/** One of the chosen shop's categories or, across all shops, a category's name. */
export function CategoryFilter({ filters, onFilter }) {
  const { t } = useTranslation('storefront');
  const nameOf = useNameOf();
  const shopId = useShop(filters.shop).data?.id;
  const chosen = useShopCategories(shopId).data?.find(({ id }) => id === filters.category);
  return (
    <FilterChip
      title={t('filters.category')}
      anyLabel={t('filters.anyCategory')}
      chosenLabel={filters.shop ? chosen && nameOf(chosen) : filters.category}
      icon="grid-outline"
      Choices={shopId ? CategoriesOfShop : CategoryNames}
      shopId={shopId}
      value={filters.category}
      onChange={(category) => onFilter({ category })}
    />
  );
}
