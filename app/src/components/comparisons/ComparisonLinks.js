import { useTranslation } from 'react-i18next';
import { useRivals } from '../../services/comparisons';
import { ListGroup, ListRow } from '../kit';

/** The way from a request to the comparisons that hold it. With none, it draws nothing. */
export function ComparisonLinks({ requestId }) {
  const { t } = useTranslation('comparisons');
  const comparisons = useRivals(requestId).data?.comparisons ?? [];
  if (comparisons.length === 0) return null;
  return (
    <ListGroup>
      {comparisons.map(({ id, name }) => (
        <ListRow
          key={id}
          icon="git-compare-outline"
          title={t('seeRivals')}
          subtitle={name}
          to={{ screen: 'Comparison', params: { comparisonId: id } }}
        />
      ))}
    </ListGroup>
  );
}
