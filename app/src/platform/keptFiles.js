// A phone's files stay where they were chosen, so nothing is copied.
import { File } from 'expo-file-system';

export async function keepFiles() {}

/** A photo's file after a restart, or undefined if it can no longer be read. */
export const reopenFile = async (batchName, { file }) =>
  new File(file.uri).exists ? file : undefined;

export async function dropFiles() {}
