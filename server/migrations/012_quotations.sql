-- For the shop's members, and for the shoppers whom it quotes.
alter table businesses
  add tax_number text not null default '',
  add payment_details text not null default '',
  add terms text not null default '',
  -- Its last choice, from which the reply form starts.
  add allows_part boolean not null default true;

alter table quote_request_lines
  add unit text,
  -- A multi-buy: so many for a price.
  add bundle_qty integer check (bundle_qty > 1),
  add bundle_price_vt integer,
  add saving_vt numeric(16) not null default 0,
  add check ((bundle_qty is null) = (bundle_price_vt is null)),
  -- A product's price may be on request.
  drop constraint quote_request_lines_check,
  add check (product_id is not null or unit_price_vt is null);

create table quotation_lines (
  request_id bigint not null,
  revision integer not null,
  -- That of the line which it answers. An extra's comes from the same sequence.
  id bigint not null,
  position integer not null,
  kind text not null check (kind in ('requested', 'instead', 'extra')),
  product_id bigint,
  name_en text,
  name_fr text,
  sku text,
  unit text,
  image_url text,
  available boolean not null,
  qty integer not null check (qty >= 0),
  covers integer not null check (kind <> 'requested' or covers = qty),
  unit_price_vt integer not null check (unit_price_vt >= 0),
  saving_vt numeric(16) not null default 0 check (saving_vt >= 0),
  ready_in_days integer not null default 0,
  note text not null default '',
  primary key (request_id, revision, id),
  foreign key (request_id, revision) references quotations on delete cascade
);

insert into quotation_lines (request_id, revision, id, position, kind, product_id, name_en, name_fr,
  sku, image_url, available, qty, covers, unit_price_vt)
select q.request_id, q.revision, asked.id, position, 'requested', asked.product_id, asked.name_en,
  asked.name_fr, asked.sku, asked.image_url, (line ->> 'available')::boolean,
  (line ->> 'qty')::integer, (line ->> 'qty')::integer, (line ->> 'unitPriceVt')::integer
from quotations q
cross join jsonb_array_elements(q.lines) with ordinality as quoted (line, position)
join quote_request_lines asked
  on (asked.request_id, asked.id) = (q.request_id, (line ->> 'id')::bigint);

alter table quotations
  drop lines,
  add discount_percent numeric(5, 2) not null default 0 check (discount_percent between 0 and 100),
  add discount_vt numeric(16) not null default 0,
  add allows_part boolean not null default false,
  add refusal_reason text,
  add tax_number text not null default '',
  add payment_details text not null default '',
  add terms text not null default '';

alter table quote_requests
  add organisation text not null default '',
  add order_number text not null default '',
  add needed_by date,
  -- A search reads only these: the folded names and SKUs of what was asked for and offered, and the
  -- buyer's names and numbers, both of the day and of today.
  add item_text text not null default '',
  add buyer_text text not null default '',
  add phone_text text not null default '',
  -- The order: the lines of the latest revision that the shopper accepted.
  add order_line_ids bigint[],
  add order_total_vt numeric(16),
  add ready_at timestamptz,
  add handed_over_at timestamptz,
  -- Accepted under 1.0.0, which had no marks: most such orders are long done.
  add predates_marks boolean not null default false;

create function describe_buyer() returns trigger language plpgsql as $$
declare
  today record;
begin
  select name, phone into today from users where id = new.shopper_id;
  new.buyer_text := replace(fold_text(concat_ws(' ', new.shopper ->> 'name',
    nullif(today.name, new.shopper ->> 'name'), new.organisation, new.order_number)), ',', '.');
  new.phone_text := concat_ws(' ', new.shopper ->> 'phone', today.phone);
  return new;
end $$;

create trigger describe_buyer before insert or update of shopper_id, organisation, order_number
on quote_requests for each row execute function describe_buyer();

create function describe_buyer_again() returns trigger language plpgsql as $$
begin
  update quote_requests set shopper_id = shopper_id where shopper_id = new.id;
  return null;
end $$;

create trigger describe_buyer_again after update of name, phone on users for each row
when ((old.name, old.phone) <> (new.name, new.phone)) execute function describe_buyer_again();

update quote_requests r set shopper_id = shopper_id, item_text = replace(fold_text(array_to_string(array(
  select concat_ws(' ', name_en, name_fr, sku) from quote_request_lines where request_id = r.id
), ' ')), ',', '.');

update quote_requests r
set predates_marks = true, order_total_vt = q.total_vt, order_line_ids = array(
  select id from quotation_lines l
  where (l.request_id, l.revision) = (r.id, r.revision) and available order by position)
from quotations q
where r.state = 'accepted' and (q.request_id, q.revision) = (r.id, r.revision);

alter table quote_requests add check (case
  when state = 'accepted' then (order_line_ids, order_total_vt) is not null
  else (order_line_ids, order_total_vt, ready_at, handed_over_at) is null end);

-- Who did what to a request, with its messages. A row is written in the transaction of its act.
create table request_events (
  id bigint generated always as identity,
  request_id bigint not null references quote_requests on delete cascade,
  kind text not null,
  -- These three are null where 1.0.0 did not record them. The last two outlive the account.
  side text check (side in ('shopper', 'shop')),
  author_id bigint,
  author_name text,
  revision integer,
  text text not null default '',
  -- A message that the other side has yet to read.
  unread boolean not null default false,
  created_at timestamptz not null,
  primary key (request_id, id)
);
create index on request_events (request_id, side) where unread;

insert into request_events (request_id, kind, side, author_id, author_name, revision, created_at)
select r.id, past.kind, past.side,
  case past.side when 'shopper' then r.shopper_id end,
  case past.side when 'shopper' then r.shopper ->> 'name' end,
  past.revision, past.happened_at
from quote_requests r, lateral (
  select 0 as step, 'submitted' as kind, 'shopper' as side, null::integer as revision,
    r.created_at as happened_at
  union all
  select q.revision, case when bool_or(l.available) then 'quoted' else 'refused' end, 'shop',
    q.revision, q.sent_at
  from quotations q join quotation_lines l using (request_id, revision)
  where q.request_id = r.id group by q.request_id, q.revision
  union all
  -- A deleted shop's request may have been cancelled by either side.
  select r.revision + 1, r.state,
    case when r.state <> 'cancelled' or r.business_id is not null then 'shopper' end,
    nullif(r.revision, 0), r.closed_at
  where r.closed_at is not null
) past
order by r.id, past.step;
