import { StyleSheet, View } from 'react-native';
import { colors, spacing } from '../../../constants/theme';
import type { TextReading } from '../../../music/text';
import { formatCount } from '../../../utils/numbers';
import { capitalizeWord } from '../../../utils/strings';
import { AppText } from '../../ui/AppText';
import { Field } from '../../ui/Field';
import { Notice } from '../../ui/Notice';

const MAX_WARNING_COUNT = 4;
const MAX_LISTED_COUNT = 12;
const MAX_LINE_LENGTH = 120;

/** What the piece takes from the text's headings, and what may not be as the typist meant. */
export function ReadingNotices({
  reading: { taken, warnings, newBols },
}: {
  readonly reading: TextReading;
}) {
  const bolList = newBols.slice(0, MAX_LISTED_COUNT).map(capitalizeWord).join(', ');
  const hiddenCount = warnings.length - MAX_WARNING_COUNT;
  return (
    <>
      {taken.length > 0 && (
        <Notice message={`The piece takes from the headings: ${taken.join(', ')}.`} />
      )}
      {warnings.slice(0, MAX_WARNING_COUNT).map((warning) => (
        <Notice key={warning} tone="warning" message={warning} />
      ))}
      {hiddenCount > 0 && (
        <AppText variant="caption">and {formatCount(hiddenCount, 'more warning')}</AppText>
      )}
      {newBols.length > 0 && (
        <Notice tone="warning" message={`${formatCount(newBols.length, 'new bol')}: ${bolList}`} />
      )}
    </>
  );
}

export function SkippedLines({ lines }: { readonly lines: readonly string[] }) {
  const hiddenCount = lines.length - MAX_LISTED_COUNT;
  return (
    <Field label={`Skipped · ${formatCount(lines.length, 'line')}`}>
      <View style={styles.quote}>
        {lines.slice(0, MAX_LISTED_COUNT).map((line, index) => (
          <AppText key={index} variant="detail" numberOfLines={1}>
            {line.slice(0, MAX_LINE_LENGTH)}
          </AppText>
        ))}
        {hiddenCount > 0 && (
          <AppText variant="caption">and {formatCount(hiddenCount, 'more line')}</AppText>
        )}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  quote: {
    gap: 2,
    paddingLeft: spacing.medium,
    borderLeftWidth: 2,
    borderLeftColor: colors.controlBorder,
  },
});
