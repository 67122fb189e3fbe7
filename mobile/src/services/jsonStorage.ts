import { asyncNoop, limitAsync, range } from 'es-toolkit';
import type { KeyValueStorage } from '../device/storage';

/** The version of all stored values. A release that changes a shape migrates from this prefix. */
const versionPrefix = 'v1:';

// Android cannot read a row larger than about 2 MB.
const chunkLength = 400_000;
// Gives every index four digits, so that chunk keys sort in order.
const firstChunkIndex = 1000;

/**
 * JSON values in the device's key-value storage. Operations run one at a time, in call order.
 *
 * Browser tabs share the storage, so another tab can erase or replace the stored session. The
 * `ForSession` methods then write nothing and resolve to false.
 */
export class JsonStorage {
  private readonly runSerially = limitAsync(
    <Result>(operation: () => Promise<Result>) => operation(),
    1,
  );

  constructor(private readonly keyValueStorage: KeyValueStorage) {}

  read<Value>(name: string): Promise<Value | undefined> {
    return this.runSerially(() => this.readValue<Value>(name));
  }

  readAll<Value>(namePrefix: string): Promise<Value[]> {
    return this.runSerially(async () =>
      this.readValues(await this.findKeys([namePrefix])),
    );
  }

  async readLarge<Value>(name: string): Promise<Value | undefined> {
    const json = (await this.readAll<string>(`${name}:`)).join('');
    return json ? (JSON.parse(json) as Value) : undefined;
  }

  hasSession(deviceId: string): Promise<boolean> {
    return this.runForSession(deviceId, asyncNoop);
  }

  write(name: string, value: unknown): Promise<void> {
    return this.runSerially(() => this.writeValue(name, value));
  }

  writeForSession(deviceId: string, name: string, value: unknown) {
    return this.runForSession(deviceId, () => this.writeValue(name, value));
  }

  /** Atomically writes a value of any size, for `readLarge`. */
  writeLargeForSession(deviceId: string, name: string, value: unknown) {
    return this.runForSession(deviceId, () => this.writeChunks(name, value));
  }

  remove(name: string): Promise<void> {
    return this.runSerially(() =>
      this.keyValueStorage.removeMany([versionPrefix + name]),
    );
  }

  removeAll(namePrefixes: string[]): Promise<void> {
    return this.runSerially(async () =>
      this.keyValueStorage.removeMany(await this.findKeys(namePrefixes)),
    );
  }

  waitForPendingOperations(): Promise<void> {
    return this.runSerially(asyncNoop);
  }

  private runForSession(deviceId: string, operation: () => Promise<void>) {
    return this.runSerially(async () => {
      const session = await this.readValue<{ deviceId: string }>('session');
      if (session?.deviceId !== deviceId) {
        return false;
      }
      await operation();
      return true;
    });
  }

  private async findKeys(namePrefixes: string[]) {
    const keys = await this.keyValueStorage.keys();
    return keys
      .filter(key =>
        namePrefixes.some(prefix => key.startsWith(versionPrefix + prefix)),
      )
      .sort();
  }

  private async readValue<Value>(name: string) {
    const [value] = await this.readValues<Value>([versionPrefix + name]);
    return value;
  }

  private async readValues<Value>(keys: string[]): Promise<Value[]> {
    const entries = await this.keyValueStorage.getMany(keys);
    return keys.flatMap(key =>
      entries[key] ? [JSON.parse(entries[key]) as Value] : [],
    );
  }

  private writeValue(name: string, value: unknown) {
    return this.keyValueStorage.setMany({
      [versionPrefix + name]: JSON.stringify(value),
    });
  }

  private async writeChunks(name: string, value: unknown) {
    const json = JSON.stringify(value);
    const chunkEntries = range(0, json.length, chunkLength).map(
      (start, index) => [
        `${versionPrefix}${name}:${firstChunkIndex + index}`,
        // Stringifying escapes a lone surrogate at a chunk boundary.
        JSON.stringify(json.slice(start, start + chunkLength)),
      ],
    );
    // Surplus chunks are emptied instead of removed, so that one atomic call suffices.
    const previousKeys = await this.findKeys([`${name}:`]);
    const emptyEntries = previousKeys.map(key => [key, '""']);
    await this.keyValueStorage.setMany(
      Object.fromEntries([...emptyEntries, ...chunkEntries]),
    );
  }
}
