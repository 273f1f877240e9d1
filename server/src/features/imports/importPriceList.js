import sql from 'sql-template-tag';
import { replyOnce } from '../../plumbing/db/once.js';
import { lockCategories } from '../catalog/inventory/categories.js';
import { explainRefusal } from '../catalog/inventory/refusals.js';
import { lockGroups } from '../catalog/variants/groups.js';
import { recordIn, startChange } from '../changes/recording.js';
import { markBulkWrite } from '../search/index/changeLog.js';
import { applyPlan } from './applyPlan.js';
import { keepChoices, readEarlierChoices } from './earlierChoices.js';
import { planImport } from './planning/plan.js';
import { fieldsByCodes } from './reading/codeColumn.js';
import { readEntries } from './reading/entries.js';
import { fieldsByLanguage } from './reading/languages.js';
import { readPriceList, tablesRead } from './reading/priceList.js';
import { categoryOfSheet } from './reading/sections.js';
import { describeFile, describePlan, describeSkipped } from './report.js';
import { atOneMoment, knownFrom, readCatalog, readShopSettings } from './storedCatalog.js';

const LARGE_IMPORT = 1000;

function readRows(priceList, known, { shop, fileName, includeRows, skipTotals }) {
  for (const table of priceList.tables.filter(({ isSettled }) => !isSettled)) {
    table.fields = fieldsByLanguage(table, known);
    table.fields = fieldsByCodes(table, known);
    table.isSettled = true;
  }
  const tables = tablesRead(priceList);
  const lists = priceList.tables.filter(({ leftOut }) => !leftOut || leftOut === 'switched_off');
  const workbook = { isAlone: lists.length === 1, otherNames: [shop.name, fileName] };
  const read = (tables.some(({ fault }) => fault) ? [] : tables).map((table) =>
    readEntries(table, {
      known,
      includeRows,
      skipTotals,
      sheetPath: categoryOfSheet(table, workbook),
    }),
  );
  const all = (part) => read.flatMap((rows) => rows[part]);
  return { entries: all('entries'), unread: all('unread'), skipped: all('skipped') };
}

async function planAndReport(tx, priceList, options) {
  const catalog = await readCatalog(tx, options.businessId);
  const rows = readRows(priceList, knownFrom(catalog.products), options);
  const plan = planImport(rows, catalog, options);
  const skipped = describeSkipped(rows.skipped);
  return {
    plan,
    report: { ...describePlan(plan), ...describeFile(priceList), skipped, changeId: null },
  };
}

async function save(tx, priceList, options) {
  const { businessId, userId, fileName, now } = options;
  // This also makes two imports into one shop take turns.
  await lockCategories(tx, businessId);
  await lockGroups(tx, businessId);
  await markBulkWrite(tx, options.bulkWriteId);
  const { plan, report } = await planAndReport(tx, priceList, options);
  const change = { businessId, userId, kind: 'import', details: { fileName }, now };
  const changeId = await startChange(tx, change);
  await recordIn(tx, changeId, () => applyPlan(tx, plan, { ...options, changeId }));
  await keepChoices(tx, priceList, options);
  return { ...report, changeId };
}

/** Imports all valid rows of a file in one transaction, or with `dryRun` only reports on them. */
export async function importPriceList(db, { bytes, attempt, ...given }) {
  const shop = await readShopSettings(db, given.businessId);
  const earlierChoices = await readEarlierChoices(db, given.businessId);
  const priceList = await readPriceList(bytes, given, { shop, earlierChoices });
  const options = { ...given, shop };
  if (options.dryRun || tablesRead(priceList).some(({ fault }) => fault)) {
    return (await atOneMoment(db, (tx) => planAndReport(tx, priceList, options))).report;
  }

  const report = await db
    .transaction((tx) => replyOnce(tx, attempt, () => save(tx, priceList, options)))
    .catch(explainRefusal);
  // Until autovacuum came round, catalog queries would keep their plans for small tables.
  if (report.created >= LARGE_IMPORT) {
    await db.rows(sql`analyze (skip_locked) categories, products, product_index, card_index`);
  }
  return report;
}
