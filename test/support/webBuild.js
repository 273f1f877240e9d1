import { once } from 'node:events';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { httpHandlers } from '@lukluk/server/features/index';
import { createApp } from '@lukluk/server/plumbing/http/app';

export const APP_PAGE =
  '<html lang="en"><title>Lukluk</title><body><div id="root"></div></body></html>';

/**
 * Serves a test server's pages from a build of the test's own, so that Metro need not run. The build
 * is `files`, and whatever `finish(folder)` adds. Anything else replaces a service.
 */
export async function serveBuild(server, { files, finish, ...replacements }) {
  const folder = await mkdtemp(join(tmpdir(), 'lukluk-web-'));
  for (const [name, bytes] of Object.entries(files)) await writeFile(join(folder, name), bytes);
  await finish?.(folder);
  const settings = { ...server.settings, webDir: folder, pagesDir: folder };
  const services = { ...server.services, settings, ...replacements };
  const site = createApp(services, httpHandlers(services)).listen(0, '127.0.0.1');
  await once(site, 'listening');
  return {
    async open(path, headers) {
      const reply = await fetch(`http://127.0.0.1:${site.address().port}${path}`, { headers });
      return { status: reply.status, headers: reply.headers, text: await reply.text() };
    },
    stop: () => site.close() && rm(folder, { recursive: true }),
  };
}
