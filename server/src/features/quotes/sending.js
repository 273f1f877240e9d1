import { hash } from 'node:crypto';
import { conflict } from '@lukluk/domain/api/problem';
import { buildRequest } from '@lukluk/domain/quotes/requests';
import sql from 'sql-template-tag';
import { insertion, jsonb } from '../../plumbing/db/fragments.js';
import { lockUser } from '../accounts/users.js';
import { holdBusiness } from '../businesses/access.js';
import { findListedProducts } from '../catalog/products.js';
import { requireListedShop } from '../catalog/shops.js';
import { tellShop } from './notices.js';
import { findRequest } from './requests.js';

export const REQUESTS_PER_SHOPPER = { name: 'quote-requests', times: 1000, perSeconds: 3600 };

// Prices are left out: a retry is the same request even if they have moved since.
const fingerprintOf = ({ businessId, deliveryMethod, deliveryAddress, note, lines }) => {
  const items = lines.map(({ productId, name, qty }) => [productId ?? { name }, qty]);
  return hash('sha256', JSON.stringify([businessId, deliveryMethod, deliveryAddress, note, items]));
};

async function findFirstTry(tx, { shopperId, idempotencyKey, fingerprint }) {
  const first = await tx.row(sql`
    select id, fingerprint from quote_requests
    where shopper_id = ${shopperId} and idempotency_key = ${idempotencyKey}`);
  if (first && first.fingerprint !== fingerprint) {
    throw conflict('idempotency_key_reused', 'That key was used for a different request.', {
      requestId: first.id,
    });
  }
  return first;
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

/** Creates the request that `asked` (a parsed `newRequest`) describes, and tells the shop. */
export async function createRequest(tx, { shopperId, asked, idempotencyKey }, { now, publicUrl }) {
  // Two tries with one key take turns here, so the second finds what the first created.
  const shopper = await lockUser(tx, shopperId);
  const attempt = { shopperId, idempotencyKey, fingerprint: fingerprintOf(asked) };
  const first = idempotencyKey && (await findFirstTry(tx, attempt));
  if (first) return findRequest(tx, first.id, now);

  // The shop's deletion must find this request in order to cancel it.
  await holdBusiness(tx, asked.businessId);
  const shop = await requireListedShop(tx, asked.businessId, now);
  const productIds = asked.lines.flatMap(({ productId }) => productId ?? []);
  const products = await findListedProducts(tx, productIds, now);

  const snapshot = buildRequest(asked, { shopper, shop, products, now });
  const requestId = await insertRequest(tx, { ...snapshot, ...attempt, createdAt: now });
  const request = await findRequest(tx, requestId, now);
  await tellShop(tx, request, publicUrl);
  return request;
}
