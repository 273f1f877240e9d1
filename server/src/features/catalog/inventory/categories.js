import { conflict, invalidFields, notFound } from '@lukluk/domain/api/problem';
import { childrenOf, MAX_CATEGORIES, takenNames } from '@lukluk/domain/catalog/categoryTree';
import sql from 'sql-template-tag';
import { insertion } from '../../../plumbing/db/fragments.js';
import { lockByName } from '../../../plumbing/db/locks.js';
import { versionedChanges } from '../../../plumbing/db/versions.js';
import { readCountedCategories } from '../categories.js';
import { explainRefusal, fieldConflict, UNKNOWN_CATEGORY } from './refusals.js';

const ALL = sql`true`;

/** Changes to one shop's tree take turns, until the end of the transaction. */
export const lockCategories = (tx, businessId) => lockByName(tx, 'categories', businessId);

const changeTree = (db, businessId, change) =>
  db
    .transaction(async (tx) => {
      await lockCategories(tx, businessId);
      return change(tx);
    })
    .catch(explainRefusal);

export const readOwnCategories = async (db, businessId, showing = ALL) =>
  (await readCountedCategories(db, businessId, { showing, counting: ALL })).items;

async function readOwnCategory(db, { businessId, categoryId }) {
  const [category] = await readOwnCategories(db, businessId, sql`c.id = ${categoryId}`);
  if (!category) throw notFound('category');
  return category;
}

export const readTree = (tx, businessId) =>
  tx.rows(
    sql`select id, parent_id, name_en, name_fr from categories where business_id = ${businessId}`,
  );

// This is no constraint, since shops have twins from before the rule, and may go on editing them.
function refuseTwin(tree, changes, before) {
  const [field] = takenNames(tree, { parentId: null, ...before, ...changes }, before);
  if (field)
    throw fieldConflict(field, 'category_name_taken', 'A category there already has this name.');
}

export async function createCategory(tx, businessId, fields) {
  await lockCategories(tx, businessId);
  const tree = await readTree(tx, businessId);
  if (tree.length >= MAX_CATEGORIES) {
    const message = `A shop can have ${MAX_CATEGORIES} categories.`;
    throw conflict('too_many_categories', message, { max: MAX_CATEGORIES });
  }
  refuseTwin(tree, fields);
  const { id } = await tx
    .row(sql`insert into categories ${insertion({ ...fields, businessId })} returning id`)
    .catch(explainRefusal);
  return readOwnCategory(tx, { businessId, categoryId: id });
}

export const updateCategory = (db, ids, changes) =>
  changeTree(db, ids.businessId, async (tx) => {
    const current = await readOwnCategory(tx, ids);
    const edit = versionedChanges(current, changes);
    refuseTwin(await readTree(tx, ids.businessId), changes, current);
    await tx.rows(sql`update categories set ${edit} where id = ${current.id}`);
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

/** Moves a category's products and subcategories into another, or with null to the top level. */
async function emptyInto(tx, { businessId, categoryId }, targetId, now) {
  const others = (await readTree(tx, businessId)).filter(({ id }) => id !== categoryId);
  if (targetId && !others.some(({ id }) => id === targetId)) {
    throw invalidFields({ moveTo: UNKNOWN_CATEGORY });
  }
  for (const child of childrenOf(others, categoryId))
    refuseTwin(others, { parentId: targetId }, child);
  // What the category was hiding must not go public because it is deleted.
  const { wouldAppear } = await tx.row(sql`
    select exists (select from categories where id = ${categoryId} and not listed)
      and not exists (select from categories where id = ${targetId} and not listed) as would_appear`);
  const visibility = sql`visible = visible and ${!wouldAppear}`;
  await tx.rows(sql`
    update categories set parent_id = ${targetId}, ${visibility}, version = version + 1
    where business_id = ${businessId} and parent_id = ${categoryId}`);
  await tx.rows(sql`
    update products
    set category_id = ${targetId}, ${visibility}, version = version + 1, updated_at = ${now}
    where business_id = ${businessId} and category_id = ${categoryId}`);
  if (!targetId) return;
  // A price list that still names it means the other.
  await tx.rows(sql`call note_former_paths(${categoryId})`);
  await tx.rows(sql`
    update former_category_paths set category_id = ${targetId} where category_id = ${categoryId}`);
}

export const deleteCategory = (db, { businessId, categoryId }, { moveTo }, now) =>
  changeTree(db, businessId, async (tx) => {
    if (moveTo)
      await emptyInto(tx, { businessId, categoryId }, moveTo === 'none' ? null : moveTo, now);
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
