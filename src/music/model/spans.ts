// Spans represent music without matra boundaries, so it can be sliced, shifted and scaled.
import { repeatItem } from '../../utils/arrays';
import { sumNumbers } from '../../utils/numbers';
import { createFailure, createSuccess, type Result } from '../../utils/result';
import { findCompoundStrokes, isSoundUnit, REST, SUSTAIN, type Unit } from '../units';
import type { Cell } from './composition';
import { getCell } from './grid';
import {
  addTicks,
  DIVISION_RULE,
  DIVISIONS,
  TICKS_PER_MATRA,
  type PerformedRange,
  type Ticks,
} from './time';
import { convertToGridTick, type Timeline } from './timeline';

export interface Span {
  /** Null is blank time. */
  readonly unit: Unit | null;
  readonly ticks: Ticks;
}

export const NO_DIVISION_REASON = `No division holds this rhythm. ${DIVISION_RULE}`;

export function convertCellsToSpans(cells: readonly Cell[]): Span[] {
  return cells.flatMap<Span>((cell) =>
    cell
      ? cell.map((unit) => ({ unit, ticks: TICKS_PER_MATRA / cell.length }))
      : { unit: null, ticks: TICKS_PER_MATRA },
  );
}

export function measureSpans(spans: readonly Span[]): Ticks {
  return sumNumbers(spans.map((span) => span.ticks));
}

function expandCompound(span: Span): Span[] {
  const strokes = span.unit && findCompoundStrokes(span.unit);
  return strokes ? strokes.map((unit) => ({ unit, ticks: span.ticks / strokes.length })) : [span];
}

/** Extracts [startTick, endTick). A stroke whose onset is before `startTick` becomes a sustain. */
export function sliceSpans(spans: readonly Span[], startTick: Ticks, endTick: Ticks): Span[] {
  const slice: Span[] = [];
  let tick = 0;
  for (const span of spans) {
    if (tick >= endTick) break;
    const isWhole = tick >= startTick && tick + span.ticks <= endTick;
    for (const { unit, ticks } of isWhole ? [span] : expandCompound(span)) {
      const overlapTicks = Math.min(tick + ticks, endTick) - Math.max(tick, startTick);
      const isOnsetCut = tick < startTick && unit !== null && isSoundUnit(unit);
      if (overlapTicks > 0) slice.push({ unit: isOnsetCut ? SUSTAIN : unit, ticks: overlapTicks });
      tick += ticks;
    }
  }
  return slice;
}

function splitByMatra(spans: readonly Span[]): Span[][] {
  const matras: Span[][] = [];
  let tick = 0;
  for (const span of spans) {
    const endTick = tick + span.ticks;
    for (
      let index = Math.floor(tick / TICKS_PER_MATRA);
      index * TICKS_PER_MATRA < endTick;
      index++
    ) {
      const relativeStart = index * TICKS_PER_MATRA - tick;
      (matras[index] ??= []).push(
        ...sliceSpans([span], relativeStart, relativeStart + TICKS_PER_MATRA),
      );
    }
    tick = endTick;
  }
  return matras;
}

/** Returns null when an onset or the start of a silence is between two units of `division`. */
function fitDivision(matraSpans: readonly Span[], division: number): Unit[] | null {
  const unitTicks = TICKS_PER_MATRA / division;
  const units = repeatItem<Unit>(SUSTAIN, division);
  let tick = 0;
  let isSilent = false;
  // A compound bol stays one unit only when it lasts exactly one unit.
  for (const span of matraSpans.flatMap((span) =>
    span.ticks === unitTicks ? span : expandCompound(span),
  )) {
    const unit = span.unit ?? REST;
    if (isSoundUnit(unit) || (unit.kind === 'rest' && !isSilent)) {
      if (tick % unitTicks !== 0) return null;
      isSilent = unit.kind === 'rest';
      units.fill(isSilent ? REST : SUSTAIN, tick / unitTicks);
      units[tick / unitTicks] = unit;
    }
    tick += span.ticks;
  }
  return units;
}

function fitSmallestDivision(matraSpans: readonly Span[]): Unit[] | null {
  for (const division of DIVISIONS) {
    const units = fitDivision(matraSpans, division);
    if (units) return units;
  }
  return null;
}

/**
 * Converts spans that start on a matra into cells, each in the smallest division that holds it.
 * The last span is extended to the end of its matra. Blank time in a written matra becomes rests.
 */
export function packSpans(spans: readonly Span[]): Result<Cell[]> {
  const cells: Cell[] = [];
  for (const matraSpans of splitByMatra(spans)) {
    const units = fitSmallestDivision(matraSpans);
    if (!units) return createFailure(NO_DIVISION_REASON);
    cells.push(matraSpans.some((span) => span.unit) ? units : null);
  }
  return createSuccess(cells);
}

/** Reads `range` from one layer. */
export function readSpans(timeline: Timeline, layerIndex: number, range: PerformedRange): Span[] {
  const firstMatraTick = addTicks(range.startTick, -(range.startTick % TICKS_PER_MATRA));
  const cells: Cell[] = [];
  for (let tick = firstMatraTick; tick < range.endTick; tick = addTicks(tick, TICKS_PER_MATRA)) {
    const matraIndex = convertToGridTick(timeline, tick) / TICKS_PER_MATRA;
    cells.push(getCell(timeline.sections, { layerIndex, matraIndex }));
  }
  return sliceSpans(
    convertCellsToSpans(cells),
    range.startTick - firstMatraTick,
    range.endTick - firstMatraTick,
  );
}

export function isSoundSpan(span: Span): boolean {
  return span.unit !== null && isSoundUnit(span.unit);
}

/** Onsets relative to the start of `spans`; by default, those of strokes. */
export function listOnsets(spans: readonly Span[], isIncluded = isSoundSpan): Ticks[] {
  const onsets: Ticks[] = [];
  let tick = 0;
  for (const span of spans) {
    for (const stroke of expandCompound(span)) {
      if (isIncluded(stroke)) onsets.push(tick);
      tick += stroke.ticks;
    }
  }
  return onsets;
}
