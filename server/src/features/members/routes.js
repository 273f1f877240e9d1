import * as endpoints from '@lukluk/domain/members/endpoints';
import { route } from '../../plumbing/http/route.js';
import { acceptInvitation, declineInvitation, invite, listInvitations } from './invitations.js';
import { listMembers, removeMember, updateMember } from './members.js';

const INVITATIONS_PER_USER = { name: 'invitations', times: 300, perSeconds: 24 * 3600 };

export const memberRoutes = ({ db, rateLimits, settings }) => [
  route(endpoints.listMembers, ({ params, query }) => listMembers(db, params.businessId, query)),
  route(endpoints.inviteMember, (call) => invite(call, settings.publicUrl), {
    prepare: ({ user }) => rateLimits.spend(INVITATIONS_PER_USER, user.id),
  }),
  route(endpoints.updateMember, ({ membership, params, body }) =>
    updateMember(db, membership, params.membershipId, body),
  ),
  route(endpoints.removeMember, ({ membership, params }) =>
    removeMember(db, membership, params.membershipId),
  ),
  route(endpoints.listInvitations, ({ user, query }) => listInvitations(db, user.email, query)),
  route(endpoints.acceptInvitation, ({ user, params }) =>
    acceptInvitation(db, user, params.membershipId),
  ),
  route(endpoints.declineInvitation, ({ user, params }) =>
    declineInvitation(db, user.email, params.membershipId),
  ),
];
