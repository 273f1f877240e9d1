// The owner's list by any of its columns. These have no index, so each page sorts all that match.
import { id, isStorable } from '@lukluk/domain/validation/fields';
import sql, { raw } from 'sql-template-tag';
import { z } from 'zod/v3';
import { readCursor, toPage } from '../../../plumbing/db/paging.js';
import { every } from '../lists/fragments.js';
import { byName } from '../lists/orders.js';
import { passesFilters } from './productFilters.js';

const LONGEST_KEY = 300;
const [BEFORE_ALL, AFTER_ALL] = ['', '\u{10ffff}'];

const padded = (number) => sql`lpad(${number}::text, 20, '0')`;

const categoryKeys = (shopId, language) => sql`
  select jsonb_object_agg(c.id, array_to_string(array(
    select sort_key_of(coalesce(${raw(language === 'fr' ? 'name_fr, name_en' : 'name_en, name_fr')}))
    from unnest(c.path) with ordinality step (id, depth) join categories using (id) order by depth
  ), chr(2)))
  from categories c where business_id = ${shopId}`;

// A SKU's last number counts by its value. sort_key_of would take ten times as long.
const SKU_LETTERS = sql`rtrim(p.sku, '0123456789')`;
const SKU_KEY = sql`lower(${SKU_LETTERS} collate "C") || ${padded(sql`substr(p.sku, length(${SKU_LETTERS}) + 1)`)}`;

/** As text, the key of the products `p` that make one row. Null for a blank cell. */
const KEYS = {
  name: () => sql`''`,
  sku: () => sql`min(${SKU_KEY})`,
  category: (shopId, language) =>
    sql`min(((${categoryKeys(shopId, language)}) ->> p.category_id::text) collate "C")`,
  price: () => padded(sql`min(p.price_vt)`),
  stock: () => padded(sql`sum(p.stock)`),
  visible: () => sql`bool_or(p.visible)::text`,
};

const positionIn = (sort) => z.tuple([z.literal(sort), z.string().refine(isStorable), id]);

/** Blank cells come last in both directions, and equal ones go by name. */
export async function readByColumn(db, shopId, query, columns) {
  const { sort, grouped, language, cursor, limit } = query;
  const descending = sort.startsWith('-');
  const [, afterKey, afterId] = readCursor(cursor, positionIn(sort)) ?? [];
  const cell = KEYS[sort.replace('-', '')](shopId, language);
  const name = byName(language).column;
  const rowId = raw(grouped ? 'i.card_id' : 'i.product_id');
  const direction = raw(descending ? 'desc' : 'asc');
  const inOrder = sql`order by sort_key ${direction}, row_id ${direction}`;
  const rows = await db.rows(sql`
    select ${columns}, sort_key, row_id
    from (
      select * from (
        select ${rowId} as row_id, (min(array[i.regular_payable_vt, p.id]))[2] as cheapest_id,
          left(
            coalesce(${cell}, ${descending ? BEFORE_ALL : AFTER_ALL}) || chr(1) ||
            case when ${rowId} = min(p.id) then min(i.${name})
              else (select ${name} from card_index where card_id = ${rowId} limit 1) end,
            ${LONGEST_KEY}
          ) collate "C" as sort_key
        from product_index i join products p on p.id = i.product_id
        where p.business_id = ${shopId} and ${passesFilters(shopId, query)}
        group by 1 offset 0
      ) keyed
      where ${every([afterId && sql`(sort_key, row_id) ${raw(descending ? '<' : '>')} (${afterKey}, ${afterId})`])}
      ${inOrder} limit ${limit + 1}
    ) page join products p on p.id = cheapest_id
    ${inOrder}`);
  return toPage(rows, limit, (row) => [sort, row.sortKey, row.rowId]);
}
