import { useTranslation } from 'react-i18next';
import { useComparisons } from '../../services/comparisons';
import { NextPageButton, Section } from '../kit';
import { ComparisonCard } from './ComparisonCard';

/** The shopper's latest comparisons, under a heading. With none, it draws nothing. */
export function ComparisonList() {
  const { t } = useTranslation('comparisons');
  const query = useComparisons();
  if (!query.data?.length) return null;
  return (
    <Section title={t('list.title')}>
      {query.data.map((comparison) => (
        <ComparisonCard key={comparison.id} comparison={comparison} />
      ))}
      <NextPageButton query={query} small variant="ghost" label={t('list.older')} />
    </Section>
  );
}
