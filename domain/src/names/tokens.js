// Cuts a name into words, numbers, model codes and marks.
import { fold } from '../text/fold.js';
import { remembering } from './remember.js';
import { UNITS } from './units.js';

/** The token for whatever parts one clause of a name from the next. */
export const BREAK = ',';

const NOT_IN_A_CODE = String.raw`(?<![a-wyz\d])`;
const NUMBER = [
  String.raw`\d+(?:-\d+){2,}`,
  String.raw`${NOT_IN_A_CODE}\d\d?[ -]1?[13579]/(?:2|4|8|16)(?!\d)`,
  String.raw`${NOT_IN_A_CODE}[1-9]\d{0,2}(?:,\d{3}| 000| \d00(?= ?l))+(?!\d)(?:\.\d+)?`,
  String.raw`${NOT_IN_A_CODE}\d*\.\d+`,
  String.raw`${NOT_IN_A_CODE}\d+,\d+`,
  String.raw`\d+(?:(?:/\d+)+|\.\d+)?`,
].join('|');
const LETTERS = String.raw`[a-z\u0100-\u02af\u0370-\u1fff\u3040-\ud7ff]+`;
const SIGN = String.raw`'s\b|["'%°]`;

const RUN = new RegExp(`\\b[dl]'|(?:${LETTERS}|(?:${NUMBER})(?:${SIGN})?)+|[,/&+#%]`, 'g');
const PIECE = new RegExp(
  String.raw`^[md]\d\d?(?:\.\d)?(?=x|$)|[cm]?m[23](?!\d)|${NUMBER}|${SIGN}|(?<=\d)[a-z]+?(?=x\d)|${LETTERS}`,
  'g',
);

const BEFORE_FOLDING = [
  [/(\d)(?=[¼-¾⅛-⅞])/g, '$1 '],
  [/(\d)[\u00a0\u202f](?=\d{3}\b)/g, '$1'],
  [/[Øø⌀](?= ?\d)/g, ' '],
  [/\bn[°º]/gi, '#'],
  [/[’‘′´]/g, "'"],
  [/[”“″]/g, '"'],
  [/[–—•]/g, BREAK],
  [/×/g, ' x '],
];

const DIGITS = Object.fromEntries(
  [
    'one two three four five six seven eight nine ten eleven twelve',
    'un deux trois quatre cinq six sept huit neuf dix onze douze',
  ].flatMap((numbers) => numbers.split(' ').map((word, at) => [word, at + 1])),
);
// Not the "five" of "twenty five".
const SPELT = String.raw`\b(?<!(?:ty|vingt|nte|dix)[ -])(${Object.keys(DIGITS).join('|')})\b`;
const SPELT_UNIT = 'stroke|temps|inch|pouce|foot|feet|met(?:re|er)|lit(?:re|er)|kilo|kg|pack';

const PUNCTUATION = [
  [/[;:()[\]|]| -+ /g, BREAK],
  [/([a-z])'s\b/g, '$1s'],
  [/\bw\/o\b/g, 'without'],
  [/\b(?:c\/w\b|w\/ )/g, 'with '],
  [/\b([a-z])\/([a-z])\b/g, '$1$2'],
  [new RegExp(`${SPELT} by ${SPELT}`, 'g'), (_, one, other) => `${DIGITS[one]}x${DIGITS[other]}`],
  [new RegExp(`${SPELT}[ -](?=${SPELT_UNIT})`, 'g'), (_, word) => `${DIGITS[word]} `],
  [/\bdouble[ -]a(?= batt)/g, 'aa'],
  [/\btriple[ -]a(?= batt)/g, 'aaa'],
  [/\bdn ?(\d{2,3})\b/g, '$1mm'],
  [/\btwin[ -]pack/g, '2 pack'],
  [/\b2[ -]min(?:ute)?(?= noodle)/g, 'two minute'],
  [/(?<!\d )\binch and a half/g, '1 1/2 inch'],
  [/\bthree[ -]quarters?\b/g, '3/4'],
  [/\b(?:half(?: an?)?|demie?)[ -](?=inch|kilo|kg|litre|doz|douzaine)/g, '1/2 '],
  [/(\d) ?(?:''|"(?![a-wyz]))/g, '$1"'],
  [/\*(?= ?\d)|(?<=\d )(?:by|par|bae)(?= \d)/g, ' x '],
  [/\b(?:cubic met(?:re|er)|metres? cube)s?\b/g, 'm3'],
  [/\b(?:square met(?:re|er)|metres? carre)s?\b/g, 'm2'],
  [/g\/m2/g, 'gsm'],
  [/(\/\d\d)(?=r\d)/g, '$1 '],
  [/\bs\/steel/g, 'stainless'],
  [/\b([2-5])xl\b/g, (_, times) => `${'x'.repeat(times)}l`],
  [/\b\+(?!\w)/g, ' plus'],
  [/\b(\d)m(\d0)\b/g, '$1.$2m'],
  [/\b(\d)[ -](?:in|en)[ -]1(?![\d/.])/g, '$1in1'],
  [/\b([a-z]{1,2}|\d+w)-(?=\d)/g, '$1'],
];
// Most names need none of these, and one test is quicker than trying each.
const ANY_PUNCTUATION = new RegExp(PUNCTUATION.map(([pattern]) => pattern.source).join('|'));

const respell = (text, spellings) =>
  spellings.reduce((result, [pattern, spelling]) => result.replace(pattern, spelling), text);

function plainTextOf(name) {
  const folded = /[^ -~]/.test(name)
    ? fold(respell(name, BEFORE_FOLDING)).replaceAll('⁄', '/')
    : name.toLowerCase();
  return ANY_PUNCTUATION.test(folded) ? respell(folded, PUNCTUATION) : folded;
}

export const hasDigit = (token) => /\d/.test(token);

export const isNumber = (token = '') => token < ':' && /^[\d.][\d.,/ -]*$/.test(token);

/** Whether the pieces of "12x330ml" or "cement40kg" each mean something. Those of "b7hs" don't. */
const standApart = (pieces) =>
  pieces.every((piece, at) => {
    const next = pieces[at + 1];
    if (piece === 'x' || piece === "'" || hasDigit(piece)) return true;
    if (at === 0) return piece.length + pieces.length > 5 || piece === 'pk' || piece === 'no';
    if (next) return next === 'x' && UNITS.has(piece);
    return UNITS.has(piece) || piece.length > 2 || piece === 'pk';
  });

const tokensOfRun = remembering((run) => {
  const pieces = hasDigit(run) && !isNumber(run) && run.match(PIECE);
  return pieces && standApart(pieces) ? pieces : [run];
});

/** "Bolt (M12x100)" gives "bolt", ",", "m12", "x", "100" and ",". */
export function tokensOf(name) {
  const tokens = [];
  for (const run of plainTextOf(name).match(RUN) ?? []) {
    for (const token of tokensOfRun(run)) tokens.push(token);
  }
  return tokens;
}
