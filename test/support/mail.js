import sql from 'sql-template-tag';
import { eventually } from './eventually.js';

export const queuedMail = ({ db }) =>
  db.rows(sql`select last_error from graphile_worker.jobs where task_identifier = 'sendMail'`);

/** What a user has been sent about a request, once the queue is empty. Mails may overtake each other. */
export async function mailsAbout(server, { user }, { reference }, { messages } = server.mailer) {
  await eventually(async () => (await queuedMail(server)).length === 0);
  return messages.filter(
    ({ to, subject }) => to.includes(user.email) && subject.includes(reference),
  );
}

/** All that a user has been sent, as one text, once the queue is empty. */
export async function mailTo(server, { user }) {
  const mails = await noticesTo(server, user.email);
  return mails.map(({ subject, text }) => `${subject}\n${text}`).join('\n\n');
}

/** All that has been sent to an address or a number, once the queues are empty. */
export async function noticesTo({ db, mailer, sms }, address) {
  const queued = sql`select from graphile_worker.jobs where task_identifier in ('sendMail', 'sendText')`;
  await eventually(async () => !(await db.row(queued)));
  return [...mailer.messages, ...(sms?.messages ?? [])].filter(({ to }) => to === address);
}
