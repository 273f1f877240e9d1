import { fold } from '@lukluk/domain/text/fold';
import sql, { join, raw } from 'sql-template-tag';

const anywhere = (word) => `%${word.replace(/[\\%_]/g, '\\$&')}%`;

/** Whether each word of `text` is somewhere in `columns`, spaces aside: "5kg" is in "Rice 5 kg". */
export function holdsText(columns, text = '') {
  const words = fold(text).match(/\S+/g) ?? [];
  // One by one, since only a text with accents is slow to fold.
  const folded = join(columns.map((column) => sql`fold_text(${raw(column)})`));
  return sql`replace(concat_ws('|', ${folded}), ' ', '') like all (${words.map(anywhere)}::text[])`;
}
