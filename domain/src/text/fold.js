// The database repeats `fold` as fold_text, and a property test holds them equal.

const ACCENTS = /[\u0300-\u036f]/g;
const PLAIN_LETTERS = { œ: 'oe', æ: 'ae', ß: 'ss', ø: 'o' };

const WORD = /\d+(?:\.\d+)?|[a-z\u0100-\u02af\u0370-\u1fff\u3040-\ud7ff]+/g;

const foldAny = (text) =>
  text
    .replaceAll('™', '')
    .normalize('NFKD')
    .replace(ACCENTS, '')
    .replace(/[A-ZŒÆØ]+/g, (capitals) => capitals.toLowerCase())
    .replace(/[œæßø]/g, (letter) => PLAIN_LETTERS[letter]);

/** Text without capitals, accents or ligatures: "Bœuf Séché" gives "boeuf seche". */
export const fold = (text) => (/[^ -~]/.test(text) ? foldAny(text) : text.toLowerCase());

/** Folded words and numbers, apart: "Riz 2,5kg" gives "riz", "2.5" and "kg". */
export const wordsOf = (text) => fold(text).replaceAll(',', '.').match(WORD) ?? [];
