import { useTranslation } from 'react-i18next';
import { Badge, Footnote } from '../../../../components/kit';
import { useDeviceMinute } from '../../../../services/deviceClock';
import { serverNow } from '../../../../stores/serverClock';

const MINUTE_MS = 60_000;
const UNITS_MS = { days: 24 * 60 * MINUTE_MS, hours: 60 * MINUTE_MS, minutes: MINUTE_MS };

/** How long someone has waited for the shop. From a day on, it stands out. */
export function Waited({ since }) {
  const { t } = useTranslation('desk');
  useDeviceMinute();
  const waitedMs = Math.max(MINUTE_MS, serverNow() - new Date(since));
  const [unit, unitMs] = Object.entries(UNITS_MS).find(([, length]) => waitedMs >= length);
  const text = t(`wait.${unit}`, { count: Math.floor(waitedMs / unitMs) });
  if (unit === 'days') return <Badge tone="warning" icon="time-outline" label={text} />;
  return <Footnote>{text}</Footnote>;
}
