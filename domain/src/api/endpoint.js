import { PERMISSIONS } from '../businesses/roles.js';

const ACCESS_LEVELS = ['public', 'user', 'operator', ...Object.keys(PERMISSIONS)];

/**
 * Declares one route of the HTTP API. The server serves it and the app calls it, so both read the
 * same path, schemas and permission.
 *
 * @param {string} signature method and path under /api, such as 'GET /shops/:shopId/products'
 * @param {object} contract
 * @param {string} contract.access 'public', 'user', 'operator', or a permission in a shop
 * @param {boolean} [contract.creates] whether a second call would make a second thing. If so, the
 *   route takes an Idempotency-Key and the app sends one. Every POST that is not public must say.
 * @param {object} [contract.amendedBy] the PATCH endpoint of what it creates, for a form that was
 *   edited after a lost reply
 * @param {object} [contract.query] zod schema of the query string
 * @param {object} [contract.body] zod schema of the JSON body
 * @param {object} [contract.reply] zod schema of the JSON reply
 * @param {boolean} [contract.isPreview] its products are as they would be, not as they are; unless
 *   given, true for a path with /preview in it
 * @param {number} [contract.status] status of a success that has a body; 200 unless given
 */
export function endpoint(signature, contract) {
  if (!ACCESS_LEVELS.includes(contract.access)) {
    throw new Error(`${signature} must declare its access: one of ${ACCESS_LEVELS.join(', ')}`);
  }
  const [method, path] = signature.split(' ');
  const isPreview = path.includes('/preview');
  const canTakeKey = method === 'POST' && contract.access !== 'public';
  if (canTakeKey && contract.creates === undefined) {
    throw new Error(`${signature} must declare whether it creates: true or false`);
  }
  if (!canTakeKey && contract.creates) {
    throw new Error(`${signature} cannot create: only a user's POST takes a key`);
  }
  return { signature, method, path, isPreview, status: 200, ...contract };
}

/** The endpoint's path with its parameters filled in. */
export const pathOf = ({ path }, params) =>
  path.replace(/:(\w+)/g, (_, name) => encodeURIComponent(params[name]));

/** Every reply carries the server's clock, which decides deals and expiry. */
export const SERVER_TIME_HEADER = 'x-server-time';
