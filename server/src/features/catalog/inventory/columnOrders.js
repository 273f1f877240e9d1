// The orders of the owner's list. Each is made of runs, whose products lie in order in an index.
import sql, { raw } from 'sql-template-tag';
import { AS_WRITTEN, every } from '../lists/fragments.js';
import { byName } from '../lists/orders.js';
import { selectShelves, SHELF } from './productFilters.js';

/**
 * @typedef {object} ColumnOrder Rows go by their run's rank, then their key, then their id.
 * @property {object} runs a statement that selects each one, with a `rank` that is null for blanks
 * @property {object} products follows `from`: products, each with its row `i` of product_index
 * @property {object} isInRun whether one is the shop's, and in `run`
 * @property {object} key one's key, as text
 * @property {object} id one's id, from the table that holds the key
 * @property {object} groupKey of several products `p` that make one row
 * @property {object} groupRank likewise
 */

const LONGEST_RANK = 180;

const rankOfCategory = (language) => sql`(
  select left(string_agg(
    sort_key_of(coalesce(${raw(language === 'fr' ? 'name_fr, name_en' : 'name_en, name_fr')})),
    chr(2) order by cardinality(path)
  ), ${LONGEST_RANK})
  from categories where id = any ((select path from categories where id = shelf.category_id)::bigint[]))`;

const FIRST_CATEGORY_RANK = sql`
  min(((select jsonb_object_agg(category_id, rank) from runs) ->> p.category_id::text) collate "C")`;

/** Whole shelves share a cell, and equal cells go by name. */
const byShelf = (rankIn, groupRank) => (shopId, query) => {
  const name = byName(query.language).column;
  return {
    runs: sql`select *, ${rankIn(query.language)} as rank from (${selectShelves(shopId, query)}) shelf`,
    products: sql`product_index i`,
    isInRun: sql`i.business_id = ${shopId} and ${SHELF} = (run.category_id, run.visible)`,
    key: sql`i.${name}`,
    id: sql`i.product_id`,
    groupKey: sql`case when row_id = min(p.id) then min(i.${name})
      else (select ${name} from card_index where card_id = row_id limit 1) end`,
    groupRank,
  };
};

const paddedKey = (cell) => sql`padded_key(${cell}::text)`;
const orBlank = (key) => sql`coalesce(${key}, '') collate "C"`;

/** Each product has a cell of its own. */
const byCell = (cell, groupKey) => (shopId, query) => ({
  runs: sql`select * from (values (false, 'filled'), (true, null)) run (is_blank, rank)`,
  products: sql`products p,
    lateral (select * from product_index where product_id = p.id ${AS_WRITTEN}) i`,
  isInRun: every([
    sql`p.business_id = ${shopId} and (${cell} is null) = run.is_blank`,
    query.grouped && sql`p.group_id is null`,
  ]),
  key: orBlank(paddedKey(cell)),
  id: sql`p.id`,
  groupKey: orBlank(groupKey),
  groupRank: sql`case when count(${cell}) > 0 then 'filled' end`,
});

/** @type {Record<string, (shopId: string, query: object) => ColumnOrder>} */
export const COLUMN_ORDERS = {
  name: byShelf(() => sql`null::text`, sql`null`),
  category: byShelf(rankOfCategory, FIRST_CATEGORY_RANK),
  visible: byShelf(() => sql`visible::text`, sql`bool_or(p.visible)::text`),
  sku: byCell(sql`p.sku`, sql`min(${paddedKey(sql`p.sku`)} collate "C")`),
  price: byCell(sql`p.price_vt`, paddedKey(sql`min(p.price_vt)`)),
  stock: byCell(sql`p.stock`, paddedKey(sql`sum(p.stock)`)),
};
