// The JSON form of a composition, used for stored records, exported files and backups.
import { z } from 'zod';
import { findBolViolation, TOO_LONG_REASON } from '../../music/edits';
import {
  COMPOSITION_TYPES,
  countLayers,
  countMatras,
  countSectionMatras,
  LAYAS,
  MAX_MATRA_COUNT,
  MAX_NOTES_LENGTH,
  MAX_SEED_LENGTH,
  MAX_TITLE_LENGTH,
  MODES,
  PALTA_DIRECTIONS,
  raagIdSchema,
  replaceSections,
  taalIdSchema,
  tempoSchema,
  type Composition,
  type Section,
} from '../../music/model';
import { MAX_GROUPING, MAX_LOOP_COUNT, MAX_STEP_BPM, MIN_GROUPING } from '../../music/palta';
import { formatToken, OCTAVES, parseToken, type SwaraUnit } from '../../music/units';
import { createFailure, createSuccess, type Failure, type Result } from '../../utils/result';
import { areReadingsValid } from './readingFormat';
import { decodeSection, encodeSection, matraNumberSchema, type UnitCache } from './sectionFormat';
import {
  createBoundedArraySchema,
  mapUntilFailure,
  INVALID_READING_REASON,
  parseWithSchema,
  uncheckedArraySchema,
} from './validation';

export const FORMAT_VERSION = 2;

const swaraTokenSchema = z
  .string()
  .transform(parseToken)
  .refine((unit): unit is SwaraUnit => unit?.kind === 'swara');

/** Checks everything except the contents of the sections. */
export const compositionFieldsSchema = z.object({
  title: z.string().trim().min(1).max(MAX_TITLE_LENGTH),
  type: z.enum(COMPOSITION_TYPES),
  mode: z.enum(MODES),
  raagId: raagIdSchema,
  taalId: taalIdSchema,
  laya: z.enum(LAYAS),
  tempoBpm: tempoSchema,
  baseOctave: z.enum(OCTAVES),
  startMatra: matraNumberSchema,
  landingMatra: matraNumberSchema.default(1),
  notes: z.string().max(MAX_NOTES_LENGTH).default(''),
  paltaSpec: z
    .object({
      seed: createBoundedArraySchema(swaraTokenSchema, MAX_SEED_LENGTH).check(z.minLength(1)),
      direction: z.enum(PALTA_DIRECTIONS),
      grouping: z.int().min(MIN_GROUPING).max(MAX_GROUPING),
    })
    .nullable()
    .default(null),
  practicePlan: z
    .object({
      startBpm: tempoSchema,
      stepBpm: z.int().min(1).max(MAX_STEP_BPM),
      targetBpm: tempoSchema,
      loopCount: z.int().min(1).max(MAX_LOOP_COUNT),
      hasMetronome: z.boolean(),
    })
    .nullable()
    .default(null),
  sections: uncheckedArraySchema,
});

export function encodeComposition({ title, paltaSpec, sections, ...fields }: Composition) {
  return {
    // First, so that a record that is cut short can still be identified.
    title,
    ...fields,
    paltaSpec: paltaSpec && { ...paltaSpec, seed: paltaSpec.seed.map(formatToken) },
    sections: sections.map(encodeSection),
  } satisfies z.input<typeof compositionFieldsSchema>;
}

/** Checks the rules that span sections. The cost does not depend on the number of cells. */
export function findStructureViolation(sections: readonly Section[]): Failure | null {
  if (countMatras(sections) > MAX_MATRA_COUNT) return createFailure(TOO_LONG_REASON);
  if (sections.some(({ layers }) => layers.length !== countLayers(sections))) {
    return createFailure('Every section must have the same number of layers.');
  }
  return areReadingsValid(sections) ? null : createFailure(INVALID_READING_REASON);
}

function decodeSections(inputs: readonly unknown[]): Result<Section[]> {
  if (inputs.length === 0) return createFailure('The composition has no sections.');
  if (inputs.length > MAX_MATRA_COUNT) return createFailure(TOO_LONG_REASON);
  const unitCache: UnitCache = new Map();
  let matraCount = 0;
  return mapUntilFailure(inputs, (input, sectionIndex) => {
    const section = decodeSection(input, sectionIndex, unitCache);
    if (section.ok) matraCount += countSectionMatras(section.value);
    return matraCount > MAX_MATRA_COUNT ? createFailure(TOO_LONG_REASON) : section;
  });
}

/** Validates untrusted JSON of FORMAT_VERSION. Unknown fields, such as `version`, are dropped. */
export function decodeComposition(input: unknown): Result<Composition> {
  const fields = parseWithSchema(compositionFieldsSchema, input);
  if (!fields.ok) return fields;
  const sections = decodeSections(fields.value.sections);
  if (!sections.ok) return sections;
  const composition = replaceSections({ ...fields.value, sections: [] }, sections.value);
  const cells = sections.value.flatMap(({ layers }) => layers.flat());
  return (
    findStructureViolation(sections.value) ??
    findBolViolation(composition, cells) ??
    createSuccess(composition)
  );
}
