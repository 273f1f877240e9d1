import compact from 'lodash/compact.js';
import { formatPhone } from '../accounts/contact.js';
import { dotted } from '../catalog/wording.js';
import { formatNumber, formatVatu } from '../money/format.js';
import { lineAmount } from '../money/pricing.js';
import { vatModeOf } from '../money/vat.js';
import { answeredLines, offeredExtras } from '../quotes/lines.js';
import { availableLineIds, currentDocument, isTakenInPart } from '../quotes/orders.js';
import { isHalted, isRefused } from '../quotes/states.js';
import { lineRemarks, nameWithUnit, neededByText, priceBreakdown } from '../quotes/wording.js';
import { stringsIn } from '../text/i18n.js';
import { dateText, dayAt } from '../time/shopTime.js';
import {
  cell,
  contactLine,
  factsBlock,
  muted,
  NOTHING,
  onOneLine,
  strong,
  success,
  warning,
} from './paper.js';

const COLUMNS = [
  { percent: 42, heading: 'pdfs:quotation.item' },
  { percent: 14, heading: 'pdfs:quotation.asked', isFigure: true },
  { percent: 11, heading: 'pdfs:quotation.offered', isFigure: true },
  { percent: 15, heading: 'pdfs:quotation.unitPrice', isFigure: true },
  { percent: 18, heading: 'pdfs:quotation.amount', isFigure: true },
];

/** What was asked for, with its price where the shop has set another for the same thing. */
function askedCell(t, line, requested) {
  if (!requested) return cell(NOTHING);
  const { qty, unitPriceVt: price } = requested;
  const isRepriced =
    line.available && !line.instead && price !== null && price !== line.unitPriceVt;
  return cell(formatNumber(qty), muted(isRepriced && t('pdfs:quotation.askedAt', { price })));
}

/** An extra has no `requested` line. `mark` tells whether the order has it. */
function lineRow(language, { line, requested, mark }) {
  const t = stringsIn(language, 'quotes');
  const asked = askedCell(t, line, requested);
  const isShort = line.available && line.covers < requested?.qty;
  const remarks = (isShort ? warning : muted)(dotted(...lineRemarks(language, line, requested)));
  const askedName = requested && nameWithUnit(language, requested);
  if (!line.available) {
    const item = cell(askedName, warning(t('items.marks.unavailable')), remarks);
    return [item, asked, cell(NOTHING), cell(NOTHING), cell(NOTHING)];
  }

  const name = nameWithUnit(language, line);
  const isMatched = requested && !line.instead && name !== askedName;
  const askedAs = muted(isMatched && t('pdfs:quotation.askedAs', { item: askedName }));
  return [
    cell(dotted(name, line.sku), askedAs, remarks, mark),
    asked,
    cell(formatNumber(line.qty)),
    cell(formatVatu(line.unitPriceVt)),
    cell(formatVatu(lineAmount(line))),
  ];
}

function linesTable(language, request) {
  const t = stringsIn(language, 'quotes');
  const taken = isTakenInPart(request) && new Set(request.order.lineIds);
  const markOf = ({ id }) =>
    taken.has(id) ? success(t('states.accepted')) : warning(t('pdfs:quotation.notTaken'));
  const row = (line, requested) =>
    lineRow(language, { line, requested, mark: taken && markOf(line) });
  return {
    kind: 'table',
    title: t('items.title'),
    columns: COLUMNS,
    head: COLUMNS.map(({ heading }) => cell(strong(t(heading)))),
    rows: [
      ...answeredLines(request).map(({ quoted, ...requested }) => row(quoted, requested)),
      ...offeredExtras(request).map((line) => row(line)),
    ],
  };
}

function totalsBlock(language, request) {
  const t = stringsIn(language, 'pdfs');
  const rowsOf = (document) => priceBreakdown(language, document, request.shop);
  const breakdowns = isTakenInPart(request)
    ? [
        { title: t('quotation.whole'), rows: rowsOf(request.quotation) },
        { title: t('quotation.order'), rows: rowsOf(currentDocument(request)) },
      ]
    : [{ rows: rowsOf(request.quotation) }];
  return { kind: 'totals', breakdowns };
}

function refusalBlock(language, { quotation: { refusalReason } }) {
  const t = stringsIn(language, 'quotes');
  const lines = compact([refusalReason && t(`refusalReasons.${refusalReason}`)]);
  return { kind: 'callout', title: t('states.cannotSupply'), lines };
}

/** The lines that name a request's buyer. */
export function buyerLines(language, { shopper, organisation, orderNumber }) {
  const t = stringsIn(language, 'pdfs');
  return [
    organisation,
    shopper.name,
    formatPhone(shopper.phone),
    shopper.email,
    orderNumber && t('quotation.orderNumber', { number: orderNumber }),
  ];
}

function particularsBlock(language, request) {
  const t = stringsIn(language, 'quotes');
  const { shop, quotation, order } = request;
  const dated = (event, moment) =>
    moment && t(`pdfs:quotation.${event}`, { date: dayAt(language, moment, shop) });
  return factsBlock(
    [t('pdfs:quotation.customer'), ...buyerLines(language, request)],
    [
      t('delivery.title'),
      t(`delivery.${request.deliveryMethod}`),
      onOneLine(request.deliveryAddress),
      request.deliveryNote,
      neededByText(language, request),
    ],
    [
      t('pdfs:quotation.dates'),
      dated('issued', quotation.sentAt),
      !isRefused(request) &&
        t('pdfs:quotation.valid', { date: dateText(language, quotation.validUntil) }),
      dated('accepted', order && request.closedAt),
      dated('handedOver', request.handedOverAt),
    ],
  );
}

function standingOf(t, request) {
  if (isRefused(request)) return null;
  if (isHalted(request)) return t('states.halted');
  if (isTakenInPart(request)) return t('pdfs:quotation.acceptedInPart');
  // That a quotation is quoted goes without saying.
  return request.state !== 'quoted' && t(`states.${request.state}`);
}

/** What holds for these prices, before the shop's own terms. */
function conditionsOf(t, { shop, quotation }) {
  const hasParts = availableLineIds(quotation).length > 1;
  return compact([
    shop.vatRegistered && t(`pdfs:quotation.${vatModeOf(shop)}`),
    hasParts && t(`pdfs:quotation.${quotation.allowsPart ? 'allowsPart' : 'wholeOnly'}`),
  ]).join(' ');
}

/** A request's latest quotation on its shop's letterhead, as a Part. It holds no messages. */
export function quotationPart(language, request) {
  const t = stringsIn(language, 'quotes');
  const { shop, quotation } = request;
  const { revision, taxNumber } = quotation;
  const title = t('pdfs:quotation.title', { reference: request.reference });
  const isOffer = !isRefused(request);
  return {
    shop,
    contact: compact([
      contactLine(shop),
      taxNumber && t('pdfs:quotation.taxNumber', { number: taxNumber }),
    ]).join('\n'),
    title,
    subtitle: dotted(t('quote.revision', { revision }), standingOf(t, request)),
    footer: dotted(title, t('pdfs:madeWith')),
    blocks: compact([
      particularsBlock(language, request),
      factsBlock([t('pdfs:quotation.note'), request.note]),
      linesTable(language, request),
      (isOffer ? totalsBlock : refusalBlock)(language, request),
      factsBlock([t('quote.message'), quotation.message]),
      isOffer &&
        factsBlock(
          [t('pdfs:quotation.terms'), conditionsOf(t, request), quotation.terms],
          [t('pdfs:quotation.payment'), quotation.paymentDetails],
        ),
    ]),
  };
}

export const quotationPaper = (language, request) => ({
  language,
  parts: [quotationPart(language, request)],
});
