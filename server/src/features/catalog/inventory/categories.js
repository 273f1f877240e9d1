import { conflict, notFound } from '@lukluk/domain/api/problem';
import { MAX_CATEGORIES } from '@lukluk/domain/catalog/categoryTree';
import sql from 'sql-template-tag';
import { insertion } from '../../../plumbing/db/fragments.js';
import { versionedChanges } from '../../../plumbing/db/versions.js';
import { selectCountedCategories } from '../categories.js';
import { explainRefusal } from './refusals.js';

const ALL = sql`true`;

/** Changes to one shop's tree take turns, until the end of the transaction. */
export const lockCategories = (tx, businessId) =>
  tx.rows(sql`select pg_advisory_xact_lock(hashtextextended('categories', ${businessId}))`);

const changeTree = (db, businessId, change) =>
  db
    .transaction(async (tx) => {
      await lockCategories(tx, businessId);
      return change(tx);
    })
    .catch(explainRefusal);

export const readOwnCategories = (db, businessId) =>
  db.rows(selectCountedCategories(businessId, { which: ALL, counting: ALL }));

async function readOwnCategory(db, { businessId, categoryId }) {
  const which = sql`c.id = ${categoryId}`;
  const category = await db.row(selectCountedCategories(businessId, { which, counting: ALL }));
  if (!category) throw notFound('category');
  return category;
}

export async function createCategory(tx, businessId, fields) {
  await lockCategories(tx, businessId);
  const { count } = await tx.row(
    sql`select count(*)::int from categories where business_id = ${businessId}`,
  );
  if (count >= MAX_CATEGORIES) {
    const message = `A shop can have ${MAX_CATEGORIES} categories.`;
    throw conflict('too_many_categories', message, { max: MAX_CATEGORIES });
  }
  const { id } = await tx
    .row(sql`insert into categories ${insertion({ ...fields, businessId })} returning id`)
    .catch(explainRefusal);
  return readOwnCategory(tx, { businessId, categoryId: id });
}

export const updateCategory = (db, ids, changes) =>
  changeTree(db, ids.businessId, async (tx) => {
    const current = await readOwnCategory(tx, ids);
    await tx.rows(
      sql`update categories set ${versionedChanges(current, changes)} where id = ${current.id}`,
    );
    return readOwnCategory(tx, ids);
  });

export const orderCategories = (db, businessId, categoryIds) =>
  changeTree(db, businessId, async (tx) => {
    const ordered = await tx.rows(sql`
      update categories c
      set sort_order = given.place, version = version + (sort_order <> given.place)::int
      from unnest(${categoryIds}::bigint[]) with ordinality given (id, place)
      where c.id = given.id and c.business_id = ${businessId} returning c.id`);
    if (ordered.length < new Set(categoryIds).size) throw notFound('category');
    return readOwnCategories(tx, businessId);
  });

export const deleteCategory = (db, { businessId, categoryId }) =>
  changeTree(db, businessId, async (tx) => {
    const deleted = await tx
      .row(
        sql`delete from categories where id = ${categoryId} and business_id = ${businessId} returning id`,
      )
      .catch((error) => {
        if (!['products_category', 'categories_parent'].includes(error.constraint)) throw error;
        throw conflict('category_not_empty', 'Only an empty category can be deleted.');
      });
    if (!deleted) throw notFound('category');
  });
