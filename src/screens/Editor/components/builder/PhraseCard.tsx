import { StyleSheet, View } from 'react-native';
import { UnitLine } from '../../../../components/notation/UnitLine';
import { AppText } from '../../../../components/ui/AppText';
import { Icon } from '../../../../components/ui/Icon';
import { Touchable } from '../../../../components/ui/Touchable';
import { layout } from '../../../../constants/layout';
import { colors } from '../../../../constants/theme';
import { formatDuration, measureSpans, type Span } from '../../../../music/model';
import { REST } from '../../../../music/units';
import { convertPhraseToCells } from '../../../../services/editor/phraseEditor';

const MAX_SHOWN_MATRA_COUNT = 32;

interface PhraseProps {
  readonly label: string;
  readonly phrase: readonly Span[];
  readonly placeholder: string;
}

export function PhraseSummary({ label, phrase, placeholder }: PhraseProps) {
  const groups = convertPhraseToCells(phrase)
    .slice(0, MAX_SHOWN_MATRA_COUNT)
    .map((cell) => cell ?? REST);
  return (
    <View style={styles.summary}>
      <AppText variant="label">
        {phrase.length > 0 ? `${label} · ${formatDuration(measureSpans(phrase))}` : label}
      </AppText>
      {groups.length > 0 ? (
        <UnitLine groups={groups} fontSize={17} color={colors.text} />
      ) : (
        <AppText>{placeholder}</AppText>
      )}
    </View>
  );
}

export function PhraseCard({ onPress, ...props }: PhraseProps & { readonly onPress: () => void }) {
  return (
    <Touchable
      aria-label={`Edit ${props.label.toLowerCase()}`}
      onPress={onPress}
      style={[layout.card, layout.row, styles.card]}
    >
      <PhraseSummary {...props} />
      <Icon name="create-outline" color={colors.secondaryText} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  summary: { flex: 1, minHeight: 45, justifyContent: 'space-evenly' },
  card: { paddingVertical: 8 },
});
