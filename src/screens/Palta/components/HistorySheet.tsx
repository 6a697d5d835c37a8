import { AppText } from '../../../components/ui/AppText';
import { EmptyState } from '../../../components/ui/EmptyState';
import { IconButton } from '../../../components/ui/IconButton';
import { ListRow } from '../../../components/ui/ListRow';
import { PagedItems } from '../../../components/ui/PagedItems';
import { Sheet, type SheetProps } from '../../../components/ui/Sheet';
import { colors } from '../../../constants/theme';
import { useOverlays } from '../../../contexts/OverlayContext';
import { useRuntime } from '../../../contexts/RuntimeContext';
import { useToday } from '../../../hooks/useToday';
import { formatDay, formatElapsed } from '../../../services/dates';
import { getCleanBpm } from '../../../services/library/practiceProgress';
import type { PracticeSession } from '../../../services/library/sessions';
import { formatCount } from '../../../utils/numbers';
import { listCleanSessions } from '../cleanSessions';
import { TempoChart } from './TempoChart';

interface HistorySheetProps extends SheetProps {
  readonly sessions: readonly PracticeSession[];
  /** Those of `sessions` that practised the palta's current raag and pattern. */
  readonly patternSessions: readonly PracticeSession[];
}

interface SessionRowProps {
  readonly session: PracticeSession;
  readonly isCurrentPattern: boolean;
}

function describeTempos(session: PracticeSession): string {
  const { startBpm } = session;
  const cleanBpm = getCleanBpm(session);
  if (cleanBpm === null) return `Tried at ${startBpm} BPM`;
  return cleanBpm > startBpm ? `${startBpm} to ${cleanBpm} BPM` : `${cleanBpm} BPM`;
}

function SessionRow({ session, isCurrentPattern }: SessionRowProps) {
  const { library } = useRuntime();
  const { showDialog, showToast } = useOverlays();
  const title = describeTempos(session);
  const day = formatDay(session.startedAt, useToday());

  function deleteSession(): void {
    library.deleteSession(session).catch(() => showToast('Couldn’t delete the session'));
  }

  function confirmDeletion(): void {
    showDialog({
      title: 'Delete this session?',
      message: `${day}: ${title}. This cannot be undone.`,
      actions: [{ label: 'Delete', isDestructive: true, onPress: deleteSession }],
    });
  }

  return (
    <ListRow
      title={title}
      detail={`${formatCount(session.loops, 'clean loop')} · ${formatElapsed(session.durationSec)}`}
      trailing={
        <IconButton
          variant="bare"
          icon="trash-outline"
          label={`Delete session: ${day}, ${title}`}
          onPress={confirmDeletion}
        />
      }
    >
      <AppText variant="caption">
        {isCurrentPattern ? day : `${day} · another raag or pattern`}
      </AppText>
    </ListRow>
  );
}

export function HistorySheet({ sessions, patternSessions, onClose }: HistorySheetProps) {
  const cleanSessions = listCleanSessions(patternSessions);
  return (
    <Sheet title="Practice history" onClose={onClose}>
      {sessions.length === 0 && (
        <EmptyState
          icon="trending-up"
          color={colors.sam}
          title="No sessions yet"
          message="Start a practice, and your tempo is charted here."
        />
      )}
      {cleanSessions.length > 0 && <TempoChart sessions={cleanSessions} />}
      <PagedItems
        items={[...sessions].reverse()}
        renderItem={(session) => (
          <SessionRow session={session} isCurrentPattern={patternSessions.includes(session)} />
        )}
      />
    </Sheet>
  );
}
