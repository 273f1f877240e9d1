import { stringsIn } from '../strings.js';

/**
 * Fills in the `subject` and `paragraphs` that the `messages` strings have under `key`. A paragraph
 * that comes out empty is left out.
 */
export function composeMail(language, key, facts) {
  const t = stringsIn(language, 'messages');
  const text = t(`${key}.paragraphs`, { replace: facts, joinArrays: '\n\n' });
  return {
    subject: t(`${key}.subject`, { replace: facts }),
    text: text.replace(/\n{3,}/g, '\n\n'),
  };
}
