import * as endpoints from '@lukluk/domain/members/endpoints';
import { route } from '../../plumbing/http/route.js';
import { acceptInvitation, declineInvitation, invite, listInvitations } from './invitations.js';
import { leaveBusiness, listMembers, removeMember, updateMember } from './members.js';

const INVITATIONS_PER_USER = { name: 'invitations', times: 300, perSeconds: 24 * 3600 };

export const memberRoutes = ({ db, rateLimits, settings }) => [
  route(endpoints.listMembers, ({ params, query, now }) =>
    listMembers(db, params.businessId, query, now),
  ),
  route(endpoints.inviteMember, (call) => invite(call, settings.publicUrl), {
    prepare: ({ user }) => rateLimits.spendAsSender(INVITATIONS_PER_USER, user),
  }),
  route(endpoints.updateMember, (call) => updateMember({ db, settings }, call)),
  route(endpoints.removeMember, (call) => removeMember(db, call)),
  route(endpoints.leaveBusiness, ({ membership }) => leaveBusiness(db, membership)),
  route(endpoints.listInvitations, ({ user, query, now }) =>
    listInvitations(db, user.email, query, now),
  ),
  route(endpoints.acceptInvitation, (call) => acceptInvitation({ db, settings }, call)),
  route(endpoints.declineInvitation, ({ user, params }) =>
    declineInvitation(db, user.email, params.membershipId),
  ),
];
