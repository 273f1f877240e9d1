import { PERMISSIONS } from '@lukluk/domain/businesses/roles';
import { latestContacts } from '@lukluk/domain/quotes/requests';
import sql from 'sql-template-tag';
import { sendNotice } from '../../plumbing/notices.js';
import { USER_COLUMNS } from '../accounts/users.js';
import { noticeFacts } from './noticeFacts.js';

// What is past this is not sent, and still shows in the app.
const REQUEST_NOTICES = { name: 'requests', fromOne: 60 };

// These answer the reader's own act, once, so nobody can send a flood of them.
const AWAITED = ['quoted', 'accepted', 'acceptedPart', 'readyToCollect', 'readyToDeliver'];
// A shop must not be able to silence these by using up its allowance.
const FROM_OPERATOR = ['shopSuspended', 'shopReinstated'];

const addressOf = ({ email, phone }) => email ?? phone;

const AUDIENCES = {
  shopper: {
    readers: ({ shopperId }) => sql`select ${USER_COLUMNS} from users u where id = ${shopperId}`,
    page: ({ id }) => `/quotes/${id}`,
    senderOf: ({ shop }) => `shop ${shop.id}`,
  },
  shop: {
    readers: ({ businessId }) => sql`
      select ${USER_COLUMNS} from memberships m join users u on u.id = m.user_id
      where m.business_id = ${businessId} and m.enabled
        and m.role = any(${PERMISSIONS.replyToQuotes})`,
    page: ({ id, businessId }) => `/business/${businessId}/quotes/${id}`,
    senderOf: (request) => addressOf(latestContacts(request).shopper),
  },
};

/**
 * Sends one of the `quotes` notices to a side of a request: its shopper, or the members who can
 * answer it. `text` is what the other side wrote.
 */
export async function tell(tx, request, { side, notice, text }, { publicUrl }) {
  const { readers, page, senderOf } = AUDIENCES[side];
  const link = publicUrl + page(request);
  const limit = [...AWAITED, ...FROM_OPERATOR].includes(notice) ? undefined : REQUEST_NOTICES;
  for (const reader of await tx.rows(readers(request))) {
    const facts = { ...noticeFacts(request, reader.language, text), link };
    await sendNotice(tx, reader, `quotes.${notice}`, facts, { sender: senderOf(request), limit });
  }
}
