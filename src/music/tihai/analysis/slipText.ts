// User-facing wording for a slip and for the repair that undoes it.
import { capitalizeWord } from '../../../utils/strings';
import { getRaag } from '../../catalog';
import { stepSwara } from '../../melody';
import { formatDuration, type Stroke } from '../../model';
import {
  describeSwara,
  formatBolInLatin,
  TAAR_SA_PITCH,
  transposeSwara,
  type SwaraUnit,
  type Unit,
} from '../../units';
import { measureSlips, type Slip } from '../detection';
import { getSlipTick } from './marks';
import { locateClockTick } from './partClock';
import type { Tihai } from './tihai';
import { describePosition } from './verdictText';

const MAX_NAMED_STROKE_COUNT = 4;

/** A unit of the slip's model repeat, as the slipped repeat should have it where the repeats move. */
export function getExpectedUnit<Source extends Unit>(
  { variation, raagId, reading }: Tihai,
  { repeatIndex, modelIndex }: Slip,
  unit: Source,
): Source | SwaraUnit {
  if (unit.kind !== 'swara' || !variation || !('count' in variation)) return unit;
  const count = variation.count * (repeatIndex - modelIndex);
  const moved =
    variation.kind === 'step'
      ? stepSwara(getRaag(raagId), unit, count, reading.scale)
      : transposeSwara(unit, (pitch) => pitch + count * TAAR_SA_PITCH);
  return moved ?? unit;
}

export function nameUnits(units: readonly Stroke['unit'][]): string {
  const names = units
    .slice(0, MAX_NAMED_STROKE_COUNT)
    .map((unit) =>
      unit.kind === 'swara' ? describeSwara(unit) : capitalizeWord(formatBolInLatin(unit.value)),
    );
  return names.join(' ') + (units.length > MAX_NAMED_STROKE_COUNT ? ' and more' : '');
}

function isDoubledStroke({ reading }: Tihai, { repeatIndex, actual }: Slip): boolean {
  const phrase = reading.phrases[repeatIndex];
  const getName = (offset: number) => {
    const stroke = phrase.strokes[actual.firstIndex - phrase.firstIndex + offset];
    return stroke && nameUnits([stroke.unit]);
  };
  return actual.strokes.length === 1 && [getName(-1), getName(1)].includes(getName(0));
}

export function describeSlip(tihai: Tihai, slip: Slip): { message: string; repairTitle: string } {
  const repeatNumber = slip.repeatIndex + 1;
  const position = describePosition(locateClockTick(tihai.clock, getSlipTick(slip)));
  const actual = nameUnits(slip.actual.strokes.map(({ unit }) => unit));
  const expected = nameUnits(
    slip.expected.strokes.map(({ unit }) => getExpectedUnit(tihai, slip, unit)),
  );
  const describe = (predicate: string, repairTitle: string) => ({
    message: `Repeat ${repeatNumber} ${predicate}.`,
    repairTitle,
  });

  if (actual === expected) {
    const addedTicks = measureSlips([slip]);
    const length = `${formatDuration(Math.abs(addedTicks))} ${addedTicks > 0 ? 'longer' : 'less'}`;
    return describe(
      actual ? `has a different rhythm on ${position}` : `waits ${length} at ${position}`,
      `Match the rhythm of repeat ${slip.modelIndex + 1}`,
    );
  }
  if (!actual) return describe(`lacks ${expected} on ${position}`, `Put ${expected} back`);
  if (expected) {
    return describe(
      `has ${actual} on ${position}, in place of ${expected}`,
      `Change ${actual} to ${expected}`,
    );
  }
  return isDoubledStroke(tihai, slip)
    ? describe(`has ${actual} twice, at ${position}`, `Remove one ${actual}`)
    : describe(`has an extra ${actual} on ${position}`, `Remove the extra ${actual}`);
}
