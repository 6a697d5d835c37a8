import { getItemAt } from '../../../utils/arrays';
import { createSuccess, type Result } from '../../../utils/result';
import {
  addTicks,
  convertCellsToSpans,
  convertToGridRange,
  convertToTickRange,
  getLayerCells,
  getMatraIndex,
  getMatraTick,
  getPartAt,
  getRangeCells,
  readSpans,
  TICKS_PER_MATRA,
  type Composition,
  type GridRange,
  type GridTick,
  type LandingRule,
  type MatraRange,
  type PerformedTick,
  type Span,
} from '../../model';
import {
  checkTihai,
  findInnerTihai,
  getTihaiEndTick,
  isDeliberateTihai,
  listPhraseRanges,
  type TihaiCheck,
  type TihaiReading,
} from '../analysis';
import { getOccupiedRange, isSilentGap } from '../repair';
import { trimPhrase, writeTihai, type WrittenTihai } from '../writing';
import {
  composeTihaiSpans,
  getOuterShape,
  measureMaterial,
  type Placement,
  type TihaiMaterial,
} from './design';
import type { LandingTarget } from './solver';

export interface BuilderDraft {
  readonly layerIndex: number;
  readonly material: TihaiMaterial;
  /** Null selects the most musical placement. */
  readonly placement: Placement | null;
  readonly landingMatra: number;
  /** The stored rule while the draft is the grid's own tihai; null once the phrase is new. */
  readonly landingRule: LandingRule | null;
  /** The grid ticks that the draft was read from, which writing it clears. */
  readonly sourceRange: GridRange | null;
  /** Suggested placements start at or after this grid tick, so they overwrite nothing before it. */
  readonly minStartTick: GridTick;
}

export interface BuiltTihai extends WrittenTihai {
  readonly check: TihaiCheck | null;
}

/** The grid tick after the last written matra before `endIndex`. */
function findWrittenEndTick(
  composition: Composition,
  layerIndex: number,
  endIndex?: number,
): GridTick {
  const cells = getLayerCells(composition.sections, layerIndex).slice(0, endIndex);
  return getMatraTick(cells.findLastIndex((cell) => cell !== null) + 1);
}

function readExistingTihai(check: TihaiCheck, reading: TihaiReading) {
  const readRange = (startTick: PerformedTick, endTick: PerformedTick): Span[] =>
    readSpans(check.timeline, check.scope.layerIndex, { startTick, endTick });

  const inner = findInnerTihai(reading);
  // The inner closing stroke is held into the outer gap, so its P is measured from the outer P.
  const excessTicks = inner ? getTihaiEndTick(inner) - reading.startTick - reading.phraseTicks : 0;
  const isChakradar = inner?.differences.length === 0 && inner.gapTicks + excessTicks >= 0;
  const shape = isChakradar
    ? {
        startTick: inner.startTick,
        phraseTicks: inner.phraseTicks - excessTicks,
        gapTicks: inner.gapTicks + excessTicks,
      }
    : reading;
  const { startTick, endTick } = getItemAt(listPhraseRanges(shape), 0);
  const sourceRange = convertToGridRange(check.timeline, getOccupiedRange(reading));
  const material: TihaiMaterial = {
    phrase: trimPhrase(readRange(startTick, endTick)),
    gapStyle: isSilentGap(readRange(endTick, addTicks(endTick, shape.gapTicks)))
      ? 'silent'
      : 'held',
    chakradar: isChakradar ? { opening: readRange(reading.startTick, startTick) } : null,
  };
  const placement = {
    startTick: sourceRange.startTick,
    gapTicks: shape.gapTicks,
    outerGapTicks: isChakradar ? reading.gapTicks : 0,
  };
  return { material, placement, sourceRange };
}

/** Starts from the tihai in scope, else from the selection as a phrase, else from nothing. */
export function createBuilderDraft(
  composition: Composition,
  layerIndex: number,
  selection: MatraRange | null,
): BuilderDraft {
  const writtenEndTick = findWrittenEndTick(composition, layerIndex);
  const emptyDraft: BuilderDraft = {
    layerIndex,
    material: { phrase: [], gapStyle: 'held', chakradar: null },
    placement: null,
    landingMatra: composition.landingMatra,
    landingRule: null,
    sourceRange: null,
    minStartTick: writtenEndTick,
  };

  const check = checkTihai(composition, selection ?? { layerIndex });
  if (check?.reading && isDeliberateTihai(check)) {
    const existing = readExistingTihai(check, check.reading);
    const startIndex = Math.floor(existing.sourceRange.startTick / TICKS_PER_MATRA);
    const minStartTick = findWrittenEndTick(composition, layerIndex, startIndex);
    return {
      ...emptyDraft,
      ...existing,
      landingRule: check.landing.rule === 'phraseEnd' ? 'phraseEnd' : null,
      minStartTick,
    };
  }
  if (!selection) return emptyDraft;

  const phrase = trimPhrase(convertCellsToSpans(getRangeCells(composition.sections, selection)));
  const draft = { ...emptyDraft, material: { ...emptyDraft.material, phrase } };
  const sourceRange = convertToTickRange(selection);
  // A phrase from mid-piece is copied; one that ends the layer is replaced by its tihai.
  if (sourceRange.endTick < writtenEndTick) return draft;
  return {
    ...draft,
    sourceRange,
    minStartTick: findWrittenEndTick(composition, layerIndex, selection.startIndex),
  };
}

export function getDraftTarget(composition: Composition, draft: BuilderDraft): LandingTarget {
  return {
    sections: composition.sections,
    landingMatra: draft.landingMatra,
    rule: draft.landingRule ?? 'lastStroke',
  };
}

export function buildTihai(
  composition: Composition,
  draft: BuilderDraft,
  placement: Placement,
): Result<BuiltTihai> {
  const { layerIndex, material, landingMatra, landingRule } = draft;
  const shape = getOuterShape(
    measureMaterial(material, getDraftTarget(composition, draft).rule),
    placement,
  );
  const written = writeTihai(
    { ...composition, landingMatra },
    composeTihaiSpans(material, placement),
    {
      partIndex: getPartAt(composition.sections, getMatraIndex(placement.startTick)).partIndex,
      layerIndex,
      startTick: placement.startTick,
      shape: { ...shape, source: 'builder' },
      landingRule,
    },
    draft.sourceRange,
  );
  if (!written.ok) return written;

  return createSuccess({
    ...written.value,
    check: checkTihai(written.value.composition, written.value.range),
  });
}
