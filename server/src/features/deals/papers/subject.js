import { hash } from 'node:crypto';
import { photoOf } from '@lukluk/domain/catalog/arrangement';
import { mostProductsOn } from '@lukluk/domain/deals/papers/limits';
import { dealPath } from '@lukluk/domain/sharing/links';
import clamp from 'lodash/clamp.js';
import pick from 'lodash/pick.js';
import sql from 'sql-template-tag';
import { listedProductCount } from '../../catalog/dealCover.js';
import { readBestProducts } from '../bestProducts.js';

/**
 * @typedef {object} Subject all that a deal's paper is drawn from
 * @property {object} deal with its `productCount`
 * @property {object} shop
 * @property {object[]} products the best first, each with the deals that it has `at` that moment
 * @property {object[]} categories the listed ones that a sale names
 * @property {Date} at
 * @property {string} language
 * @property {string} link
 * @property {string} mediaDir
 */

const ANNOUNCED = ['id', 'title', 'titleFr', 'startsAt'];
const PRINTED = ['nameEn', 'nameFr', 'sku', 'unit', 'categoryId', 'priceVt', 'deals'];

const readLetterhead = (db, { businessId }) =>
  db.row(sql`
    select slug, name, tagline, address, town, phone, logo_url, theme_color, timezone,
      vat_registered, vat_rate, prices_include_vat
    from businesses where id = ${businessId}`);

/** The Subject of a deal that shoppers may know only the title and start of. */
export const readAnnouncement = async ({ db, settings }, deal, { language }) => ({
  deal: pick(deal, ANNOUNCED),
  shop: await readLetterhead(db, deal),
  products: [],
  categories: [],
  language,
  link: settings.publicUrl + dealPath(deal),
  mediaDir: settings.mediaDir,
});

/** The Subject of one `paper`. A deal that is not live is priced as of its first or last moment. */
export async function readSubject(services, deal, { paper, language, now }) {
  const { db } = services;
  const at = new Date(clamp(+now, Date.parse(deal.startsAt), Date.parse(deal.endsAt) - 1));
  const [products] = await readBestProducts(db, [deal], mostProductsOn(paper, deal), at);
  return {
    ...(await readAnnouncement(services, deal, { language })),
    deal,
    at,
    products: products.map((it) => ({ ...pick(it, PRINTED), photoUrl: photoOf(it) })),
    categories: await db.rows(sql`
      select name_en, name_fr from categories
      where id = any(${deal.categoryIds}) and listed order by sort_order, id`),
  };
}

export const findCountedDeal = (db, { businessId, dealId }) =>
  db.row(sql`
    select d.*, ${listedProductCount('d')} as product_count
    from deals d where d.id = ${dealId} and d.business_id = ${businessId}`);

/** Equal for two Subjects that draw the same. The moment has had its say in the products' deals. */
export const fingerprintOf = (subject) => hash('sha256', JSON.stringify({ ...subject, at: null }));
