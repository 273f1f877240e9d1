import { inTreeOrder, pathTo } from '@lukluk/domain/catalog/categoryTree';
import { useMemo, useState } from 'react';

// A tree of up to this many categories starts with every branch open.
const SMALL_TREE = 30;

/** The rows of a tree whose branches fold: categories with `depth`, `hasChildren` and `isOpen`. */
export function useOutline(categories) {
  const [chosen, setChosen] = useState({});

  const rows = useMemo(() => {
    const parentIds = new Set(categories.map(({ parentId }) => parentId));
    const isOpen = (id) => id === null || (chosen[id] ?? categories.length <= SMALL_TREE);
    return inTreeOrder(categories.filter(({ parentId }) => isOpen(parentId))).map((category) => ({
      ...category,
      hasChildren: parentIds.has(category.id),
      isOpen: isOpen(category.id),
    }));
  }, [categories, chosen]);

  const setOpen = (branches, isOpen) =>
    setChosen({ ...chosen, ...Object.fromEntries(branches.map(({ id }) => [id, isOpen])) });

  return {
    rows,
    toggle: (row) => setOpen([row], !row.isOpen),
    reveal: ({ parentId }) => setOpen(pathTo(categories, parentId), true),
  };
}
