import { conflict, invalidField } from '@lukluk/domain/api/problem';
import sql from 'sql-template-tag';
import { insertion } from '../../plumbing/db/fragments.js';
import { recallMembers, reopenBusiness } from '../businesses/deletion.js';
import { keepAnOwner } from '../members/owners.js';
import { logAndTell } from './acts.js';
import { lockShop, readShop } from './shops.js';

/** Locked before the shop, as when an account is deleted. */
async function lockUserAt(tx, email) {
  const user = await tx.row(
    sql`select id, email from users where email = ${email} and not suspended for no key update`,
  );
  if (!user) throw invalidField('email', 'no_account', 'has no account that can sign in');
  return user;
}

async function makeOwner(acting, shop, user, replacesOwners) {
  const { tx } = acting;
  const owner = { businessId: shop.id, userId: user.id, inviteEmail: user.email, role: 'owner' };
  await tx.rows(sql`
    delete from memberships
    where business_id = ${shop.id} and (user_id = ${user.id} or invite_email = ${user.email})`);
  await tx.rows(sql`insert into memberships ${insertion(owner)}`);
  // Those who are replaced are told too.
  await logAndTell(acting, replacesOwners ? 'replaceOwners' : 'addOwner', {
    shop,
    subject: user.email,
  });
  if (!replacesOwners) return;
  // An open invitation could let one of them back in.
  await tx.rows(sql`
    delete from memberships
    where business_id = ${shop.id} and (user_id is null or role = 'owner' and user_id <> ${user.id})`);
}

export async function appointOwner(acting, { shopId, email, replacesOwners }) {
  const { tx, now } = acting;
  const user = await lockUserAt(tx, email);
  const shop = await lockShop(acting, shopId);
  if (shop.deletedAt) throw conflict('shop_deleted', 'Bring the shop back first.');
  const isOwner = shop.owners.some(({ id }) => id === user.id);
  if (isOwner && (!replacesOwners || shop.owners.length === 1)) return shop;

  await makeOwner(acting, shop, user, replacesOwners);
  await keepAnOwner(tx, shopId);
  return readShop(tx, shopId, now);
}

export async function restoreShop(acting, { shopId, email }) {
  const { tx, now } = acting;
  const user = email && (await lockUserAt(tx, email));
  const shop = await lockShop(acting, shopId);
  if (!shop.deletedAt) return shop;
  if (!user && shop.owners.length === 0) {
    throw invalidField('email', 'owner_needed', 'is needed, since no owner has an account');
  }

  await recallMembers(tx, shopId);
  if (user) await makeOwner(acting, shop, user, true);
  await reopenBusiness(tx, shopId);
  await logAndTell(acting, 'restoreShop', { shop });
  return readShop(tx, shopId, now);
}
