import { openBadge } from '@lukluk/domain/catalog/wording';
import { useLanguage } from '../../stores/preferences';
import { Badge } from '../kit';

/** `status` comes from `useOpeningStatus`. */
export function OpenBadge({ status }) {
  return <Badge {...openBadge(useLanguage(), status)} />;
}
