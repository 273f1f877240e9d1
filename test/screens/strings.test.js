import { readdirSync, readFileSync } from 'node:fs';

const FOLDER = 'domain/src/strings';

const placeholdersIn = (text) => [...new Set(text.match(/{{.+?}}|<\w+>/g))].sort();

/** A namespace with each text replaced by the placeholders that it uses. */
const outlineOf = (language, file) =>
  JSON.parse(readFileSync(`${FOLDER}/${language}/${file}`, 'utf8'), (key, value) => {
    if (typeof value !== 'string') return value;
    // English may say "a shop" for one, where French must also cover zero.
    return placeholdersIn(key.endsWith('_one') ? value.replace(/{{count.*?}}/g, '') : value);
  });

const namespaces = readdirSync(`${FOLDER}/en`).filter((file) => file.endsWith('.json'));

test.each(namespaces)('%s has the same keys and placeholders in English and French', (file) => {
  expect(outlineOf('fr', file)).toEqual(outlineOf('en', file));
});
