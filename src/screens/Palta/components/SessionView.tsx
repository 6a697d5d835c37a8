import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { FollowingNotation } from '../../../components/notation/FollowingNotation';
import { AppText } from '../../../components/ui/AppText';
import { Button } from '../../../components/ui/Button';
import { StatTile } from '../../../components/ui/StatTile';
import { layout } from '../../../constants/layout';
import { getTaal } from '../../../music/catalog';
import type { Composition, PracticePlan } from '../../../music/model';
import { getPracticeGuidance } from '../../../music/palta';
import { formatElapsed } from '../../../services/dates';
import { clampNumber } from '../../../utils/numbers';
import { styles } from '../styles/PracticeScreen.styles';
import type { GuidedPractice } from '../useGuidedPractice';
import { TempoRing } from './TempoRing';
import { TempoSteps } from './TempoSteps';

interface SessionViewProps {
  readonly composition: Composition;
  readonly plan: PracticePlan;
  readonly practice: GuidedPractice;
}

export function SessionView({ composition, plan, practice }: SessionViewProps) {
  const { tempos, stepIndex, playhead } = practice;
  const ringSize = clampNumber(useWindowDimensions().height - 500, 168, 256);
  const guidance = getPracticeGuidance(composition, stepIndex, stepIndex === tempos.length - 2);
  return (
    <>
      <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.session}>
        <View style={styles.notation}>
          <View style={StyleSheet.absoluteFill}>
            <FollowingNotation composition={composition} playhead={playhead} />
          </View>
        </View>
        <View style={[layout.footer, styles.progress]}>
          <View style={layout.center}>
            <TempoRing
              size={ringSize}
              taal={getTaal(composition.taalId)}
              playhead={playhead}
              tempoBpm={practice.tempoBpm}
              loopNumber={practice.attemptNumber}
            />
          </View>
          <TempoSteps tempos={tempos} currentIndex={stepIndex} />
          <View style={layout.stretchRow}>
            <StatTile label="Step" value={`+${plan.stepBpm}`} />
            <StatTile label="Target" value={plan.targetBpm} />
            <StatTile label="Time" value={formatElapsed(practice.durationSec)} />
          </View>
        </View>
      </ScrollView>
      <View style={layout.footer}>
        <AppText isCentered aria-live="polite" variant={practice.isPlaying ? 'body' : 'strong'}>
          {practice.isPlaying ? guidance : 'Was that clean?'}
        </AppText>
        <View style={layout.stretchRow}>
          <Button
            variant="secondary"
            icon="refresh"
            label="Again"
            onPress={practice.repeatLoop}
            style={styles.againButton}
          />
          <Button
            icon="checkmark"
            label="Clean loop"
            isProminent
            onPress={practice.confirmCleanLoop}
            style={styles.cleanButton}
          />
        </View>
        <Button variant="plain" label="End session" onPress={practice.finish} />
      </View>
    </>
  );
}
