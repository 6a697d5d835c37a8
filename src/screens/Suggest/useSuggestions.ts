import { useEffect, useState } from 'react';
import { useRuntime } from '../../contexts/RuntimeContext';
import type { Suggestion } from '../../music/suggestion';
import { fetchSuggestions, type SuggestionSetup } from '../../services/suggestions';

type RequestStatus = 'idle' | 'loading' | 'error' | 'noneValid';

interface ListedSuggestion extends Suggestion {
  readonly key: string;
}

/** Requests suggestions within the hourly quota. Results are held in memory only. */
export function useSuggestions() {
  const { services, suggestionQuota } = useRuntime();
  const [isOnline, setIsOnline] = useState(true);
  const [status, setStatus] = useState<RequestStatus>('idle');
  const [suggestions, setSuggestions] = useState<readonly ListedSuggestion[]>([]);
  const [blockedUntil, setBlockedUntil] = useState(suggestionQuota.getBlockedUntil);

  useEffect(() => services.observeOnline(setIsOnline), [services]);

  // Polled, because a timer set for the exact time does not run while the device sleeps.
  useEffect(() => {
    if (blockedUntil === null) return;
    const timer = setInterval(() => setBlockedUntil(suggestionQuota.getBlockedUntil()), 1000);
    return () => clearInterval(timer);
  }, [blockedUntil, suggestionQuota]);

  async function requestSuggestions(setup: SuggestionSetup, hint: string): Promise<void> {
    const isAllowed = suggestionQuota.tryConsume();
    setBlockedUntil(suggestionQuota.getBlockedUntil());
    if (!isAllowed) return;
    setStatus('loading');
    try {
      const valid = await fetchSuggestions(services.suggestions, setup, hint);
      setSuggestions(valid.map((suggestion) => ({ ...suggestion, key: services.createId() })));
      setStatus(valid.length > 0 ? 'idle' : 'noneValid');
    } catch {
      setStatus('error');
    }
  }

  const discardSuggestion = (key: string) =>
    setSuggestions(suggestions.filter((suggestion) => suggestion.key !== key));

  return { isOnline, status, suggestions, blockedUntil, requestSuggestions, discardSuggestion };
}
