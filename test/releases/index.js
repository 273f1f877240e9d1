import { readFileSync } from 'node:fs';
import { cp } from 'node:fs/promises';
import { join } from 'node:path';
import pg from 'pg';

/**
 * @typedef {object} Release What a released version stored, as `record/main.js` recorded it.
 * @property {string} version
 * @property {string} recordedAt the server's time, from which its deals and quotations hold
 * @property {object} people `{ email, token, password }` by name
 * @property {object[]} sentWithKeys the calls that had an Idempotency-Key
 * @property {object} replies what the API gave, by caller and then by path
 * @property {object} device the rows in Mere's browser, as text by key
 */

/** @returns {Release} */
function readRelease(version) {
  const pathOf = (name) => join(import.meta.dirname, version, name);
  const read = (name) => readFileSync(pathOf(name), 'utf8');
  return {
    version,
    ...JSON.parse(read('scene.json')),
    replies: JSON.parse(read('replies.json')),
    device: JSON.parse(read('device.json')),

    /** Fills an empty database and media folder. */
    async restore({ databaseUrl, mediaDir }) {
      const client = new pg.Client(databaseUrl);
      await client.connect();
      await client.query(read('database.sql')).finally(() => client.end());
      await cp(pathOf('media'), mediaDir, { recursive: true });
    },
  };
}

export const FIRST_RELEASE = readRelease('1.0.0');

export const RELEASES = [FIRST_RELEASE];
