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

-- What a product was before it was first renamed, moved or hidden. It stands in for what no import
-- has said. A field that is left out is not known.
create table product_origins (
  product_id bigint primary key references products on delete cascade,
  origin jsonb not null
);

create function origin_of(product products) returns jsonb language sql immutable
return jsonb_build_object(
  'nameEn', product.name_en, 'nameFr', product.name_fr,
  'categoryId', product.category_id::text, 'visible', product.visible
);

-- Of what 1.0.0 stored, only the versions tell that a product or its category was edited.
insert into product_origins
select p.id, case when p.version > 1 then '{}' else origin_of(p) - 'categoryId' end
from products p
where p.version > 1 or p.category_id in (
  select home.id from categories home join categories above on above.id = any (home.path)
  where above.version > 1
);

create function note_product_origin() returns trigger language plpgsql as $$
begin
  insert into product_origins values (old.id, origin_of(old)) on conflict do nothing;
  return new;
end $$;

create trigger note_product_origin before update of name_en, name_fr, category_id, visible on products
for each row when (
  old.name_en <> new.name_en or old.name_fr <> new.name_fr
  or old.category_id <> coalesce(new.category_id, 0) or old.visible > new.visible
) execute function note_product_origin();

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
