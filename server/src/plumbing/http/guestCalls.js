import { parse as parseQuery } from 'node:querystring';
import { pathOf } from '@lukluk/domain/api/endpoint';
import { signInRequired } from '@lukluk/domain/api/problem';
import { queryStringOf } from '@lukluk/domain/api/queryString';
import { checkParams, parseInput, runHandler } from './route.js';

const isPublicRead = ({ endpoint }) => endpoint.access === 'public' && endpoint.method === 'GET';

/**
 * Reads the API as a guest, without leaving the process. Given a time, it returns the app's
 * `call(endpoint, { params, query })`, which answers each question once.
 */
export function guestCalls(routes) {
  const readable = new Map(routes.filter(isPublicRead).map((it) => [it.endpoint.signature, it]));

  async function read(signature, { params, queryString, now }) {
    const served = readable.get(signature);
    if (!served) throw signInRequired();
    const { endpoint } = served;
    const query = endpoint.query && parseInput(endpoint.query, parseQuery(queryString));
    return runHandler(served, { params: checkParams(params), query, now });
  }

  return (now) => {
    const replies = new Map();
    return (endpoint, { params = {}, query } = {}) => {
      const queryString = queryStringOf(query);
      const address = `${endpoint.method} ${pathOf(endpoint, params)}?${queryString}`;
      if (!replies.has(address)) {
        replies.set(address, read(endpoint.signature, { params, queryString, now }));
      }
      return replies.get(address);
    };
  };
}
