import { useTranslation } from 'react-i18next';
import { Button, Notice, Row, Text } from '../../../components/kit';
import { useShownComparison } from './ComparisonContext';

export function Sentences({ parts }) {
  return (
    <Text>
      {parts.map(({ text, strong }, index) => (
        <Text key={index} variant={strong ? 'strong' : 'body'}>
          {text}
        </Text>
      ))}
    </Text>
  );
}

export function Caveats() {
  const { caveats } = useShownComparison().view;
  return caveats.map((caveat) => <Notice key={caveat} tone="neutral" message={caveat} />);
}

/** The list's day, which is worth asking for only once a shop has a wait. */
export function NeededBy() {
  const { t } = useTranslation('comparisons');
  const { view, offers, choice, open } = useShownComparison();
  const hasWait = offers.some(({ longestWaitDays }) => longestWaitDays > 0);
  if (choice) return view.neededBy && <Text color="muted">{view.neededBy}</Text>;
  if (!view.neededBy && !hasWait) return null;
  return (
    <Row>
      <Button
        small
        variant="secondary"
        icon="calendar-outline"
        label={view.neededBy ?? t('neededBy.ask')}
        onPress={() => open('neededBy')}
      />
    </Row>
  );
}
