import { id } from '@lukluk/domain/validation/fields';
import sql, { join, raw } from 'sql-template-tag';
import { z } from 'zod';
import { anyProduct, every, hasWords, isSampled, opaque } from '../catalog/lists/fragments.js';
import { ordering } from '../catalog/lists/orders.js';

// A key is the number of a product's rank times this, plus its shuffle.
const RANK_WIDTH = 2 ** 32;

const positionSchema = z.object({ key: z.string().regex(/^\d{1,11}$/), id });

/** The order of the first of `ranks` that each product matches. Those that match none go last. */
export function byRelevance(ranks = []) {
  const { scan, ...order } = ordering({ keyType: 'bigint' });
  const startOf = (rank) => raw(`${rank * RANK_WIDTH}::bigint`);
  const matches = ranks.map(hasWords);

  function startOfFirstRank(holds) {
    if (ranks.length === 0) return startOf(0);
    const cases = matches.map(
      (match, rank) => sql`when ${holds(match, rank)} then ${startOf(rank)}`,
    );
    return sql`case ${join(cases, ' ')} else ${startOf(ranks.length)} end`;
  }

  return {
    ...order,
    key: sql`(${startOfFirstRank((match) => match)} + i.shuffle)`,
    positionSchema,
    // A walk covers one rank: the best that has any products and that the cursor has not passed.
    walk({ shopId, position }) {
      const start = startOfFirstRank((match, rank) =>
        every([
          position && sql`${opaque(position.key, 'bigint')} < ${startOf(rank + 1)}`,
          sql`(${anyProduct(every([isSampled(), match]))} or ${anyProduct(match)})`,
        ]),
      );
      const inRank = position && {
        ...position,
        key: sql`(${position.key}::bigint - (select start from walked_rank))`,
      };
      return sql`
        with walked_rank as materialized (select ${start} as start)
        select i.*, (select start from walked_rank) + shuffle as sort_key
        ${scan('product_index i', sql`shuffle`, { shopId, position: inRank })}`;
    },
  };
}
