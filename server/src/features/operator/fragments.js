import sql from 'sql-template-tag';

export const personJson = (userId) => sql`(
  select json_build_object(
    'id', id::text, 'name', name, 'email', email, 'phone', phone, 'suspended', suspended)
  from users where id = ${userId})`;

/** Of a shop `b`. */
export const SHOP_NAME_JSON = sql`json_build_object('id', b.id::text, 'name', b.name)`;
