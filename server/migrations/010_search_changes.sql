-- Words are indexed by each server, in its memory. The database keeps a log that tells the servers
-- what to read again. docs/search.md explains the design.

-- All of this is derived. 025_lists.sql makes what lists need of it anew.
drop view fresh_product_index, fresh_deal_prices;
drop table product_index, deal_prices, known_words;
drop function index_new_products, index_changed_products, unindex_products, index_changed_category,
  index_changed_shop, price_deal_products, price_changed_deal cascade;
drop function reindex_products, reprice_deals, payable_vt, learn_words, search_lexemes, shuffle_of,
  words_of;

drop trigger pass_on_to_children on categories;
alter table categories drop path_names, drop path_words;

create or replace function inherit_from_parent() returns trigger language plpgsql as $$
declare
  parent categories;
begin
  -- The lock makes a concurrent change of the parent wait, and then reach this child too.
  select * into parent from categories
  where id = new.parent_id and business_id = new.business_id for share;
  new.path := parent.path || new.id;
  new.listed := new.visible and coalesce(parent.listed, true);
  return new;
end $$;

create or replace trigger inherit_from_parent
before insert or update of parent_id, visible on categories
for each row execute function inherit_from_parent();

create trigger pass_on_to_children after update on categories
for each row when ((old.path, old.listed) <> (new.path, new.listed))
execute function pass_on_to_children();

-- Rows are only ever added, so no writer waits for another. Transactions commit in any order, so a
-- server asks for those that its last snapshot could not see, and not for those after some number.
create table search_changes (
  transaction_id xid8 not null default pg_current_xact_id(),
  business_id bigint not null,
  -- Null for a change to the shop itself, its members, categories or deals.
  product_ids bigint[],
  bulk_write_id text default current_setting('lukluk.bulk_write_id', true),
  logged_at timestamptz not null default clock_timestamp()
);
create index on search_changes (transaction_id);

create function log_changed_products() returns trigger language plpgsql as $$
begin
  insert into search_changes (business_id, product_ids)
  select business_id, array_agg(id) from changed group by 1;
  return null;
end $$;

create trigger log_inserts after insert on products referencing new table as changed
for each statement execute function log_changed_products();
create trigger log_updates after update on products referencing new table as changed
for each statement execute function log_changed_products();
create trigger log_deletes after delete on products referencing old table as changed
for each statement execute function log_changed_products();

-- The argument names the column that holds the shop's id.
create function log_changed_shop() returns trigger language plpgsql as $$
begin
  insert into search_changes (business_id)
  values ((to_jsonb(coalesce(new, old)) ->> tg_argv[0])::bigint);
  return null;
end $$;

create trigger log_changes after insert or update or delete on businesses
for each row execute function log_changed_shop('id');
create trigger log_changes after insert or update or delete on memberships
for each row execute function log_changed_shop('business_id');
create trigger log_changes after insert or update or delete on categories
for each row execute function log_changed_shop('business_id');
create trigger log_changes after insert or update or delete on deals
for each row execute function log_changed_shop('business_id');
