import { memo } from 'react';
import Svg, { Path } from 'react-native-svg';
import { colors } from '../../constants/theme';
import { traceArc, traceMark, type Row } from '../../music/notation';
import { getRowEngraving, type CellContent } from './rowContent';

const FilledPath = memo(Path);

interface RowShapesProps {
  readonly row: Row;
  readonly cells: readonly CellContent[];
}

/** Every line, mark and arc of a row in one Svg, with one path for each colour. */
export function RowShapes({ row, cells }: RowShapesProps) {
  const pathsByColor = new Map<string, string>();
  const addPath = (color: string, path: string) =>
    pathsByColor.set(color, (pathsByColor.get(color) ?? '') + path);

  for (const { x, matra } of row.columns) {
    addPath(matra.marker ? colors.vibhagLine : colors.matraLine, `M${x} 0h1v${row.height}h-1Z`);
  }
  for (const { groupArcs, meendArcs } of getRowEngraving(row)) {
    for (const arc of groupArcs) addPath(colors.secondaryText, traceArc(arc));
    for (const arc of meendArcs) addPath(colors.text, traceArc(arc));
  }
  for (const { glyph, color } of cells.flatMap((cell) => cell.glyphs)) {
    for (const mark of glyph.marks) addPath(color, traceMark(mark));
  }

  return (
    <Svg aria-hidden width={row.width} height={row.height}>
      {[...pathsByColor].map(([color, path]) => (
        <FilledPath key={color} d={path} fill={color} />
      ))}
    </Svg>
  );
}
