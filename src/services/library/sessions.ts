import { z } from 'zod';
import { tempoSchema } from '../../music/model';
import type { KeyValueStore } from '../appServices';
import { listKeys, loadRow, writeRow } from '../storage/storageRows';
import { idSchema } from './records';

const MAX_PATTERN_KEY_LENGTH = 400;

export const sessionSchema = z.object({
  id: idSchema,
  compositionId: idSchema,
  startBpm: tempoSchema,
  /** The tempo at which the session stopped, which was not itself confirmed clean. */
  endBpm: tempoSchema,
  stepBpm: z.int().min(0),
  /** The number of loops confirmed clean. */
  loops: z.int().min(0),
  startedAt: z.iso.datetime(),
  durationSec: z.int().min(0),
  /** From `getPatternKey`. While absent, the session belongs to the palta's stored pattern. */
  patternKey: z.string().max(MAX_PATTERN_KEY_LENGTH).optional(),
});

export type PracticeSession = z.infer<typeof sessionSchema>;

export type SessionIds = Pick<PracticeSession, 'id' | 'compositionId'>;

/** One row per session, so no row grows with the length of the history. */
export function getSessionKey({ compositionId, id }: SessionIds): string {
  return `session:${compositionId}:${id}`;
}

/** The compositionId in a session key, or undefined for any other key. */
export function getSessionOwnerId(key: string): string | undefined {
  return key.startsWith('session:') ? key.split(':')[1] : undefined;
}

/** The session keys among `keys`, by compositionId. */
export function groupSessionKeys(keys: readonly string[]): Map<string, string[]> {
  const groups = new Map<string, string[]>();
  for (const key of keys) {
    const ownerId = getSessionOwnerId(key);
    if (ownerId === undefined) continue;
    const group = groups.get(ownerId) ?? [];
    group.push(key);
    groups.set(ownerId, group);
  }
  return groups;
}

export async function listSessionKeys(
  storage: KeyValueStore,
  compositionId: string,
): Promise<string[]> {
  return (await listKeys(storage)).filter((key) => getSessionOwnerId(key) === compositionId);
}

/** The valid sessions at `keys`, oldest first. Rejects if storage fails to read any of them. */
export async function readSessions(
  storage: KeyValueStore,
  keys: readonly string[],
): Promise<PracticeSession[]> {
  const rows = await Promise.all(keys.map((key) => loadRow(storage, key, sessionSchema)));
  const unreadableIndex = rows.findIndex(({ status }) => status === 'unreadable');
  if (unreadableIndex >= 0) throw new Error(`Row "${keys[unreadableIndex]}" is unreadable`);
  return rows
    .flatMap((row) => (row.status === 'found' ? row.value : []))
    .sort((left, right) => Date.parse(left.startedAt) - Date.parse(right.startedAt));
}

export function writeSession(storage: KeyValueStore, session: PracticeSession): Promise<void> {
  return writeRow(storage, getSessionKey(session), sessionSchema.parse(session));
}
