import { View, type StyleProp, type ViewStyle } from 'react-native';
import { findRangeBox } from '../../music/notation/geometry';
import type { PlacedRow } from '../../music/notation/layout';
import type { TickRange } from '../../music/time';
import { convertBoxToStyle } from './Glyph';

interface RangeBoxesProps {
  readonly rows: readonly PlacedRow[];
  readonly layerIndex: number;
  /** In grid ticks. */
  readonly range: TickRange;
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
