import sql from 'sql-template-tag';

/** Adds "Hammer 1", "Hammer 2" and so on, faster than the API would. */
export const addHammers = (db, shop, count) =>
  db.rows(sql`
    insert into products (business_id, name_en, price_vt, stock)
    select ${shop.id}, 'Hammer ' || number, 1000, 5 from generate_series(1, ${count}) number`);
