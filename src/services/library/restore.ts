// A restore only adds rows or replaces older ones, so it can be interrupted and run again.
import { z } from 'zod';
import type { SettingsService } from '../settings';
import type { Backup } from '../storage/backupFile';
import { findLimitViolation } from '../storage/storageLimits';
import { listKeys, loadRow } from '../storage/storageRows';
import { readLatestRecord, type LibraryContext } from './libraryContext';
import { assignPatternKeys, getPatternKey } from './practiceProgress';
import { decodeRecord, getRecordKey, idSchema, writeRecord, type LibraryRecord } from './records';
import {
  getSessionKey,
  groupSessionKeys,
  sessionSchema,
  writeSession,
  type PracticeSession,
} from './sessions';
import { createProvisionalSummary } from './summary';
import { createStepReporter, type ProgressListener } from './timeSlices';
import { verifyFirstPage } from './verification';

/** "newerHere" kept this device's row. "invalid" is damaged in the backup. "failed" is storage. */
type Outcome = 'added' | 'updated' | 'unchanged' | 'newerHere' | 'invalid' | 'failed';

export interface RestoreReport {
  readonly recordCounts: Readonly<Record<Outcome, number>>;
  readonly sessionCounts: Readonly<Record<Outcome, number>>;
  readonly areSettingsRestored: boolean;
}

const identifiedSchema = z.object({ id: idSchema });

function createCounts(): Record<Outcome, number> {
  return { added: 0, updated: 0, unchanged: 0, newerHere: 0, invalid: 0, failed: 0 };
}

function decodeBackupRecord(json: unknown): LibraryRecord | undefined {
  const id = identifiedSchema.safeParse(json).data?.id;
  const record = id === undefined ? undefined : decodeRecord(json, id);
  return record && !findLimitViolation(record.composition) ? record : undefined;
}

async function restoreRecord(
  context: LibraryContext,
  record: LibraryRecord,
  sessionKeys: readonly string[] = [],
): Promise<Outcome> {
  const { storage, listing, createId, unsavedRecords } = context;
  const { id, updatedAt, composition } = record;
  const local = await readLatestRecord(context, id);
  if (local.status === 'unreadable') return 'failed';
  if (local.status === 'found') {
    const backupLeadMs = Date.parse(updatedAt) - Date.parse(local.value.updatedAt);
    if (backupLeadMs === 0) return 'unchanged';
    if (backupLeadMs < 0 || unsavedRecords.has(id)) return 'newerHere';
    await assignPatternKeys(storage, id, sessionKeys);
  }
  if (local.status === 'damaged') {
    // Damaged text may hold later work than the backup, so it is kept under a new id.
    const damagedId = createId();
    await storage.setItem(getRecordKey(damagedId), local.text);
    listing.setEntry(damagedId, local);
  }

  await writeRecord(storage, record);
  context.cachedRecord = null;
  const summary = createProvisionalSummary(id, { ...composition, updatedAt });
  listing.setEntry(id, { status: 'found', value: summary });
  return local.status === 'found' ? 'updated' : 'added';
}

async function restoreSession(
  { storage }: LibraryContext,
  session: PracticeSession,
): Promise<Outcome> {
  const local = await loadRow(storage, getSessionKey(session), sessionSchema);
  if (local.status === 'unreadable') return 'failed';
  if (local.status === 'found') return 'unchanged';
  await writeSession(storage, session);
  return 'added';
}

/** Lists the restored records at once, and leaves most of their verdicts to the verification. */
async function publishRestoredRecords(
  context: LibraryContext,
  ids: Iterable<string>,
): Promise<void> {
  const { storage, listing } = context;
  for (const id of ids) listing.unverifiedIds.add(id);
  const keys = await listKeys(storage).catch(() => null);
  if (keys) await verifyFirstPage(context, keys);
  listing.publish();
  listing.publishSessionChange();
  await listing.writeIndex();
}

/** Merges `backup` into the library. Rejects, changing nothing, if storage cannot list its keys. */
export async function restoreBackup(
  context: LibraryContext,
  settings: SettingsService,
  backup: Backup,
  onProgress: ProgressListener,
): Promise<RestoreReport> {
  const { storage, writeQueue } = context;
  await writeQueue.flush();
  const sessionKeysById = groupSessionKeys(await listKeys(storage));
  const completeStep = createStepReporter(
    backup.records.length + backup.sessions.length,
    onProgress,
  );
  const runStep = (step: () => Promise<Outcome>) =>
    writeQueue.runExclusively(step).catch(() => 'failed' as const);
  /** The pattern in the backup of each record that the library now holds. */
  const patternKeysById = new Map<string, string>();

  async function mergeRecord(json: unknown): Promise<Outcome> {
    const record = decodeBackupRecord(json);
    if (!record) return 'invalid';
    const sessionKeys = sessionKeysById.get(record.id);
    const outcome = await runStep(() => restoreRecord(context, record, sessionKeys));
    if (outcome !== 'failed') patternKeysById.set(record.id, getPatternKey(record.composition));
    return outcome;
  }

  /** Resolves to null for a session whose record was not restored, which is reported already. */
  async function mergeSession(json: unknown): Promise<Outcome | null> {
    const session = sessionSchema.safeParse(json).data;
    if (!session) return 'invalid';
    const patternKey = patternKeysById.get(session.compositionId);
    if (patternKey === undefined) return null;
    return runStep(() => restoreSession(context, { patternKey, ...session }));
  }

  const recordCounts = createCounts();
  for (const json of backup.records) {
    recordCounts[await mergeRecord(json)]++;
    await completeStep();
  }
  const sessionCounts = createCounts();
  for (const json of backup.sessions) {
    const outcome = await mergeSession(json);
    if (outcome) sessionCounts[outcome]++;
    await completeStep();
  }
  const areSettingsRestored = await settings.restoreChoices(backup.settings);
  await writeQueue.runExclusively(() => publishRestoredRecords(context, patternKeysById.keys()));
  return { recordCounts, sessionCounts, areSettingsRestored };
}
