import { useTranslation } from 'react-i18next';
import { Button, EmptyState } from '../kit';

const NARROWING = ['shop', 'category', 'featured', 'deal', 'inStock'];

export const isNarrowed = (filters) => Boolean(filters.q) || NARROWING.some((key) => filters[key]);

/** Clearing keeps the typed words for as long as another filter may be what hides the product. */
export function NoMatches({ filters, onFilter, children }) {
  const { t } = useTranslation('storefront');
  const narrowing = NARROWING.filter((key) => filters[key]);
  const cleared = narrowing.length > 0 ? narrowing : ['q'];
  return (
    <EmptyState icon="search-outline" title={t('noMatches.title')} message={t('noMatches.message')}>
      <Button
        label={t('noMatches.clear')}
        onPress={() => onFilter(Object.fromEntries(cleared.map((key) => [key, undefined])))}
      />
      {children}
    </EmptyState>
  );
}
