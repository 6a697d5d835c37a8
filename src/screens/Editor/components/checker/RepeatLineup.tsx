import { memo, useMemo, useState } from 'react';
import { FlatList, StyleSheet, useWindowDimensions, View } from 'react-native';
import { UnitGlyph } from '../../../../components/notation/UnitLine';
import { AppText } from '../../../../components/ui/AppText';
import { layout } from '../../../../constants/layout';
import { applyAlpha, colors, PHRASE_COLORS, radii, spacing } from '../../../../constants/theme';
import { lineUpRepeats, type LineupCell, type Tihai } from '../../../../music/tihai';

const CELL_GAP = 4;
const ROW_HEIGHT = 32;
const FONT_SIZE = 14;
const SWARA_WIDTH = 34;
const LETTER_WIDTH = 8;
const CONTEXT_COLUMN_COUNT = 3;
/** Fewer columns would have to shrink by more than their padding. */
const MIN_FITTED_COLUMN_COUNT = 4;
const MAX_FONT_SCALE = 1.3;

type Column = readonly (LineupCell | null)[];

function measureCell(cell: LineupCell | null): number {
  const letterCount = cell?.unit.kind === 'bol' ? cell.unit.value.length : 0;
  return Math.max(SWARA_WIDTH, (letterCount + 1) * LETTER_WIDTH);
}

/** When the columns overflow, the last in view is cut in half, which shows that there are more. */
function fitColumnWidth(preferredWidth: number, columnCount: number, listWidth: number): number {
  const fittingCount = Math.floor(listWidth / preferredWidth);
  if (fittingCount < MIN_FITTED_COLUMN_COUNT || columnCount <= fittingCount) return preferredWidth;
  return listWidth / (fittingCount + 0.5);
}

function LineupColumn({ column, width }: { readonly column: Column; readonly width: number }) {
  return (
    <View style={[styles.rows, styles.column, { width }]}>
      {PHRASE_COLORS.map((color, repeatIndex) => {
        const cell = column[repeatIndex];
        const isSlip = cell?.state !== 'agrees';
        return (
          <View
            key={color}
            style={[
              layout.center,
              styles.cell,
              cell && (isSlip ? styles.slip : { backgroundColor: applyAlpha(color, 0.16) }),
              cell?.state === 'missing' && styles.missing,
            ]}
          >
            {cell && (
              <UnitGlyph
                unit={cell.unit}
                fontSize={FONT_SIZE}
                color={isSlip ? colors.failText : colors.text}
              />
            )}
          </View>
        );
      })}
    </View>
  );
}

/** The three repeats one above another, opened at their first difference. */
export const RepeatLineup = memo(function RepeatLineup({ tihai }: { readonly tihai: Tihai }) {
  const { starts, columns } = useMemo(() => lineUpRepeats(tihai), [tihai]);
  const fontScale = Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE);
  const [listWidth, setListWidth] = useState(0);
  const preferredWidth =
    CELL_GAP +
    fontScale * columns.flat().reduce((width, cell) => Math.max(width, measureCell(cell)), 0);
  const columnWidth = fitColumnWidth(preferredWidth, columns.length, listWidth);
  const slipIndex = columns.findIndex((column) =>
    column.some((cell) => cell && cell.state !== 'agrees'),
  );
  const firstShownIndex = Math.max(0, slipIndex - CONTEXT_COLUMN_COUNT);
  return (
    <View style={[layout.card, styles.card]}>
      <View style={styles.rows}>
        {starts.map((start, repeatIndex) => (
          <View key={repeatIndex} style={[layout.row, styles.cell]}>
            <AppText
              variant="strong"
              color={PHRASE_COLORS[repeatIndex]}
              maxFontSizeMultiplier={MAX_FONT_SCALE}
            >
              {repeatIndex + 1}
            </AppText>
            <AppText variant="caption" maxFontSizeMultiplier={MAX_FONT_SCALE}>
              from {start}
            </AppText>
          </View>
        ))}
      </View>
      <View
        style={layout.fill}
        onLayout={({ nativeEvent }) => setListWidth(nativeEvent.layout.width)}
      >
        {listWidth > 0 && (
          <FlatList
            // A FlatList reads its initial index only when it mounts.
            key={`${tihai.partIndex} ${firstShownIndex}`}
            horizontal
            tabIndex={0}
            data={columns}
            initialScrollIndex={firstShownIndex}
            windowSize={5}
            getItemLayout={(_, index) => ({
              index,
              length: columnWidth,
              offset: index * columnWidth,
            })}
            renderItem={({ item }) => <LineupColumn column={item} width={columnWidth} />}
          />
        )}
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    gap: spacing.medium,
    padding: 10,
    borderColor: colors.accentHairline,
  },
  rows: { gap: CELL_GAP },
  column: { paddingRight: CELL_GAP },
  cell: { height: ROW_HEIGHT, borderRadius: radii.badge },
  slip: { borderWidth: 1.5, borderColor: colors.fail },
  missing: { borderStyle: 'dashed' },
});
