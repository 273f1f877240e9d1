// Writes a model with the files and interface of OPUS-MT, which translates word for word. The
// encoder looks up each word's translation, and the decoder reads those out, one at each step.
import { mkdir, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { WEIGHT_FILES } from '@lukluk/server/features/translation/engine/models';
import onnxProto from 'onnx-proto';

const { AttributeProto, ModelProto, TensorProto } = onnxProto.onnx;
const { FLOAT, INT64 } = TensorProto.DataType;

const SPECIAL_TOKENS = { pad_token: '<pad>', eos_token: '</s>', unk_token: '<unk>' };
const [PAST, PRESENT] = ['past_key_values.0.decoder.key', 'present.0.decoder.key'];

function port(name, elemType, sizes) {
  const dim = sizes.map((size) =>
    Number.isInteger(size) ? { dimValue: size } : { dimParam: size },
  );
  return { name, type: { tensorType: { elemType, shape: { dim } } } };
}

const step = (output, opType, input, settings = {}) => ({
  opType,
  input,
  output: [output],
  attribute: Object.entries(settings).map(([name, i]) => ({
    name,
    i,
    type: AttributeProto.AttributeType.INT,
  })),
});

const toOnnx = (graph) =>
  ModelProto.encode({ irVersion: 8, opsetImport: [{ version: 17 }], graph }).finish();

const encoder = (vocabulary, words) => ({
  name: 'encoder',
  input: [port('input_ids', INT64, ['batch_size', 'words'])],
  output: [port('last_hidden_state', FLOAT, ['batch_size', 'words', vocabulary.length])],
  initializer: [
    {
      name: 'translations',
      dataType: FLOAT,
      dims: [vocabulary.length, vocabulary.length],
      floatData: vocabulary.flatMap((word) =>
        vocabulary.map((other) => Number(other === (words[word] ?? word))),
      ),
    },
  ],
  node: [step('last_hidden_state', 'Gather', ['translations', 'input_ids'])],
});

// Its cache grows by one at each step, and so tells which word is next.
const decoder = (vocabulary) => ({
  name: 'decoder',
  input: [
    port('encoder_hidden_states', FLOAT, ['batch_size', 'words', vocabulary.length]),
    port(PAST, FLOAT, ['batch_size', 1, 'past_decoder_sequence_length', 1]),
  ],
  output: [
    port('logits', FLOAT, ['batch_size', 1, vocabulary.length]),
    port(PRESENT, FLOAT, ['batch_size', 1, 'steps', 1]),
  ],
  initializer: [
    { name: 'one_more', dataType: INT64, dims: [8], int64Data: [0, 0, 0, 0, 0, 0, 1, 0] },
  ],
  node: [
    step('next', 'Shape', [PAST], { start: 2, end: 3 }),
    step('logits', 'Gather', ['encoder_hidden_states', 'next'], { axis: 1 }),
    step(PRESENT, 'Pad', [PAST, 'one_more']),
  ],
});

const tokenizer = (vocabulary) => ({
  model: {
    type: 'WordPiece',
    vocab: Object.fromEntries(vocabulary.map((word, id) => [word, id])),
    unk_token: SPECIAL_TOKENS.unk_token,
    continuing_subword_prefix: '##',
  },
  added_tokens: Object.values(SPECIAL_TOKENS).map((content, id) => ({
    id,
    content,
    special: true,
  })),
  normalizer: null,
  pre_tokenizer: { type: 'WhitespaceSplit' },
  post_processor: {
    type: 'TemplateProcessing',
    single: [
      { Sequence: { id: 'A', type_id: 0 } },
      { SpecialToken: { id: SPECIAL_TOKENS.eos_token, type_id: 0 } },
    ],
  },
  decoder: { type: 'WordPiece', prefix: '##' },
});

const CONFIG = {
  model_type: 'marian',
  is_encoder_decoder: true,
  d_model: 1,
  encoder_layers: 1,
  decoder_layers: 1,
  encoder_attention_heads: 1,
  decoder_attention_heads: 1,
};

/** `words` gives the translation of each word. Any other word is dropped. */
export async function writeTinyModel(folder, words) {
  const vocabulary = [
    ...new Set([...Object.values(SPECIAL_TOKENS), ...Object.entries(words).flat()]),
  ];
  const [encoderFile, decoderFile] = WEIGHT_FILES;
  const files = {
    'config.json': JSON.stringify(CONFIG),
    'generation_config.json': JSON.stringify({
      decoder_start_token_id: 0,
      pad_token_id: 0,
      eos_token_id: 1,
    }),
    'tokenizer.json': JSON.stringify(tokenizer(vocabulary)),
    'tokenizer_config.json': JSON.stringify({ ...SPECIAL_TOKENS, model_max_length: 512 }),
    [encoderFile]: toOnnx(encoder(vocabulary, words)),
    [decoderFile]: toOnnx(decoder(vocabulary)),
  };
  await mkdir(join(folder, 'onnx'), { recursive: true });
  for (const [name, content] of Object.entries(files)) await writeFile(join(folder, name), content);
}
