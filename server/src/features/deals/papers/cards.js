// The grid of specials, on a flyer or a picture.
import { BASE_COLORS } from '@lukluk/domain/branding/colors';
import { dotted } from '@lukluk/domain/catalog/wording';
import { block, stack } from '../../documents/artwork/lettering.js';
import { box, cutBottom, cutTop, inset, LEADING, photo } from '../../documents/artwork/shapes.js';

const COLORS = BASE_COLORS.light;
const CENTRED = { isCentred: true };

export const GAP = 9;

// The sizes of a card's letters, at the `width` and `height` for which they were chosen.
const PICTURED = { width: 176, height: 190, name: 13, price: 24, note: 11, tag: 11.5 };
const PLAIN = { width: 150, height: 124, name: 14, price: 28, note: 10.5, tag: 11 };
// With no photo in a row that has some, the name takes the photo's place.
const AMONG_PICTURED = { ...PICTURED, name: 15 };

const termsOf = ({ limit, until, endsEarly }) => dotted(limit, endsEarly && until);

function tagPill({ x, y, width }, words, size) {
  if (!words) return [];
  const label = block(words, { width, size, bold: true, color: COLORS.onDeal });
  const pill = { x, y, width: label.width + 1.3 * size, height: 1.7 * size };
  return [
    box(pill, { fill: COLORS.deal, radius: pill.height / 2 }),
    ...stack(pill, [label], CENTRED),
  ];
}

/** The regular price struck out, and then the unit or the price of one. */
function priceNotes(frame, { was, single, unit }, size) {
  const look = { size, color: COLORS.muted };
  const struck = block(was, { ...look, width: frame.width / 2 });
  const gap = was && (single || unit) ? size / 2 : 0;
  const rest = block(single || unit, { ...look, width: frame.width - struck.width - gap });
  const x = frame.x + (frame.width - struck.width - gap - rest.width) / 2;
  const stroke = { x, y: frame.y + frame.height / 2, width: struck.width, height: size / 20 };
  return [
    ...stack({ ...frame, x }, [struck]),
    ...(was ? [box(stroke, { fill: COLORS.muted })] : []),
    ...stack({ ...frame, x: x + struck.width + gap }, [rest]),
  ];
}

function modelFor({ photoUrl }, row) {
  if (photoUrl) return PICTURED;
  return row.some((other) => other.photoUrl) ? AMONG_PICTURED : PLAIN;
}

/** A card is laid out with the specials of its `row` in mind, so that their prices stand level. */
function card(frame, special, row) {
  const model = modelFor(special, row);
  const noteLines = row.some(termsOf) ? 2 : 1;
  const modelHeight = model.height + (noteLines - 1) * model.note * LEADING;
  const scale = Math.min(frame.width / model.width, frame.height / modelHeight);
  const lineOf = (part) => model[part] * scale * LEADING;
  const write = (room, words, part, look) =>
    stack(room, [block(words, { ...room, size: model[part] * scale, ...look })], CENTRED);

  const inside = inset(frame, 7 * scale);
  const [, underTag] = cutTop(inside, 1.5 * lineOf('tag'));
  const figuresHeight = lineOf('price') + noteLines * lineOf('note');
  const wordsHeight = figuresHeight + (special.photoUrl ? 2.1 : 3.1) * lineOf('name');
  const margin = model === PLAIN ? Math.max(0, (underTag.height - wordsHeight) / 2) : 0;
  const [photoRoom, wordsRoom] = special.photoUrl
    ? cutBottom(inside, wordsHeight, 2 * scale)
    : [null, inset(underTag, 0, margin)];
  const [nameRoom, figures] = cutBottom(wordsRoom, figuresHeight);
  const [priceRoom, notes] = cutTop(figures, lineOf('price'));
  const [noteRoom, termsRoom] = cutTop(notes, lineOf('note'));
  const priceColor = special.tag ? COLORS.deal : COLORS.ink;

  return [
    box(frame, { fill: COLORS.card, stroke: COLORS.line, radius: 13 * Math.min(scale, 1.6) }),
    ...(photoRoom ? [photo(photoRoom, special.photoUrl)] : []),
    ...tagPill(inside, special.tag, model.tag * scale),
    ...write(nameRoom, special.name, 'name', { bold: true, color: COLORS.ink, smallest: 7 }),
    ...write(priceRoom, special.price, 'price', { bold: true, color: priceColor, smallest: 5 }),
    ...priceNotes(noteRoom, special, model.note * scale),
    ...write(termsRoom, termsOf(special), 'note', { color: COLORS.muted, smallest: 4 }),
  ];
}

/** The cards of `rows`, each `{ specials, height }`, from a frame's top. A short row is centred. */
export function cardGrid(frame, rows, columns) {
  const step = (frame.width + GAP) / columns;
  let top = frame.y;
  return rows.flatMap(({ specials, height }) => {
    const y = top;
    top += height + GAP;
    const left = frame.x + (step * (columns - specials.length)) / 2;
    return specials.flatMap((special, column) =>
      card({ x: left + column * step, y, width: step - GAP, height }, special, specials),
    );
  });
}
