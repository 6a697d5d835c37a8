import { View, type StyleProp, type ViewStyle } from 'react-native';
import type { GridRange } from '../../music/model';
import { findRangeBox, type PlacedRow } from '../../music/notation';
import { convertBoxToStyle } from './Glyph';

interface RangeBoxesProps {
  readonly rows: readonly PlacedRow[];
  readonly layerIndex: number;
  readonly range: GridRange;
  readonly style: StyleProp<ViewStyle>;
}

/** One box for each row that a range covers. */
export function RangeBoxes({ rows, layerIndex, range, style }: RangeBoxesProps) {
  return rows.map(({ row, top }) => {
    const box = findRangeBox(row, layerIndex, range);
    return (
      box && (
        <View key={row.startIndex} style={[convertBoxToStyle({ ...box, y: top + box.y }), style]} />
      )
    );
  });
}
