import { stringsIn } from '../strings.js';

/**
 * Fills in the `sms` that the `messages` strings have under `key`, or gives '' if there is none.
 * The SMS alphabet has neither no-break spaces nor curly apostrophes.
 */
export const composeText = (language, key, facts) =>
  stringsIn(language, 'messages')(`${key}.sms`, { replace: facts, defaultValue: '' })
    .replace(/\s+/g, ' ')
    .replaceAll('’', "'");
