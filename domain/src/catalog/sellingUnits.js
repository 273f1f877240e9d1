import { fold } from '../text/fold.js';
import { stringsIn } from '../text/i18n.js';

// As tills, and owners in either language, write them.
const USUAL_UNITS = Object.entries({
  each: /^(ea|each|pce?|piece|unite?)s?$/,
  metre: /^(l?m|mtr|met(re|er))s?$/,
  squareMetre: /^(m2|sq ?m)$/,
  cubicMetre: /^m3$/,
  kg: /^(kg|kilo)s?$/,
  litre: /^(l|ltr?|lit(re|er))s?$/,
  pair: /^(pr|paire?)s?$/,
  sheet: /^(sht|sheet|feuille)s?$/,
  roll: /^(roll|rouleau)s?$/,
  bag: /^(bag|sac)s?$/,
  box: /^(bx|box|boite)$/,
  pack: /^(pkt?|pack(et)?|paquet)s?$/,
  carton: /^(ctn|carton)s?$/,
});

const PACKS = ['bag', 'box', 'pack', 'carton'];

const UNIT_PARTS = /^(?:(?:per|par|le|la|au) |l['’]|\/ ?)?(.*?)(?: (?:of|de) (\d+))?\.?$/s;

/** A product's `unit` for the reader: "MTR" is "per metre". An unusual one stays as it was typed. */
export function unitText(language, unit) {
  if (!unit) return '';
  const t = stringsIn(language, 'storefront');
  const [, word, pieces] = UNIT_PARTS.exec(fold(unit));
  const usual = USUAL_UNITS.find(([, spelling]) => spelling.test(word))?.[0];
  if (pieces) return PACKS.includes(usual) ? t(`packsOf.${usual}`, { pieces }) : unit;
  return usual ? t(`units.${usual}`) : unit;
}
