import { dealPath, productPath, shopPath } from '@lukluk/domain/sharing/links';
import express from 'express';
import sql, { raw } from 'sql-template-tag';
import { dealIsShown } from '../catalog/dealCover.js';
import { productIsListed, shopIsListed, shopListsAProduct } from '../catalog/listing.js';
import { html } from './html.js';

// A sitemap may hold 50,000 addresses. Each takes one range of ids, so none is slow to read.
const IDS_PER_SITEMAP = 10_000;
const NAMESPACE = 'http://www.sitemaps.org/schemas/sitemap/0.9';

const KINDS = {
  shops: {
    table: raw('businesses'),
    column: raw('slug'),
    pathOf: shopPath,
    isListed: () => shopListsAProduct('item'),
  },
  products: {
    table: raw('products'),
    column: raw('id'),
    pathOf: productPath,
    isListed: () => productIsListed('item'),
  },
  deals: {
    table: raw('deals'),
    column: raw('id'),
    pathOf: dealPath,
    isListed: (now) => sql`${dealIsShown('item', now)}
      and item.business_id in (select id from businesses shop where ${shopIsListed('shop')})`,
  },
};

const listedIn = ({ table, column, isListed }, part, now) => sql`
  select ${column} from ${table} item
  where id >= ${part}::bigint * ${IDS_PER_SITEMAP} and id < (${part}::bigint + 1) * ${IDS_PER_SITEMAP}
    and ${isListed(now)}
  order by id`;

async function findSitemaps(db, [name, kind], now) {
  const parts = await db.rows(sql`
    select part
    from generate_series(0, (select max(id) from ${kind.table}) / ${IDS_PER_SITEMAP}) part,
      lateral (${listedIn(kind, raw('part'), now)} limit 1) first_item`);
  return parts.map(({ part }) => `/sitemap-${name}-${part}.xml`);
}

// Searches are endless, and lead to nothing that the sitemap lacks.
const robotsText = (publicUrl) => `User-agent: *
Disallow: /search
Disallow: /business

Sitemap: ${publicUrl}/sitemap.xml
`;

/** Tells search engines of every listed shop, product and live deal. */
export function sitemaps({ settings: { publicUrl }, db, clock }) {
  function send(response, [list, entry], paths) {
    const entries = paths.map((path) => html`<${entry}><loc>${publicUrl + path}</loc></${entry}>`);
    const body = html`<${list} xmlns="${NAMESPACE}">${entries}</${list}>`;
    response.type('xml').send(`<?xml version="1.0" encoding="UTF-8"?>${body}`);
  }
  const sendPages = (response, paths) => send(response, ['urlset', 'url'], paths);

  return express
    .Router()
    .get('/robots.txt', (request, response) => response.type('text').send(robotsText(publicUrl)))
    .get('/sitemap.xml', async (request, response) => {
      const found = Object.entries(KINDS).map((kind) => findSitemaps(db, kind, clock.now()));
      const paths = ['/sitemap-site.xml', ...(await Promise.all(found)).flat()];
      send(response, ['sitemapindex', 'sitemap'], paths);
    })
    .get('/sitemap-site.xml', (request, response) => sendPages(response, ['/', '/deals']))
    .get(/^\/sitemap-(\w+)-(\d{1,9})\.xml$/, async ({ params }, response, next) => {
      if (!Object.hasOwn(KINDS, params[0])) return next();
      const kind = KINDS[params[0]];
      const rows = await db.rows(listedIn(kind, params[1], clock.now()));
      return sendPages(response, rows.map(kind.pathOf));
    });
}
