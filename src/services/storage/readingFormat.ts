// Readings are stored in matras and fractions, so the tick resolution can change without a migration.
import { z } from 'zod';
import {
  countSectionMatras,
  findGreatestCommonDivisor,
  LANDING_RULES,
  listReadings,
  MAX_MATRA_COUNT,
  TICKS_PER_MATRA,
  type SavedReading,
  type Section,
  type Ticks,
} from '../../music/model';

export const MAX_READING_COUNT = 2048;

/** "8" or "17/2". */
function encodeMatras(ticks: Ticks): string {
  const divisor = findGreatestCommonDivisor(ticks, TICKS_PER_MATRA);
  return divisor === TICKS_PER_MATRA
    ? `${ticks / divisor}`
    : `${ticks / divisor}/${TICKS_PER_MATRA / divisor}`;
}

function decodeMatras(text: string): Ticks {
  const [numerator, denominator = 1] = text.split('/');
  return (Number(numerator) * TICKS_PER_MATRA) / Number(denominator);
}

const matrasSchema = z
  .string()
  .regex(/^\d{1,9}(\/\d{1,4})?$/)
  .transform(decodeMatras)
  .pipe(z.int().max(MAX_MATRA_COUNT * TICKS_PER_MATRA));

const positiveMatrasSchema = matrasSchema.refine((ticks) => ticks > 0);

const shapeSchema = z
  .object({ source: z.enum(['builder', 'user']), phrase: positiveMatrasSchema, gap: matrasSchema })
  .transform(({ source, phrase, gap }) => ({ source, phraseTicks: phrase, gapTicks: gap }));

export const readingSchema = z
  .object({
    layerIndex: z.int().min(0),
    offset: matrasSchema,
    length: positiveMatrasSchema,
    shape: shapeSchema.nullable().default(null),
    landingRule: z.enum(LANDING_RULES).nullable().default(null),
  })
  .transform(({ offset, length, ...fields }) => ({
    ...fields,
    offsetTicks: offset,
    lengthTicks: length,
  }));

export function encodeReading(reading: SavedReading): z.input<typeof readingSchema> {
  const { layerIndex, offsetTicks, lengthTicks, shape, landingRule } = reading;
  return {
    layerIndex,
    offset: encodeMatras(offsetTicks),
    length: encodeMatras(lengthTicks),
    shape: shape && {
      source: shape.source,
      phrase: encodeMatras(shape.phraseTicks),
      gap: encodeMatras(shape.gapTicks),
    },
    landingRule,
  };
}

function containsOwnReadings(section: Section): boolean {
  return section.readings.every(
    ({ layerIndex, offsetTicks }) =>
      layerIndex < section.layers.length &&
      offsetTicks < countSectionMatras(section) * TICKS_PER_MATRA,
  );
}

/** Each reading must start in a layer of its own section and overlap no other in that layer. */
export function areReadingsValid(sections: readonly Section[]): boolean {
  const readings = listReadings(sections).sort(
    (left, right) => left.layerIndex - right.layerIndex || left.startTick - right.startTick,
  );
  const hasOverlap = readings.some(({ layerIndex, endTick }, index) => {
    const next = readings[index + 1];
    return next?.layerIndex === layerIndex && next.startTick < endTick;
  });
  return readings.length <= MAX_READING_COUNT && !hasOverlap && sections.every(containsOwnReadings);
}
