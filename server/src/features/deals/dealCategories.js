import sql from 'sql-template-tag';
import { listedCountsOf } from '../catalog/dealCover.js';
import { dealIsLive } from '../catalog/listing.js';

/** The top categories in which a live deal has listed products, or those that a sale names. */
export const readDealCategories = (db, dealId, now) =>
  db.rows(
    sql`
      select c.id, c.name_en, c.name_fr
      from deals d join categories c on c.id = any (array(
        select unnest(path) from categories where id = any (array(
          select category_id from (${listedCountsOf('d')}) counts
          group by category_id having sum(products) > 0))))
      where d.id = ${dealId} and ${dealIsLive('d', now)}
        and (c.id = any (d.category_ids) or (c.parent_id is null and (d.whole_shop or not d.is_sale)))
      order by c.sort_order, c.id`,
    { prepared: true },
  );
