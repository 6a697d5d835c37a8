// The JSON form of a composition, used for both stored records and exported files.
import { z } from 'zod';
import { getTaal, TAALS } from '../../music/catalog';
import { findBolViolation, TOO_LONG_REASON } from '../../music/edits';
import {
  COMPOSITION_TYPES,
  DIVISION_RULE,
  isDivision,
  LANDING_RULES,
  LAYAS,
  MAX_AVARTAN_COUNT,
  MAX_LAYER_COUNT,
  MAX_MATRA_COUNT,
  MAX_NOTES_LENGTH,
  MAX_SECTION_NAME_LENGTH,
  MAX_SEED_LENGTH,
  MAX_TITLE_LENGTH,
  MODES,
  PALTA_DIRECTIONS,
  raagIdSchema,
  replaceSections,
  taalIdSchema,
  tempoSchema,
  type Cell,
  type Composition,
  type SavedReading,
  type Section,
} from '../../music/model';
import { MAX_GROUPING, MAX_LOOP_COUNT, MAX_STEP_BPM, MIN_GROUPING } from '../../music/palta';
import { formatToken, OCTAVES, parseToken, type SwaraUnit, type Unit } from '../../music/units';
import { getItemAt } from '../../utils/arrays';
import { memoizeByIdentity } from '../../utils/memoize';
import { createFailure, createSuccess, type Result } from '../../utils/result';
import { encodeMatras, matrasSchema } from './matraFractions';

export const FORMAT_VERSION = 2;

const matraNumberSchema = z
  .int()
  .min(1)
  .max(Math.max(...TAALS.map((taal) => taal.matras)));

const swaraTokenSchema = z
  .string()
  .transform(parseToken)
  .refine((unit): unit is SwaraUnit => unit?.kind === 'swara', 'Not a swara');

const shapeSchema = z
  .object({ source: z.enum(['builder', 'user']), phrase: matrasSchema, gap: matrasSchema })
  .transform(({ source, phrase, gap }) => ({ source, phraseTicks: phrase, gapTicks: gap }));

const readingSchema = z
  .object({
    layerIndex: z.int().min(0).lt(MAX_LAYER_COUNT),
    offset: matrasSchema,
    length: matrasSchema,
    shape: shapeSchema.nullable(),
    landingRule: z.enum(LANDING_RULES).nullable(),
  })
  .transform(({ offset, length, ...fields }) => ({
    ...fields,
    offsetTicks: offset,
    lengthTicks: length,
  }));

const compositionSchema = z.object({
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
      seed: z.array(swaraTokenSchema).min(1).max(MAX_SEED_LENGTH),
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
  sections: z
    .array(
      z.object({
        name: z.string().max(MAX_SECTION_NAME_LENGTH).default(''),
        taalId: taalIdSchema,
        avartans: z.int().min(1).max(MAX_AVARTAN_COUNT),
        aim: z
          .union([z.literal('mukhda'), matraNumberSchema])
          .nullable()
          .default(null),
        readings: z.array(readingSchema).default([]),
        layers: z.array(z.array(z.string())).min(1).max(MAX_LAYER_COUNT),
      }),
    )
    .min(1),
});

type EncodedSection = z.output<typeof compositionSchema>['sections'][number];

function encodeReading({
  layerIndex,
  offsetTicks,
  lengthTicks,
  shape,
  landingRule,
}: SavedReading): z.input<typeof readingSchema> {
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

// Each edit measures its section, and shares all but a few cells with the one before.
const encodeUnits = memoizeByIdentity((units: readonly Unit[]) => units.map(formatToken).join(' '));

export function encodeSection({ name, taalId, avartans, aim, readings, layers }: Section) {
  return {
    name,
    taalId,
    avartans,
    aim,
    readings: readings.map(encodeReading),
    layers: layers.map((layer) => layer.map((cell) => (cell ? encodeUnits(cell) : ''))),
  };
}

export function encodeComposition({
  paltaSpec,
  sections,
  ...fields
}: Composition): z.input<typeof compositionSchema> {
  return {
    ...fields,
    paltaSpec: paltaSpec && { ...paltaSpec, seed: paltaSpec.seed.map(formatToken) },
    sections: sections.map(encodeSection),
  };
}

/** `unitCache` makes equal tokens share one unit object. */
function decodeCell(text: string, unitCache: Map<string, Unit>): Result<Cell> {
  if (text === '') return createSuccess(null);
  const tokens = text.split(' ');
  if (!isDivision(tokens.length)) {
    return createFailure(`has ${tokens.length} units. ${DIVISION_RULE}`);
  }
  const units: Unit[] = [];
  for (const token of tokens) {
    const unit = unitCache.get(token) ?? parseToken(token);
    if (!unit) return createFailure('holds something that is not a swara or a bol.');
    unitCache.set(token, unit);
    units.push(unit);
  }
  return createSuccess(units);
}

function decodeSections(encodedSections: readonly EncodedSection[]): Result<Section[]> {
  const unitCache = new Map<string, Unit>();
  const sections: Section[] = [];
  let totalMatraCount = 0;
  for (const encoded of encodedSections) {
    const label = `Section ${sections.length + 1}`;
    const matraCount = encoded.avartans * getTaal(encoded.taalId).matras;
    totalMatraCount += matraCount;
    if (totalMatraCount > MAX_MATRA_COUNT) return createFailure(TOO_LONG_REASON);
    if (encoded.layers.length !== encodedSections[0]?.layers.length) {
      return createFailure(`${label} has a different number of layers from the first.`);
    }
    const layers: Cell[][] = [];
    for (const texts of encoded.layers) {
      if (texts.length !== matraCount) {
        return createFailure(
          `${label} has ${texts.length} matras in a layer, but should have ${matraCount}.`,
        );
      }
      const cells: Cell[] = [];
      for (const text of texts) {
        const cell = decodeCell(text, unitCache);
        if (!cell.ok) return createFailure(`${label}, matra ${cells.length + 1} ${cell.reason}`);
        cells.push(cell.value);
      }
      layers.push(cells);
    }
    sections.push({ ...encoded, layers });
  }
  return createSuccess(sections);
}

function describeIssue(issue: z.core.$ZodIssue): string {
  const field = issue.path.join('.');
  if (issue.code === 'custom') return `${issue.message} in “${field}”.`;
  return issue.input === undefined
    ? `“${field}” is missing.`
    : `“${field}” is not valid. ${issue.message}.`;
}

export function parseWithSchema<Value>(schema: z.ZodType<Value>, input: unknown): Result<Value> {
  const result = schema.safeParse(input, { reportInput: true });
  return result.success
    ? createSuccess(result.data)
    : createFailure(describeIssue(getItemAt(result.error.issues, 0)));
}

/** Validates untrusted JSON. Unknown fields, such as `version`, are dropped. */
export function decodeComposition(input: unknown): Result<Composition> {
  const parsed = parseWithSchema(compositionSchema, input);
  if (!parsed.ok) return parsed;
  const sections = decodeSections(parsed.value.sections);
  if (!sections.ok) return sections;
  const composition = replaceSections({ ...parsed.value, sections: [] }, sections.value);
  return (
    findBolViolation(
      composition,
      sections.value.flatMap(({ layers }) => layers.flat()),
    ) ?? createSuccess(composition)
  );
}
