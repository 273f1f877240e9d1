import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';
import { test } from 'node:test';
import { z } from 'zod/v3';

const FOLDER = new URL('../src/names/words/', import.meta.url);

const phrases = z
  .array(z.string().regex(/^[\p{Ll}\d]+([ '/-][\p{Ll}\d]+)*$/u))
  .min(1)
  .refine((list) => new Set(list).size === list.length, 'A phrase is repeated');
const thing = z.strictObject({ en: phrases, fr: phrases, bi: phrases.optional() });
const quality = thing.extend({ kind: z.string() });

for (const file of readdirSync(FOLDER).filter((name) => name.endsWith('.json'))) {
  test(`each entry of ${file} has plain phrases in English and French`, () => {
    const entryShape = file === 'qualities.json' ? quality : thing;
    const entries = JSON.parse(readFileSync(new URL(file, FOLDER), 'utf8'));
    const faulty = entries.filter((entry) => !entryShape.safeParse(entry).success);
    assert.deepEqual(faulty, []);
  });
}
