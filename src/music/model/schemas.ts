import { z } from 'zod';
import { isRaagId, isTaalId } from '../catalog';
import { isValidBol, OCTAVES, SWARAS, type Unit } from '../units';
import { MAX_TEMPO_BPM, MIN_TEMPO_BPM } from './limits';

const MAX_QUOTED_ID_LENGTH = 40;

function createIdSchema(label: string, isKnownId: (id: string) => boolean) {
  return z.string().refine(isKnownId, {
    error: ({ input }) => `Unknown ${label} “${String(input).slice(0, MAX_QUOTED_ID_LENGTH)}”`,
  });
}

export const raagIdSchema = createIdSchema('raag', isRaagId);
export const taalIdSchema = createIdSchema('taal', isTaalId);
export const tempoSchema = z.int().min(MIN_TEMPO_BPM).max(MAX_TEMPO_BPM);

export const unitSchema: z.ZodType<Unit> = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('swara'), value: z.enum(SWARAS), octave: z.enum(OCTAVES) }),
  z.object({ kind: z.literal('bol'), value: z.string().refine(isValidBol), octave: z.null() }),
  z.object({ kind: z.literal('sustain'), value: z.literal('-'), octave: z.null() }),
  z.object({ kind: z.literal('rest'), value: z.literal(','), octave: z.null() }),
]);
