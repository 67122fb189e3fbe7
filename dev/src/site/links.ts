import type { IncomingMessage, ServerResponse } from 'node:http';
import type { Plugin, PreviewServer, ProxyOptions, ViteDevServer } from 'vite';
import { sitePaths } from './paths';

const linkPrefix = new RegExp(`^${sitePaths.link}([^/]+)`);

const linkOf = ({ url = '' }: IncomingMessage) => linkPrefix.exec(url)?.[1];

/** Gives each phone its own route to the server, so that one can be cut: uploads, sockets and all. */
export function links(serverUrl: string): Plugin {
  const cut = new Set<string | undefined>();
  const underWay = new Map<IncomingMessage, string | undefined>();

  // A WebSocket's request comes with no response.
  function admit(request: IncomingMessage, response?: ServerResponse) {
    const link = linkOf(request);
    if (cut.has(link)) {
      request.socket.destroy();
      return false;
    }
    underWay.set(request, link);
    (response ?? request.socket).once('close', () => underWay.delete(request));
    return undefined;
  }

  function cutLink(link: string) {
    cut.add(link);
    for (const [request, itsLink] of underWay) {
      if (itsLink === link) {
        request.socket.destroy();
      }
    }
  }

  function addSwitch({ middlewares }: ViteDevServer | PreviewServer) {
    middlewares.use(sitePaths.cut, ({ method, url = '' }, response) => {
      const link = url.slice(1);
      if (method === 'PUT') {
        cutLink(link);
      } else if (method === 'DELETE') {
        cut.delete(link);
      }
      response.end();
    });
  }

  const route: ProxyOptions = {
    target: serverUrl,
    ws: true,
    xfwd: true,
    bypass: admit,
    rewrite: path => path.replace(linkPrefix, ''),
  };

  return {
    name: 'links',
    config: () => ({ server: { proxy: { [sitePaths.link]: route } } }),
    configureServer: addSwitch,
    configurePreviewServer: addSwitch,
  };
}
