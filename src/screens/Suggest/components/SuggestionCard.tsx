import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { NotationPreview } from '../../../components/notation/NotationPreview';
import { AppText } from '../../../components/ui/AppText';
import { Badge } from '../../../components/ui/Badge';
import { Button } from '../../../components/ui/Button';
import { layout } from '../../../constants/layout';
import { colors, spacing } from '../../../constants/theme';
import { usePlayback } from '../../../hooks/usePlayback';
import { getRaag } from '../../../music/catalog';
import { MAX_MATRA_COUNT, type Composition, type CompositionSetup } from '../../../music/model';
import { getSuggestionTitle, type Suggestion } from '../../../music/suggestion';
import {
  analyzeComposition,
  describeSum,
  formatPhraseAndGap,
  type Tihai,
} from '../../../music/tihai';

// Each letter of the hint renders the screen.
const MemoizedPreview = memo(NotationPreview);

interface SuggestionCardProps {
  readonly suggestion: Suggestion;
  /** Its laya, tempo and octave may have changed since the request. */
  readonly setup: CompositionSetup;
  readonly onUse: (composition: Composition) => void;
  readonly onDiscard: () => void;
}

function TihaiSum({ tihai }: { readonly tihai: Tihai }) {
  const { equation, remark } = describeSum(tihai);
  return (
    <AppText variant="detail">
      <AppText variant="control" color={colors.pass}>
        {tihai.verdict.label}
      </AppText>
      &ensp;<AppText variant="control">{equation}</AppText>
      {remark}
    </AppText>
  );
}

export function SuggestionCard({ suggestion, setup, onUse, onDiscard }: SuggestionCardProps) {
  const { tihai, explanation } = suggestion;
  const composition = { ...suggestion.composition, ...setup };
  const { isPlaying, playhead, play, stop } = usePlayback();
  return (
    <View testID="suggestion" style={[layout.card, layout.stack, styles.card]}>
      <View style={layout.row}>
        <View style={layout.fill}>
          <AppText role="heading" variant="strong">
            {getSuggestionTitle(suggestion)}
          </AppText>
          <AppText variant="caption">
            {tihai
              ? formatPhraseAndGap(tihai)
              : `Every swara is in ${getRaag(composition.raagId).name}`}
          </AppText>
        </View>
        <Badge tone="pass" label="Pass" />
      </View>
      <MemoizedPreview
        composition={suggestion.composition}
        tihaiMarks={analyzeComposition(suggestion.composition).marks}
        maxMatraCount={MAX_MATRA_COUNT}
        playhead={playhead}
      />
      {tihai && <TihaiSum tihai={tihai} />}
      <AppText variant="detail">
        <AppText variant="control">Why</AppText>&ensp;{explanation}
      </AppText>
      <View style={layout.stretchRow}>
        <Button
          variant="secondary"
          icon={isPlaying ? 'stop' : 'play'}
          label={isPlaying ? 'Stop' : 'Play'}
          onPress={() => (isPlaying ? stop() : play({ composition }))}
          style={styles.action}
        />
        <Button label="Use" onPress={() => onUse(composition)} style={styles.action} />
        <Button variant="outline" label="Discard" onPress={onDiscard} style={styles.action} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing.medium },
  action: { flex: 1, paddingHorizontal: spacing.hair },
});
