import { getDocumentAsync } from 'expo-document-picker';

/** Any type may be chosen: phones disagree on the type of a CSV, and the server reads the content. */
export async function pickFile() {
  const { assets } = await getDocumentAsync();
  return assets?.[0];
}
