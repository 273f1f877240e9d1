import { useTranslation } from 'react-i18next';
import { BusinessRow } from '../../../components/businesses/BusinessRow';
import { Button, Card, EmptyState, ErrorNotice, PagedList, Screen } from '../../../components/kit';
import { useBusinesses } from '../../../services/businesses';
import { useInvitations } from '../../../services/members';
import { InvitationCard } from './InvitationCard';

const renderBusiness = ({ item }) => (
  <Card flush>
    <BusinessRow business={item} />
  </Card>
);

function CreateShopLink({ variant }) {
  const { t } = useTranslation('businesses');
  return (
    <Button
      variant={variant}
      icon="add"
      label={t('switcher.create')}
      to={{ screen: 'CreateShop' }}
    />
  );
}

export function BusinessesScreen() {
  const { t } = useTranslation('businesses');
  const businesses = useBusinesses();
  const invitations = useInvitations();
  const refresh = () => Promise.all([businesses.refetch(), invitations.refetch()]);
  const isInvited = invitations.data?.length > 0;

  return (
    <Screen title={t('switcher.title')} scroll={false} onRefresh={refresh}>
      <PagedList
        query={businesses}
        onRefresh={refresh}
        renderItem={renderBusiness}
        header={
          isInvited &&
          invitations.data.map((invitation) => (
            <InvitationCard key={invitation.id} invitation={invitation} />
          ))
        }
        empty={
          !isInvited && (
            <EmptyState
              icon="storefront-outline"
              title={t('switcher.emptyTitle')}
              message={t('switcher.emptyMessage')}
            >
              <CreateShopLink />
            </EmptyState>
          )
        }
        footer={
          <>
            {businesses.isSuccess && (
              <ErrorNotice error={invitations.error} onRetry={invitations.refetch} />
            )}
            {(isInvited || businesses.data?.length > 0) && <CreateShopLink variant="soft" />}
          </>
        }
      />
    </Screen>
  );
}
