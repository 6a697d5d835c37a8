import { useCallback, useEffect, useEffectEvent } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { colors, radii, spacing } from '../../../constants/theme';
import { useRuntime } from '../../../contexts/RuntimeContext';
import type { Playhead } from '../../../hooks/usePlayback';
import { getRaag } from '../../../music/catalog';
import {
  convertToTickRange,
  getCellRange,
  getSectionTitle,
  type CellAddress,
} from '../../../music/model';
import { findRow } from '../../../music/notation';
import type { TihaiMarks } from '../../../music/tihai';
import type { Editor } from '../../../services/editor/editorStore';
import { getItemAt } from '../../../utils/arrays';
import { NotationRows } from '../../notation/NotationRows';
import { PlayheadBox } from '../../notation/PlayheadBox';
import { RangeBoxes } from '../../notation/RangeBoxes';
import { useNotationLayout } from '../../notation/useNotationLayout';
import { GRID_FOOTER_HEIGHT } from './GridFooter';
import { SECTION_HEADING_HEIGHT, SectionHeading } from './SectionHeading';
import { useDragSelection } from './useDragSelection';
import type { GridScroll } from './useGridScroll';
import type { LongPressDrag } from './useLongPressDrag';

export interface GridProps {
  readonly editor: Editor;
  readonly playhead: Playhead;
  readonly marks?: TihaiMarks | null;
  readonly isReadOnly?: boolean;
  /** Shows the section headings and the buttons that extend the piece. */
  readonly onPressSection?: (sectionIndex: number) => void;
}

interface GridContentProps extends GridProps {
  readonly scroll: GridScroll;
  readonly drag: LongPressDrag;
}

/** The rows near the viewport, with the cursor, the selection and the playhead. */
export function GridContent(props: GridContentProps) {
  const { editor, playhead, marks = null, isReadOnly, onPressSection, scroll, drag } = props;
  const { composition, cursor, selection, zoom, isKeypadOpen } = useStore(editor.store);
  const { playHaptic } = useRuntime().services;
  const insets = useSafeAreaInsets();
  const width = useWindowDimensions().width - insets.left - insets.right - 2 * spacing.notation;
  const headingHeight = onPressSection ? SECTION_HEADING_HEIGHT : spacing.small;
  const layout = useNotationLayout(composition.sections, { width, zoom, headingHeight });
  const rows = layout.rows.filter(
    ({ row, top }) => top + row.height > scroll.mountedTop && top < scroll.mountedBottom,
  );
  const sectionStartRows = rows.filter(({ isSectionStart }) => isSectionStart);
  const highlight = selection ?? getCellRange(cursor);

  useDragSelection(editor, layout, scroll, drag);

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
        marks={marks}
        onPressCell={isReadOnly ? undefined : pressCell}
      >
        <PlayheadBox layout={layout} playhead={playhead} onMatraChange={revealMatra} />
        {(selection !== null || isKeypadOpen) && (
          <RangeBoxes
            rows={rows}
            layerIndex={highlight.layerIndex}
            range={convertToTickRange(highlight)}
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
