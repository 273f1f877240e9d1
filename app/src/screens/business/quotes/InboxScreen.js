import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Card, PagedList, Screen, useStep } from '../../../components/kit';
import { useRefreshInbox } from '../../../services/inbox';
import { useRefreshOnFocus } from '../../../services/queries';
import { Desk } from './desk/Desk';
import { useHasDesk } from './desk/useHasDesk';
import { EmptyInbox } from './inbox/EmptyInbox';
import { InboxEntry } from './inbox/InboxEntry';
import { InboxSearch, InboxViews } from './inbox/InboxFilters';
import { useFilteredInbox } from './inbox/views';
import { interruptedReply } from './reply/carryOver';

/** A link from a computer, or a window made narrow, names the request that was open on the desk. */
function useOwnScreenForOpen(businessId) {
  const navigation = useNavigation();
  const [openId, , leave] = useStep('open');
  useFocusEffect(() => {
    const requestId = interruptedReply() ?? openId;
    if (!requestId) return;
    leave();
    navigation.navigate('InboxRequest', { businessId, requestId });
    if (interruptedReply()) navigation.navigate('Reply', { businessId, requestId });
  });
}

function PhoneInbox({ businessId, requests, onRefresh }) {
  const { t } = useTranslation('desk');
  useOwnScreenForOpen(businessId);
  return (
    <Screen title={t('inbox.title')} scroll={false} onRefresh={onRefresh}>
      <PagedList
        query={requests}
        onRefresh={onRefresh}
        header={
          <>
            <InboxSearch />
            <InboxViews businessId={businessId} />
          </>
        }
        empty={<EmptyInbox businessId={businessId} />}
        renderItem={({ item }) => (
          <Card to={{ screen: 'InboxRequest', params: { businessId, requestId: item.id } }}>
            <InboxEntry request={item} namesItems />
          </Card>
        )}
      />
    </Screen>
  );
}

export function InboxScreen({ route }) {
  const { businessId } = route.params;
  const requests = useFilteredInbox(businessId);
  const refreshInbox = useRefreshInbox(businessId);
  useRefreshOnFocus({ isEnabled: true, refetch: refreshInbox });
  const Layout = useHasDesk() ? Desk : PhoneInbox;
  return <Layout businessId={businessId} requests={requests} onRefresh={refreshInbox} />;
}
