import { StyleSheet, View } from 'react-native';
import { layout } from '../../constants/layout';
import { spacing } from '../../constants/theme';
import { useEditor, useEditorState } from '../../contexts/EditorContext';
import type { EditorPlayback } from '../../hooks/useEditorPlayback';
import { useIsShort } from '../../hooks/useIsShort';
import { listParts } from '../../music/model';
import { hasGat } from '../../music/sound';
import { changeDetails } from '../../services/editor/commands/details';
import { describeScope } from '../../services/playback/transport';
import { AccompanimentSwitches, TonicStepper } from '../fields/SettingControls';
import { TempoSlider } from '../fields/TempoField';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { Chip } from '../ui/Chip';
import { LiveRegion } from '../ui/LiveRegion';
import { ScrollRow } from '../ui/ScrollRow';
import { SegmentedControl } from '../ui/SegmentedControl';

interface TransportProps {
  readonly playback: EditorPlayback;
}

const SCOPE_LABELS = { selection: 'Selection', part: 'This part', all: 'All' };

/** The range that is sounding, or else the one that Play would sound. */
function usePlayedRange({ isPlaying, options }: EditorPlayback) {
  const selection = useEditorState((state) => state.selection);
  return isPlaying ? options.range : selection;
}

/** Absent where there is no choice: one part and no selection. */
function ScopeRow({ playback }: TransportProps) {
  const editor = useEditor();
  const sections = useEditorState((state) => state.composition.sections);
  const range = usePlayedRange(playback);
  const { options, updateOptions } = playback;
  if (!range && listParts(sections).length === 1) return null;

  function changeScope(scope: keyof typeof SCOPE_LABELS): void {
    if (scope === 'selection') return;
    editor.selectRange(null);
    updateOptions({ isPartOnly: scope === 'part', range: null });
  }

  const narrowScope = range ? 'selection' : 'part';
  return (
    <View style={layout.row}>
      <SegmentedControl
        label="What to play"
        options={[narrowScope, 'all']}
        optionLabels={SCOPE_LABELS}
        value={range || options.isPartOnly ? narrowScope : 'all'}
        onChange={changeScope}
        style={layout.fill}
      />
      {hasGat(sections) && (
        <Chip
          role="switch"
          label="With the gat"
          isSelected={options.isWithGat}
          onPress={() => updateOptions({ isWithGat: !options.isWithGat })}
        />
      )}
    </View>
  );
}

/** The playback options. A change takes effect in place while the piece plays. */
export function TransportPanel({ playback }: TransportProps) {
  const editor = useEditor();
  const { options, updateOptions } = playback;
  const range = usePlayedRange(playback);
  const tempoBpm = useEditorState((state) => state.composition.tempoBpm);
  const scopeText = useEditorState((state) => describeScope(state, { ...options, range }));
  const isShort = useIsShort();

  /** A panel in use must not give way to the keypad when the sound ends. Claims no touch. */
  function keepPanelOpen(): boolean {
    playback.openPanel();
    return false;
  }

  return (
    <View
      onStartShouldSetResponderCapture={keepPanelOpen}
      style={isShort ? styles.short : layout.stack}
    >
      <View style={layout.row}>
        <LiveRegion message={`${tempoBpm} BPM, ${scopeText}`} style={layout.fill}>
          <AppText variant="strong" testID="playback-tempo">
            {tempoBpm} BPM
          </AppText>
          <AppText variant="caption" numberOfLines={1}>
            {scopeText}
          </AppText>
        </LiveRegion>
        <Chip
          role="switch"
          label="Loop"
          isSelected={options.isLooping}
          onPress={() => updateOptions({ isLooping: !options.isLooping })}
        />
        <Button
          variant="secondary"
          icon="play"
          label="From cursor"
          aria-label="Play from cursor"
          onPress={playback.playFromCursor}
        />
      </View>
      <TempoSlider
        tempoBpm={tempoBpm}
        onChange={(nextBpm) => editor.dispatch(changeDetails({ tempoBpm: nextBpm }))}
      />
      <ScopeRow playback={playback} />
      <ScrollRow>
        <AccompanimentSwitches />
      </ScrollRow>
      <TonicStepper />
    </View>
  );
}

const styles = StyleSheet.create({ short: { gap: spacing.hair } });
