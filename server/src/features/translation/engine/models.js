export const OPUS_MODELS = { 'en-fr': 'Xenova/opus-mt-en-fr', 'fr-en': 'Xenova/opus-mt-fr-en' };

/** The largest files of a model, in the 8-bit form that we load. They arrive last. */
export const WEIGHT_FILES = [
  'onnx/encoder_model_quantized.onnx',
  'onnx/decoder_model_merged_quantized.onnx',
];
