import { stringsIn } from '../strings.js';

/** Fills in the `subject` and `paragraphs` that the `messages` strings have under `key`. */
export function composeMail(language, key, facts) {
  const t = stringsIn(language, 'messages');
  return {
    subject: t(`${key}.subject`, { replace: facts }),
    text: t(`${key}.paragraphs`, { replace: facts, joinArrays: '\n\n' }),
  };
}
