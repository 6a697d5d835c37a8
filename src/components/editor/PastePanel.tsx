import { View } from 'react-native';
import { useStore } from 'zustand';
import { layout } from '../../constants/layout';
import { useEditor } from '../../contexts/EditorContext';
import { useRuntime } from '../../contexts/RuntimeContext';
import { pasteClipping } from '../../services/editor/commands/selection';
import { formatCount } from '../../utils/numbers';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { IconButton } from '../ui/IconButton';

/** Replaces the selection panel past the end of a part, where only pasting applies. */
export function PastePanel() {
  const editor = useEditor();
  const clipping = useStore(useRuntime().clipboard);
  const matraCount = clipping.cells.length;
  return (
    <View style={layout.row}>
      <AppText variant="detail" style={layout.fill}>
        {matraCount > 0
          ? `Add ${formatCount(matraCount, 'copied matra')} from the next sam`
          : 'Copy some matras to paste them here'}
      </AppText>
      <Button
        variant="secondary"
        label="Paste"
        disabled={matraCount === 0}
        onPress={() => editor.dispatch(pasteClipping(clipping))}
      />
      <IconButton
        icon="close"
        label="End selection"
        onPress={() => editor.updateView({ isPastePanelOpen: false })}
      />
    </View>
  );
}
