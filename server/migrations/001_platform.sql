-- The columns are the ones that rate-limiter-flexible expects.
create table rate_limits (
  key varchar(255) primary key,
  points integer not null default 0,
  expire bigint
);

-- Heartbeats, by which one server frees the jobs that a crashed one held.
create table job_runners (
  id text primary key,
  seen_at timestamptz not null
);
