-- What product lists are filtered and sorted by. Each table is derived from others, as its `fresh_`
-- twin says, and 026_list_triggers.sql keeps it so. docs/search.md explains the design.

-- These two repeat domain/src/text/sortKey.js, and a property test holds them equal.
create function number_key(written text) returns text
language plpgsql immutable strict parallel safe as $$
declare
  parts numeric[] := string_to_array(translate(written, ',/-', '.  '), ' ');
  number numeric := case cardinality(parts)
    when 1 then parts[1]
    when 2 then parts[1] / parts[2]
    else parts[1] + parts[2] / parts[3]
  end;
begin
  return least(length(trunc(number)::text), 9)::text || trim_scale(number)::text || ' ';
end $$;

create function sort_key_of(original text) returns text
language plpgsql immutable strict parallel safe as $$
declare
  folded text collate "C" := fold_text(regexp_replace(original, '([0-9])([¼-¾⅛-⅞])', '\1 \2', 'g'));
  -- Folded text has no capital, so one can mark off the numbers: every second piece is one.
  pieces text[] := string_to_array(regexp_replace(
    regexp_replace(
      replace(folded, '⁄', '/'),
      '([1-9][0-9]*)(?:,([0-9]{3})| (000|[0-9]00(?= ?l)))(?![0-9])', '\1\2\3', 'g'
    ),
    '(?:[0-9]{1,2}[ -])?1?[13579]/(?:2|4|8|16|32|64)(?![0-9]) ?|[0-9]+(?:[.,][0-9]+)? ?', 'N\&N', 'g'
  ), 'N');
begin
  for place in 2 .. cardinality(pieces) by 2 loop
    pieces[place] := number_key(rtrim(pieces[place]));
  end loop;
  return left(array_to_string(pieces, ''), 120);
end $$;

-- A price on request is the largest integer, which no price with its VAT reaches.
create function payable_vt(price integer, percent_off integer, set_price integer, shop businesses)
returns integer language sql immutable parallel safe
return case when price is null then 2147483647 else round(
  coalesce(round(price * 0.01 * (100 - percent_off)), least(price, set_price))
  * case when shop.vat_registered and not shop.prices_include_vat
      then 1 + shop.vat_rate * 0.01 else 1 end
) end;

-- It holds no price, so that new prices leave its indexes alone.
create view fresh_product_index as
select p.id as product_id, p.business_id, p.category_id, coalesce(p.group_id, p.id) as card_id,
  p.visible, p.stock is distinct from 0 as in_stock, p.featured,
  coalesce(keys.english, keys.french) collate "C" as sort_name_en,
  coalesce(keys.french, keys.english) collate "C" as sort_name_fr
from products p
-- The offset has each key worked out once.
cross join lateral (select sort_key_of(p.name_en), sort_key_of(p.name_fr) offset 0)
  keys (english, french);

create table product_index as table fresh_product_index;
alter table product_index add primary key (product_id);
create index product_index_featured on product_index (business_id) where featured;

-- How well a product shows a deal that asks `offer` for it: the lower, the better. It is in stock, costs
-- less, has a photo, saves the most, is a pick, and is dear.
create function merit_of(price integer, offer float, stock integer, featured boolean, has_photo boolean)
returns float[] language sql immutable parallel safe
return array[
  (stock is not distinct from 0)::int, (offer < price is not true)::int, (not has_photo)::int,
  least(price, offer) / nullif(price, 0), (not featured)::int, -price
];

-- What each deal, past or future too, makes of each product that it names. Queries apply the clock.
create view fresh_deal_prices as
select link.product_id, link.deal_id, d.business_id, d.starts_at, d.ends_at,
  payable_vt(p.price_vt, d.percent_off, link.set_price_vt, b) as payable_vt,
  d.percent_off, link.set_price_vt, link.bundle_qty, link.bundle_price_vt, link.while_stocks_last,
  d.has_discount, merit_of(p.price_vt, offer_vt, p.stock, p.featured, p.image_urls <> '{}') as merit,
  offer_vt
from deal_products link
join deals d on d.id = link.deal_id
join products p on p.id = link.product_id
join businesses b on b.id = d.business_id
cross join least(link.set_price_vt, link.bundle_price_vt::float / link.bundle_qty) offer_vt
where p.price_vt is not null or not d.has_discount;

create table deal_prices as table fresh_deal_prices;
alter table deal_prices
  add primary key (product_id, deal_id),
  add foreign key (deal_id, product_id) references deal_products on delete cascade;
create index on deal_prices (deal_id, merit, product_id);

-- A plain list is of singles and variants, and a grouped one of singles and groups.
create type card_kind as enum ('single', 'variant', 'group');

-- A product's card has a row at its regular price, and one for each of its deals. A group's has the
-- rows of its variants: of those that no filter can tell apart, only the cheapest's.
create table card_index (
  card_id bigint not null,
  product_id bigint not null,
  business_id bigint not null,
  category_id bigint,
  deal_id bigint,
  starts_at timestamptz not null,
  ends_at timestamptz not null,
  payable_vt integer not null,
  kind card_kind not null,
  visible boolean not null,
  in_stock boolean not null,
  featured boolean not null,
  -- False if a cheaper variant passes whenever this row does, unless by deal or as a pick.
  may_be_cheapest boolean not null,
  sort_name_en text collate "C" not null,
  sort_name_fr text collate "C" not null
);

create view product_prices as
select i.*, deal_id, starts_at, ends_at, regular_payable_vt,
  coalesce(price.payable_vt, regular_payable_vt) as payable_vt
from product_index i
join businesses b on b.id = i.business_id
cross join lateral (
  select payable_vt(price_vt, null, null, b) from products where id = i.product_id offset 0
) regular (regular_payable_vt)
cross join lateral (
  select deal_id, starts_at, ends_at, payable_vt from deal_prices where product_id = i.product_id
  union all select null, '-infinity', 'infinity', null
) price;

create function fresh_cards(ids bigint[]) returns setof card_index language sql stable as $$
  select product_id, product_id, business_id, category_id, deal_id, starts_at, ends_at, payable_vt,
    case when card_id = product_id then 'single' else 'variant' end::card_kind,
    visible, in_stock, featured, true, sort_name_en, sort_name_fr
  from product_prices where product_id = any (ids)
  union all
  select g.id, product_id, business_id, category_id, deal_id, starts_at, ends_at, payable_vt,
    'group', visible, in_stock, featured,
    payable_vt <= min(regular_payable_vt)
      over (partition by g.id, category_id, visible order by in_stock desc),
    coalesce(g.english, g.french), coalesce(g.french, g.english)
  from (
    select id, sort_key_of(name_en) as english, sort_key_of(name_fr) as french
    from product_groups where id = any (ids) offset 0
  ) g, lateral (
    select distinct on (category_id, visible, in_stock, featured, deal_ids, deal_id) price.*,
      array(select deal_id from deal_prices where product_id = variant.id order by 1) as deal_ids
    from (select id from products where group_id = g.id) variant,
      lateral (select * from product_prices where product_id = variant.id offset 0) price
    order by category_id, visible, in_stock, featured, deal_ids, deal_id, payable_vt, product_id
  ) cheapest
$$;

insert into card_index select * from fresh_cards(
  array(select id from products union all select id from product_groups)
);
create index on card_index (card_id, ends_at, payable_vt);
-- A shop, a category and a deal each have an index for every order that they are read in.
create index on card_index (business_id, kind, sort_name_en, card_id) where deal_id is null;
create index on card_index (business_id, kind, sort_name_fr, card_id) where deal_id is null;
create index on card_index (category_id, kind, sort_name_en, card_id) where deal_id is null;
create index on card_index (category_id, kind, sort_name_fr, card_id) where deal_id is null;
create index on card_index (business_id, kind, payable_vt, card_id) where may_be_cheapest;
create index on card_index (category_id, kind, payable_vt, card_id) where may_be_cheapest;
create index on card_index (deal_id, kind, sort_name_en, card_id) where deal_id is not null;
create index on card_index (deal_id, kind, sort_name_fr, card_id) where deal_id is not null;
create index on card_index (category_id, kind, sort_name_en, card_id) where deal_id is not null;
create index on card_index (category_id, kind, sort_name_fr, card_id) where deal_id is not null;
create index on card_index (business_id, kind, payable_vt, card_id) where deal_id is not null;
create index on card_index (category_id, kind, payable_vt, card_id) where deal_id is not null;

-- A product's `group` as lists need it, so that a page of cards need not read every variant.
create table group_summaries (
  group_id bigint primary key references product_groups on delete cascade,
  summary json not null
);

create view fresh_group_summaries as
select g.id as group_id,
  json_build_object(
    'id', g.id::text, 'nameEn', g.name_en, 'nameFr', g.name_fr,
    'options', array(
      select json_build_object('name', name, 'count', value_counts[place])
      from unnest(g.option_names) with ordinality named (name, place)
    ),
    'variantCount', variant_count, 'inStock', in_stock, 'pricesVary', prices_vary,
    'imageUrl', image_url, 'lowestUnpickedVt', lowest_unpicked_vt
  ) as summary
from product_groups g, lateral (
  select count(*) as variant_count,
    array[
      count(distinct fold_text(option_values[1]) collate "C"),
      count(distinct fold_text(option_values[2]) collate "C"),
      count(distinct fold_text(option_values[3]) collate "C")
    ] as value_counts,
    coalesce(bool_or(stock is distinct from 0), false) as in_stock,
    coalesce(min(price_vt) < max(price_vt) or count(price_vt) < count(*), false) as prices_vary,
    min(price_vt) filter (where not featured) as lowest_unpicked_vt,
    (array_agg(image_urls[1] order by id) filter (where image_urls <> '{}'))[1] as image_url
  from products p
  where group_id = g.id and visible
    and (select listed from categories where id = p.category_id) is not false
) listed_variants;

analyze product_index, deal_prices, card_index;
