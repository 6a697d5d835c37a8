import { getPitch, type SwaraUnit } from '../../../src/music/units';
import { getItemAt } from '../../../src/utils/arrays';
import { sumNumbers } from '../../../src/utils/numbers';
import { spellUnits } from './facts';
import type { RaagModel } from './raagModel';

const MAX_LOOP_LENGTH = 4;
const LOOP_COST = 2;
const FORBIDDEN_FIGURE_COST = 3;
const UNWRITTEN_FIGURE_COST = 0.35;

/** Whether `pitch` at `index` would play a short figure twice running, or one note three times. */
export function closesLoop(pitches: readonly number[], index: number, pitch: number): boolean {
  for (let period = 1; period <= MAX_LOOP_LENGTH; period++) {
    const matchLength = Math.max(2, period);
    if (index + 1 < period + matchLength) break;
    let isLoop = pitch === pitches[index - period];
    for (let offset = 1; isLoop && offset < matchLength; offset++) {
      isLoop = pitches[index - offset] === pitches[index - offset - period];
    }
    if (isLoop) return true;
  }
  return false;
}

/** Lower is more idiomatic: counts figures that the raag's own lines lack, and aimless loops. */
export function rateMelody(model: RaagModel, swaras: readonly SwaraUnit[]): number {
  const pitches = swaras.map(getPitch);
  let cost = 0;
  for (let index = 2; index < pitches.length; index++) {
    const pitch = getItemAt(pitches, index);
    const weight = model.weighFigure(
      getItemAt(pitches, index - 2),
      getItemAt(pitches, index - 1),
      pitch,
    );
    cost += weight > 0 ? -UNWRITTEN_FIGURE_COST * Math.log(weight) : FORBIDDEN_FIGURE_COST;
    if (closesLoop(pitches, index, pitch)) cost += LOOP_COST;
  }
  return cost;
}

/** How often a figure of three notes comes a third time or more, which is dull and can pass for a tihai. */
export function countOverusedFigures(swaras: readonly SwaraUnit[]): number {
  const text = spellUnits(swaras);
  const counts = new Map<string, number>();
  for (let end = 3; end <= text.length; end++) {
    const figure = text.slice(end - 3, end);
    counts.set(figure, (counts.get(figure) ?? 0) + 1);
  }
  return sumNumbers([...counts.values()].map((count) => Math.max(0, count - 2)));
}
