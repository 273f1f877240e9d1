-- How often a thing happened in a shop on one of its days. No row says who did it, or at what time.
create table daily_counts (
  business_id bigint not null references businesses on delete cascade,
  kind text not null,
  day date not null,
  -- A deal's or a product's id, the words of a search, or nothing.
  subject text not null,
  count integer not null default 1,
  primary key (business_id, kind, day, subject)
);

create index on quote_requests (business_id, created_at);
create index on quote_requests (business_id, closed_at) where state = 'accepted';
