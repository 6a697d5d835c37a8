// Text buttons beside the dock's handle. They reach playback without making the dock taller.
import { StyleSheet, View } from 'react-native';
import { layout } from '../../constants/layout';
import { colors, spacing, TOUCH_TARGET } from '../../constants/theme';
import { useEditorState } from '../../contexts/EditorContext';
import type { EditorPlayback } from '../../hooks/useEditorPlayback';
import { AppText } from '../ui/AppText';
import { GRABBER_HEIGHT } from '../ui/Grabber';
import { Icon, type IconName } from '../ui/Icon';
import { Touchable, type TouchableProps } from '../ui/Touchable';

interface DockTabProps extends TouchableProps {
  readonly icon: IconName;
  readonly label: string;
}

function DockTab({ icon, label, ...props }: DockTabProps) {
  return (
    <Touchable {...props} style={styles.target}>
      <View style={styles.content}>
        <Icon name={icon} size={14} color={colors.accentText} />
        <AppText variant="caption" color={colors.secondaryText} maxFontSizeMultiplier={1.2}>
          {label}
        </AppText>
      </View>
    </Touchable>
  );
}

export function KeypadTabs({ playback }: { readonly playback: EditorPlayback }) {
  const tempoBpm = useEditorState((state) => state.composition.tempoBpm);
  const { isLooping } = playback.options;
  return (
    <View style={[layout.column, styles.row]}>
      {playback.isPlaying && (
        <DockTab
          icon="play"
          label="From cursor"
          aria-label="Play from cursor"
          onPress={playback.playFromCursor}
        />
      )}
      <View style={styles.spacer} />
      <DockTab
        icon={isLooping ? 'repeat' : 'options-outline'}
        label={`${tempoBpm} BPM`}
        aria-label={`Playback options: ${tempoBpm} BPM${isLooping ? ', looping' : ''}`}
        testID="playback-open"
        onPress={playback.openPanel}
      />
    </View>
  );
}

export function ClosePanelTab({ playback }: { readonly playback: EditorPlayback }) {
  const returnsToKeypad = useEditorState((state) => state.isKeypadOpen && !state.selection);
  return (
    <View style={[layout.column, styles.row]}>
      <DockTab
        icon={returnsToKeypad ? 'keypad-outline' : 'checkmark'}
        label={returnsToKeypad ? 'Keypad' : 'Done'}
        testID="playback-close"
        onPress={playback.closePanel}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  // Rendered just before the dock, it takes no space and overlaps the row of the dock's handle.
  row: {
    zIndex: 1,
    marginTop: GRABBER_HEIGHT - TOUCH_TARGET,
    marginBottom: -GRABBER_HEIGHT,
    paddingHorizontal: spacing.gutter,
    flexDirection: 'row',
    justifyContent: 'flex-end',
    pointerEvents: 'box-none',
  },
  spacer: { flex: 1, pointerEvents: 'none' },
  target: { height: TOUCH_TARGET, justifyContent: 'flex-end' },
  content: {
    height: GRABBER_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.hair,
  },
});
