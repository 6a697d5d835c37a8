import { ScrollView, View } from 'react-native';
import { Button } from '../../../components/ui/Button';
import { EmptyState } from '../../../components/ui/EmptyState';
import { Field } from '../../../components/ui/Field';
import { StatTile } from '../../../components/ui/StatTile';
import { layout } from '../../../constants/layout';
import { colors } from '../../../constants/theme';
import type { PracticePlan } from '../../../music/model';
import { formatElapsed } from '../../../services/dates';
import type { GuidedPractice } from '../useGuidedPractice';
import { usePracticeHistory } from '../usePracticeHistory';
import { TempoChart } from './TempoChart';

interface SessionSummaryProps {
  readonly compositionId: string;
  readonly plan: PracticePlan;
  readonly practice: GuidedPractice;
  readonly onDone: () => void;
}

export function SessionSummary({ compositionId, plan, practice, onDone }: SessionSummaryProps) {
  const sessions = usePracticeHistory(compositionId);
  const { tempoBpm, isPlaying } = practice;
  const hasReachedTarget = tempoBpm === plan.targetBpm;
  return (
    <>
      <ScrollView contentContainerStyle={layout.form}>
        <EmptyState
          icon={hasReachedTarget ? 'trophy' : 'checkmark-done'}
          color={colors.sam}
          title={hasReachedTarget ? 'Target reached' : 'Session ended'}
          message={
            tempoBpm > plan.startBpm
              ? `You went from ${plan.startBpm} to ${tempoBpm} BPM.`
              : `You practised at ${tempoBpm} BPM.`
          }
        />
        <View style={layout.stretchRow}>
          <StatTile label="BPM" value={tempoBpm} testID="practice-tempo" />
          <StatTile label="Clean loops" value={practice.stepIndex} />
          <StatTile label="Time" value={formatElapsed(practice.durationSec)} />
        </View>
        {sessions.length > 0 && (
          <View style={layout.card}>
            <Field label="Tempo over time">
              <TempoChart sessions={sessions} />
            </Field>
          </View>
        )}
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
