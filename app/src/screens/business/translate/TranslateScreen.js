import { isActive } from '@lukluk/domain/translation/jobs';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Button,
  Column,
  Columns,
  hasContent,
  Notice,
  QueryState,
  Screen,
  useScrollToTop,
} from '../../../components/kit';
import { useBusiness } from '../../../services/businesses';
import {
  useLatestTranslationJob,
  useTranslationJob,
  useTranslationSamples,
  useTranslationSettings,
} from '../../../services/translation';
import { Brands } from './Brands';
import { FailedProducts } from './FailedProducts';
import { JobChoice } from './JobChoice';
import { JobProgress } from './JobProgress';
import { Samples } from './Samples';
import { StartButton } from './StartButton';

function NotBilingual({ businessId }) {
  const { t } = useTranslation('translation');
  if (useBusiness(businessId).data.bilingual) return null;
  return (
    <Notice message={t('notBilingual')}>
      <Button
        small
        variant="secondary"
        label={t('openSettings')}
        to={{ screen: 'Settings', params: { businessId } }}
      />
    </Notice>
  );
}

export function TranslateScreen({ route }) {
  const { businessId } = route.params;
  const { t } = useTranslation('translation');
  const [scrollRef, showTop] = useScrollToTop();
  const [choice, setChoice] = useState({ direction: 'en-fr', scope: 'missing' });
  const settings = useTranslationSettings(businessId);
  const latestJob = useLatestTranslationJob(businessId);
  const job = useTranslationJob(businessId, latestJob.data).data;
  const canStart = hasContent(settings) && hasContent(latestJob) && !isActive(job);
  const hasModel = canStart && settings.data.directions.includes(choice.direction);
  const samples = useTranslationSamples(businessId, choice, { after: job, enabled: hasModel });

  const startButton = canStart && (
    <StartButton
      input={{ businessId, ...choice }}
      hasModel={hasModel}
      samples={samples}
      onStarted={showTop}
    />
  );
  return (
    <Screen title={t('title')} width="wide" scrollRef={scrollRef} footer={startButton}>
      <NotBilingual businessId={businessId} />
      <QueryState query={hasContent(settings) ? latestJob : settings}>
        {() => (
          <Columns>
            <Column>
              {job && <JobProgress job={job} />}
              {canStart && (
                <>
                  {job?.failedProductIds.length > 0 && !job.undone && <FailedProducts job={job} />}
                  <JobChoice choice={choice} onChange={setChoice} />
                  <Brands businessId={businessId} brands={settings.data.brands} />
                </>
              )}
            </Column>
            <Column>{hasModel && <Samples samples={samples} />}</Column>
          </Columns>
        )}
      </QueryState>
    </Screen>
  );
}
