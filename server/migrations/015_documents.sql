-- A read-only link to a quotation or a comparison. The token is kept as it is, so that its shopper
-- can send it again. A request outlives its shopper's account, but the link does not.
create table document_links (
  token text primary key,
  shopper_id bigint not null references users on delete cascade,
  request_id bigint unique references quote_requests on delete cascade,
  comparison_id bigint unique references comparisons on delete cascade,
  check (num_nonnulls(request_id, comparison_id) = 1)
);
create index on document_links (shopper_id);

-- A drawn file, kept for some minutes at an address of its own. Signing out ends it.
create unlogged table downloads (
  token text primary key,
  session_key bytea not null references sessions on delete cascade,
  name text not null,
  bytes bytea not null,
  expires_at timestamptz not null
);
create index on downloads (session_key);
