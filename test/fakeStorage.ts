import type { KeyValueStorage } from '../src/modules/library/keyValueStorage';

/** Android stores a larger entry, but then fails to read it. */
export const MAX_ENTRY_BYTE_COUNT = 2 * 1024 * 1024;

interface StorageCall {
  readonly method: keyof KeyValueStorage;
  readonly key?: string;
}

export function isWrite({ method }: StorageCall) {
  return method === 'setItem' || method === 'removeItem';
}

export class FakeStorage implements KeyValueStorage {
  readonly entries: Map<string, string>;
  readonly calls: StorageCall[] = [];
  /** A call for which this returns true rejects and changes nothing. */
  shouldFail: (call: StorageCall) => boolean = () => false;

  constructor(entries: Iterable<[string, string]> = []) {
    this.entries = new Map(entries);
  }

  async getItem(key: string) {
    this.beginCall({ method: 'getItem', key });
    const value = this.entries.get(key) ?? null;
    if (value !== null && Buffer.byteLength(value) > MAX_ENTRY_BYTE_COUNT) {
      throw new Error(`The value of key ${key} exceeds ${MAX_ENTRY_BYTE_COUNT} bytes`);
    }
    return value;
  }

  async setItem(key: string, value: string) {
    this.beginCall({ method: 'setItem', key });
    this.entries.set(key, value);
  }

  async removeItem(key: string) {
    this.beginCall({ method: 'removeItem', key });
    this.entries.delete(key);
  }

  async getAllKeys() {
    this.beginCall({ method: 'getAllKeys' });
    return [...this.entries.keys()];
  }

  private beginCall(call: StorageCall) {
    this.calls.push(call);
    if (this.shouldFail(call)) {
      throw new Error(`Injected failure of ${call.method}(${call.key ?? ''})`);
    }
  }
}
