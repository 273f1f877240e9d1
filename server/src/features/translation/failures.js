export const MODEL_MISSING = {
  code: 'model_missing',
  message:
    'The translation model is not on this server. Its operator adds it with "npm run models".',
};

export const NOTHING_TRANSLATED = {
  code: 'nothing_translated',
  message: 'None of the texts could be translated.',
};

export const TRANSLATOR_FAILED = {
  code: 'translator_failed',
  message: 'The translator did not answer.',
};
