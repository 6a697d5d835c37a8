import { memo, useState } from 'react';
import { useStore } from 'zustand';
import { useOverlays } from '../../../contexts/OverlayContext';
import type { NotationKind } from '../../../music/text';
import { REST, SUSTAIN, type Octave, type Unit } from '../../../music/units';
import type { Editor } from '../../../services/editor/editorStore';
import { deleteUnit, enterUnit } from '../../../services/editor/keyEntry';
import { BolKeys } from './BolKeys';
import { ActionKey, KeyRow, KeyRows, UnitKey } from './Key';
import { OctaveKeys, SwaraKeys } from './SwaraKeys';

export type KeypadSheetName = 'text' | 'customBols';

interface KeypadProps {
  readonly editor: Editor;
  readonly kind: NotationKind;
  readonly onOpenSheet: (name: KeypadSheetName) => void;
}

/** Memoised, and subscribed only to the raag, so that a key press does not redraw the keys. */
export const Keypad = memo(function Keypad({ editor, kind, onOpenSheet }: KeypadProps) {
  const { showToast } = useOverlays();
  const raagId = useStore(editor.store, (state) => state.composition.raagId);
  const [octave, setOctave] = useState<Octave>('madhya');
  const [isSecondPage, setIsSecondPage] = useState(false);

  function pressUnit(unit: Unit): void {
    const failure = enterUnit(editor, unit);
    if (failure) showToast(failure.reason);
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
          <OctaveKeys octave={octave} onChange={setOctave} />
        ) : (
          <>
            <ActionKey
              label="More"
              aria-label="More bols"
              isOn={isSecondPage}
              onPress={() => setIsSecondPage(!isSecondPage)}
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
          label="Type or paste notation"
          icon="clipboard-outline"
          testID="text-open"
          onPress={() => onOpenSheet('text')}
        />
        <ActionKey
          label="Delete note"
          icon="backspace-outline"
          onPress={() => deleteUnit(editor)}
        />
      </KeyRow>
    </KeyRows>
  );
});
