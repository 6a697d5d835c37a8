// What the builder opens with.
import { getItemAt } from '../../../utils/arrays';
import {
  addTicks,
  convertCellsToSpans,
  convertToMatraInterval,
  findWrittenRange,
  getLayerCells,
  getMatraTick,
  getPart,
  getPartAim,
  getRangeCells,
  isSoundSpan,
  listReadings,
  sliceSpans,
  TICKS_PER_MATRA,
  type Composition,
  type MatraRange,
  type Part,
  type PartAddress,
  type Span,
} from '../../model';
import { isSoundUnit, REST } from '../../units';
import {
  analyzeComposition,
  checkRange,
  measureTihai,
  readTihaiSpans,
  type Tihai,
} from '../analysis';
import { isSilentGap } from '../repair';
import { trimPhrase } from '../writing';
import type { BuilderDraft } from './draft';
import { findMovement } from './movement';
import { proposePhrase } from './proposal';
import { createBuildRequest, type BuildOptions } from './request';

const MIN_DELIBERATE_NOTE_COUNT = 3;

/** Blank time inside a phrase is written as rests. */
export function convertToPhrase(spans: readonly Span[]): Span[] {
  return trimPhrase(spans).map(({ unit, ticks }) => ({ unit: unit ?? REST, ticks }));
}

/** A taan often ends in short or moving repeats by chance. It is to be finished, not replaced. */
function isDeliberate(tihai: Tihai, part: Part): boolean {
  const noteCount = getItemAt(readTihaiSpans(tihai).phrases, 0).filter(isSoundSpan).length;
  const opensPart =
    tihai.start.matraIndex - part.startIndex === findWrittenRange(part.sections)?.startIndex;
  if (tihai.source !== 'automatic' || tihai.verdict.tone === 'pass') return true;
  return !tihai.variation && (opensPart || noteCount >= MIN_DELIBERATE_NOTE_COUNT);
}

/** The tihai under the cursor, else the one that closes the cursor's part and layer. */
function findCursorTihai(
  composition: Composition,
  part: Part,
  cursor: PartAddress,
): Tihai | undefined {
  const cells = getLayerCells(part.sections, cursor.layerIndex);
  const lastStrokeIndex = part.startIndex + cells.findLastIndex((cell) => cell?.some(isSoundUnit));
  const { tihais } = getItemAt(analyzeComposition(composition).parts, part.partIndex);
  const findTihaiOver = (matraIndex: number) =>
    tihais.find(({ layerIndex, range }) => {
      const { startIndex, endIndex } = convertToMatraInterval(range);
      return layerIndex === cursor.layerIndex && startIndex <= matraIndex && matraIndex < endIndex;
    });
  return findTihaiOver(cursor.matraIndex) ?? findTihaiOver(lastStrokeIndex);
}

/** Splits the first repeat into the builder's phrase, gap and opening. */
function splitRepeat({ inner, phraseTicks, gapTicks }: Tihai, repeat: Span[], outerGap: Span[]) {
  // The inner closing stroke may be held into the outer gap, so its P is measured from the outer P.
  const excessTicks = inner
    ? inner.offsetTicks + measureTihai(inner.phraseTicks, inner.gapTicks) - phraseTicks
    : 0;
  if (!inner || inner.gapTicks + excessTicks < 0) {
    return { opening: null, phrase: repeat, gap: outerGap, gaps: { gapTicks, outerGapTicks: 0 } };
  }
  const gapOffset = inner.offsetTicks + inner.phraseTicks - excessTicks;
  const gaps = { gapTicks: inner.gapTicks + excessTicks, outerGapTicks: gapTicks };
  return {
    opening: sliceSpans(repeat, 0, inner.offsetTicks),
    phrase: sliceSpans(repeat, inner.offsetTicks, gapOffset),
    gap: sliceSpans(repeat, gapOffset, gapOffset + gaps.gapTicks),
    gaps,
  };
}

function reopenTihai(tihai: Tihai, part: Part, defaults: BuildOptions): BuilderDraft {
  const spans = readTihaiSpans(tihai);
  const { opening, phrase, gap, gaps } = splitRepeat(
    tihai,
    getItemAt(spans.phrases, 0),
    getItemAt(spans.gaps, 0),
  );
  const partOffsetTicks = part.startIndex * TICKS_PER_MATRA;
  const startTick = addTicks(tihai.range.startTick, -partOffsetTicks);
  const gapNotes = gap.slice(0, gap.findLastIndex(isSoundSpan) + 1);
  const pauseStyle = [gap, ...spans.gaps].some(isSilentGap) ? 'silent' : 'held';
  const reading = listReadings(part.sections).find(
    (saved) => saved.layerIndex === tihai.layerIndex && saved.startTick === startTick,
  );
  return {
    options: {
      ...defaults,
      phrase,
      movement: findMovement(tihai.variation),
      isChakradar: opening !== null,
      opening: opening ?? [],
      gapStyle: gapNotes.length > 0 ? 'played' : pauseStyle,
      gapNotes,
      hasAddedLanding: tihai.hasAddedLanding,
      ending: tihai.hasAddedLanding ? spans.ending : [],
      cursorTick: startTick,
      sourceRange: { startTick, endTick: addTicks(tihai.range.endTick, -partOffsetTicks) },
    },
    chosenWay: {
      ...gaps,
      startTick,
      phrase,
      addedCount: 0,
      division: null,
      rule: tihai.landing.rule,
      isRuleHeld: Boolean(reading?.landingRule),
    },
    previousWay: null,
  };
}

/**
 * Starts from the tihai in the selection or at the cursor, else from the selection as a phrase,
 * else from the last notes of the cursor's part.
 */
export function createBuilderDraft(
  composition: Composition,
  cursor: PartAddress,
  selection: MatraRange | null,
): BuilderDraft {
  const { sections } = composition;
  const part = getPart(sections, cursor.partIndex);
  const defaults: BuildOptions = {
    partIndex: cursor.partIndex,
    layerIndex: cursor.layerIndex,
    destination: 'this-part',
    aim: getPartAim(composition, part),
    phrase: selection
      ? convertToPhrase(convertCellsToSpans(getRangeCells(sections, selection)))
      : [],
    isPhraseProposed: false,
    movement: 'same',
    isChakradar: false,
    opening: [],
    gapStyle: 'held',
    gapNotes: [],
    hasAddedLanding: false,
    ending: [],
    cursorTick: getMatraTick(cursor.matraIndex - part.startIndex),
    sourceRange: null,
  };

  const tihai = selection
    ? checkRange(composition, selection)
    : findCursorTihai(composition, part, cursor);
  // A tihai that runs on into the next part cannot be replaced without touching that part.
  if (tihai && tihai.range.endTick <= getMatraTick(part.endIndex) && isDeliberate(tihai, part)) {
    return reopenTihai(tihai, part, defaults);
  }
  const request = createBuildRequest(composition, defaults);
  const options =
    defaults.phrase.length === 0 && request.ok
      ? { ...defaults, phrase: proposePhrase(request.value), isPhraseProposed: true }
      : defaults;
  return { options, chosenWay: null, previousWay: null };
}
