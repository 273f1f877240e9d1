// Triggers keep the marks true for every writer: see the migration that adds them.
import snakeCase from 'lodash/snakeCase.js';
import { raw } from 'sql-template-tag';

export const NAMES = ['nameEn', 'nameFr'];
export const PRODUCT_TEXTS = [...NAMES, 'descEn', 'descFr'];

/** The column `machine_fields`: those of a row's `fields` whose text a machine wrote. */
export function machineFieldsOf(alias, fields) {
  const marked = fields.map(
    (field) => `case when ${alias}.${snakeCase(field)}_mark is not null then '${field}' end`,
  );
  return raw(`array_remove(array[${marked.join(', ')}], null) as machine_fields`);
}
