import * as shoppers from '@lukluk/domain/deals/endpoints';
import { phaseAt } from '@lukluk/domain/deals/phases';
import * as managers from '@lukluk/domain/deals/planner/endpoints';
import { nextFreeDates, repeatsOf, runTogether } from '@lukluk/domain/deals/planner/repeats';
import { doubtsAbout, NO_TERMS, termsAfter } from '@lukluk/domain/deals/planner/terms';
import { readPastedSpecials } from '@lukluk/domain/deals/specials/endpoints';
import { readLines } from '@lukluk/domain/deals/specials/readLines';
import { settleLines, sortOutcomes } from '@lukluk/domain/deals/specials/settleLines';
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
    const withBest = (deal) => ({
      ...deal,
      bestProducts: deal.productIds.slice(0, query.best).map((id) => byId(data.products, id)),
    });
    return onePage(inPhase('live').filter(isWanted).map(withBest));
  }
  function add(deal) {
    data.deals.push({ ...deal, id: nextId(data.deals) });
    return data.deals.at(-1);
  }
  function create({ params: { businessId }, body }) {
    const deal = add({ ...BLANK, ...body, ...termsAfter(NO_TERMS, body), businessId });
    const { timezone } = byId(data.shops, businessId);
    for (const dates of body.repeat ? repeatsOf(deal, body.repeat, timezone) : [])
      add({ ...deal, ...dates });
    return deal;
  }
  function duplicate({ params }) {
    const deal = byId(data.deals, params.dealId);
    const { timezone } = byId(data.shops, params.businessId);
    return add({ ...deal, ...nextFreeDates(deal, { taken: [], timezone, now: new Date() }) });
  }
  function timeline({ query: { from: startsAt, until: endsAt } }) {
    const items = data.deals.filter((deal) => runTogether(deal, { startsAt, endsAt }));
    return { items, total: items.length };
  }
  function withListing(id) {
    const product = byId(data.products, id);
    return { ...product, listed: product.visible };
  }
  function check({ body }) {
    const chosen = body.productIds.map(withListing);
    return { ...warningsOf(body), productCount: chosen.length, ...doubtsAbout(body, chosen) };
  }
  function readPasted({ body }) {
    const lines = readLines(
      body.text.split('\n').map((text, at) => ({ row: at + 1, cells: [text] })),
    );
    return sortOutcomes(lines, settleLines(lines, data.products));
  }
  function update({ params, body }) {
    const deal = byId(data.deals, params.dealId);
    return Object.assign(deal, body, termsAfter(deal, body), { version: deal.version + 1 });
  }

  return [
    [shoppers.listDeals, listLive],
    [shoppers.getDeal, ({ params }) => described(byId(data.deals, params.dealId))],
    [shoppers.listDealCategories, () => onePage([])],
    [shoppers.getDealSchedule, () => ({ nextChangeAt: null, fingerprint: 'unchanging' })],
    [managers.createDeal, create],
    [managers.updateDeal, update],
    [managers.endDeal, ({ params }) => update({ params, body: { endsAt: new Date() } })],
    [managers.getOwnDeal, ({ params }) => byId(data.deals, params.dealId)],
    [managers.listPlannedDeals, ({ query }) => onePage(inPhase(query.phase))],
    [managers.checkDeal, check],
    [managers.duplicateDeal, duplicate],
    [managers.getDealTimeline, timeline],
    [managers.previewChosenProducts, ({ query }) => onePage(query.ids.map(withListing))],
    [readPastedSpecials, readPasted],
    [managers.previewDeals, ({ query }) => onePage(inPhase('live', new Date(query.at)))],
    [
      managers.previewProducts,
      ({ params }) => onePage(data.products.filter(({ shop }) => shop.id === params.businessId)),
    ],
  ];
}
