import { existsSync, readFileSync } from 'node:fs';
import { parseEnv } from 'node:util';

/** Unlike `process.loadEnvFile`, accepts the byte order mark that some Windows editors write. */
export const readEnvFile = (path: string) =>
  existsSync(path)
    ? parseEnv(new TextDecoder().decode(readFileSync(path)))
    : {};
