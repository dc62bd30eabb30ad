import { z } from 'zod';
import type { KeyValueStorage } from './keyValueStorage';

const FORMAT_VERSION = 1;

/** `unavailable` means that the storage rejected the read, which may succeed another time. */
export type ReadFailure = 'unavailable' | 'damaged' | 'newer';

type DecodeResult<Value> =
  | { readonly status: 'valid'; readonly value: Value }
  | { readonly status: 'damaged'; readonly detail: string }
  | { readonly status: 'newer' };

type ReadResult<Value> =
  DecodeResult<Value> | { readonly status: 'unavailable' } | { readonly status: 'missing' };

const versionSchema = z.object({ formatVersion: z.int().min(1) });

/** Returns the JSON value of a record. Throws rather than return one that `schema` rejects. */
export function encodeRecord<Value>(schema: z.ZodType<Value>, value: Value): object {
  return { formatVersion: FORMAT_VERSION, ...(schema.encode(value) as object) };
}

export function decodeRecord<Value>(schema: z.ZodType<Value>, json: unknown): DecodeResult<Value> {
  const version = versionSchema.safeParse(json);
  if (version.success && version.data.formatVersion > FORMAT_VERSION) {
    return { status: 'newer' };
  }
  const result = version.success ? schema.safeParse(json) : version;
  if (result.success) {
    return { status: 'valid', value: result.data };
  }
  const [{ path, message }] = result.error.issues;
  return { status: 'damaged', detail: `${z.core.toDotPath(path)}: ${message}` };
}

/** Returns undefined if `text` is not JSON. */
export function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}

/** Never rejects. */
export async function readRecord<Value>(
  storage: KeyValueStorage,
  key: string,
  schema: z.ZodType<Value>,
): Promise<ReadResult<Value>> {
  let text: string | null;
  try {
    text = await storage.getItem(key);
  } catch {
    return { status: 'unavailable' };
  }
  return text === null ? { status: 'missing' } : decodeRecord(schema, parseJson(text));
}

export async function writeRecord<Value>(
  storage: KeyValueStorage,
  key: string,
  schema: z.ZodType<Value>,
  value: Value,
): Promise<void> {
  await storage.setItem(key, JSON.stringify(encodeRecord(schema, value)));
}
