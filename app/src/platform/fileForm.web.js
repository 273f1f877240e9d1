/** The body that uploads a picked file, or one that the page made. */
export async function fileForm({ file, name }) {
  const form = new FormData();
  form.append('file', file, name);
  return form;
}
