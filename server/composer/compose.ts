import { isDeepStrictEqual } from 'node:util';
import { getRaag, getTaal } from '../../src/music/catalog';
import { listDirectionHints } from '../../src/music/melody';
import {
  containsBol,
  LAYA_TEMPOS,
  TICKS_PER_MATRA,
  type CompositionSetup,
} from '../../src/music/model';
import {
  checkCandidate,
  MAX_CANDIDATE_COUNT,
  type Candidate,
  type SuggestionRequest,
} from '../../src/music/suggestion';
import type { Draft } from './draft';
import { parseHint, type ParsedHint } from './hint';
import { reportOnHint } from './hintReport';
import { sortByCost } from './preferences';
import { createRandom } from './random';
import { draftSurmalikas } from './surmalikaDrafts';
import { draftTihais } from './tihaiDrafts';

// Less than any missed preference, so variety never overrides the hint.
const SIMILARITY_COST = 1.5;

/** Runs the app's own checks. P and G are reported as its checker reads them. */
function finishDraft(draft: Draft, setup: CompositionSetup, hint: ParsedHint): Candidate | null {
  const checked = checkCandidate({ ...draft.music, explanation: '' }, setup);
  const sentences = checked && draft.explain(checked.check);
  if (!checked || !sentences) return null;
  if (!draft.traits.phrase && listDirectionHints(checked.composition).length > 0) return null;

  const reading = checked.check?.reading;
  return {
    ...draft.music,
    ...(reading && {
      phraseLength: reading.phraseTicks / TICKS_PER_MATRA,
      gap: reading.gapTicks / TICKS_PER_MATRA,
    }),
    explanation: [...sentences, ...reportOnHint(hint, draft.traits)].join(' '),
  };
}

/** Takes the best draft repeatedly, each time penalising the drafts that resemble it. */
function selectCandidates(
  drafts: readonly Draft[],
  setup: CompositionSetup,
  hint: ParsedHint,
): Candidate[] {
  const candidates: Candidate[] = [];
  let remaining = sortByCost(drafts, hint.preferences);
  while (candidates.length < MAX_CANDIDATE_COUNT) {
    const best = remaining.shift();
    if (!best) break;
    const isDuplicate = candidates.some(({ notation }) =>
      isDeepStrictEqual(notation, best.music.notation),
    );
    const candidate = isDuplicate ? null : finishDraft(best, setup, hint);
    if (!candidate) continue;
    candidates.push(candidate);
    const penalised = remaining.map((draft) => {
      const sharedKeyCount = draft.similarityKeys.filter((key) =>
        best.similarityKeys.includes(key),
      ).length;
      return {
        ...draft,
        cost: draft.cost + SIMILARITY_COST * sharedKeyCount,
      };
    });
    remaining = sortByCost(penalised, hint.preferences);
  }
  return candidates;
}

/** The same request and `seed` always give the same candidates. */
export function composeCandidates(
  { hint: hintText, ...request }: SuggestionRequest,
  seed: number,
): Candidate[] {
  const { type, laya } = request;
  const setup: CompositionSetup = {
    ...request,
    mode: 'ai',
    tempoBpm: LAYA_TEMPOS[laya].typicalBpm,
    baseOctave: 'madhya',
  };
  const hintContext = { raag: getRaag(request.raagId), taal: getTaal(request.taalId) };
  const hint = parseHint(hintText, hintContext);

  // A hint can be impossible, such as a phrase outside the raag. It is then relaxed step by step,
  // and each explanation still reports on the whole hint.
  const { phrase, ...withoutPhrase } = hint.preferences;
  const isPhraseUsable = phrase !== undefined && (type === 'tihai' || !containsBol(phrase));
  let candidates: Candidate[] = [];
  for (const preferences of [...(isPhraseUsable ? [hint.preferences] : []), withoutPhrase, {}]) {
    const context = { ...hintContext, laya, random: createRandom(seed), preferences };
    candidates = selectCandidates(
      type === 'tihai' ? draftTihais(context) : draftSurmalikas(context),
      setup,
      hint,
    );
    if (candidates.length === MAX_CANDIDATE_COUNT) break;
  }
  return candidates;
}
