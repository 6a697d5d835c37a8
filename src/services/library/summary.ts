import { z } from 'zod';
import { COMPOSITION_TYPES, getCycleFraction, raagIdSchema, taalIdSchema } from '../../music/model';
import { analyzeComposition } from '../../music/tihai';
import { encodeOpening } from './opening';
import type { LibraryRecord } from './records';

/** The fields that a record and its summary share, in every format version. */
export const headerSchema = z.object({
  title: z.string(),
  type: z.enum(COMPOSITION_TYPES),
  raagId: raagIdSchema,
  taalId: taalIdSchema,
  updatedAt: z.iso.datetime(),
});

export const summarySchema = headerSchema.extend({
  id: z.string(),
  /** Every section's taal, once each. */
  taalIds: z.array(taalIdSchema),
  /** Encoded cells: the opening notes, or a palta's seed. */
  opening: z.array(z.string()),
  /** Null until the composition has been analysed. */
  verdict: z
    .object({ tone: z.enum(['pass', 'warning', 'fail', 'neutral']), label: z.string() })
    .nullable(),
  /** Where the first faulty tihai lands, or else the first tihai, as a fraction of the avartan. */
  landingTurn: z.number().nullable(),
  bestBpm: z.number().nullable(),
});

/** What the library list shows, so that listing does not read any composition. */
export type CompositionSummary = z.infer<typeof summarySchema>;

/** Enough to list and search a piece whose notes have not been analysed yet. */
export function createProvisionalSummary(
  id: string,
  { title, type, raagId, taalId, updatedAt }: z.infer<typeof headerSchema>,
): CompositionSummary {
  return {
    id,
    title,
    type,
    raagId,
    taalId,
    updatedAt,
    taalIds: [taalId],
    opening: [],
    verdict: null,
    landingTurn: null,
    bestBpm: null,
  };
}

export function summarizeRecord(
  { id, updatedAt, composition }: LibraryRecord,
  bestBpm: number | null,
): CompositionSummary {
  const { verdict, tihais } = analyzeComposition(composition);
  const tihai = tihais.find((each) => each.verdict.tone !== 'pass') ?? tihais[0];
  return {
    ...createProvisionalSummary(id, { ...composition, updatedAt }),
    taalIds: [...new Set(composition.sections.map(({ taalId }) => taalId))],
    opening: encodeOpening(composition),
    verdict: { tone: verdict.tone, label: verdict.label },
    landingTurn: tihai ? getCycleFraction(tihai.landing.location) : null,
    bestBpm,
  };
}
