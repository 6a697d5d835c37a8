import { View } from 'react-native';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { ScriptControl } from '../../../components/fields/SettingControls';
import { AppText } from '../../../components/ui/AppText';
import { Button } from '../../../components/ui/Button';
import { Field } from '../../../components/ui/Field';
import { IconButton } from '../../../components/ui/IconButton';
import { ListRow } from '../../../components/ui/ListRow';
import { Sheet, type SheetProps } from '../../../components/ui/Sheet';
import { Stepper } from '../../../components/ui/Stepper';
import { layout } from '../../../constants/layout';
import { useEditor, useEditorState } from '../../../contexts/EditorContext';
import { countLayers, getLayerCells, MAX_LAYER_COUNT } from '../../../music/model';
import { appendLayer, deleteLayer } from '../../../services/editor/commands/layers';
import { listMutedLayers } from '../../../services/editor/editorState';
import { MAX_ZOOM, MIN_ZOOM } from '../../../services/editor/editorStore';
import { formatCount } from '../../../utils/numbers';

export function LayersSheet({ onClose }: SheetProps) {
  const editor = useEditor();
  const { composition, cursor, zoom } = useStore(editor.store);
  const layerCount = countLayers(composition.sections);
  const mutedLayers = useEditorState(useShallow(listMutedLayers));

  const countWrittenMatras = (layerIndex: number) =>
    getLayerCells(composition.sections, layerIndex).filter(Boolean).length;

  function selectLayer(layerIndex: number, matraIndex: number): void {
    editor.moveCursor({ layerIndex, matraIndex });
    onClose();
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
              onPress={() => editor.toggleMute(layerIndex)}
            />
            <IconButton
              icon="trash-outline"
              label={`Remove ${name}`}
              disabled={layerCount === 1}
              onPress={() => editor.dispatch(deleteLayer(layerIndex))}
            />
          </View>
        );
      })}
      {layerCount < MAX_LAYER_COUNT && (
        <Button
          variant="secondary"
          icon="add"
          label="Add layer"
          onPress={() => editor.dispatch(appendLayer, onClose)}
        />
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
