import { useEffect, useState } from 'react';
import { useStore } from 'zustand';
import { useOverlays } from '../../contexts/OverlayContext';
import { useRuntime } from '../../contexts/RuntimeContext';
import type { PracticeSession } from '../../services/library/sessions';

/** A palta's sessions, oldest first. */
export function usePracticeHistory(compositionId: string): readonly PracticeSession[] {
  const { library } = useRuntime();
  const { showToast } = useOverlays();
  const [sessions, setSessions] = useState<readonly PracticeSession[]>([]);
  const sessionRevision = useStore(library.store, (state) => state.sessionRevision);

  useEffect(() => {
    library
      .listSessions(compositionId)
      .then(setSessions, () => showToast('Couldn’t read the practice history'));
  }, [compositionId, library, showToast, sessionRevision]);

  return sessions;
}
