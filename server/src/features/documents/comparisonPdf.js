import { dotted } from '@lukluk/domain/catalog/wording';
import { verdictParts } from '@lukluk/domain/comparisons/wording';
import { formatNumber, formatVatu } from '@lukluk/domain/money/format';
import { nameIn } from '@lukluk/domain/text/languages';
import {
  DEFAULT_TIMEZONE,
  formatShopTime,
  fromShopTime,
  inShopTime,
} from '@lukluk/domain/time/shopTime';
import compact from 'lodash/compact.js';
import { stringsIn } from '../../plumbing/strings.js';
import { boldCell, COLORS, createPdf, write, writeFooters, writeTable } from './pdf.js';

const MOST_OFFERS_UPRIGHT = 4;
const NOTHING = '–';

const lines = (...parts) => compact(parts).join('\n');
const shortfall = (text) => ({
  text,
  textColor: COLORS.warning,
  backgroundColor: COLORS.warningSoft,
});

function priceCell({ supply, payableVt, suppliedQty, sameAmount, lowest }, t) {
  const remark = (kind) => t(`cell.${kind}`, { suppliedQty });
  if (supply === 'unanswered') return NOTHING;
  if (supply === 'unavailable' || supply === 'not_asked') return shortfall(remark(supply));
  const price = lines(formatVatu(payableVt), sameAmount && remark('otherPack'));
  if (supply === 'short') return shortfall(lines(price, remark(supply)));
  return lowest ? { text: lines(price, remark('lowest')), textColor: COLORS.success } : price;
}

function standingText({ standing, state }, t) {
  if (standing === 'complete') return t('offer.complete');
  if (standing === 'incomplete') return t('pdfs:comparison.incomplete');
  return t(`quotes:states.${state === 'quoted' ? 'cannotSupply' : state}`);
}

function standingCell(offer, { requests, bestRequestIds, chosenRequestId }, t) {
  const { reference } = requests.find(({ id }) => id === offer.requestId);
  const isBest = bestRequestIds.includes(offer.requestId);
  const standing = isBest ? t('offer.best') : standingText(offer, t);
  const text = lines(reference, standing, offer.requestId === chosenRequestId && t('choice.badge'));
  return isBest
    ? boldCell(text, { textColor: COLORS.success, backgroundColor: COLORS.successSoft })
    : text;
}

function summaryRows({ offers, sameGoods }, language) {
  const t = stringsIn(language, 'comparisons');
  const row = (label, cellOf) => [
    label,
    ...offers.map((offer) => (offer.totalVt === null ? NOTHING : cellOf(offer))),
  ];
  return compact([
    offers.some(({ extrasVt }) => extrasVt) &&
      row(t('rows.dropped'), ({ extrasVt }) => formatVatu(extrasVt)),
    row(t('matrix.delivery'), ({ deliveryVt, deliveryMethod }) =>
      lines(formatVatu(deliveryVt), t(`quotes:delivery.${deliveryMethod}`)),
    ),
    row(boldCell(t('matrix.total')), ({ totalVt }) => boldCell(formatVatu(totalVt))),
    row(t('pdfs:comparison.ofWhichVat'), ({ shop, vatVt }) =>
      shop.vatRegistered ? formatVatu(vatVt) : t('offer.noVat'),
    ),
    sameGoods &&
      row(t('sameGoods.title'), ({ sameGoodsVt }) =>
        sameGoodsVt === null ? NOTHING : formatVatu(sameGoodsVt),
      ),
    row(t('matrix.validUntil'), ({ shop, quotation }) =>
      formatShopTime(fromShopTime(quotation.validUntil, shop.timezone), 'date', language),
    ),
  ]);
}

/** The offers side by side, for a buyer who must show why one was chosen. */
export function comparisonPdf(comparison, { language, shopperName, now }) {
  const { name, offers, rows, sameGoods, verdict } = comparison;
  const t = stringsIn(language, 'comparisons');
  const layout = offers.length > MOST_OFFERS_UPRIGHT ? 'landscape' : 'portrait';
  const pdf = createPdf({ title: name, language, layout });
  const today = formatShopTime(inShopTime(now, DEFAULT_TIMEZONE), 'date', language);

  write(pdf, 'title', name);
  write(pdf, 'body', dotted(t('title'), shopperName, today)).moveDown();
  const caveat = verdict.mixesDelivery && t('caveats.delivery');
  write(pdf, 'heading', lines(verdictParts(language, comparison).join(''), caveat)).moveDown();

  const itemRow = (row) => [
    `${nameIn(language, row)} × ${formatNumber(row.wantedQty)}`,
    ...row.cells.map((cell) => priceCell(cell, t)),
  ];
  writeTable(pdf, {
    widths: [130, ...offers.map(() => '*')],
    fontSize: 8,
    rows: [
      [t('rows.withVat'), ...offers.map(({ shop }) => shop.name)],
      [t('pdfs:quotation.title'), ...offers.map((offer) => standingCell(offer, comparison, t))],
      ...rows.filter(({ dropped }) => !dropped).map(itemRow),
      ...summaryRows(comparison, language),
    ],
  });

  if (sameGoods) write(pdf, 'note', t('pdfs:comparison.sameGoodsNote')).moveDown();
  for (const { shop, quotation } of offers.filter((offer) => offer.quotation?.message)) {
    write(pdf, 'label', shop.name);
    write(pdf, 'body', quotation.message).moveDown(0.5);
  }
  writeFooters(pdf, dotted(t('title'), t('pdfs:madeWith')));
  return pdf;
}
