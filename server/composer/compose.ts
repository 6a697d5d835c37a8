import { getRaag, getTaal, type Raag } from '../../src/music/catalog';
import { isOutsideRaag } from '../../src/music/melody';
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
import { findSwaraAtPitch } from '../../src/music/units';
import { DRAFTING_WORK, type Draft } from './draft';
import { parseHint } from './hint/parseHint';
import { reportOnHint } from './hint/report';
import { containsPhrase } from './melody/facts';
import { getRaagModel } from './melody/raagModel';
import { sortByCost, type Preferences } from './preferences';
import { createRandom } from './random';
import { draftSurmalikas } from './surmalika/drafts';
import { draftTihais } from './tihai/drafts';

const SIMILARITY_COST = 1;
/** Bounds the time spent on drafts that the checker reads differently. */
const MAX_REJECTED_COUNT = 3;

interface Choice {
  readonly draft: Draft;
  readonly candidate: Candidate;
}

/** Removes the preferences that the raag or the type rules out. */
function removeImpossible(
  preferences: Preferences,
  raag: Raag,
  type: SuggestionRequest['type'],
): Preferences {
  const { phrase, endingPitch, omittedSwaras } = preferences;
  const possible = { ...preferences };
  if (
    phrase?.some((unit) => isOutsideRaag(raag, unit) || (unit.kind === 'bol' && type !== 'tihai'))
  ) {
    possible.phrase = undefined;
  }
  if (possible.phrase) possible.kind = containsBol(possible.phrase) ? 'bol' : 'swara';
  if (possible.kind === 'bol' || type !== 'tihai') possible.isStepping = undefined;
  if (type !== 'tihai' && omittedSwaras?.includes('S')) possible.omittedSwaras = undefined;

  const ending =
    endingPitch === undefined ? preferences.endingSwara : findSwaraAtPitch(endingPitch)?.value;
  if (
    ending &&
    (!raag.swaras.has(ending) || raag.weakSwaras.has(ending) || omittedSwaras?.includes(ending))
  ) {
    possible.endingSwara = undefined;
    possible.endingPitch = undefined;
  }
  return possible;
}

/** Keeps only the preferences that leave plenty of music in every raag and taal. */
function relaxPreferences({ kind, gap, length, difficulty, direction }: Preferences): Preferences {
  return { kind, gap, length, difficulty, direction };
}

/** Runs the app's own checks. P and G are reported as its checker reads them. */
function checkDraft(draft: Draft, candidate: Candidate, setup: CompositionSetup): Candidate | null {
  const checked = checkCandidate(candidate, setup);
  if (!checked) return null;
  const { tihai } = checked;
  if (!tihai) return candidate;
  if (!draft.matchesTihai?.(tihai)) return null;
  return {
    ...candidate,
    phraseLength: tihai.phraseTicks / TICKS_PER_MATRA,
    gap: tihai.gapTicks / TICKS_PER_MATRA,
  };
}

/** Fills `earlierChoices` with the best drafts that pass, penalising any that resemble a choice. */
function chooseDrafts(
  earlierChoices: readonly Choice[],
  drafts: readonly Draft[],
  preferences: Preferences,
  setup: CompositionSetup,
): Choice[] {
  const choices = [...earlierChoices];
  function sortDrafts(unsorted: readonly Draft[]): Draft[] {
    const chosenKeys = choices.flatMap(({ draft }) => draft.similarityKeys);
    return sortByCost(
      unsorted,
      preferences,
      ({ cost, similarityKeys }) =>
        cost + SIMILARITY_COST * chosenKeys.filter((key) => similarityKeys.includes(key)).length,
    );
  }

  let remaining = sortDrafts(drafts);
  let rejectedCount = 0;
  while (choices.length < MAX_CANDIDATE_COUNT && rejectedCount < MAX_REJECTED_COUNT) {
    const draft = remaining.shift();
    if (!draft) break;
    const written = draft.writeCandidate();
    if (choices.some(({ candidate }) => containsPhrase(candidate.notation, written.notation))) {
      continue;
    }
    const candidate = checkDraft(draft, written, setup);
    if (candidate) {
      choices.push({ draft, candidate });
      remaining = sortDrafts(remaining);
    } else {
      rejectedCount++;
    }
  }
  return choices;
}

/** The same request and `seed` always give the same candidates. */
export function composeCandidates(
  { hint: hintText, ...request }: SuggestionRequest,
  seed: number,
): Candidate[] {
  const { type, laya } = request;
  const raag = getRaag(request.raagId);
  const taal = getTaal(request.taalId);
  const setup: CompositionSetup = {
    ...request,
    mode: 'ai',
    tempoBpm: LAYA_TEMPOS[laya].typicalBpm,
    baseOctave: 'madhya',
  };
  const hint = parseHint(hintText, { raag, taal });
  const random = createRandom(seed);
  const draftPieces = type === 'tihai' ? draftTihais : draftSurmalikas;

  // Each explanation reports on the whole hint, whichever pass found the candidate.
  const possible = removeImpossible(hint.preferences, raag, type);
  let choices: Choice[] = [];
  for (const preferences of [possible, relaxPreferences(possible)]) {
    const model = getRaagModel(raag, preferences.omittedSwaras);
    const budget = { remainingWork: DRAFTING_WORK };
    const drafts = draftPieces({ raag, model, taal, laya, preferences, random, budget });
    choices = chooseDrafts(choices, drafts, hint.preferences, setup);
    if (choices.length === MAX_CANDIDATE_COUNT) break;
  }
  return choices.map(({ draft, candidate }) => ({
    ...candidate,
    explanation: [candidate.explanation, ...reportOnHint(hint, draft.traits, { taal, type })].join(
      ' ',
    ),
  }));
}
