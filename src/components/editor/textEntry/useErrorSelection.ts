import { useEffect, useRef, useState } from 'react';
import type { TextInput } from 'react-native';
import type { TextRange } from '../../../music/text';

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
