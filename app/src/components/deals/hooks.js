import { periodText, titleIn } from '@lukluk/domain/deals/wording';
import { dealPath } from '@lukluk/domain/sharing/links';
import { DEFAULT_TIMEZONE, isAwayFrom } from '@lukluk/domain/time/shopTime';
import { useContext } from 'react';
import { useTranslation } from 'react-i18next';
import { ViewerContext } from '../../platform/ViewerContext';
import { useLanguage } from '../../stores/preferences';
import { serverNow } from '../../stores/serverClock';
import { useShareLink } from '../kit';

/** Returns a function that gives a deal's title in the reader's language. */
export function useTitleOf() {
  const language = useLanguage();
  return (deal) => titleIn(language, deal);
}

/** "Vanuatu time", or nothing on a device that keeps the shop's time itself. */
export function useForeignZoneName(timezone) {
  const { t } = useTranslation('deals');
  const viewer = useContext(ViewerContext);
  if (!isAwayFrom(timezone, serverNow(), viewer?.utcOffset)) return undefined;
  return t(timezone === DEFAULT_TIMEZONE ? 'vanuatuTime' : 'shopTime');
}

/** Returns a function that writes when a deal runs. */
export function usePeriodOf(timezone) {
  const language = useLanguage();
  const zoneName = useForeignZoneName(timezone);
  return (deal) => {
    const period = periodText(deal, { language, timezone, now: serverNow() });
    return zoneName ? `${period} (${zoneName})` : period;
  };
}

export function useShareDeal() {
  const share = useShareLink();
  const titleOf = useTitleOf();
  return (deal) => share({ title: titleOf(deal), path: dealPath(deal) });
}
