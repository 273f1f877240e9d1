create table users (
  id bigint generated always as identity primary key,
  email text not null unique,
  name text not null default '',
  phone text not null default '',
  phone_confirmed boolean not null default false,
  password_hash text,
  language text not null default 'en' check (language in ('en', 'fr')),
  created_at timestamptz not null default now()
);
-- A family may share a number as its contact, but the number signs in to one account only.
create unique index on users (phone) where phone_confirmed;

create table sessions (
  token_hash bytea primary key,
  user_id bigint not null references users on delete cascade,
  expires_at timestamptz not null
);
create index on sessions (user_id);

-- One live code a subject: an address that signs in, or a user's number that is being confirmed.
create table one_time_codes (
  subject text primary key,
  code_hash text not null,
  tries_left integer not null,
  expires_at timestamptz not null
);
