import { z } from 'zod';
import type { SuggestionService } from '../src/services/appServices';

const MAX_ACCEPTED_CANDIDATE_COUNT = 20;

const responseSchema = z.object({
  candidates: z.array(z.unknown()).max(MAX_ACCEPTED_CANDIDATE_COUNT),
});

export function createSuggestionClient(baseUrl: string | undefined): SuggestionService {
  return {
    async fetchCandidates(request, signal) {
      if (!baseUrl) {
        throw new Error('baseUrl is missing: set EXPO_PUBLIC_SUGGEST_URL when building');
      }
      const response = await fetch(`${baseUrl.replace(/\/$/, '')}/suggest`, {
        method: 'POST',
        headers: { 'Content-Type': 'application/json' },
        body: JSON.stringify(request),
        credentials: 'omit',
        signal,
      });
      if (!response.ok) throw new Error(`POST /suggest returned status ${response.status}`);
      return responseSchema.parse(await response.json()).candidates;
    },
  };
}
