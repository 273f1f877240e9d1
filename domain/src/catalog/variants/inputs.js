import { z } from 'zod/v3';
import { fold } from '../../text/fold.js';
import { changesTo, fault, id, requiredName } from '../../validation/fields.js';
import { productFields, productFieldsBut, withAName } from '../inventory/inputs.js';

export const MAX_OPTIONS = 3;
export const MAX_VARIANTS = 250;
export const MAX_GROUPS_AT_ONCE = 500;
export const MAX_OPTION_LENGTH = 60;

/** What a new variant takes from the others. */
export const SHARED_FIELDS = productFieldsBut(
  'nameEn',
  'nameFr',
  'priceVt',
  'sku',
  'stock',
  'imageUrls',
);

const optionTexts = z.array(requiredName(MAX_OPTION_LENGTH)).min(1).max(MAX_OPTIONS);

/** One of the shop's products, with any changes to it. With no `productId`, a new one. */
const variant = z
  .object({ ...productFields, productId: id })
  .partial()
  .extend({ optionValues: optionTexts })
  .refine(({ productId, priceVt }) => productId || priceVt !== undefined, {
    path: ['priceVt'],
    ...fault('required', 'is required of a new variant'),
  });

const variantsOf = (schema) => z.array(schema).min(2).max(MAX_VARIANTS);

const groupFields = {
  nameEn: productFields.nameEn,
  nameFr: productFields.nameFr,
  optionNames: optionTexts.refine(
    (names) => new Set(names.map(fold)).size === names.length,
    fault('option_twice', 'names an option twice'),
  ),
  variants: variantsOf(variant),
};

const groupWith = (more) =>
  withAName(z.object({ ...groupFields, ...more }).partial({ nameEn: true, nameFr: true }));

export const newGroup = groupWith({});

/** `variants` replaces the list, so an edit with no `version` could drop one that it never saw. */
export const groupChanges = changesTo(groupFields).required({ version: true });

/** It neither makes nor edits a product. With `addsTo`, its variants join those of that group. */
const gatheredGroup = groupWith({
  addsTo: id.optional(),
  variants: z
    .array(z.object({ productId: id, optionValues: optionTexts }))
    .min(1)
    .max(MAX_VARIANTS),
}).refine(({ addsTo, variants }) => addsTo || variants.length > 1, {
  path: ['variants'],
  ...fault('too_few', 'needs at least 2', { min: 2 }),
});

export const newGroups = z.object({
  groups: z.array(gatheredGroup).min(1).max(MAX_GROUPS_AT_ONCE),
});

export const productsToGroup = z.object({ productIds: variantsOf(id) });

/** What two spellings of one variant's options share. */
export const optionsKey = (optionValues) => optionValues.map(fold).join('\n');

/** Why a picker could not tell a group's variants apart, as faults by path. Empty if it could. */
export function variantFaults({ optionNames, variants }) {
  const faults = {};
  const taken = new Set();
  variants.forEach(({ optionValues }, at) => {
    const path = `variants.${at}.optionValues`;
    const key = optionsKey(optionValues);
    if (optionValues.length !== optionNames.length) {
      faults[path] = { code: 'options_differ', message: 'needs one value for each option' };
    } else if (taken.has(key)) {
      faults[path] = { code: 'options_taken', message: 'are those of another variant' };
    }
    taken.add(key);
  });
  return faults;
}
