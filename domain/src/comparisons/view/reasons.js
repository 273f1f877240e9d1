// Why an offer is the best, and how a Purchase compares with the other ways to buy.
import { needsAddress } from '../../businesses/delivery.js';
import { sumOf } from '../../money/amounts.js';
import { stringsIn } from '../../text/i18n.js';
import { nameIn } from '../../text/languages.js';
import { canAccept, drawbacksOf } from '../offers.js';
import { cellOf, wantedRows } from '../pricedRows.js';
import { savingOnClosest, supplierOf, takenIn } from '../purchases.js';
import { drawbackSentences, inTurn, sentence } from './sentences.js';

export const headingsOf = (offers) => offers.map(({ heading }) => heading).join(', ');

const isIn = ({ parts }, offer) => parts.some(({ requestId }) => requestId === offer.requestId);

function handoverText(language, offers) {
  const t = stringsIn(language, 'comparisons');
  const count = offers.filter(({ deliveryMethod }) => needsAddress(deliveryMethod)).length;
  if (count === 0) return t('handover.collected');
  if (offers.length === 1) return t('handover.delivered');
  return count === 2 ? t('handover.both') : t('handover.counted', { count });
}

/** `onCard` leaves out the shop and total, which the best offer's card shows. */
export function verdictSentences(language, { verdict, offers }, { onCard } = {}) {
  const [named, ...tied] = offers.filter(({ requestId }) =>
    [...verdict.requestIds, verdict.closestRequestId].includes(requestId),
  );
  const facts = {
    ...verdict,
    shop: named?.heading,
    otherShops: headingsOf(tied),
    handover: named && handoverText(language, [named]),
  };
  return inTurn(
    sentence(language, `${onCard ? 'verdictOnCard' : 'verdict'}.${verdict.code}`, facts),
    ...drawbackSentences(language, verdict),
  );
}

export function purchaseTitle(
  language,
  { proposal, itemCount },
  { totalVt, rowsInFull, savingVt },
) {
  const t = stringsIn(language, 'comparisons');
  const isUnbeaten = proposal
    ? rowsInFull >= proposal.rowsInFull && totalVt <= proposal.totalVt
    : savingVt !== null && savingVt >= 0;
  if (!isUnbeaten) return t('purchase.own');
  return t(rowsInFull === itemCount ? 'purchase.cheapest' : 'purchase.fullest');
}

function standingOf({ offers, verdict, itemCount }, { parts, rowsInFull, savingVt }) {
  if (savingVt) return savingVt > 0 ? 'saves' : 'costsMore';
  if (savingVt === 0) return parts.length === 1 && verdict.code === 'best' ? 'best' : 'unbeaten';
  if (verdict.totalVt !== null) return 'notComplete';
  if (rowsInFull === itemCount) return 'noneComplete';
  const isFullest = offers.filter(canAccept).every((offer) => offer.rowsInFull < rowsInFull);
  return isFullest ? 'fullest' : 'noneComplete';
}

function againstOneShop(language, judged, purchase) {
  const { offers, verdict } = judged;
  const savingVt = purchase.parts.length > 1 && savingOnClosest(judged, purchase);
  if (savingVt > 0) {
    const closest = offers.find(({ requestId }) => requestId === verdict.closestRequestId);
    return sentence(language, 'reasons.savesOnClosest', { savingVt, shop: closest.heading });
  }
  return sentence(language, `reasons.${standingOf(judged, purchase)}`, {
    differenceVt: Math.abs(purchase.savingVt) || verdict.savingVt,
    bestVt: verdict.totalVt,
  });
}

export function purchaseSummary(language, judged, purchase) {
  const { offers, rows, proposal, itemCount } = judged;
  const { totalVt, rowsInFull, lineIds } = purchase;
  const sellers = offers.filter((offer) => isIn(purchase, offer));
  const overSplitVt = proposal?.rowsInFull === rowsInFull ? totalVt - proposal.totalVt : 0;
  const taken = wantedRows(rows).flatMap((row) => takenIn(row, lineIds));
  return inTurn(
    sentence(language, rowsInFull === itemCount ? 'purchase.everything' : 'purchase.some', {
      rowsInFull,
      itemCount,
      handover: handoverText(language, sellers),
    }),
    againstOneShop(language, judged, purchase),
    ...drawbackSentences(language, drawbacksOf(taken)),
    overSplitVt > 0 && sentence(language, 'reasons.overSplit', { differenceVt: overSplitVt }),
  );
}

/** Why the shop with the most tempting prices is not in a purchase, if there is a reason. */
export function passedOverNote(language, { offers, rows }, purchase) {
  const supplied = wantedRows(rows).map((row) => ({ row, by: supplierOf(row, purchase.lineIds) }));

  function temptationOf(offer) {
    const cheaper = supplied.flatMap(({ row, by }) => {
      const { supply, costVt } = cellOf(row, offer.requestId);
      return supply === 'full' && costVt < by?.costVt ? { row, gainVt: by.costVt - costVt } : [];
    });
    return { offer, cheaper, gainVt: sumOf(cheaper.map(({ gainVt }) => gainVt)) };
  }
  const [most] = offers
    .filter((offer) => canAccept(offer) && !isIn(purchase, offer))
    .map(temptationOf)
    .filter(({ gainVt }) => gainVt > 0)
    .filter(({ offer, gainVt }) => !offer.quotation.allowsPart || gainVt <= offer.deliveryVt)
    .sort((a, b) => b.gainVt - a.gainVt);
  if (!most) return null;

  const { offer, cheaper, gainVt } = most;
  const t = stringsIn(language, 'comparisons');
  const fee = needsAddress(offer.deliveryMethod) ? 'delivery' : 'collection';
  return t('passedOver.cheaper', {
    count: cheaper.length,
    item: nameIn(language, cheaper[0].row),
    gainVt,
    shop: offer.heading,
    snag: t(`passedOver.${offer.quotation.allowsPart ? fee : 'wholeOnly'}`, {
      feeVt: offer.deliveryVt,
    }),
  });
}
