import { fold } from '@lukluk/domain/text/fold';
import sql from 'sql-template-tag';

/** Whether each word of `text` is somewhere in `columns`, spaces aside: "5kg" is in "Rice 5 kg". */
export const holdsText = (columns, text = '') => sql`not exists (
  select from unnest(${fold(text).match(/\S+/g) ?? []}::text[]) word
  where strpos(replace(fold_text(concat_ws('|', ${columns})), ' ', ''), word) = 0)`;
