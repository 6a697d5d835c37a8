import { randomUUID } from 'node:crypto';
import { parseSwaraCells } from '../../src/music/units';
import type { AppServices } from '../../src/services/appServices';

/** In-memory storage. A call rejects when `shouldFail` returns true for its access and key. */
export function createMemoryStorage(initialRows: Record<string, string> = {}) {
  const rows = new Map(Object.entries(initialRows));
  const storage = {
    rows,
    shouldFail: (access: 'read' | 'write', key: string) => false,
    async getAllKeys() {
      checkAccess('read', '*');
      return [...rows.keys()];
    },
    async getItem(key: string) {
      checkAccess('read', key);
      return rows.get(key) ?? null;
    },
    async setItem(key: string, value: string) {
      checkAccess('write', key);
      rows.set(key, value);
    },
    async multiRemove(keys: readonly string[]) {
      for (const key of keys) {
        checkAccess('write', key);
        rows.delete(key);
      }
    },
  };
  function checkAccess(access, key) {
    if (storage.shouldFail(access, key)) throw new Error(`Failed to ${access} "${key}"`);
  }
  return storage;
}

/** A valid tihai in Bilawal and teentaal. */
export const FIXED_CANDIDATE = {
  notation: parseSwaraCells('G R S G R S G R S').flat(),
  phraseLength: 3,
  gap: 0,
  explanation: 'Falls to Sa from khali.',
  division: 1,
  startMatra: 9,
};

export function createTextFile(text: string) {
  return { byteLength: Buffer.byteLength(text), readText: async () => text };
}

export function createFakeServices(overrides: Partial<AppServices> = {}): AppServices {
  const observeNothing = () => () => {};
  return {
    appVersion: '1.0.0',

    storage: createMemoryStorage(),
    createId: randomUUID,
    playHaptic: jest.fn(),
    acquireWakeLock: observeNothing,
    observeOnline: observeNothing,
    observeMuted: observeNothing,
    files: { observeOpenedFiles: observeNothing },
    suggestions: { fetchCandidates: async () => [FIXED_CANDIDATE] },
    ...overrides,
  };
}
