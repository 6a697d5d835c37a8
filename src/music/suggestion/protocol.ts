// The contract of POST /suggest, shared by the app and the server.
import { z } from 'zod';
import {
  COMPOSED_TYPES,
  DIVISIONS,
  LAYAS,
  MAX_SECTION_NAME_LENGTH,
  raagIdSchema,
  taalIdSchema,
  unitSchema,
} from '../model';

export const MAX_HINT_LENGTH = 200;
export const MAX_CANDIDATE_COUNT = 3;
const MAX_NOTATION_LENGTH = 1024;
const MAX_EXPLANATION_LENGTH = 1500;

export const suggestionRequestSchema = z.strictObject({
  raagId: raagIdSchema,
  taalId: taalIdSchema,
  type: z.enum(COMPOSED_TYPES),
  laya: z.enum(LAYAS),
  hint: z.string().max(MAX_HINT_LENGTH),
});

export const candidateSchema = z.object({
  notation: z.array(unitSchema).min(1).max(MAX_NOTATION_LENGTH),
  /** P and G in matras. A surmalika gives its line length and 0. */
  phraseLength: z.number().positive(),
  gap: z.number().nonnegative(),
  explanation: z.string().min(1).max(MAX_EXPLANATION_LENGTH),
  division: z.literal(DIVISIONS),
  startMatra: z.int().min(1),
  parts: z
    .array(z.object({ name: z.string().max(MAX_SECTION_NAME_LENGTH), matras: z.int().min(1) }))
    .max(8)
    .optional(),
});

export type SuggestionRequest = z.infer<typeof suggestionRequestSchema>;
export type Candidate = z.infer<typeof candidateSchema>;
