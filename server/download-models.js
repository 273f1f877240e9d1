import { loadModel } from './src/features/translation/engine/loadModel.js';
import { OPUS_MODELS } from './src/features/translation/engine/models.js';
import { readSettings } from './src/settings.js';

const { modelsDir } = readSettings(process.env, ['modelsDir']);

for (const model of Object.values(OPUS_MODELS)) {
  console.log(`Fetching ${model} from huggingface.co into ${modelsDir}`);
  try {
    await loadModel({ modelsDir, model, download: true });
  } catch (error) {
    console.error(`${model} could not be fetched: ${error.message}`);
    process.exitCode = 1;
  }
}
