import { inTreeOrder, pathTo } from '@lukluk/domain/catalog/categoryTree';
import { fold } from '@lukluk/domain/text/fold';
import { isId } from '@lukluk/domain/validation/fields';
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
function FilterChip({ title, anyLabel, chosenLabel, Choices, ...choice }) {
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
        label={choice.value ? label : title}
        aria-label={`${title}: ${label}`}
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
  const categories = query.data ?? [];
  // Out of its tree, one "General" is told from another only by what it is in.
  const placeOf = ({ depth, parentId }) =>
    q ? { hint: pathTo(categories, parentId).map(nameOf).join(' › ') } : { depth };
  const options = inTreeOrder(categories)
    .filter((category) => fold(nameOf(category)).includes(fold(q)))
    .map((category) => ({ value: category.id, label: nameOf(category), ...placeOf(category) }));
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

const isNamed = ({ nameEn, nameFr }, name) =>
  [nameEn, nameFr].some((own) => own && fold(own) === fold(name));

/**
 * The category that the address gives by id, or by its name in either language: its `name` for the
 * reader, and the `value` of its option.
 */
function useChosenCategory({ shop, category }) {
  const nameOf = useNameOf();
  const ofShop = useShopCategories(useShop(shop).data?.id).data;
  const ofAllShops = useCategoryNames('', { enabled: Boolean(category) }).data ?? [];
  const mayBeUnknownId = shop && !ofShop && isId(category);
  if (!category || mayBeUnknownId) return { value: category };

  const isIt = (one) => isNamed(one, category);
  const own = ofShop?.find(({ id }) => id === category) ?? ofShop?.find(isIt);
  const known = ofAllShops.find(isIt) ?? own;
  const name = known ? nameOf(known) : category;
  return { name, value: own?.id ?? name };
}

export function ShopFilter({ filters, onFilter }) {
  const { t } = useTranslation('storefront');
  // An id means nothing to the next shop, so the category goes on by name.
  const category = useChosenCategory(filters).name;
  return (
    <FilterChip
      title={t('filters.shop')}
      anyLabel={t('filters.anyShop')}
      chosenLabel={useShop(filters.shop).data?.name}
      Choices={Shops}
      value={filters.shop}
      onChange={(shop) => onFilter({ shop, category })}
    />
  );
}

/** One of the chosen shop's categories or, across all shops, a category's name. */
export function CategoryFilter({ filters, onFilter }) {
  const { t } = useTranslation('storefront');
  const shopId = useShop(filters.shop).data?.id;
  const { name, value } = useChosenCategory(filters);
  return (
    <FilterChip
      title={t('filters.category')}
      anyLabel={t('filters.anyCategory')}
      chosenLabel={name}
      Choices={shopId ? CategoriesOfShop : CategoryNames}
      shopId={shopId}
      value={value}
      onChange={(category) => onFilter({ category })}
    />
  );
}
