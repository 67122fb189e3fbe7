import { siteConfig } from '@turnout/dev/src/site/config';
import { links } from '@turnout/dev/src/site/links';
import { mergeConfig, preview, type Plugin } from 'vite';
import { findFreePort, type Env } from '../../support/deployment';
import { spawnServer } from '../../support/server-process';

export type Site = Awaited<ReturnType<typeof startSite>>;

/** Vite's preview server would have each page load revalidate the bundle, and gzip it for each download. */
const cachedAssets: Plugin = {
  name: 'cached-assets',
  configurePreviewServer({ middlewares }) {
    middlewares.use('/assets', (request, response, next) => {
      response.setHeader('Cache-Control', 'max-age=3600, immutable');
      delete request.headers['accept-encoding'];
      next();
    });
  },
};

/** A real server with its own database and inbox, and the built dev site in front of it. */
export async function startSite(env: Env = {}) {
  const port = await findFreePort();
  const config = siteConfig(links(`http://127.0.0.1:${port}`), cachedAssets);
  const front = await preview(
    mergeConfig(config, {
      build: { outDir: process.env.SITE_DIR },
      preview: { port: 0 },
    }),
  );
  const siteUrl = new URL(front.resolvedUrls!.local[0]!).origin;
  const server = await spawnServer({
    ...env,
    PORT: String(port),
    PUBLIC_URL: siteUrl,
  });
  return Object.assign(server, {
    siteUrl,
    close: () => Promise.all([server.stop(), front.close()]),
  });
}
