import { isActive } from '@lukluk/domain/translation/jobs';
import { useTranslation } from 'react-i18next';
import { Badge, Button, Card, ErrorNotice, ProgressBar, Row, Text } from '../../../components/kit';
import { useCancelTranslation } from '../../../services/translation';

const STATUS_TONES = {
  queued: 'neutral',
  running: 'info',
  done: 'success',
  cancelled: 'neutral',
  failed: 'danger',
};

export function JobProgress({ job }) {
  const { t } = useTranslation('translation');
  const cancel = useCancelTranslation();
  const { direction, status, doneBatches, totalBatches } = job;
  const error = job.failure ?? cancel.error;
  return (
    <Card gap="md">
      <Row>
        <Text variant="heading" grow>
          {t(`directions.${direction}`)}
        </Text>
        <Badge tone={STATUS_TONES[status]} label={t(`statuses.${status}`)} />
      </Row>
      {totalBatches > 0 && (
        <ProgressBar label={t('progress')} value={doneBatches} max={totalBatches} />
      )}
      <Text variant="label" aria-live="polite">
        {t('batches', { done: doneBatches, count: totalBatches })}
      </Text>
      <ErrorNotice error={error} />
      {isActive(job) && (
        <>
          <Text variant="small" color="muted">
            {t('runsByItself')}
          </Text>
          <Button
            needsNetwork
            variant="secondary"
            label={t('cancel')}
            busy={cancel.isPending}
            onPress={() => cancel.mutate(job)}
          />
        </>
      )}
    </Card>
  );
}
