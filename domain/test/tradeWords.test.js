import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';
import { test } from 'node:test';
import { z } from 'zod/v3';

const FOLDER = new URL('../src/names/words/', import.meta.url);

const phrases = z
  .array(z.string().regex(/^[\p{Ll}\d]+([ '/-][\p{Ll}\d]+)*$/u))
  .min(1)
  .refine((list) => new Set(list).size === list.length, 'A phrase is repeated');

const FILES = readdirSync(FOLDER).filter((name) => name.endsWith('.json'));
const entriesOf = (file) => JSON.parse(readFileSync(new URL(file, FOLDER), 'utf8'));
const things = FILES.flatMap(entriesOf).filter(({ kind }) => !kind);
const namesOneThing = (name) => things.filter(({ en }) => en[0] === name).length === 1;
const otherThings = phrases.refine((names) => names.every(namesOneThing)).optional();

const thing = z.strictObject({
  en: phrases,
  fr: phrases,
  bi: phrases.optional(),
  kinds: otherThings,
  close: otherThings,
});
const quality = thing.extend({ kind: z.string() });

for (const file of FILES) {
  test(`each entry of ${file} has plain phrases in English and French, and names only entries`, () => {
    const entryShape = file === 'qualities.json' ? quality : thing;
    const faulty = entriesOf(file).filter((entry) => !entryShape.safeParse(entry).success);
    assert.deepEqual(faulty, []);
  });
}
