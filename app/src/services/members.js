import * as endpoints from '@lukluk/domain/members/endpoints';
import { useQueryClient } from '@tanstack/react-query';
import { businessKey, MEMBERSHIPS, refreshBusiness } from './businesses';
import { useApiMutation, usePagedQuery } from './queries';

export const useMembers = (businessId) =>
  usePagedQuery(endpoints.listMembers, {
    queryKey: [...businessKey(businessId), 'members'],
    params: { businessId },
  });

export const useInvitations = () =>
  usePagedQuery(endpoints.listInvitations, { queryKey: [...MEMBERSHIPS, 'invitations'] });

function useMembershipChange(endpoint, params, onSuccess) {
  const client = useQueryClient();
  return useApiMutation(endpoint, {
    params,
    onSuccess,
    // A refusal too, since it most often means that someone else has changed the members.
    onSettled: () => refreshBusiness(client, params.businessId),
  });
}

export const useInviteMember = (businessId) =>
  useMembershipChange(endpoints.inviteMember, { businessId });

export const useUpdateMember = ({ businessId, id }) =>
  useMembershipChange(endpoints.updateMember, { businessId, membershipId: id });

export const useRemoveMember = ({ businessId, id }) =>
  useMembershipChange(endpoints.removeMember, { businessId, membershipId: id });

export const useLeaveBusiness = (businessId, onLeft) =>
  useMembershipChange(endpoints.leaveBusiness, { businessId }, onLeft);

export const useAcceptInvitation = ({ shop, id }, onAccepted) =>
  useMembershipChange(
    endpoints.acceptInvitation,
    { businessId: shop.id, membershipId: id },
    onAccepted,
  );

export const useDeclineInvitation = ({ shop, id }) =>
  useMembershipChange(endpoints.declineInvitation, { businessId: shop.id, membershipId: id });
