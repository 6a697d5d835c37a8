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
  type Section,
} from '../../music/model';
import { MAX_GROUPING, MIN_GROUPING } from '../../music/palta';
import { formatToken, OCTAVES, parseToken, type SwaraUnit, type Unit } from '../../music/units';
import { getItemAt } from '../../utils/arrays';
import { createFailure, createSuccess, type Result } from '../../utils/result';

const matraNumberSchema = z
  .int()
  .min(1)
  .max(Math.max(...TAALS.map((taal) => taal.matras)));
const ticksSchema = z.int().min(0);
const swaraTokenSchema = z
  .string()
  .transform(parseToken)
  .refine((unit): unit is SwaraUnit => unit?.kind === 'swara', 'Not a swara');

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
  landingRule: z.enum(LANDING_RULES).nullable().default(null),
  notes: z.string().max(MAX_NOTES_LENGTH).default(''),
  savedReading: z
    .object({
      source: z.enum(['builder', 'user']),
      layerIndex: z.int().min(0).lt(MAX_LAYER_COUNT),
      startTick: ticksSchema,
      phraseTicks: ticksSchema,
      gapTicks: ticksSchema,
    })
    .nullable()
    .default(null),
  paltaSpec: z
    .object({
      seed: z.array(swaraTokenSchema).min(1).max(MAX_SEED_LENGTH),
      direction: z.enum(PALTA_DIRECTIONS),
      grouping: z.int().min(MIN_GROUPING).max(MAX_GROUPING),
    })
    .nullable()
    .default(null),
  sections: z
    .array(
      z.object({
        name: z.string().max(MAX_SECTION_NAME_LENGTH).default(''),
        taalId: taalIdSchema,
        avartans: z.int().min(1).max(MAX_AVARTAN_COUNT),
        layers: z.array(z.array(z.string())).min(1).max(MAX_LAYER_COUNT),
      }),
    )
    .min(1),
});

type EncodedSection = z.output<typeof compositionSchema>['sections'][number];

export function encodeComposition({
  paltaSpec,
  sections,
  ...fields
}: Composition): z.input<typeof compositionSchema> {
  const encodeCell = (cell: Cell) => cell?.map(formatToken).join(' ') ?? '';
  return {
    ...fields,
    paltaSpec: paltaSpec && { ...paltaSpec, seed: paltaSpec.seed.map(formatToken) },
    sections: sections.map((section) => ({
      ...section,
      layers: section.layers.map((layer) => layer.map(encodeCell)),
    })),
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

/** Validates untrusted JSON. Unknown fields, such as `version`, are dropped. */
export function decodeComposition(input: unknown): Result<Composition> {
  const parsed = compositionSchema.safeParse(input, { reportInput: true });
  if (!parsed.success) return createFailure(describeIssue(getItemAt(parsed.error.issues, 0)));
  const sections = decodeSections(parsed.data.sections);
  if (!sections.ok) return sections;
  const composition = replaceSections({ ...parsed.data, sections: [] }, sections.value);
  return (
    findBolViolation(
      composition,
      sections.value.flatMap(({ layers }) => layers.flat()),
    ) ?? createSuccess(composition)
  );
}
