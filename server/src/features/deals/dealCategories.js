import sql from 'sql-template-tag';
import { categoryIsListed, dealIsLive, productIsListed } from '../catalog/listing.js';
import { AS_WRITTEN } from '../catalog/lists/fragments.js';

/** The top categories in which a live deal has listed products, or those that a sale names. */
export const readDealCategories = (db, dealId, now) =>
  db.rows(
    sql`
      select c.id, c.name_en, c.name_fr
      from deals d
      cross join lateral (
        select array(
          select path[1] from categories where id in (
            select category_id from products p
            where p.id = any(array(select product_id from deal_products where deal_id = d.id))
              and ${productIsListed('p')})
        ) as ids ${AS_WRITTEN}
      ) linked
      join categories c on c.business_id = d.business_id and ${categoryIsListed('c')}
      where d.id = ${dealId} and ${dealIsLive('d', now)} and case
        when not d.is_sale then c.id = any(linked.ids)
        when c.id = any(d.category_ids) or (d.whole_shop and c.parent_id is null) then exists (
          select from categories under, lateral (
            select from products p
            where p.category_id = under.id and p.price_vt is not null and ${productIsListed('p')}
            limit 1
          ) one
          where under.business_id = c.business_id and c.id = any(under.path))
        end
      order by c.sort_order, c.id`,
    { prepared: true },
  );
