import { access, constants, mkdir } from 'node:fs/promises';
import { SettingsError, type Settings } from './settings';

/** Creates MEDIA_DIR, so that a bad path fails at startup instead of on the first upload. */
export async function ensureMediaDirectory({
  MEDIA_DIR,
}: Settings): Promise<void> {
  try {
    await mkdir(MEDIA_DIR, { recursive: true, mode: 0o750 });
    await access(MEDIA_DIR, constants.W_OK);
  } catch (cause) {
    throw new SettingsError('MEDIA_DIR must be a writable directory', {
      cause,
    });
  }
}
