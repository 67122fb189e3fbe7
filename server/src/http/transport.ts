import compress from '@fastify/compress';
import proxyAddr from '@fastify/proxy-addr';
import { throttle } from 'es-toolkit';
import { fastify, type FastifyInstance } from 'fastify';
import type { Socket } from 'node:net';
import type { Log } from '../logging/log';
import { readCertificate, type Settings } from '../settings/settings';
import { createErrorHandler } from './errors';
import { apiHeaders } from './headers';

const maxJsonBodyBytes = 128 * 1024;

// At 2.4 kbit/s an upload takes hours, and a TLS handshake over ten seconds. Requests therefore have
// only an idle timeout, and connections are kept alive.
const handshakeTimeoutMs = 3 * 60_000;
const keepAliveTimeoutMs = 10 * 60_000;
const idleTimeoutMs = 15 * 60_000;

/** Without a certificate, a connection that bypasses the proxy is unencrypted. */
function dropNonProxyConnections(
  http: FastifyInstance,
  proxies: string[],
  log: Log,
) {
  const isProxy = proxyAddr.compile(proxies);
  const logDrop = throttle(
    (peer: string) =>
      log.warn({ peer }, 'Dropped a connection from outside TRUST_PROXY'),
    10_000,
    { edges: ['leading'] },
  );
  http.server.on('connection', (socket: Socket) => {
    const peer = socket.remoteAddress;
    if (peer && !isProxy(peer, 0)) {
      logDrop(peer);
      socket.destroy();
    }
  });
}

/** The HTTP server, with its TLS, limits, headers and compression. */
export async function createTransport(settings: Settings, log: Log) {
  const certificate = readCertificate(settings);
  const handleError = createErrorHandler(log);
  const http = fastify({
    https: certificate && {
      ...certificate,
      minVersion: 'TLSv1.2',
      handshakeTimeout: handshakeTimeoutMs,
    },
    trustProxy: settings.TRUST_PROXY,
    bodyLimit: maxJsonBodyBytes,
    requestTimeout: 0,
    connectionTimeout: idleTimeoutMs,
    keepAliveTimeout: keepAliveTimeoutMs,
    return503OnClosing: false,
    frameworkErrors: handleError,
  }) as FastifyInstance;
  http.server.headersTimeout = handshakeTimeoutMs;
  // Each device may hold one connection for requests beside its socket.
  http.server.maxConnections = 2 * settings.MAX_SOCKETS + 1000;
  if (!certificate) {
    dropNonProxyConnections(http, settings.TRUST_PROXY ?? [], log);
  }

  // Nest installs its own handler last, too late for routes that an awaited plugin has already built.
  http.addHook('onRoute', route => {
    route.errorHandler = handleError;
  });
  http.removeContentTypeParser('text/plain');
  http.addHook('onRequest', ({ raw: { headers } }, reply, next) => {
    reply.headers(apiHeaders);
    // Many clients name a type even when they send no body.
    if (!Number(headers['content-length']) && !headers['transfer-encoding']) {
      delete headers['content-type'];
    }
    next();
  });
  await http.register(compress, {
    threshold: 400,
    encodings: ['br', 'gzip'],
    globalDecompression: false,
  });
  return http;
}
