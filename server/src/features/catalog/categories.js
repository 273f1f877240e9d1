import sql from 'sql-template-tag';
import { slicePage } from '../../plumbing/db/paging.js';
import { categoryIsListed, productIsListed } from './listing.js';

/**
 * How many products `p` that meet `counting` each category has, in it and below it, and a photo of
 * one. The row with a null id is for the whole shop.
 */
const selectTotals = (businessId, counting) => sql`
  with totals as (
    select unnest(c.path || null::bigint) as id, sum(products)::int as product_count,
      min(pictured.id) as pictured_id
    from product_counts p
    left join categories c on c.id = p.category_id and c.business_id = ${businessId}
    left join lateral (
      select id from products
      where (business_id, category_id, visible) = (p.business_id, p.category_id, p.visible)
        and image_urls <> '{}'
      order by id limit 1
    ) pictured on true
    where p.business_id = ${businessId} and p.deal_id is null and ${counting} group by 1
  )
  select id, product_count,
    (select image_urls[1] from products where id = pictured_id) as product_image_url
  from totals`;

/**
 * The categories `c` of one shop that meet `showing`, as `items` in their sort order. They, and the
 * shop as a whole, count the products `p` that meet `counting`.
 */
export async function readCountedCategories(db, businessId, { showing, counting }) {
  const categories = await db.rows(
    sql`
      select id, business_id, parent_id, name_en, name_fr, sort_order, image_url, visible, listed,
        version
      from categories c where business_id = ${businessId} and ${showing}
      order by sort_order, sort_key_of(coalesce(name_en, name_fr)) collate "C", id`,
    { prepared: true },
  );
  const totals = await db.rows(selectTotals(businessId, counting), { prepared: true });
  const totalsById = new Map(totals.map(({ id, ...counts }) => [id, counts]));
  const totalsOf = (id) => ({ productCount: 0, ...totalsById.get(id) });
  const items = categories.map((category) => {
    const { productImageUrl = null, ...counts } = totalsOf(category.id);
    return { ...category, ...counts, tileImageUrl: category.imageUrl ?? productImageUrl };
  });
  return { ...totalsOf(null), items };
}

/** The reply of `listShopCategories`. */
export async function readListedCategories(db, shopId, query = {}) {
  const counted = await readCountedCategories(db, shopId, {
    showing: categoryIsListed('c'),
    counting: productIsListed('p'),
  });
  return { ...counted, ...slicePage(counted.items, query) };
}
