import { holdsShop } from '@lukluk/domain/businesses/roles';
import { visibleLine } from '@lukluk/domain/text/visibleLine';
import { tellOwners } from '../businesses/tellOwners.js';

const NEW_OWNER_NOTICES = { name: 'new-owner', fromOne: 5 };

/** Tells all the owners, if a change to a member has made one more. */
export async function announceNewOwner(tx, { before, after }, { publicUrl }) {
  if (holdsShop(before) || !holdsShop(after)) return;
  const { businessId, name, inviteEmail } = after;
  const facts = {
    owner: name ? `${visibleLine(name)} (${inviteEmail})` : inviteEmail,
    link: `${publicUrl}/business/${businessId}/staff`,
  };
  // Counted for each new owner, so that a flood about one cannot hide the next.
  const cause = { sender: `owner ${after.userId} of ${businessId}`, limit: NEW_OWNER_NOTICES };
  await tellOwners(tx, businessId, 'newOwner', facts, cause);
}
