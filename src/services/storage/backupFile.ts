// A backup holds stored rows. Each is decoded when it is restored, so an invalid row affects no other.
import { format } from 'date-fns/format';
import { z } from 'zod';
import { createFailure, createSuccess, type Result } from '../../utils/result';
import { FORMAT_VERSION } from './compositionFormat';
import { measureUtf8Bytes } from './json';
import { uncheckedArraySchema } from './validation';

export const BACKUP_KIND = 'aamad-backup';

export const MAX_BACKUP_BYTE_LENGTH = 50 * 1024 * 1024;
const MAX_RECORD_COUNT = 10_000;
const MAX_SESSION_COUNT = 100_000;

export const BACKUP_LIMIT_RULE =
  'A backup holds up to 50 MB, 10,000 compositions and 100,000 practice sessions.';

const backupSchema = z.object({
  settings: z.unknown().optional(),
  records: uncheckedArraySchema,
  sessions: uncheckedArraySchema,
});

export type Backup = z.output<typeof backupSchema>;

function hasTooManyRows({ records, sessions }: Backup): boolean {
  return records.length > MAX_RECORD_COUNT || sessions.length > MAX_SESSION_COUNT;
}

export function getBackupFileName(createdAt: string): string {
  return `Aamad backup ${format(createdAt, 'yyyy-MM-dd')}.json`;
}

/** Fails rather than write a file that could not be restored. */
export function writeBackupFile(backup: Backup, createdAt: string): Result<string> {
  const text = JSON.stringify({ version: FORMAT_VERSION, kind: BACKUP_KIND, createdAt, ...backup });
  return hasTooManyRows(backup) || measureUtf8Bytes(text) > MAX_BACKUP_BYTE_LENGTH
    ? createFailure(`${BACKUP_LIMIT_RULE} Export some pieces one by one and delete them first.`)
    : createSuccess(text);
}

export function decodeBackup(json: unknown): Result<Backup> {
  const backup = backupSchema.safeParse(json).data;
  if (!backup) return createFailure('This backup is damaged: its compositions cannot be found.');
  return hasTooManyRows(backup) ? createFailure(BACKUP_LIMIT_RULE) : createSuccess(backup);
}
