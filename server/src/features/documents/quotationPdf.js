import { formatPhone } from '@lukluk/domain/accounts/contact';
import { paletteFor } from '@lukluk/domain/branding/palette';
import { formatNumber, formatVatu } from '@lukluk/domain/money/format';
import { lineAmount } from '@lukluk/domain/money/vat';
import { answeredLines } from '@lukluk/domain/quotes/lines';
import { cannotSupply } from '@lukluk/domain/quotes/states';
import { nameIn } from '@lukluk/domain/text/languages';
import { formatShopTime, fromShopTime, inShopTime } from '@lukluk/domain/time/shopTime';
import compact from 'lodash/compact.js';
import { boldCell, createPdf, MARGIN, write, writeFooters, writeTable } from './pdf.js';
import { WORDING } from './wording.js';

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
  const words = WORDING[language];
  const date = (day) => formatShopTime(day, 'date', language);
  const standing = cannotSupply(quotation) ? words.cannotSupply : words.states[request.state];
  write(pdf, 'body', `${words.revision(quotation.revision)} · ${standing}`);
  writeColumns(pdf, [
    [words.customer, shopper.name, formatPhone(shopper.phone), shopper.email],
    [words.delivery, words.methods[request.deliveryMethod], request.deliveryAddress],
    [
      words.dates,
      words.issued(date(inShopTime(quotation.sentAt, shop.timezone))),
      words.validUntil(date(fromShopTime(quotation.validUntil, shop.timezone))),
    ],
  ]);
}

function lineRow({ quoted, ...line }, language) {
  const words = WORDING[language];
  const name = compact([nameIn(language, line), line.sku]).join(' · ');
  const requested = words.requested(formatNumber(line.qty));
  if (!quoted.available) return [name, requested, { text: words.unavailable, colSpan: 2 }];
  return [
    name,
    compact([formatNumber(quoted.qty), quoted.qty !== line.qty && `(${requested})`]).join('\n'),
    formatVatu(quoted.unitPriceVt),
    formatVatu(lineAmount(quoted)),
  ];
}

function totalRows({ shop, quotation }, words) {
  if (cannotSupply(quotation)) return [];
  const style = { align: { x: 'right' }, border: 0 };
  const row = (text, amountVt) => [
    { text, colSpan: 3, ...style },
    { text: formatVatu(amountVt), ...style },
  ];
  const backgroundColor = paletteFor(shop).brandSoft;
  const total = row(words.total, quotation.totalVt).map((cell) =>
    boldCell(cell.text, { ...cell, backgroundColor }),
  );
  const delivery = row(words.delivery, quotation.deliveryFeeVt);

  if (!shop.vatRegistered)
    return [delivery, total, [{ text: words.notRegistered, colSpan: 4, ...style }]];
  if (shop.pricesIncludeVat)
    return [delivery, total, row(words.vatIncluded(shop.vatRate), quotation.vatVt)];
  const vat = row(words.vatAdded(shop.vatRate), quotation.vatVt);
  return [delivery, row(words.subtotal, quotation.subtotalVt), vat, total];
}

/** A request's latest quotation on its shop's letterhead. `logo` is a JPEG, if the shop has one. */
export function quotationPdf(request, { language, logo }) {
  const words = WORDING[language];
  const title = `${words.quotation} ${request.reference}`;
  const pdf = createPdf({ title, language });

  drawLetterhead(pdf, request.shop, logo);
  write(pdf, 'title', title);
  writeParticulars(pdf, request, language);
  writeTable(pdf, {
    widths: ['*', 90, 100, 115],
    fontSize: 9.5,
    rows: [
      [words.item, words.quantity, words.unitPrice, words.amount],
      ...answeredLines(request).map((line) => lineRow(line, language)),
      ...totalRows(request, words),
    ],
  });
  if (request.quotation.message) {
    write(pdf, 'label', words.shopMessage.toUpperCase());
    write(pdf, 'body', request.quotation.message);
  }
  writeFooters(pdf, `${title} · ${request.shop.name} · ${words.madeWith}`);
  return pdf;
}
