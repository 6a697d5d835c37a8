import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { layout } from '../../../constants/layout';
import { spacing } from '../../../constants/theme';
import { useEditor, useEditorState } from '../../../contexts/EditorContext';
import { useTapShieldOnMount } from '../../../contexts/TapShieldContext';
import { useIsNarrow } from '../../../hooks/useIsNarrow';
import { useIsPhoneLandscape } from '../../../hooks/useIsPhoneLandscape';
import { useIsShort } from '../../../hooks/useIsShort';
import { NOTATION_KINDS } from '../../../music/text';
import { getCursorDivision } from '../../../services/editor/editorState';
import { SegmentedControl } from '../../ui/SegmentedControl';
import { CursorPosition } from './CursorPosition';
import { DivisionRow } from './DivisionRow';
import { KEY_GAP } from './Key';
import { Keypad, type KeypadSheetName } from './Keypad';
import { ToolRow } from './ToolRow';
import { UnitSlots } from './UnitSlots';

interface CellEditorProps {
  readonly onOpenSheet: (name: KeypadSheetName) => void;
  /** Replaces the cursor's position and its matra's units, for a caller that shows those itself. */
  readonly tools?: ReactNode;
}

/** The units, division and keypad for the matra at the cursor. */
export const CellEditor = memo(function CellEditor({ onOpenSheet, tools }: CellEditorProps) {
  const editor = useEditor();

  useTapShieldOnMount();
  const isNarrow = useIsNarrow();
  const isShort = useIsShort();
  const isLandscape = useIsPhoneLandscape();
  const isToolRowOpen = useEditorState((state) => state.isToolRowOpen);
  const division = useEditorState(getCursorDivision);
  const allowsBols = useEditorState((state) => state.composition.type === 'tihai');
  const kind = useEditorState((state) => state.keypadKind);
  const maxInlineSlotCount = (isNarrow ? 1 : 2) + (allowsBols ? 0 : 2);
  const hasInlineSlots = isShort || division <= maxInlineSlotCount;
  const optionRow = isToolRowOpen ? <ToolRow /> : <DivisionRow />;

  return (
    <View style={{ gap: isShort ? KEY_GAP : spacing.small }}>
      <View style={[layout.row, styles.header]}>
        {tools ?? <CursorPosition />}
        {!tools && hasInlineSlots && <UnitSlots />}
        {isLandscape && <View style={styles.inlineOptionRow}>{optionRow}</View>}
        {allowsBols && (
          <SegmentedControl
            label="Keypad"
            isCompact
            options={NOTATION_KINDS}
            value={kind}
            onChange={(keypadKind) => editor.updateView({ keypadKind, isKanPending: false })}
          />
        )}
      </View>
      {!tools && !hasInlineSlots && <UnitSlots fillsRow />}
      {!isLandscape && optionRow}
      <Keypad kind={kind} onOpenSheet={onOpenSheet} />
    </View>
  );
});

const styles = StyleSheet.create({
  header: { justifyContent: 'space-between' },
  // A fixed width keeps the division keys still while the number of slots changes.
  inlineOptionRow: { width: '48%' },
});
