import { createServer, readSettings } from '@turnout/server';
import { planInstance, type Env, type InstanceOptions } from './deployment';

export type TestServer = Awaited<ReturnType<typeof startServer>>;

/** The real server in this process, on a database and an inbox of its own. */
export async function startServer(
  env: Env = {},
  options: InstanceOptions = {},
) {
  const { instance, release } = await planInstance(env, options);
  const start = async () => createServer(readSettings(instance.env));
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
