import { holdsShop, rolesManagedBy } from '@lukluk/domain/businesses/roles';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, EmptyState, OfflineReason, PagedList, Screen } from '../../../components/kit';
import { useMe } from '../../../services/account';
import { useBusiness } from '../../../services/businesses';
import { useMembers } from '../../../services/members';
import { InviteSheet } from './InviteSheet';
import { MemberCard } from './MemberCard';

/** The server would refuse any change to this member, so their card offers none. */
const isLastOwner = (member, { data, hasNextPage }) =>
  !hasNextPage && holdsShop(member) && data.filter(holdsShop).length === 1;

export function StaffScreen({ route }) {
  const { t } = useTranslation('businesses');
  const { businessId } = route.params;
  const business = useBusiness(businessId).data;
  const members = useMembers(businessId);
  const me = useMe().data;
  const [isInviting, setInviting] = useState(false);
  const isEditable = (member) =>
    rolesManagedBy(business.role).includes(member.role) && !isLastOwner(member, members);

  return (
    <Screen
      title={t('staff.title')}
      scroll={false}
      onRefresh={members.refetch}
      footer={
        <>
          <OfflineReason />
          <Button
            needsNetwork
            icon="person-add-outline"
            label={t('staff.invite')}
            onPress={() => setInviting(true)}
          />
        </>
      }
    >
      <PagedList
        query={members}
        renderItem={({ item }) => (
          <MemberCard
            member={item}
            business={business}
            isMe={item.userId === me?.id}
            isEditable={isEditable(item)}
          />
        )}
        footer={
          members.data?.length === 1 && (
            <EmptyState
              icon="people-outline"
              title={t('staff.aloneTitle')}
              message={t('staff.aloneMessage')}
            />
          )
        }
      />
      {isInviting && <InviteSheet business={business} onClose={() => setInviting(false)} />}
    </Screen>
  );
}
