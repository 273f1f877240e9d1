import assert from 'node:assert/strict';
import { test } from 'node:test';
import { z } from 'zod/v3';
import { replySchemaOf } from '../../src/plumbing/http/replies.js';

const line = z.object({
  name: z.string().nullable(),
  qty: z.number().default(1),
  state: z.enum(['open', 'closed']),
  isExtra: z.boolean().optional(),
  prices: z.record(z.object({ priceVt: z.number() })).default({}),
  source: z.union([z.object({ sku: z.string() }), z.literal('typed')]).optional(),
});
const reply = z.object({ lines: z.array(line) });
const compiled = replySchemaOf({ reply });
const least = { name: null, state: 'open' };

test('a reply loses undeclared fields at every depth, and gains its defaults', () => {
  const cost = 700;
  const full = { prices: { 7: { priceVt: 900, cost } }, source: { sku: 'A1', cost }, cost };
  const result = { lines: [least, { ...least, ...full }], cost };
  assert.deepEqual(compiled.parse(result), reply.parse(result));
  assert.doesNotMatch(JSON.stringify(compiled.parse(result)), /cost/);
});

test('a reply that breaks its schema is refused', () => {
  for (const fault of [{ name: undefined }, { qty: '2' }, { state: 'lost' }, { source: 'guessed' }])
    assert.throws(() => compiled.parse({ lines: [{ ...least, ...fault }] }), { name: 'ZodError' });
});
