create table businesses (
  id bigint generated always as identity primary key,
  slug text not null unique,
  name text not null,
  tagline text not null default '',
  town text not null default '',
  address text not null default '',
  phone text not null default '',
  logo_url text,
  cover_url text,
  theme_color text not null default '#0b7570',
  accent_color text,
  layout text not null default 'grid' check (layout in ('grid', 'list')),
  bilingual boolean not null default false,
  vat_registered boolean not null default false,
  vat_rate numeric(5, 2) not null default 15 check (vat_rate between 0 and 100),
  prices_include_vat boolean not null default true,
  timezone text not null default 'Pacific/Efate',
  -- These two short lists are always read and written whole, with their shop.
  hours jsonb not null default '[]',
  delivery_options jsonb not null default '[
    {"method": "collection", "enabled": true, "feeVt": 0, "note": ""},
    {"method": "business_delivery", "enabled": false, "feeVt": 0, "note": ""},
    {"method": "subcontractor", "enabled": false, "feeVt": 0, "note": ""}
  ]',
  -- False until a manager has looked at the options above and saved them.
  delivery_chosen boolean not null default false,
  owner_id bigint not null references users,
  version integer not null default 1,
  created_at timestamptz not null default now()
);

-- A deleted shop's posters and links are still about, and must never open someone else's shop.
create table retired_slugs (slug text primary key);

create table memberships (
  id bigint generated always as identity primary key,
  business_id bigint not null references businesses on delete cascade,
  user_id bigint references users on delete cascade,
  invite_email text not null,
  role text not null check (role in ('owner', 'manager', 'staff')),
  enabled boolean not null default true,
  status text generated always as (case when user_id is null then 'invited' else 'active' end) stored,
  version integer not null default 1,
  unique (business_id, invite_email),
  unique (user_id, business_id)
);
create index on memberships (invite_email) where user_id is null;
