alter table comparisons add needed_by date;

update comparisons set rows = (
  select coalesce(jsonb_agg(
    '{"item": null, "packsNeeded": {}, "refusedNames": {}}'::jsonb || stored order by position), '[]')
  from jsonb_array_elements(rows) with ordinality as each (stored, position));

-- An accepted request is not always the choice: an old order may be there only for its prices.
alter table comparison_requests add chosen boolean not null default false;

update comparison_requests cr set chosen = true
from quote_requests r
where r.id = cr.request_id and r.state = 'accepted' and not exists (
  select from comparison_requests fellow join quote_requests later on later.id = fellow.request_id
  where fellow.comparison_id = cr.comparison_id and later.created_at > r.closed_at);
