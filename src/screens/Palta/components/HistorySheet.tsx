import { View } from 'react-native';
import { AppText } from '../../../components/ui/AppText';
import { EmptyState } from '../../../components/ui/EmptyState';
import { ListRow } from '../../../components/ui/ListRow';
import { PagedItems } from '../../../components/ui/PagedItems';
import { Sheet, type SheetProps } from '../../../components/ui/Sheet';
import { layout } from '../../../constants/layout';
import { colors } from '../../../constants/theme';
import { formatDay, formatElapsed } from '../../../services/dates';
import type { PracticeSession } from '../../../services/library/sessions';
import { formatCount } from '../../../utils/numbers';
import { TempoChart } from './TempoChart';

function renderSession({ startBpm, endBpm, loops, durationSec, startedAt }: PracticeSession) {
  return (
    <ListRow
      title={endBpm > startBpm ? `${startBpm} to ${endBpm} BPM` : `${startBpm} BPM`}
      detail={`${formatCount(loops, 'clean loop')} · ${formatElapsed(durationSec)}`}
      trailing={<AppText variant="caption">{formatDay(startedAt)}</AppText>}
    />
  );
}

export function HistorySheet({
  sessions,
  onClose,
}: SheetProps & { readonly sessions: readonly PracticeSession[] }) {
  return (
    <Sheet title="Practice history" onClose={onClose}>
      {sessions.length === 0 ? (
        <EmptyState
          icon="trending-up"
          color={colors.sam}
          title="No sessions yet"
          message="Start a practice, and your tempo is charted here."
        />
      ) : (
        <View style={layout.card}>
          <TempoChart sessions={sessions} />
        </View>
      )}
      <PagedItems items={[...sessions].reverse()} renderItem={renderSession} />
    </Sheet>
  );
}
