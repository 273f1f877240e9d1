// The words of a message that are not its items: greetings, the asking, instructions and thanks.
import { fold } from '../../text/fold.js';

const wordsIn = (words) => new Set(words.trim().split(/\s+/));
const anyOf = (phrases) => `(?:${phrases.trim().replace(/\s*,\s*/g, '|')})`;
const startingWith = (phrases) => new RegExp(`^${anyOf(phrases)}(?![a-z\\d-])`);

const THANKS = `
  (?:many )?thanks?(?: you| u)?, thankyou, thx, tks, ta, cheers, (?:kind |best |warm )?regards, sincerely,
  yours, god bless, merci, (?:bien )?cordialement, cdt, salutations, bonne (?:journee|soiree), a bientot,
  tang?k[iy]u, tank yu, tangio, lukim yu, tata`;
const GREETINGS = `
  hi(?! vis), hello, hey, dear, (?:good )?(?:morning|afternoon|evening), good day, bonjour, bonsoir, bjr,
  salut, madame, monsieur, h?al+o, (?:gud ?)?(?:moning|aftenun|naet), ok, okay`;
const PLEASE = "please, pls, plz, plis, kindly, svp, stp, s'il (?:vous|te) plait";

const SIGN_OFF = startingWith(THANKS);
const OPENING = startingWith(`
  ${THANKS}, ${GREETINGS}, ${PLEASE}, i(?! beam), we, (?:can|could|would|do) (?:you|u|i|we), how much,
  what, need, want, looking, quote, quotation, prices? (?:for|of|on), send, here, below, also, and, plus,
  je, j'[a-z]+, il, nous, on a, voici, (?:pouvez|pourriez|peux|avez)[ -](?:vous|tu), tu peux, besoin,
  devis, combien, et, aussi, mi, mifala, yu, yufala, nidim, wantem, kwotem, sendem, givim, hamas, hemia, mo`);

// After one of these, what is left is the thing wanted.
const WANTING = wordsIn(`
  add also and buy get have looking much need needs order plus price prices quote send want
  acheter ajouter aussi avez besoin cherche combien commander et faudrait faut prix veux voudrais
  gat givim hamas kwotem mo nidim pem praes sendem wantem`);
const AROUND_THE_ASKING = wordsIn(`
  all are below can cost could do following for give here i i'd i'm is it items just kindly like list
  materials me of on please pls plz quotation some the these things this to u us we we'd what will
  would you your
  articles avons ce ces de des devis du envoyer faire il j'ai j'aimerais j'aurais je la le les liste
  m'envoyer materiaux moi nous peux plait pour pourriez pouvez s'il stp suivant suivants svp te voici
  voudrions vous
  blo blong hemia ia kwot kwotesen lis long mi mifala ol olgeta plis sam samting save yu yufala`);
// Their article is no quantity.
const ASKING_PHRASES =
  /\b(?:a|an|un|une|wan) (?=(?:quot|price|list|devis|prix|kwot|praes))|\btu (?=peux)/gi;
const PURPOSE = startingWith('for, pour, blong, blo');
const OWNERS = startingWith('my, our, mon, ma, mes, notre, nos, haos');

const ENDING = new RegExp(
  `(?:[ ,.!]+${anyOf(`${THANKS}, ${PLEASE}, tumas, beaucoup, d'avance, asap`).replace('plait', 'pla[iî]t')})*[ .!?]*$`,
  'i',
);
const PRICE =
  /(?: ?@ ?(?:vt ?)?\d[\d ,.]*(?:vt|vatu)?| (?:(?:[=–-]|at|[aà]) )?\(?(?:vt ?\d[\d,.]*|\d+(?:[ ,.]\d{3})* ?(?:vt|vatu|vuv))\)?)(?: ?(?:each|ea|chacun|pi[eè]ce|\/\w+))?(?= ?=|$)/gi;

const INSTRUCTION = startingWith(`
  deliver(?:y|ed)?(?! (?:book|hose|pipe)), pick ?up (?:on|at|from), collect, call, ring me, text me,
  contact(?! (?:adhesive|cement|cleaner|glue)), (?:ph|phone|tel|telephone|mob|mobile|e-?mail)(?=\\W*(?:\\d{3}|me|:)),
  address(?! (?:book|label)), (?:needed )?(?:by|before) (?:next|the|\\w+day), urgent, asap, from, sent from, let me,
  (?:sub ?|sous[ -]|grand )?total, vat, tva, budget, (?:note|nb|ps|date|name|nom|subject|objet|re|attn|to) ?:,
  livraison, (?:a )?livrer, livrez, appele[rz], adresse, avant, envoye de, mon numero, my number,
  ringim, kolem, delivarem, dilivarem, karem i (?:go|kam), bae, namba blong,
  (?:l?po|purchase order|bon de commande)(?= ?(?:no|n°|[#:.])* ?\\d)`);
const ADDRESS =
  /https?:|www\.|\S@\S+\.\w|^<.*>$|\+678|^\D{0,25}(?<![\w-])[57]\d\d ?\d{4}$|^[57]\d\d ?\d{4}\b/;
const DATE =
  /^(?:\w+day,? |\w+di )?\d\d?(?:st|nd|rd|th|er)? (?:jan|fe[bv]|mar|a[pv]r|ma[iy]|jui?n|jui?l|aug|aou|sep|oct|nov|dec)(?:uary|vier|ruary|rier|ch|s|il|e|y|let|ust|t|t?emb(?:er|re)|ob(?:er|re))?\.?(?: \d{4})?$/;

/** Whether a line closes the message, so that a name after it is a signature. */
export const isSignOff = (text) => SIGN_OFF.test(fold(text));

/** Whether words are about delivery, contact, a date or a total, whatever numbers they have. */
export const isInstruction = (text) =>
  [INSTRUCTION, ADDRESS, DATE].some((kind) => kind.test(fold(text)));

/** Whether words have a pronoun or a verb that no name of goods has. */
export const isSentence = (text) =>
  /\b(?:you|we|me|is|are|will|that'?s|it'?s|when|est|sont|vous|nous|quand|yu|mi|hem|nomo)\b/.test(
    fold(text),
  );

export const opensAsTalk = (text) => OPENING.test(fold(text));

/**
 * Takes "Hi Tom, I need", "please" and a price off a clause. `isTalk` says that it was a sentence,
 * and `isWanted` that the sentence asks for the `text` that is left. With `isPurpose`, that may as well
 * be the job as the goods: "a quote for the roof".
 */
export function withoutChatter(clause) {
  const text = clause.replace(ENDING, '').replace(PRICE, '');
  if (!opensAsTalk(clause)) return { text, isTalk: false, isPurpose: PURPOSE.test(fold(text)) };

  const words = text
    .replace(ASKING_PHRASES, '')
    .replace(/-(?=vous|tu|moi)|(?<=besoin) d'/gi, ' ')
    .split(' ');
  const plain = words.map((word) => fold(word).replace(/[,.:;!?]+$/, ''));
  const isAsking = (word) => !word || WANTING.has(word) || AROUND_THE_ASKING.has(word);
  // A greeting and a name may come before the asking.
  const from = plain.findIndex((word) => isAsking(word) || /^\d/.test(word));
  const to = plain.findIndex((word, at) => at >= from && !isAsking(word));
  if (from < 0 || to < 0) return { text: '', isTalk: true };

  const rest = words.slice(to).join(' ');
  const asking = plain.slice(from, to);
  const isWanted = asking.some((word) => WANTING.has(word)) && !OWNERS.test(fold(rest));
  return {
    text: rest,
    isTalk: true,
    isWanted,
    isPurpose: asking.some((word) => PURPOSE.test(word)),
  };
}
