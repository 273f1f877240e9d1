import { differencesText } from '@lukluk/domain/matching/wording';
import { useLanguage } from '../../stores/preferences';
import { Text } from '../kit';

/** What keeps a match from being sure, in words. */
export function Differences({ match: { differences } }) {
  const language = useLanguage();
  if (differences.length === 0) return null;
  return (
    <Text variant="small" color="warning">
      {differencesText(language, differences)}
    </Text>
  );
}
