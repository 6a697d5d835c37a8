import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../../components/AppText';
import { Icon } from '../../../../components/Icon';
import { UnitLine } from '../../../../components/notation/UnitLine';
import { Touchable } from '../../../../components/Touchable';
import { layout } from '../../../../constants/layout';
import { colors } from '../../../../constants/theme';
import { measureSpans, type Span } from '../../../../music/spans';
import { formatDuration } from '../../../../music/time';
import { REST } from '../../../../music/unit';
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
