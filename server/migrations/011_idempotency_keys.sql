-- What each Idempotency-Key created. A row is written in the transaction that does the creating.
create table idempotency_keys (
  user_id bigint not null references users on delete cascade,
  key text not null,
  path text not null,
  fingerprint text not null,
  result json not null,
  -- Null where the result holds only ids. Those last as long as the account.
  expires_at timestamptz,
  primary key (user_id, key)
);
create index on idempotency_keys (expires_at) where expires_at is not null;

insert into idempotency_keys (user_id, key, path, fingerprint, result)
select shopper_id, idempotency_key, '/quote-requests', fingerprint,
  json_build_object('requestId', id::text)
from quote_requests where shopper_id is not null and idempotency_key is not null;

insert into idempotency_keys (user_id, key, path, fingerprint, result)
select shopper_id, idempotency_key || '/comparison', '/comparisons/ask',
  encode(sha256('null'), 'hex'), json_build_object('comparisonId', id::text)
from comparisons where idempotency_key is not null
on conflict do nothing;

alter table quote_requests drop column idempotency_key, drop column fingerprint;
alter table comparisons drop column idempotency_key;
