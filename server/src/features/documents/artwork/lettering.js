// Fits words into a given room: as large as they may be, and cut short only at their smallest.
import { LineBreaker } from 'linebreak';
import sumBy from 'lodash/sumBy.js';
import { faceOf, inFonts } from '../pdf/fonts.js';
import { LEADING, line } from './shapes.js';

const SHRINK = 0.94;
const ELLIPSIS = '…';
const characters = new Intl.Segmenter();

/** At a size of 1. Kerning is left out, which errs by a hair on the wide side. */
const widthOf = (words, bold) =>
  sumBy(inFonts(words), ({ text, font }) => {
    const face = faceOf(font, bold);
    return sumBy(face.glyphsForString(text), 'advanceWidth') / face.unitsPerEm;
  });

const measured = (text, bold, endsLine) => ({
  text,
  endsLine,
  advance: widthOf(text, bold),
  width: widthOf(text.trimEnd(), bold),
});

/** The parts of a text between which a line may end. */
function piecesOf(words, bold) {
  const breaker = new LineBreaker(words);
  const pieces = [];
  for (let from = 0, next; (next = breaker.nextBreak()); from = next.position) {
    pieces.push(measured(words.slice(from, next.position), bold, next.required));
  }
  return pieces;
}

const lettersOf = (text, bold) =>
  [...characters.segment(text)].map(({ segment }) => measured(segment, bold, segment === '\n'));

function wrap(pieces, room) {
  const lines = [];
  let used = Infinity;
  for (const { text, width, advance, endsLine } of pieces) {
    if (used + width > room) {
      lines.push('');
      used = 0;
    }
    lines[lines.length - 1] += text;
    used = endsLine ? Infinity : used + advance;
  }
  return lines.map((text) => text.trimEnd());
}

/** The last resort: it breaks within a word that no line holds, and ends in an ellipsis. */
function cutShort(pieces, { room, mostLines, bold }) {
  const broken = pieces.flatMap((it) => (it.width > room ? lettersOf(it.text, bold) : it));
  const lines = wrap(broken, room);
  if (lines.length <= mostLines) return lines;
  const [last = ''] = wrap(lettersOf(lines[mostLines - 1], bold), room - widthOf(ELLIPSIS, bold));
  return [...lines.slice(0, mostLines - 1), last + ELLIPSIS];
}

function fit(words, { width, height, largest, smallest, bold }) {
  const pieces = piecesOf(words, bold);
  for (let size = largest; ; size = Math.max(smallest, size * SHRINK)) {
    const room = width / size;
    const mostLines = Math.max(1, Math.floor(height / (size * LEADING)));
    const lines = wrap(pieces, room);
    if (lines.length <= mostLines && pieces.every((it) => it.width <= room)) return { size, lines };
    if (size <= smallest) return { size, lines: cutShort(pieces, { room, mostLines, bold }) };
  }
}

/**
 * @typedef {object} Block fitted words
 * @property {number} size
 * @property {number} width of its longest line
 * @property {number} height
 * @property {Function} at `(frame, { isCentred })`: its shapes, from the top of the frame
 */

/** @returns {Block} of one line, unless it is given the `height` of more */
export function block(words, { width, height = 0, size: largest, smallest, bold, color }) {
  const room = { width, height, largest, smallest: smallest ?? largest / 2, bold };
  const { size, lines } = words ? fit(words, room) : { size: largest, lines: [] };
  const widths = lines.map((text) => widthOf(text, bold) * size);
  const at = (frame, { isCentred } = {}) =>
    lines.map((text, row) => {
      const x = frame.x + (isCentred ? (frame.width - widths[row]) / 2 : 0);
      return line({ x, y: frame.y + row * size * LEADING }, text, { size, bold, color });
    });
  return { size, width: Math.max(0, ...widths), height: lines.length * size * LEADING, at };
}

const withWords = (blocks) => blocks.filter(({ height }) => height > 0);

export const heightOf = (blocks, gap = 0) =>
  Math.max(0, sumBy(withWords(blocks), ({ height }) => height + gap) - gap);

/** The shapes of blocks under each other, midway between a frame's top and bottom. */
export function stack(frame, blocks, { gap = 0, isCentred } = {}) {
  let y = frame.y + (frame.height - heightOf(blocks, gap)) / 2;
  return withWords(blocks).flatMap(({ at, height }) => {
    const shapes = at({ ...frame, y }, { isCentred });
    y += height + gap;
    return shapes;
  });
}
