import { ScrollView, View } from 'react-native';
import { Button } from '../../../components/ui/Button';
import { EmptyState } from '../../../components/ui/EmptyState';
import { StatTile } from '../../../components/ui/StatTile';
import { layout } from '../../../constants/layout';
import { colors } from '../../../constants/theme';
import type { PracticePlan } from '../../../music/model';
import { formatElapsed } from '../../../services/dates';
import { listPatternSessions } from '../../../services/library/practiceProgress';
import type { LibraryRecord } from '../../../services/library/records';
import { listCleanSessions } from '../cleanSessions';
import type { GuidedPractice } from '../useGuidedPractice';
import { usePracticeHistory } from '../usePracticeHistory';
import { TempoChart } from './TempoChart';

interface SessionSummaryProps {
  readonly record: LibraryRecord;
  readonly plan: PracticePlan;
  readonly practice: GuidedPractice;
  readonly onDone: () => void;
}

function describeResult({ tempos, stepIndex, tempoBpm }: GuidedPractice): string {
  const cleanBpm = tempos[stepIndex - 1];
  return cleanBpm === undefined
    ? `No clean loop at ${tempoBpm} BPM yet.`
    : `Clean at ${cleanBpm} BPM, and ready for ${tempoBpm}.`;
}

export function SessionSummary({ record, plan, practice, onDone }: SessionSummaryProps) {
  const history = usePracticeHistory(record.id);
  const sessions = listCleanSessions(listPatternSessions(history, record.composition));
  const { tempoBpm, isPlaying } = practice;
  const hasReachedTarget = tempoBpm === plan.targetBpm;
  return (
    <>
      <ScrollView tabIndex={0} contentContainerStyle={layout.form}>
        <EmptyState
          icon={hasReachedTarget ? 'trophy' : 'checkmark-done'}
          color={colors.sam}
          title={hasReachedTarget ? 'Target reached' : 'Session ended'}
          message={describeResult(practice)}
        />
        <View style={layout.stretchRow}>
          <StatTile label="BPM" value={tempoBpm} testID="practice-tempo" />
          <StatTile label="Clean loops" value={practice.stepIndex} />
          <StatTile label="Time" value={formatElapsed(practice.durationSec)} />
        </View>
        {sessions.length > 0 && <TempoChart sessions={sessions} />}
      </ScrollView>
      <View style={layout.footer}>
        <Button
          variant="secondary"
          icon={isPlaying ? 'stop' : 'play'}
          label={isPlaying ? 'Stop' : `Play once at ${tempoBpm} BPM`}
          onPress={isPlaying ? practice.stop : practice.playOnce}
        />
        <Button label="Done" isProminent onPress={onDone} />
      </View>
    </>
  );
}
