import { siteConfig } from '@turnout/dev/src/site/config';
import { links } from '@turnout/dev/src/site/links';
import { mergeConfig, preview } from 'vite';
import { freePort, type Env } from '../../support/deployment';
import { spawnServer } from '../../support/server-process';

export type Site = Awaited<ReturnType<typeof startSite>>;

/** A real server with its own database and inbox, and the built dev site in front of it. */
export async function startSite(env: Env = {}) {
  const port = await freePort();
  const config = siteConfig(links(`http://127.0.0.1:${port}`));
  const front = await preview(
    mergeConfig(config, {
      build: { outDir: process.env.SITE_DIR },
      preview: { port: 0 },
    }),
  );
  const siteUrl = new URL(front.resolvedUrls!.local[0]!).origin;
  const server = await spawnServer(
    {
      ...env,
      PORT: String(port),
      PUBLIC_URL: siteUrl,
    },
    { built: true },
  );
  return Object.assign(server, {
    siteUrl,
    close: () => Promise.all([server.stop(), front.close()]),
  });
}
