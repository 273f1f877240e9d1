// A comparison in words and figures, which its screen and its PDF only have to lay out.
import { dotted } from '../../catalog/wording.js';
import { stringsIn } from '../../text/i18n.js';
import { nameIn } from '../../text/languages.js';
import { dateText, dayAt } from '../../time/shopTime.js';
import { chosenIn } from '../choice.js';
import { isChosenInPart } from '../purchases.js';
import { cellWriter } from './cellView.js';
import { columnViews } from './columnView.js';
import { footRows } from './footRows.js';
import { purchaseView } from './purchaseView.js';
import { headingsOf, verdictSentences } from './reasons.js';

/** Each cell is a CellView, and `isCounted` if its offer's total holds it. */
function rowViews(language, comparison) {
  const { rows, offers, choice } = comparison;
  const { cellView, mark } = cellWriter(language);
  const counted = new Set(offers.flatMap(({ lineIds }) => lineIds));
  const ordered = isChosenInPart(comparison) ? choice.lineIds : new Set();

  function underRow(row, cell) {
    const view = cellView(row, cell, { isUnderRow: true });
    if (ordered.has(cell.line?.id)) view.marks.push(mark('ordered'));
    return Object.assign(view, { isCounted: counted.has(cell.line?.id) });
  }
  return rows.map((row) => ({
    id: row.id,
    name: nameIn(language, row),
    qty: row.wantedQty,
    dropped: row.dropped,
    differs: row.differs,
    cells: row.cells.map((cell) => underRow(row, cell)),
  }));
}

/** What could still overturn the verdict. */
function caveatsOn(t, { verdict, offers, choice, nearMatches }) {
  const waiting = offers.filter(({ standing }) => standing === 'waiting');
  const isAwaited = waiting.length > 0 && verdict.code !== 'waiting' && !choice;
  return [
    nearMatches.length > 0 && t('caveats.unpaired'),
    verdict.mixesDelivery && t('caveats.delivery'),
    isAwaited && t('caveats.waiting', { count: waiting.length, shops: headingsOf(waiting) }),
  ].filter(Boolean);
}

function choiceView(language, comparison) {
  const [{ closedAt, shop }] = chosenIn(comparison);
  return {
    ...purchaseView(language, comparison, comparison.choice),
    title: stringsIn(language, 'comparisons')('choice.badge'),
    day: dayAt(language, closedAt, shop),
  };
}

/** Takes a stored comparison together with all that `compareOffers` makes of it. */
export function comparisonView(language, comparison) {
  const t = stringsIn(language, 'comparisons');
  const { name, neededBy, itemCount, offers, proposal, choice } = comparison;
  const rows = rowViews(language, comparison);
  const replyCount = offers.filter(({ quotation }) => quotation).length;
  return {
    title: name,
    subtitle: dotted(
      t('quotes:items.count', { count: itemCount }),
      t('replied', { count: replyCount, total: offers.length }),
    ),
    neededBy: neededBy && t('neededBy.day', { day: dateText(language, neededBy) }),
    verdict: verdictSentences(language, comparison),
    caveats: caveatsOn(t, comparison),
    amountsNote: t('rows.amounts'),
    columns: columnViews(language, comparison),
    rows,
    footRows: footRows(language, comparison, rows),
    split: proposal && purchaseView(language, comparison, proposal),
    choice: choice && choiceView(language, comparison),
  };
}
