import { useEffect, useRef, useState } from 'react';
import type { TextInput } from 'react-native';
import type { TextRange } from '../../../music/text';

// One key of a Devanagari keyboard can add a conjunct of three characters.
const MAX_KEYSTROKE_LENGTH = 3;

/** Whether the change from `before` to `after` added more than a key does. */
export function isPaste(before: string, after: string): boolean {
  let prefixLength = 0;
  while (prefixLength < before.length && before[prefixLength] === after[prefixLength]) {
    prefixLength++;
  }
  return !before.endsWith(after.slice(prefixLength + MAX_KEYSTROKE_LENGTH));
}

/** Selects a range of a text box, and then leaves the selection to the user. */
export function useErrorSelection() {
  const inputRef = useRef<TextInput>(null);
  const [selection, setSelection] = useState<TextRange | null>(null);

  useEffect(() => {
    if (!selection) return;
    inputRef.current?.focus();
    const frame = requestAnimationFrame(() => setSelection(null));
    return () => cancelAnimationFrame(frame);
  }, [selection]);

  return { inputRef, selection: selection ?? undefined, selectRange: setSelection };
}
