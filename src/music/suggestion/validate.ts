import { getItemAt, repeatItem } from '../../utils/arrays';
import { sumNumbers } from '../../utils/numbers';
import { getTaal } from '../catalog';
import { layOutSection, spliceSections } from '../edits';
import { listOutsideRaag } from '../melody';
import {
  createComposition,
  packSpans,
  TICKS_PER_MATRA,
  type Composition,
  type CompositionSetup,
  type Section,
} from '../model';
import { analyzeComposition, type Tihai } from '../tihai';
import { isSoundUnit } from '../units';
import { candidateSchema, type Candidate } from './protocol';

export interface Suggestion {
  readonly composition: Composition;
  readonly explanation: string;
  /** Null for a surmalika. */
  readonly tihai: Tihai | null;
}

/** Each part becomes a section that starts on the matra where the previous part ended. */
function convertToComposition(candidate: Candidate, setup: CompositionSetup): Composition | null {
  const { matras } = getTaal(setup.taalId);
  const packed = packSpans(
    candidate.notation.map((unit) => ({ unit, ticks: TICKS_PER_MATRA / candidate.division })),
  );
  if (!packed.ok || candidate.startMatra > matras) return null;
  const parts = candidate.parts ?? [{ name: '', matras: packed.value.length }];
  if (sumNumbers(parts.map((part) => part.matras)) !== packed.value.length) return null;

  const sections: Section[] = [];
  let offset = 0;
  for (const part of parts) {
    const blanks = repeatItem(null, (candidate.startMatra - 1 + offset) % matras);
    const cells = [...blanks, ...packed.value.slice(offset, offset + part.matras)];
    sections.push(...layOutSection({ name: part.name, taalId: setup.taalId, layers: [cells] }));
    offset += part.matras;
  }
  const result = spliceSections(
    { ...createComposition(setup), startMatra: candidate.startMatra },
    0,
    1,
    sections,
  );
  return result.ok ? result.value : null;
}

/**
 * Validates an untrusted candidate from the network with the editor's own analysis.
 * Returns null unless the piece is in the raag and green.
 */
export function validateCandidate(input: unknown, setup: CompositionSetup): Suggestion | null {
  const candidate = candidateSchema.safeParse(input).data;
  if (!candidate?.notation.some(isSoundUnit)) return null;
  const composition = convertToComposition(candidate, setup);
  if (!composition || listOutsideRaag(composition).length > 0) return null;
  const { verdict, tihais } = analyzeComposition(composition);
  if (verdict.tone !== 'pass') return null;
  const { explanation } = candidate;
  if (setup.type !== 'tihai') return { composition, explanation, tihai: null };
  // With a second tihai, the checker could open on another P and G than the card shows.
  return tihais.length === 1 ? { composition, explanation, tihai: getItemAt(tihais, 0) } : null;
}
