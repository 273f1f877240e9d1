import { nextTickOf } from '@lukluk/domain/deals/calendar';
import { endsText } from '@lukluk/domain/deals/wording';
import { useContext, useState } from 'react';
import { AsOfContext } from '../../context/AsOfContext';
import { useServerNow } from '../../services/clock';
import { useLanguage } from '../../stores/preferences';
import { serverNow } from '../../stores/serverClock';
import { Badge } from '../kit';

/** "Ends Sunday", and on the last day a countdown. */
export function useEndsText(deal, timezone) {
  const language = useLanguage();
  const asOf = useContext(AsOfContext);
  const tickAfter = (time) => (asOf ? undefined : nextTickOf(deal, timezone, time)?.getTime());
  const [tick, setTick] = useState(() => tickAfter(serverNow()));
  const now = useServerNow([tick]);
  const nextTick = tickAfter(now);
  if (nextTick !== tick) setTick(nextTick);

  return endsText(deal, { language, timezone, now: asOf ?? now });
}

export function EndsBadge({ deal, timezone, tone = 'onDeal' }) {
  return <Badge icon="time-outline" tone={tone} label={useEndsText(deal, timezone)} />;
}
