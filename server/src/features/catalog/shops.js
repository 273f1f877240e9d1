import { notFound } from '@lukluk/domain/api/problem';
import { fold } from '@lukluk/domain/text/fold';
import { id, isId, isStorable } from '@lukluk/domain/validation/fields';
import sql, { empty } from 'sql-template-tag';
import { z } from 'zod/v3';
import { readCursor, toPage, wholeList } from '../../plumbing/db/paging.js';
import { dealIsShown } from './dealCover.js';
import { shopIsListed, shopListsAProduct } from './listing.js';

const MAX_TOWNS = 200;

const position = z.tuple([z.string().refine(isStorable), id]);

const selectListedShops = (now) => sql`
  select b.id, b.slug, b.name, b.tagline, b.town, b.address, b.phone, b.logo_url, b.cover_url,
    b.theme_color, b.accent_color, b.layout, b.bilingual, b.timezone, b.hours, b.delivery_options,
    b.whatsapp, b.facebook, b.verified, b.reply_minutes,
    b.vat_registered, b.vat_rate, b.prices_include_vat, fold_text(b.name) collate "C" as sort_name,
    (select count(*)::int from deals d where d.business_id = b.id and ${dealIsShown('d', now)})
      as active_deals
  from businesses b
  where ${shopIsListed('b')}`;

export const shopIsAt = (idOrSlug) =>
  isId(idOrSlug) ? sql`b.id = ${idOrSlug}` : sql`b.slug = ${idOrSlug.toLowerCase()}`;

export const findListedShop = (db, idOrSlug, now) =>
  db.row(sql`${selectListedShops(now)} and ${shopIsAt(idOrSlug)}`, { prepared: true });

/** Those of `ids` that are listed, in the order given. */
export const findListedShops = (db, ids, now) =>
  db.rows(sql`
    ${selectListedShops(now)} and b.id = any (${ids}) order by array_position(${ids}::bigint[], b.id)`);

export async function requireListedShop(db, idOrSlug, now) {
  const shop = await findListedShop(db, idOrSlug, now);
  if (!shop) throw notFound('shop');
  return shop;
}

export async function readShopsPage(db, { q, ids, town, cursor, limit }, now) {
  const after = readCursor(cursor, position);
  const shops = await db.rows(
    sql`
      ${selectListedShops(now)} and ${shopListsAProduct('b')}
      ${q ? sql`and strpos(fold_text(b.name), ${fold(q)}) > 0` : empty}
      ${ids ? sql`and b.id = any (${ids})` : empty}
      ${town ? sql`and fold_text(b.town) = ${fold(town)}` : empty}
      ${after ? sql`and (fold_text(b.name) collate "C", b.id) > (${after[0]}, ${after[1]})` : empty}
      order by sort_name, b.id limit ${limit + 1}`,
    { prepared: true },
  );
  return toPage(shops, limit, (shop) => [shop.sortName, shop.id]);
}

/** The towns that have a shop, those with the most first. */
export const readTowns = async (db) =>
  wholeList(
    await db.rows(sql`
      select mode() within group (order by b.town collate "C") as name
      from businesses b where b.town <> '' and ${shopListsAProduct('b')}
      group by fold_text(b.town) order by count(*) desc, name limit ${MAX_TOWNS}`),
  );
