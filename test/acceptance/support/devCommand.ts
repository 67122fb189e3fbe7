import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { findFreePort } from '../../support/deployment';
import { rootDirectory } from '../../support/workspace';

/** Runs `npm run dev` on free ports. */
export async function runDevCommand(databaseUrl: string) {
  const serverPort = await findFreePort();
  const child = spawn('npm', ['run', 'dev'], {
    cwd: rootDirectory,
    // In a process group of its own, which `stop` interrupts as Ctrl-C would.
    detached: true,
    env: {
      ...process.env,
      // Building the site for the other tests has set this to production.
      NODE_ENV: undefined,
      DATABASE_URL: databaseUrl,
      PORT: String(serverPort),
      SITE_PORT: String(await findFreePort()),
    },
  });
  let output = '';
  for (const stream of [child.stdout, child.stderr]) {
    stream.setEncoding('utf8').on('data', text => (output += text));
  }
  const exitCode = once(child, 'close').then(([code]) => code);
  return {
    serverUrl: `http://127.0.0.1:${serverPort}`,
    getOutput: () => output,
    exitCode,
    async stop() {
      if (child.exitCode === null && child.signalCode === null) {
        process.kill(-child.pid!, 'SIGINT');
      }
      await exitCode;
    },
  };
}
