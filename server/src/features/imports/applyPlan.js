import { PRODUCT_DEFAULTS } from '@lukluk/domain/catalog/inventory/inputs';
import { CELL_FIELDS } from '@lukluk/domain/imports/priceLists';
import chunk from 'lodash/chunk.js';
import partition from 'lodash/partition.js';
import snakeCase from 'lodash/snakeCase.js';
import unzip from 'lodash/unzip.js';
import sql, { raw } from 'sql-template-tag';
import { jsonb } from '../../plumbing/db/fragments.js';
import { saveGroups, storeGroups } from '../catalog/variants/groups.js';
import { GROUP_FIELDS } from './planning/groupPlan.js';

// Triggers cost less with many rows a statement, and memory with few.
const ROWS_A_STATEMENT = 5000;

const COLUMNS = [...CELL_FIELDS, 'categoryId', 'groupId', 'optionValues'].map((field) => [
  field,
  snakeCase(field),
]);

/** Products as `records` by column, and the `columns` that any of them gives, each after a comma. */
function asRecords(products) {
  const given = new Set();
  const records = products.map((product) => {
    const record = { id: product.id };
    for (const [field, column] of COLUMNS) {
      record[column] = product[field];
      if (product[field] !== undefined) given.add(column);
    }
    return record;
  });
  return { records: jsonb(records), columns: raw(['', ...given].join(', ')) };
}

/** New rows get their ids first, so that others can name them. */
async function reserveIds(tx, table, count) {
  const { ids } = await tx.row(sql`
    select array(select nextval(${`${table}_id_seq`}) from generate_series(1, ${count})) as ids`);
  return ids;
}

/** Stores categories after their siblings, in the file's order, and gives each its `id`. */
async function insertCategories(tx, businessId, categories) {
  if (categories.length === 0) return;
  const ids = await reserveIds(tx, 'categories', categories.length);
  categories.forEach((category, at) => Object.assign(category, { id: ids[at] }));
  const rows = categories.map(({ id, parent, nameEn, nameFr }) => [id, parent.id, nameEn, nameFr]);
  const [, parentIds, english, french] = unzip(rows);
  await tx.rows(sql`
    insert into categories (id, business_id, parent_id, name_en, name_fr, sort_order)
    overriding system value
    select id, ${businessId}, parent_id, name_en, name_fr,
      coalesce(last, 0) + row_number() over (partition by parent_id order by id)
    from unnest(${ids}::bigint[], ${parentIds}::bigint[], ${english}::text[], ${french}::text[])
      given (id, parent_id, name_en, name_fr)
    left join (
      select coalesce(parent_id, 0) as parent, max(sort_order) as last
      from categories where business_id = ${businessId} group by 1
    ) siblings on parent = coalesce(parent_id, 0)
    order by id`);
}

function insertProducts(tx, products, { businessId, now }) {
  const { records, columns } = asRecords(products);
  return tx.rows(sql`
    insert into products (id, business_id, updated_at ${columns}) overriding system value
    select id, ${businessId}, ${now} ${columns}
    from jsonb_populate_recordset(null::products, ${records})`);
}

function updateProducts(tx, changes, { now }) {
  const { records, columns } = asRecords(changes);
  return tx.rows(sql`
    update products p
    set (version ${columns}) = (select version + 1 ${columns} from jsonb_populate_record(p, given)),
      updated_at = ${now}
    from jsonb_array_elements(${records}) given where p.id = (given ->> 'id')::bigint`);
}

const idOf = ({ product, newId }) => product?.id ?? newId;

const toProduct = (step) => ({ ...step.values, id: idOf(step), categoryId: step.category?.id });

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
  const edits = [...plan.updated.filter(editsProduct), ...plan.hidden];
  for (const steps of chunk(edits, ROWS_A_STATEMENT)) {
    await updateProducts(tx, steps.map(toProduct), context);
  }

  // A product that is stored in its group is indexed once, and not twice.
  const isAllNew = ({ id, variants }) => !id && variants.every(({ step }) => !step.product);
  const [newGroups, otherGroups] = partition(plan.groups, isAllNew);
  const places = await startGroups(tx, businessId, newGroups);

  const defaults = { ...PRODUCT_DEFAULTS, stock: defaultStock };
  for (const steps of chunk(plan.created, ROWS_A_STATEMENT)) {
    const ids = await reserveIds(tx, 'products', steps.length);
    steps.forEach((step, at) => Object.assign(step, { newId: ids[at] }));
    await insertProducts(
      tx,
      steps.map((step) => ({ ...defaults, ...toProduct(step), ...places.get(step) })),
      context,
    );
  }

  if (otherGroups.length > 0) await saveGroups(tx, businessId, otherGroups.map(toGroup), now);

  const noted = [plan.created, plan.updated, plan.unchanged, plan.hidden]
    .flat()
    .filter(({ note }) => note);
  for (const steps of chunk(noted, ROWS_A_STATEMENT)) await keepNotes(tx, steps, context);
}
