// Makes and changes any number of groups in a few statements.
import { invalidField, invalidFields, notFound } from '@lukluk/domain/api/problem';
import { variantFaults } from '@lukluk/domain/catalog/variants/inputs';
import { standAloneNames } from '@lukluk/domain/catalog/variants/names';
import isEmpty from 'lodash/isEmpty.js';
import keyBy from 'lodash/keyBy.js';
import sql from 'sql-template-tag';
import { jsonb } from '../../../plumbing/db/fragments.js';
import { lockByName } from '../../../plumbing/db/locks.js';
import { machineFieldsOf, NAMES } from '../../translation/marks.js';
import { explainRefusal } from '../inventory/refusals.js';

/**
 * @typedef {object} Group
 * @property {string} [id] none for a new group
 * @property {string | null} [nameEn]
 * @property {string | null} [nameFr]
 * @property {string[]} optionNames
 * @property {{ productId: string, optionValues: string[] }[]} variants all that it is to have
 */

/** Changes to one shop's groups take turns, until the end of the transaction. */
export const lockGroups = (tx, businessId) => lockByName(tx, 'groups', businessId);

/** By id, the products that the groups name, each with the group that it is in until now. */
async function lockVariants(tx, businessId, groups) {
  const ids = groups.flatMap(({ variants }) => variants.map(({ productId }) => productId));
  if (new Set(ids).size < ids.length) {
    throw invalidField('variants', 'product_twice', 'name a product twice');
  }
  const products = await tx.rows(sql`
    select p.id, p.name_en, p.name_fr, p.option_values, ${machineFieldsOf('p', NAMES)},
      json_build_object('nameEn', g.name_en, 'nameFr', g.name_fr) as "group"
    from products p left join product_groups g on g.id = p.group_id
    where p.business_id = ${businessId} and p.id = any (${ids})
    order by p.id for no key update of p`);
  if (products.length < ids.length) {
    throw invalidField('variants', 'unknown_products', 'name a product that is not this shop’s');
  }
  return keyBy(products, 'id');
}

/** Stores groups without their variants, and gives them back, each with its id. */
export async function storeGroups(tx, businessId, groups) {
  const described = groups.map(({ variants: _, ...group }) => group);
  const stored = await tx
    .rows(
      sql`
        with given as (
          select coalesce(g.id, nextval('products_id_seq')) as id, g.id is null as is_new,
            "nameEn", "nameFr", "optionNames", ordinality
          from rows from (
            jsonb_to_recordset(${jsonb(described)})
              as (id bigint, "nameEn" text, "nameFr" text, "optionNames" text[])
          ) with ordinality g
        ), added as (
          insert into product_groups (id, business_id, name_en, name_fr, option_names)
          select id, ${businessId}, "nameEn", "nameFr", "optionNames" from given where is_new
          returning id
        ), changed as (
          update product_groups g
          set name_en = "nameEn", name_fr = "nameFr", option_names = "optionNames",
            version = version + 1
          from given where g.id = given.id and g.business_id = ${businessId} returning g.id
        )
        select id from given join (table added union all table changed) stored using (id)
        order by ordinality`,
    )
    .catch(explainRefusal);
  if (stored.length < groups.length) throw notFound('group');
  return groups.map((group, at) => ({ ...group, id: stored[at].id }));
}

/** A machine's name is cleared in place of being reworded, unless the group's own was typed anew. */
function unlessByMachine(name, field, product, group) {
  const isRetyped = group[field] && group[field] !== product.group[field];
  const isReworded = name !== product[field] && !isRetyped;
  return isReworded && product.machineFields.includes(field) ? null : name;
}

function variantRows(group, productsById) {
  const namesIn = (field) =>
    standAloneNames(
      group[field],
      group.variants.map(({ productId, optionValues }) => {
        const product = productsById[productId];
        const before = { groupName: product.group[field], optionValues: product.optionValues };
        return { name: product[field], optionValues, before: product.optionValues && before };
      }),
    ).map((name, at) =>
      unlessByMachine(name, field, productsById[group.variants[at].productId], group),
    );
  const [english, french] = [namesIn('nameEn'), namesIn('nameFr')];
  return group.variants.map(({ productId, optionValues }, at) => ({
    id: productId,
    groupId: group.id,
    optionValues,
    nameEn: english[at],
    nameFr: french[at],
  }));
}

const ungroup = (tx, condition, now) =>
  tx.rows(sql`
    update products p
    set group_id = null, option_values = null, version = version + 1, updated_at = ${now}
    where ${condition}`);

/**
 * Gives each group exactly these variants, and returns the groups' ids. A product may come from
 * another group. One that is left out stays, in no group.
 *
 * @param {Group[]} groups
 */
export async function saveGroups(tx, businessId, groups, now) {
  const faults = groups.map(variantFaults).find((ofGroup) => !isEmpty(ofGroup));
  if (faults) throw invalidFields(faults);

  await lockGroups(tx, businessId);
  const productsById = await lockVariants(tx, businessId, groups);
  const stored = await storeGroups(tx, businessId, groups);
  const ids = stored.map(({ id }) => id);
  const given = sql`
    jsonb_to_recordset(${jsonb(stored.flatMap((group) => variantRows(group, productsById)))})
      given (id bigint, "groupId" bigint, "optionValues" text[], "nameEn" text, "nameFr" text)`;

  // Those that move go out too, or two variants could not swap their options.
  const isLeaving = sql`p.id in (select id from (
    select id, group_id, option_values from products where group_id = any (${ids})
    except select id, "groupId", "optionValues" from ${given}) moved)`;
  await ungroup(tx, isLeaving, now);
  await tx.rows(sql`
    update products p
    set group_id = "groupId", option_values = "optionValues", name_en = "nameEn", name_fr = "nameFr",
      version = version + 1, updated_at = ${now}
    from ${given}
    where p.id = given.id and (p.group_id, p.name_en, p.name_fr)
      is distinct from ("groupId", "nameEn", "nameFr")`);
  return ids;
}

/** Its products stay. */
export const dissolveGroup = (db, { businessId, groupId }, now) =>
  db.transaction(async (tx) => {
    await lockGroups(tx, businessId);
    await ungroup(tx, sql`business_id = ${businessId} and group_id = ${groupId}`, now);
    const dissolved = await tx.row(sql`
      delete from product_groups where business_id = ${businessId} and id = ${groupId} returning id`);
    if (!dissolved) throw notFound('group');
  });
