// Decides which groups of variants a file makes or changes. Variants that it leaves out stay.
import { MAX_VARIANTS, variantFaults } from '@lukluk/domain/catalog/variants/inputs';
import { groupedBy } from '@lukluk/domain/collections/groupedBy';
import { fold } from '@lukluk/domain/text/fold';
import countBy from 'lodash/countBy.js';
import groupBy from 'lodash/groupBy.js';
import isEmpty from 'lodash/isEmpty.js';
import maxBy from 'lodash/maxBy.js';
import omit from 'lodash/omit.js';
import { rowFault } from '../refusals.js';
import { mainName, nameKey } from './keys.js';

export const GROUP_FIELDS = ['options', 'groupEn', 'groupFr'];

/** The stored group that most of a family is in, unless another family has it. */
function homeOf(members, claimed) {
  const groups = members.flatMap(({ product }) => product?.group ?? []);
  const sizes = countBy(groups, 'id');
  const home = maxBy(
    groups.filter((group) => !claimed.has(group)),
    ({ id }) => sizes[id],
  );
  claimed.add(home);
  return home;
}

const likeness = (group) => nameKey(`${mainName(group)}: ${group.optionNames}`);

/** Each family's stored group, if any. Sizes that are all new join the one group of their name. */
function findHomes(families, stored) {
  const claimed = new Set();
  const homes = families.map(([, members]) => homeOf(members, claimed));
  const free = groupBy(
    stored.filter((group) => group.products.length > 0 && !claimed.has(group)),
    likeness,
  );
  return families.map(([family, members], at) => {
    if (members.some(({ product }) => product)) return homes[at];
    return free[likeness(family)]?.length === 1 ? free[likeness(family)].pop() : undefined;
  });
}

const isSound = (group) =>
  mainName(group) &&
  group.variants.length <= MAX_VARIANTS &&
  new Set(group.optionNames.map(fold)).size === group.optionNames.length &&
  isEmpty(variantFaults(group));

function draftGroup({ family, members, home, joining }, moving) {
  const staying = (home?.products ?? []).filter((product) => !moving.has(product));
  const renamed = (field) =>
    members.find(({ product, values }) => product && values[field])?.values[field];
  return {
    id: home?.id,
    nameEn: renamed('groupEn') ?? (home ?? family).nameEn,
    nameFr: renamed('groupFr') ?? (home ?? family).nameFr,
    optionNames: (staying.length > 0 ? home : family).optionNames,
    variants: [
      ...staying.map((product) => ({ step: { product }, optionValues: product.optionValues })),
      ...joining.map((step) => ({ step, optionValues: step.entry.variant.optionValues })),
    ],
  };
}

/**
 * The groups to save, whose variants each have the `step` of their product. Steps gain or lose
 * their group's values, so that a step still says all that changes.
 */
export function planGroups(steps, stored, isOwnersEdit) {
  const variants = steps.filter(({ entry, values }) => entry.variant && values);
  const listed = [...groupedBy(variants, ({ entry }) => entry.variant.family)];
  const homes = findHomes(listed, stored);
  const families = listed.map(([family, members], at) => {
    const home = homes[at];
    const isJoining = ({ product, entry, values }) =>
      'options' in values || (product.group !== home && !isOwnersEdit(product, entry, 'options'));
    return { family, members, home, joining: members.filter(isJoining) };
  });
  const moving = new Set(families.flatMap(({ joining }) => joining.map(({ product }) => product)));

  return families.flatMap((family) => {
    const { members, home, joining } = family;
    const isRenamed = home && members.some(({ values }) => values.groupEn || values.groupFr);
    const group = (joining.length > 0 || isRenamed) && draftGroup(family, moving);
    const isWanted = group && (home || joining.length > 1);
    if (isWanted && isSound(group)) {
      for (const step of joining) step.values.options = step.entry.values.options;
      return group;
    }
    for (const step of members) step.values = omit(step.values, GROUP_FIELDS);
    for (const { entry } of isWanted ? joining : []) {
      entry.warning ??= rowFault('not_grouped', { max: MAX_VARIANTS });
    }
    return [];
  });
}
