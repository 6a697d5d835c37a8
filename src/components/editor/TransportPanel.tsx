import { View } from 'react-native';
import { layout } from '../../constants/layout';
import type { EditorPlayback } from '../../hooks/useEditorPlayback';
import { AccompanimentChips, TonicStepper } from '../fields/SettingControls';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { Chip } from '../ui/Chip';

/** Replaces the keypad while the piece plays. Each change restarts the sound. */
export function TransportPanel({ playback }: { readonly playback: EditorPlayback }) {
  return (
    <>
      <View style={layout.row}>
        <AppText variant="strong" style={layout.fill}>
          Playing
        </AppText>
        <Chip
          role="switch"
          label="Loop"
          isSelected={playback.isLooping}
          onPress={() => playback.updateOptions({ isLooping: !playback.isLooping })}
        />
        <Button
          variant="secondary"
          icon="play"
          label="From cursor"
          aria-label="Play from cursor"
          onPress={playback.playFromCursor}
        />
      </View>
      <AccompanimentChips onChanged={playback.restart} />
      <TonicStepper onChanged={playback.restart} />
    </>
  );
}
