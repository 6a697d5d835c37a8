import { useMemo, useState } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { CommonSheet } from '../../../../components/editor/CommonSheet';
import { CellEditor } from '../../../../components/editor/keypad/CellEditor';
import type { KeypadSheetName } from '../../../../components/editor/keypad/Keypad';
import { TextEntrySheet } from '../../../../components/editor/TextEntrySheet';
import { AppText } from '../../../../components/ui/AppText';
import { Button } from '../../../../components/ui/Button';
import { Sheet } from '../../../../components/ui/Sheet';
import { EditorContext } from '../../../../contexts/EditorContext';
import { useIsPhoneLandscape } from '../../../../hooks/useIsPhoneLandscape';
import { measureSpans, TICKS_PER_MATRA, type Span } from '../../../../music/model';
import type { PhraseEditor } from '../../../../services/editor/phraseEditor';
import { formatCount } from '../../../../utils/numbers';
import { describePhrase, PHRASE_HINTS, type PhraseField } from './PhraseCard';
import { PhraseSlots } from './PhraseSlots';
import { PhraseTools } from './PhraseTools';
import type { SlotPlan } from './usePhraseEntry';

interface PhraseSheetProps {
  readonly field: PhraseField;
  readonly editor: PhraseEditor;
  readonly slotPlan?: SlotPlan;
  readonly onDone: (field: PhraseField, phrase: readonly Span[]) => void;
  /** Replaces `onDone` when the sheet is closed with no notes. */
  readonly onCancel?: () => void;
}

function describeProgress({ phraseTicks, division }: SlotPlan, phrase: readonly Span[]): string {
  const slotCount = (phraseTicks * division) / TICKS_PER_MATRA;
  const filledCount = Math.ceil((measureSpans(phrase) * division) / TICKS_PER_MATRA);
  return filledCount > slotCount
    ? `${formatCount(filledCount - slotCount, 'note')} more than the ${slotCount} that fit`
    : `${filledCount} of ${formatCount(slotCount, 'slot')} filled`;
}

export function PhraseSheet({ field, editor, slotPlan, onDone, onCancel }: PhraseSheetProps) {
  const [sheetName, setSheetName] = useState<KeypadSheetName | null>(null);
  const isLandscape = useIsPhoneLandscape();
  const state = useStore(editor.store);
  const phrase = editor.readPhrase(state);
  const isMissing = field === 'phrase' && phrase.length === 0;
  const finishEntry = () => onDone(field, phrase);
  const closeInnerSheet = () => setSheetName(null);
  // A stable element lets a key press skip the memoised keypad.
  const tools = useMemo(() => <PhraseTools field={field} editor={editor} />, [field, editor]);

  if (sheetName) {
    return (
      <EditorContext value={editor}>
        {sheetName === 'text' ? (
          <TextEntrySheet isPhrase onClose={closeInnerSheet} />
        ) : (
          <CommonSheet name={sheetName} onClose={closeInnerSheet} />
        )}
      </EditorContext>
    );
  }
  const slots = <PhraseSlots editor={editor} slotPlan={slotPlan} />;
  return (
    <Sheet
      title={`Enter the ${field}`}
      onClose={(isMissing && onCancel) || finishEntry}
      footer={
        // In the footer, the keys stay still while the phrase grows.
        <EditorContext value={editor}>
          <CellEditor tools={tools} onOpenSheet={setSheetName} />
          <Button
            label={isMissing ? 'See what fits first' : 'Done'}
            variant={isMissing ? 'outline' : 'primary'}
            isProminent={!isLandscape}
            onPress={finishEntry}
          />
        </EditorContext>
      }
    >
      {/* Landscape has room for one row above the keys, and the notes must be in it. */}
      {isLandscape && slots}
      <View>
        <AppText variant="label">{describePhrase(field, phrase)}</AppText>
        <AppText variant="detail">
          {slotPlan ? describeProgress(slotPlan, phrase) : PHRASE_HINTS[field]}
        </AppText>
      </View>
      {!isLandscape && slots}
    </Sheet>
  );
}
