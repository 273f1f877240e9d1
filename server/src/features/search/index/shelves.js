// What products have from their shop and category is kept once, so a rename touches no product.
import { saleCovers } from '@lukluk/domain/deals/planner/terms';
import { priceUnderDeal } from '@lukluk/domain/deals/prices';
import { withVat } from '@lukluk/domain/money/vat';
import { stemOf } from '@lukluk/domain/names/stems';
import { fold, wordsOf } from '@lukluk/domain/text/fold';
import keyBy from 'lodash/keyBy.js';
import sortBy from 'lodash/sortBy.js';
import { keyIn, piecesOf, spellingsOf } from './spellings.js';

/**
 * @typedef {object} Shelf The products that share a shop, a category and their `visible` switch.
 * @property {string} shopId
 * @property {?string} categoryId
 * @property {boolean} listed whether shoppers may see them
 * @property {{ id: string, nameKeys: string[] }[]} categories from the top level down
 * @property {string[]} stems of those categories' names
 * @property {object[]} sales those that cover it, each with `payableOf(priceVt)`
 * @property {Set<number>} slots
 * @property {Map<string, object>} runs its products in the orders lately asked for, as
 *   firstEntries.js sorted them. Any change to them or to their shop clears it.
 */

/** What the spellings of one category's name share. */
export const nameKey = (name) => wordsOf(name).map(stemOf).join(' ') || fold(name);

/** Gives a shop or a shelf its `stems`, and files it under each. */
function refile(byStem, named, stems) {
  for (const stem of named.stems) byStem.get(stem).delete(named);
  named.stems = stems;
  for (const stem of stems) byStem.set(stem, (byStem.get(stem) ?? new Set()).add(named));
}

const withAll = (byStem, phrase) =>
  [...(byStem.get(phrase[0]) ?? [])].filter(({ stems }) =>
    phrase.every((stem) => stems.includes(stem)),
  );

/** A shop has far fewer prices than products, so each is worked out once. */
function withPrices(sale, vatSetup) {
  const payable = new Map();
  function payableOf(priceVt) {
    if (!payable.has(priceVt))
      payable.set(priceVt, withVat(priceUnderDeal(priceVt, sale), vatSetup));
    return payable.get(priceVt);
  }
  return { ...sale, payableOf };
}

export function createShelves(vocabulary) {
  const shops = new Map();
  const [byShopStem, byCategoryStem] = [new Map(), new Map()];
  const stemsIn = (names) => names.flatMap(piecesOf).flatMap(spellingsOf).map(vocabulary.learn);

  function shopWith(id) {
    if (!shops.has(id))
      shops.set(id, {
        id,
        summary: null,
        deals: new Map(),
        dealsChangeAt: [],
        stems: [],
        shelves: new Map(),
      });
    return shops.get(id);
  }

  /** @returns {Shelf} */
  function shelfFor({ businessId, categoryId, visible, listed }) {
    // One string for all of a shop's shelves, which is quicker to compare than its copies.
    const { id: shopId, shelves } = shopWith(businessId);
    const key = `${categoryId} ${visible}`;
    if (!shelves.has(key))
      shelves.set(key, {
        shopId,
        categoryId,
        listed,
        categories: [],
        stems: [],
        sales: [],
        slots: new Set(),
        runs: new Map(),
      });
    return shelves.get(key);
  }

  const ofShop = (shopId) => [...(shops.get(shopId)?.shelves.values() ?? [])];

  return {
    /** By id, each shop's `summary`, its `deals` by id, and in order the moments that they change at. */
    shops,
    shelfFor,
    ofShop,
    all: () => [...shops.keys()].flatMap(ofShop),
    inCategoriesWith: (phrase) => withAll(byCategoryStem, phrase),
    shopIdsWith: (phrase) => withAll(byShopStem, phrase).map(({ id }) => id),

    /** Takes what `readShopEntry` gives. A deleted shop's summary stays until its products have gone. */
    setShop(shopId, { summary = shopWith(shopId).summary, shelves: rows, deals }) {
      const sales = deals.filter(({ isSale }) => isSale).map((sale) => withPrices(sale, summary));
      const shop = shopWith(shopId);
      const moments = deals.flatMap(({ startsAt, endsAt }) => [startsAt, endsAt]).map(Date.parse);
      Object.assign(shop, {
        summary,
        dealsChangeAt: sortBy(moments),
        deals: new Map(deals.map((deal) => [deal.id, deal])),
      });
      refile(byShopStem, shop, stemsIn([summary?.name]));
      const categories = keyBy(
        rows.map(({ categoryId: id, nameEn, nameFr }) => {
          const names = [nameEn, nameFr].filter(Boolean);
          const inFrench = stemsIn([nameFr]).map((stem) => keyIn('fr', stem));
          return { id, nameKeys: names.map(nameKey), stems: [...stemsIn(names), ...inFrench] };
        }),
        'id',
      );
      // The shelves of a deleted category have no row, and must not keep its names.
      for (const shelf of ofShop(shopId)) Object.assign(shelf, { categories: [], runs: new Map() });
      for (const row of rows) {
        const shelf = shelfFor(row);
        shelf.listed = row.listed;
        shelf.categories = row.path?.map((id) => categories[id]) ?? [];
        shelf.sales = sales.filter((sale) => saleCovers(sale, row.path));
        refile(
          byCategoryStem,
          shelf,
          shelf.categories.flatMap(({ stems }) => stems),
        );
      }
    },
  };
}
