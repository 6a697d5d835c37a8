import type { DialogRequest } from '../../services/dialog';
import type { RestoreReport } from '../../services/library/restore';
import { formatCount } from '../../utils/numbers';

function getTitle({ recordCounts, sessionCounts, areSettingsRestored }: RestoreReport): string {
  const hasProblem = [recordCounts, sessionCounts].some(({ invalid, failed }) => invalid || failed);
  if (hasProblem || !areSettingsRestored) return 'Couldn’t restore everything';
  const changeCount = recordCounts.added + recordCounts.updated + sessionCounts.added;
  return changeCount > 0 ? 'Backup restored' : 'Your library is up to date';
}

export function describeRestore(report: RestoreReport): DialogRequest {
  const { recordCounts: records, sessionCounts: sessions } = report;
  const countPieces = (count: number) => formatCount(count, 'composition');
  const countSessions = (count: number) => formatCount(count, 'practice session');
  const sentences = [
    records.added && `Added ${countPieces(records.added)}.`,
    records.updated && `Updated ${countPieces(records.updated)} from a later copy in the backup.`,
    sessions.added && `Added ${countSessions(sessions.added)}.`,
    records.unchanged && `You already had ${countPieces(records.unchanged)}.`,
    records.newerHere && `Kept your newer work in ${countPieces(records.newerHere)}.`,
    records.invalid && `Skipped ${formatCount(records.invalid, 'damaged composition')}.`,
    sessions.invalid && `Skipped ${formatCount(sessions.invalid, 'damaged practice session')}.`,
    records.failed && `Couldn’t save ${countPieces(records.failed)}.`,
    sessions.failed && `Couldn’t save ${countSessions(sessions.failed)}.`,
    !report.areSettingsRestored && 'Couldn’t restore the settings.',
    (records.failed || sessions.failed) && 'Free some space and import the backup again.',
  ];
  return {
    title: getTitle(report),
    message: sentences.filter(Boolean).join('\n') || 'This backup holds settings only.',
  };
}
