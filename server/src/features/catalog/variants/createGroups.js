import { invalidFields, notFound } from '@lukluk/domain/api/problem';
import { MAX_VARIANTS } from '@lukluk/domain/catalog/variants/inputs';
import keyBy from 'lodash/keyBy.js';
import pick from 'lodash/pick.js';
import uniq from 'lodash/uniq.js';
import sql from 'sql-template-tag';
import { readChange } from '../../changes/recentChanges.js';
import { recordIn, startChange } from '../../changes/recording.js';
import { lockGroups, saveGroups } from './groups.js';

const TOO_MANY = { code: 'too_many', message: `may be at most ${MAX_VARIANTS}`, max: MAX_VARIANTS };

/** In place of each group that only `addsTo` a stored one, that one with all of its variants. */
async function withStoredVariants(tx, businessId, groups) {
  await lockGroups(tx, businessId);
  const ids = groups.flatMap(({ addsTo }) => addsTo ?? []);
  const stored = await tx.rows(sql`
    select id, name_en, name_fr, option_names, array(
      select json_build_object('productId', id::text, 'optionValues', option_values)
      from products where group_id = g.id
    ) as variants
    from product_groups g where business_id = ${businessId} and id = any (${ids})`);
  const storedById = keyBy(stored, 'id');
  return uniq(
    groups.map(({ addsTo, ...group }) => {
      if (!addsTo) return group;
      const whole = storedById[addsTo];
      if (!whole) throw notFound('group');
      whole.variants.push(...group.variants);
      if (whole.variants.length > MAX_VARIANTS) throw invalidFields({ variants: TOO_MANY });
      return whole;
    }),
  );
}

/** Gathers products into groups, as one change. */
export async function createGroups(tx, { membership, body, now }) {
  const { businessId } = membership;
  const groups = await withStoredVariants(tx, businessId, body.groups);
  const details = groups.length === 1 ? pick(groups[0], 'nameEn', 'nameFr') : {};
  const changeId = await startChange(tx, { ...membership, kind: 'group', details, now });
  const ids = await recordIn(tx, changeId, () => saveGroups(tx, businessId, groups, now));
  return { ids, change: await readChange(tx, changeId) };
}
