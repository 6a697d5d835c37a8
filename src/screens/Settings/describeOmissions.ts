import type { BackupReport } from '../../services/library/backup';
import { formatCount } from '../../utils/numbers';

const MAX_NAMED_COUNT = 5;

/** What a backup could not read, or null if it is complete. */
export function describeOmissions(report: BackupReport): string | null {
  const { recordCount, omittedTitles, omittedSessionCount, areSettingsOmitted } = report;
  const namedTitles = omittedTitles.filter(Boolean).slice(0, MAX_NAMED_COUNT);
  const unnamedCount = omittedTitles.length - namedTitles.length;
  const omissions = [
    ...namedTitles.map((title) => `“${title}”`),
    unnamedCount &&
      formatCount(unnamedCount, namedTitles.length > 0 ? 'other composition' : 'composition'),
    omittedSessionCount && formatCount(omittedSessionCount, 'practice session'),
    areSettingsOmitted && 'your settings',
  ].filter(Boolean);
  if (omissions.length === 0) return null;
  return `It holds ${formatCount(recordCount, 'composition')}. These could not be read and are not in it: ${omissions.join(', ')}. Keep your earlier backups.`;
}
