// "Lands with" and "Read as", which change how a tihai is read and never its notes.
import { removeReadings, saveReading } from '../../edits';
import {
  addTicks,
  convertCellsToSpans,
  convertToTickRange,
  getMatraTick,
  getRangeCells,
  listOnsets,
  listReadings,
  measureSpans,
  type Composition,
  type GridRange,
  type LandingRule,
  type MatraRange,
  type Ticks,
} from '../../model';
import { readTihaiSpans, type Tihai } from '../analysis';
import { getStepTicks, trimPhrase } from '../writing';

/** A start, P and G for the notes of a range. */
export interface ReadingDraft extends GridRange {
  readonly layerIndex: number;
  readonly phraseTicks: Ticks;
  readonly gapTicks: Ticks;
  readonly landingRule: LandingRule | null;
  /** The increment of each value. */
  readonly stepTicks: Ticks;
  /** False while it is only the checker's suggestion. */
  readonly isSaved: boolean;
}

/** A `landingRule` of null lets either rule pass again. */
export function holdLandingRule(
  composition: Composition,
  { range, layerIndex, source, phraseTicks, gapTicks }: Tihai,
  landingRule: LandingRule | null,
): Composition {
  const shape = source === 'automatic' ? null : { source, phraseTicks, gapTicks };
  return shape || landingRule
    ? saveReading(composition, { ...range, layerIndex, shape, landingRule })
    : removeReadings(composition, layerIndex, range);
}

function suggestFromTihai(tihai: Tihai): ReadingDraft {
  const { range, layerIndex, phraseTicks, gapTicks, heldRule } = tihai;
  const stepTicks = getStepTicks(readTihaiSpans(tihai).phrases.flat());
  return {
    ...range,
    layerIndex,
    phraseTicks,
    gapTicks,
    stepTicks,
    landingRule: heldRule,
    isSaved: false,
  };
}

/** Three equal phrases over all the notes of `scope`. */
function suggestThirds({ sections }: Composition, scope: MatraRange): ReadingDraft | null {
  const spans = convertCellsToSpans(getRangeCells(sections, scope));
  const [firstOnset, , thirdOnset] = listOnsets(spans);
  if (firstOnset === undefined || thirdOnset === undefined) return null;
  const notes = trimPhrase(spans);
  const startTick = addTicks(getMatraTick(scope.startIndex), firstOnset);
  const stepTicks = getStepTicks(notes);
  return {
    layerIndex: scope.layerIndex,
    startTick,
    endTick: addTicks(startTick, measureSpans(notes)),
    phraseTicks: Math.ceil(measureSpans(notes) / 3 / stepTicks) * stepTicks,
    gapTicks: 0,
    stepTicks,
    landingRule: null,
    isSaved: false,
  };
}

/** What "Read as" shows for `tihai`, or for `scope` if it has none. Null if there are too few strokes. */
export function getReadingDraft(
  composition: Composition,
  scope: MatraRange,
  tihai: Tihai | null,
): ReadingDraft | null {
  const suggestion = tihai ? suggestFromTihai(tihai) : suggestThirds(composition, scope);
  if (!suggestion) return null;
  const range = tihai?.range ?? convertToTickRange(scope);
  const saved = listReadings(composition.sections).find(
    ({ layerIndex, shape, startTick, endTick }) =>
      layerIndex === suggestion.layerIndex &&
      shape?.source === 'user' &&
      startTick < range.endTick &&
      endTick > range.startTick,
  );
  return saved ? { ...suggestion, ...saved, ...saved.shape, isSaved: true } : suggestion;
}

export function saveUserReading(composition: Composition, draft: ReadingDraft): Composition {
  const { layerIndex, startTick, endTick, phraseTicks, gapTicks, landingRule } = draft;
  const shape = { source: 'user', phraseTicks, gapTicks } as const;
  return saveReading(composition, { layerIndex, startTick, endTick, shape, landingRule });
}
