import { nextTickOf } from '@lukluk/domain/deals/calendar';
import { endsText } from '@lukluk/domain/deals/wording';
import { useContext } from 'react';
import { AsOfContext } from '../../context/AsOfContext';
import { useServerNow } from '../../services/clock';
import { useLanguage } from '../../stores/preferences';
import { serverNow } from '../../stores/serverClock';
import { Badge } from '../kit';

/** "Ends Sunday", and on the last day a countdown. */
export function EndsBadge({ deal, timezone, tone = 'onDeal' }) {
  const language = useLanguage();
  const asOf = useContext(AsOfContext);
  const now = useServerNow([!asOf && nextTickOf(deal, timezone, serverNow())]);
  const label = endsText(deal, { language, timezone, now: asOf ?? now });
  return <Badge icon="time-outline" tone={tone} label={label} />;
}
