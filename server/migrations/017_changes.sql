-- Imports, bulk edits and translations, with all that is needed to undo them. See docs/undo.md.

create table catalog_changes (
  id bigint generated always as identity primary key,
  business_id bigint not null references businesses on delete cascade,
  kind text not null,
  details jsonb not null,
  made_by bigint references users on delete set null,
  made_at timestamptz not null,
  -- If one of these is deleted, its products must not come back in public view.
  hidden_category_ids bigint[] not null,
  product_count integer not null default 0,
  new_product_count integer not null default 0,
  undone_by bigint references users on delete set null,
  undone_at timestamptz,
  kept_field_count integer not null default 0,
  kept_product_count integer not null default 0
);
create index on catalog_changes (business_id, id);

-- The columns that a change wrote. A row that it made has no `before`, and one it deleted no `after`.
create table changed_rows (
  change_id bigint,
  table_name text collate "C",
  key bigint[],
  before jsonb,
  after jsonb,
  primary key (change_id, table_name, key)
);

-- In place of a foreign key, which would be checked for each of 100,000 rows.
create function forget_changed_rows() returns trigger language plpgsql as $$
begin
  delete from changed_rows where change_id = old.id;
  return null;
end $$;

create trigger forget_changed_rows after delete on catalog_changes
for each row execute function forget_changed_rows();

-- No one edits these: they follow from the others.
create function bookkeeping_columns() returns text[] language sql immutable
return array['version', 'updated_at', 'path', 'listed', 'translation_status'];

-- The columns to which both give a value, and not the same one.
create function differing_columns(one jsonb, other jsonb) returns text[]
language plpgsql immutable parallel safe as $$
begin
  if (other || one = other) is not false then return '{}'; end if;
  return array(select key from jsonb_each(one) where value <> other -> key);
end $$;

-- The trigger's argument lists the columns of the table's key. The others are looked up, so that a
-- new one is recorded too.
create function record_changed_rows() returns trigger language plpgsql set jit = off as $$
declare
  columns text[];
  written text;
begin
  if tg_op = 'UPDATE' then
    -- Turning whole rows into JSON would take most of the time.
    execute (
      select format(
        'select array_remove(array[%s], null) from older join newer using (%s)',
        string_agg(
          format('case when bool_or(older.%1$I is distinct from newer.%1$I) then %1$L end', attname), ','),
        tg_argv[0])
      from pg_attribute
      where attrelid = tg_relid and attnum > 0 and not attisdropped
        and attname <> all (bookkeeping_columns())
    ) into columns;
    if columns = '{}' then return null; end if;
  end if;

  select format(
    case tg_op
      when 'INSERT' then 'select array[%1$s], null::jsonb, to_jsonb(newer) - $3 from newer'
      when 'DELETE' then 'select array[%1$s], to_jsonb(older), null::jsonb from older'
      else 'select array[%1$s], jsonb_build_object(%2$s) - same, jsonb_build_object(%3$s) - same
        from older join newer using (%1$s), lateral (select array[%4$s] as same) compared'
    end,
    tg_argv[0],
    string_agg(format('%1$L, older.%1$I', name), ','),
    string_agg(format('%1$L, newer.%1$I', name), ','),
    string_agg(format('case when older.%1$I is not distinct from newer.%1$I then %1$L end', name), ',')
  ) into written
  from unnest(columns) name;

  -- A column that is written twice keeps its first value, unless someone edited it in between.
  execute format($sql$
    insert into changed_rows as earlier
    select $1, $2, * from (%s offset 0) written (key, before, after) where before is distinct from after
    on conflict (change_id, table_name, key) do update
    set before = coalesce(excluded.before, '{}')
        || (earlier.before - differing_columns(earlier.after, excluded.before)),
      after = coalesce(earlier.after, '{}') || excluded.after
  $sql$, written)
  using current_setting('lukluk.change_id')::bigint, tg_table_name, bookkeeping_columns();
  return null;
end $$;

create procedure record_changes_of(recorded regclass, key_columns text) language plpgsql as $$
declare
  event text;
  transition text;
begin
  for event, transition in values
    ('insert', 'new table as newer'),
    ('update', 'old table as older new table as newer'),
    ('delete', 'old table as older')
  loop
    execute format($sql$
      create trigger record_%1$ss after %1$s on %2$s referencing %3$s for each statement
      when (current_setting('lukluk.change_id', true) <> '')
      execute function record_changed_rows(%4$L)
    $sql$, event, recorded, transition, key_columns);
  end loop;
end $$;

call record_changes_of('categories', 'id');
call record_changes_of('product_groups', 'id');
call record_changes_of('products', 'id');
call record_changes_of('deal_products', 'product_id, deal_id');
