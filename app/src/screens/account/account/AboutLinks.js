import { useTranslation } from 'react-i18next';
import { Badge, ListGroup, ListRow } from '../../../components/kit';
import { useWorkload } from '../../../services/operator';

export function OperatorLink() {
  const { t } = useTranslation('operator');
  const waiting = useWorkload().data?.waiting;
  if (!waiting) return null;
  const count = waiting.reports + waiting.names;
  return (
    <ListGroup>
      <ListRow
        icon="shield-checkmark-outline"
        title={t('title')}
        trailing={count > 0 && <Badge tone="brand" label={t('waiting', { count })} />}
        to={{ screen: 'Operator' }}
      />
    </ListGroup>
  );
}

export function PrivacyLink() {
  const { t } = useTranslation('privacy');
  return (
    <ListGroup>
      <ListRow icon="lock-closed-outline" title={t('title')} to={{ screen: 'Privacy' }} />
    </ListGroup>
  );
}
