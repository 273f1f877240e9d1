import { useFocusEffect } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Content,
  EmptyState,
  makeStyles,
  Screen,
  Stack,
  useStep,
} from '../../../../components/kit';
import { useKeepInboxCurrent } from '../../../../services/inbox';
import { interruptedReply } from '../reply/carryOver';
import { InboxPane } from './InboxPane';
import { RequestPane } from './RequestPane';
import { useHasRoomForBoth } from './useHasDesk';

/** The request to show until one is chosen. It stays, so that no newer one takes it from a typist. */
function useFirstToShow({ data = [], isFetchedAfterMount, isPaused }) {
  const [id, setId] = useState();
  const first = data.find(({ state }) => state === 'submitted') ?? data[0];
  if (!id && first && (isFetchedAfterMount || isPaused)) setId(first.id);
  return id;
}

/** The inbox beside the open request, for a computer. A small one shows them in turn. */
export function Desk({ businessId, requests, onRefresh }) {
  const { t } = useTranslation('desk');
  const styles = useStyles();
  const [chosenId, open, close] = useStep('open');
  useKeepInboxCurrent(businessId);
  const hasRoomForBoth = useHasRoomForBoth();
  const firstId = useFirstToShow(requests);
  const openId = chosenId ?? (hasRoomForBoth ? firstId : undefined);
  const isSplit = hasRoomForBoth && (openId !== undefined || requests.data?.length !== 0);
  useFocusEffect(() => {
    if (!openId && interruptedReply()) open(interruptedReply());
  });

  return (
    <Screen title={t('inbox.title')} header={null} width="wide" scroll={false}>
      <Content style={styles.panes}>
        {(isSplit || !openId) && (
          <InboxPane
            {...{ businessId, requests, openId, onRefresh }}
            style={isSplit ? styles.inboxBeside : styles.inboxAlone}
          />
        )}
        {openId && (
          <RequestPane
            key={openId}
            businessId={businessId}
            requestId={openId}
            takesFocus={chosenId !== undefined}
            onOpen={open}
            onClose={hasRoomForBoth ? undefined : close}
          />
        )}
        {isSplit && !openId && (
          <Stack grow justify="center">
            <EmptyState icon="receipt-outline" tone="neutral" title={t('inbox.choose')} />
          </Stack>
        )}
      </Content>
    </Screen>
  );
}

const useStyles = makeStyles(({ space }) => ({
  panes: { flex: 1, flexDirection: 'row', justifyContent: 'center', gap: space.lg },
  inboxBeside: { width: 288 },
  inboxAlone: { width: 640 },
}));
