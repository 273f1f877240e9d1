// A comparison for a committee. Its words and figures are those of the screen's view.
import compact from 'lodash/compact.js';
import uniq from 'lodash/uniq.js';
import { dotted } from '../catalog/wording.js';
import { compareOffers } from '../comparisons/compare.js';
import { canMix, mixAfter } from '../comparisons/moves.js';
import { comparisonView } from '../comparisons/view/comparisonView.js';
import { qtyAndName } from '../comparisons/view/cellView.js';
import { purchaseView } from '../comparisons/view/purchaseView.js';
import { plainText } from '../comparisons/view/sentences.js';
import { formatNumber, formatVatu } from '../money/format.js';
import { stringsIn } from '../text/i18n.js';
import { dayAt } from '../time/shopTime.js';
import { cell, factsBlock, muted, NOTHING, strong, success, warning } from './paper.js';
import { buyerLines, quotationPart } from './quotationPaper.js';

const LOOKS = { success, warning, brand: success };

const markPhrase = ({ tone, text }) => (LOOKS[tone] ?? muted)(text);

const amountText = ({ amountVt }) => amountVt !== null && formatVatu(amountVt);

const orNothing = (filled) => (filled.phrases.length > 0 ? filled : cell(NOTHING));

/** A shop's line keeps its own quantity, and its own name wherever that is not the row's. */
function offerCell(t, row, offered) {
  const { name, qty, unitVt, isCounted, marks, remarks } = offered;
  const amount = amountText(offered);
  return cell(
    isCounted ? strong(amount) : amount && t('comparison.uncounted', { amount }),
    amount && `${formatNumber(qty)} × ${formatVatu(unitVt)}`,
    name !== row.name && name,
    ...marks.map(markPhrase),
    ...remarks.map(muted),
  );
}

function offersTable(t, { columns, rows, footRows, amountsNote }) {
  const lit = (total, index) => ({ ...total, isLit: columns[index].isBest });
  const headCell = ({ heading, reference, marks }) =>
    cell(
      strong(heading),
      muted(!heading.includes(reference) && reference),
      ...marks.map(markPhrase),
    );
  const itemRow = (row) => [
    cell(qtyAndName(row), muted(row.dropped && t('comparisons:marks.dropped'))),
    ...row.cells.map((offered) => orNothing(offerCell(t, row, offered))),
  ];
  function footRow({ kind, label, hint, cells }) {
    const isTotal = kind === 'total';
    const stressed = (text) => (isTotal ? strong(text) : text);
    const figures = cells.map((foot) =>
      orNothing(cell(stressed(amountText(foot)), muted(foot.text), ...foot.marks.map(markPhrase))),
    );
    return [cell(stressed(label), muted(hint)), ...(isTotal ? figures.map(lit) : figures)];
  }

  // The items' column is half as wide again as an offer's.
  const percent = 100 / (columns.length + 1.5);
  return {
    kind: 'table',
    isDense: true,
    title: t('comparisons:rows.title'),
    columns: [{ percent: 1.5 * percent }, ...columns.map(() => ({ percent, isFigure: true }))],
    head: [
      cell(strong(t('quotation.asked')), muted(`${amountsNote} ${t('comparison.rounded')}`)),
      ...columns.map(headCell),
    ],
    rows: [...rows.map(itemRow), ...footRows.map(footRow)],
  };
}

/** What is bought from one shop. */
function orderTable(t, { shop, reference, lines, charges, totalVt }) {
  const title = dotted(t('comparison.from', { shop: shop.name }), reference);
  const lineRow = (line) => [
    cell(qtyAndName(line), muted(dotted(...line.marks.map(({ text }) => text), ...line.remarks))),
    cell(amountText(line)),
  ];
  return {
    kind: 'table',
    title,
    columns: [{ percent: 78 }, { percent: 22, isFigure: true }],
    head: [cell(strong(title)), cell(strong(t('quotation.amount')))],
    rows: [
      ...lines.map(lineRow),
      ...charges.map((charge) => [cell(charge.label), cell(amountText(charge))]),
      [cell(strong(t('quotes:totals.total'))), cell(strong(formatVatu(totalVt)))],
    ],
  };
}

/** What was bought where, or could be, and why. */
function purchaseCallout(t, { title, orders, totalVt, summary, notes, missing }) {
  const shops = orders.map(({ heading }) => heading).join(' + ');
  const items = missing.map(qtyAndName).join(', ');
  const lines = compact([
    plainText(summary),
    ...notes,
    items && t('comparison.missing', { items }),
  ]);
  return {
    kind: 'callout',
    title: dotted(t('comparison.purchase', { title, shops }), formatVatu(totalVt)),
    lines,
  };
}

/** Who was chosen and why or, until then, the verdict. It leads, since a long table would bury it. */
function outcomeCallout(t, { choice, verdict, caveats }) {
  if (!choice) return { kind: 'callout', title: plainText(verdict), lines: caveats };
  const title = t('comparison.chosen');
  return purchaseCallout(t, { ...choice, title, notes: [...choice.notes, ...caveats] });
}

/**
 * The buyer, the outcome, the offers side by side, the orders, lines to sign, and each quotation.
 * With the shopper's `moves`, the orders are those of their own split.
 */
export function comparisonPaper(language, comparison, { now, moves = [] }) {
  const t = stringsIn(language, 'pdfs');
  const judged = { ...comparison, ...compareOffers(comparison, now) };
  const view = comparisonView(language, judged);
  const split =
    moves.length > 0 && canMix(judged)
      ? purchaseView(language, judged, mixAfter(judged, moves))
      : view.split;
  const { requests } = comparison;
  const [{ shopper, shop }] = requests;
  const given = (field) => uniq(compact(requests.map((request) => request[field]))).join(', ');
  const buyer = { shopper, organisation: given('organisation'), orderNumber: given('orderNumber') };
  const orders = (view.choice ?? split)?.orders ?? [];
  const listed = (key) => Object.values(t(key, { returnObjects: true }));

  const summary = {
    title: view.title,
    subtitle: dotted(t('comparison.title'), view.subtitle),
    footer: dotted(t('comparison.title'), t('madeWith')),
    blocks: [
      factsBlock(
        [t('comparison.buyer'), ...buyerLines(language, buyer)],
        [
          t('quotation.dates'),
          t('comparison.asOf', { date: dayAt(language, now, shop) }),
          view.neededBy,
          view.choice
            ? t('comparison.chosenOn', { date: view.choice.day })
            : t('comparison.undecided'),
        ],
      ),
      outcomeCallout(t, view),
      ...(split && !view.choice ? [purchaseCallout(t, split)] : []),
      offersTable(t, view),
      ...orders.map((order) => orderTable(t, order)),
      {
        kind: 'signatures',
        roles: listed('comparison.roles'),
        fields: listed('comparison.toFill'),
      },
    ],
  };
  const quoted = requests.filter(({ quotation }) => quotation);
  return {
    language,
    parts: [summary, ...quoted.map((request) => quotationPart(language, request))],
  };
}
