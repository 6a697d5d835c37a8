// The index is a cache of summaries. Records are the source of truth, so it can always be rebuilt.
import { z } from 'zod';
import { CHECKER_VERSION } from '../../music/tihai';
import type { KeyValueStore } from '../appServices';
import { FORMAT_VERSION } from '../storage/compositionFormat';
import { decodeRow, writeRow } from '../storage/storageRows';
import { createProvisionalSummary, headerSchema, summarySchema } from './summary';

const SHARD_KEY_PREFIX = 'index:';

const currentVersionsSchema = z.object({
  version: z.literal(FORMAT_VERSION),
  checkerVersion: z.literal(CHECKER_VERSION),
});

const damagedRecordSchema = z.object({ id: z.string(), title: z.string().optional() });

const shardSchema = z.object({
  summaries: z.array(summarySchema),
  damagedRecords: z.array(damagedRecordSchema),
});

/** Another release's verdicts and tempos are not shown, but its titles list the library at once. */
const outdatedShardSchema = z
  .object({ summaries: z.array(headerSchema.extend({ id: z.string() })) })
  .transform(({ summaries }) => ({
    summaries: summaries.map((header) => createProvisionalSummary(header.id, header)),
    damagedRecords: [],
  }));

export type DamagedRecord = z.infer<typeof damagedRecordSchema>;
type IndexEntries = z.infer<typeof shardSchema>;

/** Sharding by the id's first hex digit keeps each row far below Android's size limit. */
export function getShardKey(id: string): string {
  return SHARD_KEY_PREFIX + id.charAt(0);
}

export function writeShard(
  storage: KeyValueStore,
  key: string,
  allEntries: IndexEntries,
): Promise<void> {
  const isInShard = ({ id }: { id: string }) => getShardKey(id) === key;
  return writeRow(storage, key, {
    checkerVersion: CHECKER_VERSION,
    summaries: allEntries.summaries.filter(isInShard),
    damagedRecords: allEntries.damagedRecords.filter(isInShard),
  });
}

function decodeShard(json: unknown): IndexEntries | undefined {
  const isCurrent = currentVersionsSchema.safeParse(json).success;
  return (isCurrent ? shardSchema : outdatedShardSchema).safeParse(json).data;
}

/** Reads the shards among `keys`, skipping any that cannot be read. */
export async function readIndex(
  storage: KeyValueStore,
  keys: readonly string[],
): Promise<IndexEntries> {
  const shardKeys = keys.filter((key) => key.startsWith(SHARD_KEY_PREFIX));
  const rows = await Promise.all(shardKeys.map((key) => decodeRow(storage, key, decodeShard)));
  const shards = rows.flatMap((row) => (row.status === 'found' ? row.value : []));
  return {
    summaries: shards.flatMap(({ summaries }) => summaries),
    damagedRecords: shards.flatMap(({ damagedRecords }) => damagedRecords),
  };
}
