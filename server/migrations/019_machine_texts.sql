-- Which texts a machine wrote, and jobs as changes that can be undone. See docs/translation.md.

-- A text with no mark was typed. So counts all that 1.0.0 stored, whose author cannot be known.
alter table categories add name_en_mark uuid[], add name_fr_mark uuid[];
alter table product_groups add name_en_mark uuid[], add name_fr_mark uuid[];
alter table products
  add name_en_mark uuid[], add name_fr_mark uuid[], add desc_en_mark uuid[], add desc_fr_mark uuid[];

-- A mark says what the machine wrote and from what, so a row tells by itself which has changed.
create function machine_mark(translation text, source text) returns uuid[]
language sql immutable parallel safe
return array[md5(translation)::uuid, md5(source)::uuid];

-- A machine's text goes when its source changes. One that someone has changed is theirs, and stays.
create function follow_source(inout translation text, inout mark uuid[], source text)
language plpgsql immutable parallel safe as $$
declare
  present uuid[] := machine_mark(translation, source);
begin
  if mark = present then return; end if;
  if mark[1] = present[1] then translation := null; end if;
  mark := null;
end $$;

create function follow_source_name() returns trigger language plpgsql as $$
begin
  -- The only name that is left must stay.
  if new.name_en is null or new.name_fr is null then
    new.name_en_mark := null;
    new.name_fr_mark := null;
  else
    select * into new.name_en, new.name_en_mark, new.name_fr, new.name_fr_mark
    from follow_source(new.name_en, new.name_en_mark, new.name_fr) english,
      follow_source(new.name_fr, new.name_fr_mark, new.name_en) french;
  end if;
  return new;
end $$;

create function follow_source_description() returns trigger language plpgsql as $$
begin
  select * into new.desc_en, new.desc_en_mark, new.desc_fr, new.desc_fr_mark
  from follow_source(new.desc_en, new.desc_en_mark, new.desc_fr) english,
    follow_source(new.desc_fr, new.desc_fr_mark, new.desc_en) french;
  return new;
end $$;

create function note_translation_status() returns trigger language plpgsql as $$
begin
  new.translation_status := case
    when num_nonnulls(new.name_en_mark, new.name_fr_mark, new.desc_en_mark, new.desc_fr_mark)
      < num_nonnulls(old.name_en_mark, old.name_fr_mark, old.desc_en_mark, old.desc_fr_mark)
    then 'none' else 'done' end;
  return new;
end $$;

do $$
declare
  named regclass;
begin
  foreach named in array array['categories', 'product_groups', 'products'] loop
    execute format($sql$
      create trigger follow_source_name before update of name_en, name_fr on %s for each row
      when (coalesce(new.name_en_mark, new.name_fr_mark) is not null)
      execute function follow_source_name()
    $sql$, named);
  end loop;
end $$;

create trigger follow_source_description before update of desc_en, desc_fr on products for each row
when (coalesce(new.desc_en_mark, new.desc_fr_mark) is not null)
execute function follow_source_description();

-- Triggers fire in the order of their names, so this one sees what those above did.
create trigger note_translation_status before update on products for each row
when (num_nonnulls(new.name_en_mark, new.name_fr_mark, new.desc_en_mark, new.desc_fr_mark)
  <> num_nonnulls(old.name_en_mark, old.name_fr_mark, old.desc_en_mark, old.desc_fr_mark))
execute function note_translation_status();

create table translation_settings (
  business_id bigint primary key references businesses on delete cascade,
  brands text[] not null
);

alter table translation_batches add group_ids bigint[] not null default '{}';

alter table translation_jobs
  add change_id bigint references catalog_changes on delete set null,
  add has_translated boolean not null default false,
  -- Of categories and groups.
  add failed_name_count integer not null default 0;
create index on translation_jobs (change_id);

-- Of a job that is under way, the batches still to come can be undone.
with started as (
  insert into catalog_changes (business_id, kind, details, made_at, hidden_category_ids)
  select business_id, 'translation', jsonb_build_object('direction', direction), now(), '{}'
  from translation_jobs where status in ('queued', 'running')
  returning id, business_id
)
update translation_jobs job
set change_id = started.id, has_translated = cardinality(failed_product_ids) < 100 * done_batches
from started where job.business_id = started.business_id and status in ('queued', 'running');
