import { StyleSheet, View } from 'react-native';
import { colors, radii } from '../../../constants/theme';
import type { MatraRange } from '../../../music/model';
import { findRangeBox, type PlacedRow } from '../../../music/notation';
import { convertBoxToStyle } from '../../notation/boxStyle';

interface CursorBoxesProps {
  readonly rows: readonly PlacedRow[];
  readonly range: MatraRange;
  readonly isSelection: boolean;
}

/** Outlines the cursor's cell or the selection, with one box for each row. */
export function CursorBoxes({ rows, range, isSelection }: CursorBoxesProps) {
  return rows
    .flatMap((row) => findRangeBox(row, range) ?? [])
    .map((box, index) => (
      <View
        key={index}
        style={[styles.cursor, isSelection && styles.selection, convertBoxToStyle(box)]}
      />
    ));
}

const styles = StyleSheet.create({
  cursor: { borderRadius: radii.badge, borderWidth: 2, borderColor: colors.text },
  selection: { backgroundColor: colors.selection },
});
