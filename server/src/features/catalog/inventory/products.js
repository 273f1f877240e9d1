import { notFound } from '@lukluk/domain/api/problem';
import sql, { empty } from 'sql-template-tag';
import { insertion } from '../../../plumbing/db/fragments.js';
import { versionedChanges } from '../../../plumbing/db/versions.js';
import { machineFieldsOf, PRODUCT_TEXTS } from '../../translation/marks.js';
import { productIsSwitchedOn } from '../listing.js';
import { COMMON_COLUMNS } from '../products.js';
import { explainRefusal, fieldConflict } from './refusals.js';

export const ownProductColumns = sql`
  ${COMMON_COLUMNS}, p.desc_en, p.desc_fr, p.visible, p.hidden_by_operator, p.translation_status, p.version, p.updated_at,
  ${productIsSwitchedOn('p')} as listed, ${machineFieldsOf('p', PRODUCT_TEXTS)}`;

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

/** Edits `current`, which the caller has locked. */
export async function changeProduct(tx, current, changes, now) {
  if (changes.visible && current.hiddenByOperator) {
    throw fieldConflict('visible', 'hidden_by_operator', 'The operator has hidden this product.');
  }
  const edit = versionedChanges(current, { ...changes, updatedAt: now });
  await tx.rows(sql`update products set ${edit} where id = ${current.id}`).catch(explainRefusal);
  // `returning` would give its group as it was before the triggers ran.
  return readOwnProduct(tx, { businessId: current.businessId, productId: current.id });
}

export const updateProduct = (db, ids, changes, now) =>
  db.transaction(async (tx) =>
    changeProduct(tx, await readOwnProduct(tx, ids, { lock: true }), changes, now),
  );

export const deleteProduct = (db, ids) =>
  db.transaction(async (tx) => {
    const deleted = await tx.row(sql`delete from products p where ${isProduct(ids)} returning id`);
    if (!deleted) throw notFound('product');
  });
