import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import { applyAlpha, PHRASE_COLORS } from '../../constants/theme';
import type { Raag } from '../../music/catalog';
import type { CellAddress } from '../../music/model';
import { selectMarksInInterval, type PlacedRow, type Tint } from '../../music/notation';
import type { TihaiMarks } from '../../music/tihai';
import { convertBoxToStyle } from './boxStyle';
import { NotationRow } from './NotationRow';
import { getRowMarks, listRowTints } from './rowContent';

const PHRASE_STYLES = PHRASE_COLORS.map((color) => ({
  borderTopWidth: 2,
  borderTopColor: color,
  backgroundColor: applyAlpha(color, 0.14),
}));

const PhraseTint = memo(function PhraseTint({ phraseIndex, ...box }: Tint) {
  return <View testID="phrase-tint" style={[convertBoxToStyle(box), PHRASE_STYLES[phraseIndex]]} />;
});

interface NotationRowsProps {
  readonly rows: readonly PlacedRow[];
  readonly raag: Raag;
  readonly tihaiMarks?: readonly TihaiMarks[];
  readonly onPressCell?: (address: CellAddress) => void;
  /** Drawn above the phrase tints and below the notes. */
  readonly children?: ReactNode;
}

/** Relative to the section, so a row stays mounted when an earlier part grows. */
function getRowKey({ sectionIndex, sectionStartIndex, startIndex }: PlacedRow): string {
  return `${sectionIndex}-${startIndex - sectionStartIndex}`;
}

export function NotationRows(props: NotationRowsProps) {
  const { rows, raag, onPressCell, children } = props;
  const tihaiMarks = selectMarksInInterval(props.tihaiMarks ?? [], {
    startIndex: rows[0]?.startIndex ?? 0,
    endIndex: rows.at(-1)?.endIndex ?? 0,
  });
  return (
    <>
      {rows.flatMap((placed) =>
        listRowTints(placed, tihaiMarks).map((tint, index) => (
          <PhraseTint key={`${getRowKey(placed)}-${index}`} {...tint} y={placed.top + tint.y} />
        )),
      )}
      {children}
      {rows.map((placed) => (
        <View
          key={getRowKey(placed)}
          // Otherwise the phone flattens this View, and moving a row moves each of its children.
          collapsable={false}
          style={convertBoxToStyle({ ...placed.row, x: 0, y: placed.top })}
        >
          <NotationRow
            row={placed.row}
            startIndex={placed.startIndex}
            raag={raag}
            marks={getRowMarks(placed, tihaiMarks)}
            onPressCell={onPressCell}
          />
        </View>
      ))}
    </>
  );
}
