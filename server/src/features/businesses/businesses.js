import { normalizePhone } from '@lukluk/domain/accounts/phone';
import { accessDenied } from '@lukluk/domain/api/problem';
import { DELIVERY_METHODS } from '@lukluk/domain/businesses/delivery';
import { knownSpelling } from '@lukluk/domain/businesses/towns';
import { normalizeFacebook, normalizeWhatsapp } from '@lukluk/domain/businesses/typedLinks';
import sql from 'sql-template-tag';
import { insertion, jsonb } from '../../plumbing/db/fragments.js';
import { oldestFirst, toPageById, wholeList } from '../../plumbing/db/paging.js';
import { versionedChanges } from '../../plumbing/db/versions.js';
import { lockUser, requireEmail } from '../accounts/users.js';
import { inBulkTransaction } from '../changes/bulkTransaction.js';
import { keepDealHours } from '../deals/planner/ownDeals.js';
import { lockBusiness } from './access.js';
import { checkName } from './nameCheck.js';
import { reserveSlug } from './slugs.js';

const businessesOf = (userId) => sql`
  select b.id, b.slug, b.name, b.tagline, b.town, b.address, b.phone, b.logo_url, b.cover_url,
    b.theme_color, b.accent_color, b.layout, b.bilingual, b.vat_registered, b.vat_rate,
    b.prices_include_vat, b.timezone, b.hours, b.delivery_options, b.owner_id, b.version,
    b.tax_number, b.payment_details, b.terms, b.whatsapp, b.facebook, b.reply_minutes, b.created_at,
    b.verified, b.suspended, b.suspension_reason, b.resembles, m.role
  from memberships m join businesses b on b.id = m.business_id
  where m.user_id = ${userId} and m.enabled`;

export async function listBusinesses(db, userId, page) {
  const rows = await db.rows(sql`${businessesOf(userId)} ${oldestFirst('b.id', page)}`);
  return toPageById(rows, page);
}

export async function findBusiness(db, { userId, businessId }) {
  const business = await db.row(sql`${businessesOf(userId)} and b.id = ${businessId}`);
  if (!business) throw accessDenied();
  return business;
}

async function spellTown(db, typed, businessId = 0) {
  if (!typed) return typed;
  const others = await db.rows(sql`select distinct town from businesses where id <> ${businessId}`);
  const inUse = others.map(({ town }) => town);
  return knownSpelling(typed, inUse);
}

const toColumns = async (db, fields, businessId) => ({
  ...fields,
  town: await spellTown(db, fields.town, businessId),
  phone: normalizePhone(fields.phone),
  whatsapp: normalizeWhatsapp(fields.whatsapp),
  facebook: normalizeFacebook(fields.facebook),
  hours: jsonb(fields.hours),
  deliveryOptions: jsonb(fields.deliveryOptions),
});

export async function createBusiness(tx, userId, fields, settings) {
  const { email } = await lockUser(tx, userId);
  requireEmail({ email });
  const columns = await toColumns(tx, fields);
  const slug = await reserveSlug(tx, fields.name);
  const { id: businessId } = await tx.row(
    sql`insert into businesses ${insertion({ ...columns, slug, ownerId: userId })} returning id`,
  );
  const membership = { businessId, userId, inviteEmail: email, role: 'owner' };
  await tx.rows(sql`insert into memberships ${insertion(membership)}`);
  await checkName(tx, membership, { name: fields.name }, settings);
  return findBusiness(tx, membership);
}

/** The slug outlives a change of name, since it is in printed QR codes and shared links. */
export const updateBusiness = (services, membership, changes, now) =>
  // A change of VAT reprices every product.
  inBulkTransaction(services, async (tx) => {
    const { businessId } = membership;
    await lockBusiness(tx, businessId);
    const current = await findBusiness(tx, membership);
    const edit = versionedChanges(current, await toColumns(tx, changes, businessId));
    await tx.rows(sql`update businesses set ${edit} where id = ${businessId}`);
    if (changes.name)
      await checkName(tx, membership, { name: changes.name, before: current }, services.settings);
    const saved = await findBusiness(tx, membership);
    if (saved.timezone !== current.timezone)
      await keepDealHours(tx, businessId, { from: current.timezone, to: saved.timezone }, now);
    return saved;
  });

/** Replaces all three options. A method that is left out is switched off. */
export async function setDeliveryOptions(services, membership, { items, version }) {
  const deliveryOptions = DELIVERY_METHODS.map(
    (method) =>
      items.find((item) => item.method === method) ?? {
        method,
        enabled: false,
        feeVt: 0,
        note: '',
      },
  );
  await updateBusiness(services, membership, { deliveryOptions, deliveryChosen: true, version });
  return wholeList(deliveryOptions);
}
