import { createServer, readSettings } from '@turnout/server';
import { createLog } from '@turnout/server/src/logging/log';
import { planInstance, type Env, type InstanceOptions } from './deployment';

export type TestServer = Awaited<ReturnType<typeof startServer>>;

interface ServerOptions extends InstanceOptions {
  /** Receives each log line instead of stdout. */
  onLog?: (line: string) => void;
}

/** The real server in this process, on a database and an inbox of its own. */
export async function startServer(
  env: Env = {},
  { onLog, ...options }: ServerOptions = {},
) {
  const { instance, release } = await planInstance(env, options);
  const start = async () => {
    const settings = readSettings(instance.env);
    return createServer(
      settings,
      createLog(settings, onLog && { write: onLog }),
    );
  };
  let running = await start().catch(async error => {
    await release();
    throw error;
  });
  return {
    ...instance,
    get app() {
      return running.app;
    },
    /** Stops it, runs `meanwhile`, and starts it again on the same port and data. */
    async restart(meanwhile?: () => Promise<unknown>) {
      await running.close();
      await meanwhile?.();
      running = await start();
    },
    async stop() {
      await running.close();
      await release();
    },
  };
}
