import { z } from 'zod';
import { listOutsideRaag } from '../../music/melody';
import {
  COMPOSITION_TYPES,
  findWrittenRange,
  getCycleFraction,
  raagIdSchema,
  taalIdSchema,
  type Composition,
} from '../../music/model';
import { checkMainTihai, formatVerdictLabel, type TihaiCheck } from '../../music/tihai';
import type { LibraryRecord } from './records';

const verdictSchema = z.object({ tone: z.enum(['pass', 'fail', 'neutral']), label: z.string() });

export const summarySchema = z.object({
  id: z.string(),
  title: z.string(),
  type: z.enum(COMPOSITION_TYPES),
  raagId: raagIdSchema,
  taalId: taalIdSchema,
  updatedAt: z.iso.datetime(),
  verdict: verdictSchema,
  /** Where a tihai lands, as a fraction of the avartan. */
  landingTurn: z.number().nullable(),
  bestBpm: z.number().nullable(),
});

export type Verdict = z.infer<typeof verdictSchema>;

/** What the library list shows, so that listing does not read any composition. */
export type CompositionSummary = z.infer<typeof summarySchema>;

/** A tihai is judged by its landing; other types by the raag. */
export function getVerdict(composition: Composition, check: TihaiCheck | null): Verdict {
  if (composition.type === 'tihai') {
    if (!check) return { tone: 'neutral', label: 'No notes yet' };
    const missTone = check.status === 'noRepeats' ? 'neutral' : 'fail';
    return { tone: check.status === 'pass' ? 'pass' : missTone, label: formatVerdictLabel(check) };
  }
  if (!findWrittenRange(composition.sections)) return { tone: 'neutral', label: 'No notes yet' };
  const outsideCount = listOutsideRaag(composition).length;
  return outsideCount > 0
    ? { tone: 'fail', label: `${outsideCount} outside raag` }
    : { tone: 'pass', label: 'In raag' };
}

export function summarizeRecord(
  { id, updatedAt, composition }: LibraryRecord,
  bestBpm: number | null,
): CompositionSummary {
  const { title, type, raagId, taalId } = composition;
  const check = type === 'tihai' ? checkMainTihai(composition) : null;
  const landingTurn = check?.reading ? getCycleFraction(check.landing.location) : null;
  return {
    id,
    title,
    type,
    raagId,
    taalId,
    updatedAt,
    verdict: getVerdict(composition, check),
    landingTurn,
    bestBpm,
  };
}
