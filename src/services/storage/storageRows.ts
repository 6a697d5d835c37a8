import type { KeyValueStore } from '../appServices';
import { parseJson } from './json';

export const STORE_VERSION = 1;

/** Resolves to undefined when the row is missing, unreadable or not JSON. */
export async function readRow(storage: KeyValueStore, key: string): Promise<unknown> {
  return parseJson(await storage.getItem(key).catch(() => null));
}

export function writeRow(storage: KeyValueStore, key: string, fields: object): Promise<void> {
  return storage.setItem(key, JSON.stringify({ version: STORE_VERSION, ...fields }));
}
