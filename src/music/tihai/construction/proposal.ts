import { getItemAt } from '../../../utils/arrays';
import { isSoundSpan, measureSpans, sliceSpans, TICKS_PER_MATRA, type Span } from '../../model';
import { measureClosingStroke, trimPhrase } from '../writing';
import { listShortenedPhrases } from './heads';
import { changePhrase, type BuildRequest } from './request';
import { createWholeCandidate, listOtherSpeeds, type Candidate } from './variants';
import { findWayFrom } from './way';

const MIN_NOTE_COUNT = 3;
const IDEAL_NOTE_COUNT = 6;
const MAX_SPAN_COUNT = 24;

/** The end of the last run of notes, with its closing stroke cut to one matra. */
function readLastNotes(precedingSpans: readonly Span[]): Span[] {
  const notes = trimPhrase(precedingSpans);
  const runIndex = notes.findLastIndex(({ unit }) => unit === null) + 1;
  const run = trimPhrase(
    notes.slice(Math.max(runIndex, notes.findLastIndex(isSoundSpan) - MAX_SPAN_COUNT)),
  );
  const excessTicks = Math.max(0, measureClosingStroke(run) - TICKS_PER_MATRA);
  return sliceSpans(run, 0, measureSpans(run) - excessTicks);
}

/** `phrase` at its own speed and at the nearest other one. */
function listEndingCandidates(request: BuildRequest, phrase: readonly Span[]): Candidate[] {
  const phraseRequest = changePhrase(request, phrase);
  const lengthCost = 0.3 * Math.abs(phrase.filter(isSoundSpan).length - IDEAL_NOTE_COUNT);
  return [{ division: null, cost: 0 }, ...listOtherSpeeds(phraseRequest).slice(0, 1)].map(
    ({ division, cost }) => ({
      ...createWholeCandidate(phraseRequest, division),
      cost: cost + lengthCost,
    }),
  );
}

/** The ending of the part's notes that best makes a tihai straight after them; empty if there are none. */
export function proposePhrase(request: BuildRequest): readonly Span[] {
  const lastNotes = readLastNotes(request.precedingSpans);
  if (lastNotes.length === 0) return [];
  const endings = listShortenedPhrases(lastNotes, request.raag)
    .filter(({ hasWeakOpening }) => !hasWeakOpening)
    .map(({ phrase }) => phrase)
    .filter((phrase) => phrase.filter(isSoundSpan).length >= MIN_NOTE_COUNT);
  const candidates = [lastNotes, ...endings]
    .flatMap((phrase) => listEndingCandidates(request, phrase))
    .sort((left, right) => left.cost - right.cost);
  const way = findWayFrom(request, candidates, request.cursorTick);
  return (way ?? getItemAt(candidates, 0).createVariant()).phrase;
}
