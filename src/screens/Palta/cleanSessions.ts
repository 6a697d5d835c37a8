import { getCleanBpm } from '../../services/library/practiceProgress';
import type { PracticeSession } from '../../services/library/sessions';

export type CleanSession = PracticeSession & { readonly cleanBpm: number };

/** The sessions that count as progress: those with a tempo confirmed clean. */
export function listCleanSessions(sessions: readonly PracticeSession[]): CleanSession[] {
  return sessions.flatMap((session) => {
    const cleanBpm = getCleanBpm(session);
    return cleanBpm === null ? [] : { ...session, cleanBpm };
  });
}
