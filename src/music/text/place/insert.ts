// Writes placed sections into a composition.
import { getItemAt } from '../../../utils/arrays';
import { createSuccess, mapResult, type Result } from '../../../utils/result';
import { getTaal } from '../../catalog';
import {
  addPartAfter,
  countContentMatras,
  layOutSection,
  padLayers,
  saveReading,
  spliceSections,
  updateSectionHeading,
  writeCells,
} from '../../edits';
import {
  countLayers,
  countMatras,
  findWrittenRange,
  getPart,
  getPartCell,
  listParts,
  listReadings,
  moveReading,
  TICKS_PER_MATRA,
  replaceSections,
  locateInPart,
  type Cell,
  type Composition,
  type MatraRange,
  type Part,
  type PartAddress,
  type Section,
} from '../../model';
import type { SectionHeading } from '../classify/lines';
import { findPreparedPart, isBlank, isUnprepared } from './destination';

export interface PlacedSection {
  readonly heading: SectionHeading | null;
  readonly taalId: string;
  /** Each begins on sam, with blanks before its first note. */
  readonly layers: readonly (readonly Cell[])[];
  readonly readings: Section['readings'];
  /** The text does not say where it starts. */
  readonly isFromCursor: boolean;
}

export interface Insertion {
  readonly composition: Composition;
  readonly range: MatraRange;
}

/** A composition, and the part that was last written to. */
interface Progress {
  readonly composition: Composition;
  readonly partIndex: number;
}

/** Writes each of `layers` from `start`, the first of them into `start.layerIndex`. */
export function writeLayers(
  composition: Composition,
  start: PartAddress,
  layers: PlacedSection['layers'],
): Result<Insertion> {
  const { layerIndex, matraIndex } = start;
  let updated = replaceSections(
    composition,
    padLayers(composition.sections, layerIndex + layers.length),
  );
  for (const [index, cells] of layers.entries()) {
    const written = writeCells(updated, { ...start, layerIndex: layerIndex + index }, cells);
    if (!written.ok) return written;
    updated = written.value;
  }
  const range = {
    layerIndex,
    startIndex: matraIndex,
    endIndex: matraIndex + countContentMatras({ layers }),
  };
  return createSuccess({ composition: updated, range });
}

/** A start before the cursor is in the cursor's avartan, or in the next if notes lie between them. */
export function writeAtCursor(
  composition: Composition,
  cursor: PartAddress,
  { layers, isFromCursor }: PlacedSection,
): Result<Insertion> {
  const { matraNumber, taal } = locateInPart(composition, cursor);
  const firstOffsets = layers
    .map((cells) => cells.findIndex(Boolean))
    .filter((offset) => offset >= 0);
  const startOffset =
    isFromCursor || firstOffsets.length === 0 ? matraNumber - 1 : Math.min(...firstOffsets);
  const shiftCount = (startOffset % taal.matras) - (matraNumber - 1);
  const passesNotes = Array.from({ length: -shiftCount }).some((_, index) =>
    getPartCell(composition.sections, { ...cursor, matraIndex: cursor.matraIndex - index - 1 }),
  );
  return writeLayers(
    composition,
    { ...cursor, matraIndex: cursor.matraIndex + shiftCount + (passesNotes ? taal.matras : 0) },
    layers.map((cells) => cells.slice(startOffset)),
  );
}

function buildSections(
  { heading, taalId, layers, readings }: PlacedSection,
  layerCount: number,
): Section[] {
  const matraCount = Math.max(
    countContentMatras({ layers }),
    (heading?.avartans ?? 0) * getTaal(taalId).matras,
  );
  const section = {
    name: heading?.name ?? '',
    aim: heading?.aim ?? null,
    taalId,
    layers,
    readings,
  };
  return padLayers(layOutSection(section, matraCount), layerCount);
}

function fillPart(
  composition: Composition,
  part: Part,
  { heading, layers, readings }: PlacedSection,
): Result<Progress> {
  const { partIndex, sectionIndex, startIndex } = part;
  const section = getItemAt(part.sections, 0);
  const placedReadings = listReadings([{ ...section, readings }]).map((reading) =>
    moveReading(reading, startIndex * TICKS_PER_MATRA),
  );
  const headed = updateSectionHeading(composition, sectionIndex, {
    name: section.name || (heading?.name ?? ''),
    aim: heading?.aim ?? section.aim,
  });
  return mapResult(
    writeLayers(headed, { partIndex, layerIndex: 0, matraIndex: startIndex }, layers),
    (written) => ({
      composition: placedReadings.reduce(saveReading, written.composition),
      partIndex,
    }),
  );
}

/** The new part follows the last written one, and takes its aim and the next name unless it has its own. */
function addPart({ composition, partIndex }: Progress, placed: PlacedSection): Result<Progress> {
  const parts = listParts(composition.sections);
  const lastUsedIndex = Math.max(
    partIndex,
    parts.findLastIndex((part) => !isBlank(part)),
  );
  const previousIndex = lastUsedIndex < 0 ? parts.length - 1 : lastUsedIndex;
  const added = addPartAfter(composition, previousIndex);
  if (!added.ok) return added;
  const part = getPart(added.value.sections, previousIndex + 1);
  const blank = getItemAt(part.sections, 0);
  const { name, aim = blank.aim } = placed.heading ?? {};
  const heading = { ...placed.heading, name: name || blank.name, aim };
  const sections = buildSections({ ...placed, heading }, blank.layers.length);
  return mapResult(spliceSections(added.value, part.sectionIndex, 1, sections), (spliced) => ({
    composition: spliced,
    partIndex: part.partIndex,
  }));
}

function continuePart(
  { composition, partIndex }: Progress,
  placed: PlacedSection,
): Result<Progress> {
  const part = getPart(composition.sections, partIndex);
  const sections = buildSections(placed, countLayers(composition.sections));
  return mapResult(
    spliceSections(composition, part.sectionIndex + part.sections.length, 0, sections),
    (spliced) => ({
      composition: spliced,
      partIndex,
    }),
  );
}

function mergeSections(
  composition: Composition,
  placedSections: readonly PlacedSection[],
): Result<Composition> {
  let progress: Progress = { composition, partIndex: -1 };
  for (const [index, placed] of placedSections.entries()) {
    const name = placed.heading?.name ?? '';
    const prepared = findPreparedPart(progress.composition, name, index === 0);
    const appendSection = index > 0 && name === '' ? continuePart : addPart;
    const step = prepared
      ? fillPart(progress.composition, prepared, placed)
      : appendSection(progress, placed);
    if (!step.ok) return step;
    progress = step.value;
  }
  return createSuccess(progress.composition);
}

/** Fills the blank parts that have the sections' names, and adds the others. No note is replaced. */
export function writeParts(
  original: Composition,
  layerIndex: number,
  placedSections: readonly PlacedSection[],
): Result<Insertion> {
  const layerCount = placedSections.reduce(
    (count, { layers }) => Math.max(count, layers.length),
    countLayers(original.sections),
  );
  const padded = replaceSections(original, padLayers(original.sections, layerCount));
  const merged = isUnprepared(original)
    ? spliceSections(
        padded,
        0,
        1,
        placedSections.flatMap((placed) => buildSections(placed, layerCount)),
      )
    : mergeSections(padded, placedSections);

  return mapResult(merged, (composition) => {
    const { sections } = composition;
    const unchanged = new Set(padded.sections);
    const firstIndex = sections.findIndex((section) => !unchanged.has(section));
    const changed = sections.slice(
      firstIndex,
      sections.findLastIndex((section) => !unchanged.has(section)) + 1,
    );
    const offset = countMatras(sections.slice(0, firstIndex));
    const { startIndex, endIndex } = findWrittenRange(changed) ?? { startIndex: 0, endIndex: 0 };
    return {
      composition,
      range: { layerIndex, startIndex: offset + startIndex, endIndex: offset + endIndex },
    };
  });
}
