-- The picture that each of a shop's own files became, so that a file that is chosen again is not
-- added twice. A row counts only while its product has that picture, so it may outlive the product:
-- an undo can bring that back.
create table photo_files (
  business_id bigint not null references businesses on delete cascade,
  file_key text not null,
  product_id bigint not null,
  url text not null,
  primary key (business_id, file_key, product_id)
);
