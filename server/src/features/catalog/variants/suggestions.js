import { notFound } from '@lukluk/domain/api/problem';
import { MAX_GROUPS_AT_ONCE } from '@lukluk/domain/catalog/variants/inputs';
import { familyOf, proposalFor, suggestionFor } from '@lukluk/domain/catalog/variants/proposals';
import { typedPartOf } from '@lukluk/domain/translation/machineTexts';
import sortBy from 'lodash/sortBy.js';
import sql from 'sql-template-tag';
import { slicePage } from '../../../plumbing/db/paging.js';
import { machineFieldsOf, NAMES } from '../../translation/marks.js';

// A page must fit in the body of the request that confirms it.
const VARIANTS_A_PAGE = 3000;

async function readNames(db, businessId, condition) {
  const products = await db.rows(sql`
    select id, category_id, name_en, name_fr, ${machineFieldsOf('p', NAMES)} from products p
    where business_id = ${businessId} and ${condition} order by id`);
  return products.map(typedPartOf);
}

async function suggestGroups(db, businessId) {
  const families = new Map();
  for (const product of await readNames(db, businessId, sql`group_id is null`)) {
    const family = familyOf(product);
    if (family && !families.has(family)) families.set(family, []);
    families.get(family)?.push(product);
  }
  const suggestions = [...families.values()].map((family) => suggestionFor(family));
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
