// Places every glyph, mark and arc of a row, in the row's coordinates. Only drawn rows need this.
import { getItemAt, splitItems } from '../../utils/arrays';
import { TICKS_PER_MATRA, type Ticks } from '../model';
import { createGroupArc, listMeendArcs, type Arc } from './arcs';
import { CELL_PADDING, getLinePitch, layOutCell } from './cellLayout';
import type { Box } from './glyphs';
import type { Column, LayerBand, Row, RowStyle } from './rowLayout';
import { getGlyphBottom, type PlacedUnit } from './unitLayout';

/** One unit's share of its cell, or a whole blank cell. Slots meet between notes. */
interface UnitSlot extends Box {
  /** From the origin of `Matra.offset` to the unit's onset. */
  readonly offsetTicks: Ticks;
  readonly placed: PlacedUnit | null;
}

export interface EngravedLayer {
  /** The units of each column. A blank matra has none. */
  readonly cells: readonly (readonly PlacedUnit[])[];
  readonly slots: readonly UnitSlot[];
  readonly groupArcs: readonly Arc[];
  readonly meendArcs: readonly Arc[];
}

interface EngravedCell {
  readonly column: Column;
  readonly lines: readonly (readonly PlacedUnit[])[];
  readonly units: readonly PlacedUnit[];
}

const MIN_GROUP_ARC_DEPTH = 5.5;
const GROUP_ARC_GAP = 1;
const GROUP_ARC_OVERHANG = 2;

function listSlots({ column, lines, units }: EngravedCell, band: LayerBand, style: RowStyle) {
  const { x, width, matra } = column;
  const matraTicks = matra.offset * TICKS_PER_MATRA + (matra.portion?.offsetTicks ?? 0);
  if (units.length === 0) {
    return [{ x, y: band.y, width, height: band.height, offsetTicks: matraTicks, placed: null }];
  }

  const unitTicks = (matra.portion?.lengthTicks ?? TICKS_PER_MATRA) / units.length;
  const pitch = getLinePitch(band.headroom, style);
  const slots: UnitSlot[] = [];
  lines.forEach((line, lineIndex) => {
    const y = band.y + lineIndex * pitch;
    const height = lineIndex === lines.length - 1 ? band.height - lineIndex * pitch : pitch;
    let left = x;
    line.forEach((placed, index) => {
      const next = line[index + 1];
      const right = next ? (placed.right + next.left) / 2 : x + width;
      const offsetTicks = matraTicks + slots.length * unitTicks;
      slots.push({ x: left, y, width: right - left, height, offsetTicks, placed });
      left = right;
    });
  });
  return slots;
}

/** A layer has one line unless a cell wraps. */
export function splitIntoLines(slots: readonly UnitSlot[]): UnitSlot[][] {
  return splitItems(slots, (slot, previous) => slot.y !== previous.y);
}

/** The arcs of a layer are level, below its deepest mark. */
function listGroupArcs(cells: readonly EngravedCell[], { scale }: RowStyle): Arc[] {
  const groups = cells.filter(({ units }) => units.length > 1);
  const inkDepths = groups.flatMap(({ units }) =>
    units.map(({ note }) => getGlyphBottom(note) - note.baselineY + GROUP_ARC_GAP * scale),
  );
  const depth = Math.max(MIN_GROUP_ARC_DEPTH * scale, ...inkDepths);
  const overhang = GROUP_ARC_OVERHANG * scale;
  const margin = (CELL_PADDING / 2) * scale;
  return groups.map(({ column, units }) => {
    const last = getItemAt(units, -1);
    const left = Math.max(getItemAt(units, 0).left - overhang, column.x + margin);
    const right = Math.min(last.right + overhang, column.x + column.width - margin);
    return createGroupArc(left, right, last.note.baselineY + depth, scale);
  });
}

function engraveLayer({ columns, bands, style }: Row, layerIndex: number): EngravedLayer {
  const band = getItemAt(bands, layerIndex);
  const cells = columns.map((column) => {
    const { x, width, matra } = column;
    const cell = matra.cells[layerIndex];
    const frame = {
      x,
      y: band.y,
      width,
      headroom: band.headroom,
      context: getItemAt(matra.contexts, layerIndex),
      isProportional: bands.length > 1,
    };
    const lines = cell ? layOutCell(cell, frame, style) : [];
    return { column, lines, units: lines.flat() };
  });
  const slots = cells.flatMap((cell): UnitSlot[] => listSlots(cell, band, style));
  return {
    cells: cells.map(({ units }) => units),
    slots,
    groupArcs: listGroupArcs(cells, style),
    meendArcs: splitIntoLines(slots).flatMap((line) => listMeendArcs(line, style.scale)),
  };
}

export function engraveRow(row: Row): EngravedLayer[] {
  return row.bands.map((_, layerIndex) => engraveLayer(row, layerIndex));
}
