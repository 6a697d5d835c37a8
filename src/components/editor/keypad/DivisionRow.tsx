import { memo } from 'react';
import { useEditor, useEditorState } from '../../../contexts/EditorContext';
import { DIVISIONS } from '../../../music/model';
import { setDivision } from '../../../services/editor/commands/keys';
import { getCursorDivision } from '../../../services/editor/editorState';
import { Segment, SegmentTrack } from '../../ui/Segment';
import { useKeyHeight } from './Key';

/** Eight divisions are wider than a SegmentedControl fits on a small phone. */
export const DivisionRow = memo(function DivisionRow() {
  const editor = useEditor();
  const currentDivision = useEditorState(getCursorDivision);
  const height = useKeyHeight();
  return (
    <SegmentTrack aria-label="Division: notes in a matra" style={{ height }}>
      {DIVISIONS.map((division) => (
        <Segment
          key={division}
          label={String(division)}
          isSelected={division === currentDivision}
          maxFontSizeMultiplier={1.3}
          testID={`division-${division}`}
          isRepeatable
          onPress={() => editor.dispatch(setDivision(division))}
        />
      ))}
    </SegmentTrack>
  );
});
