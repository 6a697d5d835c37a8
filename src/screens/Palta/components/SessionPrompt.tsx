import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/ui/AppText';
import { LiveRegion } from '../../../components/ui/LiveRegion';
import { layout } from '../../../constants/layout';
import { colors } from '../../../constants/theme';
import type { Composition } from '../../../music/model';
import { getPracticeGuidance } from '../../../music/palta';
import type { GuidedPractice } from '../useGuidedPractice';

interface SessionPromptProps {
  readonly composition: Composition;
  readonly practice: GuidedPractice;
}

function getPromptText({ composition, practice }: SessionPromptProps): string {
  const { attempt, remainingLoopCount, stepIndex, tempos } = practice;
  if (remainingLoopCount === 0) return 'Was that clean?';
  if (!practice.isPlaying) return 'Tap Again to play.';
  if (attempt.countInMatraCount !== 0) return 'Count-in';
  if (remainingLoopCount > 1) return `${remainingLoopCount} loops to go at this tempo.`;
  return getPracticeGuidance(composition, stepIndex, stepIndex === tempos.length - 2);
}

/** What the student should do now. The count is outside the live region, as it is also heard. */
export function SessionPrompt(props: SessionPromptProps) {
  const { attempt, isPlaying, remainingLoopCount } = props.practice;
  const text = getPromptText(props);
  const isCountingIn = isPlaying && Boolean(attempt.countInMatraCount);
  return (
    <View style={[layout.row, styles.prompt]}>
      <LiveRegion message={text} style={layout.shrink}>
        <AppText isCentered variant={isCountingIn || remainingLoopCount === 0 ? 'strong' : 'body'}>
          {text}
        </AppText>
      </LiveRegion>
      {isCountingIn && (
        <AppText
          variant="display"
          color={colors.sam}
          testID="practice-count-in"
          style={styles.count}
        >
          {attempt.countInMatraCount}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  // Two lines of text, so that the notation above keeps its height.
  prompt: { minHeight: 40, justifyContent: 'center' },
  count: { minWidth: 20 },
});
