// Schema helpers for untrusted JSON, with failures in a musician's words.
import { z } from 'zod';
import {
  MAX_AVARTAN_COUNT,
  MAX_LAYER_COUNT,
  MAX_NOTES_LENGTH,
  MAX_TEMPO_BPM,
  MAX_TITLE_LENGTH,
  MIN_TEMPO_BPM,
} from '../../music/model';
import { getItemAt } from '../../utils/arrays';
import { createFailure, createSuccess, type Result } from '../../utils/result';

export const INVALID_READING_REASON = 'A tihai’s saved phrase and gap do not fit its notes.';

/** By the name of the invalid or missing field, in a composition or a section of any version. */
const FIELD_REASONS = new Map<PropertyKey | undefined, string>(
  Object.entries({
    title: `A composition needs a title of 1 to ${MAX_TITLE_LENGTH} characters.`,
    notes: `A composition’s notes are text of up to ${MAX_NOTES_LENGTH} characters.`,
    type: 'A composition must be a tihai, a surmalika or a palta.',
    mode: 'A composition’s mode must be Expert, Palta or AI.',
    raagId: 'The raag is missing.',
    taalId: 'The taal is missing.',
    laya: 'The laya must be vilambit, madhya or drut.',
    tempoBpm: `The tempo must be a whole number from ${MIN_TEMPO_BPM} to ${MAX_TEMPO_BPM} BPM.`,
    baseOctave: 'The base octave must be mandra, madhya or taar.',
    startMatra: 'The starting matra must be a matra of the taal.',
    landingMatra: 'The landing matra must be a matra of the taal.',
    landingRule: INVALID_READING_REASON,
    savedReading: INVALID_READING_REASON,
    readings: INVALID_READING_REASON,
    paltaSpec: 'The palta’s seed, direction or grouping cannot be read.',
    practicePlan: 'The palta’s practice tempos cannot be read.',
    sections: 'The composition’s sections are missing.',
    name: 'A section’s name is too long, or is not text.',
    avartans: `A section must have 1 to ${MAX_AVARTAN_COUNT} avartans.`,
    aim: 'A part must aim at the mukhda or at a matra of the taal.',
    layers: `A composition holds 1 to ${MAX_LAYER_COUNT} layers of matras.`,
  }),
);

/**
 * An array whose items are not visited. `z.array` reports every invalid item before it checks the
 * length, so a small file could exhaust the heap.
 */
export const uncheckedArraySchema = z.custom<unknown[]>(Array.isArray);

/** Checks the length before the items. */
export function createBoundedArraySchema<Item extends z.ZodType>(item: Item, maxLength: number) {
  return z
    .custom<z.input<Item>[]>((value) => Array.isArray(value) && value.length <= maxLength)
    .pipe(z.array(item));
}

function describeIssue({ path, code, message }: z.core.$ZodIssue): string {
  const [field] = path;
  const isUnknownId = code === 'custom' && (field === 'raagId' || field === 'taalId');
  if (isUnknownId) return `${message}.`;
  return FIELD_REASONS.get(field) ?? 'Part of the composition cannot be read.';
}

export function parseWithSchema<Value>(schema: z.ZodType<Value>, input: unknown): Result<Value> {
  const result = schema.safeParse(input);
  return result.success
    ? createSuccess(result.data)
    : createFailure(describeIssue(getItemAt(result.error.issues, 0)));
}

/** Transforms `inputs` in order, and returns the first failure without visiting the rest. */
export function mapUntilFailure<Input, Value>(
  inputs: readonly Input[],
  transform: (input: Input, index: number) => Result<Value>,
): Result<Value[]> {
  const values: Value[] = [];
  for (const input of inputs) {
    const result = transform(input, values.length);
    if (!result.ok) return result;
    values.push(result.value);
  }
  return createSuccess(values);
}
