import { StyleSheet, View } from 'react-native';
import { layout } from '../../../constants/layout';
import { applyAlpha, colors, spacing } from '../../../constants/theme';
import { AS_WRITTEN, type Question } from '../../../music/text';
import { AppText } from '../../ui/AppText';
import { Chip } from '../../ui/Chip';
import { Icon } from '../../ui/Icon';

interface QuestionCardProps {
  readonly question: Question;
  readonly onAnswer: (optionId: string) => void;
}

export function QuestionCard({
  question: { prompt, options, answer },
  onAnswer,
}: QuestionCardProps) {
  const isAnswered = answer !== null;
  return (
    <View
      testID="text-question"
      role="radiogroup"
      aria-label={prompt}
      style={[layout.card, styles.card, !isAnswered && styles.waiting]}
    >
      <View style={layout.row}>
        <Icon
          name={isAnswered ? 'checkmark-circle' : 'help-circle'}
          size={20}
          color={isAnswered ? colors.pass : colors.sam}
        />
        <AppText color={colors.text} style={layout.fill}>
          {prompt}
        </AppText>
      </View>
      <View style={[layout.wrapRow, styles.chips]}>
        {options.map(({ id, label }) => (
          <Chip
            key={id}
            role="radio"
            testID={id === AS_WRITTEN ? 'text-as-written' : 'text-reading'}
            label={label}
            isSelected={id === answer}
            isRepeatable
            onPress={() => onAnswer(id)}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing.medium, paddingBottom: spacing.small, gap: spacing.hair },
  waiting: { borderColor: applyAlpha(colors.sam, 0.4) },
  chips: { rowGap: 0 },
});
