import { useRoute } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';
import {
  Card,
  hasContent,
  makeStyles,
  NextPageState,
  QueryPlaceholder,
  RefreshButton,
  RefreshFailure,
  Row,
  Stack,
  Text,
  Touchable,
  usePaging,
} from '../../../../components/kit';
import { currentPageState } from '../../../../platform/ariaStates';
import { EmptyInbox } from '../inbox/EmptyInbox';
import { InboxEntry } from '../inbox/InboxEntry';
import { InboxSearch, InboxViews } from '../inbox/InboxFilters';

export function InboxPane({ businessId, requests, openId, onRefresh, style }) {
  const { t } = useTranslation('desk');
  const styles = useStyles();
  const { params } = useRoute();
  const paging = usePaging(requests);
  const isLoaded = hasContent(requests);
  return (
    <Stack gap="sm" style={[styles.pane, style]}>
      <Row>
        <Text variant="heading" level={1} grow>
          {t('inbox.title')}
        </Text>
        <RefreshButton onRefresh={onRefresh} />
      </Row>
      <InboxSearch />
      <InboxViews businessId={businessId} isCompact />
      <RefreshFailure query={requests} />
      <Card flush style={styles.list}>
        <FlatList
          data={isLoaded ? requests.data : []}
          contentContainerStyle={styles.entries}
          renderItem={({ item }) => (
            <Touchable
              to={{ screen: 'Inbox', params: { ...params, open: item.id } }}
              {...currentPageState(item.id === openId)}
              style={[styles.entry, item.id === openId && styles.open]}
            >
              <InboxEntry request={item} />
            </Touchable>
          )}
          ListEmptyComponent={
            isLoaded ? (
              <EmptyInbox businessId={businessId} />
            ) : (
              <QueryPlaceholder query={requests} />
            )
          }
          ListFooterComponent={<NextPageState query={requests} />}
          keyboardShouldPersistTaps="handled"
          {...paging}
        />
      </Card>
    </Stack>
  );
}

const useStyles = makeStyles(({ colors, radius, space }) => ({
  pane: { paddingVertical: space.md },
  list: { flexShrink: 1 },
  entries: { padding: 6 },
  entry: {
    paddingHorizontal: 10,
    paddingVertical: space.sm,
    backgroundColor: colors.card,
    borderRadius: radius.md,
    outlineOffset: -2,
  },
  open: { backgroundColor: colors.brandSoft },
}));
