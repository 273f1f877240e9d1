import { conflict, notFound } from '@lukluk/domain/api/problem';
import { BATCH_SIZE, isActive } from '@lukluk/domain/translation/jobs';
import chunk from 'lodash/chunk.js';
import zip from 'lodash/zip.js';
import sql, { bulk, empty } from 'sql-template-tag';
import { assignments, insertion, jsonb } from '../../plumbing/db/fragments.js';
import { newestFirst, toPageById } from '../../plumbing/db/paging.js';
import { queueJob } from '../../plumbing/jobs/queue.js';
import { holdBusiness } from '../businesses/access.js';
import { idsToTranslate } from './texts.js';

export async function findJob(db, jobId, lock = empty) {
  const job = await db.row(sql`select * from translation_jobs where id = ${jobId} ${lock}`);
  if (!job) throw notFound('translation job');
  return job;
}

const updateJob = (tx, job, changes) =>
  tx.row(sql`update translation_jobs set ${assignments(changes)} where id = ${job.id} returning *`);

/** Queues the next batch behind other shops' batches, so that shops take turns. */
export async function advanceJob(tx, job, progress) {
  const { doneBatches, totalBatches } = { ...job, ...progress };
  if (doneBatches === totalBatches) return updateJob(tx, job, { ...progress, status: 'done' });
  await queueJob(tx, 'translateBatch', { jobId: job.id, number: doneBatches });
  return updateJob(tx, job, progress);
}

/** Batches are counted in products. Category names ride along, spread evenly. */
function planBatches(productIds, categoryIds) {
  const productBatches = chunk(productIds, BATCH_SIZE);
  const categoriesEach = Math.ceil(categoryIds.length / Math.max(productBatches.length, 1));
  return zip(productBatches, chunk(categoryIds, categoriesEach));
}

/** Starts a job over a shop's catalog or, for a retry, over `onlyProductIds` of it. */
export async function startJob(tx, { businessId, direction, scope }, onlyProductIds) {
  await holdBusiness(tx, businessId);
  const job = await tx.row(sql`
      insert into translation_jobs ${insertion({ businessId, direction, scope })}
      on conflict do nothing returning *`);
  if (!job) throw conflict('translation_running', 'This catalog is already being translated.');

  const batches = planBatches(
    await idsToTranslate(tx, job, 'products', onlyProductIds),
    await idsToTranslate(tx, onlyProductIds ? { ...job, scope: 'missing' } : job, 'categories'),
  ).map(([products = [], categories = []], number) => [job.id, number, products, categories]);
  if (batches.length > 0) {
    await tx.rows(sql`insert into translation_batches values ${bulk(batches)}`);
  }
  return advanceJob(tx, job, { totalBatches: batches.length });
}

/** Ends a job early. What it has saved stays; a job that has already ended is left as it is. */
export const endJob = (db, jobId, status, failure) =>
  db.transaction(async (tx) => {
    const job = await findJob(tx, jobId, sql`for update`);
    if (!isActive(job)) return job;
    await tx.rows(sql`delete from translation_batches where job_id = ${jobId}`);
    return updateJob(tx, job, { status, failure: jsonb(failure) });
  });

const readPage = async (db, selection, page) =>
  toPageById(await db.rows(sql`${selection} ${newestFirst('id', page)}`), page);

export const jobsOfShop = (db, businessId, page) =>
  readPage(db, sql`select * from translation_jobs where business_id = ${businessId}`, page);

export const failedProductsOf = (db, job, page) =>
  readPage(
    db,
    sql`select id, name_en, name_fr from products where id = any(${job.failedProductIds})`,
    page,
  );
