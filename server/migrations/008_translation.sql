create table translation_jobs (
  id bigint generated always as identity primary key,
  business_id bigint not null references businesses on delete cascade,
  direction text not null check (direction in ('en-fr', 'fr-en')),
  scope text not null check (scope in ('missing', 'all')),
  status text not null default 'queued'
    check (status in ('queued', 'running', 'done', 'cancelled', 'failed')),
  total_batches integer not null default 0,
  done_batches integer not null default 0,
  failed_product_ids bigint[] not null default '{}',
  failure jsonb
);
create index on translation_jobs (business_id, id);
create unique index translation_jobs_one_active on translation_jobs (business_id)
  where status in ('queued', 'running');

-- The work that a job has left. A batch is deleted by the transaction that saves its texts.
create table translation_batches (
  job_id bigint not null references translation_jobs on delete cascade,
  number integer not null,
  product_ids bigint[] not null,
  category_ids bigint[] not null,
  primary key (job_id, number)
);
