const IRREGULAR = new Map(
  Object.entries({
    buses: 'bus',
    calves: 'calf',
    children: 'child',
    chilies: 'chili',
    chillies: 'chilli',
    ciseaux: 'ciseaux',
    etaux: 'etau',
    feet: 'foot',
    gases: 'gas',
    halves: 'half',
    knives: 'knife',
    leaves: 'leaf',
    lens: 'lens',
    lenses: 'lens',
    loaves: 'loaf',
    materiaux: 'materiau',
    men: 'man',
    mens: 'man',
    mice: 'mouse',
    pates: 'pates',
    scarves: 'scarf',
    shelves: 'shelf',
    teeth: 'tooth',
    travaux: 'travail',
    women: 'woman',
    womens: 'woman',
  }),
);

// "Torches" may be the plural of "torch" or of "torche", so both lose the "e".
const withoutSilentE = (word) =>
  word.endsWith('e') ? word.replace(/(ch|sh|ss|x|...o)e$/, '$1').replace(/(..)ie$/, '$1y') : word;

function singularOf(word) {
  if (word.length <= 3) return word;
  if (word.endsWith('s')) return word.endsWith('ss') ? word : word.slice(0, -1);
  if (word.endsWith('ux')) return word.replace(/(..[^ey])aux$/, '$1al').replace(/x$/, '');
  return word;
}

/** One form for a folded word's singular and plural, in English or French. Not for showing. */
export const stemOf = (word) => IRREGULAR.get(word) ?? withoutSilentE(singularOf(word));

/** The stems of words that are written with spaces between them. */
export const stemsOf = (words) => words.trim().split(/\s+/).map(stemOf);
