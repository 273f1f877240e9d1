-- What an import needs to know of earlier ones, and of what the owner has done since.

create table import_choices (
  business_id bigint references businesses on delete cascade,
  -- A hash of the file's headings.
  key text,
  choices json not null,
  made_at timestamptz not null,
  primary key (business_id, key)
);

-- The name, category and the like that a file last gave a product.
create table last_imported (
  product_id bigint primary key references products on delete cascade,
  said jsonb not null,
  said_before jsonb not null default '{}',
  change_id bigint not null
);
create index on last_imported (change_id);

create function forget_undone_import() returns trigger language plpgsql as $$
begin
  update last_imported set said = said_before where change_id = new.id;
  return null;
end $$;

create trigger forget_undone_import after update of undone_at on catalog_changes
for each row when (new.kind = 'import') execute function forget_undone_import();

-- Where a category was before it was moved or renamed. A till goes on listing it there.
create table former_category_paths (
  id bigint generated always as identity primary key,
  category_id bigint not null references categories on delete cascade,
  names text[] not null
);
create index on former_category_paths (category_id);

-- Notes the paths of a category and of all below it, in each language.
create procedure note_former_paths(top_id bigint) language sql as $$
  insert into former_category_paths (category_id, names)
  select c.id, array(
    select case when in_french then coalesce(name_fr, name_en) else coalesce(name_en, name_fr) end
    from categories above where above.id = any (c.path) order by cardinality(above.path)
  )
  from categories c, unnest(array[false, true]) in_french where c.path @> array[top_id]
  except
  select category_id, names from former_category_paths
  where category_id in (select id from categories where path @> array[top_id])
$$;

create function note_category_move() returns trigger language plpgsql as $$
begin
  call note_former_paths(old.id);
  return new;
end $$;

create trigger note_category_move before update of parent_id, name_en, name_fr on categories
for each row when (
  old.parent_id is distinct from new.parent_id
  or coalesce(old.name_en, old.name_fr) <> coalesce(new.name_en, new.name_fr)
  or old.name_fr <> coalesce(new.name_fr, '')
) execute function note_category_move();
