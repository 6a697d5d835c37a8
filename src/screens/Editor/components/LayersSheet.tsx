import { View } from 'react-native';
import { useStore } from 'zustand';
import type { EditorSheetProps } from '../../../components/editor/types';
import { ScriptControl } from '../../../components/fields/SettingControls';
import { AppText } from '../../../components/ui/AppText';
import { Button } from '../../../components/ui/Button';
import { Field } from '../../../components/ui/Field';
import { IconButton } from '../../../components/ui/IconButton';
import { ListRow } from '../../../components/ui/ListRow';
import { Sheet } from '../../../components/ui/Sheet';
import { Stepper } from '../../../components/ui/Stepper';
import { layout } from '../../../constants/layout';
import { buildRemovalConfirmation, useEditCommit } from '../../../hooks/useEditCommit';
import type { EditorPlayback } from '../../../hooks/useEditorPlayback';
import { addLayer, removeLayer } from '../../../music/edits';
import {
  countLayers,
  findWrittenRange,
  getLayerCells,
  MAX_LAYER_COUNT,
} from '../../../music/model';
import { MAX_ZOOM, MIN_ZOOM } from '../../../services/editor/editorStore';
import { formatCount } from '../../../utils/numbers';

export function LayersSheet({
  editor,
  playback,
  onClose,
}: EditorSheetProps & { readonly playback: EditorPlayback }) {
  const { composition, cursor, zoom } = useStore(editor.store);
  const commitEdit = useEditCommit(editor);
  const layerCount = countLayers(composition.sections);
  const { mutedLayers } = playback;

  const countWrittenMatras = (layerIndex: number) =>
    getLayerCells(composition.sections, layerIndex).filter(Boolean).length;
  const listOtherMutedLayers = (layerIndex: number) =>
    mutedLayers.filter((index) => index !== layerIndex);

  function selectLayer(layerIndex: number, matraIndex: number): void {
    editor.moveCursor({ layerIndex, matraIndex });
    onClose();
  }

  function toggleMute(layerIndex: number): void {
    playback.updateOptions({
      mutedLayers: mutedLayers.includes(layerIndex)
        ? listOtherMutedLayers(layerIndex)
        : [...mutedLayers, layerIndex],
    });
  }

  function confirmRemoval(layerIndex: number): void {
    const writtenCount = countWrittenMatras(layerIndex);
    const renumberedMutes = listOtherMutedLayers(layerIndex).map((index) =>
      index > layerIndex ? index - 1 : index,
    );
    commitEdit(removeLayer(composition, layerIndex), {
      confirmation: buildRemovalConfirmation(`layer ${layerIndex + 1}`, writtenCount),
      onApplied: () => playback.updateOptions({ mutedLayers: renumberedMutes }),
    });
  }

  function appendLayer(): void {
    const firstMatraIndex = findWrittenRange(composition.sections)?.startIndex ?? 0;
    commitEdit(addLayer(composition), {
      onApplied: () => selectLayer(layerCount, firstMatraIndex),
    });
  }

  return (
    <Sheet title="Layers and view" onClose={onClose}>
      <AppText variant="detail">
        Each layer is a voice with its own divisions, in the same matras.
      </AppText>
      {Array.from({ length: layerCount }, (_, layerIndex) => {
        const name = `layer ${layerIndex + 1}`;
        const isMuted = mutedLayers.includes(layerIndex);
        return (
          <View key={layerIndex} style={layout.row}>
            <View style={layout.fill}>
              <ListRow
                title={`Layer ${layerIndex + 1}`}
                detail={`${formatCount(countWrittenMatras(layerIndex), 'matra')}${isMuted ? ' · muted' : ''}`}
                isSelected={layerIndex === cursor.layerIndex}
                onPress={() => selectLayer(layerIndex, cursor.matraIndex)}
              />
            </View>
            <IconButton
              icon={isMuted ? 'volume-mute-outline' : 'volume-medium-outline'}
              label={`${isMuted ? 'Unmute' : 'Mute'} ${name}`}
              onPress={() => toggleMute(layerIndex)}
            />
            <IconButton
              icon="trash-outline"
              label={`Remove ${name}`}
              disabled={layerCount === 1}
              onPress={() => confirmRemoval(layerIndex)}
            />
          </View>
        );
      })}
      {layerCount < MAX_LAYER_COUNT && (
        <Button variant="secondary" icon="add" label="Add layer" onPress={appendLayer} />
      )}
      <Field label="View">
        <ScriptControl />
        <Stepper
          label="Zoom"
          value={zoom}
          valueText={`${Math.round(zoom * 100)}%`}
          step={0.25}
          minimum={MIN_ZOOM}
          maximum={MAX_ZOOM}
          onChange={(value) => editor.setZoom(Math.round(value * 4) / 4)}
        />
      </Field>
    </Sheet>
  );
}
