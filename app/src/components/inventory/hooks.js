import { inTreeOrder } from '@lukluk/domain/catalog/categoryTree';
import { nameIn } from '@lukluk/domain/text/languages';
import { useMemo } from 'react';
import { useOwnCategories } from '../../services/inventory';
import { useLanguage } from '../../stores/preferences';

/** All of a shop's categories in tree order; none until they have loaded. */
export function useOwnTree(businessId) {
  const { data: categories } = useOwnCategories(businessId);
  return useMemo(() => inTreeOrder(categories ?? []), [categories]);
}

/** Categories in tree order as a select's options, after one for none of them, whose value is null. */
export function useCategoryOptions(tree, noneLabel) {
  const language = useLanguage();
  return useMemo(
    () => [
      { value: null, label: noneLabel },
      ...tree.map(({ id, depth, ...names }) => ({
        value: id,
        label: nameIn(language, names),
        depth,
      })),
    ],
    [tree, noneLabel, language],
  );
}
