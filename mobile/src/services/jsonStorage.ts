import { noop, range } from 'es-toolkit';
import type { KeyValueStorage } from '../device/storage';

/** The version of all that the app stores. A release that changes a shape migrates from this prefix. */
const prefix = 'v1:';

// Android reads no row larger than about 2 MB.
const partChars = 400_000;

/** Requires that the object stored as `name` has `value` in its `field`. */
export interface Precondition {
  name: string;
  field: string;
  value: unknown;
}

/** JSON in the device's storage. Operations run in the order asked. */
export class JsonStorage {
  private last: Promise<unknown> = Promise.resolve();

  constructor(private readonly keyValueStorage: KeyValueStorage) {}

  async read<Value>(name: string): Promise<Value | undefined> {
    const [value] = await this.inTurn(() => this.parse<Value>([prefix + name]));
    return value;
  }

  readAll<Value>(start: string): Promise<Value[]> {
    return this.inTurn(async () => this.parse(await this.keysUnder([start])));
  }

  isMet(precondition: Precondition): Promise<boolean> {
    return this.inTurn(() => this.checkPrecondition(precondition));
  }

  /** Resolves to false, with nothing written, if `precondition` is not met. */
  write(
    name: string,
    value: unknown,
    precondition?: Precondition,
  ): Promise<boolean> {
    const entry = { [prefix + name]: JSON.stringify(value) };
    return this.enqueueWrite(precondition, () =>
      this.keyValueStorage.setMany(entry),
    );
  }

  /** `write` for a value of any size. It is written whole or not at all. */
  writeLarge(
    name: string,
    value: unknown,
    precondition?: Precondition,
  ): Promise<boolean> {
    const json = JSON.stringify(value);
    const parts = range(0, json.length, partChars).map(start =>
      // Quoting escapes the half of a surrogate pair that a cut may leave.
      JSON.stringify(json.slice(start, start + partChars)),
    );
    return this.enqueueWrite(precondition, async () => {
      const old = await this.keysUnder([`${name}:`]);
      await this.keyValueStorage.setMany(
        Object.fromEntries([
          ...old.map(key => [key, '""']),
          ...parts.map((part, n) => [`${prefix}${name}:${1000 + n}`, part]),
        ]),
      );
    });
  }

  async readLarge<Value>(name: string): Promise<Value | undefined> {
    const json = (await this.readAll<string>(`${name}:`)).join('');
    return json ? (JSON.parse(json) as Value) : undefined;
  }

  remove(name: string): Promise<void> {
    return this.inTurn(() => this.keyValueStorage.removeMany([prefix + name]));
  }

  removeAll(starts: string[]): Promise<void> {
    return this.inTurn(async () =>
      this.keyValueStorage.removeMany(await this.keysUnder(starts)),
    );
  }

  async settled(): Promise<void> {
    await this.last;
  }

  private async keysUnder(starts: string[]) {
    const keys = await this.keyValueStorage.keys();
    return keys
      .filter(key => starts.some(start => key.startsWith(prefix + start)))
      .sort();
  }

  private async parse<Value>(keys: string[]): Promise<Value[]> {
    const found = await this.keyValueStorage.getMany(keys);
    return keys.flatMap(key =>
      found[key] ? [JSON.parse(found[key]) as Value] : [],
    );
  }

  private async checkPrecondition({ name, field, value }: Precondition) {
    const [stored] = await this.parse<Record<string, unknown>>([prefix + name]);
    return stored?.[field] === value;
  }

  private enqueueWrite(
    precondition: Precondition | undefined,
    write: () => Promise<void>,
  ) {
    return this.inTurn(async () => {
      if (precondition && !(await this.checkPrecondition(precondition))) {
        return false;
      }
      await write();
      return true;
    });
  }

  private inTurn<Result>(work: () => Promise<Result>): Promise<Result> {
    const result = this.last.then(work);
    this.last = result.catch(noop);
    return result;
  }
}
