// Saves a batch against its rows as they stand now. A translation that someone typed meanwhile is
// kept; a source that they changed has no translation, and so fails.
import { takenNames } from '@lukluk/domain/catalog/categoryTree';
import { languagesOf } from '@lukluk/domain/translation/jobs';
import camelCase from 'lodash/camelCase.js';
import groupBy from 'lodash/groupBy.js';
import partition from 'lodash/partition.js';
import sql from 'sql-template-tag';
import { lockCategories, readTree } from '../catalog/inventory/categories.js';
import { lockGroups } from '../catalog/variants/groups.js';
import { recordIn } from '../changes/recording.js';
import { asStored, markFailed, readTexts, saveTexts } from './texts.js';

async function lockUntouched(tx, job, table, textsAtStart) {
  const keyOf = ({ id, field }) => `${id} ${field}`;
  const targetsAtStart = new Map(textsAtStart.map((text) => [keyOf(text), text.target]));
  const ids = textsAtStart.map(({ id }) => id);
  const current = await readTexts(tx, job, table, ids, sql`for no key update of item`);
  return current.filter((text) => targetsAtStart.get(keyOf(text)) === text.target);
}

const toRecords = (table, texts, translations) =>
  Object.entries(groupBy(texts, 'id')).map(([id, own]) => ({
    id,
    ...Object.fromEntries(
      own.map(({ field, source }) => [field, asStored(table, field, translations.get(source))]),
    ),
  }));

/** An item is saved with all of its texts, or with none. */
const isWhole = (record) => Object.values(record).every(Boolean);

/** Gives a name to the first category that claims it: "Spades" and "Shovels" are both "Pelles". */
function nameClaims(tree, direction) {
  const field = camelCase(`name ${languagesOf(direction).target}`);
  return ({ id, name }) => {
    const category = tree.find((other) => other.id === id);
    const isFree = takenNames(tree, { ...category, [field]: name }, category).length === 0;
    if (isFree) category[field] = name;
    return isFree;
  };
}

/** `texts` are by table, as the batch read them. Returns the job's counts with this batch in them. */
export async function saveBatch(tx, job, texts, translations) {
  let { hasTranslated } = job;

  async function save(table, isAllowed = () => true) {
    if (texts[table].length === 0) return [];
    const untouched = await lockUntouched(tx, job, table, texts[table]);
    const [saved, failed] = partition(
      toRecords(table, untouched, translations),
      (record) => isWhole(record) && isAllowed(record),
    );
    await saveTexts(tx, job, table, saved);
    hasTranslated ||= saved.length > 0;
    return failed.map(({ id }) => id);
  }

  await lockCategories(tx, job.businessId);
  await lockGroups(tx, job.businessId);
  const tree = await readTree(tx, job.businessId);
  const failed = await recordIn(tx, job.changeId, async () => ({
    categories: await save('categories', nameClaims(tree, job.direction)),
    groups: await save('product_groups'),
    products: await save('products'),
  }));
  await markFailed(tx, failed.products);
  return {
    hasTranslated,
    failedProductIds: [...job.failedProductIds, ...failed.products],
    failedNameCount: job.failedNameCount + failed.categories.length + failed.groups.length,
  };
}
