import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { UnitLine } from '../../../../components/notation/UnitLine';
import { AppText } from '../../../../components/ui/AppText';
import { Icon } from '../../../../components/ui/Icon';
import { Touchable } from '../../../../components/ui/Touchable';
import { layout } from '../../../../constants/layout';
import { colors } from '../../../../constants/theme';
import {
  formatDuration,
  measureSpans,
  sliceSpans,
  TICKS_PER_MATRA,
  type Span,
} from '../../../../music/model';
import { groupPhraseUnits } from '../../../../services/editor/phraseEditor';
import { capitalizeWord } from '../../../../utils/strings';

const MAX_SHOWN_TICKS = 32 * TICKS_PER_MATRA;

export const PHRASE_HINTS = {
  phrase: 'Enter it once, up to the stroke that lands',
  opening: 'Optional: played before each inner tihai',
};

export type PhraseField = keyof typeof PHRASE_HINTS;

interface PhraseProps {
  readonly phrase: readonly Span[];
}

export const PhraseLine = memo(function PhraseLine({ phrase }: PhraseProps) {
  const groups = groupPhraseUnits(sliceSpans(phrase, 0, MAX_SHOWN_TICKS));
  return <UnitLine groups={groups} fontSize={17} color={colors.text} />;
});

/** "Phrase · 2.5 matras". */
export function describePhrase(field: PhraseField, phrase: readonly Span[]): string {
  const name = capitalizeWord(field);
  return phrase.length > 0 ? `${name} · ${formatDuration(measureSpans(phrase))}` : name;
}

interface PhraseCardProps extends PhraseProps {
  readonly field: PhraseField;
  readonly onPress: (field: PhraseField) => void;
}

export function PhraseCard({ field, phrase, onPress }: PhraseCardProps) {
  return (
    <Touchable
      aria-label={`Edit ${field}`}
      onPress={() => onPress(field)}
      style={[layout.card, layout.row, styles.card]}
    >
      <View style={styles.summary}>
        <AppText variant="label">{describePhrase(field, phrase)}</AppText>
        {phrase.length > 0 ? (
          <PhraseLine phrase={phrase} />
        ) : (
          <AppText>{PHRASE_HINTS[field]}</AppText>
        )}
      </View>
      <Icon name="create-outline" color={colors.secondaryText} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  summary: { flex: 1, minHeight: 45, justifyContent: 'space-evenly' },
  card: { paddingVertical: 8, borderColor: colors.accentHairline },
});
