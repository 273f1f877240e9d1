import { UNDO_DAYS } from '@lukluk/domain/changes/kinds';
import { useTranslation } from 'react-i18next';
import { EmptyState, OfflineReason, PagedList, Screen, Text } from '../../../components/kit';
import { useBusiness } from '../../../services/businesses';
import { useRecentChanges } from '../../../services/changes';
import { ChangeCard } from './ChangeCard';

export function RecentChangesScreen({ route }) {
  const { businessId } = route.params;
  const { t } = useTranslation('changes');
  const { data: business } = useBusiness(businessId);
  const changes = useRecentChanges(businessId);
  const latest = changes.data?.find(({ undoneAt }) => !undoneAt);
  const about = t('recent.about', { days: UNDO_DAYS });
  return (
    <Screen scroll={false} title={t('recent.title')} onRefresh={changes.refetch}>
      <PagedList
        query={changes}
        renderItem={({ item }) => (
          <ChangeCard business={business} change={item} isLatest={item === latest} />
        )}
        header={
          changes.data?.length > 0 && (
            <>
              <Text color="muted">{about}</Text>
              <OfflineReason />
            </>
          )
        }
        empty={<EmptyState icon="time-outline" title={t('recent.none')} message={about} />}
      />
    </Screen>
  );
}
