-- The sessions of deleted accounts, so that each device can be told to erase what it holds.
create table erased_sessions (
  token_hash bytea primary key,
  expires_at timestamptz not null
);
