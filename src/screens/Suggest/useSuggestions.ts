import { useEffect, useState } from 'react';
import { useRuntime } from '../../contexts/RuntimeContext';
import type { Suggestion } from '../../music/suggestion';
import { fetchSuggestions, type SuggestionSetup } from '../../services/suggestions';

interface ListedSuggestion extends Suggestion {
  readonly key: string;
  readonly isDiscarded: boolean;
}

interface Answer {
  readonly suggestions: readonly ListedSuggestion[];
  /** Why the latest request brought nothing. The suggestions before it stay. */
  readonly problem: 'error' | 'noneValid' | null;
}

const NO_ANSWER: Answer = { suggestions: [], problem: null };

/**
 * Requests suggestions within the hourly quota. Each answer is kept in memory under the type,
 * raag and taal that it was requested for, and is shown only with those.
 */
export function useSuggestions(setup: SuggestionSetup) {
  const { services, suggestionQuota } = useRuntime();
  const [isOnline, setIsOnline] = useState(true);
  const [isLoading, setIsLoading] = useState(false);
  const [answers, setAnswers] = useState<Readonly<Record<string, Answer>>>({});
  const [blockedUntil, setBlockedUntil] = useState(suggestionQuota.getBlockedUntil);
  const answerKey = [setup.type, setup.raagId, setup.taalId].join();
  const { suggestions, problem } = answers[answerKey] ?? NO_ANSWER;

  useEffect(() => services.observeOnline(setIsOnline), [services]);

  // Polled, because a timer set for the exact time does not run while the device sleeps.
  useEffect(() => {
    if (blockedUntil === null) return;
    const timer = setInterval(() => setBlockedUntil(suggestionQuota.getBlockedUntil()), 1000);
    return () => clearInterval(timer);
  }, [blockedUntil, suggestionQuota]);

  function updateAnswer(changes: Partial<Answer>): void {
    setAnswers((current) => ({
      ...current,
      [answerKey]: { ...(current[answerKey] ?? NO_ANSWER), ...changes },
    }));
  }

  async function requestSuggestions(hint: string): Promise<void> {
    setIsLoading(true);
    updateAnswer({ problem: null });
    try {
      const valid = await suggestionQuota.runRequest(() =>
        fetchSuggestions(services.suggestions, setup, hint),
      );
      const listed = valid.map((item) => ({
        ...item,
        key: services.createId(),
        isDiscarded: false,
      }));
      updateAnswer(listed.length > 0 ? { suggestions: listed } : { problem: 'noneValid' });
    } catch {
      updateAnswer({ problem: 'error' });
    }
    setIsLoading(false);
    setBlockedUntil(suggestionQuota.getBlockedUntil());
  }

  function setDiscarded(key: string, isDiscarded: boolean): void {
    updateAnswer({
      suggestions: suggestions.map((item) => (item.key === key ? { ...item, isDiscarded } : item)),
    });
  }

  return {
    isOnline,
    isLoading,
    problem,
    suggestions,
    blockedUntil,
    requestSuggestions,
    setDiscarded,
  };
}
