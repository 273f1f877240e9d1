// A rough first cut in PostgreSQL, from which the domain's finer `likeness` chooses.
import { namesAThing, weightOf } from '@lukluk/domain/matching/words';
import sql, { join } from 'sql-template-tag';
import { productIsListed } from '../catalog/listing.js';
import { hasWords } from '../catalog/lists/fragments.js';
import { allOf, anyOf } from '../search/tsquery.js';
import { withQueries } from './spellings.js';

const CANDIDATES_PER_SHOP = 6;
const MOST_SIZES = 4;
const WEIGHT_OF_SIZE = 0.75;

/** One shared word, such as "black", would bring in a third of all products. Two clues are needed. */
function sharesEnough({ stems, wordQueries: words, sizeQueries }) {
  if (words.length === 1) return words[0];
  const twoWords = words.slice(1).map((word, at) => allOf([word, anyOf(words.slice(0, at + 1))]));
  const telling = words.filter((_, at) => words.length === 2 || namesAThing(stems[at]));
  const wordAndSize = telling.length > 0 && allOf([anyOf(telling), anyOf(sizeQueries)]);
  return anyOf([...twoWords, wordAndSize]);
}

function roughScore(names) {
  const weights = new Map(
    names.flatMap(({ stems, wordQueries, sizeQueries }) => [
      ...wordQueries.map((query, at) => [query, weightOf(stems[at])]),
      ...sizeQueries.slice(0, MOST_SIZES).map((query) => [query, WEIGHT_OF_SIZE]),
    ]),
  );
  const points = ([query, weight]) => sql`(i.words @@ ${query}::tsquery)::int * ${weight}::real`;
  return join([...weights].map(points), ' + ');
}

/** Each shop's listed products in stock that share the most with an item's `readNames`. */
export async function findCandidates(db, wanted, exceptShopIds) {
  const worded = wanted.filter(({ words }) => words.length > 0);
  if (worded.length === 0) return [];
  const names = await withQueries(db, worded);

  return db.rows(sql`
    select p.id, p.business_id, p.name_en, p.name_fr
    from (
      select i.product_id, row_number() over (
        partition by i.business_id
        order by ${roughScore(names)} desc, octet_length(i.sort_name_en), i.product_id
      ) as place
      from product_index i
      where ${hasWords(anyOf(names.map(sharesEnough)))}
        and i.in_stock and ${productIsListed('i')} and i.business_id <> all(${exceptShopIds})
    ) ranked
    join products p on p.id = ranked.product_id
    where place <= ${CANDIDATES_PER_SHOP}`);
}
