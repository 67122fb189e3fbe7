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

/** Stores files in MEDIA_DIR by id. A file is moved out of `incoming` only when it is complete. */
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
      // Opened before piping, so that an immediate `source` error cannot create the file after `rm`.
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

  /** Returns null for a missing file, such as after a database restore without MEDIA_DIR. */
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

  /** Removes partial uploads, which a killed process leaves behind. */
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
