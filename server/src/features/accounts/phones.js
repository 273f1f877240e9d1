// Which account a number signs in to. Numbers change hands, and an account may have nothing else.
import { NUMBER_LAPSES_DAYS } from '@lukluk/domain/accounts/schemas';
import { conflict } from '@lukluk/domain/api/problem';
import { daysBefore } from '@lukluk/domain/time/days';
import sql from 'sql-template-tag';
import { insertion } from '../../plumbing/db/fragments.js';
import { lockByName } from '../../plumbing/db/locks.js';
import { redeemTextedCode, textCode } from './codeMessages.js';
import { claimTo, wrongCode } from './codes.js';
import { TEXTS_PER_USER } from './limits.js';
import { lockUser, updateUser } from './users.js';

export const ownsPhone = (phone) => sql`phone = ${phone} and phone_confirmed`;

const releaseNumber = (tx, phone, condition = sql`true`) =>
  tx.rows(sql`update users set phone_confirmed = false where ${ownsPhone(phone)} and ${condition}`);

/** Locks a number, and gives the account that it opens. One that is long unused loses it here. */
async function lockNumber(tx, phone, now) {
  await lockByName(tx, phone);
  const longAgo = daysBefore(now, NUMBER_LAPSES_DAYS);
  await releaseNumber(tx, phone, sql`last_used_at <= ${longAgo}`);
  return tx.row(sql`select id, email from users where ${ownsPhone(phone)}`);
}

async function assignNumber(tx, userId, phone, now) {
  await releaseNumber(tx, phone);
  return updateUser(tx, userId, {
    phone,
    phoneConfirmed: true,
    pendingPhone: null,
    lastUsedAt: now,
  });
}

/** Makes an account for a number that was just proved, unless it opens one already. */
export async function signUpByPhone(tx, phone, { language, now }) {
  if (await lockNumber(tx, phone, now)) return;
  const account = { phone, phoneConfirmed: true, language, lastUsedAt: now };
  await tx.rows(sql`insert into users ${insertion(account)}`);
}

/** Has a number open this account, for the operator. An account that it opened keeps its sessions. */
export async function giveAccountBack(tx, { userId, phone }, now) {
  await lockNumber(tx, phone, now);
  return assignNumber(tx, userId, phone, now);
}

const numberToConfirm = ({ pendingPhone, phone }) => pendingPhone ?? phone;

export async function sendPhoneCode(services, call) {
  const { user } = call;
  const phone = numberToConfirm(user);
  if (!phone) throw conflict('no_phone', 'Add a phone number first.');
  await services.rateLimits.spend(TEXTS_PER_USER, user.id);
  return textCode(services, claimTo(phone, call), user.language);
}

/** A number signs in whoever confirmed it last, unless that would shut another account for good. */
export async function confirmPhone(services, call) {
  const { user, body, now } = call;
  const phone = numberToConfirm(user);
  await redeemTextedCode(services, claimTo(phone, call), body.code);
  return services.db.transaction(async (tx) => {
    const holder = await lockNumber(tx, phone, now);
    if (numberToConfirm(await lockUser(tx, user.id)) !== phone) throw wrongCode();
    if (holder && holder.id !== user.id && !holder.email) {
      throw conflict('phone_in_use', 'That number is the only way into another account.');
    }
    return assignNumber(tx, user.id, phone, now);
  });
}
