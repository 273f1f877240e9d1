import chunk from 'lodash/chunk.js';
import sql from 'sql-template-tag';
import { jsonb } from '../../plumbing/db/fragments.js';

// The search index is kept by triggers that cost the least with many rows a statement.
const ROWS_A_STATEMENT = 10_000;

const asTable = (products) => sql`
  jsonb_to_recordset(${jsonb(products)}) as given (
    id bigint, "categoryId" bigint, sku text, "nameEn" text, "nameFr" text, "descEn" text,
    "descFr" text, "priceVt" integer, stock integer, visible boolean, fields text[]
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
    insert into products (business_id, category_id, sku, name_en, name_fr, desc_en, desc_fr,
      price_vt, stock, visible, updated_at)
    select ${businessId}, "categoryId", sku, "nameEn", "nameFr", "descEn", "descFr",
      "priceVt", stock, visible, ${now}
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
      version = p.version + 1,
      updated_at = ${now}
    from ${asTable(changes)} where p.id = given.id`);

/** Writes what `planImport` decided. New products take `defaults` for what their rows leave blank. */
export async function applyPlan(tx, plan, { defaults, ...context }) {
  await insertCategories(tx, context.businessId, plan.newCategories);
  const toRecord = ({ values, category, product }) => ({
    ...values,
    fields: Object.keys(values),
    id: product?.id,
    categoryId: category?.id,
  });
  for (const steps of chunk(plan.updated, ROWS_A_STATEMENT)) {
    await updateProducts(tx, steps.map(toRecord), context);
  }
  for (const steps of chunk(plan.created, ROWS_A_STATEMENT)) {
    const products = steps.map((step) => ({ ...defaults, ...toRecord(step) }));
    await insertProducts(tx, products, context);
  }
}
