import { View } from 'react-native';
import { useStore } from 'zustand';
import { layout } from '../../constants/layout';
import { useOverlays } from '../../contexts/OverlayContext';
import { useRuntime } from '../../contexts/RuntimeContext';
import { useEditCommit } from '../../hooks/useEditCommit';
import {
  changeSpeed,
  clearMatras,
  deleteMatras,
  insertMatras,
  shiftOctave,
  spliceCells,
  writeCells,
  type Speed,
} from '../../music/edits';
import { countMatras, getRangeCells, locateMatra, type MatraRange } from '../../music/model';
import type { Editor } from '../../services/editor/editorStore';
import { formatCount } from '../../utils/numbers';
import { capitalizeWord } from '../../utils/strings';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { IconButton } from '../ui/IconButton';
import { Stepper } from '../ui/Stepper';
import { ActionKey, KeyRow, KeyRows } from './keypad/Key';

const SPEEDS: readonly Speed[] = ['half', 'dugun', 'tigun', 'chaugun'];

interface SelectionPanelProps {
  readonly editor: Editor;
  readonly selection: MatraRange;
  readonly onPlayFromCursor: () => void;
}

export function SelectionPanel({ editor, selection, onPlayFromCursor }: SelectionPanelProps) {
  const { clipboard } = useRuntime();
  const { showToast } = useOverlays();
  const commitEdit = useEditCommit(editor);
  const composition = useStore(editor.store, (state) => state.composition);
  const copiedCells = useStore(clipboard, (state) => state.cells);
  const { startIndex, endIndex } = selection;
  const sizeText = formatCount(endIndex - startIndex, 'matra');

  const resizeSelection = (matraCount: number) =>
    editor.selectRange({ ...selection, endIndex: startIndex + matraCount });

  function copySelection(): void {
    clipboard.setState({ cells: getRangeCells(composition.sections, selection) });
    showToast(`Copied ${sizeText}`);
  }

  function cutSelection(): void {
    copySelection();
    commitEdit(clearMatras(composition, selection));
  }

  function pasteCells(): void {
    const start = { layerIndex: selection.layerIndex, matraIndex: startIndex };
    commitEdit(writeCells(composition, start, copiedCells), {
      onApplied: () => resizeSelection(copiedCells.length),
    });
  }

  function applySpeed(speed: Speed): void {
    const cells = changeSpeed(getRangeCells(composition.sections, selection), speed);
    if (!cells.ok) return commitEdit(cells);
    commitEdit(spliceCells(composition, selection, cells.value), {
      onApplied: () => resizeSelection(cells.value.length),
    });
  }

  return (
    <>
      <View style={layout.row}>
        <AppText variant="strong" aria-live="polite" style={layout.fill}>
          {sizeText} selected
        </AppText>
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
        <KeyRow>
          <ActionKey label="Copy" onPress={copySelection} />
          <ActionKey label="Cut" onPress={cutSelection} />
          <ActionKey label="Paste" disabled={copiedCells.length === 0} onPress={pasteCells} />
          <ActionKey
            label="Clear"
            onPress={() => commitEdit(clearMatras(composition, selection))}
          />
        </KeyRow>
        <KeyRow>
          <ActionKey
            label="Insert"
            aria-label="Insert matras"
            onPress={() => commitEdit(insertMatras(composition, selection))}
          />
          <ActionKey
            label="Delete"
            aria-label="Delete matras"
            onPress={() =>
              commitEdit(deleteMatras(composition, selection), {
                onApplied: () => editor.selectRange(null),
              })
            }
          />
          <ActionKey
            label="Octave −"
            aria-label="Octave down"
            onPress={() => commitEdit(shiftOctave(composition, selection, -1))}
          />
          <ActionKey
            label="Octave +"
            aria-label="Octave up"
            onPress={() => commitEdit(shiftOctave(composition, selection, 1))}
          />
        </KeyRow>
        <KeyRow>
          {SPEEDS.map((speed) => (
            <ActionKey
              key={speed}
              label={speed === 'half' ? 'Half speed' : capitalizeWord(speed)}
              onPress={() => applySpeed(speed)}
            />
          ))}
        </KeyRow>
      </KeyRows>
    </>
  );
}
