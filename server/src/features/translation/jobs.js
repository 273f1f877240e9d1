import { conflict, notFound } from '@lukluk/domain/api/problem';
import { BATCH_SIZE, hasFailures, isActive } from '@lukluk/domain/translation/jobs';
import chunk from 'lodash/chunk.js';
import range from 'lodash/range.js';
import sql, { bulk } from 'sql-template-tag';
import { assignments, insertion, jsonb } from '../../plumbing/db/fragments.js';
import { newestFirst, toPageById } from '../../plumbing/db/paging.js';
import { queueJob } from '../../plumbing/jobs/queue.js';
import { startChange } from '../changes/recording.js';
import { NOTHING_TRANSLATED } from './failures.js';
import { idsToTranslate } from './texts.js';

// As the API sends them. Like Recent changes, a job shows no change that has written nothing.
const SELECT_JOBS = sql`
  select id, business_id, direction, scope, status, total_batches, done_batches, failed_product_ids,
    failed_name_count, failure,
    (select change_id from changed_rows where change_id = job.change_id order by table_name limit 1),
    exists (select from catalog_changes where id = job.change_id and undone_at is not null) as undone
  from translation_jobs job`;

export async function findJob(db, jobId) {
  const job = await db.row(sql`${SELECT_JOBS} where id = ${jobId}`);
  if (!job) throw notFound('translation job');
  return job;
}

/** The stored row, or undefined if its shop has been deleted. */
export const lockJob = (tx, jobId) =>
  tx.row(sql`select * from translation_jobs where id = ${jobId} for update`);

const updateJob = (tx, job, changes) =>
  tx.rows(sql`update translation_jobs set ${assignments(changes)} where id = ${job.id}`);

const endingOf = (job) =>
  hasFailures(job) && !job.hasTranslated
    ? { status: 'failed', failure: jsonb(NOTHING_TRANSLATED) }
    : { status: 'done' };

/** Queues the next batch behind other shops' batches, so that shops take turns. */
export async function advanceJob(tx, job, progress) {
  const advanced = { ...job, ...progress };
  const isOver = advanced.doneBatches === advanced.totalBatches;
  if (!isOver)
    await queueJob(tx, 'translateBatch', { jobId: job.id, number: advanced.doneBatches });
  await updateJob(tx, job, { ...progress, ...(isOver && endingOf(advanced)) });
}

/** Batches are counted in products, if there are any. Categories and groups ride along, spread evenly. */
function planBatches(productIds, categoryIds, groupIds) {
  const count = Math.ceil((productIds.length || categoryIds.length + groupIds.length) / BATCH_SIZE);
  const spread = (ids) => chunk(ids, Math.ceil(ids.length / count));
  const shares = [chunk(productIds, BATCH_SIZE), spread(categoryIds), spread(groupIds)];
  return range(count).map((number) => [number, ...shares.map((share) => share[number] ?? [])]);
}

/**
 * Starts a job over a shop's catalog or, for a retry, over `onlyProductIds` of it. It only reads the
 * catalog, so it holds up no edit.
 */
export async function startJob(
  tx,
  { businessId, direction, scope },
  { onlyProductIds, ...author },
) {
  const details = { direction };
  const changeId = await startChange(tx, { ...author, businessId, kind: 'translation', details });
  const job = await tx.row(sql`
    insert into translation_jobs ${insertion({ businessId, direction, scope, changeId })}
    on conflict do nothing returning *`);
  if (!job) throw conflict('translation_running', 'This catalog is already being translated.');

  const ofNames = onlyProductIds ? { ...job, scope: 'missing' } : job;
  const batches = planBatches(
    await idsToTranslate(tx, job, 'products', onlyProductIds),
    await idsToTranslate(tx, ofNames, 'categories'),
    await idsToTranslate(tx, ofNames, 'product_groups'),
  );
  if (batches.length > 0) {
    await tx.rows(sql`
      insert into translation_batches (job_id, number, product_ids, category_ids, group_ids)
      values ${bulk(batches.map((batch) => [job.id, ...batch]))}`);
  }
  await advanceJob(tx, job, { totalBatches: batches.length });
  return findJob(tx, job.id);
}

/** Ends a job early. What it has saved stays; a job that has already ended is left as it is. */
export async function endJob(tx, jobId, status, failure) {
  const job = await lockJob(tx, jobId);
  if (!isActive(job)) return;
  await tx.rows(sql`delete from translation_batches where job_id = ${jobId}`);
  await updateJob(tx, job, { status, failure: jsonb(failure) });
}

const readPage = async (db, selection, page) =>
  toPageById(await db.rows(sql`${selection} ${newestFirst('id', page)}`), page);

export const jobsOfShop = (db, businessId, page) =>
  readPage(db, sql`${SELECT_JOBS} where business_id = ${businessId}`, page);

export const failedProductsOf = (db, job, page) =>
  readPage(
    db,
    sql`select id, name_en, name_fr from products where id = any(${job.failedProductIds})`,
    page,
  );
