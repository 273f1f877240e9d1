create table categories (
  id bigint generated always as identity primary key,
  business_id bigint not null references businesses on delete cascade,
  parent_id bigint,
  name_en text,
  name_fr text,
  sort_order integer not null default 0,
  visible boolean not null default true,
  version integer not null default 1,
  check (coalesce(name_en, name_fr) is not null),
  unique (business_id, id),
  foreign key (business_id, parent_id) references categories (business_id, id)
);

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
  check (coalesce(name_en, name_fr) is not null),
  foreign key (business_id, category_id) references categories (business_id, id)
);
create unique index products_sku_key on products (lower(sku), business_id);
