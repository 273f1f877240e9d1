// Taps on Add from before the app ran, as quantities by product id. They are stored, because the
// shopper may follow a link meanwhile.
const KEY = 'lukluk.earlyAdds';

export const readEarlyAdds = () => JSON.parse(localStorage.getItem(KEY)) ?? {};

export function keepEarlyAdds(more) {
  const adds = readEarlyAdds();
  for (const [id, qty] of Object.entries(more)) adds[id] = (adds[id] ?? 0) + qty;
  localStorage.setItem(KEY, JSON.stringify(adds));
}

/** Gives them to one caller only, though several tabs may start together. */
export function takeEarlyAdds() {
  const adds = readEarlyAdds();
  localStorage.removeItem(KEY);
  return adds;
}
