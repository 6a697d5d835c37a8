import type { Box } from './glyphs';
import { continuesMeend } from './holdContext';
import { getGlyphTop, type PlacedUnit } from './unitLayout';

/** A tapered curve that fills its box: under the units of a matra, or over a meend. */
export interface Arc extends Box {
  readonly side: 'above' | 'below';
  readonly thickness: number;
  /** An open end stays level, because its note is on another line or is not written yet. */
  readonly isStartOpen: boolean;
  readonly isEndOpen: boolean;
}

/** The horizontal share of one unit in a line. `placed` is null for a blank matra. */
interface LineSlot extends Pick<Box, 'x' | 'width'> {
  readonly placed: PlacedUnit | null;
}

interface MeendStart {
  readonly x: number;
  readonly isOpen: boolean;
  /** The top of the highest glyph under the arc so far. */
  inkTop: number;
}

const ARC_THICKNESS = 1.5;
const GROUP_ARC_HEIGHT = 5.5;
const MEEND_HEIGHT = 6;
const MEEND_GAP = 3;
/** Separates the arcs that meet over one note. */
const MEEND_INSET = 1.5;

/** The height that a meend needs above the highest glyph under it, at scale 1. */
export const MEEND_CLEARANCE = MEEND_GAP + MEEND_HEIGHT;

export function createGroupArc(left: number, right: number, y: number, scale: number): Arc {
  return {
    x: left,
    y,
    width: right - left,
    height: GROUP_ARC_HEIGHT * scale,
    side: 'below',
    thickness: ARC_THICKNESS * scale,
    isStartOpen: false,
    isEndOpen: false,
  };
}

function createMeendArc(start: MeendStart, endX: number, isEndOpen: boolean, scale: number): Arc {
  const width = endX - start.x;
  const height = Math.min(MEEND_HEIGHT * scale, 2.5 * scale + width / 8);
  return {
    x: start.x,
    y: start.inkTop - MEEND_GAP * scale - height,
    width,
    height,
    side: 'above',
    thickness: ARC_THICKNESS * scale,
    isStartOpen: start.isOpen,
    isEndOpen,
  };
}

/** The meends of one line. Each runs from its swara, over any holds, to the next swara. */
export function listMeendArcs(slots: readonly LineSlot[], scale: number): Arc[] {
  const arcs: Arc[] = [];
  const inset = MEEND_INSET * scale;
  let start: MeendStart | null = null;
  let lineEndX = 0;
  for (const { x, width, placed } of slots) {
    if (placed && continuesMeend(placed.context, placed.note.unit)) {
      start ??= { x, isOpen: true, inkTop: Infinity };
      start.inkTop = Math.min(start.inkTop, ...placed.glyphs.map(getGlyphTop));
      if (placed.note.unit.kind === 'swara') {
        arcs.push(createMeendArc(start, placed.note.centerX - inset, false, scale));
        start = null;
      }
    } else if (start) {
      arcs.push(createMeendArc(start, x, true, scale));
      start = null;
    }
    if (placed?.note.unit.kind === 'swara' && placed.note.unit.meend) {
      const glyphsBelow = placed.glyphs.slice(placed.glyphs.indexOf(placed.note));
      const inkTop = Math.min(...glyphsBelow.map(getGlyphTop));
      start = { x: placed.note.centerX + inset, isOpen: false, inkTop };
    }
    lineEndX = x + width;
  }
  return start ? [...arcs, createMeendArc(start, lineEndX, true, scale)] : arcs;
}
