import assert from 'node:assert/strict';
import { subscribe } from 'node:diagnostics_channel';
import { once } from 'node:events';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { after, describe, it } from 'node:test';
import { OPUS_MODELS, WEIGHT_FILES } from '@lukluk/server/features/translation/engine/models';
import { createModelTranslator } from '@lukluk/server/features/translation/engine/modelTranslator';
import { writeTinyModel } from '../../../test/support/tinyModel.js';

describe('the model’s process', async () => {
  const modelsDir = await mkdtemp(join(tmpdir(), 'lukluk-models-'));
  const folderOf = (direction) => join(modelsDir, OPUS_MODELS[direction]);
  await writeTinyModel(folderOf('en-fr'), { Pretty: 'Jolie', little: 'petite', rope: 'corde' });
  await writeTinyModel(folderOf('fr-en'), { Jolie: 'Pretty', corde: 'rope' });
  const translator = createModelTranslator({ modelsDir });
  const processes = [];
  subscribe('child_process', (started) => processes.push(started.process));
  after(() => {
    translator.close();
    return rm(modelsDir, { recursive: true });
  });

  it('translates both ways in one process, keeps brands, and gives signs of life', async (test) => {
    const onProgress = test.mock.fn();
    const texts = ['Pretty little rope 10 m', 'DOVE PRETTY ROPE', 'Other words'];
    assert.deepEqual(
      await translator.translate(texts, 'en-fr', { wording: { brands: ['Dove'] }, onProgress }),
      ['Jolie petite corde 10 m', 'DOVE jolie corde', null],
    );
    assert.deepEqual(await translator.translate(['Jolie corde'], 'fr-en'), ['Pretty rope']);
    assert.ok(onProgress.mock.callCount() > 0);
    assert.equal(processes.length, 1);
  });

  it('works beside a process that hangs, and ends that one when told to stop', async () => {
    const frozen = processes.at(-1);
    frozen.kill('SIGSTOP');
    const stop = new AbortController();
    const hanging = translator.translate(['Pretty rope'], 'en-fr', { signal: stop.signal });
    assert.deepEqual(await translator.translate(['Pretty rope'], 'en-fr'), ['Jolie corde']);
    stop.abort();
    await Promise.all([assert.rejects(hanging, { name: 'AbortError' }), once(frozen, 'exit')]);
  });

  it('fails with the reason when a model is damaged', async () => {
    await writeFile(join(folderOf('fr-en'), WEIGHT_FILES[0]), 'cut short');
    await assert.rejects(
      translator.translate(['Jolie corde'], 'fr-en'),
      /protobuf parsing failed/i,
    );
  });

  it('fails when the process is killed', async () => {
    const doomed = translator.translate(['Pretty rope'], 'en-fr');
    processes.at(-1).kill('SIGKILL');
    await assert.rejects(doomed, /process ended/);
  });
});
