import { StyleSheet, View } from 'react-native';
import { NotationPreview } from '../../../components/notation/NotationPreview';
import { AppText } from '../../../components/ui/AppText';
import { PassBadge } from '../../../components/ui/Badge';
import { Button } from '../../../components/ui/Button';
import { layout } from '../../../constants/layout';
import { spacing } from '../../../constants/theme';
import { usePlayback } from '../../../hooks/usePlayback';
import { getRaag } from '../../../music/catalog';
import type { Suggestion } from '../../../music/suggestion';
import { describeFormAndStart, describeMatra, formatPhraseAndGap } from '../../../music/tihai';

interface SuggestionCardProps {
  readonly suggestion: Suggestion;
  readonly onUse: () => void;
  readonly onDiscard: () => void;
}

export function SuggestionCard({ suggestion, onUse, onDiscard }: SuggestionCardProps) {
  const { composition, check, explanation } = suggestion;
  const { isPlaying, playhead, play, stop } = usePlayback();
  return (
    <View testID="suggestion" style={[layout.card, layout.stack, styles.card]}>
      <View style={layout.row}>
        <View style={layout.fill}>
          <AppText role="heading" variant="strong">
            {check?.reading
              ? describeFormAndStart(check, check.reading)
              : `Surmalika from ${describeMatra(composition.startMatra)}`}
          </AppText>
          <AppText variant="caption">
            {check?.reading
              ? formatPhraseAndGap(check.reading)
              : `Every swara is in ${getRaag(composition.raagId).name}`}
          </AppText>
        </View>
        <PassBadge hasPassed />
      </View>
      <NotationPreview composition={composition} check={check} playhead={playhead} />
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
        <Button label="Use" onPress={onUse} style={styles.action} />
        <Button variant="outline" label="Discard" onPress={onDiscard} style={styles.action} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing.medium },
  action: { flex: 1, paddingHorizontal: spacing.hair },
});
