// Notation outside the grid: keys, slots, an aroha or a phrase.
import { containsBol } from '../model';
import type { Unit } from '../units';
import { listMeendArcs, type Arc } from './arcs';
import { SWARA_FONT_SIZE } from './cellLayout';
import type { Box, Script } from './glyphs';
import { advancePastUnit, type HoldContext } from './holdContext';
import {
  getGlyphTop,
  getUnitSpacing,
  MAX_SWARA_ASCENT,
  MAX_SWARA_DESCENT,
  measureUnit,
  placeUnit,
  type PlacedGlyph,
} from './unitLayout';

/** A slice of the line. All groups share one coordinate space, whose baseline is at y = 0. */
export interface InlineGroup {
  readonly box: Box;
  readonly glyphs: readonly PlacedGlyph[];
  /** The meends that pass through `box`. They may extend beyond it. */
  readonly arcs: readonly Arc[];
}

// In em.
const KAN_FONT_SIZE = 0.71;
const GROUP_GAP = 0.35;
const OPEN_MEEND_WIDTH = 0.4;

/** Lays `groups` out in one line of abutting boxes, which the caller may wrap between any two. */
export function layOutInline(
  groups: readonly (readonly Unit[])[],
  script: Script,
  fontSize: number,
): InlineGroup[] {
  const style = { script, fontSize, kanFontSize: KAN_FONT_SIZE * fontSize };
  let context: HoldContext = 'plain';
  let x = 0;
  const placedGroups = groups.map((units, groupIndex) => {
    const left = x;
    const spacing = getUnitSpacing(script, containsBol(units)) * fontSize;
    const slots = units.map((unit) => {
      const width = measureUnit(unit, style) + spacing;
      const placed = placeUnit(unit, context, { centerX: x + width / 2, baselineY: 0 }, style);
      const slot = { x, width, placed };
      context = advancePastUnit(context, unit);
      x += width;
      return slot;
    });
    if (groupIndex < groups.length - 1) x += GROUP_GAP * fontSize;
    else if (context === 'meend') x += OPEN_MEEND_WIDTH * fontSize;
    return { left, right: x, slots };
  });

  const allSlots = placedGroups.flatMap(({ slots }) => slots);
  const lineEnd = { x, width: 0, placed: null };
  const arcs = listMeendArcs([...allSlots, lineEnd], fontSize / SWARA_FONT_SIZE);
  const top = [
    ...arcs.map((arc) => arc.y),
    ...allSlots.flatMap(({ placed }) => placed.glyphs.map(getGlyphTop)),
  ].reduce((highest, y) => Math.min(highest, y), -MAX_SWARA_ASCENT * fontSize);
  return placedGroups.map(({ left, right, slots }) => ({
    box: { x: left, y: top, width: right - left, height: MAX_SWARA_DESCENT * fontSize - top },
    glyphs: slots.flatMap(({ placed }) => placed.glyphs),
    arcs: arcs.filter((arc) => arc.x < right && arc.x + arc.width > left),
  }));
}
