import { timedOut, unreachable } from './failures';

/**
 * One HTTP exchange, as `{ status, data, header }`. It is not `fetch`, which tells nothing of an
 * upload's progress. A `body` is sent as JSON, unless it is a FormData.
 */
export const sendRequest = ({ method, url, headers, body, signal, onProgress, ...settings }) =>
  new Promise((resolve, reject) => {
    const cancel = () => reject(new Error('The call was cancelled.'));
    if (signal?.aborted) return cancel();

    const request = new XMLHttpRequest();
    const header = (name) => request.getResponseHeader(name);
    request.open(method, url);
    Object.assign(request, settings, {
      onload: () => resolve({ status: request.status, data: request.response, header }),
      onerror: () => reject(unreachable()),
      ontimeout: () => reject(timedOut()),
      onabort: cancel,
    });
    signal?.addEventListener('abort', () => request.abort());
    if (onProgress) {
      request.upload.onprogress = ({ loaded, total }) => onProgress(total > 0 ? loaded / total : 0);
    }

    const isJson = body !== undefined && !(body instanceof FormData);
    const sent = { 'content-type': isJson && 'application/json', ...headers };
    for (const [name, value] of Object.entries(sent)) {
      if (value) request.setRequestHeader(name, value);
    }
    return request.send(isJson ? JSON.stringify(body) : body);
  });
