import { fractionOf } from '../../money/amounts.js';
import { formatNumber } from '../../money/format.js';
import { lineAmount } from '../../money/pricing.js';
import { compareNames, readNames } from '../../names/compareNames.js';
import { packRatio } from '../../names/comparePacks.js';
import { withPackInName } from '../../names/unitPacks.js';
import { stringsIn } from '../../text/i18n.js';
import { nameIn } from '../../text/languages.js';
import { costOfGoods } from '../pricedRows.js';

/** @typedef {{ kind: string, tone: string, text: string }} Mark */

/**
 * @typedef {object} CellView One shop's line, under the shop's own name and quantity.
 * @property {?string} name
 * @property {?number} qty
 * @property {?number} amountVt after the discount, with VAT
 * @property {?number} unitVt the same for one, rounded
 * @property {Mark[]} marks
 * @property {string[]} remarks
 */

const TONES = {
  lowest: 'success',
  ordered: 'brand',
  wait: 'info',
  more: 'neutral',
  not_asked: 'neutral',
  extra: 'neutral',
  notCounted: 'neutral',
  dropped: 'neutral',
};

export const qtyAndName = ({ qty, name }) => `${formatNumber(qty)}\u00a0× ${name}`;

function differsOnlyInPack({ line, quoted }) {
  const differences = compareNames(readNames(line), readNames(quoted))?.differences ?? [];
  return differences.length > 0 && differences.every(({ kind }) => kind === 'pack');
}

/** The shop says what a substitute covers. This checks it against the two names. */
const isSameAmount = ({ line, quoted }) =>
  packRatio(withPackInName(line).name, withPackInName(quoted).name) === quoted.qty / line.qty;

/** The means to word cells in one language. */
export function cellWriter(language) {
  const t = stringsIn(language, 'comparisons');
  // Thousands of cells share a few marks, and i18next is slow.
  const known = new Map();
  function mark(kind, count) {
    const key = `${kind} ${count}`;
    if (!known.has(key)) {
      known.set(key, { kind, tone: TONES[kind] ?? 'warning', text: t(`marks.${kind}`, { count }) });
    }
    return known.get(key);
  }

  function marksOf(cell) {
    const { quoted, supply, suppliedQty, wantedQty, otherPack, lowest } = cell;
    if (!quoted) return supply === 'unanswered' ? [] : [mark(supply)];
    const { instead, readyInDays } = quoted;
    const isSubstitute = instead && !differsOnlyInPack(cell);
    return [
      (instead || otherPack) && mark(isSubstitute ? 'substitute' : 'otherPack'),
      supply === 'refused' && mark('refused'),
      supply === 'short' && mark('short', suppliedQty),
      suppliedQty > wantedQty && mark('more', suppliedQty - wantedQty),
      readyInDays > 0 && mark(supply === 'late' ? 'late' : 'wait', readyInDays),
      lowest && mark('lowest'),
    ].filter(Boolean);
  }

  function insteadRemark(cell, isUnderRow) {
    const { line, quoted } = cell;
    const facts = {
      item: nameIn(language, withPackInName(line)),
      qty: line.qty,
      covers: quoted.covers,
    };
    if (quoted.covers < line.qty) return t('quotes:remarks.instead', facts);
    return [
      !isUnderRow && t('remarks.instead', facts),
      isSameAmount(cell) && t('remarks.sameAmount'),
    ]
      .filter(Boolean)
      .join(' ');
  }

  const packRemark = (row, { wantedQty }) =>
    t('remarks.packs', { packs: wantedQty, qty: row.wantedQty, item: nameIn(language, row) });

  const priced = (line, amountVt) => ({
    name: line && nameIn(language, withPackInName(line)),
    qty: line && line.qty,
    amountVt,
    unitVt: amountVt === null ? null : fractionOf(amountVt, 1, line.qty),
  });

  return {
    mark,
    /** @returns {CellView} Under its row's name, a substitute need not say what it replaces. */
    cellView: (row, cell, { isUnderRow } = {}) =>
      Object.assign(priced(cell.quoted ?? cell.line, cell.costVt), {
        marks: marksOf(cell).filter(({ kind }) => !row.dropped || kind === 'substitute'),
        remarks: [
          cell.quoted?.instead && insteadRemark(cell, isUnderRow),
          cell.otherPack && packRemark(row, cell),
          cell.note,
        ].filter(Boolean),
      }),
    /** The lines that a shop added to its offer, each a CellView with its `id`. */
    extraViews: (offer) =>
      (offer.quotation?.lines ?? [])
        .filter(({ extra, available }) => extra && available)
        .map((line) => ({
          id: line.id,
          ...priced(line, costOfGoods(lineAmount(line), offer)),
          marks: [mark('extra')],
          remarks: [line.note].filter(Boolean),
        })),
  };
}
