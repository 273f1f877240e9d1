// Words that say nothing of what a thing is, folded, in English, French and Bislama.

const listOf = (words) => words.trim().split(/\s+/);
const tableOf = (lists) =>
  new Map(
    Object.entries(lists).flatMap(([key, words]) => listOf(words).map((word) => [word, key])),
  );

/** The language of each small word, or `any`. */
// eslint-disable-next-line no-restricted-syntax -- Words to read, not to show.
export const SMALL_WORDS = tableOf({
  en: 'an and by for from in of on or per size to with',
  fr: "au aux avec d' de des du en et l' la le les ou par pour sur taille un une",
  bi: 'blong blo mo wetem',
  any: 'a the & + /',
});

/** What a small word makes of the words after it: a purpose, something included, or a detail. */
export const LINKS = tableOf({
  of: "of de d' du des blong blo",
  for: 'for pour a',
  with: 'with avec wetem +',
  and: 'and et mo &',
  aside: 'in on by from en au aux sur',
});

/** People write "fer béton" for "fer à béton", but "tomatoes in sauce" are no "tomato sauce". */
export const mayBeLeftOut = (word) =>
  SMALL_WORDS.has(word) &&
  SMALL_WORDS.get(word) !== 'en' &&
  !['and', 'with'].includes(LINKS.get(word));

/** What shoppers type around the name of what they want. */
export const FILLERS = new Set(
  listOf(`
    affordable any approx available best buy cheap cheaper cheapest cost find good how looking me
    much my near need needed please pls plz price prices quotation quote sell sells some urgent want
    wanted where who
    acheter besoin cher chere cherche combien je meilleur merci moins pas prix stp svp veux voudrais
    hamas jip mi nidim olgeta pem plis praes sam tangkiu tankiu wantem
  `),
);

/** Ways to say that goods are sold one by one. */
export const PIECE_WORDS = new Set(
  listOf('each ea pc pcs pce piece pieces pis unite length lengths lgth longueur longueurs'),
);

/** Words for the kind that one gets without asking: Portland cement is cement. */
export const USUAL_WORDS = new Set(
  listOf(`
    brand general gp ordinary portland purpose quality regular standard std
    marque ordinaire qualite
  `),
);
