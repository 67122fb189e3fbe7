import { spawn, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { fileURLToPath } from 'node:url';
import { planInstance, type Env, type InstanceOptions } from './deployment';

export type ServerProcess = Awaited<ReturnType<typeof spawnServer>>;

const serverDir = fileURLToPath(new URL('../../server', import.meta.url));

/** Runs the output of `npm run build -w server` as a child process, which can be killed and started again on its port. */
export async function spawnServer(
  env: Env = {},
  options: InstanceOptions = {},
) {
  const { instance, release } = await planInstance(env, options);
  const logLines: string[] = [];
  let child: ChildProcess;

  const start = () =>
    new Promise<void>((resolve, reject) => {
      const started = spawn(process.execPath, ['dist/main.js'], {
        cwd: serverDir,
        env: {
          ...process.env,
          ...instance.env,
          LOG_LEVEL: env.LOG_LEVEL === 'debug' ? 'debug' : 'info',
        },
      });
      child = started;
      const killWithParent = () => started.kill('SIGKILL');
      process.once('exit', killWithParent);
      for (const input of [started.stdout, started.stderr]) {
        createInterface({ input }).on('line', line => {
          logLines.push(line);
          if (line.includes('Turnout is listening')) {
            resolve();
          }
        });
      }
      started.once('close', () => {
        process.off('exit', killWithParent);
        reject(new Error(`The server did not start:\n${logLines.join('\n')}`));
      });
    });

  /** Resolves with the exit code, which is null if the signal ended it. */
  async function kill(signal: NodeJS.Signals = 'SIGKILL') {
    if (child.kill(signal)) {
      await once(child, 'close');
    }
    return child.exitCode;
  }

  await start().catch(async error => {
    await release();
    throw error;
  });
  return {
    ...instance,
    logLines,
    get pid() {
      return child.pid as number;
    },
    start,
    kill,
    async restart(signal: NodeJS.Signals = 'SIGTERM') {
      await kill(signal);
      await start();
    },
    async stop() {
      await kill();
      await release();
    },
  };
}
