-- Products as shops sell them: on request, not counted, by a unit, and in groups of variants.

alter table businesses
  add whatsapp text not null default '',
  add facebook text not null default '';

alter table categories add image_url text;

create table product_groups (
  -- No group has a product's id, so one number names a card, whichever of the two it shows.
  id bigint primary key default nextval('products_id_seq'),
  business_id bigint not null references businesses on delete cascade,
  name_en text,
  name_fr text,
  option_names text[] not null check (cardinality(option_names) between 1 and 3),
  version integer not null default 1,
  constraint product_groups_named check (coalesce(name_en, name_fr) is not null),
  unique (business_id, id)
);

-- A null price is on request, and a null stock is not counted.
alter table products
  alter price_vt drop not null,
  alter stock drop not null,
  add unit text,
  add featured boolean not null default false,
  add group_id bigint,
  -- In the order of the group's option_names.
  add option_values text[],
  add constraint products_group foreign key (business_id, group_id)
    references product_groups (business_id, id),
  add check ((group_id is null) = (option_values is null));

create unique index products_options_key on products (
  group_id, fold_text(option_values[1]), fold_text(option_values[2]), fold_text(option_values[3])
) nulls not distinct where group_id is not null;

-- A category's tile finds a photo here.
create index products_with_photo on products (business_id, category_id, visible, id)
  where image_urls <> '{}';
