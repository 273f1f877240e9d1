import { dotted } from '@lukluk/domain/catalog/wording';
import { descriptionIn, periodText, titleIn } from '@lukluk/domain/deals/wording';
import { isId } from '@lukluk/domain/validation/fields';
import { stringsIn } from '../../plumbing/strings.js';
import { findStartedDeal } from '../deals/liveDeals.js';

export async function readDealPage({ db }, { params: { dealId }, language, now }) {
  const deal = isId(dealId) && (await findStartedDeal(db, dealId, now));
  if (!deal) return undefined;

  const { shop } = deal;
  const page = { title: titleIn(language, deal), path: `/deals/${deal.id}` };
  if (deal.phase === 'ended') {
    return {
      ...page,
      description: dotted(stringsIn(language, 'deals')('ended'), shop.name),
      pictureUrl: shop.logoUrl,
    };
  }
  // Dates rather than "Ends Sunday", since a chat keeps a preview for good.
  const period = periodText(deal, { language, timezone: shop.timezone, now });
  return {
    ...page,
    description: dotted(shop.name, period, descriptionIn(language, deal)),
    pictureUrl: deal.imageUrl ?? shop.logoUrl,
  };
}
