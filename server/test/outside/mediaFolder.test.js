import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { mkdir, readFile, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { after, describe, it } from 'node:test';
import { createShop } from '../../../test/support/factories.js';
import { startTestServer } from '../../../test/support/testServer.js';
import { addPicture } from '../../../test/support/uploads.js';
import { checkMediaFolder } from '../../src/features/media/folder.js';
import { createLogger } from '../../src/plumbing/logger.js';
import { startServer } from '../../src/server.js';

describe('a media folder', async () => {
  const server = await startTestServer({ logger: createLogger('silent') });
  after(server.stop);
  const { guest, settings, logger } = server;
  const { mediaDir } = settings;
  const probeFile = join(mediaDir, '.probe');
  const unavailable = { status: 503, code: 'media_unavailable' };

  // Permissions would not stop a test that runs as root.
  it('that refuses a write stops the server from starting', async (test) => {
    await mkdir(probeFile);
    test.after(() => rm(probeFile, { recursive: true }));
    await assert.rejects(startServer({ settings, logger }), { path: probeFile });
  });

  it('that fails shows in /health and explains an upload, while apps stay online', async () => {
    const shop = await createShop(server);
    await rm(mediaDir, { recursive: true });
    await writeFile(mediaDir, 'not a folder');
    await assert.rejects(guest.get('/health'), unavailable);
    await assert.rejects(addPicture(shop), unavailable);
    assert.equal((await fetch(`${server.url}/api/health`, { method: 'HEAD' })).status, 200);

    await rm(mediaDir);
    await mkdir(mediaDir);
    assert.deepEqual(await guest.get('/health'), { status: 'ok' });
    assert.equal((await fetch(server.url + (await addPicture(shop)))).status, 200);
  });

  it('that hangs is given up', async () => {
    execFileSync('mkfifo', [probeFile]);
    await assert.rejects(checkMediaFolder(mediaDir, 50), unavailable);
    await Promise.all([checkMediaFolder(mediaDir), readFile(probeFile)]);
  });
});
