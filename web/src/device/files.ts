import type { FileStore } from '@turnout/mobile/src/device/files';
import * as idb from 'idb-keyval';
import { copyOf, inertUrl } from './blobs';
import { fetchBlob } from './fetchBlob';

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
    async download(key, download) {
      const { status, blob } = await fetchBlob(download);
      if (blob) {
        await save(key, blob);
      }
      return status;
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
