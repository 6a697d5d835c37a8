import { findCompoundStrokes, type SoundUnit } from '../units';
import {
  addTicks,
  FIRST_PERFORMED_TICK,
  TICKS_PER_MATRA,
  type PerformedRange,
  type PerformedTick,
} from './time';
import type { Timeline } from './timeline';

/** One attack. A compound bol yields several strokes with the same `unitIndex`. */
export interface Stroke {
  readonly unit: SoundUnit;
  /** The onset. */
  readonly tick: PerformedTick;
  /** The written end, including sustains. */
  endTick: PerformedTick;
  readonly matraIndex: number;
  readonly unitIndex: number;
}

/**
 * Lists the strokes whose onset is in `range`, each with its full sustained length.
 * The cost depends on the range, not on the length of the timeline.
 */
export function listStrokes(
  timeline: Timeline,
  layerIndex: number,
  range: PerformedRange = { startTick: FIRST_PERFORMED_TICK, endTick: timeline.endTick },
): Stroke[] {
  const strokes: Stroke[] = [];
  let sounding: Stroke | null = null;
  for (const segment of timeline.segments) {
    const layer = segment.section.layers[layerIndex] ?? [];
    const firstOffset = Math.floor((range.startTick - segment.startTick) / TICKS_PER_MATRA);
    for (let offset = Math.max(0, firstOffset); offset < segment.matraCount; offset++) {
      let unitTick = addTicks(segment.startTick, offset * TICKS_PER_MATRA);
      if (unitTick >= range.endTick && !sounding) return strokes;
      const cell = layer[segment.sectionOffset + offset];
      if (!cell) {
        sounding = null;
        continue;
      }
      const matraIndex = segment.startMatraIndex + offset;
      const unitTicks = TICKS_PER_MATRA / cell.length;
      let unitIndex = 0;
      for (const unit of cell) {
        if (unit.kind === 'rest') {
          sounding = null;
        } else if (unit.kind === 'sustain') {
          if (sounding) sounding.endTick = addTicks(sounding.endTick, unitTicks);
        } else {
          const parts = findCompoundStrokes(unit) ?? [unit];
          let tick = unitTick;
          for (const part of parts) {
            const endTick = addTicks(tick, unitTicks / parts.length);
            const isInRange = tick >= range.startTick && tick < range.endTick;
            sounding = isInRange ? { unit: part, tick, endTick, matraIndex, unitIndex } : null;
            if (sounding) strokes.push(sounding);
            tick = endTick;
          }
        }
        unitTick = addTicks(unitTick, unitTicks);
        unitIndex++;
      }
    }
  }
  return strokes;
}
