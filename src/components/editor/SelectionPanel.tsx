import { View } from 'react-native';
import { useStore } from 'zustand';
import { layout } from '../../constants/layout';
import { useEditor, useEditorState } from '../../contexts/EditorContext';
import { useOverlays } from '../../contexts/OverlayContext';
import { useRuntime } from '../../contexts/RuntimeContext';
import { useIsPhoneLandscape } from '../../hooks/useIsPhoneLandscape';
import type { Speed } from '../../music/edits';
import { countMatras, locateMatra, type MatraRange } from '../../music/model';
import {
  clearRange,
  copyRange,
  deleteRange,
  insertBlanks,
  pasteClipping,
  setRangeSpeed,
  shiftRangeOctave,
} from '../../services/editor/commands/selection';
import { chunkItems } from '../../utils/arrays';
import { formatCount } from '../../utils/numbers';
import { capitalizeWord } from '../../utils/strings';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { IconButton } from '../ui/IconButton';
import { LiveRegion } from '../ui/LiveRegion';
import { Stepper } from '../ui/Stepper';
import { ActionKey, KeyRow, KeyRows } from './keypad/Key';

const SPEEDS: readonly Speed[] = ['half', 'dugun', 'tigun', 'chaugun'];

interface SelectionPanelProps {
  readonly selection: MatraRange;
  readonly onPlayFromCursor: () => void;
}

export function SelectionPanel({ selection, onPlayFromCursor }: SelectionPanelProps) {
  const editor = useEditor();
  const { clipboard } = useRuntime();
  const { showToast } = useOverlays();
  const composition = useEditorState((state) => state.composition);
  const copiedCells = useStore(clipboard, (state) => state.cells);
  const keysPerRow = useIsPhoneLandscape() ? 6 : 4;
  const { startIndex, endIndex } = selection;
  const sizeText = formatCount(endIndex - startIndex, 'matra');
  const title = `${sizeText} selected`;

  const resizeSelection = (matraCount: number) =>
    editor.selectRange({ ...selection, endIndex: startIndex + matraCount });

  function copySelection(): void {
    clipboard.setState(copyRange(composition, selection));
    showToast(`Copied ${sizeText}`);
  }

  function cutSelection(): void {
    copySelection();
    editor.dispatch(clearRange(selection));
  }

  const actions = [
    { label: 'Copy', onPress: copySelection },
    { label: 'Cut', onPress: cutSelection },
    {
      label: 'Paste',
      disabled: copiedCells.length === 0,
      onPress: () => editor.dispatch(pasteClipping(clipboard.getState())),
    },
    { label: 'Clear', onPress: () => editor.dispatch(clearRange(selection)) },
    {
      label: 'Insert',
      'aria-label': 'Insert matras',
      onPress: () => editor.dispatch(insertBlanks(selection)),
    },
    {
      label: 'Delete',
      'aria-label': 'Delete matras',
      onPress: () => editor.dispatch(deleteRange(selection)),
    },
    {
      label: 'Octave −',
      'aria-label': 'Octave down',
      onPress: () => editor.dispatch(shiftRangeOctave(selection, -1)),
    },
    {
      label: 'Octave +',
      'aria-label': 'Octave up',
      onPress: () => editor.dispatch(shiftRangeOctave(selection, 1)),
    },
    ...SPEEDS.map((speed) => ({
      label: speed === 'half' ? 'Half speed' : capitalizeWord(speed),
      onPress: () => editor.dispatch(setRangeSpeed(selection, speed)),
    })),
  ];

  return (
    <>
      <View style={layout.row}>
        <LiveRegion message={title} style={layout.fill}>
          <AppText variant="strong">{title}</AppText>
        </LiveRegion>
        <Button
          variant="secondary"
          icon="play"
          label="From here"
          aria-label="Play from here"
          onPress={onPlayFromCursor}
        />
        <IconButton icon="close" label="End selection" onPress={() => editor.selectRange(null)} />
      </View>
      <Stepper
        label="Up to"
        value={endIndex - startIndex}
        valueText={`Matra ${locateMatra(composition.sections, endIndex - 1).matraNumber}`}
        minimum={1}
        maximum={countMatras(composition.sections) - startIndex}
        onChange={resizeSelection}
      />
      <KeyRows>
        {chunkItems(actions, keysPerRow).map((row, rowIndex) => (
          <KeyRow key={rowIndex}>
            {row.map((action) => (
              <ActionKey key={action.label} {...action} />
            ))}
          </KeyRow>
        ))}
      </KeyRows>
    </>
  );
}
