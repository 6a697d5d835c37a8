import { measureSpans, type GridTick, type LandingRule, type Span, type Ticks } from '../../model';
import { REST, SUSTAIN } from '../../units';
import { measureTihai } from '../analysis';
import { measureClosingStroke } from '../writing';

type GapStyle = 'held' | 'silent';

/** The notes of a tihai, before it is positioned. */
export interface TihaiMaterial {
  readonly phrase: readonly Span[];
  readonly gapStyle: GapStyle;
  /** A chakradar repeats an optional opening followed by a whole tihai of the phrase. */
  readonly chakradar: { readonly opening: readonly Span[] } | null;
}

export interface Placement {
  readonly startTick: GridTick;
  readonly gapTicks: Ticks;
  /** The gap between the three parts of a chakradar; unused otherwise. */
  readonly outerGapTicks: Ticks;
}

function repeatThrice(spans: readonly Span[], gapTicks: Ticks, gapStyle: GapStyle): Span[] {
  const gap = { unit: gapStyle === 'held' ? SUSTAIN : REST, ticks: gapTicks };
  return [...spans, gap, ...spans, gap, ...spans];
}

export function composeTihaiSpans(
  { phrase, gapStyle, chakradar }: TihaiMaterial,
  placement: Placement,
): Span[] {
  const tihai = repeatThrice(phrase, placement.gapTicks, gapStyle);
  return chakradar
    ? repeatThrice([...chakradar.opening, ...tihai], placement.outerGapTicks, gapStyle)
    : tihai;
}

export interface MaterialLengths {
  readonly phraseTicks: Ticks;
  /** Null for a plain tihai. */
  readonly openingTicks: Ticks | null;
  /** How far the tihai extends past its landing. */
  readonly overhangTicks: Ticks;
}

export function measureMaterial(
  { phrase, chakradar }: TihaiMaterial,
  rule: LandingRule,
): MaterialLengths {
  return {
    phraseTicks: measureSpans(phrase),
    openingTicks: chakradar && measureSpans(chakradar.opening),
    overhangTicks: rule === 'lastStroke' ? measureClosingStroke(phrase) : 0,
  };
}

/** P and G of the outermost repeats. */
export function getOuterShape(
  { phraseTicks, openingTicks }: MaterialLengths,
  gaps: Omit<Placement, 'startTick'>,
) {
  return openingTicks === null
    ? { phraseTicks, gapTicks: gaps.gapTicks }
    : {
        phraseTicks: openingTicks + measureTihai(phraseTicks, gaps.gapTicks),
        gapTicks: gaps.outerGapTicks,
      };
}
