import { mapResult, type Result } from '../../utils/result';
import type { SettingsService } from '../settings';
import { writeBackupFile } from '../storage/backupFile';
import { listKeys, loadRow } from '../storage/storageRows';
import { readLatestRecord, type LibraryContext } from './libraryContext';
import { encodeRecord, listRecordIds } from './records';
import { groupSessionKeys, sessionSchema } from './sessions';
import { createStepReporter, type ProgressListener } from './timeSlices';

export interface BackupReport {
  readonly text: string;
  readonly createdAt: string;
  readonly recordCount: number;
  /** One item for each record that is damaged or unreadable: its title, if that is known. */
  readonly omittedTitles: readonly (string | undefined)[];
  readonly omittedSessionCount: number;
  readonly areSettingsOmitted: boolean;
}

/** Includes edits that failed to save. Rejects if storage cannot list its keys. */
export async function createBackup(
  context: LibraryContext,
  settings: SettingsService,
  onProgress: ProgressListener,
): Promise<Result<BackupReport>> {
  const { storage, writeQueue, listing, unsavedRecords } = context;
  await writeQueue.flush();
  const keys = await listKeys(storage);
  const ids = [...new Set([...listRecordIds(keys), ...unsavedRecords.keys()])];
  const sessionKeysById = groupSessionKeys(keys);
  const sessionKeys = ids.flatMap((id) => sessionKeysById.get(id) ?? []);
  const completeStep = createStepReporter(ids.length + sessionKeys.length, onProgress);

  const records: object[] = [];
  const omittedTitles: (string | undefined)[] = [];
  for (const id of ids) {
    const row = await readLatestRecord(context, id);
    if (row.status === 'found') records.push(encodeRecord(row.value));
    else if (row.status !== 'missing') omittedTitles.push(listing.getEntry(id)?.title);
    await completeStep();
  }

  const sessions: object[] = [];
  for (const key of sessionKeys) {
    const row = await loadRow(storage, key, sessionSchema);
    if (row.status === 'found') sessions.push(row.value);
    await completeStep();
  }

  const choices = await settings.readChoices();
  const createdAt = new Date().toISOString();
  const file = writeBackupFile({ settings: choices ?? {}, records, sessions }, createdAt);
  return mapResult(file, (text) => ({
    text,
    createdAt,
    recordCount: records.length,
    omittedTitles,
    omittedSessionCount: sessionKeys.length - sessions.length,
    areSettingsOmitted: choices === null,
  }));
}
