// Records what this checkout stores, as the fixture of its release. See docs/architecture.md.
import { execFileSync } from 'node:child_process';
import { cp, mkdir, readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import mapValues from 'lodash/mapValues.js';
import { startTestServer } from '../../support/testServer.js';
import { recordDevice } from './device.js';
import { recordReplies } from './replies.js';
import { openShops } from './shops.js';
import { trade } from './trade.js';

const { version } = JSON.parse(await readFile('package.json'));
const folder = join(import.meta.dirname, '..', version);
const writeJson = (name, value) =>
  writeFile(join(folder, name), `${JSON.stringify(value, null, 1)}\n`);

/** Plain statements, with none of psql's own commands, so that pg can run them. */
const dump = (databaseUrl) =>
  execFileSync('pg_dump', ['--inserts', '--no-owner', '--no-privileges', databaseUrl])
    .toString()
    .replace(/^\\(un)?restrict .*\n/gm, '')
    .replace(/^--\n-- .*\n--\n+/gm, '');

await mkdir(folder);
const server = await startTestServer();
try {
  server.clock.runFrom('2027-01-04T09:00:00+11:00');
  const { shops, people } = await openShops(server);
  const sentWithKeys = await trade(server, shops, people);
  const device = await recordDevice(server, shops, people.mere);
  const recordedAt = server.clock.now();

  await writeJson('replies.json', await recordReplies(server, people));
  await writeJson('device.json', device);
  await writeJson('scene.json', {
    recordedAt,
    people: mapValues(people, ({ user: { email }, token, password }) => ({
      email,
      token,
      password,
    })),
    sentWithKeys,
  });
  await writeFile(join(folder, 'database.sql'), dump(server.settings.databaseUrl));
  await cp(server.settings.mediaDir, join(folder, 'media'), { recursive: true });
} finally {
  await server.stop();
}
