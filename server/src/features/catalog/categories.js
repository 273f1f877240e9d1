import sql from 'sql-template-tag';
import { categoryIsListed, productIsListed } from './listing.js';

/**
 * The categories `c` of one shop that meet `which`, in their sort order. Each counts the products
 * `p` that meet `counting`, in it and below it.
 */
export const selectCountedCategories = (businessId, { which, counting }) => sql`
  with shelves as (
    select business_id, category_id, visible, count(*) as products
    from products where business_id = ${businessId} group by 1, 2, 3
  ), totals as (
    select unnest(c.path) as id, sum(p.products) as products
    from shelves p join categories c on c.id = p.category_id
    where c.business_id = ${businessId} and ${counting} group by 1
  )
  select c.id, c.business_id, c.parent_id, c.name_en, c.name_fr, c.sort_order, c.visible, c.listed,
    c.version, coalesce(totals.products, 0) as product_count
  from categories c left join totals using (id)
  where c.business_id = ${businessId} and ${which}
  order by c.sort_order, fold_text(coalesce(c.name_en, c.name_fr)) collate "C", c.id`;

export const findListedCategories = (db, shopId) =>
  db.rows(
    selectCountedCategories(shopId, {
      which: categoryIsListed('c'),
      counting: productIsListed('p'),
    }),
    { prepared: true },
  );
