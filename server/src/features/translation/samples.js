import { conflict, Problem } from '@lukluk/domain/api/problem';
import { SAMPLE_SIZE } from '@lukluk/domain/translation/jobs';
import sortBy from 'lodash/sortBy.js';
import sql, { join } from 'sql-template-tag';
import { MODEL_MISSING, TRANSLATOR_FAILED } from './failures.js';
import { TABLES, textsInScope } from './texts.js';
import { readWording } from './wording.js';

// Longer descriptions are slow to translate, and are taken only where there is nothing else.
const SHORT_TEXT = 200;

/** From all over the catalog, and the same ones each time, so that a new brand shows its effect. */
async function pickSources(db, choice) {
  const texts = TABLES.map((table) => sql`select source from ${textsInScope(choice, table)}`);
  const rows = await db.rows(sql`
    select source from (${join(texts, ' union ')}) texts
    order by length(source) > ${SHORT_TEXT}, hashtext(source) limit ${SAMPLE_SIZE}`);
  return sortBy(
    rows.map(({ source }) => source),
    'length',
  );
}

/** What a job of `{ businessId, direction, scope }` would make of a few texts. Nothing is saved. */
export async function translateSamples(services, choice, signal) {
  const { db, translator, translateInTurn, logger } = services;
  if (!translator.hasModel(choice.direction)) {
    throw conflict(MODEL_MISSING.code, MODEL_MISSING.message);
  }
  const texts = await pickSources(db, choice);
  if (texts.length === 0) return [];
  const wording = await readWording(db, choice, texts);
  const translations = await translateInTurn({ ...choice, texts, wording, signal }).catch((err) => {
    if (err instanceof Problem) throw err;
    if (!signal.aborted) logger.warn({ err }, 'translation failed');
    throw conflict(TRANSLATOR_FAILED.code, TRANSLATOR_FAILED.message);
  });
  return texts.map((source, index) => ({ source, translation: translations[index] }));
}
