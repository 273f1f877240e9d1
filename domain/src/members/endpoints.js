import { endpoint } from '../api/endpoint.js';
import { pageOf, pageQuery } from '../api/paging.js';
import { invitationShape, memberChanges, memberShape, newMember } from './schemas.js';

export const listMembers = endpoint('GET /businesses/:businessId/members', {
  access: 'manageStaff',
  query: pageQuery(),
  reply: pageOf(memberShape),
});

export const inviteMember = endpoint('POST /businesses/:businessId/members', {
  access: 'manageStaff',
  creates: true,
  body: newMember,
  reply: memberShape,
  status: 201,
});

export const updateMember = endpoint('PATCH /businesses/:businessId/members/:membershipId', {
  access: 'manageStaff',
  body: memberChanges,
  reply: memberShape,
});

export const removeMember = endpoint('DELETE /businesses/:businessId/members/:membershipId', {
  access: 'manageStaff',
});

export const leaveBusiness = endpoint('POST /businesses/:businessId/leave', {
  access: 'viewBusiness',
  creates: false,
});

export const listInvitations = endpoint('GET /me/invitations', {
  access: 'user',
  query: pageQuery(),
  reply: pageOf(invitationShape),
});

export const acceptInvitation = endpoint('POST /invitations/:membershipId/accept', {
  access: 'user',
  creates: false,
  reply: memberShape,
});

export const declineInvitation = endpoint('POST /invitations/:membershipId/decline', {
  access: 'user',
  creates: false,
});
