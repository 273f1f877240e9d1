// It runs in the worker pool.
import { paletteFor } from '@lukluk/domain/branding/palette';
import { contactLine, onOneLine } from '@lukluk/domain/documents/paper';
import { withoutScheme } from '@lukluk/domain/sharing/links';
import clamp from 'lodash/clamp.js';
import { stringsIn } from '../../plumbing/strings.js';
import { drawPdf, logoTile, panel, text } from '../documents/pdf/base.js';

const MARGIN = 40;
const LOGO_SIZE = 92;
const CODE_SIZE = 350;
// A line of ordinary text is full at about this many characters times their size.
const LINE_ROOM = 880;

const invitationIn = (language) => stringsIn(language, 'pdfs')('poster.invitation');

/** The longer a text, the smaller, so that the longest still leave the poster one page. */
const fitted = (words, [smallest, largest], style) =>
  text(words, { fontSize: clamp(LINE_ROOM / words.length, smallest, largest), ...style });

const centred = (column, style) => ({ columns: [text(''), column, text('')], ...style });

function framedCode(qrCode, lineColor) {
  const frame = { type: 'rect', x: 0, y: 0, w: CODE_SIZE, h: CODE_SIZE, r: 24, lineWidth: 5 };
  return {
    width: CODE_SIZE,
    stack: [
      { image: qrCode, width: CODE_SIZE },
      { canvas: [{ ...frame, lineColor }], marginTop: -CODE_SIZE },
    ],
  };
}

/** One page for the shop's door or counter. `qrCode` and `logo` are data: URLs. */
export function posterPdf({ shop, link, qrCode, logo }) {
  const { brand, onBrand, brandText, muted } = paletteFor(shop);
  const contact = contactLine(shop);
  const band = [
    centred(logoTile(shop, logo, LOGO_SIZE), { marginBottom: 10 }),
    fitted(shop.name, [15, 36], { bold: true }),
    fitted(onOneLine(shop.tagline), [10, 16]),
  ];
  const body = [
    // Whoever walks past may read either language, so a poster has both.
    text(invitationIn('en'), { fontSize: 23, bold: true }),
    text(invitationIn('fr'), { fontSize: 18, color: muted }),
    centred(framedCode(qrCode, brand), { margin: [0, 20] }),
    fitted(withoutScheme(link), [11, 18], { bold: true, color: brandText }),
    fitted(contact, [8, 13], { color: muted, marginTop: 6 }),
  ];
  return drawPdf({
    title: shop.name,
    pageMargins: 0,
    content: {
      alignment: 'center',
      stack: [
        panel(band, { padding: [MARGIN, 28], fillColor: brand, color: onBrand }),
        { stack: body, margin: [MARGIN, 26, MARGIN, 0] },
      ],
    },
  });
}
