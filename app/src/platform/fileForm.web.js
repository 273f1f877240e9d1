/** The body that uploads a picked file, or one that the page made and holds at a `blob:` address. */
export async function fileForm({ file, uri, name }) {
  const form = new FormData();
  form.append('file', file ?? (await fetch(uri).then((held) => held.blob())), name);
  return form;
}
