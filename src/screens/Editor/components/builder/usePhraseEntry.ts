import isDeepEqual from 'fast-deep-equal';
import { useCallback, useState } from 'react';
import { useEditor } from '../../../../contexts/EditorContext';
import { useOverlays } from '../../../../contexts/OverlayContext';
import {
  isSoundSpan,
  TICKS_PER_MATRA,
  type Division,
  type Span,
  type Ticks,
} from '../../../../music/model';
import { setDivision } from '../../../../services/editor/commands/keys';
import { createPhraseEditor, getFirstDivision } from '../../../../services/editor/phraseEditor';
import type { PhraseField } from './PhraseCard';
import type { Builder } from './useBuilder';

/** The length that a phrase should reach, at `division` notes to a matra. */
export interface SlotPlan {
  readonly phraseTicks: Ticks;
  readonly division: Division;
}

/** The scratch editors of the phrase and the opening. They outlive their sheet, and so does undo. */
export function usePhraseEntry({ options, actions }: Builder) {
  const gridEditor = useEditor();
  const { showDialog } = useOverlays();
  const [initialOptions] = useState(options);
  const [editors] = useState(() => ({
    phrase: createPhraseEditor(gridEditor.store.getState(), options.phrase, showDialog),
    opening: createPhraseEditor(gridEditor.store.getState(), options.opening, showDialog),
  }));
  const [entry, setEntry] = useState<{ field: PhraseField; slotPlan?: SlotPlan } | null>(
    options.phrase.length === 0 ? { field: 'phrase' } : null,
  );
  const isKeyed = (field: PhraseField) =>
    options[field].length > 0 && options[field] !== initialOptions[field];

  const openField = useCallback(
    (field: PhraseField) => {
      const { phrase, opening } = editors;
      // An empty opening starts on the phrase's keypad, at the phrase's speed.
      if (opening.readPhrase(opening.store.getState()).length === 0) {
        const phraseState = phrase.store.getState();
        opening.updateView({ keypadKind: phraseState.keypadKind });
        opening.dispatch(setDivision(getFirstDivision(phraseState)));
      }
      setEntry({ field });
    },
    [editors],
  );

  /** Notes that the user keyed go into the first slots. A proposed phrase makes way. */
  function openSlots(slotPlan: SlotPlan): void {
    const ticks = TICKS_PER_MATRA / slotPlan.division;
    const keptNotes = isKeyed('phrase') ? options.phrase.filter(isSoundSpan) : [];
    editors.phrase.replacePhrase(
      keptNotes.map(({ unit }) => ({ unit, ticks })),
      slotPlan.division,
    );
    setEntry({ field: 'phrase', slotPlan });
  }

  function finishEntry(field: PhraseField, spans: readonly Span[]): void {
    if (!isDeepEqual(spans, options[field])) actions.updateOptions({ [field]: spans });
    setEntry(null);
  }

  return {
    entry: entry && { ...entry, editor: editors[entry.field] },
    hasKeyedNotes: isKeyed('phrase') || isKeyed('opening'),
    openField,
    openSlots,
    finishEntry,
  };
}
