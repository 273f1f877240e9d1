import { nextTickOf } from '@lukluk/domain/deals/calendar';
import { endsText } from '@lukluk/domain/deals/wording';
import { useContext, useState } from 'react';
import { AsOfContext } from '../../context/AsOfContext';
import { useServerNow } from '../../services/clock';
import { useLanguage } from '../../stores/preferences';
import { Badge } from '../kit';

/** "Ends Sunday", and on the last day a countdown. */
export function useEndsText(deal, timezone) {
  const language = useLanguage();
  const asOf = useContext(AsOfContext);
  const [tick, setTick] = useState(undefined);
  const now = useServerNow([tick]);
  const nextTick = asOf ? undefined : nextTickOf(deal, timezone, now)?.getTime();
  if (nextTick !== tick) setTick(nextTick);

  return endsText(deal, { language, timezone, now: asOf ?? now });
}

export function EndsBadge({ deal, timezone, tone = 'onDeal' }) {
  return <Badge icon="time-outline" tone={tone} label={useEndsText(deal, timezone)} />;
}
