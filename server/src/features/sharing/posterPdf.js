import { formatPhone } from '@lukluk/domain/accounts/contact';
import { paletteFor } from '@lukluk/domain/branding/palette';
import { dotted, initialsOf } from '@lukluk/domain/catalog/wording';
import { withoutScheme } from '@lukluk/domain/sharing/links';
import { stringsIn } from '../../plumbing/strings.js';
import { createPdf, MARGIN } from '../documents/pdf.js';

const invitationIn = (language) => stringsIn(language, 'pdfs')('poster.invitation');

const BAND_HEIGHT = 236;
const LOGO = { top: 36, size: 92, padding: 8, radius: 22 };
const CODE = { top: 344, size: 372, radius: 24 };
const SMALLEST_TEXT = 11;

const leftOf = (pdf, { size }) => (pdf.page.width - size) / 2;

/** A centred line, made smaller until it fits. What is too long even then takes a second line. */
function writeLine(pdf, text, { y, size, color, font = 'regular' }) {
  const width = pdf.page.width - 2 * MARGIN;
  const natural = pdf.font(font).fontSize(size).widthOfString(text);
  pdf.fontSize(Math.max(SMALLEST_TEXT, Math.min(size, Math.floor((size * width) / natural))));
  const box = { width, height: 2.5 * pdf.currentLineHeight(), align: 'center', ellipsis: true };
  pdf.fillColor(color).text(text, MARGIN, y, box);
}

function drawLogo(pdf, shop, logo, colors) {
  const { top, size, padding, radius } = LOGO;
  const left = leftOf(pdf, LOGO);
  pdf.roundedRect(left, top, size, size, radius).fill(colors.white);
  if (logo) {
    const side = size - 2 * padding;
    pdf.image(logo, left + padding, top + padding, {
      fit: [side, side],
      align: 'center',
      valign: 'center',
    });
  } else {
    writeLine(pdf, initialsOf(shop.name), {
      y: top + 25,
      size: 36,
      font: 'bold',
      color: colors.brandText,
    });
  }
}

function drawCode(pdf, qrCode, colors) {
  const { top, size, radius } = CODE;
  const left = leftOf(pdf, CODE);
  pdf.image(qrCode, left, top, { width: size });
  pdf.roundedRect(left, top, size, size, radius).lineWidth(5).stroke(colors.brand);
}

/** One page for the shop's door or counter. `qrCode` and `logo` are PNGs. */
export function posterPdf(shop, { link, qrCode, logo }) {
  const colors = paletteFor(shop);
  const pdf = createPdf({ title: shop.name });

  pdf.rect(0, 0, pdf.page.width, BAND_HEIGHT).fill(colors.brand);
  drawLogo(pdf, shop, logo, colors);
  writeLine(pdf, shop.name, { y: 142, size: 36, font: 'bold', color: colors.onBrand });
  writeLine(pdf, shop.tagline, { y: 192, size: 16, color: colors.onBrand });

  // Whoever walks past may read either language, so a poster has both.
  writeLine(pdf, invitationIn('en'), { y: 266, size: 23, font: 'bold', color: colors.ink });
  writeLine(pdf, invitationIn('fr'), { y: 298, size: 18, color: colors.muted });
  drawCode(pdf, qrCode, colors);

  const contact = dotted(shop.address, shop.town, formatPhone(shop.phone));
  writeLine(pdf, withoutScheme(link), { y: 736, size: 18, font: 'bold', color: colors.brandText });
  writeLine(pdf, contact, { y: 768, size: 13, color: colors.muted });
  return pdf;
}
