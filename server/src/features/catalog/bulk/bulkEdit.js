import { accessDenied, conflict } from '@lukluk/domain/api/problem';
import { mayChange } from '@lukluk/domain/changes/kinds';
import difference from 'lodash/difference.js';
import sql, { empty, raw } from 'sql-template-tag';
import { recordChange } from '../../changes/recording.js';
import { findOwnProductIds } from '../inventory/productFilters.js';
import { productIsSwitchedOn } from '../listing.js';
import { EFFECTS } from './edits.js';

const SAMPLES = 5;

export async function findSelectedIds(services, businessId, { ids, matching, exceptIds }) {
  return difference(ids ?? (await findOwnProductIds(services, businessId, matching)), exceptIds);
}

/** The preview of an edit, with the `ids` that it takes and its `effect`. */
async function planEdit(tx, { membership, selectedIds, edit, now }, locking) {
  const { businessId, role } = membership;
  if (!mayChange(role, edit.kind)) throw accessDenied();
  const effect = await EFFECTS[edit.kind]({ tx, businessId, now }, edit);
  const after = (column) => sql`${effect.after[column] ?? raw(`p.${column}`)} as ${raw(column)}`;

  const plan = await tx.row(sql`
    with selected as materialized (
      select p.id, p.name_en, p.name_fr, p.price_vt as from_vt, after.price_vt as to_vt,
        ${effect.leftOutAs} as left_out_as,
        ${productIsSwitchedOn('p')} as is_listed, ${productIsSwitchedOn('after')} as will_be_listed,
        after.visible and not p.visible as is_switched_on
      from products p,
        lateral (select ${after('price_vt')}, ${after('visible')}, ${after('category_id')}, p.business_id) after
      where p.business_id = ${businessId} and p.id = any (${selectedIds}) order by p.id ${locking}
    ), taken as (select * from selected where left_out_as is null)
    select count(*)::int, coalesce(array_agg(id), '{}')::text as ids,
      md5(coalesce(string_agg(concat_ws(' ', id, from_vt, to_vt), ',' order by id), '')) as fingerprint,
      json_build_object(
        'appear', count(*) filter (where will_be_listed and not is_listed),
        'disappear', count(*) filter (where is_listed and not will_be_listed),
        'stayHidden', count(*) filter (where is_switched_on and not will_be_listed)
      ) as for_shoppers,
      array(
        select json_build_object(
          'id', id::text, 'nameEn', name_en, 'nameFr', name_fr, 'fromVt', from_vt, 'toVt', to_vt)
        from (select * from taken order by id limit ${SAMPLES}) first
      ) as samples,
      (
        select json_build_object(
          'unchanged', count(*) filter (where left_out_as = 'unchanged'),
          'onRequest', count(*) filter (where left_out_as = 'onRequest'),
          'outOfRange', count(*) filter (where left_out_as = 'outOfRange'))
        from selected
      ) as left_out
    from taken`);
  await effect.check?.(plan.count);
  return { ...plan, effect };
}

export const previewEdit = (db, asked) => db.transaction((tx) => planEdit(tx, asked, empty));

export async function applyEdit(tx, asked) {
  const { ids, effect, fingerprint } = await planEdit(tx, asked, sql`for no key update of p`);
  if (fingerprint !== asked.fingerprint) {
    throw conflict('preview_outdated', 'These products have changed since the preview.');
  }
  const { membership, edit, now } = asked;
  const change = { ...membership, kind: edit.kind, details: effect.details, now };
  return recordChange(tx, change, () => effect.write(ids));
}
