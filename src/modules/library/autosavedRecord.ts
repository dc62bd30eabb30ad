import type { z } from 'zod';
import type { KeyValueStorage } from './keyValueStorage';
import type { UnreadableRecord } from './librarySlice';
import { readRecord, writeRecord } from './records';

type BaseKey = 'settings' | 'cycleShapes' | 'draft';

interface StoredCopy<Value> {
  readonly key: string;
  readonly value: Value;
}

/**
 * A record that the app keeps one of. It is stored under its base key until a read of it fails.
 * That copy must not be overwritten, so writing continues under `<base key>/<timestamp>`.
 */
export class AutosavedRecord<Value> {
  private writeKey: string;
  private obsoleteKeys: string[] = [];

  constructor(
    private readonly storage: KeyValueStorage,
    private readonly baseKey: BaseKey,
    private readonly schema: z.ZodType<Value>,
  ) {
    this.writeKey = `${baseKey}/${Date.now()}`;
  }

  /** Reads every copy among `storedKeys`, oldest first, and chooses the key to write. */
  async readCopies(
    storedKeys: readonly string[],
    onUnreadable: (record: UnreadableRecord) => void,
  ): Promise<StoredCopy<Value>[]> {
    const keys = storedKeys.filter(key => key.split('/')[0] === this.baseKey).sort();
    const copies: StoredCopy<Value>[] = [];
    for (const key of keys) {
      const result = await readRecord(this.storage, key, this.schema);
      if (result.status === 'valid') {
        copies.push({ key, value: result.value });
      } else if (result.status !== 'missing') {
        onUnreadable({ key, kind: this.baseKey, cause: result.status });
      }
    }

    const newestKey = keys.at(-1);
    if (newestKey === copies.at(-1)?.key) {
      this.writeKey = newestKey ?? this.baseKey;
    } else {
      const newestTimestamp = Number(newestKey?.split('/')[1] ?? 0);
      this.writeKey = `${this.baseKey}/${Math.max(Date.now(), newestTimestamp + 1)}`;
    }
    return copies;
  }

  /** Marks copies whose content the next write contains, so that it removes them. */
  markObsolete(copies: readonly StoredCopy<Value>[]): void {
    this.obsoleteKeys.push(...copies.map(copy => copy.key).filter(key => key !== this.writeKey));
  }

  async write(value: Value): Promise<void> {
    await writeRecord(this.storage, this.writeKey, this.schema, value);
    for (const key of this.obsoleteKeys) {
      await this.storage.removeItem(key);
    }
    this.obsoleteKeys = [];
  }
}
