import { Injectable } from '@nestjs/common';
import { createWriteStream } from 'node:fs';
import { mkdir, open, readdir, rename, rm, stat } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import type { Readable } from 'node:stream';
import { pipeline } from 'node:stream/promises';
import { errorCode } from '../database/errors';
import { Settings } from '../settings/settings';

const ensureDirectory = (path: string) =>
  mkdir(path, { recursive: true, mode: 0o750 });

/** The media folder. A file is named by its id alone, and leaves `incoming` only once it is whole. */
@Injectable()
export class MediaFiles {
  private readonly rootDirectory: string;
  private readonly incomingDirectory: string;

  constructor(settings: Settings) {
    this.rootDirectory = settings.MEDIA_DIR;
    this.incomingDirectory = join(this.rootDirectory, 'incoming');
  }

  /** Writes a file and keeps it if `accept` succeeds. Otherwise nothing of it remains. */
  async store<Result>(
    id: string,
    source: AsyncIterable<Buffer>,
    accept: (path: string, sizeBytes: number) => Promise<Result>,
  ): Promise<Result> {
    const path = join(this.incomingDirectory, id);
    try {
      await ensureDirectory(this.incomingDirectory);
      // Opened first, so that a source that fails at once cannot leave a file made after the clean-up.
      const fd = await open(path, 'wx', 0o640);
      const target = createWriteStream(path, { fd, flush: true });
      await pipeline(source, target);
      const result = await accept(path, target.bytesWritten);
      await ensureDirectory(dirname(this.getPath(id)));
      await rename(path, this.getPath(id));
      return result;
    } finally {
      await rm(path, { force: true });
    }
  }

  /** Null if the file is gone, as after restoring the database without this folder. */
  async read(id: string): Promise<Readable | null> {
    try {
      return (await open(this.getPath(id))).createReadStream();
    } catch (error) {
      if (errorCode(error) === 'ENOENT') {
        return null;
      }
      throw error;
    }
  }

  remove(id: string): Promise<void> {
    return rm(this.getPath(id), { force: true });
  }

  /** Removes what a server that was killed in mid-upload left behind. */
  async removeUnfinished(before: Date): Promise<void> {
    await ensureDirectory(this.incomingDirectory);
    for (const name of await readdir(this.incomingDirectory)) {
      const path = join(this.incomingDirectory, name);
      const stats = await stat(path).catch(() => null);
      if (stats && stats.mtime < before) {
        await rm(path, { force: true });
      }
    }
  }

  private getPath(id: string) {
    return join(this.rootDirectory, id.slice(0, 2), id);
  }
}
