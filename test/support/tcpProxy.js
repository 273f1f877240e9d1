import { once } from 'node:events';
import { connect, createServer } from 'node:net';

/**
 * Stands on loopback in front of `target`. After `fallSilent` it passes nothing on and closes
 * nothing, as in a failover. After `resume`, new connections work and the old stay silent.
 */
export async function startTcpProxy(target) {
  const sockets = new Set();
  let isSilent = false;
  const kept = (socket) => sockets.add(socket) && socket.on('error', () => {});
  const server = createServer((near) => {
    kept(near);
    if (!isSilent) near.pipe(kept(connect(target))).pipe(near);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return {
    port: server.address().port,
    fallSilent() {
      isSilent = true;
      for (const socket of sockets) socket.unpipe();
    },
    resume: () => (isSilent = false),
    stop() {
      server.close();
      for (const socket of sockets) socket.destroy();
    },
  };
}
