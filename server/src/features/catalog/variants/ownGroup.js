// One group as its form edits it: its variants' own fields too, and new variants.
import { notFound, staleVersion } from '@lukluk/domain/api/problem';
import { SHARED_FIELDS } from '@lukluk/domain/catalog/variants/inputs';
import { variantName } from '@lukluk/domain/catalog/variants/names';
import { inOptionOrder } from '@lukluk/domain/catalog/variants/optionValues';
import { typedPartOf } from '@lukluk/domain/translation/machineTexts';
import isEmpty from 'lodash/isEmpty.js';
import isEqual from 'lodash/isEqual.js';
import mapKeys from 'lodash/mapKeys.js';
import omitBy from 'lodash/omitBy.js';
import pick from 'lodash/pick.js';
import sql from 'sql-template-tag';
import { machineFieldsOf, NAMES } from '../../translation/marks.js';
import { changeProduct, createProduct, ownProductColumns } from '../inventory/products.js';
import { lockGroups, saveGroups } from './groups.js';

export async function readOwnGroup(db, { businessId, groupId }) {
  const group = await db.row(sql`
    select id, name_en, name_fr, option_names, ${machineFieldsOf('g', NAMES)},
      hashtext(version::text || array(
        select (id, version)::text from products where group_id = g.id order by id
      )::text) & 2147483647 as version
    from product_groups g where id = ${groupId} and business_id = ${businessId}`);
  if (!group) throw notFound('group');
  const variants = await db.rows(sql`
    select ${ownProductColumns}, p.id as product_id from products p where group_id = ${groupId}`);
  return { ...group, variants: inOptionOrder(variants) };
}

/** Rethrows a refusal with its fields under those of one variant. */
const blameVariant = (at) => (error) => {
  const { details } = error;
  if (details?.fields)
    details.fields = mapKeys(details.fields, (_, name) => `variants.${at}.${name}`);
  throw error;
};

/** Stores what the variants say of their products. A new one is like the first of the others. */
async function storeProducts(tx, businessId, group, now) {
  const ids = group.variants.flatMap(({ productId }) => productId ?? []);
  const products = await tx.rows(sql`
    select ${ownProductColumns} from products p
    where business_id = ${businessId} and id = any (${ids}) order by id for no key update`);
  const [model] = products;
  const { nameEn, nameFr } = typedPartOf(group);

  async function store({ productId, optionValues, ...fields }) {
    if (!productId) {
      const likeTheOthers = {
        ...pick(typedPartOf(model), SHARED_FIELDS),
        nameEn: variantName(nameEn, optionValues),
        nameFr: variantName(nameFr, optionValues),
        stock: model?.stock === null ? null : undefined,
      };
      return createProduct(tx, businessId, { ...likeTheOthers, ...fields }, now);
    }
    const product = products.find(({ id }) => id === productId);
    const changes = product && omitBy(fields, (value, name) => isEqual(value, product[name]));
    return isEmpty(changes) ? { id: productId } : changeProduct(tx, product, changes, now);
  }

  const variants = [];
  for (const [at, variant] of group.variants.entries()) {
    const { id } = await store(variant).catch(blameVariant(at));
    variants.push({ productId: id, optionValues: variant.optionValues });
  }
  return variants;
}

export async function saveOwnGroup(tx, businessId, group, now) {
  await lockGroups(tx, businessId);
  const variants = await storeProducts(tx, businessId, group, now);
  const [groupId] = await saveGroups(tx, businessId, [{ ...group, variants }], now);
  return readOwnGroup(tx, { businessId, groupId });
}

export const updateGroup = (db, ids, { version, ...changes }, now) =>
  db.transaction(async (tx) => {
    await lockGroups(tx, ids.businessId);
    await tx.rows(sql`
      select from products where business_id = ${ids.businessId} and group_id = ${ids.groupId}
      order by id for no key update`);
    const current = await readOwnGroup(tx, ids);
    if (version !== current.version) throw staleVersion(current);
    const group = { ...current, ...changes };
    const machineFields = current.machineFields.filter((field) => group[field] === current[field]);
    return saveOwnGroup(tx, ids.businessId, { ...group, machineFields }, now);
  });
