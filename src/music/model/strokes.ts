import { findCompoundStrokes, type SoundUnit } from '../units';
import { TICKS_PER_MATRA, type TickRange, type Ticks } from './time';
import type { Timeline } from './timeline';

/** One attack. A compound bol yields several strokes with the same `unitIndex`. */
export interface Stroke {
  readonly unit: SoundUnit;
  /** The onset, in timeline ticks. */
  readonly tick: Ticks;
  /** The written end, including sustains. */
  endTick: Ticks;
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
  range: TickRange = { startTick: 0, endTick: timeline.endTick },
): Stroke[] {
  const strokes: Stroke[] = [];
  let sounding: Stroke | null = null;
  for (const segment of timeline.segments) {
    const layer = segment.section.layers[layerIndex] ?? [];
    const firstOffset = Math.floor((range.startTick - segment.startTick) / TICKS_PER_MATRA);
    for (let offset = Math.max(0, firstOffset); offset < segment.matraCount; offset++) {
      let unitTick = segment.startTick + offset * TICKS_PER_MATRA;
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
          if (sounding) sounding.endTick += unitTicks;
        } else {
          const parts = findCompoundStrokes(unit) ?? [unit];
          let tick = unitTick;
          for (const part of parts) {
            const endTick = tick + unitTicks / parts.length;
            const isInRange = tick >= range.startTick && tick < range.endTick;
            sounding = isInRange ? { unit: part, tick, endTick, matraIndex, unitIndex } : null;
            if (sounding) strokes.push(sounding);
            tick = endTick;
          }
        }
        unitTick += unitTicks;
        unitIndex++;
      }
    }
  }
  return strokes;
}
