import { z } from 'zod';
import type { KeyValueStore } from './appServices';
import { loadRow, writeRow } from './storage/storageRows';
import type { WriteQueue } from './storage/writeQueue';

export const MAX_REQUESTS_PER_HOUR = 10;
const WINDOW_MS = 60 * 60 * 1000;
const QUOTA_KEY = 'suggestionQuota';

const quotaSchema = z.object({ requestTimes: z.array(z.number()) });

/** A sliding one-hour window of answered requests that persists across restarts. */
export function createSuggestionQuota(storage: KeyValueStore, writeQueue: WriteQueue) {
  let requestTimes: number[] = [];
  let pendingCount = 0;
  let isRowRead = false;

  async function mergeStoredTimes(): Promise<void> {
    const row = await loadRow(storage, QUOTA_KEY, quotaSchema);
    if (isRowRead || row.status === 'unreadable') return;
    isRowRead = true;
    if (row.status === 'found') requestTimes = [...row.value.requestTimes, ...requestTimes];
  }

  /** A row that cannot be read is left alone; the count then lasts until the app closes. */
  function saveTimes(times: number[]): void {
    requestTimes = times;
    writeQueue.writeNow(QUOTA_KEY, async () => {
      if (!isRowRead) await mergeStoredTimes();
      if (isRowRead) await writeRow(storage, QUOTA_KEY, { requestTimes });
    });
  }

  /** After the clock is set back, future times become now: they still count, for one hour at most. */
  function listRecentTimes(): number[] {
    const now = Date.now();
    if (requestTimes.some((time) => time > now)) {
      saveTimes(requestTimes.map((time) => Math.min(time, now)));
    }
    return requestTimes.filter((time) => time > now - WINDOW_MS);
  }

  /** The epoch time at which the next request is allowed, or null if one is allowed now. */
  function getBlockedUntil(): number | null {
    const oldestTime = listRecentTimes().at(-MAX_REQUESTS_PER_HOUR);
    return oldestTime === undefined ? null : oldestTime + WINDOW_MS;
  }

  /**
   * Runs `sendRequest`, and counts it only if it resolves.
   * Rejects without running it when answered and pending requests fill the quota.
   */
  async function runRequest<Answer>(sendRequest: () => Promise<Answer>): Promise<Answer> {
    if (listRecentTimes().length + pendingCount >= MAX_REQUESTS_PER_HOUR) {
      throw new Error(`Quota of ${MAX_REQUESTS_PER_HOUR} requests per hour exceeded`);
    }
    pendingCount++;
    try {
      const answer = await sendRequest();
      saveTimes([...listRecentTimes(), Date.now()]);
      return answer;
    } finally {
      pendingCount--;
    }
  }

  return { load: mergeStoredTimes, getBlockedUntil, runRequest };
}
