import type { z } from 'zod';
import type { KeyValueStore } from '../appServices';
import { FORMAT_VERSION } from './compositionFormat';
import { parseJson } from './json';

const READ_ATTEMPT_COUNT = 3;

/**
 * "damaged" was read but is invalid. "unreadable" means that storage failed: the row may be
 * valid, so it must not be overwritten or treated as missing.
 */
export type RowResult<Value> =
  | { readonly status: 'found'; readonly value: Value }
  | { readonly status: 'missing' }
  | { readonly status: 'damaged'; readonly text: string }
  | { readonly status: 'unreadable' };

/** Calls `read` up to READ_ATTEMPT_COUNT times, and rejects with its last error. */
async function retryRead<Value>(read: () => Promise<Value>): Promise<Value> {
  for (let attemptNumber = 1; ; attemptNumber++) {
    try {
      return await read();
    } catch (error) {
      if (attemptNumber === READ_ATTEMPT_COUNT) throw error;
    }
  }
}

export function listKeys(storage: KeyValueStore): Promise<readonly string[]> {
  return retryRead(() => storage.getAllKeys());
}

/** Reads one JSON row. `decode` returns undefined for invalid JSON. Never rejects. */
export async function decodeRow<Value>(
  storage: KeyValueStore,
  key: string,
  decode: (json: unknown) => Value | undefined,
): Promise<RowResult<Value>> {
  const text = await retryRead(() => storage.getItem(key)).catch(() => undefined);
  if (text === undefined) return { status: 'unreadable' };
  if (text === null) return { status: 'missing' };
  const value = decode(parseJson(text));
  return value === undefined ? { status: 'damaged', text } : { status: 'found', value };
}

/** Reads one JSON row and validates it with `schema`. Never rejects. */
export function loadRow<Value>(
  storage: KeyValueStore,
  key: string,
  schema: z.ZodType<Value>,
): Promise<RowResult<Value>> {
  return decodeRow(storage, key, (json) => schema.safeParse(json).data);
}

export function writeRow(storage: KeyValueStore, key: string, fields: object): Promise<void> {
  return storage.setItem(key, JSON.stringify({ version: FORMAT_VERSION, ...fields }));
}
