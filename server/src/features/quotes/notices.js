import { PERMISSIONS } from '@lukluk/domain/businesses/roles';
import sql from 'sql-template-tag';
import { queueMail } from '../../plumbing/mail/mailQueue.js';
import { mailToShop, mailToShopper } from './mails.js';

/** Tells the members who answer requests that one is new, or has been decided. */
export async function tellShop(tx, request, publicUrl) {
  const readers = await tx.rows(sql`
    select u.email, u.language from memberships m join users u on u.id = m.user_id
    where m.business_id = ${request.businessId} and m.enabled
      and m.role = any(${PERMISSIONS.replyToQuotes})`);
  for (const reader of readers) await queueMail(tx, mailToShop(reader, request, publicUrl));
}

export async function tellShopper(tx, request, publicUrl) {
  const reader = await tx.row(
    sql`select email, language from users where id = ${request.shopperId}`,
  );
  await queueMail(tx, mailToShopper(reader, request, publicUrl));
}
