import type { Device } from '@turnout/mobile/src/device';

/** What a phone keeps across restarts, in memory. */
export function createMemoryDisk() {
  const entries = new Map<string, string>();
  const blobs = new Map<string, Blob>();
  let secret: string | null = null;

  const adapters: Pick<Device, 'keystore' | 'storage' | 'files'> = {
    keystore: {
      read: async () => secret,
      async write(next) {
        secret = next;
      },
      async clear() {
        secret = null;
      },
    },
    storage: {
      keys: async () => [...entries.keys()],
      getMany: async keys =>
        Object.fromEntries(keys.map(key => [key, entries.get(key) ?? null])),
      setMany: async next =>
        Object.entries(next).forEach(([key, value]) => entries.set(key, value)),
      removeMany: async keys => keys.forEach(key => entries.delete(key)),
    },
    files: {
      /** Takes a `data:` or `blob:` address. */
      async keep(key, { uri }) {
        blobs.set(key, await (await fetch(uri)).blob());
      },
      async download(key, { url, headers, signal }) {
        const response = await fetch(url, { headers, signal });
        const blob = await response.blob();
        if (response.status === 200) {
          blobs.set(key, blob);
        }
        return response.status;
      },
      async uriOf(key) {
        const blob = blobs.get(key);
        return blob ? URL.createObjectURL(blob) : null;
      },
      async appendTo(form, key, { name, mime }) {
        const blob = blobs.get(key);
        if (!blob) {
          throw new Error(`No file is kept as ${key}`);
        }
        form.append('file', new File([blob], name, { type: mime }));
      },
      open: async () => {},
      keys: async () => [...blobs.keys()],
      remove: async keys => keys.forEach(key => blobs.delete(key)),
    },
  };
  return { ...adapters, entries, blobs };
}

export type MemoryDisk = ReturnType<typeof createMemoryDisk>;
