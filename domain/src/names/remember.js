const MOST_REMEMBERED = 50_000;

/** Puts off `build` until its result is first wanted, so that importing costs a phone nothing. */
export function onFirstUse(build) {
  let built;
  return () => (built ??= build());
}

/** `work`, done once for each word. It starts afresh when full, since people may type anything. */
export function remembering(work) {
  const results = new Map();
  return (word) => {
    let result = results.get(word);
    if (result === undefined) {
      if (results.size === MOST_REMEMBERED) results.clear();
      results.set(word, (result = work(word)));
    }
    return result;
  };
}

/** `work`, done once for each object, and forgotten with it. */
export function onceForEach(work) {
  const results = new WeakMap();
  return (object) => results.get(object) ?? results.set(object, work(object)).get(object);
}
