// Runs in the worker pool: a workbook or a large catalog takes a while to read.
import { tooLarge } from '@lukluk/domain/api/problem';
import { MAX_DEAL_PRODUCTS } from '@lukluk/domain/deals/planner/inputs';
import { kindOfHeading, readLines } from '@lukluk/domain/deals/specials/readLines';
import { settleLines } from '@lukluk/domain/deals/specials/settleLines';
import sql from 'sql-template-tag';
import { readSheets } from '../../../plumbing/tables/readSheets.js';
import { withDatabase } from '../../../plumbing/workers/withDatabase.js';

const isShown = ({ isHidden }) => !isHidden;

export const readSpecialsList = withDatabase(async (db, { businessId, bytes, encoding }) => {
  const { sheets } = await readSheets(bytes, { encoding, isHeading: kindOfHeading });
  const tables = sheets.filter(isShown).map(({ rows }) => rows.filter(isShown));
  const lines = tables.flatMap(readLines);
  if (lines.length > MAX_DEAL_PRODUCTS) {
    const max = MAX_DEAL_PRODUCTS;
    throw tooLarge('too_many_specials', `A list can have ${max} specials.`, { max });
  }
  const products = await db.rows(sql`
    select id, sku, name_en, name_fr, price_vt from products where business_id = ${businessId}
    order by id`);
  return { lines, outcomes: settleLines(lines, products) };
});
