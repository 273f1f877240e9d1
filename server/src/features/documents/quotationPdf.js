import { formatPhone } from '@lukluk/domain/accounts/contact';
import { paletteFor } from '@lukluk/domain/branding/palette';
import { dotted } from '@lukluk/domain/catalog/wording';
import { formatNumber, formatVatu } from '@lukluk/domain/money/format';
import { lineAmount } from '@lukluk/domain/money/pricing';
import { answeredLines } from '@lukluk/domain/quotes/lines';
import { cannotSupply } from '@lukluk/domain/quotes/states';
import { vatLabel } from '@lukluk/domain/quotes/wording';
import { nameIn } from '@lukluk/domain/text/languages';
import { formatShopTime, fromShopTime, inShopTime } from '@lukluk/domain/time/shopTime';
import compact from 'lodash/compact.js';
import { stringsIn } from '../../plumbing/strings.js';
import { boldCell, createPdf, MARGIN, write, writeFooters, writeTable } from './pdf.js';

const BAND_HEIGHT = 116;
const LOGO_SIZE = 60;
const GAP = 16;

function drawLetterhead(pdf, shop, logo) {
  const { brand, onBrand, white } = paletteFor(shop);
  const top = (BAND_HEIGHT - LOGO_SIZE) / 2;
  pdf.rect(0, 0, pdf.page.width, BAND_HEIGHT).fill(brand);
  if (logo) {
    const fit = [LOGO_SIZE - 8, LOGO_SIZE - 8];
    pdf.roundedRect(MARGIN, top, LOGO_SIZE, LOGO_SIZE, 12).fill(white);
    pdf.image(logo, MARGIN + 4, top + 4, { fit, align: 'center', valign: 'center' });
  }
  const line = { x: MARGIN + (logo ? LOGO_SIZE + GAP : 0), color: onBrand, ellipsis: true };
  const contact = compact([
    shop.address.replaceAll('\n', ', '),
    shop.town,
    formatPhone(shop.phone),
  ]);
  write(pdf, 'title', shop.name, { ...line, y: top + 8, height: 26 });
  write(pdf, 'body', contact.join(' · '), { ...line, y: top + 37, height: 42 });
  pdf.y = BAND_HEIGHT + 1.5 * GAP;
}

function writeColumns(pdf, columns) {
  const y = pdf.y + GAP;
  const width = (pdf.page.width - 2 * MARGIN) / columns.length;
  const bottoms = columns.map(([label, ...lines], index) => {
    const place = { x: MARGIN + index * width, width: width - GAP };
    write(pdf, 'label', label.toUpperCase(), { ...place, y });
    const text = compact(lines).map((line) => line.replace(/\s*\n\s*/g, ', '));
    return write(pdf, 'body', text.join('\n'), place).y;
  });
  pdf.y = Math.max(...bottoms) + GAP;
}

function writeParticulars(pdf, request, language) {
  const { shop, shopper, quotation } = request;
  const t = stringsIn(language, 'quotes');
  const date = (day) => formatShopTime(day, 'date', language);
  const status = cannotSupply(quotation) ? 'cannotSupply' : request.state;
  const lastDay = date(fromShopTime(quotation.validUntil, shop.timezone));
  const revision = t('quote.revision', { revision: quotation.revision });
  // That a quotation is quoted goes without saying.
  write(pdf, 'body', dotted(revision, status !== 'quoted' && t(`states.${status}`)));
  writeColumns(pdf, [
    [t('pdfs:quotation.customer'), shopper.name, formatPhone(shopper.phone), shopper.email],
    [t('delivery.title'), t(`delivery.${request.deliveryMethod}`), request.deliveryAddress],
    [
      t('pdfs:quotation.dates'),
      t('pdfs:quotation.issued', { date: date(inShopTime(quotation.sentAt, shop.timezone)) }),
      `${t('reply.validUntil')} ${lastDay}`,
    ],
  ]);
}

function lineRow({ quoted, ...line }, language) {
  const t = stringsIn(language, 'quotes');
  const name = dotted(nameIn(language, line), line.sku);
  const requested = t('items.requested', { sum: formatNumber(line.qty) });
  if (!quoted.available)
    return [name, requested, { text: t('items.marks.unavailable'), colSpan: 2 }];
  return [
    name,
    compact([formatNumber(quoted.qty), quoted.qty !== line.qty && `(${requested})`]).join('\n'),
    formatVatu(quoted.unitPriceVt),
    formatVatu(lineAmount(quoted)),
  ];
}

function totalRows({ shop, quotation }, language) {
  if (cannotSupply(quotation)) return [];
  const t = stringsIn(language, 'quotes');
  const style = { align: { x: 'right' }, border: 0 };
  const row = (text, amountVt) => [
    { text, colSpan: 3, ...style },
    { text: formatVatu(amountVt), ...style },
  ];
  const backgroundColor = paletteFor(shop).brandSoft;
  const total = row(t('reply.total'), quotation.totalVt).map((cell) =>
    boldCell(cell.text, { ...cell, backgroundColor }),
  );
  const delivery = row(t('totals.deliveryFee'), quotation.deliveryFeeVt);
  const vat = row(vatLabel(language, shop), quotation.vatVt);

  if (shop.vatRegistered && shop.pricesIncludeVat) return [delivery, total, vat];
  return [delivery, row(t('totals.subtotal'), quotation.subtotalVt), vat, total];
}

/** A request's latest quotation on its shop's letterhead. `logo` is a JPEG, if the shop has one. */
export function quotationPdf(request, { language, logo }) {
  const t = stringsIn(language, 'quotes');
  const title = `${t('pdfs:quotation.title')} ${request.reference}`;
  const pdf = createPdf({ title, language });

  drawLetterhead(pdf, request.shop, logo);
  write(pdf, 'title', title);
  writeParticulars(pdf, request, language);
  writeTable(pdf, {
    widths: ['*', 90, 100, 115],
    fontSize: 9.5,
    rows: [
      [t('pdfs:quotation.item'), t('reply.qty'), t('reply.unitPrice'), t('pdfs:quotation.amount')],
      ...answeredLines(request).map((line) => lineRow(line, language)),
      ...totalRows(request, language),
    ],
  });
  if (request.quotation.message) {
    write(pdf, 'label', t('quote.message').toUpperCase());
    write(pdf, 'body', request.quotation.message);
  }
  writeFooters(pdf, dotted(title, request.shop.name, t('pdfs:madeWith')));
  return pdf;
}
