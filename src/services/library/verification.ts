// Each summary is compared with its record once a launch. That repairs what an interrupted write or an
// older release left in the index, and finds a damaged record before it is opened.
import isDeepEqual from 'fast-deep-equal';
import type { Unsubscribe } from '../appServices';
import { listKeys, loadRow, type RowResult } from '../storage/storageRows';
import { readLatestRecord, type LibraryContext } from './libraryContext';
import { findBestBpm } from './practiceProgress';
import { getRecordKey } from './records';
import { groupSessionKeys, readSessions } from './sessions';
import { headerSchema, summarizeRecord, type CompositionSummary } from './summary';
import { createTimeSlicer } from './timeSlices';

const FIRST_PAGE_SIZE = 8;
const FIRST_PAGE_TIMEOUT_MS = 150;
const PUBLISH_INTERVAL_MS = 300;
const START_DELAY_MS = 300;
const RETRY_DELAY_MS = 2000;

/** Avoids decoding the notes. A palta's Best also depends on its sessions, so it never qualifies. */
async function isSummaryCurrent(
  { storage, unsavedRecords }: LibraryContext,
  { id, type, verdict, updatedAt }: CompositionSummary,
): Promise<boolean> {
  if (verdict === null || type === 'palta' || unsavedRecords.has(id)) return false;
  const header = await loadRow(storage, getRecordKey(id), headerSchema);
  return header.status === 'found' && header.value.updatedAt === updatedAt;
}

/** Returns the listed summary itself if nothing has changed. */
async function readSummary(
  context: LibraryContext,
  id: string,
  sessionKeys: readonly string[],
): Promise<RowResult<CompositionSummary>> {
  const listed = context.listing.getSummary(id);
  if (listed && (await isSummaryCurrent(context, listed))) {
    return { status: 'found', value: listed };
  }
  const record = await readLatestRecord(context, id);
  if (record.status !== 'found') return record;
  const sessions = await readSessions(context.storage, sessionKeys);
  const summary = summarizeRecord(record.value, findBestBpm(sessions, record.value.composition));
  return { status: 'found', value: listed && isDeepEqual(listed, summary) ? listed : summary };
}

/** Updates the listing's entry for record `id`. After a failure it stays unverified. Never rejects. */
export async function verifyRecord(
  context: LibraryContext,
  id: string,
  sessionKeys: readonly string[] = [],
): Promise<void> {
  const { listing } = context;
  const result = await readSummary(context, id, sessionKeys).catch(
    () => ({ status: 'unreadable' }) as const,
  );
  listing.setEntry(id, result);
  if (result.status === 'unreadable') listing.unverifiedIds.add(id);
  else listing.unverifiedIds.delete(id);
}

/** In the order of the list, followed by those that are not listed. */
function listUnverifiedIds({ listing }: LibraryContext): string[] {
  const listedIds = listing.listEntries().summaries.map(({ id }) => id);
  const orderedIds = new Set([...listedIds, ...listing.unverifiedIds]);
  return [...orderedIds].filter((id) => listing.unverifiedIds.has(id));
}

/** Verifies the top of the list, so that the first screen is right when it appears. */
export async function verifyFirstPage(
  context: LibraryContext,
  keys: readonly string[],
): Promise<void> {
  const sessionKeys = groupSessionKeys(keys);
  const deadline = performance.now() + FIRST_PAGE_TIMEOUT_MS;
  for (const id of listUnverifiedIds(context).slice(0, FIRST_PAGE_SIZE)) {
    if (performance.now() > deadline) return;
    await verifyRecord(context, id, sessionKeys.get(id));
  }
}

/** Makes one pass over the unverified records, in slices between which saves can run. */
async function verifyRecords(context: LibraryContext, signal: AbortSignal): Promise<void> {
  const { storage, writeQueue, listing } = context;
  const sessionKeys = groupSessionKeys(await writeQueue.runExclusively(() => listKeys(storage)));
  const yieldIfDue = createTimeSlicer();
  let publishTime = performance.now();
  for (const id of listUnverifiedIds(context)) {
    if (signal.aborted) return;
    await writeQueue.runExclusively(async () => {
      if (listing.unverifiedIds.has(id)) await verifyRecord(context, id, sessionKeys.get(id));
    });
    if (performance.now() - publishTime > PUBLISH_INTERVAL_MS) {
      listing.publish();
      publishTime = performance.now();
    }
    await yieldIfDue();
  }
  listing.publish();
  await writeQueue.runExclusively(listing.writeIndex);
}

/** Verifies in the background, and retries unreadable records, until the result is called. */
export function startVerification(context: LibraryContext): Unsubscribe {
  const controller = new AbortController();
  let timer = setTimeout(runPass, START_DELAY_MS);

  function scheduleRetry(): void {
    if (!controller.signal.aborted) timer = setTimeout(runPass, RETRY_DELAY_MS);
  }

  function runPass(): void {
    verifyRecords(context, controller.signal).then(scheduleRetry, scheduleRetry);
  }

  return () => {
    controller.abort();
    clearTimeout(timer);
  };
}
