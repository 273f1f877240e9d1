import { getDocumentAsync } from 'expo-document-picker';
import { Directory } from 'expo-file-system';

/**
 * @typedef {object} ChosenFile it is not read until it is shown or sent
 * @property {string} uri
 * @property {string} name
 * @property {string} [folder] the name of the one that it is in
 * @property {number} size
 * @property {string} mimeType
 */

export const canDropFiles = false;

/** Through the files, since a phone's photo picker gives no names. */
export async function pickPhotoFiles() {
  const options = { type: 'image/*', multiple: true, copyToCacheDirectory: false };
  return (await getDocumentAsync(options)).assets ?? [];
}

const filesIn = (directory) =>
  directory.list().flatMap((entry) => {
    if (entry instanceof Directory) return filesIn(entry);
    const { uri, name, size, type } = entry;
    return { uri, name, folder: directory.name, size, mimeType: type };
  });

/** Its files, at any depth. The picker reports a change of mind as a failure. */
export const pickFolder = () => Directory.pickDirectoryAsync().then(filesIn, () => []);

export const useDroppedFiles = () => false;
