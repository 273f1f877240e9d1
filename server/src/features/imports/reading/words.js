// The words that lists write in place of a number or a tick.
import { fold } from '@lukluk/domain/text/fold';

const bare = (cell) => fold(cell).replace(/[\s.]+/g, '');

function oneOf(list) {
  const words = new Set(list.split(',').map(bare));
  return (cell) => words.has(bare(cell));
}

export const isTick = oneOf('x, ✓, ✔');

const isYes =
  oneOf(`yes, y, true, on, 1, visible, active, published, enabled, tracked, oui, o, vrai,
  actif, publié`);

const isNo = oneOf(`no, n, false, off, 0, -1, hidden, inactive, draft, archived, unlisted, disabled,
  discontinued, untracked, non, faux, masqué, inactif, brouillon, archivé`);

/** Undefined for any other word. */
export function yesOrNo(written) {
  const cell = written.replace(/(?<=\d)[.,]0+$/, '');
  if (isYes(cell) || isTick(cell)) return true;
  return isNo(cell) ? false : undefined;
}

export const isOnRequest = oneOf(`on request, price on request, por, poa, price on application,
  on application, ask, please ask, call, call for price, quote, tba, tbc, variable, sur demande,
  prix sur demande, sur devis, devis, nous consulter`);

export const isNotCounted = oneOf(
  'not counted, not tracked, untracked, unlimited, non compté, illimité',
);

export const isInStock = oneOf('yes, y, true, in stock, available, oui, en stock, disponible');

export const isSoldOut = oneOf(`no, n, false, nil, none, out, out of stock, no stock, sold out, non,
  épuisé, rupture, en rupture, rupture de stock`);

export const saysNothing = oneOf('-, --, –, —, n/a, na');

export const isSpreadsheetError = (cell) =>
  /^(#(N\/A|DIV\/0!|(NAME|NOM)\?|(REF|VALUE|VALEUR|NUM|NOMBRE|NULL?|SPILL|CALC)!|##+)|Err:\d+)$/.test(
    cell,
  );
