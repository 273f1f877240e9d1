import sql from 'sql-template-tag';
import { replyOnce } from '../../plumbing/db/once.js';
import { lockCategories } from '../catalog/inventory/categories.js';
import { explainRefusal } from '../catalog/inventory/refusals.js';
import { markBulkWrite } from '../search/index/changeLog.js';
import { applyPlan } from './applyPlan.js';
import { EMPTY_PLAN, planImport } from './planning/plan.js';
import { recogniseColumns } from './reading/columns.js';
import { isVisibleByDefault, readEntries } from './reading/entries.js';
import { readTable } from './reading/table.js';
import { rowFault } from './refusals.js';
import { describeColumns, describePlan } from './report.js';
import { readCatalog, readShop } from './storedCatalog.js';

const KEY_FIELDS = ['sku', 'nameEn', 'nameFr'];
const LARGE_IMPORT = 1000;

function chooseColumns({ header }, shop, chosen) {
  const { fields, fault } = chosen ? { fields: chosen } : recogniseColumns(header.cells, shop);
  const hasKey = fields.some((field) => KEY_FIELDS.includes(field));
  return { fields, fault: hasKey ? fault : rowFault('no_key_column') };
}

async function writeEntries(tx, entries, context) {
  // This also makes two imports into one shop take turns.
  await lockCategories(tx, context.businessId);
  await markBulkWrite(tx, context.bulkWriteId);
  const plan = planImport(entries, await readCatalog(tx, context.businessId));
  await applyPlan(tx, plan, context);
  return plan;
}

async function importOnce(db, attempt, write) {
  const report = await db
    .transaction((tx) => replyOnce(tx, attempt, () => write(tx)))
    .catch(explainRefusal);
  // Until autovacuum came round, catalog queries would keep their plans for small tables.
  if (report.created >= LARGE_IMPORT) {
    await db.rows(sql`analyze (skip_locked) categories, products, product_index`);
  }
  return report;
}

/** Imports all valid rows of a file in one transaction, or with `dryRun` only reports on them. */
export async function importPriceList(
  db,
  { businessId, bytes, columns, dryRun, defaultStock, now, attempt, bulkWriteId },
) {
  const table = await readTable(bytes);
  const { fields, fault } = chooseColumns(table, await readShop(db, businessId), columns);
  const reportOn = (plan) => ({
    columns: describeColumns(table, fields),
    needsColumns: Boolean(fault),
    ...describePlan(plan),
  });
  if (fault) return reportOn({ ...EMPTY_PLAN, refused: [{ row: table.header.row || 1, fault }] });

  const entries = readEntries(table.rows, fields);
  if (dryRun) return reportOn(planImport(entries, await readCatalog(db, businessId)));
  const defaults = { stock: defaultStock, visible: isVisibleByDefault(table.rows, fields) };
  const context = { businessId, defaults, now, bulkWriteId };
  return importOnce(db, attempt, async (tx) => reportOn(await writeEntries(tx, entries, context)));
}
