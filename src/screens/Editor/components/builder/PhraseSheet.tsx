import { useState } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { CommonSheet } from '../../../../components/editor/CommonSheet';
import { CellEditor } from '../../../../components/editor/keypad/CellEditor';
import type { KeypadSheetName } from '../../../../components/editor/keypad/Keypad';
import { Button } from '../../../../components/ui/Button';
import { IconButton } from '../../../../components/ui/IconButton';
import { Sheet } from '../../../../components/ui/Sheet';
import { layout } from '../../../../constants/layout';
import type { Span } from '../../../../music/model';
import type { Editor } from '../../../../services/editor/editorStore';
import { createPhraseEditor, readPhrase } from '../../../../services/editor/phraseEditor';
import { PhraseSummary } from './PhraseCard';

export const PHRASE_PARTS = {
  phrase: { label: 'Phrase', placeholder: 'Enter it once, ending on the stroke that lands' },
  opening: { label: 'Opening', placeholder: 'Optional: played before each inner tihai' },
};

export type PhrasePart = keyof typeof PHRASE_PARTS;

interface PhraseSheetProps {
  readonly editor: Editor;
  readonly part: PhrasePart;
  readonly initialPhrase: readonly Span[];
  /** Receives `initialPhrase` itself if nothing was edited. */
  readonly onDone: (phrase: readonly Span[]) => void;
  /** Called when the sheet is closed before any phrase exists. */
  readonly onCancel: () => void;
}

export function PhraseSheet({ editor, part, initialPhrase, onDone, onCancel }: PhraseSheetProps) {
  const { composition, keypadKind } = editor.store.getState();
  const [phraseEditor] = useState(() => createPhraseEditor(composition, initialPhrase, keypadKind));
  const [sheetName, setSheetName] = useState<KeypadSheetName | null>(null);
  const state = useStore(phraseEditor.store);
  const phrase = state.undoStack.length > 0 ? readPhrase(state) : initialPhrase;
  const isMissing = part === 'phrase' && phrase.length === 0;

  function clearPhrase(): void {
    const blank = createPhraseEditor(composition, [], keypadKind).store.getState();
    phraseEditor.applyEdit(blank.composition, { cursor: blank.cursor });
  }

  if (sheetName) {
    return (
      <CommonSheet name={sheetName} editor={phraseEditor} onClose={() => setSheetName(null)} />
    );
  }
  return (
    <Sheet
      title={`Enter the ${part}`}
      onClose={isMissing && initialPhrase.length === 0 ? onCancel : () => onDone(phrase)}
      footer={
        <Button
          label={isMissing ? 'See what fits first' : 'Done'}
          variant={isMissing ? 'outline' : 'primary'}
          isProminent
          onPress={() => onDone(phrase)}
        />
      }
    >
      <View style={[layout.card, layout.row]}>
        <PhraseSummary {...PHRASE_PARTS[part]} phrase={phrase} />
        {phrase.length > 0 && (
          <IconButton
            variant="bare"
            icon="trash-outline"
            label={`Clear ${part}`}
            onPress={clearPhrase}
          />
        )}
      </View>
      <CellEditor editor={phraseEditor} onOpenSheet={setSheetName} />
    </Sheet>
  );
}
