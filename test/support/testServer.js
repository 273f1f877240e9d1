import { randomBytes } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { createLogger } from '@lukluk/server/plumbing/logger';
import { startServer } from '@lukluk/server/server';
import { readSettings } from '@lukluk/server/settings';
import { apiClient } from '../../dev/apiClient.js';
import { createDatabaseIfMissing, databaseUrlFor, dropDatabase } from '../../dev/postgres.js';
import { createOutbox } from '../../dev/standIns/outbox.js';
import { wordListTranslator } from '../../dev/standIns/wordList.js';
import { createTestClock } from './clock.js';

/** An empty database and media folder, as the environment variables that a server takes. */
export async function createScratchEnvironment() {
  const name = `lukluk_test_${randomBytes(6).toString('hex')}`;
  await createDatabaseIfMissing(name);
  const mediaDir = await mkdtemp(join(tmpdir(), 'lukluk-media-'));
  return {
    env: {
      DATABASE_URL: databaseUrlFor(name),
      MEDIA_DIR: mediaDir,
      PORT: '0',
      PUBLIC_URL: 'http://lukluk.test',
      SMTP_URL: 'smtp://mail.lukluk.test',
      MAIL_FROM: 'Lukluk <hello@lukluk.test>',
    },
    remove: () => Promise.all([dropDatabase(name), rm(mediaDir, { recursive: true })]),
  };
}

/**
 * The real server on a throw-away database, with outboxes for mail and SMS and a clock that tests
 * move. `env` adds settings. With a `release` from test/releases, the server upgrades what that
 * release stored, and goes on from the time of its recording. Anything else replaces a service.
 */
export async function startTestServer({ env, release, ...replacements } = {}) {
  const scratch = await createScratchEnvironment();
  const settings = readSettings({ ...scratch.env, ...env });
  const clock = createTestClock();
  if (release) {
    await release.restore(settings);
    clock.runFrom(release.recordedAt);
  }
  const { services, port, stop } = await startServer({
    settings,
    logger: createLogger('error'),
    clock,
    mailer: createOutbox(),
    sms: createOutbox(),
    translator: wordListTranslator,
    ...replacements,
  });
  const url = `http://127.0.0.1:${port}`;
  return {
    ...services,
    services,
    url,
    guest: apiClient(url),
    async stop() {
      await stop({ graceMs: 200 });
      await scratch.remove();
    },
  };
}
