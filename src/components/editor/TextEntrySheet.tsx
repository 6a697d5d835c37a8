import { useMemo, useState } from 'react';
import { useStore } from 'zustand';
import { useEditor } from '../../contexts/EditorContext';
import { useOverlays } from '../../contexts/OverlayContext';
import { useSetting } from '../../hooks/useSetting';
import { getRaag } from '../../music/catalog';
import { countLayers } from '../../music/model';
import {
  detectNotationKind,
  insertNotation,
  NOTATION_KINDS,
  readNotation,
  type NotationKind,
} from '../../music/text';
import { insertText } from '../../services/editor/commands/text';
import { formatCount } from '../../utils/numbers';
import { capitalizeWord } from '../../utils/strings';
import { NotationPreview } from '../notation/NotationPreview';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { Field } from '../ui/Field';
import { Notice } from '../ui/Notice';
import { SegmentedControl } from '../ui/SegmentedControl';
import { Sheet, type SheetProps } from '../ui/Sheet';
import { TextField, VERBATIM_INPUT_PROPS } from '../ui/TextField';

const EXAMPLES = { swara: '(.nS gm P -)x3', bol: 'DhaGe TiRaKiTa Dha -' };
const MAX_PREVIEW_CELL_COUNT = 96;
const MAX_LISTED_BOL_COUNT = 12;

export function TextEntrySheet({ onClose }: SheetProps) {
  const editor = useEditor();
  const { composition, cursor, keypadKind } = useStore(editor.store);
  const { showDialog } = useOverlays();
  const [customBols] = useSetting('customBols');
  const [text, setText] = useState('');
  const [chosenKind, setChosenKind] = useState<NotationKind | null>(
    composition.type === 'tihai' ? null : 'swara',
  );
  const hasText = text.trim() !== '';

  const { kind, parsed, insertion, newBols } = useMemo(() => {
    const context = { raag: getRaag(composition.raagId), customBols };
    const readAs = chosenKind ?? (hasText ? detectNotationKind(text, context) : keypadKind);
    const notation = readNotation(text, readAs, context);
    if (!notation.ok) return { kind: readAs, parsed: notation, insertion: notation, newBols: [] };
    return {
      kind: readAs,
      parsed: notation,
      insertion: insertNotation(composition, cursor, notation.value),
      newBols: notation.value.newBols,
    };
  }, [chosenKind, composition, cursor, customBols, hasText, keypadKind, text]);

  function requestClose(): void {
    if (!hasText) return onClose();
    showDialog({
      title: 'Discard this text?',
      message: 'It has not been written to the grid.',
      actions: [{ label: 'Discard', isDestructive: true, onPress: onClose }],
    });
  }

  return (
    <Sheet
      title="Type or paste notation"
      onClose={requestClose}
      canSwipeClosed={!hasText}
      isFullHeight
      footer={
        <Button
          label="Insert"
          testID="text-insert"
          isProminent
          disabled={!insertion.ok}
          onPress={() => parsed.ok && editor.dispatch(insertText(parsed.value, kind), onClose)}
        />
      }
    >
      <SegmentedControl
        label="Read as"
        options={NOTATION_KINDS}
        value={kind}
        onChange={setChosenKind}
        testIDPrefix="text"
      />
      <TextField
        {...VERBATIM_INPUT_PROPS}
        label="Notation"
        testID="text-input"
        multiline
        placeholder={EXAMPLES[kind]}
        value={text}
        onChangeText={setText}
        error={hasText && !insertion.ok ? insertion.reason : null}
      />
      {newBols.length > 0 && (
        <Notice
          tone="warning"
          message={`${formatCount(newBols.length, 'new bol')}: ${newBols.slice(0, MAX_LISTED_BOL_COUNT).map(capitalizeWord).join(', ')}`}
        />
      )}
      {insertion.ok ? (
        <Field
          label={`Preview · ${formatCount(insertion.value.range.endIndex - insertion.value.range.startIndex, 'matra')}`}
        >
          <NotationPreview
            {...insertion.value}
            maxMatraCount={
              MAX_PREVIEW_CELL_COUNT / countLayers(insertion.value.composition.sections)
            }
          />
        </Field>
      ) : (
        <AppText variant="detail">
          A space ends a matra, and notes run together share one. Write .N for mandra, S’ for taar,
          a dash to hold, a comma to rest, ~ for a blank matra and ( … )x3 to repeat. Sa Re Ga and
          Devanagari work too.
        </AppText>
      )}
    </Sheet>
  );
}
