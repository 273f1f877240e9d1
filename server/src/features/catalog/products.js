import { productFieldsBut } from '@lukluk/domain/catalog/inventory/inputs';
import { productShape } from '@lukluk/domain/catalog/shapes';
import { priceAt } from '@lukluk/domain/deals/prices';
import uniq from 'lodash/uniq.js';
import sql, { empty } from 'sql-template-tag';
import { columnsOf } from '../../plumbing/db/fragments.js';
import { liveSalesOver } from './dealCover.js';
import { dealIsLive, productIsListed, productIsSwitchedOn } from './listing.js';
import {
  AS_WRITTEN,
  bigint,
  checkedInTurn,
  moment,
  opaque,
  WITH_PRODUCT,
} from './lists/fragments.js';

/** The fields that shoppers get just as they are stored. */
export const SHOWN_FIELDS = productFieldsBut('imageUrls').filter(
  (field) => field in productShape.shape,
);

/** What shoppers and members alike get of a product `p`. pg reads JSON faster than arrays. */
export const COMMON_COLUMNS = sql`
  p.id, p.business_id, ${columnsOf('p', SHOWN_FIELDS)},
  to_json(p.image_urls) as image_urls, to_json(p.option_values) as option_values,
  (select summary from group_summaries where group_id = p.group_id) as "group"`;

export const liveDealsColumn = (now) => sql`
  to_json(array(
    select json_build_object(
      'id', deal_id::text, 'percentOff', percent_off, 'setPriceVt', set_price_vt,
      'bundle', case when bundle_qty is not null
        then json_build_object('qty', bundle_qty, 'priceVt', bundle_price_vt) end,
      'whileStocksLast', while_stocks_last, 'hasDiscount', has_discount,
      'endsAt', to_char(ends_at at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')
    )
    from (
      select deal_id, ends_at, percent_off, has_discount, set_price_vt, bundle_qty, bundle_price_vt,
        while_stocks_last
      from deal_prices dp where dp.product_id = p.id and ${dealIsLive('dp', now)}
      union all
      select id, ends_at, percent_off, true, null, null, null, false from ${liveSalesOver('p', now)}
    ) live
  )) as deals`;

/** Follows the columns of a list, if it is `grouped`: another listed variant that is on a deal. */
export const andVariantOnDeal = (grouped, now) =>
  grouped
    ? sql`, case when p.group_id is not null then (
        select to_json(variant) from (
          select product_id from card_index c
          where card_id = p.group_id and product_id <> p.id and ends_at < 'infinity'
            and ${dealIsLive('c', now)} and in_stock and ${productIsSwitchedOn('c')}
          order by ends_at desc limit 1
        ) other, lateral (
          select p.id::text, p.price_vt as "priceVt", ${liveDealsColumn(now)}
          from products p where p.id = other.product_id ${AS_WRITTEN}
        ) variant
      ) end as variant_on_deal`
    : empty;

/** What `toProduct` needs of a product `p`. Given the `shopId` of all rows, it reads that shop once. */
export const productColumns = (now, shopId = sql`p.business_id`) => sql`
  ${COMMON_COLUMNS}, ${liveDealsColumn(now)}, (
    select json_build_object(
      'id', id::text, 'slug', slug, 'name', name, 'themeColor', theme_color,
      'vatRegistered', vat_registered, 'vatRate', vat_rate, 'pricesIncludeVat', prices_include_vat)
    from businesses where id = ${shopId} limit 1
  ) as shop`;

/** Completes the row in place, since copying a page of rows took a tenth of a request's time. */
export function toProduct(row, now) {
  row.deals.sort((a, b) => a.id - b.id);
  const { dealPriceVt, payableVt } = priceAt(row, row.shop, now);
  row.dealPriceVt = dealPriceVt;
  row.payableVt = payableVt;
  return row;
}

/** The only listed variant of a group stands for nothing but itself. */
export function toListItem(row, now, leadsItsGroup) {
  row.standsForGroup = (leadsItsGroup && row.group?.variantCount > 1) || undefined;
  row.variantOnDeal = (row.standsForGroup && row.variantOnDeal) ?? undefined;
  return toProduct(row, now);
}

/** The `columns` of the products `p` that have these ids and meet `condition`, in the order given. */
export const readProductRows = (db, ids, columns, condition) =>
  db.rows(
    sql`
      select ${columns}
      from unnest(${opaque(uniq(ids), 'bigint[]')}) with ordinality page (product_id) ${WITH_PRODUCT}
      where ${checkedInTurn([condition])} order by ordinality`,
    { prepared: true },
  );

async function findProducts(db, ids, condition, now) {
  const rows = await readProductRows(db, ids, productColumns(moment(now)), condition);
  return rows.map((row) => toProduct(row, now));
}

/** Those of `ids` that are listed, in the order given, priced as of `now`. */
export const findListedProducts = (db, ids, now) =>
  findProducts(db, ids, productIsListed('p'), now);

/** The same of a shop's own products, hidden ones too. For its members. */
export const findShopProducts = (db, businessId, ids, now) =>
  findProducts(db, ids, sql`p.business_id = ${bigint(businessId)}`, now);

async function findDescribed(db, condition, now) {
  const rows = await db.rows(
    sql`
      select ${productColumns(now)}, p.desc_en, p.desc_fr
      from products p where ${condition} and ${productIsListed('p')}`,
    { prepared: true },
  );
  return rows.map((row) => toProduct(row, now));
}

export const findListedProduct = async (db, productId, now) =>
  (await findDescribed(db, sql`p.id = ${productId}`, now))[0];

export const findListedVariants = (db, groupId, now) =>
  findDescribed(db, sql`p.group_id = ${groupId}`, now);
