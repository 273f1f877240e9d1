// What every PDF is made with. Only the worker pool's threads load it.
import { BASE_COLORS } from '@lukluk/domain/branding/colors';
import { paletteFor } from '@lukluk/domain/branding/palette';
import { initialsOf } from '@lukluk/domain/catalog/wording';
import pdfmake from 'pdfmake';
import { FONTS, inFonts } from './fonts.js';

export const COLORS = BASE_COLORS.light;

const FONT_FILES = Object.values(FONTS).flatMap(Object.values);

pdfmake.setFonts(FONTS);
// Pictures are handed in as data: URLs, so nothing is fetched, and no file but a font is read.
pdfmake.setUrlAccessPolicy(() => false);
pdfmake.setLocalAccessPolicy((path) => FONT_FILES.includes(path));

/**
 * Every text goes through here, to find its fonts. Give the columns that hold it a width in points
 * or percent: an 'auto' or '*' column grows with a long word, and off the page.
 */
export const text = (content, style) => ({ text: inFonts(content), ...style });

/** `content` on a ground that grows with it. `padding` is `[sideways, upright]`. */
export const panel = (content, { fillColor, padding: [sideways, upright], ...style }) => ({
  table: { widths: ['100%'], body: [[{ stack: content, fillColor }]] },
  layout: {
    hLineWidth: () => 0,
    vLineWidth: () => 0,
    paddingLeft: () => sideways,
    paddingRight: () => sideways,
    paddingTop: () => upright,
    paddingBottom: () => upright,
  },
  ...style,
});

/** A column with the shop's logo, or its initials, on a white tile. */
export function logoTile(shop, logo, size) {
  const inset = size / 12;
  const side = size - 2 * inset;
  const mark = logo
    ? { image: logo, width: side }
    : text(initialsOf(shop.name), {
        bold: true,
        color: paletteFor(shop).brandText,
        fontSize: side / 2.2,
        lineHeight: 2.2,
      });
  const ground = { type: 'rect', x: 0, y: 0, w: size, h: size, r: size / 5, color: COLORS.white };
  return {
    width: size,
    stack: [
      { canvas: [ground] },
      { ...mark, alignment: 'center', margin: [0, inset - size, 0, inset] },
    ],
  };
}

/** The bytes of an A4 PDF, from a pdfmake definition. */
export const drawPdf = ({ title, ...definition }) =>
  pdfmake
    .createPdf({
      pageSize: 'A4',
      info: { title, creator: 'Lukluk' },
      defaultStyle: {
        font: 'main',
        fontSize: 9.5,
        color: COLORS.ink,
        // Lines are as high in one font as in another.
        lineHeightMode: 'css',
        lineHeight: 1.3,
      },
      ...definition,
    })
    .getBuffer();
