import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants/theme';
import { useEditor, useEditorState } from '../../contexts/EditorContext';
import type { EditorPlayback } from '../../hooks/useEditorPlayback';
import { useIsNarrow } from '../../hooks/useIsNarrow';
import { IconButton } from '../ui/IconButton';

interface EditorToolbarProps {
  readonly playback: EditorPlayback;
  /** The screen's own tools, between redo and play. */
  readonly children: ReactNode;
}

export function EditorToolbar({ playback, children }: EditorToolbarProps) {
  const editor = useEditor();
  const canUndo = useEditorState((state) => state.undoStack.length > 0);
  const canRedo = useEditorState((state) => state.redoStack.length > 0);
  const isNarrow = useIsNarrow();
  return (
    <View style={[styles.toolbar, isNarrow && styles.narrow]}>
      <IconButton
        variant="bare"
        icon="arrow-undo-outline"
        label="Undo"
        isRepeatable
        disabled={!canUndo}
        onPress={editor.undo}
      />
      <IconButton
        variant="bare"
        icon="arrow-redo-outline"
        label="Redo"
        isRepeatable
        disabled={!canRedo}
        onPress={editor.redo}
      />
      {children}
      <IconButton
        variant="accent"
        icon={playback.isPlaying ? 'stop' : 'play'}
        label={playback.isPlaying ? 'Stop' : 'Play'}
        testID="play"
        onPress={playback.togglePlayback}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  toolbar: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.medium,
    paddingRight: spacing.notation,
    paddingTop: spacing.small,
    paddingBottom: spacing.hair,
  },
  narrow: { paddingLeft: 0, paddingRight: spacing.medium },
});
