-- Multi-buys, sales over categories or a whole shop, and deals that repeat.

alter table deal_products
  add bundle_qty integer check (bundle_qty > 1),
  add bundle_price_vt integer check (bundle_price_vt > 0),
  add while_stocks_last boolean not null default false,
  add check ((bundle_qty is null) = (bundle_price_vt is null));

alter table deals
  -- A sale links no products. Each read works out which ones it covers.
  add whole_shop boolean not null default false,
  add category_ids bigint[] not null default '{}',
  add is_sale boolean not null generated always as (whole_shop or category_ids <> '{}') stored,
  -- Stays true when the products that had the prices are deleted.
  add sets_prices boolean not null default false,
  add has_discount boolean not null
    generated always as (sets_prices or percent_off is not null) stored,
  add announced boolean not null default false,
  -- The end that it had before it was ended early.
  add planned_ends_at timestamptz,
  -- Shared by a deal and its copies, so that no two of them fall together.
  add series_id uuid not null default gen_random_uuid(),
  add check (percent_off is not null or not is_sale);

create index on deals (business_id, ends_at) where is_sale;

update deals set sets_prices = true
where id in (select deal_id from deal_products where set_price_vt is not null);

-- Until here, a copy could be told only by its title and its length.
update deals d set series_id = alike.series_id
from (
  select id, first_value(series_id)
    over (partition by business_id, title, ends_at - starts_at order by id) as series_id
  from deals
) alike
where alike.id = d.id and alike.series_id <> d.series_id;
