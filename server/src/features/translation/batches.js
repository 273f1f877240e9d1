import { ACTIVE_STATUSES } from '@lukluk/domain/translation/jobs';
import sql from 'sql-template-tag';
import { changeStands } from '../changes/recording.js';
import { MODEL_MISSING, TRANSLATOR_FAILED } from './failures.js';
import { advanceJob, endJob, lockJob } from './jobs.js';
import { saveBatch } from './saving.js';
import { TranslatorHangs } from './supervisor.js';
import { readTexts } from './texts.js';
import { readWording } from './wording.js';

const RETRIES = 2;
const CANCEL_POLL_MS = 1000;
// More than the translator takes at once, since a batch may be waiting for its shop's import.
const BATCHES_AT_ONCE = 4;

const isBatch = ({ jobId, number }) => sql`job_id = ${jobId} and number = ${number}`;

/** Runs `work(signal)`, which aborts when the batch is cancelled, on whichever server. */
async function untilCancelled({ db, logger }, batch, work) {
  const cancelled = new AbortController();
  const poll = setInterval(() => {
    db.row(sql`select from translation_batches where ${isBatch(batch)}`).then(
      (isWanted) => isWanted || cancelled.abort(),
      (err) => logger.warn({ err }, 'translation batch not checked'),
    );
  }, CANCEL_POLL_MS);
  return work(cancelled.signal).finally(() => clearInterval(poll));
}

/** A map from each source text to its translation: empty if every try failed, null if all hung. */
async function translateWithRetries({ db, translateInTurn, logger }, batch, texts, signal) {
  if (texts.length === 0) return new Map();
  const { businessId, direction } = batch;
  const wording = await readWording(db, batch, texts);
  const call = { businessId, direction, texts, wording, signal, isBatch: true };
  let hangs = 0;
  for (let attempt = 0; attempt <= RETRIES && !signal.aborted; attempt++) {
    try {
      const translations = await translateInTurn(call);
      return new Map(texts.map((source, index) => [source, translations[index]]));
    } catch (err) {
      if (!signal.aborted) logger.warn({ err, attempt }, 'translation failed');
      if (err instanceof TranslatorHangs) hangs++;
    }
  }
  return hangs > RETRIES ? null : new Map();
}

/** Safe to run twice, as it is after a crash: only the run that deletes the batch saves it. */
async function translateBatch(services, payload, shutdown) {
  const { db, translator } = services;
  const { jobId, number } = payload;
  const batch = await db.row(sql`
    update translation_jobs set status = 'running' from translation_batches batch
    where id = job_id and ${isBatch(payload)} and status = any(${ACTIVE_STATUSES})
    returning business_id, direction, scope, batch.*`);
  if (!batch) return;
  const fail = (failure) => db.transaction((tx) => endJob(tx, jobId, 'failed', failure));
  if (!translator.hasModel(batch.direction)) return fail(MODEL_MISSING);

  const texts = {
    categories: await readTexts(db, batch, 'categories', batch.categoryIds),
    product_groups: await readTexts(db, batch, 'product_groups', batch.groupIds),
    products: await readTexts(db, batch, 'products', batch.productIds),
  };
  const sources = new Set(Object.values(texts).flatMap((own) => own.map(({ source }) => source)));
  const translations = await untilCancelled(services, batch, (cancelled) =>
    translateWithRetries(services, batch, [...sources], AbortSignal.any([cancelled, shutdown])),
  );
  // The queue keeps the batch for the next server.
  shutdown.throwIfAborted();
  // Batch after batch, it would hold a place that other shops wait for.
  if (!translations) return fail(TRANSLATOR_FAILED);

  await db.transaction(async (tx) => {
    const job = await lockJob(tx, jobId);
    const isWanted = await tx.row(
      sql`delete from translation_batches where ${isBatch(batch)} returning 1`,
    );
    if (!isWanted) return;
    if (await changeStands(tx, job.changeId)) {
      const counts = await saveBatch(tx, job, texts, translations);
      await advanceJob(tx, job, { ...counts, doneBatches: number + 1 });
    } else {
      await endJob(tx, jobId, 'cancelled');
    }
  });
}

export const translationLane = (services) => ({
  concurrency: BATCHES_AT_ONCE,
  tasks: {
    translateBatch: (payload, { abortSignal }) => translateBatch(services, payload, abortSignal),
  },
});
