import { nameIn } from '@lukluk/domain/text/languages';
import { useMemo } from 'react';
import { useCatalogLanguage } from '../../stores/preferences';

/** Categories in tree order as a select's options, after one for none of them, whose value is null. */
export function useCategoryOptions(tree, noneLabel) {
  const language = useCatalogLanguage();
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
