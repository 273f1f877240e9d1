// What an undo must know of each table: only where later work can stand in its way.
import sql from 'sql-template-tag';

/**
 * In the conditions, `t` is a row as it is, and `w` a row of `wanted`: as the undo would leave it.
 *
 * @typedef {object} Table
 * @property {string} name
 * @property {string[]} key as given to `record_changes_of`
 * @property {object} [isInUse] keeps a row `t` that the change made
 * @property {Function} [mend] `(change)`: a statement that corrects `wanted` before the rules apply
 * @property {object} [orderOfInserts] where that of the key would not do
 * @property {Rule[]} rules
 *
 * @typedef {object} Rule
 * @property {string[]} columns they go back together or not at all, and count as one field
 * @property {Function} [isBlocked] `(change)`: true where they cannot go back. In a row that was
 *   deleted they are then null.
 * @property {boolean} [isUnique] an index lets only one row have each value
 * @property {boolean} [isText] the columns are a text and its mark
 */

// A text's mark says that a machine wrote it.
const withItsMark = (column) => ({ columns: [column, `${column}_mark`], isText: true });

const hasName = ['name_en', 'name_fr'].map((column) => ({
  ...withItsMark(column),
  isBlocked: () => sql`coalesce(w.name_en, w.name_fr) is null`,
}));

export const CATEGORIES = {
  name: 'categories',
  key: ['id'],
  orderOfInserts: sql`cardinality(path)`,
  isInUse: sql`
    exists (select from categories where parent_id = t.id)
    or exists (select from products where business_id = t.business_id and category_id = t.id)`,
  rules: [
    ...hasName,
    {
      columns: ['parent_id'],
      isBlocked: () => sql`
        w.parent_id is not null and coalesce(
          (select w.id = any (path) from categories where id = w.parent_id),
          w.parent_id not in (select id from wanted))`,
    },
  ],
};

export const GROUPS = {
  name: 'product_groups',
  key: ['id'],
  isInUse: sql`exists (select from products where group_id = t.id)`,
  rules: [
    ...hasName,
    {
      columns: ['option_names'],
      // A variant that was added or edited since has a value for each of today's options.
      isBlocked: (change) => sql`exists (
        select from products p
        where group_id = w.id and cardinality(option_values) <> cardinality(w.option_names)
          and not exists (
            select from changed_rows
            where change_id = ${change.id} and table_name = 'products' and key = array[p.id]
              and before is not null and after -> 'option_values' = to_jsonb(p.option_values)))`,
    },
  ],
};

const LOST_ITS_CATEGORY = sql`
  w.category_id is not null and not exists (select from categories where id = w.category_id)`;

export const PRODUCTS = {
  name: 'products',
  key: ['id'],
  isInUse: sql`exists (select from deal_products where product_id = t.id)`,
  mend: ({ hiddenCategoryIds }) => sql`
    update wanted w set visible = false
    where was_deleted and category_id = any (${hiddenCategoryIds}) and ${LOST_ITS_CATEGORY}`,
  rules: [
    ...hasName,
    ...['desc_en', 'desc_fr'].map(withItsMark),
    { columns: ['category_id'], isBlocked: () => LOST_ITS_CATEGORY },
    {
      columns: ['sku'],
      isUnique: true,
      isBlocked: () => sql`exists (
        select from products holder
        where business_id = w.business_id and sku_key(sku) = sku_key(w.sku) and id <> w.id
          and not exists (
            select from wanted
            where id = holder.id and sku_key(sku) is distinct from sku_key(holder.sku)))`,
    },
    {
      columns: ['group_id', 'option_values'],
      isUnique: true,
      isBlocked: () => sql`
        w.group_id is not null and (
          not exists (
            select from product_groups
            where id = w.group_id and cardinality(option_names) = cardinality(w.option_values))
          or exists (
            select from products holder
            where group_id = w.group_id and id <> w.id
              and fold_text(option_values::text) = fold_text(w.option_values::text)
              and not exists (
                select from wanted
                where id = holder.id and (group_id, option_values)
                  is distinct from (holder.group_id, holder.option_values))))`,
    },
  ],
};

export const DEAL_LINKS = {
  name: 'deal_products',
  key: ['product_id', 'deal_id'],
  mend: () => sql`
    delete from wanted w
    where not exists (
      select from deals d, products p where d.id = w.deal_id and not d.is_sale and p.id = w.product_id)`,
  rules: [
    {
      columns: ['set_price_vt', 'bundle_qty', 'bundle_price_vt'],
      isBlocked: () => sql`(select percent_off is not null from deals where id = w.deal_id)`,
    },
  ],
};

/** Each refers only to those before it. */
export const TABLES = [CATEGORIES, GROUPS, PRODUCTS, DEAL_LINKS];
