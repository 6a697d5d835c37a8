// Versions of a phrase that can reach a landing where the phrase itself would need too long a gap.
import {
  isDivision,
  isSoundSpan,
  measureSpans,
  TICKS_PER_MATRA,
  type Division,
  type Span,
  type Ticks,
} from '../../model';
import { SUSTAIN } from '../../units';
import { getStepTicks, measurePulse } from '../writing';
import {
  listMaterialSpans,
  measureMaterial,
  type MaterialLengths,
  type TihaiMaterial,
} from './design';
import { listLengthenedPhrases, listShortenedPhrases, type HeadChange } from './heads';
import type { BuildRequest } from './request';

/** A phrase as it is written, and how it differs from the one that the user entered. */
export interface PhraseVariant {
  readonly phrase: readonly Span[];
  /** Notes added at the head; negative when notes are dropped. */
  readonly addedCount: number;
  /** The new speed in notes to a matra, or null if the speed is unchanged. */
  readonly division: Division | null;
}

/** A variant with what the solver needs. Its notes are only built if it is used. */
export interface Candidate {
  readonly lengths: MaterialLengths;
  readonly pulseTicks: Ticks;
  readonly stepTicks: Ticks;
  /** Lower is closer to the user's phrase. */
  readonly cost: number;
  readonly createVariant: () => PhraseVariant;
}

/** Khand and misra are a phrase's character: none is converted to them, and from them only as a last resort. */
const SPEED_DIVISIONS = [2, 4, 1, 3, 8, 6] as const;
const MAX_NOTES_PER_MINUTE = 720;

/** The other speeds at which the phrase can be written and played, nearest in character first. */
export function listOtherSpeeds({ material, composition }: BuildRequest) {
  const ownDivision = TICKS_PER_MATRA / measurePulse(material.phrase);
  if (!isDivision(ownDivision)) return [];
  const maxDivision = Math.max(ownDivision, MAX_NOTES_PER_MINUTE / composition.tempoBpm);
  const jatiCost = SPEED_DIVISIONS.some((division) => division === ownDivision) ? 2.5 : 30;
  return SPEED_DIVISIONS.filter(
    (division) =>
      division !== ownDivision &&
      division <= maxDivision &&
      material.phrase.every(({ ticks }) => (ticks * ownDivision) % division === 0),
  )
    .map((division) => {
      const doublingCount = Math.abs(Math.log2(division / ownDivision));
      const cost = 1 + 1.2 * doublingCount + (Number.isInteger(doublingCount) ? 0 : jatiCost);
      return { division, cost };
    })
    .sort((left, right) => left.cost - right.cost);
}

function rateHeadChange({ addedCount, hasWeakOpening }: HeadChange, noteCount: number): number {
  if (addedCount === 0) return 0;
  const newCount = noteCount + addedCount;
  const changedShare = Math.abs(addedCount) / Math.max(noteCount, newCount);
  const lengthCost = addedCount > 0 ? 0.1 * addedCount : 3 * Number(newCount < 3);
  return 0.6 + 2.5 * changedShare + lengthCost + (hasWeakOpening ? 20 : 0);
}

/** Returns a function that measures the phrase, or a change of its head, at one speed. */
function createCandidateFactory(request: BuildRequest, division: Division | null, speedCost = 0) {
  const { material, target } = request;
  const pulseTicks = measurePulse(material.phrase);
  const scaleTicks = (ticks: Ticks) =>
    division ? (ticks * TICKS_PER_MATRA) / (division * pulseTicks) : ticks;
  const scaleSpans = (spans: readonly Span[]) =>
    spans.map(({ unit, ticks }) => ({ unit, ticks: scaleTicks(ticks) }));

  const scaled: TihaiMaterial = { ...material, phrase: scaleSpans(material.phrase) };
  const { openingTicks, overhangTicks, minGaps } = measureMaterial(scaled, target.rule);
  const stepTicks = getStepTicks(listMaterialSpans(scaled));
  const noteCount = material.phrase.filter(isSoundSpan).length;

  return function createCandidate(
    head: HeadChange = { phrase: material.phrase, addedCount: 0, hasWeakOpening: false },
  ): Candidate {
    const noteTicks = scaleTicks(measureSpans(head.phrase));
    // P is at least one matra, so a shorter phrase holds its last note.
    const holdTicks = Math.max(0, TICKS_PER_MATRA - noteTicks);
    const hold = holdTicks > 0 ? [{ unit: SUSTAIN, ticks: holdTicks }] : [];
    return {
      lengths: {
        phraseTicks: noteTicks + holdTicks,
        overhangTicks: overhangTicks > 0 ? overhangTicks + holdTicks : overhangTicks,
        openingTicks,
        minGaps,
      },
      pulseTicks: scaleTicks(pulseTicks),
      stepTicks,
      cost: speedCost + rateHeadChange(head, noteCount),
      createVariant: () => ({
        phrase: [...scaleSpans(head.phrase), ...hold],
        addedCount: head.addedCount,
        division,
      }),
    };
  };
}

/** The whole phrase, at its own speed unless `division` is one of `listOtherSpeeds`. */
export function createWholeCandidate(request: BuildRequest, division: Division | null): Candidate {
  const speed = division && listOtherSpeeds(request).find((other) => other.division === division);
  return createCandidateFactory(request, speed ? division : null)();
}

/** Every speed and length of the phrase, lowest cost first. */
export function listCandidates(request: BuildRequest): Candidate[] {
  const { material, raag, movement } = request;
  const heads = [
    ...listShortenedPhrases(material.phrase, raag),
    ...listLengthenedPhrases(material.phrase, raag, movement),
  ];
  return [{ division: null, cost: 0 }, ...listOtherSpeeds(request)]
    .flatMap(({ division, cost }) => {
      const createCandidate = createCandidateFactory(request, division, cost);
      return [createCandidate(), ...heads.map(createCandidate)];
    })
    .sort((left, right) => left.cost - right.cost);
}
