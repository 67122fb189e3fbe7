import type { Server } from 'node:http';
import type { Socket } from 'node:net';

const idleCheckIntervalMs = 100;

/**
 * `server.close()` closes only the connections that are idle at that moment. It waits for
 * those that become idle later, and for those that a browser or proxy opened but never used.
 */
export function trackConnections(server: Server) {
  const sockets = new Set<Socket>();
  for (const eventName of ['connection', 'secureConnection']) {
    server.on(eventName, (socket: Socket) => {
      sockets.add(socket.once('close', () => sockets.delete(socket)));
    });
  }

  function closeIdleConnections() {
    server.closeIdleConnections();
    for (const socket of sockets) {
      if (socket.bytesRead === 0) {
        socket.destroy();
      }
    }
  }

  return {
    /** Until `closing` settles, closes each connection once it is idle, and all after `timeoutMs`. */
    async drainConnections(closing: Promise<void>, timeoutMs: number) {
      const idleCheck = setInterval(closeIdleConnections, idleCheckIntervalMs);
      const timeout = setTimeout(
        () => sockets.forEach(socket => socket.destroy()),
        timeoutMs,
      );
      try {
        await closing;
      } finally {
        clearInterval(idleCheck);
        clearTimeout(timeout);
      }
    },
  };
}
