// Enumerates tihais that start on a matra and put their last stroke on sam, before any notes.
import type { Division, Laya } from '../../../src/music/model';
import { measureTihai } from '../../../src/music/tihai';
import { wrapIndex } from '../../../src/utils/numbers';
import type { ComposerContext } from '../draft';
import { sortByCost, type Rated, type Traits } from '../preferences';

/** Lengths are in units, of which `division` fill a matra. */
export interface TihaiShape {
  readonly division: Division;
  /** Includes the phrase's closing stroke. */
  readonly phraseLength: number;
  readonly gapLength: number;
  /** Played before the tihai. A chakradar plays the lead-in and the tihai three times. */
  readonly leadInLength: number;
  /** From the first stroke to the last. */
  readonly matraCount: number;
}

export interface TihaiRhythm extends Rated {
  readonly shape: TihaiShape;
  readonly startMatra: number;
}

/** Two cycles of teentaal in chaugun. */
const MAX_UNIT_COUNT = 128;
const MIN_PHRASE_LENGTH = 3;
const MAX_PHRASE_LENGTH = 20;
const IDEAL_PHRASE_LENGTH = 7;
/** How far past its minimum the phrase of a chakradar, a stepping tihai or a hint may grow. */
const MAX_ADDED_LENGTH = 4;
/** Long enough to hold a signature and lead on to the phrase. */
const MIN_LEAD_IN_LENGTH = 7;
const RHYTHM_COUNT = 10;
const LONGER_RHYTHM_COUNT = 2;
const COST_JITTER = 1.5;

/** The cost of each division in each laya: denser when slow, sparser when fast. */
const DIVISION_COSTS: Record<Laya, readonly (readonly [Division, number])[]> = {
  vilambit: [
    [4, 0],
    [2, 0.3],
    [3, 0.9],
  ],
  madhya: [
    [2, 0],
    [1, 0.4],
  ],
  drut: [
    [1, 0],
    [2, 1.5],
  ],
};

function getStartMatra({ taal }: ComposerContext, matraCount: number): number {
  return wrapIndex(-matraCount, taal.matras) + 1;
}

/** Whole cycles from sam. From another requested start, the sams that are reached. */
function countCycles(context: ComposerContext, matraCount: number): number | undefined {
  const isAligned = getStartMatra(context, matraCount) === (context.preferences.startMatra ?? 1);
  return isAligned ? Math.ceil(matraCount / context.taal.matras) : undefined;
}

/** Every total length: first those that suit the requested start and cycles, then the shortest. */
function listMatraCounts(context: ComposerContext, division: Division): readonly number[] {
  const { startMatra, cycleCount } = context.preferences;
  const counts = Array.from({ length: MAX_UNIT_COUNT / division }, (_, index) => index + 1);
  const rateCount = (count: number) =>
    (getStartMatra(context, count) === startMatra ? 0 : 2) +
    (cycleCount && countCycles(context, count) === cycleCount ? 0 : 1);
  return counts.sort((left, right) => rateCount(left) - rateCount(right));
}

/** Each phrase and gap, with the shortest lead-in that gives it a suitable start. */
function listShapes(context: ComposerContext, division: Division): TihaiShape[] {
  const { phrase, isChakradar, isStepping } = context.preferences;
  const matraCounts = listMatraCounts(context, division);
  const minPhraseLength = Math.max(division, phrase?.length ?? MIN_PHRASE_LENGTH);
  const maxPhraseLength =
    phrase || isChakradar || isStepping ? minPhraseLength + MAX_ADDED_LENGTH : MAX_PHRASE_LENGTH;
  const needsLeadIn = isChakradar || (isStepping && !phrase);

  const shapes: TihaiShape[] = [];
  for (let phraseLength = minPhraseLength; phraseLength <= maxPhraseLength; phraseLength++) {
    const maxGapLength = Math.min(phraseLength, Math.max(3, 2 * division));
    // Without a pause, stepping repeats are a palta.
    for (let gapLength = isStepping ? 1 : 0; gapLength <= maxGapLength; gapLength++) {
      for (const matraCount of matraCounts) {
        const unitCount = matraCount * division + 1;
        const roundLength = isChakradar ? (unitCount - 2 * gapLength) / 3 : unitCount;
        const leadInLength = roundLength - measureTihai(phraseLength, gapLength);
        const isUsable = leadInLength === 0 ? !needsLeadIn : leadInLength >= MIN_LEAD_IN_LENGTH;
        if (!isUsable || !Number.isInteger(leadInLength)) continue;
        shapes.push({ division, phraseLength, gapLength, leadInLength, matraCount });
        break;
      }
    }
  }
  return shapes;
}

/** Whether every repeat enters on a matra. */
export function isOnBeat({ division, phraseLength, gapLength, leadInLength }: TihaiShape): boolean {
  return leadInLength % division === 0 && (phraseLength + gapLength) % division === 0;
}

function classifyLength(shape: TihaiShape, isChakradar: boolean): Traits['length'] {
  if (isChakradar) return shape.matraCount <= 24 ? 'short' : 'long';
  // The closing stroke fills its matra.
  if ((shape.phraseLength - 1) / shape.division + 1 <= 3) return 'short';
  return shape.phraseLength / shape.division >= 5 ? 'long' : undefined;
}

function classifyDifficulty(shape: TihaiShape): Traits['difficulty'] {
  if (isOnBeat(shape)) return shape.division <= 2 && shape.phraseLength <= 9 ? 'easy' : undefined;
  return shape.phraseLength >= 7 ? 'hard' : undefined;
}

/** The checker counts a hold of under a matra as phrase, so it is neither. */
function classifyGap({ gapLength, division }: TihaiShape): Traits['gap'] {
  if (gapLength === 0) return 'bedam';
  return gapLength >= division ? 'damdar' : undefined;
}

/** Favours what a student can count: a short whole, entries on the beat, a start on a vibhag. */
function rateShape(context: ComposerContext, shape: TihaiShape): number {
  const { division, phraseLength, gapLength, leadInLength, matraCount } = shape;
  const { matras, matraMarkers } = context.taal;
  return (
    0.025 * (phraseLength - IDEAL_PHRASE_LENGTH) ** 2 +
    0.06 * Math.max(0, matraCount - Math.max(matras, 12)) +
    0.5 * Math.max(0, gapLength - phraseLength / 2) +
    (leadInLength > 0 ? 2 : 0) +
    (leadInLength % division === 0 ? 0 : 1) +
    (isOnBeat(shape) ? 0 : 0.8) +
    (matraMarkers[getStartMatra(context, matraCount) - 1] ? 0 : 0.6)
  );
}

/** The best rhythms for the hint, with some randomness so that each request differs. */
export function selectRhythms(context: ComposerContext): TihaiRhythm[] {
  const { preferences, laya, random } = context;
  const isChakradar = preferences.isChakradar ?? false;
  const divisionCosts = preferences.division
    ? [[preferences.division, 0] as const]
    : DIVISION_COSTS[laya];
  const rhythms = divisionCosts.flatMap(([division, divisionCost]) =>
    listShapes(context, division).map((shape): TihaiRhythm => {
      const startMatra = getStartMatra(context, shape.matraCount);
      // A requested phrase is best used as it is, without notes added before it.
      const addedLength = shape.phraseLength - (preferences.phrase?.length ?? shape.phraseLength);
      return {
        shape,
        startMatra,
        traits: {
          division,
          isChakradar,
          startMatra,
          landingMatra: 1,
          cycleCount: countCycles(context, shape.matraCount),
          gap: classifyGap(shape),
          length: classifyLength(shape, isChakradar),
          difficulty: classifyDifficulty(shape),
        },
        cost:
          rateShape(context, shape) +
          divisionCost +
          0.7 * addedLength +
          COST_JITTER * random.nextFloat(),
      };
    }),
  );
  // The requested length may be too short for any of the raag's signatures.
  const longerRhythms = rhythms.filter(
    ({ shape }) => shape.phraseLength + shape.leadInLength > IDEAL_PHRASE_LENGTH,
  );
  return [
    ...sortByCost(rhythms, preferences).slice(0, RHYTHM_COUNT),
    ...sortByCost(longerRhythms, preferences).slice(0, LONGER_RHYTHM_COUNT),
  ];
}
