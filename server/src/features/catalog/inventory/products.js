import { notFound } from '@lukluk/domain/api/problem';
import sql, { empty } from 'sql-template-tag';
import { insertion } from '../../../plumbing/db/fragments.js';
import { versionedChanges } from '../../../plumbing/db/versions.js';
import { productIsListed } from '../listing.js';
import { explainRefusal } from './refusals.js';

export const ownProductColumns = sql`
  p.id, p.business_id, p.category_id, p.name_en, p.name_fr, p.desc_en, p.desc_fr, p.price_vt, p.sku,
  p.stock, p.visible, p.image_urls, p.translation_status, p.version, p.updated_at,
  ${productIsListed('p')} as listed`;

const isProduct = ({ businessId, productId }) =>
  sql`p.id = ${productId} and p.business_id = ${businessId}`;

export async function readOwnProduct(db, ids, { lock = false } = {}) {
  const product = await db.row(sql`
    select ${ownProductColumns} from products p where ${isProduct(ids)}
    ${lock ? sql`for no key update` : empty}`);
  if (!product) throw notFound('product');
  return product;
}

export const createProduct = (tx, businessId, fields, now) =>
  tx
    .row(
      sql`
        insert into products as p ${insertion({ ...fields, businessId, updatedAt: now })}
        returning ${ownProductColumns}`,
    )
    .catch(explainRefusal);

export const updateProduct = (db, ids, changes, now) =>
  db
    .transaction(async (tx) => {
      const current = await readOwnProduct(tx, ids, { lock: true });
      return tx.row(sql`
        update products p set ${versionedChanges(current, { ...changes, updatedAt: now })}
        where ${isProduct(ids)} returning ${ownProductColumns}`);
    })
    .catch(explainRefusal);

export const deleteProduct = (db, ids) =>
  db.transaction(async (tx) => {
    const deleted = await tx.row(sql`delete from products p where ${isProduct(ids)} returning id`);
    if (!deleted) throw notFound('product');
  });
