// Draws a Paper (see domain/src/documents/paper.js) as a PDF.
import { paletteFor } from '@lukluk/domain/branding/palette';
import compact from 'lodash/compact.js';
import { COLORS, drawPdf, logoTile, panel, text } from './base.js';

const MARGIN = 40;
const FOOT = 52;
const GAP = 14;
const LOGO_SIZE = 56;
const MOST_COLUMNS_UPRIGHT = 5;

const LOOKS = {
  strong: { bold: true },
  muted: { color: COLORS.muted },
  warning: { color: COLORS.warning },
  success: { color: COLORS.success, bold: true },
};

const RULED = {
  hLineWidth: (line) => (line === 0 ? 0 : 0.5),
  hLineColor: () => COLORS.line,
  vLineWidth: () => 0,
  paddingTop: () => 4,
  paddingBottom: () => 4,
};

const label = (words) => text(words, { bold: true, fontSize: 8, color: COLORS.muted });

/** Columns of equal width, kept on one page if they fit on one. */
const sideBySide = (stacks) => ({
  unbreakable: true,
  columns: stacks.map((stack, index) => ({
    width: `${100 / stacks.length}%`,
    margin: [index === 0 ? 0 : GAP, 0, 0, 0],
    stack,
  })),
});

function table({ columns, head, rows, isDense }) {
  const drawRow = (cells, style) =>
    cells.map(({ phrases, isLit }, index) => ({
      stack: phrases.map((phrase) => text(phrase.text, LOOKS[phrase.look])),
      alignment: columns[index].isFigure ? 'right' : 'left',
      fillColor: isLit ? COLORS.successSoft : null,
      ...style,
    }));
  return {
    fontSize: isDense ? 7.5 : 9,
    layout: RULED,
    table: {
      headerRows: 1,
      keepWithHeaderRows: 1,
      dontBreakRows: true,
      widths: columns.map(({ percent }) => `${percent}%`),
      body: [drawRow(head, { fillColor: COLORS.well }), ...rows.map((cells) => drawRow(cells))],
    },
  };
}

function breakdown({ title, rows }, totalStyle) {
  const body = rows.map((row) => {
    const style = row === rows.at(-1) && totalStyle;
    return [text(row.label, style), text(row.figure, { ...style, alignment: 'right' })];
  });
  return compact([
    title && { ...label(title), margin: [4, 0] },
    { table: { widths: ['*', 'auto'], body }, layout: RULED },
  ]);
}

/** The breakdown that counts is the last: it stands under the amounts, in the shop's colour. */
function totals({ breakdowns }, { shop }) {
  const [due, other] = breakdowns.toReversed();
  const left = other ? breakdown(other, LOOKS.strong) : [];
  const right = breakdown(due, { bold: true, fontSize: 11, fillColor: paletteFor(shop).brandSoft });
  return sideBySide([left, right]);
}

function signatures({ roles, fields }) {
  const toSign = (role) => [
    label(role),
    {
      table: { widths: ['100%'], body: fields.map((field) => [text(field, LOOKS.muted)]) },
      fontSize: 8,
      layout: {
        ...RULED,
        hLineColor: () => COLORS.outline,
        paddingLeft: () => 0,
        paddingTop: () => 13,
      },
    },
  ];
  return sideBySide(roles.map(toSign));
}

const BLOCKS = {
  facts: ({ facts }) => sideBySide(facts.map((fact) => [label(fact.label), text(fact.text)])),
  callout: ({ title, lines }) =>
    panel([text(title, { bold: true, fontSize: 12 }), ...lines.map((line) => text(line))], {
      fillColor: COLORS.ground,
      padding: [12, 10],
      unbreakable: true,
    }),
  table,
  totals,
  signatures,
};

/** A band from edge to edge of the page. */
function letterhead({ shop, contact }, logo) {
  const { brand, onBrand } = paletteFor(shop);
  const words = [text(shop.name, { bold: true, fontSize: 19 }), text(contact)];
  const columns = [logoTile(shop, logo, LOGO_SIZE), { width: '88%', stack: words }];
  return panel([{ columns, columnGap: GAP }], {
    fillColor: brand,
    color: onBrand,
    padding: [MARGIN, 22],
    margin: [-MARGIN, -MARGIN, -MARGIN, GAP],
  });
}

const footer = (words) => (page, pages) => ({
  columns: [text(words, { width: '88%' }), text(`${page} / ${pages}`, { alignment: 'right' })],
  margin: [MARGIN, 10, MARGIN, 0],
  fontSize: 8,
  color: COLORS.muted,
});

const isWide = ({ isDense, columns }) => isDense && columns.length > MOST_COLUMNS_UPRIGHT;

const section = (part, logos) => ({
  pageSize: 'A4',
  pageOrientation: part.blocks.some(isWide) ? 'landscape' : 'portrait',
  footer: footer(part.footer),
  section: compact([
    part.shop && letterhead(part, logos[part.shop.logoUrl]),
    text(part.title, { bold: true, fontSize: 19 }),
    text(part.subtitle, LOOKS.muted),
    ...part.blocks.map((block) => ({ ...BLOCKS[block.kind](block, part), marginTop: GAP })),
  ]),
});

/** `logos` are from `readLogos`. */
export const paperPdf = ({ language, parts }, logos) =>
  drawPdf({
    title: parts[0].title,
    language,
    pageMargins: [MARGIN, MARGIN, MARGIN, FOOT],
    content: parts.map((part) => section(part, logos)),
  });
