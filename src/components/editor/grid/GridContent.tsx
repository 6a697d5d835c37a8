import { useCallback, useEffect, useEffectEvent } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { colors, radii, spacing } from '../../../constants/theme';
import { useEditor, useEditorState } from '../../../contexts/EditorContext';
import { useRuntime } from '../../../contexts/RuntimeContext';
import type { Playhead } from '../../../hooks/usePlayback';
import { getRaag } from '../../../music/catalog';
import {
  addTicks,
  convertToTickRange,
  getCellRange,
  getMatraTick,
  getSectionTitle,
  TICKS_PER_MATRA,
  type CellAddress,
} from '../../../music/model';
import { findRow } from '../../../music/notation';
import type { TihaiMarks } from '../../../music/tihai';
import { isCursorPastPart } from '../../../services/editor/editorState';
import { getItemAt } from '../../../utils/arrays';
import { NotationRows } from '../../notation/NotationRows';
import { PlayheadBox } from '../../notation/PlayheadBox';
import { RangeBoxes } from '../../notation/RangeBoxes';
import type { GridScroll } from '../../notation/useGridScroll';
import { useFullNotationWidth, useNotationLayout } from '../../notation/useNotationLayout';
import { GRID_FOOTER_HEIGHT } from './GridFooter';
import { SECTION_HEADING_HEIGHT, SectionHeading } from './SectionHeading';
import { useDragSelection } from './useDragSelection';
import type { LongPressDrag } from './useLongPressDrag';

export interface GridProps {
  readonly playhead: Playhead;
  readonly marks?: TihaiMarks | null;
  readonly tihaiMarks?: readonly TihaiMarks[];
  /** Shows the section headings and the buttons that extend the piece. */
  readonly onPressSection?: (sectionIndex: number) => void;
}

interface GridContentProps extends GridProps {
  readonly scroll: GridScroll;
  readonly drag: LongPressDrag;
}

/** The rows near the viewport, with the cursor, the selection and the playhead. */
export function GridContent(props: GridContentProps) {
  const editor = useEditor();
  const { playhead, marks = null, onPressSection, scroll, drag } = props;
  const { composition, cursor, selection, zoom, isKeypadOpen } = useStore(editor.store);
  const { playHaptic } = useRuntime().services;
  const width = useFullNotationWidth();
  const headingHeight = onPressSection ? SECTION_HEADING_HEIGHT : spacing.small;
  const layout = useNotationLayout(composition.sections, { width, zoom, headingHeight });
  const rows = layout.rows.filter(scroll.isRowMounted);
  const sectionStartRows = rows.filter(({ isSectionStart }) => isSectionStart);
  const isPastPart = useEditorState(isCursorPastPart);
  const highlight = selection ?? getCellRange(cursor);
  const cursorTick = getMatraTick(cursor.matraIndex);
  // Past the end of a part there is no cell yet, so the cursor is a caret after the last one.
  const highlightRange =
    isPastPart && !selection
      ? { startTick: addTicks(cursorTick, -TICKS_PER_MATRA / 16), endTick: cursorTick }
      : convertToTickRange(highlight);

  useDragSelection(layout, scroll, drag);

  const pressCell = useCallback(
    (address: CellAddress) => {
      playHaptic('light');
      editor.moveCursor(address);
    },
    [editor, playHaptic],
  );

  function revealMatra(matraIndex: number): void {
    const placed = findRow(layout, matraIndex);
    if (!placed) return scroll.revealRange(layout.height, layout.height + GRID_FOOTER_HEIGHT);
    const { row, top } = placed;
    if (row.height <= scroll.viewportHeight) return scroll.revealRange(top, top + row.height);
    const layerTop = top + row.cellsTop + cursor.layerIndex * row.layerHeight;
    scroll.revealRange(layerTop, layerTop + row.layerHeight);
  }

  const revealCursor = useEffectEvent(() => {
    if (!drag.isDragging) revealMatra(cursor.matraIndex);
  });
  // A native ScrollView clamps to its old content until it has resized, hence contentHeight.
  useEffect(() => revealCursor(), [cursor, scroll.viewportHeight, scroll.contentHeight]);

  return (
    <View style={{ height: layout.height }}>
      <NotationRows
        rows={rows}
        options={layout.options}
        raag={getRaag(composition.raagId)}
        tihaiMarks={props.tihaiMarks ?? (marks ? [marks] : [])}
        onPressCell={pressCell}
      >
        <PlayheadBox layout={layout} playhead={playhead} onMatraChange={revealMatra} />
        {(selection !== null || isKeypadOpen) && (
          <RangeBoxes
            rows={rows}
            layerIndex={highlight.layerIndex}
            range={highlightRange}
            style={[styles.cursor, selection && styles.selection]}
          />
        )}
      </NotationRows>
      {onPressSection &&
        sectionStartRows.map(({ sectionIndex, top, row }) => (
          <SectionHeading
            key={sectionIndex}
            sectionIndex={sectionIndex}
            name={getSectionTitle(composition, sectionIndex)}
            taalId={row.taal.id}
            avartans={getItemAt(composition.sections, sectionIndex).avartans}
            rowTop={top}
            onPress={onPressSection}
          />
        ))}
    </View>
  );
}

const styles = StyleSheet.create({
  cursor: { borderRadius: radii.badge, borderWidth: 2, borderColor: colors.text },
  selection: { backgroundColor: colors.selection },
});
