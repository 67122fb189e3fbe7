// Runs the real server in a child process, because Jest cannot load its ES modules.
// Each IPC message names a function in `commands`.

import { createOrg } from '../../support/api';
import { startServer } from '../../support/server';

const server = await startServer();
const peopleById = new Map();

const commands = {
  takeCode: identifier => server.inbox.takeCode(identifier),

  async createOrg() {
    const { admin, members } = await createOrg(server, { members: 1 });
    const [member] = members;
    [admin, member].forEach(person => peopleById.set(person.userId, person));
    return { admin, member };
  },

  callApi: ({ userId }, routeName, request) =>
    peopleById.get(userId).call(routeName, request ?? undefined),
};

process.on('message', async ({ id, command, args }) => {
  try {
    process.send({ id, result: await commands[command](...args) });
  } catch (error) {
    process.send({ id, error: error.message });
  }
});
process.on('disconnect', () => server.stop());
process.send({ url: server.url });
