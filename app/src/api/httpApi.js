import { APP_VERSION_HEADER } from '@lukluk/domain/api/appVersion';
import { pathOf, SERVER_TIME_HEADER } from '@lukluk/domain/api/endpoint';
import { Problem, unavailable } from '@lukluk/domain/api/problem';
import { queryStringOf } from '@lukluk/domain/api/queryString';
import { needsNewerApp, unreachable } from './failures';
import { readReply } from './readReply';
import { sendRequest } from './sendRequest';

const TIMEOUT_MS = 20_000;
// A photo or a price list takes minutes on a slow connection.
const FILE_TIMEOUT_MS = 300_000;

function problemOf({ status, data }) {
  // Only a proxy in front of a stopped server answers without our error body.
  if (!data?.error?.code) return unavailable();
  const { code, message, ...details } = data.error;
  return new Problem(status, code, message, details);
}

function readJson(buffer) {
  try {
    return JSON.parse(new TextDecoder().decode(buffer));
  } catch {
    return null;
  }
}

const fileNameOf = (header) => /filename="?([^";]+)/.exec(header('content-disposition'))?.[1];

/** The app's only way to the server. Every failure is thrown as a Problem. */
export function createHttpApi({
  serverUrl,
  appVersion,
  getToken,
  onTokenRefused,
  onVersionRefused,
  onServerTime,
  onNoReply,
}) {
  async function exchange(request) {
    const startedAt = performance.now();
    try {
      const response = await sendRequest(request);
      const serverTime = response.header(SERVER_TIME_HEADER);
      if (serverTime) onServerTime(Date.parse(serverTime), performance.now() - startedAt);
      return response;
    } catch (error) {
      if (error instanceof Problem) onNoReply();
      throw error;
    }
  }

  async function send(endpoint, options = {}, responseType = 'json') {
    const { params, query, body, headers, signal, onProgress, isSlow } = options;
    const token = endpoint.access === 'public' ? null : getToken();
    const isUpload = body instanceof FormData;
    const isDownload = responseType !== 'json';
    const queryString = queryStringOf(query);
    const response = await exchange({
      method: endpoint.method,
      url: `${serverUrl}/api${pathOf(endpoint, params)}${queryString && `?${queryString}`}`,
      body,
      headers: {
        [APP_VERSION_HEADER]: appVersion,
        authorization: token && `Bearer ${token}`,
        ...headers,
      },
      signal,
      responseType,
      timeout: isUpload || isDownload || isSlow ? FILE_TIMEOUT_MS : TIMEOUT_MS,
      onProgress,
    });
    // A private reply must not reach the next user. For its caller it is a reply that was lost.
    if (token && token !== getToken()) throw unreachable();

    const { status, data } = response;
    if (status < 400) return response;

    const problem = problemOf({ status, data: isDownload ? readJson(data) : data });
    if (token && problem.code === 'sign_in_required') onTokenRefused(token, problem.details);
    if (problem.code !== 'update_required') throw problem;
    // Not a refusal of the call itself, so whatever waits to be sent is kept for the newer app.
    onVersionRefused();
    throw needsNewerApp();
  }

  return {
    /**
     * Calls an endpoint with `{ params, query, body, headers, signal, onProgress }`, and returns
     * its parsed reply. A FormData body is an upload, whose progress runs from 0 to 1. With
     * `isSlow`, it waits as long as for a file.
     */
    async call(endpoint, options) {
      const response = await send(endpoint, options);
      return endpoint.reply && readReply(endpoint.reply, response.data);
    },

    /** Calls an endpoint that replies with a file, and returns `{ name, type, bytes }`. */
    async download(endpoint, options) {
      const { data, header } = await send(endpoint, options, 'arraybuffer');
      const [type] = header('content-type').split(';');
      return { name: fileNameOf(header), type, bytes: new Uint8Array(data) };
    },

    /** The full address of a path on the server. An address that is full already is kept. */
    urlOf: (path) => (path.startsWith('/') ? `${serverUrl}${path}` : path),
  };
}
