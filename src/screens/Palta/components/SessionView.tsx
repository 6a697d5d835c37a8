import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { FollowingNotation } from '../../../components/notation/FollowingNotation';
import { Button } from '../../../components/ui/Button';
import { StatTile } from '../../../components/ui/StatTile';
import { layout } from '../../../constants/layout';
import { getTaal } from '../../../music/catalog';
import type { Composition, PracticePlan } from '../../../music/model';
import { formatElapsed } from '../../../services/dates';
import { clampNumber } from '../../../utils/numbers';
import { styles } from '../styles/PracticeScreen.styles';
import type { GuidedPractice } from '../useGuidedPractice';
import { SessionPrompt } from './SessionPrompt';
import { TempoRing } from './TempoRing';
import { TempoSteps } from './TempoSteps';

interface SessionViewProps {
  readonly composition: Composition;
  readonly plan: PracticePlan;
  readonly practice: GuidedPractice;
}

const MIN_RING_SIZE = 168;
const MAX_RING_SIZE = 256;
/** The height of the rest of the screen, including two rows of notation. */
const HEIGHT_AROUND_RING = 540;

/** On a short window the ring has the figures beside it, which leaves room for two rows of notes. */
function SessionProgress({ composition, plan, practice }: SessionViewProps) {
  const { top, bottom } = useSafeAreaInsets();
  const freeHeight = useWindowDimensions().height - top - bottom - HEIGHT_AROUND_RING;
  const ring = (
    <TempoRing
      size={clampNumber(freeHeight, MIN_RING_SIZE, MAX_RING_SIZE)}
      taal={getTaal(composition.taalId)}
      playhead={practice.playhead}
      tempoBpm={practice.tempoBpm}
      loopNumber={practice.loopNumber}
    />
  );
  const targetTile = <StatTile label="Target" value={plan.targetBpm} />;
  const timeTile = <StatTile label="Time" value={formatElapsed(practice.durationSec)} />;

  if (freeHeight < MIN_RING_SIZE) {
    return (
      <View style={[layout.footer, layout.row, styles.progress]}>
        {ring}
        <View style={[layout.fill, layout.stack]}>
          <View style={layout.stretchRow}>{targetTile}</View>
          <View style={layout.stretchRow}>{timeTile}</View>
        </View>
      </View>
    );
  }
  return (
    <View style={[layout.footer, styles.progress]}>
      <View style={layout.center}>{ring}</View>
      <TempoSteps tempos={practice.tempos} currentIndex={practice.stepIndex} />
      <View style={layout.stretchRow}>
        <StatTile label="Step" value={`+${plan.stepBpm}`} />
        {targetTile}
        {timeTile}
      </View>
    </View>
  );
}

export function SessionView({ composition, plan, practice }: SessionViewProps) {
  return (
    <>
      <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.session}>
        <View style={styles.notation}>
          <View style={StyleSheet.absoluteFill}>
            {/* The key returns the notation to its first row for each count-in. */}
            <FollowingNotation
              key={practice.attemptNumber}
              composition={composition}
              playhead={practice.playhead}
            />
          </View>
        </View>
        <SessionProgress composition={composition} plan={plan} practice={practice} />
      </ScrollView>
      <View style={[layout.footer, styles.actions]}>
        <SessionPrompt composition={composition} practice={practice} />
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
            disabled={practice.remainingLoopCount > 0}
            onPress={practice.confirmCleanLoop}
            style={styles.cleanButton}
          />
        </View>
        <Button variant="plain" label="End session" onPress={practice.finish} />
      </View>
    </>
  );
}
