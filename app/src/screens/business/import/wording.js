import { dotted } from '@lukluk/domain/catalog/wording';

/** "Axe · Saw · Rope and 497 more" */
export function firstFew(t, { names, count = names.length }, most = 3) {
  const first = dotted(...names.slice(0, most));
  return count > most ? `${first} ${t('rows.andMore', { count: count - most })}` : first;
}

export const fieldName = (t, field) => t([`fields.${field}`, `inventory:fields.${field}`]);

export const rowName = (t, { sheet, row }) =>
  t(sheet ? 'rows.inSheet' : 'rows.row', { sheet, row });
