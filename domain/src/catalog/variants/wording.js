import { fold } from '../../text/fold.js';
import { stringsIn } from '../../text/i18n.js';
import { dotted } from '../wording.js';

// The options that most shops use are shown in the shopper's language, in whichever they were typed.
const USUAL_OPTIONS = Object.entries({
  size: /^(size|taille|pointure)s?$/,
  colour: /^(colou?r|couleur|colori)s?$/,
  length: /^(length|longueur)s?$/,
  weight: /^(weight|poid)s?$/,
  flavour: /^(flavou?r|parfum|gout|saveur)s?$/,
  material: /^(material|matiere|materiau)s?$/,
  finish: /^(finish|finition)$/,
  type: /^(type|style|modele?)s?$/,
});

export const usualOption = (name) =>
  USUAL_OPTIONS.find(([, spelling]) => spelling.test(fold(name)))?.[0];

export function optionLabel(language, name) {
  const option = usualOption(name);
  return option ? stringsIn(language, 'storefront')(`options.${option}`) : name;
}

/** "5 sizes · 2 colours", from a product's `group`. Other options give only "10 choices". */
export function optionsText(language, { options, variantCount }) {
  const t = stringsIn(language, 'storefront');
  const varying = options.filter(({ count }) => count > 1);
  if (!varying.every(({ name }) => usualOption(name))) {
    return t('optionCounts.any', { count: variantCount });
  }
  return dotted(
    ...varying.map(({ name, count }) => t(`optionCounts.${usualOption(name)}`, { count })),
  );
}
