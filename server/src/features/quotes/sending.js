import { sendRequest } from '@lukluk/domain/quotes/endpoints';
import { buildRequest } from '@lukluk/domain/quotes/requests';
import sql from 'sql-template-tag';
import { insertion, jsonb } from '../../plumbing/db/fragments.js';
import { idsOnce } from '../../plumbing/db/once.js';
import { lockUser } from '../accounts/users.js';
import { holdBusiness } from '../businesses/access.js';
import { findListedProducts } from '../catalog/products.js';
import { requireListedShop } from '../catalog/shops.js';
import { tellShop } from './notices.js';
import { findRequest } from './requests.js';

export const REQUESTS_PER_SHOPPER = { name: 'quote-requests', times: 1000, perSeconds: 3600 };

// Prices are left out: a retry is the same request even if they have moved since. Stored keys hold
// a hash of this, so a change must leave it the same for the requests that they stand for.
function identityOf({ businessId, deliveryMethod, deliveryAddress, note, lines }) {
  const items = lines.map(({ productId, name, qty }) => [productId ?? { name }, qty]);
  return [businessId, deliveryMethod, deliveryAddress, note, items];
}

async function insertRequest(tx, { lines, shop, shopper, ...fields }) {
  const columns = { ...fields, shop: jsonb(shop), shopper: jsonb(shopper) };
  const { id } = await tx.row(sql`insert into quote_requests ${insertion(columns)} returning id`);
  await tx.rows(sql`
    insert into quote_request_lines (request_id, product_id, name_en, name_fr, sku, image_url,
      qty, unit_price_vt, regular_price_vt, deal_id)
    select ${id}, * from jsonb_to_recordset(${jsonb(lines)}) as line (
      "productId" bigint, "nameEn" text, "nameFr" text, sku text, "imageUrl" text,
      qty integer, "unitPriceVt" integer, "regularPriceVt" integer, "dealId" bigint)`);
  return id;
}

async function sendToShop(tx, { shopper, asked }, { now, publicUrl }) {
  // The shop's deletion must find this request in order to cancel it.
  await holdBusiness(tx, asked.businessId);
  const shop = await requireListedShop(tx, asked.businessId, now);
  const productIds = asked.lines.flatMap(({ productId }) => productId ?? []);
  const products = await findListedProducts(tx, productIds, now);

  const snapshot = buildRequest(asked, { shopper, shop, products, now });
  const requestId = await insertRequest(tx, { ...snapshot, createdAt: now });
  await tellShop(tx, await findRequest(tx, requestId, now), publicUrl);
  return { requestId };
}

/**
 * Creates the request that `asked` (a parsed `newRequest`) describes, and tells the shop. A phone
 * may retry months later, and then gets the request as it stands.
 */
export async function createRequest(tx, { attempt, asked }, context) {
  const shopper = await lockUser(tx, attempt.userId);
  const { requestId } = await idsOnce(
    tx,
    { ...attempt, path: sendRequest.path, input: identityOf(asked) },
    () => sendToShop(tx, { shopper, asked }, context),
  );
  return findRequest(tx, requestId, context.now);
}
