// The orders of the owner's list. Each is made of runs, whose products lie in order in an index.
import sql, { raw } from 'sql-template-tag';
import { AS_WRITTEN } from '../lists/fragments.js';
import { byName } from '../lists/orders.js';
import { selectShelves, SHELF } from './productFilters.js';

/**
 * @typedef {object} ColumnOrder Rows go by their run's rank, then their key, then their id.
 * @property {object} runs a statement that selects each one, with a `rank` that is null for blanks
 * @property {object} products follows `from`: each product `p` and its row `i` of product_index
 * @property {object} isInRun whether one is the shop's, and in `run`
 * @property {object} key one's key, as text
 * @property {object} id one's id, from the table that holds the key
 * @property {object} groupKey of several that make one row
 * @property {object} groupRank the same of their runs
 * @property {boolean} [lacksIndex] since the shoppers' order serves most such lists
 */

const LONGEST_RANK = 180;

const categoryRank = (language) => sql`(
  select left(string_agg(
    sort_key_of(coalesce(${raw(language === 'fr' ? 'name_fr, name_en' : 'name_en, name_fr')})),
    chr(2) order by cardinality(path)
  ), ${LONGEST_RANK})
  from categories where id = any ((select path from categories where id = shelf.category_id)::bigint[]))`;

/** Whole shelves share a cell, and equal cells go by name. */
function byShelf(shopId, query, rank) {
  const name = byName(query.language).column;
  return {
    runs: sql`select *, ${rank} collate "C" as rank from (${selectShelves(shopId, query)}) shelf`,
    products: sql`product_index i left join products p on p.id = i.product_id`,
    isInRun: sql`i.business_id = ${shopId} and ${SHELF} = (run.category_id, run.visible)`,
    key: sql`i.${name}`,
    id: sql`i.product_id`,
    groupKey: sql`case when row_id = min(p.id) then min(i.${name})
      else (select ${name} from card_index where card_id = row_id limit 1) end`,
    groupRank: sql`min(rank)`,
  };
}

const codeKey = (cell) => sql`code_key(${cell}::text)`;
const orBlank = (key) => sql`coalesce(${key}, '') collate "C"`;

/** Each product has a cell of its own. */
const byCell = (shopId, cell, groupKey = sql`min(${codeKey(cell)} collate "C")`) => ({
  runs: sql`select * from (values (false, 'filled' collate "C"), (true, null)) run (is_blank, rank)`,
  products: sql`products p,
    lateral (select * from product_index where product_id = p.id ${AS_WRITTEN}) i`,
  isInRun: sql`p.business_id = ${shopId} and (${cell} is null) = run.is_blank`,
  key: orBlank(codeKey(cell)),
  id: sql`p.id`,
  groupKey: orBlank(groupKey),
  groupRank: sql`min(rank)`,
});

/** @type {Record<string, (shopId: string, query: object) => ColumnOrder>} */
export const COLUMN_ORDERS = {
  name: (shopId, query) => byShelf(shopId, query, sql`null::text`),
  category: (shopId, query) => byShelf(shopId, query, categoryRank(query.language)),
  visible: (shopId, query) => ({
    ...byShelf(shopId, query, sql`visible::text`),
    groupRank: sql`max(rank)`,
  }),
  sku: (shopId) => byCell(shopId, sql`p.sku`),
  price: (shopId) => ({ ...byCell(shopId, sql`p.price_vt`), lacksIndex: true }),
  stock: (shopId) => byCell(shopId, sql`p.stock`, codeKey(sql`sum(p.stock)`)),
};
