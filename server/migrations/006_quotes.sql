-- A request is a snapshot, and outlives its shopper, shop, products and deals.
create table quote_requests (
  id bigint generated always as identity primary key,
  reference text not null generated always as ('Q-' || (id + 1000)::text) stored,
  shopper_id bigint references users on delete set null,
  business_id bigint references businesses on delete set null,
  -- A quoted request counts as expired from expires_at on, with no write to this column.
  state text not null default 'submitted'
    check (state in ('submitted', 'quoted', 'accepted', 'declined', 'expired', 'cancelled')),
  shopper jsonb not null,
  shop jsonb not null,
  delivery_method text not null,
  delivery_address text not null,
  delivery_note text not null,
  delivery_fee_vt integer not null,
  note text not null,
  requested_total_vt numeric(16) not null,
  revision integer not null default 0,
  read_revision integer not null default 0 check (read_revision <= revision),
  idempotency_key text,
  fingerprint text,
  created_at timestamptz not null,
  expires_at timestamptz,
  closed_at timestamptz,
  check ((revision = 0) = (state in ('submitted', 'cancelled'))),
  unique (shopper_id, idempotency_key)
);
create index on quote_requests (shopper_id, id);
create index on quote_requests (business_id, id);
create index on quote_requests (business_id, state, id);

create table quote_request_lines (
  id bigint generated always as identity,
  request_id bigint not null references quote_requests on delete cascade,
  product_id bigint,
  name_en text,
  name_fr text,
  sku text,
  image_url text,
  qty integer not null check (qty > 0),
  unit_price_vt integer,
  regular_price_vt integer,
  deal_id bigint,
  primary key (request_id, id),
  check ((product_id is null) = (unit_price_vt is null))
);
create index on quote_request_lines (product_id, request_id);
create index on quote_request_lines (deal_id, request_id) where deal_id is not null;

-- Every revision is kept, and none is ever changed.
create table quotations (
  request_id bigint not null references quote_requests on delete cascade,
  revision integer not null check (revision > 0),
  compared_with integer check (compared_with < revision),
  lines jsonb not null,
  delivery_fee_vt integer not null,
  subtotal_vt numeric(16) not null,
  vat_vt numeric(16) not null,
  total_vt numeric(16) not null,
  valid_until date not null,
  message text not null,
  sent_at timestamptz not null,
  primary key (request_id, revision)
);
