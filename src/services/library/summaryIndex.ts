// The index is a cache of summaries. Records are the source of truth, so it can always be rebuilt.
import { z } from 'zod';
import type { KeyValueStore } from '../appServices';
import { FORMAT_VERSION } from '../storage/compositionFormat';
import { readRow, writeRow } from '../storage/storageRows';
import { listRecordIds, readRecord } from './records';
import { findBestBpm, getSessionOwnerId, readSessions } from './sessions';
import { summarizeRecord, summarySchema, type CompositionSummary } from './summary';

const SHARD_KEY_PREFIX = 'index:';
const shardSchema = z.object({
  version: z.literal(FORMAT_VERSION),
  summaries: z.array(summarySchema),
});

/** Sharding by the id's first hex digit keeps each row far below Android's size limit. */
function getShardKey(id: string): string {
  return SHARD_KEY_PREFIX + id.charAt(0);
}

/** Writes the shard that `id` belongs to. */
export function writeShard(
  storage: KeyValueStore,
  allSummaries: readonly CompositionSummary[],
  id: string,
): Promise<void> {
  const key = getShardKey(id);
  const summaries = allSummaries.filter((summary) => getShardKey(summary.id) === key);
  return writeRow(storage, key, { summaries });
}

async function readShards(
  storage: KeyValueStore,
  keys: readonly string[],
): Promise<Map<string, CompositionSummary>> {
  const shardKeys = keys.filter((key) => key.startsWith(SHARD_KEY_PREFIX));
  const rows = await Promise.all(shardKeys.map((key) => readRow(storage, key)));
  const summaries = rows.flatMap((row) => shardSchema.safeParse(row).data?.summaries ?? []);
  return new Map(summaries.map((summary) => [summary.id, summary]));
}

/** Lists every record, newest first, and repairs what an interrupted write left behind. */
export async function loadIndex(storage: KeyValueStore) {
  const keys = await storage.getAllKeys();
  const recordIds = new Set(listRecordIds(keys));
  const indexed = await readShards(storage, keys);
  const summaries: CompositionSummary[] = [];
  const damagedIds: string[] = [];
  const rebuiltIdByShard = new Map<string, string>();

  for (const id of recordIds) {
    const summary = indexed.get(id);
    if (summary) {
      summaries.push(summary);
      continue;
    }
    const record = await readRecord(storage, id);
    if (!record) {
      damagedIds.push(id);
      continue;
    }
    const sessions = record.composition.type === 'palta' ? await readSessions(storage, id) : [];
    summaries.push(summarizeRecord(record, findBestBpm(sessions)));
    rebuiltIdByShard.set(getShardKey(id), id);
  }

  const orphanKeys = keys.filter((key) => {
    const ownerId = getSessionOwnerId(key);
    return ownerId !== undefined && !recordIds.has(ownerId);
  });
  // A failed repair is attempted again on the next load, and must not hide the library.
  await Promise.allSettled([
    ...[...rebuiltIdByShard.values()].map((id) => writeShard(storage, summaries, id)),
    orphanKeys.length > 0 && storage.multiRemove(orphanKeys),
  ]);
  summaries.sort((left, right) => (left.updatedAt < right.updatedAt ? 1 : -1));
  return { summaries, damagedIds };
}
