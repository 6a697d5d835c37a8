import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useShallow } from 'zustand/react/shallow';
import { layout } from '../../../constants/layout';
import { colors, spacing, TOUCH_TARGET } from '../../../constants/theme';
import { useEditor, useEditorState } from '../../../contexts/EditorContext';
import { useTapShieldOnMount } from '../../../contexts/TapShieldContext';
import { useIsNarrow } from '../../../hooks/useIsNarrow';
import { getAccent } from '../../../music/catalog';
import { DIVISIONS, getCellRange } from '../../../music/model';
import { NOTATION_KINDS } from '../../../music/text';
import { setDivision } from '../../../services/editor/commands/keys';
import {
  getCursorDivision,
  isCursorPastPart,
  locateCursor,
} from '../../../services/editor/editorState';
import { AppText } from '../../ui/AppText';
import { Icon } from '../../ui/Icon';
import { SegmentedControl } from '../../ui/SegmentedControl';
import { Touchable } from '../../ui/Touchable';
import { Keypad, type KeypadSheetName } from './Keypad';
import { UnitSlots } from './UnitSlots';

interface CellEditorProps {
  readonly onOpenSheet: (name: KeypadSheetName) => void;
  /** Shows the cursor's position in the taal, as a button that starts a selection. */
  readonly showsPosition?: boolean;
}

function CursorPosition() {
  const editor = useEditor();
  const { taal, matraNumber, avartanNumber } = useEditorState(useShallow(locateCursor));

  function selectMatra(): void {
    const state = editor.store.getState();
    if (isCursorPastPart(state)) editor.updateView({ isPastePanelOpen: true });
    else editor.selectRange(getCellRange(state.cursor));
  }

  return (
    <Touchable
      aria-label={`Select from matra ${matraNumber} of avartan ${avartanNumber}`}
      onPress={selectMatra}
      style={styles.position}
    >
      <View style={styles.positionTitle}>
        <AppText variant="strong">Matra {matraNumber}</AppText>
        <Icon name="scan-outline" size={14} color={colors.accentText} />
      </View>
      <AppText variant="caption" numberOfLines={1}>
        {[`Avartan ${avartanNumber}`, getAccent(taal, matraNumber)].filter(Boolean).join(' · ')}
      </AppText>
    </Touchable>
  );
}

/** The units, division and keypad for the matra at the cursor. */
export const CellEditor = memo(function CellEditor({
  onOpenSheet,
  showsPosition,
}: CellEditorProps) {
  const editor = useEditor();

  useTapShieldOnMount();
  const isNarrow = useIsNarrow();
  const division = useEditorState(getCursorDivision);
  const allowsBols = useEditorState((state) => state.composition.type === 'tihai');
  const kind = useEditorState((state) => state.keypadKind);
  const maxInlineSlotCount = (isNarrow ? 1 : 2) + (allowsBols ? 0 : 2);
  const hasInlineSlots = !showsPosition || division <= maxInlineSlotCount;

  return (
    <>
      <View style={[layout.row, styles.header]}>
        {showsPosition && <CursorPosition />}
        {hasInlineSlots && <UnitSlots />}
        {allowsBols && (
          <SegmentedControl
            label="Keypad"
            isCompact
            options={NOTATION_KINDS}
            value={kind}
            onChange={(keypadKind) => editor.updateView({ keypadKind })}
          />
        )}
      </View>
      {!hasInlineSlots && <UnitSlots fillsRow />}
      <View style={layout.row}>
        {!isNarrow && (
          <AppText variant="label" style={styles.divisionLabel}>
            Division
          </AppText>
        )}
        <SegmentedControl
          label="Division"
          options={DIVISIONS}
          value={division}
          onChange={(value) => editor.dispatch(setDivision(value))}
          testIDPrefix="division"
          style={layout.fill}
        />
      </View>
      <Keypad kind={kind} onOpenSheet={onOpenSheet} />
    </>
  );
});

const styles = StyleSheet.create({
  header: { justifyContent: 'space-between' },
  position: { flex: 1, minWidth: 88, minHeight: TOUCH_TARGET, justifyContent: 'center' },
  positionTitle: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  divisionLabel: { marginRight: spacing.hair },
});
