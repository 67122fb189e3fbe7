import { spawn, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { fileURLToPath } from 'node:url';
import { planInstance, type Env, type InstanceOptions } from './deployment';

export type ServerProcess = Awaited<ReturnType<typeof spawnServer>>;

interface ProcessOptions extends InstanceOptions {
  /** Run what `npm run build -w server` made, and not the source. */
  built?: boolean;
}

const serverDir = fileURLToPath(new URL('../../server', import.meta.url));
const fromSource = [
  '--import',
  '@swc-node/register/esm-register',
  'src/main.ts',
];

/** The real server as a child process, which can be killed and started again on its port. */
export async function spawnServer(
  env: Env = {},
  { built, ...options }: ProcessOptions = {},
) {
  const { instance, release } = await planInstance(env, options);
  const logLines: string[] = [];
  let child: ChildProcess;

  const start = () =>
    new Promise<void>((resolve, reject) => {
      const started = spawn(
        process.execPath,
        built ? ['dist/main.js'] : fromSource,
        {
          cwd: serverDir,
          env: {
            ...process.env,
            ...instance.env,
            LOG_LEVEL: env.LOG_LEVEL === 'debug' ? 'debug' : 'info',
          },
        },
      );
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
