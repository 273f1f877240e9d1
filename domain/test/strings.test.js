import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';
import { basename } from 'node:path';
import { test } from 'node:test';
import { addStrings, i18n, stringsIn } from '../src/text/i18n.js';
import { LANGUAGES } from '../src/text/languages.js';

const FOLDER = new URL('../src/strings/', import.meta.url);
const AWKWARD_NAME = '**{{shop}}** {{- x}} $t(common:saved) $& <b>';

const namespacesIn = (language) =>
  readdirSync(new URL(language, FOLDER)).map((file) => basename(file, '.json'));

const read = (language, namespace) =>
  JSON.parse(readFileSync(new URL(`${language}/${namespace}.json`, FOLDER), 'utf8'));

const flatten = (strings, prefix) =>
  Object.entries(strings).flatMap(([key, value]) =>
    typeof value === 'string' ? [[prefix + key, value]] : flatten(value, `${prefix}${key}.`),
  );

/** Every string of a language, as `['namespace:key', text]`. */
const allStrings = (language) =>
  namespacesIn(language).flatMap((name) => flatten(read(language, name), `${name}:`));

for (const name of namespacesIn('en')) addStrings(name, read('en', name), read('fr', name));

test('English and French have the same keys and placeholders', () => {
  function placeholdersOf([key, text]) {
    // English may say "a shop" for one, where French must also cover zero.
    const compared = key.endsWith('_one') ? text.replace(/{{count.*?}}/g, '') : text;
    return [key, new Set(compared.match(/{{.+?}}|<\w+>|\$t\(.+?\)/g))];
  }
  const outlineOf = (language) => Object.fromEntries(allStrings(language).map(placeholdersOf));
  assert.deepEqual(outlineOf('fr'), outlineOf('en'));
});

test('a string that quotes another names one that exists', () => {
  const quoted = allStrings('en').flatMap(([, text]) => text.match(/(?<=\$t\()[^,)]+/g) ?? []);
  assert.deepEqual(
    quoted.filter((key) => !i18n.exists(key)),
    [],
  );
});

test("every string prints a user's text as it is", () => {
  for (const language of LANGUAGES) {
    for (const [key, text] of allStrings(language)) {
      const names = text.match(/(?<={{)[\w.]+(?=}})/g) ?? [];
      const replace = Object.fromEntries(names.map((name) => [name, AWKWARD_NAME]));
      const ours = stringsIn(language)(key, { replace }).split(AWKWARD_NAME);
      assert.equal(ours.length, names.length + 1, key);
      // i18next leaves a string's own $t(…) unread when a value holds one, so no string has both.
      assert.doesNotMatch(ours.join(), /\$t\(/, key);
    }
  }
});
