import { priceReaderFor, settleAmong } from '@lukluk/domain/deals/specials/settleLines';
import keyBy from 'lodash/keyBy.js';
import maxBy from 'lodash/maxBy.js';
import { findShopProducts } from '../../catalog/products.js';
import { matchInOwnShop } from '../../matching/matchItems.js';

// With more unknown names than this, the list is another shop's.
const MOST_LOOKED_UP = 200;

const wordiestLabel = ({ readings: [{ labels }] }) =>
  maxBy(labels, (label) => label.match(/\p{L}/gu)?.length ?? 0);

/** Settles, by the matching of names, the lines that name no product exactly. Gives all outcomes. */
export async function settleLooseNames(services, businessId, { lines, outcomes }, now) {
  const loose = lines
    .filter((_, at) => outcomes[at].reason === 'no_product')
    .slice(0, MOST_LOOKED_UP);
  const items = loose.map((line) => ({ nameEn: wordiestLabel(line) }));
  const matches = await matchInOwnShop(
    await services.searchIndex.current(businessId),
    items,
    businessId,
  );
  const ids = matches.flat().map(({ id }) => id);
  const products = keyBy(await findShopProducts(services.db, businessId, ids, now), 'id');
  const readPrice = priceReaderFor(lines);

  return lines.map((line, at) => {
    const found = matches[loose.indexOf(line)]?.filter(({ id }) => products[id]);
    if (!found) return outcomes[at];
    const isSure = found.filter(({ fit }) => fit === 'sure').length === 1;
    const likeliest = found.map(({ id }) => products[id]);
    return settleAmong(likeliest, line, { readPrice, isSure });
  });
}
