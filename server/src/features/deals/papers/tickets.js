// Shelf tickets, eight to a sheet, in black alone.
import { BLACK, WHITE } from '@lukluk/domain/branding/colors';
import { dotted } from '@lukluk/domain/catalog/wording';
import { LANGUAGES } from '@lukluk/domain/text/languages';
import { sortKeyOf } from '@lukluk/domain/text/sortKey';
import chunk from 'lodash/chunk.js';
import sortBy from 'lodash/sortBy.js';
import { stringsIn } from '../../../plumbing/strings.js';
import { block, stack } from '../../documents/artwork/lettering.js';
import { A4, box, cutBottom, cutTop, inset } from '../../documents/artwork/shapes.js';

const COLUMNS = 2;
const ROWS = 4;
const SHEET = inset(A4, 18);

// Whoever passes the shelf may read either language.
const HEADING = dotted(...LANGUAGES.map((it) => stringsIn(it, 'dealPapers')('ticket.heading')));

const write = (room, words, look) =>
  stack(room, [block(words, { ...room, color: BLACK, ...look })]);

function heading(frame, tag) {
  const room = inset(frame, 10, 0);
  const look = { size: 15, bold: true, color: WHITE };
  const label = block(tag, { ...look, width: room.width / 2.5 });
  return [
    box(frame, { fill: BLACK, radius: 7 }),
    ...write(room, HEADING, look),
    ...stack({ ...room, x: room.x + room.width - label.width }, [label]),
  ];
}

function ticket({ tag, name, price, notes, terms, source }, place) {
  const [width, height] = [SHEET.width / COLUMNS, SHEET.height / ROWS];
  const x = SHEET.x + (place % COLUMNS) * width;
  const y = SHEET.y + Math.floor(place / COLUMNS) * height;
  const frame = { x, y, width, height };
  const [headingRoom, body] = cutTop(inset(frame, 14, 12), 26, 4);
  const [main, smallPrint] = cutBottom(body, 43);
  const [nameRoom, priceRoom] = cutBottom(main, price ? 62 : 0);
  const small = (words, size) => block(words, { width: body.width, size, color: BLACK });
  return [
    box(frame, { stroke: BLACK, isDashed: true }),
    ...heading(headingRoom, tag),
    ...write(nameRoom, name, { size: price ? 19 : 32, smallest: 8.5, bold: true }),
    ...stack(priceRoom, [
      block(price, { width: body.width, size: 52, smallest: 12, bold: true, color: BLACK }),
    ]),
    ...stack(smallPrint, [small(notes, 13), small(terms, 10.5), small(source, 9)], { gap: 2 }),
  ];
}

/** The shapes of each sheet, from what `wordDeal` gives. A sale's first sheet is for any shelf. */
export function ticketPages({ t, shop, title, period, sale, specials }) {
  const general = {
    name: sale?.reach ?? title,
    price: sale?.cut,
    terms: period,
    source: shop.name,
  };
  const forAnyShelf = sale || specials.length === 0 ? Array(COLUMNS * ROWS).fill(general) : [];
  // A category's tickets stay together, as its products do on the shelves.
  const inShelfOrder = sortBy(specials, 'categoryId', ({ name }) => sortKeyOf(name));
  const forProducts = inShelfOrder.map(({ unit, single, was, limit, until, sku, ...special }) => ({
    ...special,
    notes: dotted(unit, single && t('ticket.or', { single }), was && t('ticket.was', { was })),
    terms: dotted(until, limit),
    source: dotted(sku, shop.name),
  }));
  return chunk([...forAnyShelf, ...forProducts], COLUMNS * ROWS).map((sheet) =>
    sheet.flatMap(ticket),
  );
}
