import { dotted } from '../catalog/wording.js';
import { stringsIn } from '../text/i18n.js';
import { isOtherThing } from './fits.js';

/** "25 kg instead of 40 kg · Does not say “marine”". A sure match has no differences, and no text. */
export function differencesText(language, differences) {
  const t = stringsIn(language, 'storefront');
  // Beside being another thing, its size and colour hardly matter.
  const otherThing = differences.find(isOtherThing);
  if (otherThing) return t('differences.otherWord', otherThing);

  const swapped = differences
    .filter(({ wanted, offered }) => wanted && offered)
    .map((one) =>
      t(one.kind === 'word' ? 'differences.otherWord' : 'differences.otherMeasure', one),
    );
  const offered = differences.flatMap((one) => (one.wanted ? [] : one.offered)).join(', ');
  const wanted = differences.flatMap((one) => (one.offered ? [] : one.wanted)).join(', ');
  return dotted(
    ...swapped,
    offered && t('differences.added', { offered }),
    wanted && t('differences.missing', { wanted }),
  );
}

/** "29 VT per kg". Nothing for a `pack` of unknown content, with no price, or at under a Vatu. */
export function unitPriceText(language, pack, packPriceVt) {
  const priceVt = pack && Math.round(packPriceVt / pack.units);
  if (!priceVt) return undefined;
  return stringsIn(language, 'storefront')(`pricePer.${pack.per}`, { priceVt });
}
