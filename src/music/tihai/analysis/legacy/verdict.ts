// User-facing wording for a tihai check.
import { capitalizeWord } from '../../../../utils/strings';
import {
  formatDuration,
  formatMatras,
  locateTick,
  TICKS_PER_MATRA,
  type TickLocation,
} from '../../../model';
import { describeUnit } from '../../../notation';
import type { TihaiCheck } from './check';
import { classifyTihai } from './form';
import { measureTihai, type RepeatDifference, type TihaiReading } from './reading';

/** The matra number with its fraction: "9" or "9.5". */
export function formatPosition(
  location: Pick<TickLocation, 'matraNumber' | 'offsetTicks'>,
): string {
  return formatMatras(location.matraNumber * TICKS_PER_MATRA + location.offsetTicks);
}

/** "sam" or "matra 9.5". */
export function describePosition(
  location: Pick<TickLocation, 'matraNumber' | 'offsetTicks'>,
): string {
  const position = formatPosition(location);
  return position === '1' ? 'sam' : `matra ${position}`;
}

export function describeMatra(matraNumber: number): string {
  return describePosition({ matraNumber, offsetTicks: 0 });
}

/** The short verdict for a badge: "Lands on sam" or "1 matra late". */
export function formatVerdictLabel({ status, landing, landingMatra }: TihaiCheck): string {
  switch (status) {
    case 'pass':
      return `${landing.rule === 'lastStroke' ? 'Lands on' : 'Ends at'} ${describeMatra(landingMatra)}`;
    case 'miss':
      return `${formatDuration(Math.abs(landing.missTicks))} ${landing.missTicks > 0 ? 'late' : 'early'}`;
    case 'phraseTooShort':
      return 'Phrase too short';
    case 'noRepeats':
      return 'No tihai yet';
  }
}

export function formatVerdictHeadline(check: TihaiCheck): string {
  const { status, landing } = check;
  const target = describeMatra(check.landingMatra);
  if (status === 'noRepeats') return 'No three repeats found';
  if (status === 'miss') {
    return `${formatDuration(Math.abs(landing.missTicks))} ${landing.missTicks > 0 ? 'past' : 'before'} ${target}`;
  }
  const label = formatVerdictLabel(check);
  const hasStrokeOnLanding = check.reading?.lastStroke.tick === landing.tick;
  return status === 'pass' && !hasStrokeOnLanding
    ? `${label}. No stroke falls on ${target}`
    : label;
}

export function describeLanding({ status, landing }: TihaiCheck): string {
  if (status === 'phraseTooShort') return 'A phrase must last at least one matra (P ≥ 1).';
  const position = describePosition(landing.location);
  return landing.rule === 'lastStroke'
    ? `The last stroke lands on ${position}.`
    : `The third phrase ends at ${position}.`;
}

export function describeRepeats(check: TihaiCheck, reading: TihaiReading): string {
  const form = capitalizeWord(classifyTihai(check.timeline, reading));
  return reading.differences.length === 0
    ? `${form}, and all three repeats match.`
    : `${form}, but the repeats differ.`;
}

/** "Damdar from matra 3". */
export function describeFormAndStart({ timeline }: TihaiCheck, reading: TihaiReading): string {
  return `${capitalizeWord(classifyTihai(timeline, reading))} from ${describePosition(locateTick(timeline, reading.startTick))}`;
}

/** R = 3P + 2G. Under the last-stroke rule the closing stroke is counted with the gap. */
export function formatTihaiSum(check: TihaiCheck, reading: TihaiReading): string {
  const periodTicks = reading.phraseTicks + reading.gapTicks;
  const totalTicks = check.landing.tick - reading.startTick;
  const phraseTicks = Math.min(totalTicks - 2 * periodTicks, periodTicks);
  const gapTicks = periodTicks - phraseTicks;
  const remainderTicks = totalTicks - measureTihai(phraseTicks, gapTicks);
  const remainder = remainderTicks > 0 ? ` + ${formatMatras(remainderTicks)}` : '';
  return `3 × ${formatMatras(phraseTicks)} + 2 × ${formatMatras(gapTicks)}${remainder} = ${formatMatras(totalTicks)}`;
}

/** "P 5 · G 0.5". */
export function formatPhraseAndGap(shape: Pick<TihaiReading, 'phraseTicks' | 'gapTicks'>): string {
  return `P ${formatMatras(shape.phraseTicks)} · G ${formatMatras(shape.gapTicks)}`;
}

export function describeDifference(check: TihaiCheck, difference: RepeatDifference): string {
  const [actual, expected] = [difference.actual, difference.expected].map((stroke) =>
    stroke ? describeUnit(stroke.unit) : 'no stroke',
  );
  const position = describePosition(locateTick(check.timeline, difference.tick));
  return `Repeat ${difference.repeatIndex + 1} has ${actual} on ${position}, in place of ${expected}`;
}
