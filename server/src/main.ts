import { existsSync } from 'node:fs';
import { createServer, readSettings } from './index';

if (existsSync('.env')) {
  process.loadEnvFile();
}
const server = await createServer(readSettings(process.env));
for (const signal of ['SIGINT', 'SIGTERM']) {
  process.once(signal, () => void server.close());
}
