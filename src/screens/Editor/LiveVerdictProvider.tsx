import { useEffect, useMemo, useState, type ReactNode } from 'react';
import { shallow } from 'zustand/vanilla/shallow';
import { useEditor } from '../../contexts/EditorContext';
import { LiveVerdictContext } from '../../contexts/LiveVerdictContext';
import { useHasPainted } from '../../hooks/useHasPainted';
import { computeLiveVerdict, UNCHECKED, type LiveVerdict } from '../../services/editor/liveVerdict';

const CHECK_DELAY_MS = 120;
const PARTS_PER_STEP = 5;

/**
 * Checks the piece after its notes are painted, and whenever keying pauses. A long lesson is first
 * checked a few parts at a time, so that it never blocks a tap.
 */
export function LiveVerdictProvider({ children }: { readonly children: ReactNode }) {
  const { store } = useEditor();
  const hasPainted = useHasPainted();
  const firstVerdict = useMemo(
    () => (hasPainted ? computeLiveVerdict(store.getState(), PARTS_PER_STEP) : null),
    [hasPainted, store],
  );
  const [laterVerdict, setLaterVerdict] = useState<LiveVerdict | null>(null);

  useEffect(() => {
    if (!firstVerdict) return;
    let current = firstVerdict;
    let timer: ReturnType<typeof setTimeout> | undefined;

    function scheduleCheck(delayMs: number): void {
      clearTimeout(timer);
      timer = setTimeout(updateVerdict, delayMs);
    }

    function updateVerdict(): void {
      const updated = computeLiveVerdict(store.getState(), current.partLimit + PARTS_PER_STEP);
      if (!shallow(current, updated)) setLaterVerdict(updated);
      current = updated;
      if (current.partLimit < Infinity) scheduleCheck(0);
    }

    // Continues a long lesson, and covers an edit made before this subscription.
    scheduleCheck(CHECK_DELAY_MS);
    const unsubscribe = store.subscribe((state, previous) => {
      if (state.composition !== previous.composition || state.selection !== previous.selection) {
        scheduleCheck(CHECK_DELAY_MS);
      } else if (state.cursor !== previous.cursor) scheduleCheck(0);
    });
    return () => {
      clearTimeout(timer);
      unsubscribe();
    };
  }, [firstVerdict, store]);

  return (
    <LiveVerdictContext value={laterVerdict ?? firstVerdict ?? UNCHECKED}>
      {children}
    </LiveVerdictContext>
  );
}
