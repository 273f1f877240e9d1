// Conditions on `quote_requests r`.
import { otherSide } from '@lukluk/domain/quotes/timeline';
import { fold, wordsOf } from '@lukluk/domain/text/fold';
import compact from 'lodash/compact.js';
import escapeRegExp from 'lodash/escapeRegExp.js';
import sql, { join } from 'sql-template-tag';

const MOST_WORDS = 12;
const FEWEST_PHONE_DIGITS = 4;

/** `stateAt`, as a filter that indexes can serve. */
export function isInState(state, now) {
  if (state === 'quoted') return sql`(state = 'quoted' and ${now} < expires_at)`;
  if (state === 'expired') return sql`(state in ('quoted', 'expired') and expires_at <= ${now})`;
  return sql`state = ${state}`;
}

const IS_MARKABLE = sql`(state = 'accepted' and handed_over_at is null)`;

/** `orderStage`, for each stage. */
export const IS_AT_STAGE = {
  to_prepare: sql`(${IS_MARKABLE} and ready_at is null and not predates_marks)`,
  ready: sql`(${IS_MARKABLE} and ready_at is not null)`,
  handed_over: sql`(state = 'accepted' and handed_over_at is not null)`,
};

/** One side or the other has yet to act. */
export const isUnfinished = (now) =>
  sql`(state = 'submitted' or ${isInState('quoted', now)}
    or ${IS_AT_STAGE.to_prepare} or ${IS_AT_STAGE.ready})`;

/** To follow `from`: the messages of the request that `side` has yet to read. */
export const unreadBy = (side) => sql`
  request_events e where e.request_id = r.id and e.unread and e.side = ${otherSide(side)}`;

/** "Q-1042", "q 1042", "#1042" or "1042". */
function hasReference(typed) {
  const [, number] = /^[q#]?[\s-]*(\d+)$/i.exec(typed) ?? [];
  return number && sql`r.reference = ${`Q-${number}`}`;
}

/** "555 0142", "(+678) 555-0142", "00678 5550142" or "0142". A stored number has no leading zeros. */
function hasPhone(typed) {
  const digits = typed.replace(/[\s()+./-]/g, '');
  if (!/^\d+$/.test(digits) || digits.length < FEWEST_PHONE_DIGITS) return null;
  return sql`strpos(r.phone_text, ${digits.replace(/^0{1,2}(?=\d{7})/, '')}) > 0`;
}

/** A request's `item_text`, from its lines and those of its latest quotation. */
export function itemTextOf(lines) {
  const names = lines.flatMap(({ nameEn, nameFr, sku }) => [nameEn, nameFr, sku]);
  return fold(compact([...new Set(names)]).join(' ')).replaceAll(',', '.');
}

// "Anne" must not find a spanner.
const startOf = (word) => `(?:^|[^${/^\d/.test(word) ? '0-9' : 'a-z'}])${escapeRegExp(word)}`;

/** Each typed word begins a word of the buyer's names, or of the items asked for or offered. */
function hasWords(typed) {
  const words = wordsOf(typed).slice(0, MOST_WORDS);
  const text = sql`(r.buyer_text || ' ' || r.item_text)`;
  // These rule most requests out, at a fraction of the cost of a regular expression.
  const occurs = words.map((word) => sql`strpos(${text}, ${word}) > 0`);
  const begins = sql`${text} ~ all(${words.map(startOf)})`;
  return words.length > 0 && sql`case when ${join(occurs, ' and ')} then ${begins} end`;
}

export function matchesSearch(typed) {
  const ways = compact([hasReference(typed), hasPhone(typed), hasWords(typed)]);
  return sql`(${join([...ways, sql`false`], ' or ')})`;
}
