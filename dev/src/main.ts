import { retry } from 'es-toolkit';
import getPort from 'get-port';
import { createServer, mergeConfig } from 'vite';
import { startInbox } from './inbox';
import { openDevDatabase } from './run/database';
import { panelStatus } from './run/panelStatus';
import { untilHealthy, watchServer } from './run/server';
import { loadSample } from './sample/load';
import { siteConfig } from './site/config';
import { links } from './site/links';
import { sitePaths } from './site/paths';

const host = '127.0.0.1';
const lettersShown = 30;

for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) {
  process.once(signal, () => process.exit());
}

const databaseUrl = await openDevDatabase();
const inbox = await startInbox();
const serverPort = await getPort({
  host,
  port: Number(process.env.PORT ?? 3000),
});
const sitePort = await getPort({
  host,
  port: Number(process.env.SITE_PORT ?? 5173),
});
const serverUrl = `http://${host}:${serverPort}`;
const siteUrl = `http://${host}:${sitePort}`;

console.log(
  `Starting the server on port ${serverPort}, the inbox and the sample organization…`,
);
watchServer({
  DATABASE_URL: databaseUrl,
  PORT: String(serverPort),
  PUBLIC_URL: siteUrl,
  SMTP_URL: inbox.smtpUrl,
  SMS_URL: inbox.smsUrl,
});
const { startSample } = await loadSample();
// Saving a file restarts the server, which may happen meanwhile.
await retry(async () => {
  await untilHealthy(serverUrl);
  await startSample(serverUrl, inbox);
}, 2);

const usedBySample = inbox.letters.length;
const status = panelStatus(() => ({
  letters: inbox.letters.slice(usedBySample).slice(-lettersShown).reverse(),
  serverUrl,
}));
const site = await createServer(
  mergeConfig(siteConfig(links(serverUrl), status), {
    server: {
      port: sitePort,
      strictPort: true,
      warmup: { clientFiles: ['*.html'] },
    },
  }),
);
await site.listen();

console.log(`\nTurnout is ready. Open ${siteUrl}${sitePaths.panel}\n`);
