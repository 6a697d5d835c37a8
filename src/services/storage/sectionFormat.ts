// The JSON form of a section and its cells.
import { z } from 'zod';
import { getTaal, TAALS } from '../../music/catalog';
import {
  DIVISION_RULE,
  DIVISIONS,
  isDivision,
  MAX_AVARTAN_COUNT,
  MAX_LAYER_COUNT,
  taalIdSchema,
  type Cell,
  type Section,
} from '../../music/model';
import { formatToken, parseToken, type Unit } from '../../music/units';
import { memoizeByIdentity } from '../../utils/memoize';
import { formatCount } from '../../utils/numbers';
import { createFailure, createSuccess, mapResult, type Result } from '../../utils/result';
import { encodeReading, MAX_READING_COUNT, readingSchema } from './readingFormat';
import {
  createBoundedArraySchema,
  mapUntilFailure,
  parseWithSchema,
  uncheckedArraySchema,
} from './validation';

/** Above the limit for typing a name, because version 1 could store a longer one. */
const MAX_STORED_NAME_LENGTH = 200;

export const matraNumberSchema = z
  .int()
  .min(1)
  .max(Math.max(...TAALS.map((taal) => taal.matras)));

/** Checks everything except the cells. */
export const sectionFieldsSchema = z.object({
  name: z.string().max(MAX_STORED_NAME_LENGTH).default(''),
  taalId: taalIdSchema,
  avartans: z.int().min(1).max(MAX_AVARTAN_COUNT),
  aim: z
    .union([z.literal('mukhda'), matraNumberSchema])
    .nullable()
    .default(null),
  readings: createBoundedArraySchema(readingSchema, MAX_READING_COUNT).default([]),
  layers: createBoundedArraySchema(uncheckedArraySchema, MAX_LAYER_COUNT).check(z.minLength(1)),
});

// Consecutive saves share all but a few cells.
const encodeUnits = memoizeByIdentity((units: readonly Unit[]) => units.map(formatToken).join(' '));

export function encodeCell(cell: Cell): string {
  return cell ? encodeUnits(cell) : '';
}

export function encodeSection({ name, taalId, avartans, aim, readings, layers }: Section) {
  return {
    name,
    taalId,
    avartans,
    aim,
    readings: readings.map(encodeReading),
    layers: layers.map((layer) => layer.map(encodeCell)),
  };
}

/** Makes equal tokens share one unit object. */
export type UnitCache = Map<string, Unit>;

const INVALID_CELL = createFailure('holds something that is not a swara or a bol.');

/** A failure's `reason` is a predicate, to follow the cell's position. */
export function decodeCell(text: unknown, unitCache: UnitCache = new Map()): Result<Cell> {
  if (typeof text !== 'string') return INVALID_CELL;
  if (text === '') return createSuccess(null);
  const tokens = text.split(' ', DIVISIONS.length + 1);
  if (!isDivision(tokens.length)) return createFailure(`has too many notes. ${DIVISION_RULE}`);
  const units: Unit[] = [];
  for (const token of tokens) {
    let unit = unitCache.get(token);
    if (!unit) {
      unit = parseToken(token);
      if (!unit) return INVALID_CELL;
      unitCache.set(token, unit);
    }
    units.push(unit);
  }
  return createSuccess(units);
}

export function decodeSection(
  input: unknown,
  sectionIndex: number,
  unitCache: UnitCache = new Map(),
): Result<Section> {
  const fields = parseWithSchema(sectionFieldsSchema, input);
  if (!fields.ok) return fields;
  const { avartans, taalId, layers } = fields.value;
  const matraCount = avartans * getTaal(taalId).matras;

  function decodeLayer(texts: readonly unknown[], layerIndex: number): Result<Cell[]> {
    const label = `Section ${sectionIndex + 1}${layers.length > 1 ? `, layer ${layerIndex + 1}` : ''}`;
    if (texts.length !== matraCount) {
      return createFailure(
        `${label} has ${formatCount(texts.length, 'matra')}, but should have ${matraCount}.`,
      );
    }
    return mapUntilFailure(texts, (text, offset) => {
      const cell = decodeCell(text, unitCache);
      return cell.ok ? cell : createFailure(`${label}, matra ${offset + 1} ${cell.reason}`);
    });
  }

  return mapResult(mapUntilFailure(layers, decodeLayer), (decodedLayers) => ({
    ...fields.value,
    layers: decodedLayers,
  }));
}
