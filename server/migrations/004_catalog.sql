-- These two repeat domain/src/text/fold.js. Neither depends on the database's locale.
create function fold_text(original text) returns text
language sql immutable parallel safe
return lower(
  case when octet_length(original) = length(original) then original
  else replace(replace(replace(
    translate(
      regexp_replace(normalize(replace(original, '™', ''), nfkd), '[\u0300-\u036f]', '', 'g'),
      'ŒÆØø', 'œæoo'
    ),
    'œ', 'oe'), 'æ', 'ae'), 'ß', 'ss')
  end collate "C"
);

-- Numbers get a space on each side, and whatever is neither number nor letter becomes spaces.
create function words_of(original text) returns text[]
language sql immutable parallel safe
return array_remove(string_to_array(regexp_replace(
  replace(fold_text(original), ',', '.'),
  '([0-9]+(?:\.[0-9]+)?)|[^ 0-9a-z\u0100-\u02af\u0370-\u1fff\u3040-\ud7ff]', ' \1 ', 'g'
), ' '), '');

-- What two spellings of one SKU share. Split from its accent, a capital is lowered in any locale.
create function sku_key(sku text) returns text
language sql immutable parallel safe
return lower(translate(normalize(sku, nfd), 'ŒÆØ', 'œæø') collate "C");

create table categories (
  id bigint generated always as identity primary key,
  business_id bigint not null references businesses on delete cascade,
  parent_id bigint,
  name_en text,
  name_fr text,
  sort_order integer not null default 0,
  visible boolean not null default true,
  version integer not null default 1,
  -- Kept by the triggers below: the ids from the top level down to this one, their folded names
  -- in both languages, the words of those, and whether all of them are visible.
  path bigint[] not null,
  path_names text[] not null,
  path_words text[] not null,
  listed boolean not null,
  constraint categories_named check (coalesce(name_en, name_fr) is not null),
  constraint categories_acyclic check (id <> all (trim_array(path, 1))),
  constraint categories_depth check (cardinality(path) <= 8),
  unique (business_id, id),
  constraint categories_parent foreign key (business_id, parent_id)
    references categories (business_id, id)
);
create index on categories (parent_id);
create index on categories using gin (path) with (fastupdate = off);
create index categories_unlisted on categories (id) where not listed;

create function inherit_from_parent() returns trigger language plpgsql as $$
declare
  parent categories;
begin
  -- The lock makes a concurrent change of the parent wait, and then reach this child too.
  select * into parent from categories
  where id = new.parent_id and business_id = new.business_id for share;
  new.path := parent.path || new.id;
  new.path_names := parent.path_names
    || array_remove(array[fold_text(new.name_en), fold_text(new.name_fr)], null);
  new.path_words := words_of(array_to_string(new.path_names, ' '));
  new.listed := new.visible and coalesce(parent.listed, true);
  return new;
end $$;

create trigger inherit_from_parent
before insert or update of parent_id, name_en, name_fr, visible on categories
for each row execute function inherit_from_parent();

create function pass_on_to_children() returns trigger language plpgsql as $$
begin
  update categories set parent_id = parent_id where parent_id = new.id;
  return null;
end $$;

create trigger pass_on_to_children after update on categories
for each row when ((old.path, old.path_names, old.listed) <> (new.path, new.path_names, new.listed))
execute function pass_on_to_children();

create table products (
  id bigint generated always as identity primary key,
  business_id bigint not null references businesses on delete cascade,
  category_id bigint,
  name_en text,
  name_fr text,
  desc_en text,
  desc_fr text,
  price_vt integer not null check (price_vt >= 0),
  sku text,
  stock integer not null default 0 check (stock >= 0),
  visible boolean not null default true,
  image_urls text[] not null default '{}',
  translation_status text not null default 'none'
    check (translation_status in ('none', 'done', 'failed')),
  version integer not null default 1,
  updated_at timestamptz not null default now(),
  constraint products_named check (coalesce(name_en, name_fr) is not null),
  constraint products_category foreign key (business_id, category_id)
    references categories (business_id, id)
);
create unique index products_sku_key on products (sku_key(sku), business_id);
-- Counts are read from this index alone.
create index on products (business_id, category_id, visible);
