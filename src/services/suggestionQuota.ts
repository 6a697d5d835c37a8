import { z } from 'zod';
import type { KeyValueStore } from './appServices';
import { readRow, writeRow } from './storage/storageRows';
import type { WriteQueue } from './storage/writeQueue';

export const MAX_REQUESTS_PER_HOUR = 10;
const WINDOW_MS = 60 * 60 * 1000;
const QUOTA_KEY = 'suggestionQuota';

const quotaSchema = z.object({ requestTimes: z.array(z.number()) }).catch({ requestTimes: [] });

/** A sliding one-hour window of request times that persists across restarts. */
export function createSuggestionQuota(storage: KeyValueStore, writeQueue: WriteQueue) {
  let requestTimes: number[] = [];

  /** Future times, left by a clock that was set back, are dropped so they cannot block for long. */
  function listRecentTimes(): number[] {
    return requestTimes.filter((time) => time > Date.now() - WINDOW_MS && time <= Date.now());
  }

  async function load(): Promise<void> {
    ({ requestTimes } = quotaSchema.parse(await readRow(storage, QUOTA_KEY)));
  }

  /** The epoch time at which the next request is allowed, or null if one is allowed now. */
  function getBlockedUntil(): number | null {
    const oldestTime = listRecentTimes().at(-MAX_REQUESTS_PER_HOUR);
    return oldestTime === undefined ? null : oldestTime + WINDOW_MS;
  }

  /** Counts one request. Returns false, counting nothing, when the quota is used up. */
  function tryConsume(): boolean {
    if (getBlockedUntil() !== null) return false;
    requestTimes = [...listRecentTimes(), Date.now()];
    writeQueue.writeNow(QUOTA_KEY, () => writeRow(storage, QUOTA_KEY, { requestTimes }));
    return true;
  }

  return { load, getBlockedUntil, tryConsume };
}
