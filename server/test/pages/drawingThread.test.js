import assert from 'node:assert/strict';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { after, describe, it } from 'node:test';
import { setTimeout as pause } from 'node:timers/promises';
import { drawInThread, LONGEST_DRAWING_MS } from '../../src/features/pages/drawingThread.js';

const FAULTY_SCREENS = `exports.drawPage = ({ path, port }) => {
  if (path === '/fails-afterwards') port.on('message', () => {}).on('close', () => window.oops);
  while (path === '/never-ends');
  return path;
};`;

describe('the thread that draws pages', async () => {
  const folder = await mkdtemp(join(tmpdir(), 'lukluk-pages-'));
  const bundle = join(folder, 'drawPage.cjs');
  await writeFile(bundle, FAULTY_SCREENS);
  after(() => rm(folder, { recursive: true }));

  const logged = [];
  const logger = { error: ({ err }) => logged.push(err.message) };
  const draw = (path) => drawInThread(bundle, { path }, logger);

  it('fails between two pages without stopping the server', { timeout: 30_000 }, async (test) => {
    await draw('/fails-afterwards');
    while (logged.length === 0) await pause(10, null, { signal: test.signal });
    assert.deepEqual(logged, ['window is not defined']);
    assert.equal(await draw('/'), '/');
  });

  it('is replaced when it is stuck, and lets go of those who wait', async (test) => {
    test.mock.timers.enable({ apis: ['setTimeout'] });
    const waiting = [draw('/never-ends'), draw('/')];
    test.mock.timers.tick(LONGEST_DRAWING_MS);
    test.mock.timers.reset();
    await Promise.all(waiting.map((drawing) => assert.rejects(drawing)));
    assert.equal(await draw('/'), '/');
  });

  it('draws the first 40 pages of a flood, and goes on after it', async () => {
    const flood = await Promise.allSettled(Array.from({ length: 100 }, () => draw('/')));
    assert.equal(flood.filter(({ value }) => value).length, 40);
    assert.equal(await draw('/'), '/');
  });
});
