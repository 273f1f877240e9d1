// Every column that keeps a picture from being removed. A test fails for one that is left out.
import sql, { join, raw } from 'sql-template-tag';

/** Where shops show pictures. A deleted shop's rows stay for as long as it can be brought back. */
const ON_SHOW = [
  { table: 'businesses', column: 'logo_url', shop: 'id' },
  { table: 'businesses', column: 'cover_url', shop: 'id' },
  { table: 'categories', column: 'image_url', shop: 'business_id' },
  { table: 'deals', column: 'image_url', shop: 'business_id' },
  { table: 'products', column: 'image_urls', shop: 'business_id', isList: true },
];

/** Stored documents, and changes that can be undone. */
const ON_RECORD = [
  { table: 'quote_requests', column: 'shop' },
  { table: 'quote_request_lines', column: 'image_url' },
  { table: 'quotation_lines', column: 'image_url' },
  { table: 'comparisons', column: 'rows' },
  { table: 'changed_rows', column: 'before' },
  { table: 'changed_rows', column: 'after' },
];

export const PICTURE_USES = [...ON_SHOW, ...ON_RECORD];

/** The `name` of each picture in use, with a shop that shows it. Text, lists and JSON read alike. */
export const USED_PICTURES = sql`
  select name, min(business_id) as business_id from (${join(
    PICTURE_USES.map(({ table, column, shop = 'null::bigint' }) =>
      raw(`
        select left(piece, 32) as name, ${shop} as business_id
        from ${table} t, unnest((string_to_array(t.${column}::text, '/media/'))[2:]) piece`),
    ),
    ' union all ',
  )}) uses group by name`;

/** The addresses of a shop's pictures, other than those of its products. */
export async function readShopPictures(db, shopId) {
  const selects = ON_SHOW.filter(({ isList }) => !isList).map(
    ({ table, column, shop }) =>
      sql`select ${raw(column)} as url from ${raw(table)} where ${raw(shop)} = ${shopId}`,
  );
  const rows = await db.rows(join(selects, ' union all '));
  return [...new Set(rows.flatMap(({ url }) => url ?? []))];
}

/** Takes a picture off all that shows it, and gives the ids of the shops that did. */
export async function takeOffShow(tx, url) {
  const shopIds = [];
  for (const { table, column, shop, isList } of ON_SHOW) {
    const held = raw(column);
    const [without, shows] = isList
      ? [sql`array_remove(${held}, ${url})`, sql`${url} = any (${held})`]
      : [sql`null`, sql`${url} = ${held}`];
    const rows = await tx.rows(sql`
      update ${raw(table)} set ${held} = ${without}, version = version + 1
      where ${shows} returning ${raw(shop)} as id`);
    shopIds.push(...new Set(rows.map(({ id }) => id)));
  }
  return shopIds;
}
