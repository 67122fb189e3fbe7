import type { Download, FileStore } from '@turnout/mobile/src/device/files';
import * as idb from 'idb-keyval';
import { copyOf, inertUrl } from './blobs';

function readBody(
  { body, headers }: Response,
  onProgress: Download['onProgress'],
): Promise<Blob> {
  // A compressed reply states its compressed length, while we count plain bytes.
  const length = headers.has('content-encoding')
    ? null
    : headers.get('content-length');
  let received = 0;
  const counter = new TransformStream<Uint8Array, Uint8Array>({
    transform(chunk, output) {
      received += chunk.length;
      onProgress?.(received, length === null ? null : Number(length));
      output.enqueue(chunk);
    },
  });
  return new Response(body?.pipeThrough(counter)).blob();
}

export function createFileStore(database: string): FileStore {
  const store = idb.createStore(database, 'files');
  const urls = new Map<string, string>();

  function forgetUrl(key: string) {
    URL.revokeObjectURL(urls.get(key) ?? '');
    urls.delete(key);
  }

  async function save(key: string, blob: Blob) {
    await idb.set(key, blob, store);
    forgetUrl(key);
  }

  async function read(key: string): Promise<Blob> {
    const blob = await idb.get<Blob>(key, store);
    if (!blob) {
      throw new Error(`There is no stored file ${key}.`);
    }
    return blob;
  }

  function urlOf(key: string, blob: Blob): string {
    const url = urls.get(key) ?? inertUrl(blob);
    urls.set(key, url);
    return url;
  }

  return {
    keep: async (key, file) => save(key, await copyOf(file)),
    async download(key, { url, headers, signal, onProgress }) {
      // Signing out clears this store, and cannot clear the browser's cache.
      const response = await fetch(url, { headers, signal, cache: 'no-store' });
      if (response.status === 200) {
        await save(key, await readBody(response, onProgress));
      }
      return response.status;
    },
    async uriOf(key) {
      const blob = await idb.get<Blob>(key, store);
      return blob ? urlOf(key, blob) : null;
    },
    async appendTo(form, key, { name, mime }) {
      form.append('file', new File([await read(key)], name, { type: mime }));
    },
    async open(key, { name }) {
      const link = document.createElement('a');
      link.href = urlOf(key, await read(key));
      link.download = name;
      link.click();
    },
    keys: () => idb.keys<string>(store),
    async remove(keys) {
      await idb.delMany(keys, store);
      keys.forEach(forgetUrl);
    },
  };
}
