-- Accounts with no e-mail address, invitations that end, follow-ups, and defences against floods.

alter table users
  alter email drop not null,
  -- The number that will replace an account's only one, once it is confirmed.
  add pending_phone text,
  add last_used_at timestamptz not null default now();

-- The last use that 1.0.0 left a trace of. A session began 90 days before its end.
update users u set last_used_at = greatest(
  u.created_at,
  (select max(expires_at) - interval '90 days' from sessions where user_id = u.id),
  (select max(created_at) from quote_requests where shopper_id = u.id));

-- Each device that asks has a code of its own, which no other can replace or use up.
alter table one_time_codes
  add device_key text not null default '',
  drop constraint one_time_codes_pkey,
  add primary key (subject, device_key);

-- Of an open invitation, which stands while all its senders have the right to make it.
alter table memberships add sender_ids bigint[], add expires_at timestamptz;

-- 1.0.0 recorded no sender, so each member who could have been the one counts.
update memberships m set expires_at = now() + interval '14 days', sender_ids = array(
  select user_id from memberships sender
  where sender.business_id = m.business_id and sender.user_id is not null and sender.enabled
    and (sender.role = 'owner' or (sender.role, m.role) = ('manager', 'staff')))
where user_id is null;

-- A day's notices, by the hashes of who caused them and who got them.
create table sent_notices (
  sender text not null,
  reader text not null,
  limit_name text,
  sent_at timestamptz not null default now()
);
create index on sent_notices (sender, sent_at);
create index on sent_notices (reader, limit_name, sent_at) include (sender);

-- Stored requests get neither follow-up, which would all go out at once.
alter table quote_requests
  add will_remind_shop boolean not null default false,
  add will_tell_shopper boolean not null default false;
alter table quote_requests
  alter will_remind_shop set default true,
  alter will_tell_shopper set default true;
create index on quote_requests (created_at)
  where state = 'submitted' and (will_remind_shop or will_tell_shopper);

alter table businesses add reply_minutes integer;

-- The hashes of the addresses outlive the account, so that making it again lifts no block.
create table blocked_senders (
  id bigint generated always as identity primary key,
  business_id bigint not null references businesses on delete cascade,
  user_id bigint references users on delete set null,
  name text not null,
  address_keys text[] not null,
  created_at timestamptz not null,
  unique (business_id, user_id)
);
create index on blocked_senders (user_id);
