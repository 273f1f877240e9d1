import { vatModeOf } from '@lukluk/domain/money/vat';
import { ORDER_MARKS, orderStage } from '@lukluk/domain/quotes/orders';
import { allows, isHalted, isRefused, stateAt } from '@lukluk/domain/quotes/states';
import { nameWithUnit } from '@lukluk/domain/quotes/wording';
import { nameIn } from '@lukluk/domain/text/languages';
import { formatShopTime, fromShopTime } from '@lukluk/domain/time/shopTime';
import { useTranslation } from 'react-i18next';
import { useServerNow } from '../../services/clock';
import { useLanguage } from '../../stores/preferences';

const MOST_ITEMS_NAMED = 6;

function statusOf(request, now) {
  if (isRefused(request)) return 'cannotSupply';
  if (isHalted(request)) return 'halted';
  const stage = orderStage(request);
  return stage in ORDER_MARKS ? stage : stateAt(request, now);
}

/**
 * Where a request stands, kept current as its quotation expires. `status` is its state, an order's
 * last mark ('ready' or 'handed_over'), 'cannotSupply' for a refusal, or 'halted' by a suspension.
 */
export function useRequestStatus(request) {
  const now = useServerNow([request.expiresAt]);
  return { status: statusOf(request, now), can: (action) => allows(request, action, now) };
}

/** Returns a function that writes a date or an instant, both ISO text, in the shop's time. */
export function useShopTimeText({ timezone }) {
  const language = useLanguage();
  return (time, format) => formatShopTime(fromShopTime(time, timezone), format, language);
}

/** Returns a function that names a line's item, with its selling unit. */
export function useLineName() {
  const language = useLanguage();
  return (line) => nameWithUnit(language, line);
}

/** Returns a function that names the first items of some lines, for a text that is cut short. */
export function useItemNames() {
  const language = useLanguage();
  return (lines) =>
    lines
      .slice(0, MOST_ITEMS_NAMED)
      .map((line) => nameIn(language, line))
      .join(', ');
}

/** Says whether a document's prices hold their VAT. For a shop that charges none it is null. */
export function useVatModeText(vatSetup) {
  const { t } = useTranslation('quotes');
  return vatSetup.vatRegistered ? t(`items.${vatModeOf(vatSetup)}`) : null;
}
