import { useFocusEffect, useNavigation, useRoute } from '@react-navigation/native';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { RequestGate } from '../../../components/quotes/RequestGate';
import { useInboxRequest } from '../../../services/inbox';
import { useHasDesk } from './desk/useHasDesk';

function OpenOnDesk({ businessId, requestId }) {
  const navigation = useNavigation();
  useFocusEffect(
    useCallback(() => {
      navigation.popTo('Inbox', { businessId, open: requestId });
    }, [navigation, businessId, requestId]),
  );
  return null;
}

function OwnScreen({ screen: Loaded, params }) {
  const { t } = useTranslation('desk');
  const query = useInboxRequest(params);
  const isOurs = ({ businessId }) => businessId === params.businessId;
  return (
    <RequestGate query={query} title={t('request.title')} belongs={isOurs}>
      <Loaded query={query} />
    </RequestGate>
  );
}

/**
 * Loads the shop's request that the address names, and hands its `query` to `screen`. On a computer
 * the same address, as in an e-mail, opens it beside the inbox.
 */
export function InboxGate({ screen }) {
  const { params } = useRoute();
  return useHasDesk() ? <OpenOnDesk {...params} /> : <OwnScreen screen={screen} params={params} />;
}
