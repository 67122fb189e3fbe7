import { fork } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';

/** Starts server-main.ts, and returns its URL and a function for each of its commands. */
export async function forkServer() {
  const child = fork(path.join(__dirname, 'server-main.ts'), {
    execArgv: ['--import', '@swc-node/register/esm-register'],
  });
  const [{ url }] = await once(child, 'message');

  const replyHandlers = [];
  child.on('message', reply => replyHandlers[reply.id](reply));

  const createCommand =
    (command: string) =>
    (...args) =>
      new Promise((resolve, reject) => {
        child.send({ id: replyHandlers.length, command, args });
        replyHandlers.push(({ result, error }) =>
          error ? reject(new Error(error)) : resolve(result),
        );
      });

  return {
    url,
    takeCode: createCommand('takeCode'),
    createOrg: createCommand('createOrg'),
    callApi: createCommand('callApi'),
    async stop() {
      child.disconnect();
      await once(child, 'exit');
    },
  };
}
