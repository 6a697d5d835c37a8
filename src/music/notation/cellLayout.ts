import { chunkItems, getItemAt } from '../../utils/arrays';
import { clampNumber, sumNumbers } from '../../utils/numbers';
import { containsBol, type Cell } from '../model';
import { isSoundUnit, type Unit } from '../units';
import { formatGlyph, listGlyphMarks, measureText, type Box, type Script } from './glyphs';

export interface CellStyle {
  readonly script: Script;
  readonly scale: number;
  readonly minFontSize: number;
}

export interface PlacedGlyph {
  readonly unit: Unit;
  readonly text: string;
  readonly centerX: number;
  readonly baselineY: number;
  readonly width: number;
  readonly marks: readonly Box[];
}

/** Coordinates are relative to the cell. */
export interface CellLayout {
  readonly fontSize: number;
  readonly glyphs: readonly PlacedGlyph[];
  /** The box of the arc under a group of units. */
  readonly arc: Box | null;
}

export interface CellSlot {
  readonly units: readonly Unit[];
  readonly width: number;
  readonly previousBol: string | null;
  /** Spaces the units by time, so that layers with different divisions line up. */
  readonly isProportional: boolean;
}

export interface WidthRange {
  readonly minWidth: number;
  readonly preferredWidth: number;
}

const CELL_HEIGHT = 44;
const WRAPPED_LINE_HEIGHT = 22;
const CELL_PADDING = 8;
const BASELINE_Y = 25;
const ARC_TOP = 31;
const ARC_HEIGHT = 7;
const SWARA_FONT_SIZE = 17;
const BOL_FONT_SIZE = 14;

function getPreferredFontSize(units: readonly Unit[], style: CellStyle): number {
  const isLatinBol = style.script === 'latin' && containsBol(units);
  return Math.max(style.minFontSize, (isLatinBol ? BOL_FONT_SIZE : SWARA_FONT_SIZE) * style.scale);
}

/** The width of each unit with its spacing, in em. */
function measureUnits(units: readonly Unit[], script: Script): number[] {
  const spacing = containsBol(units) || script === 'devanagari' ? 0.12 : 0.03;
  return units.map((unit, index) => {
    const previousBol = units[index - 1]?.value;
    return measureText(formatGlyph(unit, script, previousBol)) + spacing;
  });
}

export function measureCell(cell: Cell, style: CellStyle): WidthRange {
  if (!cell) return { minWidth: 0, preferredWidth: 0 };
  const emWidth = sumNumbers(measureUnits(cell, style.script));
  const padding = CELL_PADDING * style.scale;
  return {
    minWidth: emWidth * style.minFontSize + padding,
    preferredWidth: emWidth * getPreferredFontSize(cell, style) + padding,
  };
}

/** Splits a cell that is wider than a whole row into lines of equally many units. */
function wrapUnits(unitWidths: readonly number[], width: number, style: CellStyle): number[][] {
  // The tolerance absorbs rounding when `width` is exactly the cell's minimum.
  const maxEmWidth = (width - CELL_PADDING * style.scale) / style.minFontSize + 0.001;
  for (let lineLength = unitWidths.length; ; lineLength = Math.ceil(lineLength / 2)) {
    const lines = chunkItems(unitWidths, lineLength);
    if (lineLength === 1 || lines.every((line) => sumNumbers(line) <= maxEmWidth)) return lines;
  }
}

export function measureCellHeight(cell: Cell, width: number, style: CellStyle): number {
  const lineCount = cell ? wrapUnits(measureUnits(cell, style.script), width, style).length : 1;
  return (CELL_HEIGHT + (lineCount - 1) * WRAPPED_LINE_HEIGHT) * style.scale;
}

/** The smallest equal slot, in em, in which no unit touches its neighbour or the cell's edge. */
function measureEqualSlot(unitWidths: readonly number[]): number {
  const neighbourSpacings = unitWidths.map(
    (width, index) => (width + (unitWidths[index + 1] ?? width)) / 2,
  );
  return Math.max(getItemAt(unitWidths, 0), ...neighbourSpacings);
}

function placeGlyph(
  unit: Unit,
  {
    script,
    fontSize,
    previousBol,
  }: { script: Script; fontSize: number; previousBol?: string | null },
  { centerX, baselineY }: Pick<PlacedGlyph, 'centerX' | 'baselineY'>,
): PlacedGlyph {
  const text = formatGlyph(unit, script, previousBol);
  const marks = listGlyphMarks(unit, script, fontSize).map((mark) => ({
    ...mark,
    x: mark.x + centerX,
    y: mark.y + baselineY,
  }));
  return { unit, text, centerX, baselineY, width: measureText(text) * fontSize, marks };
}

/** Lays out one unit in a box of its own, for keys and inline lines. */
export function layOutGlyph(unit: Unit, script: Script, fontSize: number) {
  const origin = {
    centerX: (measureText(formatGlyph(unit, script)) * fontSize) / 2,
    baselineY: 1.24 * fontSize,
  };
  return {
    glyph: placeGlyph(unit, { script, fontSize }, origin),
    height: 1.76 * fontSize,
  };
}

export function layOutCell(slot: CellSlot, style: CellStyle): CellLayout {
  const { units, width } = slot;
  const { script, scale, minFontSize } = style;
  const innerWidth = width - CELL_PADDING * scale;
  const unitWidths = measureUnits(units, script);
  const lines = wrapUnits(unitWidths, width, style);
  const proportionalEmWidth = measureEqualSlot(unitWidths) * units.length;
  const isProportional = slot.isProportional && proportionalEmWidth * minFontSize <= innerWidth;
  const emWidth = isProportional ? proportionalEmWidth : Math.max(...lines.map(sumNumbers));
  const fontSize = clampNumber(
    innerWidth / emWidth,
    minFontSize,
    getPreferredFontSize(units, style),
  );

  const glyphs: PlacedGlyph[] = [];
  let { previousBol } = slot;
  lines.forEach((line, lineIndex) => {
    const slotWidths = line.map((unitWidth) =>
      isProportional ? innerWidth / line.length : unitWidth * fontSize,
    );
    const baselineY = (BASELINE_Y + lineIndex * WRAPPED_LINE_HEIGHT) * scale;
    let x = (width - sumNumbers(slotWidths)) / 2;
    for (const slotWidth of slotWidths) {
      const unit = getItemAt(units, glyphs.length);

      const origin = { centerX: x + slotWidth / 2, baselineY };
      glyphs.push(placeGlyph(unit, { script, fontSize, previousBol }, origin));
      if (isSoundUnit(unit)) previousBol = unit.kind === 'bol' ? unit.value : null;
      x += slotWidth;
    }
  });

  const arcWidth = isProportional
    ? innerWidth
    : Math.min(innerWidth, emWidth * fontSize + 4 * scale);
  const arcY = (ARC_TOP + (lines.length - 1) * WRAPPED_LINE_HEIGHT) * scale;
  const arc = { x: (width - arcWidth) / 2, y: arcY, width: arcWidth, height: ARC_HEIGHT * scale };
  return { fontSize, glyphs, arc: units.length > 1 ? arc : null };
}
