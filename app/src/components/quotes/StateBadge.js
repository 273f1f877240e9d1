import { useTranslation } from 'react-i18next';
import { Badge } from '../kit';
import { useRequestStatus } from './hooks';

const LOOKS = {
  submitted: { tone: 'warning', icon: 'time-outline' },
  quoted: { tone: 'info', icon: 'document-text-outline' },
  cannotSupply: { tone: 'danger' },
  halted: { tone: 'danger' },
  accepted: { tone: 'success', icon: 'checkmark' },
  ready: { tone: 'success', icon: 'cube-outline' },
  handed_over: { tone: 'neutral', icon: 'checkmark-done' },
};

/** `side` is who reads it, 'shopper' or 'shop': what one waits for is new to the other. */
export function StateBadge({ request, side = 'shopper' }) {
  const { t } = useTranslation('quotes');
  const { status } = useRequestStatus(request);
  return <Badge label={t(`states.${status}`, { context: side })} {...LOOKS[status]} />;
}
