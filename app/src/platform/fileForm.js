/** The body that uploads a picked file. React Native streams it from its `uri`. */
export async function fileForm({ uri, name, mimeType }) {
  const form = new FormData();
  form.append('file', { uri, name, type: mimeType ?? 'application/octet-stream' });
  return form;
}
