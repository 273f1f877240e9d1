import { canMix, mixAfter } from '@lukluk/domain/comparisons/moves';
import { purchaseView } from '@lukluk/domain/comparisons/view/purchaseView';
import { createContext, useContext, useMemo } from 'react';
import useLatestCallback from 'use-latest-callback';
import { useKeptState } from '../../../../components/form/useKeptState';
import { useLanguage } from '../../../../stores/preferences';

const UNTOUCHED = { isMixing: null, moves: [] };

// Apart from the comparison's own context, so that a move redraws only what it changes.
export const MixContext = createContext(null);

/** As `useMixOf` gives it. */
export const useMix = () => useContext(MixContext);

// Requests that share no row are more likely unpaired than two halves of a list.
const opensOnSplit = ({ proposal, rows }) =>
  proposal && rows.some(({ lineIds }) => lineIds.length > 1);

/**
 * Buying from several shops: the split, after the shopper's moves. `purchase` and its `view` are
 * null where shops cannot be mixed. `isMixing` says whether the screen shows it, or the whole offers.
 */
export function useMixOf(comparison) {
  const language = useLanguage();
  const [{ isMixing, moves }, change, forget] = useKeptState(`mix-${comparison.id}`, UNTOUCHED);
  const { purchase, view } = useMemo(() => {
    const mixed = canMix(comparison) ? mixAfter(comparison, moves) : null;
    return { purchase: mixed, view: mixed && purchaseView(language, comparison, mixed) };
  }, [comparison, moves, language]);

  // The table's rows are memoised, so they must get the same function each time.
  const move = useLatestCallback((lineId) => change({ isMixing: true, moves: [...moves, lineId] }));

  return {
    purchase,
    view,
    moves,
    isMixing: Boolean(purchase && (isMixing ?? opensOnSplit(comparison))),
    setMixing: (isOn) => change({ isMixing: isOn }),
    move,
    undoMoves: () => change({ moves: [] }),
    forget,
  };
}
