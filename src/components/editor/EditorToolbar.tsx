import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants/theme';
import type { EditorPlayback } from '../../hooks/useEditorPlayback';
import { useIsNarrow } from '../../hooks/useIsNarrow';
import { IconButton } from '../ui/IconButton';
import { HistoryButtons } from './HistoryButtons';

interface EditorToolbarProps {
  readonly playback: EditorPlayback;
  /** The screen's own tools, between redo and play. */
  readonly children: ReactNode;
}

export function EditorToolbar({ playback, children }: EditorToolbarProps) {
  const isNarrow = useIsNarrow();
  return (
    <View style={[styles.toolbar, isNarrow && styles.narrow]}>
      <HistoryButtons />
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
