// What a sentence or a chat leaves on the end of a link, as typed and as a browser escapes it.
const PUNCTUATION = [...'.,;:!?)]}>*\'"’”»… \u00a0\u202f'];
const ENDINGS = ['%', ...PUNCTUATION, ...PUNCTUATION.map(encodeURIComponent)];

// A search or a name may end in punctuation of its own. A category may be a name or an id.
const ENDS_IN_FREE_TEXT = /[?&](?:q=|town=|category=(?!\d+$))[^&]*$/;

function withoutPunctuation(link) {
  const endingAt = (end) => ENDINGS.find((ending) => link.endsWith(ending, end));
  let end = link.length;
  while (endingAt(end)) end -= endingAt(end).length;
  const cut = link.slice(0, end);
  return ENDS_IN_FREE_TEXT.test(cut) ? link.replace(/%$/, '') : cut;
}

/** Percent signs that spell no character stand for themselves. */
function decodable(text) {
  try {
    decodeURIComponent(text);
    return text;
  } catch {
    return text.replaceAll('%', '%25');
  }
}

const inSmallLetters = (text) =>
  text.replace(/%..|[A-Z]/g, (found) => (found.length > 1 ? found : found.toLowerCase()));

/**
 * The path and query that were meant by a link that was retyped in capitals, or copied with the
 * punctuation after it. It starts with one slash, can be decoded, and needs no more mending.
 */
export function mendLink(link) {
  const [, path, query] = /^[/\\]*([^?]*)(.*)$/s.exec(withoutPunctuation(link));
  const params = query.split('&').map(decodable).join('&');
  const isShouted = !/[a-z]/.test(params);
  return `/${inSmallLetters(decodable(path))}${isShouted ? inSmallLetters(params) : params}`;
}
