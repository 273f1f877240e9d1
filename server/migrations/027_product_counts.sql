-- How many products a shop has in each category, and how many of them each deal names.

create view fresh_product_counts as
select business_id, deal_id, category_id, visible, payable_vt < 2147483647 as priced,
  count(*)::integer as products
from card_index where kind <> 'group' group by 1, 2, 3, 4, 5;

-- Sum these: writers that overlap each leave a row, so that neither waits for the other.
create table product_counts as table fresh_product_counts;
create index on product_counts (business_id, deal_id, category_id);
analyze product_counts;

create function count_products() returns trigger language plpgsql as $$
begin
  with changes as (
    select business_id, deal_id, category_id, visible, payable_vt < 2147483647 as priced,
      case tg_op when 'INSERT' then count(*) else -count(*) end as products
    from cards where kind <> 'group' group by 1, 2, 3, 4, 5
  ), taken as (
    delete from product_counts where ctid = any (array(
      select ctid from product_counts
      where business_id = any (array(select distinct business_id from changes))
        and (array[deal_id, category_id] in (select array[deal_id, category_id] from changes)) is true
      for update skip locked))
    returning *
  )
  insert into product_counts
  select business_id, deal_id, category_id, visible, priced, sum(products)
  from (table changes union all table taken) counts
  group by 1, 2, 3, 4, 5 having sum(products) <> 0;
  return null;
end $$;

create trigger count_inserts after insert on card_index referencing new table as cards
for each statement execute function count_products();
create trigger count_deletes after delete on card_index referencing old table as cards
for each statement execute function count_products();
