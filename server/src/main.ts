import { createLog } from './logging/log';
import { createServer } from './server';
import { readEnvFile } from './settings/env-file';
import { readSettings } from './settings/settings';
import { describeStartFailure } from './start-failure';

const stopDeadlineMs = 20_000;

async function main() {
  const settings = readSettings({ ...readEnvFile('.env'), ...process.env });
  const log = createLog(settings);

  // Node would print these whole, with whatever query or text they quote.
  process.on('unhandledRejection', err =>
    log.error({ err }, 'A background task failed'),
  );
  process.on('uncaughtException', err => {
    log.fatal({ err }, 'Turnout crashed');
    process.exit(1);
  });

  const starting = createServer(settings, log);
  const stop = async (signal: string) => {
    log.info({ signal }, 'Turnout is stopping');
    setTimeout(() => process.exit(1), stopDeadlineMs);
    await (await starting).close();
    process.exit(0);
  };
  for (const signal of ['SIGINT', 'SIGTERM']) {
    process.on(signal, () => void stop(signal));
  }
  await starting;
}

main().catch((error: unknown) => {
  process.stderr.write(
    `Turnout cannot start.\n${describeStartFailure(error)}\n`,
    () => process.exit(1),
  );
});
