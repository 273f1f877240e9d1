import { notFound } from '@lukluk/domain/api/problem';
import { sendRequest } from '@lukluk/domain/quotes/endpoints';
import { buildQuestion, buildRequest } from '@lukluk/domain/quotes/requests';
import sql from 'sql-template-tag';
import { insertion, jsonb } from '../../plumbing/db/fragments.js';
import { idsOnce } from '../../plumbing/db/once.js';
import { lockUser } from '../accounts/users.js';
import { holdBusiness } from '../businesses/access.js';
import { findListedProduct, findListedProducts } from '../catalog/products.js';
import { requireListedShop } from '../catalog/shops.js';
import { requireUnblocked } from './blocking/blockedSenders.js';
import { itemTextOf } from './filters.js';
import { tell } from './notices.js';
import { shopperOf } from './participants.js';
import { findRequest } from './requests.js';
import { recordEvent } from './timeline.js';

export const REQUESTS_PER_SHOPPER = { name: 'quote-requests', times: 1000, perSeconds: 3600 };

// Prices are left out: a retry is the same request even if they have moved since. Stored keys hold
// a hash of this, so a change must leave it the same for the requests that they stand for.
function identityOf({ businessId, deliveryMethod, deliveryAddress, note, lines, ...more }) {
  const items = lines.map(({ productId, name, qty }) => [productId ?? { name }, qty]);
  const optional = [more.organisation, more.orderNumber, more.neededBy].filter(Boolean);
  return [businessId, deliveryMethod, deliveryAddress, note, items, ...optional];
}

async function insertRequest(tx, { lines, shop, shopper, ...fields }, now) {
  const columns = {
    ...fields,
    shop: jsonb(shop),
    shopper: jsonb(shopper),
    itemText: itemTextOf(lines),
    createdAt: now,
  };
  const { id } = await tx.row(sql`insert into quote_requests ${insertion(columns)} returning id`);
  await tx.rows(sql`
    insert into quote_request_lines (request_id, product_id, name_en, name_fr, sku, unit, image_url,
      qty, unit_price_vt, regular_price_vt, deal_id, saving_vt, bundle_qty, bundle_price_vt)
    select ${id}, "productId", "nameEn", "nameFr", sku, unit, "imageUrl", qty, "unitPriceVt",
      "regularPriceVt", "dealId", "savingVt", (bundle ->> 'qty')::int, (bundle ->> 'priceVt')::int
    from jsonb_to_recordset(${jsonb(lines)}) as line (
      "productId" bigint, "nameEn" text, "nameFr" text, sku text, unit text, "imageUrl" text,
      qty integer, "unitPriceVt" integer, "regularPriceVt" integer, "dealId" bigint,
      "savingVt" numeric, bundle jsonb)`);
  const request = await findRequest(tx, id, now);
  await recordEvent(tx, request, { kind: 'submitted', author: shopperOf(request) }, now);
  return request;
}

/** The shop's deletion waits for the new request, which it must find in order to cancel it. */
async function holdShopFor(tx, shopper, businessId, now) {
  await holdBusiness(tx, businessId);
  await requireUnblocked(tx, businessId, shopper);
  return requireListedShop(tx, businessId, now);
}

async function sendToShop(tx, { shopper, asked }, context) {
  const { now } = context;
  const shop = await holdShopFor(tx, shopper, asked.businessId, now);
  const productIds = asked.lines.flatMap(({ productId }) => productId ?? []);
  const products = await findListedProducts(tx, productIds, now);

  const snapshot = buildRequest(asked, { shopper, shop, products, now });
  const request = await insertRequest(tx, snapshot, now);
  await tell(tx, request, { side: 'shop', notice: 'submitted' }, context);
  return { requestId: request.id };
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

/** Sends a one-line request whose first message is the shopper's question. */
export async function askAboutProduct(tx, { shopperId, productId, text, qty }, context) {
  const { now } = context;
  const shopper = await lockUser(tx, shopperId);
  const product = await findListedProduct(tx, productId, now);
  if (!product) throw notFound('product');
  const shop = await holdShopFor(tx, shopper, product.businessId, now);

  const snapshot = buildQuestion({ qty }, { shopper, shop, product, now });
  const request = await insertRequest(tx, snapshot, now);
  await recordEvent(tx, request, { kind: 'message', author: shopperOf(request), text }, now);
  await tell(tx, request, { side: 'shop', notice: 'question', text }, context);
  return request;
}
