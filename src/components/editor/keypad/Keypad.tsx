import { memo } from 'react';
import { useEditor, useEditorState } from '../../../contexts/EditorContext';
import type { NotationKind } from '../../../music/text';
import { REST, SUSTAIN, type Unit } from '../../../music/units';
import { deleteUnit, enterUnit } from '../../../services/editor/commands/keys';
import { addKanSwara } from '../../../services/editor/commands/noteTools';
import { BolKeys } from './BolKeys';
import { ActionKey, KeyRow, KeyRows, UnitKey } from './Key';
import { OctaveKeys, SwaraKeys } from './SwaraKeys';

export type KeypadSheetName = 'text' | 'customBols';

interface KeypadProps {
  readonly kind: NotationKind;
  readonly onOpenSheet: (name: KeypadSheetName) => void;
}

/** Memoised, and not subscribed to the notes, so that a key press does not redraw the keys. */
export const Keypad = memo(function Keypad({ kind, onOpenSheet }: KeypadProps) {
  const editor = useEditor();

  const raagId = useEditorState((state) => state.composition.raagId);
  const octave = useEditorState((state) => state.octave);
  const isSecondPage = useEditorState((state) => state.isSecondBolPage);
  const isToolRowOpen = useEditorState((state) => state.isToolRowOpen);

  function pressUnit(unit: Unit): void {
    const isGraceSwara = editor.store.getState().isKanPending && unit.kind === 'swara';
    editor.dispatch(isGraceSwara ? addKanSwara(unit) : enterUnit(unit));
  }

  return (
    <KeyRows>
      {kind === 'swara' ? (
        <SwaraKeys raagId={raagId} octave={octave} onPress={pressUnit} />
      ) : (
        <BolKeys isSecondPage={isSecondPage} onPress={pressUnit} />
      )}
      <KeyRow>
        {kind === 'swara' ? (
          <OctaveKeys octave={octave} onChange={(value) => editor.updateView({ octave: value })} />
        ) : (
          <>
            <ActionKey
              label="More"
              aria-label="More bols"
              isOn={isSecondPage}
              onPress={() => editor.updateView({ isSecondBolPage: !isSecondPage })}
            />
            <ActionKey
              label="+ Bol"
              aria-label="Add a custom bol"
              onPress={() => onOpenSheet('customBols')}
            />
          </>
        )}
        <UnitKey unit={SUSTAIN} onPress={pressUnit} />
        <UnitKey unit={REST} onPress={pressUnit} />
        <ActionKey
          label="Ornaments and note tools"
          icon="create-outline"
          testID="tools-toggle"
          isOn={isToolRowOpen}
          onPress={() => editor.updateView({ isToolRowOpen: !isToolRowOpen, isKanPending: false })}
        />
        <ActionKey
          label="Type or paste notation"
          icon="clipboard-outline"
          testID="text-open"
          onPress={() => onOpenSheet('text')}
        />
        <ActionKey
          label="Delete note"
          isRepeatable
          icon="backspace-outline"
          onPress={() => editor.dispatch(deleteUnit)}
        />
      </KeyRow>
    </KeyRows>
  );
});
