import { once } from 'node:events';
import { createServer } from 'node:net';

/** A port on loopback that takes connections and never answers, until the test ends. */
export async function startSilentServer(test) {
  const server = createServer((socket) => socket.on('error', () => {}).unref());
  await once(server.listen(0, '127.0.0.1'), 'listening');
  test.after(() => server.close());
  return server.address().port;
}
