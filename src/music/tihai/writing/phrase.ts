import {
  findGreatestCommonDivisor,
  isDivision,
  isSoundSpan,
  listOnsets,
  measureSpans,
  TICKS_PER_MATRA,
  type Span,
  type Ticks,
} from '../../model';

const HALF_MATRA_TICKS = TICKS_PER_MATRA / 2;

/** A phrase runs from its first stroke to the written end of its last. */
export function trimPhrase(spans: readonly Span[]): Span[] {
  const startIndex = spans.findIndex(isSoundSpan);
  if (startIndex < 0) return [];
  let endIndex = spans.findLastIndex(isSoundSpan) + 1;
  while (spans[endIndex]?.unit?.kind === 'sustain') endIndex++;
  return spans.slice(startIndex, endIndex);
}

/** The largest subdivision of a matra on which all of the phrase's strokes and rests begin. */
export function measurePulse(phrase: readonly Span[]): Ticks {
  const changes = listOnsets(phrase, ({ unit }) => unit?.kind !== 'sustain');
  return [...changes, measureSpans(phrase)].reduce(findGreatestCommonDivisor, TICKS_PER_MATRA);
}

/** The increment for a phrase's gap and start: its pulse if that subdivides a matra, else a half. */
export function getStepTicks(phrase: readonly Span[]): Ticks {
  const division = TICKS_PER_MATRA / measurePulse(phrase);
  return division > 1 && isDivision(division) ? TICKS_PER_MATRA / division : HALF_MATRA_TICKS;
}

/** The length of the phrase's last stroke. */
export function measureClosingStroke(phrase: readonly Span[]): Ticks {
  return measureSpans(phrase) - (listOnsets(phrase).at(-1) ?? 0);
}
