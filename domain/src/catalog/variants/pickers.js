// Choosing among the variants of a group, as `getGroup` gives it.
import { fold } from '../../text/fold.js';
import { usualOption } from './wording.js';

const isSame = (value, other) => fold(value) === fold(other ?? '');

const sharedValues = (variant, other) =>
  variant.optionValues.filter((value, at) => isSame(value, other.optionValues[at])).length;

const isSoldOut = ({ stock }) => stock === 0;

/** Of `variants`, the one that shares the most options with `chosen`, and then one in stock. */
const closestTo = (chosen, variants) =>
  [...variants].sort(
    (a, b) => sharedValues(b, chosen) - sharedValues(a, chosen) || isSoldOut(a) - isSoldOut(b),
  )[0];

// A cached group may hold products that have since left it.
const variantsOf = ({ id, variants }) => variants.filter(({ group }) => group?.id === id);

/**
 * The group's options. Each of their values has the `variant` that picking it leads to, and says
 * whether it `isChosen`, whether that variant `isSoldOut`, and whether it `changesOthers`, as where
 * size 12 comes only in another colour. It `leadsToDeal` if one of its variants `hasDeal`, and the
 * chosen one has none.
 */
export const pickersFor = (group, chosen, hasDeal = () => false) =>
  group.options.map(({ name, values }, at) => ({
    name,
    values: values.flatMap((choice) => {
      const hasIt = ({ optionValues }) => isSame(choice.value, optionValues[at]);
      const variants = variantsOf(group).filter(hasIt);
      const variant = closestTo(chosen, variants);
      if (!variant) return [];
      return {
        ...choice,
        variant,
        isChosen: hasIt(chosen),
        isSoldOut: isSoldOut(variant),
        changesOthers: sharedValues(variant, chosen) < group.options.length - 1,
        leadsToDeal: !hasDeal(chosen) && variants.some(hasDeal),
      };
    }),
  }));

/** A product's own photos, or else those of its closest variant, or else its group's one. */
export function picturesOf(product, group) {
  if (product.imageUrls.length > 0 || !product.group) return product.imageUrls;
  const pictured = group ? variantsOf(group).filter(({ imageUrls }) => imageUrls.length > 0) : [];
  // A photo shows a colour, and seldom a size.
  const colour = product.group.options.findIndex(({ name }) => usualOption(name) === 'colour');
  const alike = pictured.filter(
    ({ optionValues }) => colour >= 0 && isSame(optionValues[colour], product.optionValues[colour]),
  );
  const closest = closestTo(product, alike.length > 0 ? alike : pictured);
  return closest?.imageUrls ?? [product.group.imageUrl].filter(Boolean);
}
