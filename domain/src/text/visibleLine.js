const LINE_BREAKS = /[\t-\r\u0085\u2028\u2029]/;

// Controls, zero-width spaces, marks that turn the text around, and letters that draw nothing.
// Joiners and variation selectors stay, since emoji and some scripts are spelt with them.
const UNSEEN = /(?!\p{Join_Control}|\p{Variation_Selector})[\p{Cc}\p{DI}\u2800]/gu;

const SHOWS = /[^\s\p{M}\p{Cf}]/u;

/** Text on one line, without what cannot be seen. It is empty if none of it would show. */
export function visibleLine(text) {
  const line = text
    .split(LINE_BREAKS)
    .map((part) => part.replace(UNSEEN, '').trim())
    .filter(Boolean)
    .join(' ');
  return SHOWS.test(line) ? line : '';
}
