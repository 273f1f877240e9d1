import { notFound } from '@lukluk/domain/api/problem';
import { MAX_GROUPS_AT_ONCE } from '@lukluk/domain/catalog/variants/inputs';
import {
  familyOf,
  proposalFor,
  suggestionFor,
  variantsBeside,
} from '@lukluk/domain/catalog/variants/proposals';
import { groupedBy } from '@lukluk/domain/collections/groupedBy';
import { typedPartOf } from '@lukluk/domain/translation/machineTexts';
import keyBy from 'lodash/keyBy.js';
import partition from 'lodash/partition.js';
import sortBy from 'lodash/sortBy.js';
import sql from 'sql-template-tag';
import { slicePage } from '../../../plumbing/db/paging.js';
import { machineFieldsOf, NAMES } from '../../translation/marks.js';

// A page must fit in the body of the request that confirms it.
const VARIANTS_A_PAGE = 3000;

async function readNames(db, businessId, condition) {
  const products = await db.rows(sql`
    select id, category_id, name_en, name_fr, group_id, option_values, ${machineFieldsOf('p', NAMES)}
    from products p where business_id = ${businessId} and ${condition} order by id`);
  return products.map(typedPartOf);
}

async function suggestGroups(db, businessId) {
  const products = await readNames(db, businessId, sql`true`);
  const groups = keyBy(
    await db.rows(sql`
      select id as adds_to, name_en, name_fr, option_names from product_groups
      where business_id = ${businessId}`),
    'addsTo',
  );
  const members = groupedBy(products, ({ groupId }) => groupId);

  function suggest(family) {
    const [[grouped], loose] = partition(family, 'groupId');
    const group = loose.length > 0 && groups[grouped?.groupId];
    const variants = group && variantsBeside(members.get(grouped.groupId), loose);
    if (!variants) return suggestionFor(loose);
    return variants.length > 0 ? { ...group, variants } : undefined;
  }

  const suggestions = [...groupedBy(products, familyOf)].map(
    ([key, family]) => key && suggest(family),
  );
  return sortBy(suggestions.filter(Boolean), ({ variants }) => -variants.length);
}

export async function readSuggestions(db, businessId, { cursor, limit = MAX_GROUPS_AT_ONCE }) {
  const suggestions = await suggestGroups(db, businessId);
  const fitting = Math.floor(VARIANTS_A_PAGE / (suggestions[0]?.variants.length ?? 1));
  const page = slicePage(suggestions, { cursor, limit: Math.min(limit, fitting) });
  return { ...page, total: suggestions.length };
}

export async function proposeGroup(db, businessId, productIds) {
  const products = await readNames(db, businessId, sql`id = any (${productIds})`);
  if (products.length < new Set(productIds).size) throw notFound('product');
  return proposalFor(products);
}
