import { dotted } from '../catalog/wording.js';
import { stringsIn } from '../text/i18n.js';

function phraseFor({ kind, wanted, offered }) {
  if (!offered) return 'missing';
  if (!wanted) return 'added';
  return kind === 'size' || kind === 'pack' ? 'otherMeasure' : 'otherWord';
}

/** "25 kg instead of 40 kg · Does not say “marine”". A sure match has no differences, and no text. */
export function differencesText(language, differences) {
  const t = stringsIn(language, 'storefront');
  return dotted(...differences.map((one) => t(`differences.${phraseFor(one)}`, one)));
}
