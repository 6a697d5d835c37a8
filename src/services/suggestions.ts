import type { CompositionSetup } from '../music/model';
import {
  MAX_CANDIDATE_COUNT,
  validateCandidate,
  type Suggestion,
  type SuggestionRequest,
} from '../music/suggestion';
import type { SuggestionService } from './appServices';

const SUGGESTION_TIMEOUT_MS = 20_000;

export type SuggestionSetup = CompositionSetup & Pick<SuggestionRequest, 'type'>;

/** Sends only the five request fields and drops invalid candidates. Rejects on error or timeout. */
export async function fetchSuggestions(
  service: SuggestionService,
  setup: SuggestionSetup,
  hint: string,
): Promise<Suggestion[]> {
  const { raagId, taalId, type, laya } = setup;
  const controller = new AbortController();
  const timer = setTimeout(() => controller.abort(), SUGGESTION_TIMEOUT_MS);
  try {
    const candidates = await service.fetchCandidates(
      { raagId, taalId, type, laya, hint: hint.trim() },
      controller.signal,
    );
    return candidates
      .flatMap((candidate) => validateCandidate(candidate, setup) ?? [])
      .slice(0, MAX_CANDIDATE_COUNT);
  } finally {
    clearTimeout(timer);
  }
}
