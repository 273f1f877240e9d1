create table deals (
  id bigint generated always as identity primary key,
  business_id bigint not null references businesses on delete cascade,
  title text not null,
  title_fr text,
  description text not null default '',
  description_fr text,
  image_url text,
  starts_at timestamptz not null,
  ends_at timestamptz not null,
  percent_off integer check (percent_off between 1 and 90),
  version integer not null default 1,
  check (ends_at > starts_at)
);
create index on deals (business_id, ends_at);
create index on deals (ends_at);

create table deal_products (
  deal_id bigint not null references deals on delete cascade,
  product_id bigint not null references products on delete cascade,
  set_price_vt integer check (set_price_vt >= 0),
  primary key (deal_id, product_id)
);
create index on deal_products (product_id);
