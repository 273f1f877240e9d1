import { fold } from '@lukluk/domain/text/fold';
import sql from 'sql-template-tag';
import { wholeList } from '../../plumbing/db/paging.js';
import { categoryIsListed } from '../catalog/listing.js';

const MAX_NAMES = 100;

/** Category names across all shops: top-level ones first, then those that most shops use. */
export const readCategoryNames = async (db, { q }) =>
  wholeList(
    await db.rows(sql`
      select mode() within group (order by c.name_en collate "C") as name_en,
        mode() within group (order by c.name_fr collate "C") as name_fr
      from categories c
      where ${categoryIsListed('c')}
        and strpos(fold_text(concat_ws(' ', c.name_en, c.name_fr)), ${fold(q)}) > 0
      group by fold_text(coalesce(c.name_en, c.name_fr))
      order by min(cardinality(c.path)), count(*) desc, 1, 2 limit ${MAX_NAMES}`),
  );
