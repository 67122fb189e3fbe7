import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import sharp from 'sharp';

/** An XYZ tile server on loopback that answers every request with the same PNG. */
export async function startTileServer() {
  const tile = await sharp({
    create: { width: 256, height: 256, channels: 3, background: '#E8EFE0' },
  })
    .png()
    .toBuffer();
  const server = createServer((_request, response) => {
    response.writeHead(200, { 'content-type': 'image/png' }).end(tile);
  }).listen(0, '127.0.0.1');
  await once(server, 'listening');
  const { port } = server.address() as AddressInfo;

  return {
    urlTemplate: `http://127.0.0.1:${port}/{z}/{x}/{y}.png`,
    stop() {
      server.close();
      server.closeAllConnections();
    },
  };
}
