import fastifyStatic from '@fastify/static';
import { invitePath, routes } from '@turnout/contract';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import { dirname, join } from 'node:path';
import type { Settings } from '../settings/settings';
import { createPageHeaders } from './page-headers';

const anyFile = '/*';
const apiPaths = new Set<string | undefined>(
  Object.values(routes).map(({ path }) => path),
);

/** Whether this is a browser navigation. An app route can have the same path as an API route. */
function isPageRequest({ method, url, headers, routeOptions }: FastifyRequest) {
  return (
    (method === 'GET' || method === 'HEAD') &&
    !headers.authorization &&
    (routeOptions.url === anyFile || apiPaths.has(routeOptions.url)) &&
    (headers.accept?.includes('text/html') || url.startsWith(invitePath('')))
  );
}

/** Serves the built browser app. */
export async function serveWebApp(http: FastifyInstance, settings: Settings) {
  const setPageHeaders = createPageHeaders(settings);
  const hashedDir = join(settings.WEB_DIR, 'assets');

  await http.register(fastifyStatic, {
    root: settings.WEB_DIR,
    dotfiles: 'ignore',
    cacheControl: false,
    setHeaders(reply, path) {
      reply
        .removeHeader('content-security-policy')
        .header(
          'cache-control',
          dirname(path) === hashedDir
            ? 'public, max-age=31536000, immutable'
            : 'no-cache',
        );
      setPageHeaders(reply.request.raw, reply.raw, () => {});
    },
  });

  http.addHook('onRequest', (request, reply, next) => {
    if (isPageRequest(request)) {
      reply.header('vary', 'accept').sendFile('index.html');
    } else {
      next();
    }
  });
}
