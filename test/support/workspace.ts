import { execFile } from 'node:child_process';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';

export const rootDirectory = fileURLToPath(new URL('../..', import.meta.url));

export const buildWorkspace = (workspace: string, ...args: string[]) =>
  promisify(execFile)('npm', ['run', 'build', '-w', workspace, '--', ...args], {
    cwd: rootDirectory,
  });
