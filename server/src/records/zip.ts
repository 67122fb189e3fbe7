import { addAbortSignal, type Readable } from 'node:stream';
import { finished } from 'node:stream/promises';
import { ZipFile } from 'yazl';

export interface ZipEntry {
  path: string;
  body: Readable;
  compress: boolean;
}

/** A ZIP that opens each entry only when the last has been sent, and stops if its reader goes away. */
export function createZipStream(entries: AsyncIterable<ZipEntry>): Readable {
  const zip = new ZipFile();
  const output = zip.outputStream as Readable;
  const reader = new AbortController();
  const fail = (error: Error) => output.destroy(error);
  output.once('close', () => reader.abort());
  zip.on('error', fail);

  const addEntries = async () => {
    for await (const { path, body, compress } of entries) {
      zip.addReadStream(body, path, { compress });
      await finished(addAbortSignal(reader.signal, body));
    }
    zip.end();
  };
  addEntries().catch(fail);
  return output;
}
