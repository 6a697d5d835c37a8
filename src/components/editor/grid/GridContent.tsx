import { use, useCallback } from 'react';
import { View } from 'react-native';
import { spacing } from '../../../constants/theme';
import { useEditor, useEditorState } from '../../../contexts/EditorContext';
import { LiveVerdictContext } from '../../../contexts/LiveVerdictContext';
import { useRuntime } from '../../../contexts/RuntimeContext';
import type { Playhead } from '../../../hooks/usePlayback';
import { getRaag } from '../../../music/catalog';
import { getCellRange, getSectionTitle, type CellAddress } from '../../../music/model';
import { listShownRanges } from '../../../music/notation';
import { getItemAt } from '../../../utils/arrays';
import { NotationRows } from '../../notation/NotationRows';
import { PlayheadBox } from '../../notation/PlayheadBox';
import type { GridScroll } from '../../notation/useGridScroll';
import { useFullNotationWidth, useNotationLayout } from '../../notation/useNotationLayout';
import { CursorBoxes } from './CursorBoxes';
import { PartControls } from './PartControls';
import { SECTION_HEADING_HEIGHT, SectionHeading } from './SectionHeading';
import { useCursorScroll } from './useCursorScroll';
import { useDragSelection } from './useDragSelection';
import type { LongPressDrag } from './useLongPressDrag';
import { useRowFolding } from './useRowFolding';

export interface GridProps {
  readonly playhead: Playhead;
  /** Whether the grid scrolls to the sounding matra. Defaults to true. */
  readonly followsPlayhead?: boolean;
  /** Shows the section headings and the buttons that extend the piece, and folds blank rows. */
  readonly onPressSection?: (sectionIndex: number) => void;
}

interface GridContentProps extends GridProps {
  readonly scroll: GridScroll;
  readonly drag: LongPressDrag;
}

/** The rows near the viewport, with the cursor, the selection and the playhead. */
export function GridContent(props: GridContentProps) {
  const { playhead, followsPlayhead = true, onPressSection, scroll, drag } = props;
  const editor = useEditor();
  const composition = useEditorState((state) => state.composition);
  const cursor = useEditorState((state) => state.cursor);
  const selection = useEditorState((state) => state.selection);
  const zoom = useEditorState((state) => state.zoom);
  const isKeypadOpen = useEditorState((state) => state.isKeypadOpen);
  const { marks, partVerdicts } = use(LiveVerdictContext);
  const { playHaptic } = useRuntime().services;
  const { retainedRanges, setPartFolded } = useRowFolding();

  const { sections } = composition;
  const headingHeight = onPressSection ? SECTION_HEADING_HEIGHT : spacing.small;
  const layout = useNotationLayout(sections, {
    width: useFullNotationWidth(),
    zoom,
    headingHeight,
    window: scroll.layoutWindow,
    shownRanges: onPressSection && listShownRanges({ sections, cursor }, retainedRanges),
  });
  const rows = layout.rows.filter(scroll.isRowMounted);
  const sectionStartRows = rows.filter(({ isSectionStart }) => isSectionStart);
  const mountedParts = layout.parts.filter((part) => part.rows.some(scroll.isRowMounted));

  useDragSelection(layout, scroll, drag);
  const { revealMatra, holdScrollPosition } = useCursorScroll(layout, scroll, drag.isDragging);

  const pressCell = useCallback(
    (address: CellAddress) => {
      playHaptic('light');
      editor.moveCursor(address);
    },
    [editor, playHaptic],
  );

  const changeFold = useCallback(
    (partIndex: number, isFolded: boolean) => {
      holdScrollPosition();
      setPartFolded(partIndex, isFolded);
    },
    [holdScrollPosition, setPartFolded],
  );

  return (
    <View style={{ height: layout.height }}>
      <NotationRows
        rows={rows}
        raag={getRaag(composition.raagId)}
        tihaiMarks={marks}
        onPressCell={pressCell}
      >
        <PlayheadBox
          layout={layout}
          playhead={playhead}
          onMatraChange={followsPlayhead ? revealMatra : undefined}
        />
        {(selection !== null || isKeypadOpen) && (
          <CursorBoxes
            // A cursor past its part's end has the matra index of the next part's sam.
            rows={selection ? rows : getItemAt(layout.parts, cursor.partIndex).rows}
            range={selection ?? getCellRange(cursor)}
            isSelection={selection !== null}
          />
        )}
      </NotationRows>
      {onPressSection && (
        <>
          {sectionStartRows.map(({ sectionIndex, top }) => (
            <SectionHeading
              key={sectionIndex}
              sectionIndex={sectionIndex}
              name={getSectionTitle(composition, sectionIndex)}
              taalId={getItemAt(sections, sectionIndex).taalId}
              avartans={getItemAt(sections, sectionIndex).avartans}
              rowTop={top}
              verdict={partVerdicts.get(sectionIndex)}
              onPress={onPressSection}
            />
          ))}
          {mountedParts.map((placed) => (
            <PartControls
              key={placed.part.partIndex}
              {...placed}
              composition={composition}
              cursor={cursor}
              onFoldChange={changeFold}
            />
          ))}
        </>
      )}
    </View>
  );
}
