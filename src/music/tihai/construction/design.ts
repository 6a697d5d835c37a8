import {
  listOnsets,
  measureSpans,
  type GridTick,
  type LandingRule,
  type Span,
  type Ticks,
} from '../../model';
import { REST, SUSTAIN } from '../../units';
import { measureTihai } from '../analysis';
import { measureClosingStroke } from '../writing';

/** The notes of a tihai, before it is positioned. */
export interface TihaiMaterial {
  readonly phrase: readonly Span[];
  readonly gapStyle: 'held' | 'silent';
  /** A chakradar repeats an optional opening followed by a whole tihai of the phrase. */
  readonly chakradar: { readonly opening: readonly Span[] } | null;
  /** Strokes that begin each gap between phrases. */
  readonly gapNotes: readonly Span[];
  /** From the end of the last phrase to the end of an added landing stroke. */
  readonly ending: readonly Span[];
}

export interface Gaps {
  readonly gapTicks: Ticks;
  /** The gap between the three repeats of a chakradar; 0 otherwise. */
  readonly outerGapTicks: Ticks;
}

export interface Placement extends Gaps {
  readonly startTick: GridTick;
}

function joinRepeats(
  repeats: readonly (readonly Span[])[],
  gapTicks: Ticks,
  { gapStyle, gapNotes }: TihaiMaterial,
): Span[] {
  const pause = {
    unit: gapStyle === 'held' ? SUSTAIN : REST,
    ticks: gapTicks - measureSpans(gapNotes),
  };
  const gap = pause.ticks > 0 ? [...gapNotes, pause] : gapNotes;
  return repeats.flatMap((repeat, index) => (index === 0 ? repeat : [...gap, ...repeat]));
}

/** One outermost repeat: the phrase, or a chakradar's opening and inner tihai. */
export function composeRepeat(material: TihaiMaterial, { gapTicks }: Gaps): readonly Span[] {
  const { phrase, chakradar } = material;
  return chakradar
    ? [...chakradar.opening, ...joinRepeats([phrase, phrase, phrase], gapTicks, material)]
    : phrase;
}

/** `repeats` defaults to three copies of `composeRepeat`. */
export function composeTihaiSpans(
  material: TihaiMaterial,
  gaps: Gaps,
  repeats = [0, 1, 2].map(() => composeRepeat(material, gaps)),
): Span[] {
  const body = material.chakradar
    ? joinRepeats(repeats, gaps.outerGapTicks, { ...material, gapNotes: [] })
    : joinRepeats(repeats, gaps.gapTicks, material);
  return [...body, ...material.ending];
}

/** Each span of the material once, for measuring its pulse. */
export function listMaterialSpans(material: TihaiMaterial): Span[] {
  const { chakradar, phrase, gapNotes, ending } = material;
  return [...(chakradar?.opening ?? []), ...phrase, ...gapNotes, ...ending];
}

export interface MaterialLengths {
  readonly phraseTicks: Ticks;
  /** Null for a plain tihai. */
  readonly openingTicks: Ticks | null;
  /** How far the third repeat extends past the landing; negative before an added landing stroke. */
  readonly overhangTicks: Ticks;
  /** A gap holds its notes, and an added landing stroke is no later than a fourth repeat. */
  readonly minGaps: Gaps;
}

export function measureMaterial(material: TihaiMaterial, rule: LandingRule): MaterialLengths {
  const { phrase, chakradar, gapNotes, ending } = material;
  const closingTicks = rule === 'lastStroke' ? measureClosingStroke(phrase) : 0;
  const waitTicks = listOnsets(ending).at(-1) ?? 0;
  const gapNoteTicks = measureSpans(gapNotes);
  return {
    phraseTicks: measureSpans(phrase),
    openingTicks: chakradar && measureSpans(chakradar.opening),
    overhangTicks: ending.length > 0 ? -waitTicks : closingTicks,
    minGaps: chakradar
      ? { gapTicks: gapNoteTicks, outerGapTicks: waitTicks }
      : { gapTicks: Math.max(gapNoteTicks, waitTicks), outerGapTicks: 0 },
  };
}

/** P and G of the outermost repeats. */
export function getOuterShape({ phraseTicks, openingTicks }: MaterialLengths, gaps: Gaps) {
  return openingTicks === null
    ? { phraseTicks, gapTicks: gaps.gapTicks }
    : {
        phraseTicks: openingTicks + measureTihai(phraseTicks, gaps.gapTicks),
        gapTicks: gaps.outerGapTicks,
      };
}

/** The ticks from the tihai's start to its landing. */
export function measureToLanding(lengths: MaterialLengths, gaps: Gaps): Ticks {
  const shape = getOuterShape(lengths, gaps);
  return measureTihai(shape.phraseTicks, shape.gapTicks) - lengths.overhangTicks;
}
