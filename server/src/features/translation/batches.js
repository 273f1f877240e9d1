import { ACTIVE_STATUSES } from '@lukluk/domain/translation/jobs';
import groupBy from 'lodash/groupBy.js';
import sql from 'sql-template-tag';
import { advanceJob, endJob } from './jobs.js';
import { fits, readTexts, saveTexts } from './texts.js';

const RETRIES = 2;

const MODEL_MISSING = {
  code: 'model_missing',
  message:
    'The translation model is not on this server. Its operator adds it with "npm run models".',
};

/** A map from each source text to its translation. It is empty when every try failed. */
async function translateWithRetries({ translator, logger }, texts, direction) {
  const sources = [...new Set(texts.map(({ source }) => source))];
  for (let attempt = 0; attempt <= RETRIES; attempt++) {
    try {
      const translations = await translator.translate(sources, direction);
      return new Map(sources.map((source, index) => [source, translations[index]]));
    } catch (err) {
      logger.warn({ err, attempt }, 'translation failed');
    }
  }
  return new Map();
}

/** What to save of each item: all of its texts or, if one has no translation, none. */
function toRecords(table, texts, translations) {
  return Object.entries(groupBy(texts, 'id')).map(([id, own]) => {
    const fields = own.map(({ field, source }) => [field, translations.get(source)]);
    return fields.every(([field, translation]) => fits(table, field, translation))
      ? { id, status: 'done', ...Object.fromEntries(fields) }
      : { id, status: 'failed' };
  });
}

/**
 * Saves a table's share of a batch against its rows as they stand now. A translation that someone
 * typed meanwhile is kept; a source that they changed has no translation, and so fails.
 */
async function saveTranslations(tx, job, table, textsAtStart, translations) {
  const keyOf = ({ id, field }) => `${id} ${field}`;
  const targetsAtStart = new Map(textsAtStart.map((text) => [keyOf(text), text.target]));
  const current = await readTexts(
    tx,
    job,
    table,
    textsAtStart.map(({ id }) => id),
  );
  const untouched = current.filter((text) => targetsAtStart.get(keyOf(text)) === text.target);
  const records = toRecords(table, untouched, translations);
  await saveTexts(tx, job, table, records);
  return records.filter(({ status }) => status === 'failed').map(({ id }) => id);
}

/** Safe to run twice, as it is after a crash: only the run that deletes the batch saves it. */
async function translateBatch(services, { jobId, number }) {
  const { db, translator } = services;
  const thisBatch = sql`job_id = ${jobId} and number = ${number}`;
  const batch = await db.row(sql`
    update translation_jobs set status = 'running' from translation_batches
    where id = job_id and ${thisBatch} and status = any(${ACTIVE_STATUSES})
    returning business_id, direction, scope, product_ids, category_ids`);
  if (!batch) return;
  if (!translator.hasModel(batch.direction)) {
    await endJob(db, jobId, 'failed', MODEL_MISSING);
    return;
  }

  const categories = await readTexts(db, batch, 'categories', batch.categoryIds);
  const products = await readTexts(db, batch, 'products', batch.productIds);
  const texts = [...categories, ...products];
  const translations = await translateWithRetries(services, texts, batch.direction);

  await db.transaction(async (tx) => {
    const job = await tx.row(sql`select * from translation_jobs where id = ${jobId} for update`);
    const isWanted = await tx.row(
      sql`delete from translation_batches where ${thisBatch} returning 1`,
    );
    if (!isWanted) return;
    await saveTranslations(tx, job, 'categories', categories, translations);
    const failedIds = await saveTranslations(tx, job, 'products', products, translations);
    await advanceJob(tx, job, {
      doneBatches: number + 1,
      failedProductIds: [...job.failedProductIds, ...failedIds],
    });
  });
}

export const translationLane = (services) => ({
  concurrency: 1,
  tasks: { translateBatch: (payload) => translateBatch(services, payload) },
});
