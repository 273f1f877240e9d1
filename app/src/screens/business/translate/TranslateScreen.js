import { isActive } from '@lukluk/domain/translation/jobs';
import { useTranslation } from 'react-i18next';
import { Button, Notice, QueryState, Screen } from '../../../components/kit';
import { useBusiness } from '../../../services/businesses';
import { useLatestTranslationJob, useTranslationJob } from '../../../services/translation';
import { FailedProducts } from './FailedProducts';
import { JobProgress } from './JobProgress';
import { NewJob } from './NewJob';

function LatestJob({ latest }) {
  const { data: job } = useTranslationJob(latest);
  return (
    <>
      <JobProgress job={job} />
      {!isActive(job) && job.failedProductIds.length > 0 && <FailedProducts job={job} />}
      {!isActive(job) && <NewJob businessId={job.businessId} />}
    </>
  );
}

export function TranslateScreen({ route }) {
  const { businessId } = route.params;
  const { t } = useTranslation('translation');
  const { bilingual } = useBusiness(businessId).data;
  const latestJob = useLatestTranslationJob(businessId);
  return (
    <Screen title={t('title')}>
      {!bilingual && (
        <Notice message={t('notBilingual')}>
          <Button
            small
            variant="secondary"
            label={t('openSettings')}
            to={{ screen: 'Settings', params: { businessId } }}
          />
        </Notice>
      )}
      <QueryState query={latestJob}>
        {(job) => (job ? <LatestJob latest={job} /> : <NewJob businessId={businessId} />)}
      </QueryState>
    </Screen>
  );
}
