import { photoMatcher } from '@lukluk/domain/catalog/photos/matching';
import keyBy from 'lodash/keyBy.js';
import sql from 'sql-template-tag';
import { findAddedFiles } from './addedFiles.js';

/** Variants share their photos, so a group stands for its first one. */
const readNames = (db, businessId) =>
  db.rows(sql`
    select id, sku, name_en, name_fr, false as is_group from products
    where business_id = ${businessId}
    union all
    select min(p.id), null, g.name_en, g.name_fr, true
    from product_groups g join products p on p.group_id = g.id
    where g.business_id = ${businessId} group by g.id
    order by is_group desc, id`);

async function matchByName(db, businessId, files) {
  const matcher = photoMatcher(files);
  for (const named of await readNames(db, businessId)) matcher.consider(named);
  return matcher.matches();
}

export async function matchPhotos(db, businessId, files) {
  const matches = await matchByName(db, businessId, files);
  const ids = matches
    .flatMap(({ product, candidates }) => product ?? candidates)
    .map(({ id }) => id);
  const pictures = keyBy(
    await db.rows(sql`select id, image_urls from products where id = any (${ids})`),
    'id',
  );
  const withPictures = (named) => ({ imageUrls: [], ...named, ...pictures[named.id] });
  const fileKeys = files.flatMap(({ fileKey }) => fileKey ?? []);
  const added = await findAddedFiles(db, businessId, fileKeys);

  return matches.map(({ product, candidates, isByFolder }, at) => {
    const holders = added.filter(({ fileKey }) => fileKey === files[at].fileKey);
    // It may have been placed by hand. But "1.jpg" in another product's folder is another file.
    const holder = holders.find(({ id }) => id === product?.id) ?? (!isByFolder && holders[0]);
    if (holder) return { product: holder, candidates: [], isAdded: true };
    return {
      product: product && withPictures(product),
      candidates: candidates.map(withPictures),
      isAdded: false,
    };
  });
}
