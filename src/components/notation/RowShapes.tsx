import { memo } from 'react';
import Svg, { Path, Text as SvgText } from 'react-native-svg';
import { fonts } from '../../constants/fonts';
import { colors } from '../../constants/theme';
import { measureText, roundCoordinate, traceArc, traceMark, type Row } from '../../music/notation';
import { getRowEngraving, type CellContent } from './rowContent';

const NUMBER_FONT_SIZE = 10;
const NUMBER_INDENT = 5;

const FilledPath = memo(Path);
const MatraNumbers = memo(SvgText);

/** The x of every digit of the matra numbers, so that one text element draws them all. */
function listDigitPositions({ columns }: Row, fontSize: number): number[] {
  return columns.flatMap(({ x, matra }) => {
    const digits = String(matra.matraNumber);
    return [...digits].map((_, index) =>
      roundCoordinate(x + NUMBER_INDENT + fontSize * measureText(digits.slice(0, index))),
    );
  });
}

interface RowShapesProps {
  readonly row: Row;
  readonly cells: readonly CellContent[];
}

/** Every line, mark, arc and matra number of a row in one Svg, with one path for each colour. */
export function RowShapes({ row, cells }: RowShapesProps) {
  const numberFontSize = NUMBER_FONT_SIZE * row.style.scale;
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
      <MatraNumbers
        x={listDigitPositions(row, numberFontSize).join(' ')}
        y={numberFontSize}
        fontFamily={fonts.regular}
        fontSize={numberFontSize}
        fill={colors.quietText}
      >
        {row.columns.map(({ matra }) => matra.matraNumber).join('')}
      </MatraNumbers>
      {[...pathsByColor].map(([color, path]) => (
        <FilledPath key={color} d={path} fill={color} />
      ))}
    </Svg>
  );
}
