import { availableLineIds } from '../../quotes/orders.js';
import { stringsIn } from '../../text/i18n.js';
import { nameIn } from '../../text/languages.js';
import { isHalted } from '../../quotes/states.js';
import { canAccept, isOpen } from '../offers.js';

const LONGEST_NAME_IN_MARK = 22;

/** What the buyer did not ask for is told apart from what the shop lacks. */
function shortfallMarks(t, shortfalls) {
  const lacking = shortfalls.filter(({ supply }) => supply !== 'not_asked');
  const unaskedCount = shortfalls.length - lacking.length;
  const [first] = lacking;
  const text =
    lacking.length === 1 && first.item.length <= LONGEST_NAME_IN_MARK
      ? t(`brief.${first.supply}`, first)
      : t('brief.lacks', { count: lacking.length });
  return [
    first && { kind: 'incomplete', tone: 'warning', text },
    unaskedCount > 0 && {
      kind: 'not_asked',
      tone: 'neutral',
      text: t('brief.unasked', { count: unaskedCount }),
    },
  ];
}

function closedText(t, offer) {
  if (isHalted(offer)) return t('quotes:states.halted');
  if (isOpen(offer)) return t('offer.nothingSuits');
  return t(`quotes:states.${offer.state === 'quoted' ? 'cannotSupply' : offer.state}`);
}

function standingMarks(t, offer, { isBest, shortfalls }) {
  if (isBest) return [{ kind: 'best', tone: 'brand', text: t('offer.best') }];
  const kind = offer.standing;
  if (kind === 'incomplete') return shortfallMarks(t, shortfalls);
  if (kind === 'complete') return [{ kind, tone: 'success', text: t('offer.complete') }];
  const text = kind === 'waiting' ? t('offer.noReply') : closedText(t, offer);
  return [{ kind, tone: 'neutral', text }];
}

function remarksOn(t, offer, surpluses) {
  const offeredCount = offer.totalVt === null ? 0 : availableLineIds(offer.quotation).length;
  const counted = (key, count) => count > 0 && t(key, { count, amount: offer.extrasVt });
  return [
    counted('changed.substitutes', offer.substituteCount),
    counted('changed.wait', offer.longestWaitDays),
    ...surpluses.map((surplus) => t('changed.more', surplus)),
    counted('changed.unwanted', offer.unwantedCount),
    counted('changed.leftOut', offeredCount - offer.lineIds.length),
    counted('changed.lowered', offer.pricesLowered),
    counted('changed.raised', offer.pricesRaised),
    offer.lineIds.length > 1 && !offer.quotation.allowsPart && t('changed.wholeOnly'),
  ].filter(Boolean);
}

/** The head of each offer's column, and what there is to say of the offer as a whole. */
export function columnViews(language, comparison) {
  const t = stringsIn(language, 'comparisons');
  const { offers, rows, bestRequestIds, chosenRequestIds, choice } = comparison;
  const names = new Map(rows.map((row) => [row.id, nameIn(language, row)]));
  const named = (remark) => ({ ...remark, item: names.get(remark.rowId) });

  return offers.map((offer) => {
    const { requestId, shop, heading, reference, totalVt, quotation } = offer;
    const isBest = bestRequestIds.includes(requestId);
    const isChosen = chosenRequestIds.includes(requestId);
    const isCorrected = !choice && canAccept(offer) && quotation.revision > 1;
    const shortfalls = offer.shortfalls.map(named);
    const marks = [
      isChosen && { kind: 'chosen', tone: 'success', text: t('offer.chosen') },
      ...standingMarks(t, offer, { isBest, shortfalls }),
      isCorrected && { kind: 'corrected', tone: 'neutral', text: t('offer.corrected') },
    ].filter(Boolean);
    return {
      requestId,
      shop,
      heading,
      reference,
      totalVt,
      isBest,
      isChosen,
      marks,
      shortfalls,
      remarks: remarksOn(t, offer, offer.surpluses.map(named)),
      message: quotation?.message ?? '',
    };
  });
}
