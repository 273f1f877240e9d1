// What every PDF shares: fonts, text styles, tables, page numbers and the reply.
import { readFileSync } from 'node:fs';
import { buffer } from 'node:stream/consumers';
import { BASE_COLORS } from '@lukluk/domain/branding/colors';
import memoize from 'lodash/memoize.js';
import { PDFDocument } from 'pdfkit';

export const MARGIN = 44;

export const COLORS = BASE_COLORS.light;

// PDF's built-in fonts lack most letters outside Western Europe.
const FONT_FILES = { regular: 'DejaVuSansCondensed.ttf', bold: 'DejaVuSansCondensed-Bold.ttf' };
const readFont = memoize((file) =>
  readFileSync(new URL(import.meta.resolve(`dejavu-fonts-ttf/ttf/${file}`))),
);

const TEXT_STYLES = {
  title: { font: 'bold', size: 20, color: COLORS.ink },
  heading: { font: 'bold', size: 12, color: COLORS.ink },
  label: { font: 'bold', size: 8, color: COLORS.muted },
  body: { font: 'regular', size: 9.5, color: COLORS.ink },
  note: { font: 'regular', size: 8, color: COLORS.muted },
};

/** An A4 document with the fonts 'regular' and 'bold'. */
export function createPdf({ title, language, ...options }) {
  const pdf = new PDFDocument({
    size: 'A4',
    margin: MARGIN,
    bufferPages: true,
    lang: language,
    info: { Title: title, Creator: 'Lukluk' },
    ...options,
  });
  for (const [name, file] of Object.entries(FONT_FILES)) pdf.registerFont(name, readFont(file));
  return pdf.font('regular');
}

/** Writes a paragraph in one of TEXT_STYLES, at the left margin unless `x` and `y` say where. */
export function write(pdf, style, text, { x = MARGIN, y = pdf.y, color, ...options } = {}) {
  const { font, size, color: usual } = TEXT_STYLES[style];
  pdf
    .font(font)
    .fontSize(size)
    .fillColor(color ?? usual);
  return pdf.text(text, x, y, { lineGap: 2, ...options });
}

export const boldCell = (text, more) => ({ text, font: { src: 'bold' }, ...more });

// PDFKit sizes a cell's text without its "\n" but wraps it with one, so the last line can be cut to
// "…". Unicode's line separator is measured alike both times.
function keepingEveryLine(cell) {
  const { text, ...style } = typeof cell === 'string' ? { text: cell } : cell;
  return { ...style, text: text.replaceAll('\n', '\u2028') };
}

/** A table whose first row heads each page. The first column is text; the rest are figures. */
export function writeTable(pdf, { widths, fontSize, rows: [head, ...rows] }) {
  pdf.font('regular').fontSize(fontSize);
  pdf.table({
    position: { x: MARGIN },
    headerRows: 1,
    defaultStyle: {
      border: [0, 0, 0.5, 0],
      borderColor: COLORS.line,
      padding: 6,
      textColor: COLORS.ink,
    },
    columnStyles: widths.map((width, index) => ({ width, align: { x: index ? 'right' : 'left' } })),
    data: [
      head.map((text) => boldCell(text, { type: 'TH', backgroundColor: COLORS.well })),
      ...rows,
    ].map((row) => row.map(keepingEveryLine)),
  });
  pdf.moveDown();
}

/** Puts `text` and the page's number at the foot of every page. Call it last. */
export function writeFooters(pdf, text) {
  const { count } = pdf.bufferedPageRange();
  for (let page = 0; page < count; page++) {
    pdf.switchToPage(page);
    // Text with a height of its own may sit in the margin without starting a page.
    const place = { y: pdf.page.height - MARGIN + 12, height: 12, ellipsis: true };
    write(pdf, 'note', text, { ...place, width: pdf.page.width - 3 * MARGIN });
    write(pdf, 'note', `${page + 1} / ${count}`, { ...place, align: 'right' });
  }
}

export async function sendPdf(response, name, pdf) {
  pdf.end();
  response.attachment(`${name}.pdf`).send(await buffer(pdf));
}
