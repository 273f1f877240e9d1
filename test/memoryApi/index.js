import { invalidFields } from '@lukluk/domain/api/problem';
import { fieldFaults } from '@lukluk/domain/validation/fieldFaults';
import { accountsHandlers } from './accounts';
import { comparisonsHandlers } from './comparisons';
import { dealsHandlers } from './deals';
import { deskHandlers } from './desk';
import { figuresHandlers } from './figures';
import { inventoryHandlers } from './inventory';
import { createKeyLedger } from './keys';
import { operatorHandlers } from './operator';
import { quotesHandlers } from './quotes';
import { seed } from './seed';
import { storefrontHandlers } from './storefront';
import { translationHandlers } from './translation';

const FEATURES = [
  accountsHandlers,
  storefrontHandlers,
  inventoryHandlers,
  dealsHandlers,
  figuresHandlers,
  quotesHandlers,
  deskHandlers,
  comparisonsHandlers,
  translationHandlers,
  operatorHandlers,
];

const overTheWire = (value) => JSON.parse(JSON.stringify(value));

const asQueryString = (query = {}) =>
  Object.fromEntries(
    Object.entries(query)
      .filter(([, value]) => (value ?? '') !== '')
      .map(([name, value]) => [name, String(value)]),
  );

function parseInput(schema, input) {
  if (!schema) return input;
  const { data, error } = schema.safeParse(overTheWire(input ?? {}));
  if (error) throw invalidFields(fieldFaults(error));
  return data;
}

/**
 * The app's api interface over plain objects, checked by the same schemas as the server.
 * Tests read and change `data`, and replace an endpoint's handler with `handle`.
 */
export function createMemoryApi() {
  const data = seed();
  const handlers = new Map(FEATURES.flatMap((handlersOver) => handlersOver(data)));

  const once = createKeyLedger();

  async function call(endpoint, { params, query, body, headers } = {}) {
    if (!handlers.has(endpoint)) throw new Error(`No handler for ${endpoint.signature}`);
    const input = {
      params,
      query: parseInput(endpoint.query, asQueryString(query)),
      body: parseInput(endpoint.body, body),
    };
    const reply = await once(endpoint, headers, input, handlers.get(endpoint));
    return endpoint.reply ? endpoint.reply.parse(overTheWire(reply)) : reply;
  }

  return {
    call,
    download: call,
    urlOf: (path) => (path.startsWith('/') ? `https://lukluk.test${path}` : path),
    data,
    handle: (endpoint, handler) => handlers.set(endpoint, handler),
  };
}
