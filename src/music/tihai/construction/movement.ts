// Repeats that rise or fall by a step of the raag or by an octave.
import { createFailure, createSuccess, type Result } from '../../../utils/result';
import type { Raag } from '../../catalog';
import { isOutsideRaag, stepSwara } from '../../melody';
import type { Span } from '../../model';
import { describeSwara, SWARAS, transposeSwara, type SwaraUnit } from '../../units';
import type { TihaiVariation } from '../analysis';

export const MOVEMENTS = ['same', 'stepUp', 'stepDown', 'octaveUp', 'octaveDown'] as const;
export type Movement = (typeof MOVEMENTS)[number];

const INTERVALS = {
  same: { kind: 'step', count: 0 },
  stepUp: { kind: 'step', count: 1 },
  stepDown: { kind: 'step', count: -1 },
  octaveUp: { kind: 'octave', count: 1 },
  octaveDown: { kind: 'octave', count: -1 },
} as const;

export function isOctaveMovement(movement: Movement): boolean {
  return INTERVALS[movement].kind === 'octave';
}

/** The movement that produces `variation`, or "same" if none does. */
export function findMovement(variation: TihaiVariation | null): Movement {
  const match = MOVEMENTS.find((movement) => {
    const { kind, count } = INTERVALS[movement];
    return variation?.kind === kind && variation.count === count;
  });
  return match ?? 'same';
}

export function listSwaras(spans: readonly Span[]): SwaraUnit[] {
  return spans.flatMap(({ unit }) => (unit?.kind === 'swara' ? unit : []));
}

/** `spans` after `moveCount` moves, with their ornaments; null if a swara leaves the three octaves. */
export function moveSpans(
  spans: readonly Span[],
  movement: Movement,
  moveCount: number,
  raag: Raag,
): readonly Span[] | null {
  const count = moveCount * INTERVALS[movement].count;
  if (count === 0) return spans;
  const moveSwara = (swara: SwaraUnit) =>
    isOctaveMovement(movement)
      ? transposeSwara(swara, (pitch) => pitch + count * SWARAS.length)
      : stepSwara(raag, swara, count);
  const moved = spans.map((span) => {
    if (span.unit?.kind !== 'swara') return span;
    const unit = moveSwara(span.unit);
    return unit && { unit, ticks: span.ticks };
  });
  return moved.every((span) => span !== null) ? moved : null;
}

/** The three repeats. In octaves, a madhya `repeat` is the second, because there are only three. */
export function listMovedRepeats(
  repeat: readonly Span[],
  movement: Movement,
  raag: Raag,
): Result<(readonly Span[])[]> {
  const isOctave = isOctaveMovement(movement);
  const outsideSwara = listSwaras(repeat).find((swara) => isOutsideRaag(raag, swara));
  if (outsideSwara && !isOctave && movement !== 'same') {
    return createFailure(
      `${raag.name} has no ${describeSwara(outsideSwara)}, so this phrase cannot move by its steps.`,
    );
  }
  for (const firstMoveCount of isOctave ? [0, -1, -2] : [0]) {
    const repeats = [0, 1, 2].map((index) =>
      moveSpans(repeat, movement, firstMoveCount + index, raag),
    );
    if (repeats.every((spans) => spans !== null)) return createSuccess(repeats);
  }
  return createFailure(
    isOctave
      ? 'To be played in all three octaves, a phrase must stay within one, from Sa to Ni.'
      : 'Two more steps would take this phrase out of the three octaves.',
  );
}
