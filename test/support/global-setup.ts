import { buildWorkspace } from './workspace';

/** Builds the server once per run, for `spawnServer`. */
export async function setup() {
  await buildWorkspace('server');
}
