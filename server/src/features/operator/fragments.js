import { fold } from '@lukluk/domain/text/fold';
import sql from 'sql-template-tag';

/** Whether each word of `text` is somewhere in `columns`. */
export const holdsText = (columns, text = '') => sql`not exists (
  select from unnest(${fold(text).match(/\S+/g) ?? []}::text[]) word
  where strpos(fold_text(concat_ws(' ', ${columns})), word) = 0)`;

export const personJson = (userId) => sql`(
  select json_build_object(
    'id', id::text, 'name', name, 'email', email, 'phone', phone, 'suspended', suspended)
  from users where id = ${userId})`;

/** Of a shop `b`. */
export const SHOP_NAME_JSON = sql`json_build_object('id', b.id::text, 'name', b.name)`;
