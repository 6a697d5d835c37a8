import type { KeyValueStore } from '../appServices';
import { FORMAT_VERSION } from './compositionFormat';
import { parseJson } from './json';

/** Resolves to undefined when the row is missing, unreadable or not JSON. */
export async function readRow(storage: KeyValueStore, key: string): Promise<unknown> {
  return parseJson(await storage.getItem(key).catch(() => null));
}

export function writeRow(storage: KeyValueStore, key: string, fields: object): Promise<void> {
  return storage.setItem(key, JSON.stringify({ version: FORMAT_VERSION, ...fields }));
}
