// A kaida or rela repeats its figures freely. It is known by its two halves: the khali plays the
// bhari again, with closed strokes in place of the open ones.
import { TICKS_PER_MATRA, type PerformedTick, type Ticks } from '../../model';
import { getBolStroke } from '../../units';
import type { DetectionContext } from './context';
import { isDha } from './landingStroke';
import { doRepeatsAgree, getClosingStroke, type TihaiReading } from './reading';
import { findStrokeIndex, type StrokeSequence } from './sequence';

const CLOSED_STROKES = new Map(
  Object.entries({
    dha: 'ta',
    dhe: 'te',
    dhet: 'tet',
    dhi: 'ti',
    dhin: 'tin',
    ga: 'ka',
    ge: 'ke',
    gi: 'ki',
  }),
);
const VARIATION_AVARTAN_COUNTS = [1 / 2, 1, 2, 4];
const MIN_MIRRORED_SHARE = 2 / 3;

function findBolAt(sequence: StrokeSequence, tick: number): string | null {
  const stroke = sequence.strokes[findStrokeIndex(sequence, tick)];
  return stroke?.tick === tick ? getBolStroke(stroke.unit.value) : null;
}

function getClosedStroke(bol: string | null): string | null {
  return bol && (CLOSED_STROKES.get(bol) ?? bol);
}

function isVariation(sequence: StrokeSequence, startTick: number, halfTicks: Ticks): boolean {
  const opening = findBolAt(sequence, startTick);
  if (!opening || findBolAt(sequence, startTick + halfTicks) !== CLOSED_STROKES.get(opening)) {
    return false;
  }
  const bhariTicks = sequence.ticks.slice(
    findStrokeIndex(sequence, startTick),
    findStrokeIndex(sequence, startTick + halfTicks),
  );
  const isMirrored = (tick: number) =>
    getClosedStroke(findBolAt(sequence, tick)) ===
    getClosedStroke(findBolAt(sequence, tick + halfTicks));
  return bhariTicks.filter(isMirrored).length >= MIN_MIRRORED_SHARE * bhariTicks.length;
}

/** A variation starts on sam, or halfway through the avartan. */
function isInVariation(
  sequence: StrokeSequence,
  tick: PerformedTick,
  { locateTick }: DetectionContext,
): boolean {
  const { taal, matraNumber, offsetTicks } = locateTick(tick);
  const avartanTicks = taal.matras * TICKS_PER_MATRA;
  const stepTicks = avartanTicks / 2;
  const latestStartTick = tick - (((matraNumber - 1) * TICKS_PER_MATRA + offsetTicks) % stepTicks);
  return VARIATION_AVARTAN_COUNTS.some((avartanCount) => {
    const lengthTicks = avartanCount * avartanTicks;
    for (let startTick = latestStartTick; startTick > tick - lengthTicks; startTick -= stepTicks) {
      if (isVariation(sequence, startTick, lengthTicks / 2)) return true;
    }
    return false;
  });
}

/** Repeats that close on Dha, on the aim or as the last stroke, are a tihai even in a kaida. */
export function isKaidaFigure(
  sequence: StrokeSequence,
  reading: TihaiReading,
  context: DetectionContext,
): boolean {
  const closingStroke = getClosingStroke(reading);
  // The next variation also opens on Dha, so an added landing stroke counts only as the last.
  const finalStroke = doRepeatsAgree(reading) ? reading.lastStroke : closingStroke;
  const concludesOnDha =
    (isDha(closingStroke) && context.aimTicks.has(closingStroke.tick)) ||
    (isDha(finalStroke) && finalStroke === sequence.strokes.at(-1));
  if (concludesOnDha) return false;
  return [reading.phrases[0].startTick, closingStroke.tick].every((tick) =>
    isInVariation(sequence, tick, context),
  );
}
