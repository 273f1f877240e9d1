import chunk from 'lodash/chunk.js';
import partition from 'lodash/partition.js';
import sql from 'sql-template-tag';
import { jsonb } from '../../plumbing/db/fragments.js';
import { saveGroups, storeGroups } from '../catalog/variants/groups.js';
import { GROUP_FIELDS } from './planning/groupPlan.js';

// Triggers cost less with many rows a statement, and memory with few.
const ROWS_A_STATEMENT = 5000;

const asTable = (products) => sql`
  jsonb_to_recordset(${jsonb(products)}) as given (
    id bigint, "categoryId" bigint, sku text, "nameEn" text, "nameFr" text, "descEn" text,
    "descFr" text, "priceVt" integer, stock integer, visible boolean, unit text, featured boolean,
    "groupId" bigint, "optionValues" text[], fields text[]
  )`;

/** Stores categories after their siblings, in the file's order, and gives each its `id`. */
async function insertCategories(tx, businessId, categories) {
  for (const category of categories) {
    const { parent, nameEn, nameFr } = category;
    const { id } = await tx.row(sql`
      insert into categories (business_id, parent_id, name_en, name_fr, sort_order)
      select ${businessId}, ${parent.id}, ${nameEn}, ${nameFr}, coalesce(max(sort_order), 0) + 1
      from categories where business_id = ${businessId} and parent_id is not distinct from ${parent.id}
      returning id`);
    category.id = id;
  }
}

const insertProducts = (tx, products, { businessId, now }) =>
  tx.rows(sql`
    insert into products (id, business_id, category_id, sku, name_en, name_fr, desc_en, desc_fr,
      price_vt, stock, visible, unit, featured, group_id, option_values, updated_at)
    overriding system value
    select id, ${businessId}, "categoryId", sku, "nameEn", "nameFr", "descEn", "descFr",
      "priceVt", stock, visible, unit, featured, "groupId", "optionValues", ${now}
    from ${asTable(products)}`);

const updateProducts = (tx, changes, { now }) =>
  tx.rows(sql`
    update products p set
      category_id = coalesce(given."categoryId", p.category_id),
      sku = coalesce(given.sku, p.sku),
      name_en = coalesce(given."nameEn", p.name_en),
      name_fr = coalesce(given."nameFr", p.name_fr),
      desc_en = coalesce(given."descEn", p.desc_en),
      desc_fr = coalesce(given."descFr", p.desc_fr),
      price_vt = case when 'priceVt' = any (fields) then given."priceVt" else p.price_vt end,
      stock = case when 'stock' = any (fields) then given.stock else p.stock end,
      visible = coalesce(given.visible, p.visible),
      unit = coalesce(given.unit, p.unit),
      featured = coalesce(given.featured, p.featured),
      version = p.version + 1,
      updated_at = ${now}
    from ${asTable(changes)} where p.id = given.id`);

/** New products get their ids first, so that their groups and notes can name them. */
async function reserveIds(tx, steps) {
  const { ids } = await tx.row(sql`
    select array(select nextval('products_id_seq') from generate_series(1, ${steps.length})) as ids`);
  steps.forEach((step, at) => Object.assign(step, { newId: ids[at] }));
}

const idOf = ({ product, newId }) => product?.id ?? newId;

const toRecord = (step) => ({ ...step.values, id: idOf(step), categoryId: step.category?.id });

const toGroup = (group) => ({
  ...group,
  variants: group.variants.map(({ step, optionValues }) => ({
    productId: idOf(step),
    optionValues,
  })),
});

/** By step, the place of each variant in groups that are new, as all their variants are. */
async function startGroups(tx, businessId, groups) {
  const stored = groups.length > 0 ? await storeGroups(tx, businessId, groups) : [];
  return new Map(
    stored.flatMap(({ id: groupId, variants }) =>
      variants.map(({ step, optionValues }) => [step, { groupId, optionValues }]),
    ),
  );
}

function keepNotes(tx, steps, { changeId }) {
  const notes = steps.map((step) => ({ id: idOf(step), said: step.note }));
  return tx.rows(sql`
    insert into last_imported as earlier (product_id, said, change_id)
    select id, said, ${changeId}
    from jsonb_to_recordset(${jsonb(notes)}) as given (id bigint, said jsonb) join products using (id)
    on conflict (product_id) do update
    set said = excluded.said, said_before = earlier.said, change_id = excluded.change_id`);
}

/** Writes what `planImport` decided. */
export async function applyPlan(tx, plan, context) {
  const { businessId, defaultStock, now } = context;
  await insertCategories(tx, businessId, plan.newCategories);

  const editsProduct = ({ values }) =>
    Object.keys(values).some((field) => !GROUP_FIELDS.includes(field));
  for (const steps of chunk(
    [...plan.updated.filter(editsProduct), ...plan.hidden],
    ROWS_A_STATEMENT,
  )) {
    const changes = steps.map((step) => ({ ...toRecord(step), fields: Object.keys(step.values) }));
    await updateProducts(tx, changes, context);
  }

  // A product that is stored in its group is indexed once, and not twice.
  const isAllNew = ({ id, variants }) => !id && variants.every(({ step }) => !step.product);
  const [newGroups, otherGroups] = partition(plan.groups, isAllNew);
  const places = await startGroups(tx, businessId, newGroups);

  const defaults = { stock: defaultStock, visible: true, featured: false };
  for (const steps of chunk(plan.created, ROWS_A_STATEMENT)) {
    await reserveIds(tx, steps);
    await insertProducts(
      tx,
      steps.map((step) => ({ ...defaults, ...toRecord(step), ...places.get(step) })),
      context,
    );
  }

  if (otherGroups.length > 0) await saveGroups(tx, businessId, otherGroups.map(toGroup), now);

  const noted = [plan.created, plan.updated, plan.unchanged, plan.hidden]
    .flat()
    .filter(({ note }) => note);
  for (const steps of chunk(noted, ROWS_A_STATEMENT)) await keepNotes(tx, steps, context);
}
