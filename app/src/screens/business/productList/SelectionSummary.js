import { useTranslation } from 'react-i18next';
import { Button, Row, Text } from '../../../components/kit';

/** How many products are selected, or how many there are, and the way to select them all. */
export function SelectionSummary({ selection, filters }) {
  const { t } = useTranslation('productList');
  const { count, matchCount, selectAll, isSelectingAll } = selection;
  const total =
    matchCount === undefined
      ? ''
      : t(filters.q ? 'exactMatches' : 'products', { count: matchCount });
  return (
    <Row wrap gap="xs">
      <Text variant="label" color={count > 0 ? 'ink' : 'muted'} aria-live="polite">
        {count > 0 ? t('selection.count', { count }) : total}
      </Text>
      {count < matchCount && (
        <Button
          small
          needsNetwork
          variant="ghost"
          label={t('selection.all', { count: matchCount })}
          busy={isSelectingAll}
          onPress={selectAll}
        />
      )}
    </Row>
  );
}
