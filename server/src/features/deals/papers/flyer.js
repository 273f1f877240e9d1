import { BASE_COLORS } from '@lukluk/domain/branding/colors';
import { paletteFor } from '@lukluk/domain/branding/palette';
import { dotted } from '@lukluk/domain/catalog/wording';
import { withoutScheme } from '@lukluk/domain/sharing/links';
import chunk from 'lodash/chunk.js';
import partition from 'lodash/partition.js';
import sumBy from 'lodash/sumBy.js';
import { block, stack } from '../../documents/artwork/lettering.js';
import {
  A4,
  box,
  cutBottom,
  cutLeft,
  cutTop,
  inset,
  qrCode,
} from '../../documents/artwork/shapes.js';
import { announcement, band, BAND_HEIGHT, MARGIN, saleStrip } from './branding.js';
import { cardGrid, GAP } from './cards.js';

const { ink, muted, line } = BASE_COLORS.light;

const [BAND, UNDER_BAND] = cutTop(A4, BAND_HEIGHT);
const [BODY, FOOT] = cutBottom(inset(UNDER_BAND, MARGIN, 14), 92, 12);
const SALE_HEIGHT = 60;

// By the number of products: the columns, and the least height of a row with photos and without.
// Up to 12 products always fit one page.
const GRIDS = [
  { upTo: 2, columns: 1, pictured: 200, plain: 130 },
  { upTo: 6, columns: 2, pictured: 140, plain: 95 },
  { upTo: 12, columns: 3, pictured: 105, plain: 70 },
  { upTo: 60, columns: 3, pictured: 160, plain: 100 },
  { upTo: Infinity, columns: 4, pictured: 140, plain: 90 },
];
// The last of several pages is not filled by blowing up its few cards.
const MOST_STRETCH_AT_END = 1.2;

function foot({ t, shop, link, contact, vatNote, productCount }, paging) {
  const [codeRoom, room] = cutLeft(cutTop(FOOT, 4)[1], FOOT.height - 4, 8);
  const { width } = room;
  const invitation = productCount > 1 ? t('scanAll', { count: productCount }) : t('scan');
  const smallPrint = dotted(vatNote, paging.pages > 1 && t('page', paging));
  const words = [
    block(invitation, { width, size: 15, bold: true, color: ink }),
    block(withoutScheme(link), { width, size: 12, bold: true, color: paletteFor(shop).brandText }),
    block(contact, { width, height: 24, size: 11, color: muted }),
    block(smallPrint, { width, size: 9.5, color: muted }),
  ];
  return [
    box({ ...FOOT, height: 1 }, { fill: line }),
    qrCode(codeRoom, link),
    ...stack(room, words, { gap: 2 }),
  ];
}

/** What the first page has above its cards, and the `room` that is left for them. */
function opening(paper) {
  const [saleRoom, underSale] = paper.sale ? cutTop(BODY, SALE_HEIGHT, GAP) : [null, BODY];
  const look = { width: BODY.width, height: 50, size: 13, smallest: 10, color: ink };
  const text = block(paper.description.replace(/\s*\n\s*/g, ' '), look);
  const [textRoom, room] = cutTop(underSale, text.height, text.height && GAP + 2);
  const strip = paper.sale ? saleStrip(saleRoom, paper) : [];
  return { shapes: [...strip, ...text.at(textRoom, { isCentred: true })], room };
}

/** How many times their least height `rows` can have in a frame. */
const stretchIn = ({ height }, rows) => (height - GAP * (rows.length - 1)) / sumBy(rows, 'height');

function cardPages(paper) {
  const { columns, pictured, plain } = GRIDS.find(({ upTo }) => paper.specials.length <= upTo);
  const pages = [{ ...opening(paper), rows: [] }];
  for (const specials of chunk(partition(paper.specials, 'photoUrl').flat(), columns)) {
    const row = { specials, height: specials[0].photoUrl ? pictured : plain };
    const { room, rows } = pages.at(-1);
    if (stretchIn(room, [...rows, row]) >= 1) rows.push(row);
    else pages.push({ shapes: [], room: BODY, rows: [row] });
  }
  return pages.map(({ shapes, room, rows }, index) => {
    const isEnd = index > 0 && index === pages.length - 1;
    const stretch = Math.min(stretchIn(room, rows), isEnd ? MOST_STRETCH_AT_END : Infinity);
    const stretched = rows.map((row) => ({ ...row, height: row.height * stretch }));
    return [...shapes, ...cardGrid(room, stretched, columns)];
  });
}

/** The shapes of each page of a deal's flyer, from what `wordDeal` gives. */
export function flyerPages(paper) {
  const bodies = paper.specials.length > 0 ? cardPages(paper) : [announcement(BODY, paper)];
  return bodies.map((body, index) => [
    ...band(BAND, paper),
    ...body,
    ...foot(paper, { page: index + 1, pages: bodies.length }),
  ]);
}
