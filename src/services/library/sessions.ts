import { z } from 'zod';
import type { KeyValueStore } from '../appServices';
import { readRow, writeRow } from '../storage/storageRows';

const sessionSchema = z.object({
  id: z.string(),
  compositionId: z.string(),
  startBpm: z.int(),
  endBpm: z.int(),
  stepBpm: z.int(),
  /** The number of loops confirmed clean. */
  loops: z.int(),
  startedAt: z.iso.datetime(),
  durationSec: z.int(),
});

export type PracticeSession = z.infer<typeof sessionSchema>;

/** One row per session, so no row grows with the length of the history. */
export function getSessionKey({ compositionId, id }: PracticeSession): string {
  return `session:${compositionId}:${id}`;
}

/** The compositionId in a session key, or undefined for any other key. */
export function getSessionOwnerId(key: string): string | undefined {
  return key.startsWith('session:') ? key.split(':')[1] : undefined;
}

/** Oldest first. */
export async function readSessions(
  storage: KeyValueStore,
  compositionId: string,
): Promise<PracticeSession[]> {
  const keys = (await storage.getAllKeys()).filter(
    (key) => getSessionOwnerId(key) === compositionId,
  );
  const rows = await Promise.all(keys.map((key) => readRow(storage, key)));
  return rows
    .flatMap((row) => sessionSchema.safeParse(row).data ?? [])
    .sort((left, right) => Date.parse(left.startedAt) - Date.parse(right.startedAt));
}

export function writeSession(storage: KeyValueStore, session: PracticeSession): Promise<void> {
  return writeRow(storage, getSessionKey(session), session);
}

/** The highest tempo reached through at least one clean loop. */
export function findBestBpm(
  sessions: readonly PracticeSession[],
  previousBestBpm: number | null = null,
): number | null {
  return sessions.reduce(
    (best, { loops, endBpm }) => (loops > 0 ? Math.max(best ?? 0, endBpm) : best),
    previousBestBpm,
  );
}
