-- What the owner's list is sorted and filtered by, beyond what shoppers' lists are.

-- Pads the number that ends a SKU or is a stock, so that it sorts by its value. sort_key_of takes ten
-- times as long.
create function padded_key(cell text) returns text language sql immutable parallel safe
return lower(rtrim(cell, '0123456789') collate "C")
  || lpad(substr(cell, length(rtrim(cell, '0123456789')) + 1), 20, '0');

create index on products (business_id, (sku is null), coalesce(padded_key(sku), '') collate "C", id);
create index on products
  (business_id, (stock is null), coalesce(padded_key(stock::text), '') collate "C", id);
create index on product_index
  (business_id, coalesce(category_id, 0), visible, sort_name_en, product_id);
create index on product_index
  (business_id, coalesce(category_id, 0), visible, sort_name_fr, product_id);

-- These have the id, since a planner that thinks one empty will also look up single products in it.
create index on products (business_id, id) where image_urls = '{}';
create index on product_index (business_id, product_id) where not in_stock;

analyze products, product_index;
