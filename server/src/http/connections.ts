import type { Server, Socket } from 'node:net';

/**
 * Closing a server ends the connections that are between requests. It waits for
 * the rest, even those that a browser or proxy opened and has not used.
 */
export function trackConnections(server: Server) {
  const open = new Set<Socket>();
  for (const opening of ['connection', 'secureConnection']) {
    server.on(opening, (socket: Socket) => {
      open.add(socket.once('close', () => open.delete(socket)));
    });
  }
  const end = (sockets: Socket[]) =>
    sockets.forEach(socket => socket.destroy());
  return {
    endUnused: () => end([...open].filter(socket => socket.bytesRead === 0)),
    endAll: () => end([...open]),
  };
}
