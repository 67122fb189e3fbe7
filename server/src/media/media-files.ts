import { Injectable } from '@nestjs/common';
import { createWriteStream } from 'node:fs';
import { mkdir, open, readdir, rename, rm, stat } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import type { Readable } from 'node:stream';
import { pipeline } from 'node:stream/promises';
import { errorCode } from '../database/errors';
import { Settings } from '../settings/settings';

const makeFolder = (path: string) =>
  mkdir(path, { recursive: true, mode: 0o750 });

/** The media folder. A file is named by its id alone, and leaves `incoming` only once it is whole. */
@Injectable()
export class MediaFiles {
  private readonly root: string;
  private readonly incoming: string;

  constructor(settings: Settings) {
    this.root = settings.MEDIA_DIR;
    this.incoming = join(this.root, 'incoming');
  }

  /** Writes a file and keeps it if `accept` succeeds. Otherwise nothing of it remains. */
  async store<Result>(
    id: string,
    source: AsyncIterable<Buffer>,
    accept: (path: string, sizeBytes: number) => Promise<Result>,
  ): Promise<Result> {
    const path = join(this.incoming, id);
    try {
      await makeFolder(this.incoming);
      // Opened first, so that a source that fails at once cannot leave a file made after the clean-up.
      const fd = await open(path, 'wx', 0o640);
      const target = createWriteStream(path, { fd, flush: true });
      await pipeline(source, target);
      const result = await accept(path, target.bytesWritten);
      await makeFolder(dirname(this.pathOf(id)));
      await rename(path, this.pathOf(id));
      return result;
    } finally {
      await rm(path, { force: true });
    }
  }

  /** Null if the file is gone, as after restoring the database without this folder. */
  async read(id: string): Promise<Readable | null> {
    try {
      return (await open(this.pathOf(id))).createReadStream();
    } catch (error) {
      if (errorCode(error) === 'ENOENT') {
        return null;
      }
      throw error;
    }
  }

  remove(id: string): Promise<void> {
    return rm(this.pathOf(id), { force: true });
  }

  /** Removes what a server that was killed in mid-upload left behind. */
  async removeUnfinished(before: Date): Promise<void> {
    await makeFolder(this.incoming);
    for (const name of await readdir(this.incoming)) {
      const path = join(this.incoming, name);
      const found = await stat(path).catch(() => null);
      if (found && found.mtime < before) {
        await rm(path, { force: true });
      }
    }
  }

  private pathOf(id: string) {
    return join(this.root, id.slice(0, 2), id);
  }
}
