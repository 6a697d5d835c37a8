// The frozen schema of format version 1. This directory must not depend on today's model.
import { z } from 'zod';
import { createBoundedArraySchema, uncheckedArraySchema } from '../validation';

export const V1_TICKS_PER_MATRA = 96;
export const V1_MAX_MATRA_COUNT = 2048;

const matraNumberSchema = z.int().min(1).max(16);
const ticksSchema = z.int().min(0);

const layerSchema = z.custom<string[]>(
  (cells) => Array.isArray(cells) && cells.every((cell) => typeof cell === 'string'),
);

export const sectionV1Schema = z.object({
  // Version 1 could write a name that is longer than its own limit of 30.
  name: z.string().default(''),
  taalId: z.string(),
  avartans: z.int().min(1).max(32),
  layers: createBoundedArraySchema(layerSchema, 4),
});

export const compositionV1Schema = z.object({
  title: z.string().trim().min(1).max(80),
  type: z.enum(['tihai', 'surmalika', 'palta']),
  mode: z.enum(['expert', 'palta', 'ai']),
  raagId: z.string(),
  taalId: z.string(),
  laya: z.enum(['vilambit', 'madhya', 'drut']),
  tempoBpm: z.int().min(30).max(400),
  baseOctave: z.enum(['mandra', 'madhya', 'taar']),
  startMatra: matraNumberSchema,
  landingMatra: matraNumberSchema.default(1),
  landingRule: z.enum(['lastStroke', 'phraseEnd']).nullable().default(null),
  notes: z.string().max(2000).default(''),
  savedReading: z
    .object({
      source: z.enum(['builder', 'user']),
      layerIndex: z.int().min(0).max(3),
      startTick: ticksSchema,
      phraseTicks: ticksSchema,
      gapTicks: ticksSchema,
    })
    .nullable()
    .default(null),
  paltaSpec: z
    .object({
      seed: createBoundedArraySchema(z.string(), 16),
      direction: z.enum(['asc', 'desc', 'both']),
      grouping: z.int().min(2).max(8),
    })
    .nullable()
    .default(null),
  sections: uncheckedArraySchema,
});

export type CompositionV1 = z.output<typeof compositionV1Schema>;
export type SectionV1 = z.output<typeof sectionV1Schema>;
