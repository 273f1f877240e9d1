import { formatNumber, formatVatu } from '@lukluk/domain/money/format';
import { nameIn } from '@lukluk/domain/text/languages';
import {
  DEFAULT_TIMEZONE,
  formatShopTime,
  fromShopTime,
  inShopTime,
} from '@lukluk/domain/time/shopTime';
import compact from 'lodash/compact.js';
import { boldCell, COLORS, createPdf, write, writeFooters, writeTable } from './pdf.js';
import { WORDING } from './wording.js';

const MOST_OFFERS_UPRIGHT = 4;
const NOTHING = '–';

const lines = (...parts) => compact(parts).join('\n');
const shortfall = (text) => ({
  text,
  textColor: COLORS.warning,
  backgroundColor: COLORS.warningSoft,
});

function verdictText({ verdict, offers }, language) {
  const words = WORDING[language];
  const best = offers.filter(({ requestId }) => verdict.requestIds.includes(requestId));
  const sentence = words.verdicts[verdict.code]({
    shops: new Intl.ListFormat(language).format(best.map(({ shop }) => shop.name)),
    total: formatVatu(verdict.totalVt),
    saving: formatVatu(verdict.savingVt),
  });
  return lines(sentence, verdict.mixesDelivery && words.mixesDelivery);
}

function priceCell({ supply, payableVt, suppliedQty, sameAmount, lowest }, words) {
  if (supply === 'unanswered') return NOTHING;
  if (supply === 'unavailable') return shortfall(words.unavailable);
  if (supply === 'not_asked') return shortfall(words.notAsked);
  const price = lines(formatVatu(payableVt), sameAmount && `× ${formatNumber(suppliedQty)}`);
  if (supply === 'short') return shortfall(lines(price, words.only(formatNumber(suppliedQty))));
  return lowest ? { text: lines(price, words.lowest), textColor: COLORS.success } : price;
}

function standingCell(offer, { requests, bestRequestIds, chosenRequestId }, words) {
  const { reference } = requests.find(({ id }) => id === offer.requestId);
  const isBest = bestRequestIds.includes(offer.requestId);
  const closedAs = offer.state === 'quoted' ? words.cannotSupply : words.states[offer.state];
  const standing = isBest ? words.best : (words.standings[offer.standing] ?? closedAs);
  const text = lines(reference, standing, offer.requestId === chosenRequestId && words.chosen);
  return isBest
    ? boldCell(text, { textColor: COLORS.success, backgroundColor: COLORS.successSoft })
    : text;
}

function summaryRows({ offers, sameGoods }, language) {
  const words = WORDING[language];
  const row = (label, cellOf) => [
    label,
    ...offers.map((offer) => (offer.totalVt === null ? NOTHING : cellOf(offer))),
  ];
  return compact([
    offers.some(({ extrasVt }) => extrasVt) &&
      row(words.extras, ({ extrasVt }) => formatVatu(extrasVt)),
    row(words.deliveryWithVat, ({ deliveryVt, deliveryMethod }) =>
      lines(formatVatu(deliveryVt), words.methods[deliveryMethod]),
    ),
    row(boldCell(words.total), ({ totalVt }) => boldCell(formatVatu(totalVt))),
    row(words.ofWhichVat, ({ shop, vatVt }) =>
      shop.vatRegistered ? formatVatu(vatVt) : words.notRegistered,
    ),
    sameGoods &&
      row(words.sameGoods, ({ sameGoodsVt }) =>
        sameGoodsVt === null ? NOTHING : formatVatu(sameGoodsVt),
      ),
    row(words.lastDay, ({ shop, quotation }) =>
      formatShopTime(fromShopTime(quotation.validUntil, shop.timezone), 'date', language),
    ),
  ]);
}

/** The offers side by side, for a buyer who must show why one was chosen. */
export function comparisonPdf(comparison, { language, shopperName, now }) {
  const { name, offers, rows, sameGoods } = comparison;
  const words = WORDING[language];
  const layout = offers.length > MOST_OFFERS_UPRIGHT ? 'landscape' : 'portrait';
  const pdf = createPdf({ title: name, language, layout });
  const today = formatShopTime(inShopTime(now, DEFAULT_TIMEZONE), 'date', language);

  write(pdf, 'title', name);
  write(pdf, 'body', compact([words.comparison, shopperName, today]).join(' · ')).moveDown();
  write(pdf, 'heading', verdictText(comparison, language)).moveDown();

  const itemRow = (row) => [
    `${nameIn(language, row)} × ${formatNumber(row.wantedQty)}`,
    ...row.cells.map((cell) => priceCell(cell, words)),
  ];
  writeTable(pdf, {
    widths: [130, ...offers.map(() => '*')],
    fontSize: 8,
    rows: [
      [words.eachWithVat, ...offers.map(({ shop }) => shop.name)],
      [words.quotation, ...offers.map((offer) => standingCell(offer, comparison, words))],
      ...rows.filter(({ dropped }) => !dropped).map(itemRow),
      ...summaryRows(comparison, language),
    ],
  });

  if (sameGoods) write(pdf, 'note', words.sameGoodsNote).moveDown();
  for (const { shop, quotation } of offers.filter((offer) => offer.quotation?.message)) {
    write(pdf, 'label', shop.name);
    write(pdf, 'body', quotation.message).moveDown(0.5);
  }
  writeFooters(pdf, `${words.comparison} · ${words.madeWith}`);
  return pdf;
}
