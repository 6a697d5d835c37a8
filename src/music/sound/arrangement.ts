// Selects the music that a request plays: a range, one part or all, with or without the gat.
import { getItemAt } from '../../utils/arrays';
import {
  countLayers,
  createBlankSection,
  findWrittenRange,
  getPart,
  locateMatra,
  type MatraInterval,
  type Section,
} from '../model';
import { fillWithGat } from './gat';

export interface Scope {
  /** Defaults to the written matras of the part. All layers play. */
  readonly range?: MatraInterval;
  /** Defaults to all parts. */
  readonly partIndex?: number;
  readonly isWithGat?: boolean;
}

interface Arrangement {
  /** The sections up to the last one played. Their matra indices are the composition's. */
  readonly sections: readonly Section[];
  /** The matras whose notes sound. */
  readonly range: MatraInterval;
  /** The matras of the parts that are played. */
  readonly partsRange: MatraInterval;
}

/** Adds an avartan in which the gat can meet the last part. */
function addGat(sections: readonly Section[]): readonly Section[] {
  const { taalId } = getItemAt(sections, -1);
  return fillWithGat([...sections, createBlankSection(taalId, 1, countLayers(sections))]);
}

/** Returns null when the scope has no written matra. */
export function arrangeScope(
  allSections: readonly Section[],
  { range, partIndex, isWithGat }: Scope,
  isLooping: boolean,
): Arrangement | null {
  const firstPart = getPart(allSections, partIndex ?? 0);
  const lastPart = getPart(allSections, partIndex ?? -1);
  const ownSections = allSections.slice(0, lastPart.sectionIndex + lastPart.sections.length);
  const sections = isWithGat ? addGat(ownSections) : ownSections;
  const partsRange = { startIndex: firstPart.startIndex, endIndex: lastPart.endIndex };
  if (range) return { sections, range, partsRange };

  const writtenRange = findWrittenRange(sections.slice(firstPart.sectionIndex));
  if (!writtenRange) return null;
  const startIndex = firstPart.startIndex + writtenRange.startIndex;
  // Past the last part, the gat plays up to the start of the next pass, or else only its sam.
  const closingMatraCount = isLooping ? locateMatra(sections, startIndex).matraNumber - 1 : 1;
  const endIndex = Math.min(
    firstPart.startIndex + writtenRange.endIndex,
    partsRange.endIndex + closingMatraCount,
  );
  return { sections, range: { startIndex, endIndex }, partsRange };
}
