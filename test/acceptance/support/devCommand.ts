import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { fileURLToPath } from 'node:url';
import { freePort } from '../../support/deployment';

/** Runs `npm run dev` on free ports. */
export async function runDevCommand(databaseUrl: string) {
  const child = spawn('npm', ['run', 'dev'], {
    cwd: fileURLToPath(new URL('../../..', import.meta.url)),
    // In a process group of its own, which `stop` interrupts as Ctrl-C would.
    detached: true,
    env: {
      ...process.env,
      // Building the site for the other tests has set this to production.
      NODE_ENV: undefined,
      DATABASE_URL: databaseUrl,
      PORT: String(await freePort()),
      SITE_PORT: String(await freePort()),
    },
  });
  let output = '';
  for (const stream of [child.stdout, child.stderr]) {
    stream.setEncoding('utf8').on('data', text => (output += text));
  }
  const exitCode = once(child, 'close').then(([code]) => code);
  return {
    output: () => output,
    exitCode,
    async stop() {
      if (child.exitCode === null) {
        process.kill(-child.pid!, 'SIGINT');
      }
      await exitCode;
    },
  };
}
