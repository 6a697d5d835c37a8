// The builder solves within one part, so its ticks count from that part's first matra.
import { createDependencyCache } from '../../../utils/memoize';
import { createSuccess, mapResult, type Result } from '../../../utils/result';
import { getRaag, type Raag } from '../../catalog';
import { addPartAfter, setPartAim } from '../../edits';
import {
  addTicks,
  convertCellsToSpans,
  findWrittenRange,
  getLaterTick,
  getLayerCells,
  getMatraTick,
  getPart,
  getPartAim,
  isSoundSpan,
  measureSpans,
  sliceSpans,
  type Aim,
  type Composition,
  type GridRange,
  type GridTick,
  type LandingRule,
  type Part,
  type PartLayer,
  type Span,
} from '../../model';
import { getAimMatra } from '../analysis';
import type { TihaiMaterial } from './design';
import type { Movement } from './movement';
import type { LandingTarget } from './solver';

export const DESTINATIONS = ['this-part', 'new-line', 'every-matra'] as const;
type Destination = (typeof DESTINATIONS)[number];

/** The user's choices, other than the start and the gaps. Options that are off keep their notes. */
export interface BuildOptions extends PartLayer {
  readonly destination: Destination;
  readonly aim: Aim;
  readonly phrase: readonly Span[];
  /** True until the user changes the phrase that the builder took from the part's last notes. */
  readonly isPhraseProposed: boolean;
  readonly movement: Movement;
  readonly isChakradar: boolean;
  readonly opening: readonly Span[];
  /** "played" uses `gapNotes`. */
  readonly gapStyle: TihaiMaterial['gapStyle'] | 'played';
  readonly gapNotes: readonly Span[];
  readonly hasAddedLanding: boolean;
  readonly ending: readonly Span[];
  readonly cursorTick: GridTick;
  /** The tihai that the builder was opened on, which writing to this part replaces. */
  readonly sourceRange: GridRange | null;
}

/** What to build and where, as the solver needs it. */
export interface BuildRequest extends PartLayer {
  /** Has the destination part, with its aim. */
  readonly composition: Composition;
  readonly isNewPart: boolean;
  readonly raag: Raag;
  readonly material: TihaiMaterial;
  readonly isPhraseProposed: boolean;
  readonly movement: Movement;
  readonly target: LandingTarget;
  /** The layer from the part's start to the end of the notes that the tihai follows. */
  readonly precedingSpans: readonly Span[];
  readonly notesEndTick: GridTick;
  /** The cursor, or the end of the notes if that is later. */
  readonly cursorTick: GridTick;
  readonly replacedRange: GridRange | null;
}

/** The written spans of a layer before `endTick`; empty if they have no stroke. */
function readPrecedingSpans(part: Part, layerIndex: number, endTick = Infinity): Span[] {
  const layerSpans = convertCellsToSpans(getLayerCells(part.sections, layerIndex));
  const spans = sliceSpans(layerSpans, 0, endTick);
  if (!spans.some(isSoundSpan)) return [];
  return spans.slice(0, spans.findLastIndex(({ unit }) => unit !== null) + 1);
}

function getMaterial(options: BuildOptions): TihaiMaterial {
  const { phrase, opening, gapStyle } = options;
  return {
    phrase,
    chakradar: options.isChakradar ? { opening } : null,
    gapStyle: gapStyle === 'silent' ? 'silent' : 'held',
    gapNotes: gapStyle === 'played' ? options.gapNotes : [],
    ending: options.hasAddedLanding ? options.ending : [],
  };
}

/** Only swaras can move, so a repeat with any bol stays the same. */
export function canMoveRepeats({ phrase, opening, isChakradar }: BuildOptions): boolean {
  const spans = isChakradar ? [...opening, ...phrase] : phrase;
  return phrase.length > 0 && spans.every(({ unit }) => unit?.kind !== 'bol');
}

function prepareRequest(original: Composition, options: BuildOptions): Result<BuildRequest> {
  const { layerIndex, aim } = options;
  const isNewPart = options.destination !== 'this-part';
  const partIndex = options.partIndex + Number(isNewPart);
  const prepared = isNewPart ? addPartAfter(original, options.partIndex) : createSuccess(original);

  return mapResult(prepared, (withPart) => {
    const part = getPart(withPart.sections, partIndex);
    const composition =
      getPartAim(withPart, part) === aim ? withPart : setPartAim(withPart, partIndex, aim);
    const replacedRange = isNewPart ? null : options.sourceRange;
    const precedingSpans = readPrecedingSpans(part, layerIndex, replacedRange?.startTick);
    const notesEndTick = addTicks(getMatraTick(0), measureSpans(precedingSpans));
    const landingMatra = getAimMatra(composition, partIndex);
    const hasGat =
      partIndex === 0
        ? precedingSpans.length > 0
        : findWrittenRange(getPart(withPart.sections, 0).sections) !== null;
    // A gat's mukhda has its own first note, so a tihai aimed at it ends just before.
    const endsAtMukhda = aim === 'mukhda' && hasGat && !options.hasAddedLanding;
    return {
      composition,
      partIndex,
      layerIndex,
      isNewPart,
      raag: getRaag(composition.raagId),
      material: getMaterial(options),
      isPhraseProposed: options.isPhraseProposed,
      movement: canMoveRepeats(options) ? options.movement : 'same',
      target: {
        sections: part.sections,
        landingMatra,
        rule: endsAtMukhda ? 'phraseEnd' : 'lastStroke',
      },
      precedingSpans,
      notesEndTick,
      cursorTick: isNewPart ? notesEndTick : getLaterTick(notesEndTick, options.cursorTick),
      replacedRange,
    };
  });
}

const getCachedRequest = createDependencyCache<Result<BuildRequest>>();

/** Fails if there is no room for a new part. Memoised, so that writing reuses what the preview built. */
export function createBuildRequest(
  composition: Composition,
  options: BuildOptions,
): Result<BuildRequest> {
  return getCachedRequest(options, [composition], () => prepareRequest(composition, options));
}

export function changePhrase(request: BuildRequest, phrase: readonly Span[]): BuildRequest {
  return { ...request, material: { ...request.material, phrase } };
}

export function changeRule(request: BuildRequest, rule: LandingRule): BuildRequest {
  return { ...request, target: { ...request.target, rule } };
}

/** The request under each landing rule that applies to it, its own rule first. */
export function listRuleRequests(request: BuildRequest): BuildRequest[] {
  if (request.material.ending.length > 0) return [request];
  const otherRule = request.target.rule === 'lastStroke' ? 'phraseEnd' : 'lastStroke';
  return [request, changeRule(request, otherRule)];
}
