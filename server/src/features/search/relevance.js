import { id } from '@lukluk/domain/validation/fields';
import sql, { join, raw } from 'sql-template-tag';
import { z } from 'zod';
import { anyProduct, every, hasWords, isSampled, opaque } from '../catalog/lists/fragments.js';
import { ordering } from '../catalog/lists/orders.js';

// A key is the number of a product's rank times this, plus its shuffle.
const RANK_WIDTH = 2 ** 32;

const positionSchema = z.object({ key: z.string().regex(/^\d{1,11}$/), id });

const startOf = (rank) => raw(`${rank * RANK_WIDTH}::bigint`);

const firstCase = (cases) =>
  cases.length === 0 ? startOf(0) : sql`case ${join(cases, ' ')} else ${startOf(cases.length)} end`;

/**
 * A walk covers one rank: the best that has any products and that the cursor has not passed. This
 * is its first key, or null if it has so few that the sample has none and a walk would be wasted.
 */
const startOfWalk = (matches, position) =>
  firstCase(
    matches.map((match, rank) => {
      const isAhead = position && sql`${opaque(position.key, 'bigint')} < ${startOf(rank + 1)}`;
      return sql`
        when ${every([isAhead, anyProduct(every([isSampled(), match]))])} then ${startOf(rank)}
        when ${every([isAhead, anyProduct(match)])} then null`;
    }),
  );

/** The order of the first of `ranks` that each product matches. Those that match none go last. */
export function byRelevance(ranks = []) {
  const { scan, direction, isAfter } = ordering({ keyType: 'bigint' });
  const matches = ranks.map(hasWords);
  const cases = matches.map((match, rank) => sql`when ${match} then ${startOf(rank)}`);
  return {
    direction,
    isAfter,
    key: sql`(${firstCase(cases)} + i.shuffle)`,
    positionSchema,
    walk({ shopId, position }) {
      const start = sql`(select start from walked_rank)`;
      const range = {
        shopId,
        position: position && { key: sql`(${position.key}::bigint - ${start})`, id: position.id },
        where: sql`${start} is not null`,
      };
      return sql`
        with walked_rank as materialized (select ${startOfWalk(matches, position)} as start)
        select i.*, ${start} + shuffle as sort_key ${scan('product_index i', sql`shuffle`, range)}`;
    },
  };
}
