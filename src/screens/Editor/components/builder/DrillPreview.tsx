import { memo, useDeferredValue } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../../components/ui/AppText';
import { layout } from '../../../../constants/layout';
import { colors, spacing } from '../../../../constants/theme';
import type { BuildRequest, DrillSheet } from '../../../../music/tihai';
import { describeGaps, listPhraseChanges } from './describeWay';
import { PhraseLine } from './PhraseCard';

const FIRST_PAINT_LINE_COUNT = 8;

interface DrillPreviewProps {
  readonly request: BuildRequest;
  readonly drill: DrillSheet;
}

/** Each line's starting matra, phrase and gap. */
export const DrillPreview = memo(function DrillPreview({ request, drill }: DrillPreviewProps) {
  const shownCount = useDeferredValue(drill.lines.length, FIRST_PAINT_LINE_COUNT);
  return (
    <View role="list">
      {drill.lines.slice(0, shownCount).map(({ way }, index) => (
        <View key={index} role="listitem" style={[layout.row, styles.line]}>
          <AppText variant="strong" color={colors.accentText} style={styles.matraNumber}>
            {index + 1}
          </AppText>
          <View style={styles.summary}>
            <PhraseLine phrase={way.phrase} />
            <AppText variant="caption">
              {[...listPhraseChanges(way), describeGaps(request, way)].join(', ')}
            </AppText>
          </View>
        </View>
      ))}
    </View>
  );
});

const styles = StyleSheet.create({
  line: { paddingVertical: spacing.hair, borderTopWidth: 1, borderTopColor: colors.cardBorder },
  matraNumber: { minWidth: 24 },
  summary: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.small,
  },
});
