// Tells the numbers that say how big a thing is from those that say how many. In doubt it is a size:
// that leaves the number in the name, where the shop reads it.
import { fold } from '../../text/fold.js';
import { measuredBy } from './vocabulary.js';

const anyOf = (words) => `(?:${words.trim().replace(/\s*,\s*/g, '|')})`;
const startingWith = (words) => new RegExp(`^${anyOf(words)}(?:e?s)?\\b`);
const holding = (words) => new RegExp(`\\b${anyOf(words)}(?:e?s|x)?\\b`);

// What a number counts within one thing: "3 core cable", "24 piece dinner set".
const PARTS = startingWith(`
  core \\w+, burner \\w+, gang, pin (?:plug|socket), way, phase, tier, seater, speed, wheel drive,
  drawer (?:filing|cabinet|chest), door (?:fridge|cabinet|wardrobe), step ladder(?!s), (?:man|person) tent,
  ply (?:toilet|tissue|napkin), (?:piece|pce|pc) .*(?:set|kit), pack (?!of), in 1, en 1, feux, places`);

// Goods whose name only looks as if it began with a unit.
const NOT_UNITS = startingWith(`
  [a-z]-[a-z][a-z]+, t ?shirt, [gltv] (?:clamp|bracket|hinge|belt|square|piece), a frame,
  foot (?:valve|pump), pieds? (?:de biche|a coulisse), metres? (?:a )?ruban, met(?:er|re) box, in(?! )`);

const LUMBER = 'timber, timba, wood, pine, batten, purlin, post, bois, chevron, planche, poteau';
const TIMBER = holding(LUMBER);

// Goods that one length describes, so that a second number is how many.
const SIZED_BY_ONE_LENGTH = holding(`
  rebar, reo, rod, (?:deformed|round|steel) bar, fers? (?:a beton|tor), pipe, paep, tuyau, conduit, hose,
  rope, corde, chain, roofing(?! (?:screw|nail)), roof (?:sheet|iron), (?<!angle )iron, kapa, tole,
  gutter, gouttiere, ridge, ridging, ply, plywood, masonite, contreplaque, brush, pinceau, roller,
  padlock, cadenas, elbow, coude, tee, valve, tap, hinge, knife, knives, ladder, tape measure`);

// Goods that are sized as one number by another.
const SIZED_BY_TWO_LENGTHS = holding(`
  ${LUMBER}, screw, skru, vis, bolt, boulon, tile, carreau, carrelage, tarp, tarpaulin, bache,
  window, fenetre, angle, flat bar`);

const SIZED_BY_A_BARE_NUMBER =
  /^(?:20\d\d (?:diar|calend|agenda)|[6-9][1-9]0 (?:\w+ )?doors?\b|60[01]\d (?:weld|electrode)|66\d mesh|7 up\b)/;

/** Whether a bare number after this name is likelier its size, however the list is written. */
export const isSizeOf = (name, number) =>
  number > 5 &&
  /\b(?:door|porte|boot|botte|shoe|chaussure|grit|grain|wd|sae|diary|agenda)s?$/.test(fold(name));

const NUMBER = String.raw`\d+(?:[.,/]\d+)?`;
const UNIT = String.raw`["'%°]|[a-z]+[23]?(?=$|[^a-z\d])|[a-z]+?(?=x\d)`;
const LEADING_UNIT = new RegExp(`^(?:${UNIT})`);
const NEXT_FIGURE = new RegExp(`^(${NUMBER})(?: ?(?!x)(${UNIT}))?(?:( ?x ?)(${NUMBER}))?`);
const LAST_FIGURE = new RegExp(
  String.raw`(\d[a-z"']* ?x ?|\b[a-z]+-?|\b(?:size|sz|no\.?|taille|of|de) |#)?${NUMBER} ?(${UNIT})?$`,
);

const plain = (text) =>
  fold(text)
    .replace(/[×*]/g, 'x')
    .replace(/\b(\d)m(\d0)\b/g, '$1.$2m');
const isLong = (unit) => /^(?:m|mt|mtr|met(?:re|er)|ft|foot|feet|')s?$/.test(unit);

/** Whether the number before `rest` measures the thing: "12 mm ply", "3 core cable", "4 by 2". */
export function measuresWhatFollows(number, rest) {
  const text = plain(rest);
  if (NOT_UNITS.test(text)) return false;
  return (
    Boolean(measuredBy(LEADING_UNIT.exec(text)?.[0] ?? '')) ||
    PARTS.test(text) ||
    /^(?:by|par|bae) /.test(text) ||
    (number <= 4 && /^(?:[13][/⁄][24])(?!\d)/.test(text)) ||
    SIZED_BY_A_BARE_NUMBER.test(`${number} ${text}`)
  );
}

/**
 * Whether a number, a `cross` with its spaces and `rest` open with a size, as "4 x 6 m tarp" does and
 * "4 x 20 L paint" does not.
 */
export function isFirstSide(cross, rest) {
  const text = plain(rest);
  const [, second, unit, nextCross, third] = NEXT_FIGURE.exec(text) ?? [];
  if (!second || /^\S $/.test(cross)) return false;
  const kind = measuredBy(unit ?? '');
  if (kind && kind !== 'length') return false;
  if (PARTS.test(text.slice(second.length).replace(/^[ -]/, ''))) return false;
  if (third && (kind || !unit)) {
    const isSpacedApart = cross.length > nextCross.length;
    // Timber is named by its wider side first, in inches or in millimetres.
    const isSection = +second >= +third && (+second <= 12 || +third >= 19);
    return !isSpacedApart && !(TIMBER.test(text) && isSection);
  }
  if (!kind) return true;
  if (isLong(unit) && /ply|mason|contrepl/.test(text)) return true;
  if (SIZED_BY_TWO_LENGTHS.test(text)) return !(TIMBER.test(text) && isLong(unit));
  return !SIZED_BY_ONE_LENGTH.test(text);
}

/** Whether the number after `name` and a `cross` ends a size: "timber 100 x 50", not "iron 10ft x 24". */
export function isLastSide(name, cross) {
  const text = plain(name);
  const [figure, lead = '', unit] = LAST_FIGURE.exec(text) ?? [];
  if (!figure || (unit && !measuredBy(unit))) return false;
  const earlierCross = /^\d.*?( ?x ?)$/.exec(lead)?.[1];
  if (earlierCross) return !unit && earlierCross === plain(cross);
  if (lead) return /^[md]$/.test(lead) && !SIZED_BY_ONE_LENGTH.test(text);
  // The 26/6 of staples is their whole size.
  if (!unit) return !/\d\d\//.test(figure);
  const isThickness = unit === 'g' || (measuredBy(unit) === 'length' && !isLong(unit));
  return SIZED_BY_TWO_LENGTHS.test(text) && (isThickness || /tarp|bache/.test(text));
}
