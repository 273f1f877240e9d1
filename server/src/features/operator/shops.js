import { notFound } from '@lukluk/domain/api/problem';
import sql, { empty } from 'sql-template-tag';
import { assignments, countOf } from '../../plumbing/db/fragments.js';
import { holdsText } from '../../plumbing/db/holdsText.js';
import { newestFirst, toPageById } from '../../plumbing/db/paging.js';
import { lockBusiness } from '../businesses/access.js';
import { isPastRestoring } from '../businesses/deletion.js';
import { passesFor } from '../businesses/lookAlikes.js';
import { readShopPictures } from '../media/uses.js';
import { IS_ENABLED_OWNER } from '../members/owners.js';
import { isUnfinished } from '../quotes/filters.js';
import { tellShoppersOfSuspension } from '../quotes/suspension.js';
import { logAct, logAndTell } from './acts.js';
import { personJson } from './fragments.js';

const MAX_NAMESAKES = 20;

const STATES = {
  waiting: sql`b.resembles is not null and not b.suspended and b.deleted_at is null`,
  verified: sql`b.verified`,
  suspended: sql`b.suspended`,
  deleted: sql`b.deleted_at is not null`,
};

export const WAITING_NAMES = sql`businesses b where ${STATES.waiting}`;

const OWNERS = sql`(
  select user_id, role, enabled from memberships where business_id = b.id
  union all select user_id, role, enabled from former_members where business_id = b.id
) member where ${IS_ENABLED_OWNER}`;

const SELECT_SHOPS = sql`
  select b.id, b.slug, b.name, b.town, b.phone, b.logo_url, b.theme_color, b.verified, b.suspended,
    b.resembles, b.deleted_at, ${personJson(sql`b.deleted_by`)} as deleted_by, b.created_at,
    to_json(array(select ${personJson(sql`user_id`)} from ${OWNERS} order by user_id)) as owners
  from businesses b`;

export async function findShops(db, { q, state, ...page }, now) {
  const shops = await db.rows(sql`
    ${SELECT_SHOPS} where not ${isPastRestoring(now)}
      and ${holdsText(['b.name', 'b.slug', 'b.town', 'b.phone'], q)}
    ${state ? sql`and ${STATES[state]}` : empty} ${newestFirst('b.id', page)}`);
  return toPageById(shops, page);
}

export const readShops = (db, ids) =>
  db.rows(sql`${SELECT_SHOPS} where b.id = any (${ids}) order by b.id`);

export async function readShop(db, shopId, now) {
  const shop = await db.row(
    sql`${SELECT_SHOPS} where b.id = ${shopId} and not ${isPastRestoring(now)}`,
  );
  if (!shop) throw notFound('shop');
  return shop;
}

export async function lockShop({ tx, now }, shopId) {
  await lockBusiness(tx, shopId);
  return readShop(tx, shopId, now);
}

async function readNamesakes(db, shop) {
  const isAlike = passesFor(shop.name);
  const others = await db.rows(sql`
    select id, name from businesses
    where id <> ${shop.id} and deleted_at is null and not suspended order by id`);
  const ids = others.filter(({ name }) => isAlike(name)).map(({ id }) => id);
  return readShops(db, ids.slice(0, MAX_NAMESAKES));
}

export async function readShopFile(db, shopId, now) {
  const shop = await readShop(db, shopId, now);
  const ofShop = sql`business_id = ${shopId}`;
  return {
    ...shop,
    pictureUrls: await readShopPictures(db, shopId),
    namesakes: await readNamesakes(db, shop),
    counts: await db.row(sql`
      select ${countOf(sql`products where ${ofShop}`)} as products,
        ${countOf(sql`quote_requests r where ${ofShop} and ${isUnfinished(now)}`)} as open_requests,
        ${countOf(sql`reports where ${ofShop} and closed_at is null`)} as open_reports`),
  };
}

async function closeReportsOf(acting, shop) {
  const closed = await acting.tx.rows(sql`
    update reports set closed_at = ${acting.now}
    where business_id = ${shop.id} and closed_at is null returning id`);
  if (closed.length > 0) await logAct(acting, 'closeReports', { shop });
}

/** Only what changes is an act, so a decision that is sent twice is logged and told once. */
export async function decideOnShop(acting, { shopId, ...decisions }) {
  const { suspended, verified, nameAllowed, closesReports } = decisions;
  const { tx, reason, now, settings } = acting;
  const shop = await lockShop(acting, shopId);
  async function act(kind, columns) {
    await tx.rows(sql`update businesses set ${assignments(columns)} where id = ${shopId}`);
    await logAndTell(acting, kind, { shop });
  }

  if (suspended === !shop.suspended) {
    const suspensionReason = suspended ? reason : '';
    await act(suspended ? 'suspendShop' : 'reinstateShop', { suspended, suspensionReason });
    const context = { now, publicUrl: settings.publicUrl };
    await tellShoppersOfSuspension(tx, { shopId, suspended }, context);
  }
  if (shop.resembles && (nameAllowed || verified)) await act('allowName', { resembles: null });
  if (verified === !shop.verified)
    await act(verified ? 'verifyShop' : 'unverifyShop', { verified });
  if (closesReports) await closeReportsOf(acting, shop);
  return readShop(tx, shopId, now);
}
