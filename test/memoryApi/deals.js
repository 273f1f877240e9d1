import * as shoppers from '@lukluk/domain/deals/endpoints';
import { phaseAt } from '@lukluk/domain/deals/phases';
import * as managers from '@lukluk/domain/deals/planner/endpoints';
import { NO_TERMS, termsAfter } from '@lukluk/domain/deals/planner/terms';
import { byId, nextId, onePage } from './replies';

const BLANK = {
  titleFr: null,
  description: '',
  descriptionFr: null,
  imageUrl: null,
  announced: false,
  plannedEndsAt: null,
  version: 1,
};

export function dealsHandlers(data) {
  data.deals = [];

  const warningsOf = ({ productIds }) => ({
    hiddenProducts: productIds.filter((id) => !byId(data.products, id).visible).length,
    soldOutProducts: productIds.filter((id) => byId(data.products, id).stock === 0).length,
    notLoweredProducts: 0,
    notShown: false,
    overlaps: [],
  });
  const described = (deal) => ({
    ...deal,
    shop: byId(data.shops, deal.businessId),
    phase: phaseAt(deal, new Date()),
    productCount: deal.productIds.length,
    setPriceCount: Object.keys(deal.prices).length,
    bundleCount: Object.keys(deal.bundles).length,
    requestCount: 0,
    warnings: warningsOf(deal),
  });
  const inPhase = (phase, now = new Date()) =>
    data.deals.filter((deal) => phaseAt(deal, now) === phase).map(described);

  function listLive({ query }) {
    const isWanted = ({ shop }) =>
      ['', shop.id].includes(query.shop) && ['', shop.town].includes(query.town);
    return onePage(inPhase('live').filter(isWanted));
  }
  function create({ params: { businessId }, body }) {
    const terms = termsAfter(NO_TERMS, body);
    data.deals.push({ ...BLANK, ...body, ...terms, businessId, id: nextId(data.deals) });
    return data.deals.at(-1);
  }
  function update({ params, body }) {
    const deal = byId(data.deals, params.dealId);
    return Object.assign(deal, body, termsAfter(deal, body), { version: deal.version + 1 });
  }

  return [
    [shoppers.listDeals, listLive],
    [shoppers.getDeal, ({ params }) => described(byId(data.deals, params.dealId))],
    [shoppers.getDealSchedule, () => ({ nextChangeAt: null, fingerprint: 'unchanging' })],
    [managers.createDeal, create],
    [managers.updateDeal, update],
    [managers.endDeal, ({ params }) => update({ params, body: { endsAt: new Date() } })],
    [managers.getOwnDeal, ({ params }) => byId(data.deals, params.dealId)],
    [managers.listPlannedDeals, ({ query }) => onePage(inPhase(query.phase))],
    [managers.checkDeal, ({ body }) => warningsOf(body)],
    [managers.previewDeals, ({ query }) => onePage(inPhase('live', new Date(query.at)))],
    [
      managers.previewProducts,
      ({ params }) => onePage(data.products.filter(({ shop }) => shop.id === params.businessId)),
    ],
  ];
}
