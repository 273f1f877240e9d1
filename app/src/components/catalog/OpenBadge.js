import { Badge } from '../kit';
import { useCatalogWords } from './hooks';

/** `status` comes from `useOpeningStatus`. */
export function OpenBadge({ status: { state } }) {
  const words = useCatalogWords();
  return <Badge label={words.states[state]} tone={state === 'open' ? 'success' : 'neutral'} />;
}
