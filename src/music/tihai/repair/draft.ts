// A tihai taken apart, so that each repeat and gap can be changed alone and variations survive.
import { sliceSpans, type LandingRule, type SavedShape, type Span, type Ticks } from '../../model';
import { REST, SUSTAIN } from '../../units';
import { readTihaiSpans, type Tihai, type TihaiSpans } from '../analysis';

export interface TihaiDraft extends TihaiSpans {
  /** How far the start moves. */
  readonly shiftTicks: Ticks;
  readonly movesLeadIn: boolean;
  /** Null where the phrases shrink or grow, which no single P describes. */
  readonly shape: SavedShape | null;
  readonly landingRule: LandingRule | null;
}

export function createDraft(tihai: Tihai): TihaiDraft {
  const { source, phraseTicks, gapTicks, variation } = tihai;
  const shape = { source: source === 'user' ? source : 'builder', phraseTicks, gapTicks } as const;
  return {
    ...readTihaiSpans(tihai),
    shiftTicks: 0,
    movesLeadIn: false,
    shape: variation && 'phraseLengths' in variation ? null : shape,
    landingRule: tihai.heldRule,
  };
}

export function joinDraft({ phrases, gaps, ending }: TihaiSpans): Span[] {
  return phrases.flatMap((phrase, repeatIndex) => [...phrase, ...(gaps[repeatIndex] ?? ending)]);
}

export function isSilentGap(gap: readonly Span[]): boolean {
  const lastSpan = gap.at(-1);
  return lastSpan !== undefined && (lastSpan.unit === null || lastSpan.unit.kind === 'rest');
}

/** Cuts each gap at its end, or continues its hold or silence. */
export function setDraftGap(draft: TihaiDraft, gapTicks: Ticks): TihaiDraft {
  const resizeGap = (gap: readonly Span[]) => {
    const isSilent = gap.length > 0 ? isSilentGap(gap) : draft.gaps.some(isSilentGap);
    return sliceSpans([...gap, { unit: isSilent ? REST : SUSTAIN, ticks: gapTicks }], 0, gapTicks);
  };
  return {
    ...draft,
    gaps: draft.gaps.map(resizeGap),
    shape: draft.shape && { ...draft.shape, gapTicks },
  };
}
