import { saveFile } from './saveFile';

/** Saves what a `documentEndpoint` draws. */
export const saveDocument = async (api, endpoint, options) =>
  saveFile(await api.download(endpoint, options));
