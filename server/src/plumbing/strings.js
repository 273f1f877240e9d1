// The server has every namespace: it reads the whole folder, so none needs listing.
import { readdirSync, readFileSync } from 'node:fs';
import { basename } from 'node:path';
import { addStrings } from '@lukluk/domain/text/i18n';

const FOLDER = new URL('..', import.meta.resolve('@lukluk/domain/strings/en/common.json'));

const read = (path) => JSON.parse(readFileSync(new URL(path, FOLDER), 'utf8'));

for (const file of readdirSync(new URL('en', FOLDER)).filter((name) => name.endsWith('.json'))) {
  addStrings(basename(file, '.json'), read(`en/${file}`), read(`fr/${file}`));
}

export { stringsIn } from '@lukluk/domain/text/i18n';
