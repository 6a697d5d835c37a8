import { StyleSheet, View } from 'react-native';
import { useShallow } from 'zustand/react/shallow';
import { colors } from '../../../constants/theme';
import { useEditor, useEditorState } from '../../../contexts/EditorContext';
import { getAccent } from '../../../music/catalog';
import { getCellRange, getPartTitle, listParts } from '../../../music/model';
import { describeSwara } from '../../../music/units';
import { findMeendSource } from '../../../services/editor/commands/noteTools';
import {
  getCursorPart,
  isCursorPastPart,
  locateCursor,
  type EditorState,
} from '../../../services/editor/editorState';
import { AppText } from '../../ui/AppText';
import { Icon } from '../../ui/Icon';
import { Touchable } from '../../ui/Touchable';
import { useKeyHeight } from './Key';

/** "Taan 3 · tali", "Avartan 2 · sam" or "Sthayi · meend from Ma". */
function formatCaption(state: EditorState): string {
  const { composition } = state;
  const { taal, matraNumber, avartanNumber } = locateCursor(state);
  const hasSeveralParts = listParts(composition.sections).length > 1;
  const meendSource = state.isToolRowOpen && state.isCursorPlaced && findMeendSource(state);
  return [
    hasSeveralParts ? getPartTitle(composition, getCursorPart(state)) : `Avartan ${avartanNumber}`,
    meendSource ? `meend from ${describeSwara(meendSource)}` : getAccent(taal, matraNumber),
  ]
    .filter(Boolean)
    .join(' · ');
}

/** The cursor's position in the taal, as a button that starts a selection. */
export function CursorPosition() {
  const editor = useEditor();
  const { matraNumber, avartanNumber } = useEditorState(useShallow(locateCursor));
  const caption = useEditorState(formatCaption);
  const minHeight = useKeyHeight();

  function selectMatra(): void {
    const state = editor.store.getState();
    if (isCursorPastPart(state)) editor.updateView({ isPastePanelOpen: true });
    else editor.selectRange(getCellRange(state.cursor));
  }

  return (
    <Touchable
      aria-label={`Select from matra ${matraNumber} of avartan ${avartanNumber}`}
      onPress={selectMatra}
      style={[styles.position, { minHeight }]}
    >
      <View style={styles.title}>
        <AppText variant="strong" numberOfLines={1}>
          Matra {matraNumber}
        </AppText>
        <Icon name="scan-outline" size={14} color={colors.accentText} />
      </View>
      <AppText variant="caption" numberOfLines={1}>
        {caption}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  position: { flex: 1, minWidth: 88, justifyContent: 'center' },
  title: { flexDirection: 'row', alignItems: 'center', gap: 6 },
});
