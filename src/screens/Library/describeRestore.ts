import type { DialogRequest } from '../../services/dialog';
import type { RestoreReport } from '../../services/library/restore';
import { formatCount } from '../../utils/numbers';

const isSentence = (value: unknown) => typeof value === 'string';

/** A dialog if anything was replaced, kept back or left out, and otherwise a toast. */
export function describeRestore(
  report: RestoreReport,
): { toast: string } | { dialog: DialogRequest } {
  const { recordCounts: records, sessionCounts: sessions } = report;
  const countPieces = (count: number) => formatCount(count, 'composition');
  const countSessions = (count: number) => formatCount(count, 'practice session');
  const additions = [
    records.added && `Restored ${countPieces(records.added)}.`,
    sessions.added && `Restored ${countSessions(sessions.added)}.`,
  ].filter(isSentence);
  const conflicts = [
    records.updated && `Updated ${countPieces(records.updated)} from a later copy in the backup.`,
    records.newerHere && `Kept your newer work in ${countPieces(records.newerHere)}.`,
  ].filter(isSentence);
  const problems = [
    records.invalid && `Skipped ${formatCount(records.invalid, 'damaged composition')}.`,
    sessions.invalid && `Skipped ${formatCount(sessions.invalid, 'damaged practice session')}.`,
    records.failed && `Couldn’t save ${countPieces(records.failed)}.`,
    sessions.failed && `Couldn’t save ${countSessions(sessions.failed)}.`,
    !report.areSettingsRestored && 'Couldn’t restore the settings.',
    (records.failed || sessions.failed) && 'Free some space and import the backup again.',
  ].filter(isSentence);

  if (conflicts.length + problems.length === 0) {
    return { toast: additions[0] ?? 'You already have everything in this backup.' };
  }
  const hasChanges = additions.length > 0 || records.updated > 0;
  const successTitle = hasChanges ? 'Backup restored' : 'Nothing new to restore';
  const title = problems.length > 0 ? 'Couldn’t restore everything' : successTitle;
  return { dialog: { title, message: [...additions, ...conflicts, ...problems].join('\n') } };
}
