import { hasFailures, isActive } from '@lukluk/domain/translation/jobs';
import { useTranslation } from 'react-i18next';
import { UndoButton } from '../../../components/changes/UndoButton';
import {
  Badge,
  Button,
  Card,
  ErrorNotice,
  Footnote,
  Notice,
  ProgressBar,
  Row,
  Text,
} from '../../../components/kit';
import { useCancelTranslation } from '../../../services/translation';

const TONES = { running: 'info', done: 'success', partly: 'warning', failed: 'danger' };

function outcomeOf(job) {
  if (job.undone) return 'undone';
  return job.status === 'done' && hasFailures(job) ? 'partly' : job.status;
}

function UnderWay({ job }) {
  const { t } = useTranslation('translation');
  const cancel = useCancelTranslation();
  const count = job.failedProductIds.length;
  return (
    <>
      {count > 0 && <Notice tone="warning" message={t('failed', { count })} />}
      <Footnote>{t('runsByItself')}</Footnote>
      <ErrorNotice error={cancel.error} />
      <Button
        needsNetwork
        variant="secondary"
        label={t('cancel')}
        busy={cancel.isPending}
        onPress={() => cancel.mutate(job)}
      />
    </>
  );
}

function Ended({ job: { businessId, direction, failure, failedNameCount, changeId, undone } }) {
  const { t } = useTranslation('translation');
  if (undone) return null;
  return (
    <>
      <ErrorNotice error={failure} />
      {failedNameCount > 0 && (
        <Notice tone="warning" message={t('failedNames', { count: failedNameCount })} />
      )}
      {changeId && (
        <UndoButton
          businessId={businessId}
          changeId={changeId}
          label={t('undo')}
          title={t(`undoTitle.${direction}`)}
        />
      )}
    </>
  );
}

export function JobProgress({ job }) {
  const { t } = useTranslation('translation');
  const { direction, doneBatches, totalBatches } = job;
  const outcome = outcomeOf(job);
  return (
    <Card gap="md">
      <Row>
        <Text variant="heading" grow>
          {t(`directions.${direction}`)}
        </Text>
        <Badge tone={TONES[outcome] ?? 'neutral'} label={t(`statuses.${outcome}`)} />
      </Row>
      {totalBatches > 0 && (
        <ProgressBar label={t('progress')} value={doneBatches} max={totalBatches} />
      )}
      <Text variant="label" aria-live="polite">
        {t('batches', { done: doneBatches, count: totalBatches })}
      </Text>
      {isActive(job) ? <UnderWay job={job} /> : <Ended job={job} />}
    </Card>
  );
}
