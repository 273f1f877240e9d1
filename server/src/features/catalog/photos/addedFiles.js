import { conflict } from '@lukluk/domain/api/problem';
import { MAX_PRODUCT_PICTURES } from '@lukluk/domain/catalog/inventory/inputs';
import sql from 'sql-template-tag';
import { insertion } from '../../../plumbing/db/fragments.js';
import { recordIn, resumeChange } from '../../changes/recording.js';
import { changeProduct, readOwnProduct } from '../inventory/products.js';

/** The products that still have a photo from one of these files, each with its `fileKey`. */
export const findAddedFiles = (db, businessId, fileKeys) =>
  db.rows(sql`
    select f.file_key, p.id, p.sku, p.name_en, p.name_fr, p.image_urls
    from photo_files f join products p on p.id = f.product_id and f.url = any (p.image_urls)
    where f.business_id = ${businessId} and f.file_key = any (${fileKeys}) order by p.id`);

/** Puts a stored picture after a product's others, unless it is among them. */
async function appendPicture(tx, ids, { url, fileKey }, now) {
  const product = await readOwnProduct(tx, ids, { lock: true });
  if (fileKey) {
    // Another device shrinks the same file to other bytes.
    const holders = await findAddedFiles(tx, ids.businessId, [fileKey]);
    if (holders.some(({ id }) => id === product.id)) return product;
    await tx.rows(sql`
      insert into photo_files ${insertion({ ...ids, fileKey, url })}
      on conflict (business_id, file_key, product_id) do update set url = excluded.url`);
  }
  if (product.imageUrls.includes(url)) return product;
  if (product.imageUrls.length >= MAX_PRODUCT_PICTURES) {
    const message = `A product can have ${MAX_PRODUCT_PICTURES} photos.`;
    throw conflict('too_many_photos', message, { max: MAX_PRODUCT_PICTURES });
  }
  return changeProduct(tx, product, { imageUrls: [...product.imageUrls, url] }, now);
}

export const addPhoto = (db, ids, { batch, ...photo }, { userId, now }) =>
  db.transaction(async (tx) => {
    const append = () => appendPicture(tx, ids, photo, now);
    if (!batch) return append();
    const change = { businessId: ids.businessId, userId, kind: 'photos', details: { batch }, now };
    const changeId = await resumeChange(tx, change);
    return { ...(await recordIn(tx, changeId, append)), changeId };
  });
