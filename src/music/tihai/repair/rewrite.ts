// Writes a changed tihai in place of the one on the grid, inside its own part.
import { getItemAt } from '../../../utils/arrays';
import { wrapIndex } from '../../../utils/numbers';
import { createFailure, createSuccess, mapResult, type Result } from '../../../utils/result';
import {
  clearTickRange,
  getStartMatra,
  saveReading,
  setAvartanCount,
  writeSpans,
} from '../../edits';
import {
  addTicks,
  convertToMatraInterval,
  findWrittenRange,
  getPart,
  isSoundSpan,
  listOnsets,
  listReadings,
  locateMatra,
  measureSpans,
  moveReading,
  TICKS_PER_MATRA,
  type Composition,
  type GridRange,
  type Section,
  type Span,
  type Ticks,
} from '../../model';
import { SUSTAIN } from '../../units';
import type { Tihai } from '../analysis';
import type { WrittenTihai } from '../writing';
import { joinDraft, type TihaiDraft } from './draft';
import { findLeadIn, findSequel } from './neighbours';

/** Shortens the part if the rewrite emptied its last avartans, which would play as silence. */
function removeVacatedAvartans(
  before: Composition,
  after: Composition,
  partIndex: number,
): Result<Composition> {
  const countWrittenAvartans = (section: Section) =>
    locateMatra([section], (findWrittenRange([section])?.endIndex ?? 1) - 1).avartanNumber;
  const oldSection = getItemAt(getPart(before.sections, partIndex).sections, -1);
  if (countWrittenAvartans(oldSection) < oldSection.avartans) return createSuccess(after);
  const { sections, sectionIndex } = getPart(after.sections, partIndex);
  const avartanCount = countWrittenAvartans(getItemAt(sections, -1));
  return setAvartanCount(after, sectionIndex + sections.length - 1, avartanCount);
}

/** Saves again, `shiftTicks` later, the readings that `before` has inside `range`. */
function carryReadings(
  before: Composition,
  after: Composition,
  range: GridRange & { readonly layerIndex: number },
  shiftTicks: Ticks,
): Composition {
  return listReadings(before.sections)
    .filter(
      ({ layerIndex, startTick }) =>
        layerIndex === range.layerIndex &&
        startTick >= range.startTick &&
        startTick < range.endTick,
    )
    .reduce((saved, reading) => saveReading(saved, moveReading(reading, shiftTicks)), after);
}

/** A last stroke that begins its matra fills it. Any other is followed by silence, to keep its length. */
function padLastMatra(spans: readonly Span[], startOffsetTicks: Ticks): readonly Span[] {
  const endTicks = startOffsetTicks + measureSpans(spans);
  const paddingTicks = wrapIndex(-endTicks, TICKS_PER_MATRA);
  const lastOnsetTicks = startOffsetTicks + getItemAt(listOnsets(spans), -1);
  return endTicks + paddingTicks - lastOnsetTicks === TICKS_PER_MATRA
    ? [...spans, { unit: SUSTAIN, ticks: paddingTicks }]
    : spans;
}

/** The notes that run on from the tihai move with its end. */
export function rewriteTihai(
  composition: Composition,
  tihai: Tihai,
  draft: TihaiDraft,
): Result<WrittenTihai> {
  const { partIndex, layerIndex } = tihai;
  const target = { partIndex, layerIndex };
  const part = getPart(composition.sections, partIndex);
  if (tihai.reading.lastStroke.matraIndex >= part.endIndex - part.startIndex) {
    return createFailure(
      'This tihai runs on into the next part, whose notes cannot move from here.',
    );
  }

  const body = joinDraft(draft);
  const startTick = addTicks(tihai.range.startTick, draft.shiftTicks);
  const endTick = addTicks(startTick, measureSpans(body));
  const endShiftTicks = endTick - tihai.range.endTick;
  const leadIn = draft.movesLeadIn ? findLeadIn(composition, tihai) : [];
  const sequel = findSequel(composition, tihai, endShiftTicks);
  const oldRange = {
    startTick: addTicks(tihai.range.startTick, -measureSpans(leadIn)),
    endTick: addTicks(tihai.range.endTick, measureSpans(sequel)),
  };
  const writeTick = addTicks(oldRange.startTick, draft.shiftTicks);
  // A hold that only filled out the old last matra would otherwise grow with each rewrite.
  const isPadded =
    sequel.length === 0 &&
    !draft.ending.some(isSoundSpan) &&
    measureSpans(draft.ending) < TICKS_PER_MATRA;
  const kept = isPadded ? joinDraft({ ...draft, ending: [] }) : body;

  const cleared = clearTickRange(composition, target, oldRange);
  if (!cleared.ok) return cleared;
  const spans = padLastMatra(
    [...leadIn, ...kept, ...sequel],
    wrapIndex(writeTick, TICKS_PER_MATRA),
  );
  const written = writeSpans(cleared.value, target, writeTick, spans);
  if (!written.ok) return written;

  return mapResult(removeVacatedAvartans(composition, written.value, partIndex), (trimmed) => {
    const { shape, landingRule } = draft;
    const range = { startTick, endTick: addTicks(startTick, measureSpans(kept)) };
    const sequelRange = { layerIndex, startTick: tihai.range.endTick, endTick: oldRange.endTick };
    const carried = carryReadings(composition, trimmed, sequelRange, endShiftTicks);
    const saved =
      shape || landingRule
        ? saveReading(carried, { ...range, layerIndex, shape, landingRule })
        : carried;
    return {
      composition: { ...saved, startMatra: getStartMatra(saved) },
      range: { ...target, ...convertToMatraInterval(range) },
    };
  });
}
