import keyBy from 'lodash/keyBy.js';
import sql from 'sql-template-tag';
import { pickResultPage } from '../../search/resultPage.js';
import { moment } from '../lists/fragments.js';
import { byName, byPrice } from '../lists/orders.js';
import { readProductPage } from '../lists/page.js';
import { andVariantOnDeal, liveDealsColumn, readProductRows } from '../products.js';
import { readByColumn } from './columnPage.js';
import { checksOf, findFewIds, findShownIds, passesFilters } from './productFilters.js';
import { ownProductColumns } from './products.js';

const listItemColumns = (grouped, now) =>
  sql`${ownProductColumns}, ${liveDealsColumn(moment(now))} ${andVariantOnDeal(grouped, moment(now))}`;

// Owners' lists go by the prices that they entered.
const BEFORE_ANY_DEAL = '-infinity';

/** The shoppers' order that serves, if any. It has groups in order too. */
function cardOrderOf({ sort, language, ids, outOfStock }) {
  if (ids) return undefined;
  if (sort.endsWith('name')) return { ...byName(language), descending: sort === '-name' };
  // By price it lacks a sold-out variant that has a cheaper one in stock.
  return sort.endsWith('price') && !outOfStock ? byPrice(sort) : undefined;
}

async function readSorted(db, shopId, query, now) {
  const { category, featured, grouped, cursor, limit } = query;
  const [columns, order] = [listItemColumns(grouped, now), cardOrderOf(query)];
  if (!order) return readByColumn(db, shopId, query, columns);
  const checks = checksOf(shopId, query);
  return readProductPage(db, {
    columns,
    order,
    shopId,
    categoryId: category,
    featured,
    grouped,
    checks,
    onlyProductIds: checks.some(Boolean) ? await findFewIds(db, shopId, query) : undefined,
    now: BEFORE_ANY_DEAL,
    cursor,
    limit,
  });
}

async function readByRelevance({ db, searchIndex }, shopId, query, now) {
  const { q, ids, grouped, cursor, limit } = query;
  const index = await searchIndex.current(shopId);
  const page = pickResultPage(index, {
    text: q,
    sight: { shopId, withUnlisted: true },
    ids: new Set(ids.map(Number)),
    sort: 'relevance',
    grouped,
    now,
    cursor,
    limit,
  });
  // The index lacks what only owners see. A product that was deleted a moment ago is left out.
  const shownIds = page.items.map(({ slot }) => index.products.id[slot]);
  return { ...page, items: await readProductRows(db, shownIds, listItemColumns(grouped, now)) };
}

/** By group id, the `variants` of each row that stands for several products. */
async function readVariantTotals(db, shopId, filters, items) {
  const groupIds = items.flatMap(({ group }) => group?.id ?? []);
  if (groupIds.length === 0) return {};
  const rows = await db.rows(sql`
    select group_id, json_agg(p.id::text order by p.id) as ids,
      min(price_vt) as min_price_vt, max(price_vt) as max_price_vt, sum(stock)::numeric as stock,
      count(*) filter (where p.visible)::int as visible_count, bool_or(p.featured) as featured,
      (
        select image_urls[1] from products
        where group_id = p.group_id and image_urls <> '{}' order by id + 0 limit 1
      ) as image_url
    from products p join product_index i on i.product_id = p.id
    where group_id = any (${groupIds}) and ${passesFilters(shopId, filters)}
    group by group_id having count(*) > 1`);
  return keyBy(rows, 'groupId');
}

/** A page of all the shop's products, hidden ones too. A text orders it, unless a `sort` does. */
export async function readOwnProducts(services, shopId, asked, now) {
  const { db } = services;
  const { match, ids = asked.ids } = asked.q ? await findShownIds(services, shopId, asked) : {};
  const query = { ...asked, ids };
  const page = await (query.q && !query.sort
    ? readByRelevance(services, shopId, query, now)
    : readSorted(db, shopId, { ...query, sort: query.sort ?? 'name' }, now));

  const totals = query.grouped ? await readVariantTotals(db, shopId, query, page.items) : {};
  const items = page.items.map((item) => {
    const variants = totals[item.group?.id];
    const variantOnDeal = (variants && item.variantOnDeal) ?? undefined;
    return { match, ...item, variants, variantOnDeal, standsForGroup: variants && true };
  });
  return { ...page, items };
}
