import { getAccent, type Taal } from '../../src/music/catalog';
import type { Division } from '../../src/music/model';
import type { Random } from './random';

export interface RhythmNote {
  /** The note's length in units of the division. */
  unitCount: number;
  isHeld?: boolean;
  readonly isOnSam: boolean;
}

export interface LineFrame {
  readonly taal: Taal;
  readonly startMatra: number;
  readonly matraCount: number;
  readonly division: Division;
}

const HOLD_PROBABILITY = 0.35;
const RUN_PROBABILITY = 0.5;

/** Every vibhag opens with a stroke. Holds close a vibhag, follow sam or close the line. */
export function sampleLineRhythm(
  { taal, startMatra, matraCount, division }: LineFrame,
  random: Random,
): RhythmNote[] {
  const getAccentAt = (offset: number) =>
    getAccent(taal, ((startMatra - 1 + offset) % taal.matras) + 1);
  const notes: RhythmNote[] = [];
  for (let offset = 0; offset < matraCount; offset++) {
    const accent = getAccentAt(offset);
    const previous = notes.at(-1);
    const isPhraseEnd = getAccentAt(offset + 1) !== null || getAccentAt(offset - 1) === 'sam';
    const isHeld =
      offset === matraCount - 1 || (isPhraseEnd && random.nextFloat() < HOLD_PROBABILITY);
    if (isHeld && !accent && previous?.unitCount === division) {
      previous.unitCount += division;
      previous.isHeld = true;
    } else if (!accent && offset < matraCount - 2 && random.nextFloat() < RUN_PROBABILITY) {
      notes.push(...Array.from({ length: division }, () => ({ unitCount: 1, isOnSam: false })));
    } else {
      notes.push({ unitCount: division, isOnSam: accent === 'sam' });
    }
  }
  return notes;
}
