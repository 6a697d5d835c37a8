import { getRaag, getTaal, type Raag } from '../../src/music/catalog';
import { isOutsideRaag } from '../../src/music/melody';
import { containsBol } from '../../src/music/model';
import {
  MAX_CANDIDATE_COUNT,
  type Candidate,
  type SuggestionRequest,
} from '../../src/music/suggestion';
import { findSwaraAtPitch } from '../../src/music/units';
import { DRAFTING_WORK, type Draft } from './draft';
import { parseHint } from './hint/parseHint';
import { reportOnHint } from './hint/report';
import { getRaagModel } from './melody/raagModel';
import { sortByCost, type Preferences } from './preferences';
import { createRandom } from './random';
import { draftSurmalikas } from './surmalika/drafts';
import { draftTihais } from './tihai/drafts';

const MIN_SWARA_COUNT = 4;
const SIMILARITY_COST = 1;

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
  if (possible.kind === 'bol' || possible.isChakradar) possible.isStepping = undefined;
  const keptSwaras = [...raag.swaras].filter((swara) => !omittedSwaras?.includes(swara));
  if (keptSwaras.length < MIN_SWARA_COUNT || (type !== 'tihai' && !keptSwaras.includes('S'))) {
    possible.omittedSwaras = undefined;
  }

  const ending =
    endingPitch === undefined ? preferences.endingSwara : findSwaraAtPitch(endingPitch)?.value;
  if (ending && (!keptSwaras.includes(ending) || raag.weakSwaras.has(ending))) {
    possible.endingSwara = undefined;
    possible.endingPitch = undefined;
  }
  return possible;
}

/** Removes the preferences that can leave too little music to choose from. */
function relaxPreferences(preferences: Preferences): Preferences {
  const { phrase, omittedSwaras, isStepping, endingSwara, endingPitch, register, ...relaxed } =
    preferences;
  return relaxed;
}

/** Fills `earlierChoices` with the best of `drafts`, penalising any that resemble a choice. */
function chooseDrafts(
  earlierChoices: readonly Draft[],
  drafts: readonly Draft[],
  preferences: Preferences,
): Draft[] {
  const choices = [...earlierChoices];
  while (choices.length < MAX_CANDIDATE_COUNT) {
    const chosenKeys = choices.flatMap((choice) => choice.similarityKeys);
    const [best] = sortByCost(
      drafts.filter((draft) => choices.every((choice) => choice.id !== draft.id)),
      preferences,
      ({ cost, similarityKeys }) =>
        cost + SIMILARITY_COST * chosenKeys.filter((key) => similarityKeys.includes(key)).length,
    );
    if (!best) break;
    choices.push(best);
  }
  return choices;
}

/**
 * The same request and `seed` always give the same candidates. They land by construction.
 * Only the app runs the checker on them, because a hint could make its time many times the usual.
 */
export function composeCandidates(request: SuggestionRequest, seed: number): Candidate[] {
  const { type, laya } = request;
  const raag = getRaag(request.raagId);
  const taal = getTaal(request.taalId);
  const hint = parseHint(request.hint, { raag, taal });
  const random = createRandom(seed);
  const draftPieces = type === 'tihai' ? draftTihais : draftSurmalikas;

  const possible = removeImpossible(hint.preferences, raag, type);
  let choices: Draft[] = [];
  for (const preferences of [possible, relaxPreferences(possible)]) {
    const model = getRaagModel(raag, preferences.omittedSwaras);
    const budget = { remainingWork: DRAFTING_WORK };
    const drafts = draftPieces({ raag, model, taal, laya, preferences, random, budget });
    choices = chooseDrafts(choices, drafts, hint.preferences);
    if (choices.length === MAX_CANDIDATE_COUNT) break;
  }
  return choices.map((draft) => {
    const candidate = draft.writeCandidate();
    const report = reportOnHint(hint, draft.traits, { taal, type });
    return { ...candidate, explanation: [candidate.explanation, ...report].join(' ') };
  });
}
