import { StyleSheet, View } from 'react-native';
import { TempoField } from '../../../components/fields/TempoField';
import { AppText } from '../../../components/ui/AppText';
import { Button } from '../../../components/ui/Button';
import { Dock } from '../../../components/ui/Dock';
import { Notice } from '../../../components/ui/Notice';
import { Stepper } from '../../../components/ui/Stepper';
import { Toggle } from '../../../components/ui/Toggle';
import { layout } from '../../../constants/layout';
import { spacing } from '../../../constants/theme';
import type { PracticePlan } from '../../../music/model';
import {
  createResumePlan,
  findPlanProblem,
  MAX_LOOP_COUNT,
  MAX_STEP_BPM,
} from '../../../music/palta';

interface PracticePanelProps {
  readonly plan: PracticePlan;
  readonly lastCleanBpm: number | undefined;
  readonly onChange: (changes: Partial<PracticePlan>) => void;
  readonly onStart: () => void;
}

export function PracticePanel({ plan, lastCleanBpm, onChange, onStart }: PracticePanelProps) {
  const problem = findPlanProblem(plan);
  const footer = (
    <>
      {problem !== null && <Notice tone="warning" message={problem} />}
      <View style={layout.row}>
        <View style={layout.center}>
          <AppText variant="label">Metronome</AppText>
          <Toggle
            label="Metronome"
            value={plan.hasMetronome}
            onChange={(hasMetronome) => onChange({ hasMetronome })}
          />
        </View>
        <Button
          label="Start practice"
          icon="play"
          isProminent
          disabled={problem !== null}
          onPress={onStart}
          style={styles.startButton}
        />
      </View>
    </>
  );
  return (
    <Dock footer={footer}>
      {lastCleanBpm !== undefined && lastCleanBpm !== plan.startBpm && (
        <Notice
          message={`Last time you reached ${lastCleanBpm} BPM.`}
          action={{
            label: `Resume at ${lastCleanBpm}`,
            onPress: () => onChange(createResumePlan(plan, lastCleanBpm)),
          }}
        />
      )}
      <TempoField
        label="Start tempo"
        tempoBpm={plan.startBpm}
        onChange={(startBpm) => onChange({ startBpm })}
      />
      <TempoField
        label="Target tempo"
        tempoBpm={plan.targetBpm}
        onChange={(targetBpm) => onChange({ targetBpm })}
      />
      <View style={layout.wrapRow}>
        <Stepper
          isCompact
          label="Step"
          value={plan.stepBpm}
          valueText={`+${plan.stepBpm}`}
          minimum={1}
          maximum={MAX_STEP_BPM}
          onChange={(stepBpm) => onChange({ stepBpm })}
        />
        <Stepper
          isCompact
          label="Loops"
          value={plan.loopCount}
          minimum={1}
          maximum={MAX_LOOP_COUNT}
          onChange={(loopCount) => onChange({ loopCount })}
        />
      </View>
    </Dock>
  );
}

const styles = StyleSheet.create({ startButton: { flex: 1, paddingHorizontal: spacing.hair } });
