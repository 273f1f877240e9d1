import sql from 'sql-template-tag';
import { countOf } from '../../plumbing/db/fragments.js';
import { sendNotice } from '../../plumbing/notices.js';
import { USER_COLUMNS } from '../accounts/users.js';
import { WAITING_NAMES } from './shops.js';

export const countWaiting = (db) =>
  db.row(sql`
    select ${countOf(sql`reports where closed_at is null`)} as reports,
      ${countOf(WAITING_NAMES)} as names`);

/** One e-mail a day while anything waits, so that no number of reports makes a flood. */
export async function remindOperators({ db, settings }) {
  const waiting = await countWaiting(db);
  if (waiting.reports + waiting.names === 0) return;
  const operators = await db.rows(
    sql`select ${USER_COLUMNS} from users u where email = any (${settings.operatorEmails})`,
  );
  const facts = { ...waiting, link: `${settings.publicUrl}/operator` };
  for (const operator of operators)
    await sendNotice(db, operator, 'operatorNotices:waiting', facts);
}
