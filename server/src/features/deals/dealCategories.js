import sql from 'sql-template-tag';
import { listedCountsOf } from '../catalog/dealCover.js';
import { dealIsLive } from '../catalog/listing.js';

// A sale on one category is divided by the categories in it.
const DIVIDES_DEAL = sql`case cardinality(d.category_ids)
  when 0 then c.parent_id is null
  when 1 then c.parent_id = d.category_ids[1]
  else c.id = any(d.category_ids) end`;

/** The highest categories that divide a live deal's listed products. */
export const readDealCategories = (db, dealId, now) =>
  db.rows(
    sql`
      select c.id, c.name_en, c.name_fr
      from deals d join categories c on c.id = any (array(
        select unnest(path) from categories where id = any (array(
          select category_id from (${listedCountsOf('d')}) counts
          group by category_id having sum(products) > 0))))
      where d.id = ${dealId} and ${dealIsLive('d', now)} and ${DIVIDES_DEAL}
      order by c.sort_order, c.id`,
    { prepared: true },
  );
