import { createFailure, createSuccess, type Result } from '../../utils/result';
import { countContentMatras, layOutSection, padLayers, spliceSections, writeCells } from '../edits';
import {
  countLayers,
  countMatras,
  findWrittenRange,
  locateMatra,
  replaceSections,
  type Composition,
  type MatraRange,
  type PartAddress,
  type Section,
} from '../model';
import type { TextNotation, TextSection } from './read';

export interface Insertion {
  readonly composition: Composition;
  readonly range: MatraRange;
}

/** Writes each text layer from `start`, the first of them into `start.layerIndex`. */
function writeAtCursor(
  composition: Composition,
  start: PartAddress,
  section: TextSection,
): Result<Insertion> {
  const layerCount = start.layerIndex + section.layers.length;
  let updated = replaceSections(composition, padLayers(composition.sections, layerCount));
  for (const [index, cells] of section.layers.entries()) {
    const written = writeCells(updated, { ...start, layerIndex: start.layerIndex + index }, cells);
    if (!written.ok) return written;
    updated = written.value;
  }
  const range = {
    layerIndex: start.layerIndex,
    startIndex: start.matraIndex,
    endIndex: start.matraIndex + countContentMatras(section),
  };
  return createSuccess({ composition: updated, range });
}

/** Adds the sections after the last written one, in place of any blank sections there. */
function appendTextSections(
  composition: Composition,
  cursor: PartAddress,
  textSections: readonly TextSection[],
): Result<Insertion> {
  const sections: Section[] = [];
  let taalId = locateMatra(composition.sections, cursor.matraIndex).taal.id;
  for (const { heading, layers } of textSections) {
    taalId = heading?.taalId ?? taalId;
    sections.push(...layOutSection({ name: heading?.name ?? '', taalId, layers }));
  }

  const layerCount = sections.reduce(
    (count, { layers }) => Math.max(count, layers.length),
    countLayers(composition.sections),
  );
  const keptCount =
    composition.sections.findLastIndex((section) => findWrittenRange([section])) + 1;
  const padded = replaceSections(composition, padLayers(composition.sections, layerCount));
  const spliced = spliceSections(
    padded,
    keptCount,
    composition.sections.length - keptCount,
    padLayers(sections, layerCount),
  );
  if (!spliced.ok) return spliced;

  const startIndex = countMatras(composition.sections.slice(0, keptCount));
  const endIndex = startIndex + (findWrittenRange(sections)?.endIndex ?? 0);
  return createSuccess({
    composition: spliced.value,
    range: { layerIndex: cursor.layerIndex, startIndex, endIndex },
  });
}

/** Text with section headings becomes new sections. Other text overwrites from the cursor. */
export function insertNotation(
  composition: Composition,
  cursor: PartAddress,
  notation: TextNotation,
): Result<Insertion> {
  const [firstSection] = notation.sections;
  if (!firstSection) return createFailure('There is no notation in this text.');
  if (notation.sections.some(({ heading }) => heading)) {
    return appendTextSections(composition, cursor, notation.sections);
  }
  return writeAtCursor(
    composition,
    notation.hasLayerHeadings ? { ...cursor, layerIndex: 0 } : cursor,
    firstSection,
  );
}
