// Measures a cell, and fits its units into a column.
import { chunkItems, getItemAt } from '../../utils/arrays';
import { clampNumber, sumNumbers } from '../../utils/numbers';
import type { Unit } from '../units';
import { MEEND_CLEARANCE } from './arcs';
import type { Script } from './glyphs';
import { advancePastUnit, type HoldContext } from './holdContext';
import {
  getUnitSpacing,
  KAN_RAISE,
  MAX_SWARA_ASCENT,
  measureKan,
  measureNote,
  measureUnit,
  placeUnit,
  type PlacedUnit,
} from './unitLayout';

export interface CellStyle {
  readonly script: Script;
  readonly scale: number;
  /** Also the size of every kan. */
  readonly minFontSize: number;
  readonly maxFontSize?: number;
}

interface CellFrame {
  readonly x: number;
  readonly y: number;
  readonly width: number;
  /** Extra height above each line, for kan and meend. */
  readonly headroom: number;
  readonly context: HoldContext;
  /** Spaces the units by time, so that layers with different divisions line up. */
  readonly isProportional: boolean;
}

export interface WidthRange {
  readonly minWidth: number;
  readonly preferredWidth: number;
}

/** At a given font size, the units are `emWidth * fontSize + kanWidth` wide. */
interface UnitMetrics {
  readonly emWidth: number;
  readonly kanWidth: number;
  readonly spacing: number;
  readonly minFontSize: number;
  readonly preferredFontSize: number;
}

export const SWARA_FONT_SIZE = 17;
export const CELL_HEIGHT = 44;
export const CELL_PADDING = 8;
const LATIN_BOL_FONT_SIZE = 14;
const WRAPPED_LINE_HEIGHT = 34;
const BASELINE_Y = 25;
const TOP_MARGIN = 3;
/** A note stays at least this much larger than its kan. */
const MIN_NOTE_TO_KAN_RATIO = 1.2;
/** Absorbs rounding when a column is exactly as wide as its cell's minimum. */
const FONT_SIZE_TOLERANCE = 0.001;

function measureUnits(units: readonly Unit[], style: CellStyle): UnitMetrics {
  const { script, scale, maxFontSize = Infinity } = style;
  let noteEmWidth = 0;
  let kanEmWidth = 0;
  let hasBol = false;
  for (const unit of units) {
    noteEmWidth += measureNote(unit, script);
    if (unit.kind === 'bol') hasBol = true;
    else kanEmWidth += measureKan(unit, script);
  }
  const spacing = getUnitSpacing(script, hasBol);
  const minFontSize = style.minFontSize * (kanEmWidth > 0 ? MIN_NOTE_TO_KAN_RATIO : 1);
  const fullSize = scale * (hasBol && script === 'latin' ? LATIN_BOL_FONT_SIZE : SWARA_FONT_SIZE);
  return {
    emWidth: noteEmWidth + spacing * units.length,
    kanWidth: kanEmWidth * style.minFontSize,
    spacing,
    minFontSize,
    preferredFontSize: Math.max(minFontSize, Math.min(fullSize, maxFontSize)),
  };
}

export function measureCell(units: readonly Unit[], style: CellStyle): WidthRange {
  const { emWidth, kanWidth, minFontSize, preferredFontSize } = measureUnits(units, style);
  const fixedWidth = kanWidth + CELL_PADDING * style.scale;
  return {
    minWidth: emWidth * minFontSize + fixedWidth,
    preferredWidth: emWidth * preferredFontSize + fixedWidth,
  };
}

/** The font size at which `units` are exactly `innerWidth` wide. */
function fitFontSize(units: readonly Unit[], innerWidth: number, style: CellStyle): number {
  const { emWidth, kanWidth } = measureUnits(units, style);
  return (innerWidth - kanWidth) / emWidth;
}

/** The font size at which `units` fill one line of a column. */
export function fitLineFontSize(units: readonly Unit[], width: number, style: CellStyle): number {
  return fitFontSize(units, width - CELL_PADDING * style.scale, style);
}

/** The largest font size at which units in equal slots touch neither each other nor the edges. */
function fitEqualSlotFontSize(units: readonly Unit[], slotWidth: number, style: CellStyle): number {
  const neighbours = [units.slice(0, 1), ...units.map((_, index) => units.slice(index, index + 2))];
  return Math.min(
    ...neighbours.map((group) => fitFontSize(group, group.length * slotWidth, style)),
  );
}

/** Splits a cell that is wider than a whole row into lines of equally many units. */
function wrapUnits(units: readonly Unit[], width: number, style: CellStyle): Unit[][] {
  const minFontSize = measureUnits(units, style).minFontSize - FONT_SIZE_TOLERANCE;
  const fitsColumn = (line: Unit[]) => fitLineFontSize(line, width, style) >= minFontSize;
  for (let lineLength = units.length; ; lineLength = Math.ceil(lineLength / 2)) {
    const lines = chunkItems(units, lineLength);
    if (lineLength === 1 || lines.every(fitsColumn)) return lines;
  }
}

export function countCellLines(units: readonly Unit[], width: number, style: CellStyle): number {
  return wrapUnits(units, width, style).length;
}

/** The headroom that holds a meend over the tallest kan. */
export function getOrnamentHeadroom({ scale, minFontSize }: CellStyle): number {
  const kanTop = KAN_RAISE * SWARA_FONT_SIZE * scale + MAX_SWARA_ASCENT * minFontSize;
  return Math.ceil(kanTop + (MEEND_CLEARANCE + TOP_MARGIN - BASELINE_Y) * scale);
}

/** The distance between the baselines of a wrapped cell. */
export function getLinePitch(headroom: number, { scale }: CellStyle): number {
  return WRAPPED_LINE_HEIGHT * scale + headroom;
}

/** Returns one array for each line of the cell, in the coordinates of `frame`. */
export function layOutCell(
  units: readonly Unit[],
  frame: CellFrame,
  style: CellStyle,
): PlacedUnit[][] {
  const { spacing, minFontSize, preferredFontSize } = measureUnits(units, style);
  const innerWidth = frame.width - CELL_PADDING * style.scale;
  const lines = wrapUnits(units, frame.width, style);
  const equalSlotWidth = innerWidth / units.length;
  const equalSlotFontSize =
    frame.isProportional && lines.length === 1
      ? fitEqualSlotFontSize(units, equalSlotWidth, style)
      : 0;
  const hasEqualSlots = equalSlotFontSize >= minFontSize;
  const fittedFontSize = hasEqualSlots
    ? equalSlotFontSize
    : Math.min(...lines.map((line) => fitFontSize(line, innerWidth, style)));
  const fontSize = clampNumber(fittedFontSize, minFontSize, preferredFontSize);
  const unitStyle = { script: style.script, fontSize, kanFontSize: style.minFontSize };

  function listSlotWidths(line: readonly Unit[]): number[] {
    if (hasEqualSlots) return line.map(() => equalSlotWidth);
    const widths = line.map((unit) => measureUnit(unit, unitStyle));
    const maxGap = (innerWidth - sumNumbers(widths)) / line.length;
    // Where equal slots do not fit, filling the column is the nearest to spacing by time.
    const gap = frame.isProportional ? maxGap : Math.min(maxGap, spacing * fontSize);
    return widths.map((width) => width + gap);
  }

  let { context } = frame;
  const firstBaselineY = frame.y + frame.headroom + BASELINE_Y * style.scale;
  return lines.map((line, lineIndex) => {
    const baselineY = firstBaselineY + lineIndex * getLinePitch(frame.headroom, style);
    const slotWidths = listSlotWidths(line);
    let x = frame.x + (frame.width - sumNumbers(slotWidths)) / 2;
    return line.map((unit, index) => {
      const slotWidth = getItemAt(slotWidths, index);
      const placed = placeUnit(unit, context, { centerX: x + slotWidth / 2, baselineY }, unitStyle);
      context = advancePastUnit(context, unit);
      x += slotWidth;
      return placed;
    });
  });
}
