// Safari reads the address some time after the click.
const KEEP_ADDRESS_MS = 60_000;

/** Saves a file among the browser's downloads. */
export async function saveFile({ name, type, bytes }) {
  const href = URL.createObjectURL(new Blob([bytes], { type }));
  Object.assign(document.createElement('a'), { href, download: name }).click();
  setTimeout(() => URL.revokeObjectURL(href), KEEP_ADDRESS_MS);
}
