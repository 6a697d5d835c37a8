// User-facing wording for a tihai's verdict.
import { capitalizeWord } from '../../../utils/strings';
import {
  formatDuration,
  formatMatras,
  TICKS_PER_MATRA,
  type TickLocation,
  type Ticks,
} from '../../model';
import { hasUnequalGaps, measureTihai, type TihaiVariation } from '../detection';
import type { Tihai } from './tihai';

type Position = Pick<TickLocation, 'matraNumber' | 'offsetTicks'>;

/** The matra number with its fraction: "9" or "9.5". */
export function formatPosition({ matraNumber, offsetTicks }: Position): string {
  return formatMatras(matraNumber * TICKS_PER_MATRA + offsetTicks);
}

/** "sam" or "matra 9.5". */
export function describePosition(location: Position): string {
  const position = formatPosition(location);
  return position === '1' ? 'sam' : `matra ${position}`;
}

export function describeMatra(matraNumber: number): string {
  return describePosition({ matraNumber, offsetTicks: 0 });
}

/** "sam", "matra 9" or "the mukhda". */
export function describeAim({ aim }: Pick<Tihai, 'aim'>): string {
  return aim === 'mukhda' ? 'the mukhda' : describeMatra(aim);
}

/** "P 5 · G 0.5". */
export function formatPhraseAndGap(shape: Pick<Tihai, 'phraseTicks' | 'gapTicks'>): string {
  return `P ${formatMatras(shape.phraseTicks)} · G ${formatMatras(shape.gapTicks)}`;
}

/** The short verdict for a badge: "Lands on sam" or "1 matra late". */
export function formatStatus(tihai: Pick<Tihai, 'status' | 'landing' | 'aim' | 'reading'>): string {
  const { missTicks } = tihai.landing;
  switch (tihai.status) {
    case 'lands':
      return `Lands on ${describeAim(tihai)}`;
    case 'meetsMukhda':
      return 'Meets the mukhda';
    case 'noLandingStroke':
      return `Ends at ${describeAim(tihai)}`;
    case 'repeatsDiffer':
      return 'Repeats differ';
    case 'extraRepeat':
      return `Played ${tihai.reading.repeatCount} times`;
    case 'misses':
      return `${formatDuration(Math.abs(missTicks))} ${missTicks > 0 ? 'late' : 'early'}`;
    case 'unequalGaps':
      return 'Gaps differ';
    case 'phraseTooShort':
      return 'Phrase too short';
  }
}

/** The checker's headline, which is about the landing unless the tihai fails for another reason. */
export function formatHeadline(tihai: Tihai): string {
  const { status, landing, marks, meetsMukhda } = tihai;
  if (status === 'unequalGaps') return 'The gaps differ';
  if (status === 'phraseTooShort') return tihai.verdict.label;
  if (status === 'misses') {
    const side = landing.missTicks > 0 ? 'past' : 'before';
    return `${formatDuration(Math.abs(landing.missTicks))} ${side} ${describeAim(tihai)}`;
  }
  const strokelessStatus = meetsMukhda ? 'meetsMukhda' : 'noLandingStroke';
  return formatStatus({ ...tihai, status: marks.landingUnit ? 'lands' : strokelessStatus });
}

/** "a step lower each time" or "gopuchha: 5, 4, 3". */
export function describeVariation(variation: TihaiVariation): string {
  if ('phraseLengths' in variation) {
    return `${variation.kind}: ${variation.phraseLengths.map(formatMatras).join(', ')}`;
  }
  const stepCount = Math.abs(variation.count);
  const steps = stepCount === 1 ? 'a step' : `${stepCount} steps`;
  const direction = variation.count > 0 ? 'higher' : 'lower';
  return `${variation.kind === 'octave' ? 'an octave' : steps} ${direction} each time`;
}

function describeForm({ form, variation }: Tihai): string {
  if (!variation) return `${form}, and all three repeats match`;
  return 'count' in variation
    ? `${form}, ${describeVariation(variation)}`
    : describeVariation(variation);
}

/** The sentences under the headline. Slips are left to `listFindings`. */
export function describeTihai(tihai: Tihai): string {
  const { status, landing, heldRule, doRepeatsAgree } = tihai;
  if (status === 'phraseTooShort') return 'A phrase must last at least one matra (P ≥ 1).';
  const ending = `The tihai ends ${landing.rule === 'lastStroke' ? 'on' : 'at'}`;
  return [
    doRepeatsAgree && status === 'misses' && `${ending} ${describePosition(landing.location)}.`,
    doRepeatsAgree && tihai.reading.repeatCount === 3 && `${capitalizeWord(describeForm(tihai))}.`,
    heldRule && `Held to its ${heldRule === 'lastStroke' ? 'last stroke' : 'phrase end'}.`,
    tihai.source === 'user' && 'Read with your own P and G.',
  ]
    .filter(Boolean)
    .join(' ');
}

function describeSurplus({ reading }: Tihai, surplusTicks: Ticks): string {
  const amount = formatMatras(Math.abs(surplusTicks));
  if (hasUnequalGaps(reading) && reading.slips.length === 0) {
    return `, ${surplusTicks > 0 ? 'plus' : 'less'} ${amount} in the second gap`;
  }
  return surplusTicks > 0 ? `, plus the extra ${amount}` : `, less the missing ${amount}`;
}

/** "3 × 5 + 2 × 1 = 17" and ": 16 matras, then the stroke on sam". Joined, they are one sentence. */
export function describeSum(tihai: Tihai): { equation: string; remark: string } {
  const { phraseTicks, gapTicks, reading, landing } = tihai;
  const totalTicks = measureTihai(phraseTicks, gapTicks);
  const equation = `3 × ${formatMatras(phraseTicks)} + 2 × ${formatMatras(gapTicks)} = ${formatMatras(totalTicks)}`;
  const { startTick } = reading.phrases[0];
  const surplusTicks = reading.phrases[2].endTick - startTick - totalTicks;
  if (surplusTicks !== 0) return { equation, remark: describeSurplus(tihai, surplusTicks) };
  const position = describePosition(landing.location);
  const remark =
    landing.rule === 'phraseEnd'
      ? `: it ends at ${position}`
      : `: ${formatDuration(reading.lastStroke.tick - startTick)}, then the stroke on ${position}`;
  return { equation, remark };
}
