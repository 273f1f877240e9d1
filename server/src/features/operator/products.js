import { notFound } from '@lukluk/domain/api/problem';
import sql, { empty } from 'sql-template-tag';
import { holdsText } from '../../plumbing/db/holdsText.js';
import { newestFirst, toPageById } from '../../plumbing/db/paging.js';
import { versionedChanges } from '../../plumbing/db/versions.js';
import { productIsListed } from '../catalog/listing.js';
import { logAndTell } from './acts.js';
import { SHOP_NAME_JSON } from './fragments.js';

/** Of a product `p`. Named so that they also serve as JSON. */
export const PRODUCT_COLUMNS = sql`
  p.id::text, p.name_en as "nameEn", p.name_fr as "nameFr", p.image_urls as "imageUrls",
  p.hidden_by_operator as hidden, ${productIsListed('p')} as listed`;

export async function findProducts(db, shopId, { q, state, ...page }) {
  const products = await db.rows(sql`
    select ${PRODUCT_COLUMNS} from products p
    where business_id = ${shopId} and ${holdsText(['name_en', 'name_fr', 'sku'], q)}
    ${state ? sql`and hidden_by_operator` : empty} ${newestFirst('p.id', page)}`);
  return toPageById(products, page);
}

const forgetTraits = (tx, productId) =>
  tx.rows(sql`
    delete from hidden_traits h using products p
    where p.id = ${productId} and h.business_id = p.business_id
      and (h.product_id = p.id or h.trait = any (traits_of(sku, name_en, name_fr, image_urls)))`);

/** While a product is hidden, triggers keep it from being made visible, or coming back as another. */
export async function decideOnProduct(acting, { productId, hidden }) {
  const { tx, now } = acting;
  const product = await tx.row(sql`
    select ${PRODUCT_COLUMNS}, p.version, ${SHOP_NAME_JSON} as shop
    from products p join businesses b on b.id = p.business_id
    where p.id = ${productId} for no key update of p`);
  if (!product) throw notFound('product');
  if (product.hidden === hidden) return product;

  const changes = { hiddenByOperator: hidden, visible: !hidden, updatedAt: now };
  await tx.rows(
    sql`update products set ${versionedChanges(product, changes)} where id = ${productId}`,
  );
  if (!hidden) await forgetTraits(tx, productId);
  await logAndTell(acting, hidden ? 'hideProduct' : 'showProduct', {
    shop: product.shop,
    subject: product.nameEn ?? product.nameFr,
  });
  return tx.row(sql`select ${PRODUCT_COLUMNS} from products p where id = ${productId}`);
}
