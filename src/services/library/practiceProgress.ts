// Which tempos and sessions count as progress on a palta.
import { getRaag } from '../../music/catalog';
import type { Composition } from '../../music/model';
import { getUsedSeed } from '../../music/palta';
import { formatToken } from '../../music/units';
import type { KeyValueStore } from '../appServices';
import { readRecord } from './records';
import { readSessions, writeSession, type PracticeSession } from './sessions';

/** Identifies what is practised: "yaman|S R G|both|3". */
export function getPatternKey({ raagId, paltaSpec }: Composition): string {
  if (!paltaSpec) return raagId;
  const { seed, direction, grouping } = paltaSpec;
  const usedSeed = getUsedSeed(seed, getRaag(raagId));
  return [raagId, usedSeed.map(formatToken).join(' '), direction, grouping].join('|');
}

/** The highest tempo confirmed clean, or null. Three clean loops from 60 in steps of 10 give 80. */
export function getCleanBpm({ startBpm, endBpm, stepBpm, loops }: PracticeSession): number | null {
  return loops > 0 ? Math.min(endBpm, startBpm + (loops - 1) * stepBpm) : null;
}

/** The sessions in which the current pattern of `palta` was practised. */
export function listPatternSessions(
  sessions: readonly PracticeSession[],
  palta: Composition,
): PracticeSession[] {
  const currentKey = getPatternKey(palta);
  return sessions.filter(({ patternKey = currentKey }) => patternKey === currentKey);
}

/** The highest tempo confirmed clean in the current pattern of `palta`, or null. */
export function findBestBpm(
  sessions: readonly PracticeSession[],
  palta: Composition,
): number | null {
  return listPatternSessions(sessions, palta)
    .flatMap((session) => getCleanBpm(session) ?? [])
    .reduce<number | null>((bestBpm, cleanBpm) => Math.max(bestBpm ?? 0, cleanBpm), null);
}

/**
 * Gives each session without a `patternKey` that of the stored record `id`. It must precede every
 * replacement of that record, or those sessions would count for a pattern that was never practised.
 */
export async function assignPatternKeys(
  storage: KeyValueStore,
  id: string,
  sessionKeys: readonly string[],
): Promise<void> {
  const sessions = await readSessions(storage, sessionKeys);
  const unassigned = sessions.filter(({ patternKey }) => patternKey === undefined);
  if (unassigned.length === 0) return;
  const record = await readRecord(storage, id);
  if (record.status === 'unreadable') throw new Error(`Record ${id} is unreadable`);
  if (record.status !== 'found') return;
  const patternKey = getPatternKey(record.value.composition);
  for (const session of unassigned) await writeSession(storage, { ...session, patternKey });
}
