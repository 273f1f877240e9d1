-- A comparison is its shopper's alone: nothing that a shop reads joins these tables.
create table comparisons (
  id bigint generated always as identity primary key,
  shopper_id bigint not null references users on delete cascade,
  name text not null,
  -- Which lines share a row. Always read and written whole.
  rows jsonb not null,
  idempotency_key text,
  version integer not null default 1,
  created_at timestamptz not null,
  unique (shopper_id, idempotency_key)
);
create index on comparisons (shopper_id, id);

create table comparison_requests (
  comparison_id bigint not null references comparisons on delete cascade,
  request_id bigint not null references quote_requests on delete cascade,
  primary key (comparison_id, request_id)
);
create index on comparison_requests (request_id);
