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
import { EditorContext, useEditor } from '../../../../contexts/EditorContext';
import { useOverlays } from '../../../../contexts/OverlayContext';
import type { Span } from '../../../../music/model';
import {
  clearPhrase,
  createPhraseEditor,
  readPhrase,
} from '../../../../services/editor/phraseEditor';
import { PhraseSummary } from './PhraseCard';

export const PHRASE_PARTS = {
  phrase: { label: 'Phrase', placeholder: 'Enter it once, ending on the stroke that lands' },
  opening: { label: 'Opening', placeholder: 'Optional: played before each inner tihai' },
};

export type PhrasePart = keyof typeof PHRASE_PARTS;

interface PhraseSheetProps {
  readonly part: PhrasePart;
  readonly initialPhrase: readonly Span[];
  /** Receives `initialPhrase` itself if nothing was edited. */
  readonly onDone: (phrase: readonly Span[]) => void;
  /** Called when the sheet is closed before any phrase exists. */
  readonly onCancel: () => void;
}

export function PhraseSheet({ part, initialPhrase, onDone, onCancel }: PhraseSheetProps) {
  const editor = useEditor();
  const { composition, keypadKind } = editor.store.getState();
  const { showDialog } = useOverlays();
  const [phraseEditor] = useState(() =>
    createPhraseEditor(composition, initialPhrase, keypadKind, showDialog),
  );
  const [sheetName, setSheetName] = useState<KeypadSheetName | null>(null);
  const state = useStore(phraseEditor.store);
  const phrase = state.undoStack.length > 0 ? readPhrase(state) : initialPhrase;
  const isMissing = part === 'phrase' && phrase.length === 0;

  if (sheetName) {
    return (
      <EditorContext value={phraseEditor}>
        <CommonSheet name={sheetName} onClose={() => setSheetName(null)} />
      </EditorContext>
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
            onPress={() => phraseEditor.dispatch(clearPhrase)}
          />
        )}
      </View>
      <EditorContext value={phraseEditor}>
        <CellEditor onOpenSheet={setSheetName} />
      </EditorContext>
    </Sheet>
  );
}
