import sql from 'sql-template-tag';

const DAYS = 30;

/** Made-up counts for "What worked". They are written directly, since the API counts only today. */
export const seedVisits = ({ services: { db, clock } }) =>
  db.rows(sql`
    insert into daily_counts (business_id, kind, day, subject, count)
    select business_id, kind, ${clock.now()}::date - ago, subject, 1 + (id * 7 + ago * ago * 31) % most
    from generate_series(0, ${DAYS - 1}) ago, (
      select id, id as business_id, 'visit' as kind, '' as subject, 53 as most from businesses
      union all select id, id, 'call', '', 3 from businesses
      union all select id, id, 'missed_search', 'solar lamp', 2 from businesses
      union all select id, business_id, 'deal_visit', id::text, 19 from deals
      union all select id, business_id, 'product_view', id::text, 2 + id % 7 from products
    ) counted`);
