import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { layout } from '../../../constants/layout';
import { colors, spacing, TOUCH_TARGET } from '../../../constants/theme';
import { useOverlays } from '../../../contexts/OverlayContext';
import { useIsNarrow } from '../../../hooks/useIsNarrow';
import { getAccent } from '../../../music/catalog';
import { DIVISIONS, getCellRange, locateMatra, type Division } from '../../../music/model';
import { describeUnit } from '../../../music/notation';
import { NOTATION_KINDS } from '../../../music/text';
import { getCursorDivision, type Editor } from '../../../services/editor/editorStore';
import { listUnitsDroppedByDivision, setDivision } from '../../../services/editor/keyEntry';
import { AppText } from '../../ui/AppText';
import { Icon } from '../../ui/Icon';
import { SegmentedControl } from '../../ui/SegmentedControl';
import { Touchable } from '../../ui/Touchable';
import { Keypad, type KeypadSheetName } from './Keypad';
import { UnitSlots } from './UnitSlots';

interface CellEditorProps {
  readonly editor: Editor;
  readonly onOpenSheet: (name: KeypadSheetName) => void;
  /** Shows the cursor's position in the taal, as a button that starts a selection. */
  readonly showsPosition?: boolean;
}

function CursorPosition({ editor }: { readonly editor: Editor }) {
  const { taal, matraNumber, avartanNumber } = useStore(
    editor.store,
    useShallow(({ composition, cursor }) => locateMatra(composition.sections, cursor.matraIndex)),
  );

  const selectMatra = () => editor.selectRange(getCellRange(editor.store.getState().cursor));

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
  editor,
  onOpenSheet,
  showsPosition,
}: CellEditorProps) {
  const { showDialog } = useOverlays();
  const isNarrow = useIsNarrow();
  const division = useStore(editor.store, getCursorDivision);
  const allowsBols = useStore(editor.store, (state) => state.composition.type === 'tihai');
  const kind = useStore(editor.store, (state) => state.keypadKind);
  const maxInlineSlotCount = (isNarrow ? 1 : 2) + (allowsBols ? 0 : 2);
  const hasInlineSlots = !showsPosition || division <= maxInlineSlotCount;

  function changeDivision(nextDivision: Division): void {
    const droppedUnits = listUnitsDroppedByDivision(editor, nextDivision);
    if (droppedUnits.length === 0) return setDivision(editor, nextDivision);
    showDialog({
      title: 'Remove notes?',
      message: `A division of ${nextDivision} leaves no room for ${droppedUnits.map(describeUnit).join(', ')}.`,
      actions: [
        { label: 'Remove', isDestructive: true, onPress: () => setDivision(editor, nextDivision) },
      ],
    });
  }

  return (
    <>
      <View style={[layout.row, styles.header]}>
        {showsPosition && <CursorPosition editor={editor} />}
        {hasInlineSlots && <UnitSlots editor={editor} />}
        {allowsBols && (
          <SegmentedControl
            label="Keypad"
            isCompact
            options={NOTATION_KINDS}
            value={kind}
            onChange={editor.setKeypadKind}
          />
        )}
      </View>
      {!hasInlineSlots && <UnitSlots editor={editor} fillsRow />}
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
          onChange={changeDivision}
          testIDPrefix="division"
          style={layout.fill}
        />
      </View>
      <Keypad editor={editor} kind={kind} onOpenSheet={onOpenSheet} />
    </>
  );
});

const styles = StyleSheet.create({
  header: { justifyContent: 'space-between' },
  position: { flex: 1, minWidth: 88, minHeight: TOUCH_TARGET, justifyContent: 'center' },
  positionTitle: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  divisionLabel: { marginRight: spacing.hair },
});
