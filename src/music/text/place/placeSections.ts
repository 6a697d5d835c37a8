// Stage 5: gives each section of a text its taal, aim and start.
import { getItemAt, repeatItem } from '../../../utils/arrays';
import { createSuccess, type Result } from '../../../utils/result';
import { getTaal, type Taal } from '../../catalog';
import { getStartMatra } from '../../edits';
import {
  locateInPart,
  type Cell,
  type Composition,
  type PartAddress,
  type SavedReading,
} from '../../model';
import type { TextDetails } from '../classify/lines';
import { AS_WRITTEN, chooseOption, type Answers, type Question } from '../conventions/questions';
import type { SectionText } from '../read/sectionText';
import { parseSavedReading } from '../savedReadings';
import { findPreparedPart, isUnprepared } from './destination';
import type { PlacedSection } from './insert';
import { findLayerStart, type StartedLayer } from './starts';

export interface PlacementContext {
  readonly composition: Composition;
  readonly cursor: PartAddress;
  readonly details: TextDetails;
  readonly isExport: boolean;
}

interface Placement {
  readonly sections: readonly PlacedSection[];
  readonly questions: readonly Question[];
  readonly warnings: readonly string[];
}

interface StartedSection {
  readonly text: SectionText;
  readonly taal: Taal;
  /** The offset from sam where the text gives no start. */
  readonly defaultStart: number;
  readonly layers: readonly StartedLayer[];
}

/** Text without headings is written at the cursor. Other text becomes parts. */
export function isPlainText(sections: readonly SectionText[], isExport: boolean): boolean {
  return !isExport && sections.every(({ heading }) => !heading);
}

/** A part that the user prepared keeps its taal. */
function findPartTaal(
  { heading, taalId }: SectionText,
  isFirst: boolean,
  { composition, cursor }: PlacementContext,
): Taal {
  const prepared = isUnprepared(composition)
    ? undefined
    : findPreparedPart(composition, heading?.name ?? '', isFirst);
  return getTaal(
    prepared?.sections[0]?.taalId ?? taalId ?? locateInPart(composition, cursor).taal.id,
  );
}

function findPartStart(
  { layers }: SectionText,
  taal: Taal,
  { composition, details, isExport }: PlacementContext,
): number {
  if (isExport || layers.some(({ cells }) => cells[0] === null)) return 0;
  const startMatra = details.startMatra ?? getStartMatra(composition);
  return startMatra <= taal.matras ? startMatra - 1 : 0;
}

function startSections(
  texts: readonly SectionText[],
  context: PlacementContext,
): Result<StartedSection[]> {
  const isPlain = isPlainText(texts, context.isExport);
  const location = locateInPart(context.composition, context.cursor);
  const { startMatra } = context.details;
  const textStart = isPlain && startMatra ? { matra: startMatra, avartan: 1 } : undefined;
  const sections: StartedSection[] = [];
  for (const text of texts) {
    const taal = isPlain ? location.taal : findPartTaal(text, sections.length === 0, context);
    const defaultStart = isPlain ? location.matraNumber - 1 : findPartStart(text, taal, context);
    const layers: StartedLayer[] = [];
    for (const layer of text.layers) {
      const started = findLayerStart(
        layer,
        layer.start ?? text.start ?? textStart,
        taal,
        layers[0]?.starts[0] ?? defaultStart,
      );
      if (!started.ok) return started;
      layers.push(started.value);
    }
    sections.push({ text, taal, defaultStart, layers });
  }
  return createSuccess(sections);
}

function getChosenStart({ starts }: StartedLayer, optionIndex: number): number | null {
  return starts[Math.min(optionIndex, starts.length - 1)] ?? null;
}

/** One question covers every section in doubt: its nth option is the nth start of each. */
function askStart(sections: readonly StartedSection[], answers: Answers) {
  const doubtful = sections.flatMap(({ layers, defaultStart }) =>
    layers.filter(({ starts }) => starts.length > 1).map((layer) => ({ layer, defaultStart })),
  );
  const optionCount = doubtful.reduce(
    (count, { layer }) => Math.max(count, layer.starts.length),
    1,
  );
  const options = Array.from({ length: optionCount }, (_, optionIndex) => {
    const matras = doubtful.map(
      ({ layer, defaultStart }) => (getChosenStart(layer, optionIndex) ?? defaultStart) + 1,
    );
    const list = [...new Set(matras)].join(' and ');
    return optionIndex === 0
      ? { id: AS_WRITTEN, label: `Keep matra ${list}`, optionIndex }
      : { id: `start${optionIndex}`, label: `Matra ${list}`, optionIndex };
  });
  const cause =
    doubtful[0]?.layer.starts[0] === null
      ? 'The bars do not fall on the vibhags.'
      : 'The markers fit several starts.';
  return chooseOption(`${cause} Where does it start?`, options, answers);
}

function removePadding(layer: StartedLayer): StartedLayer {
  return layer.unpaddedCells ? { ...layer, cells: layer.unpaddedCells, warnings: [] } : layer;
}

/** Guides that skip matras may mean a pause, or a line in another taal, so the user decides. */
function askPadding(sections: readonly StartedSection[], answers: Answers) {
  const isDoubtful = sections.some(({ layers }) =>
    layers.some(({ unpaddedCells }) => unpaddedCells),
  );
  const padded = { id: 'blanks', label: 'Blank matras', sections };
  const unpadded = {
    id: AS_WRITTEN,
    label: 'Nothing: run the lines on',
    sections: sections.map((section) => ({
      ...section,
      layers: section.layers.map(removePadding),
    })),
  };
  return chooseOption(
    'The bars do not fit this taal, and the markers skip some matras. What goes there?',
    isDoubtful ? [unpadded, padded] : [padded],
    answers,
  );
}

/** A layer with no start of its own starts with the first layer. */
function alignLayers({ layers, defaultStart }: StartedSection, optionIndex: number) {
  const firstStart = getChosenStart(getItemAt(layers, 0), optionIndex);
  const starts = layers.map((layer) => getChosenStart(layer, optionIndex) ?? firstStart);
  return {
    isFromCursor: starts.every((start) => start === null),
    layers: layers.map(({ cells }, index): Cell[] =>
      cells.length === 0 ? [] : [...repeatItem(null, starts[index] ?? defaultStart), ...cells],
    ),
  };
}

function placeSection(section: StartedSection, optionIndex: number) {
  const { text, taal } = section;
  const aligned = alignLayers(section, optionIndex);
  const warnings = section.layers.flatMap((layer) => layer.warnings);
  if (text.heading?.name && text.taalId && text.taalId !== taal.id) {
    warnings.unshift(
      `${text.heading.name} stays in ${taal.name}, though the text says ${getTaal(text.taalId).name}.`,
    );
  }
  const readings: SavedReading[] = [];
  for (const { verbatim, lineNumber } of text.savedReadingLines) {
    const reading = parseSavedReading(verbatim, aligned.layers, taal);
    if (reading) readings.push(reading);
    else {
      warnings.push(`Line ${lineNumber} no longer fits its notes, so that tihai is read afresh.`);
    }
  }
  return { placed: { heading: text.heading, taalId: taal.id, readings, ...aligned }, warnings };
}

export function placeSections(
  texts: readonly SectionText[],
  context: PlacementContext,
  answers: Answers,
): Result<Placement> {
  const started = startSections(texts, context);
  if (!started.ok) return started;
  const { option, questions } = askStart(started.value, answers);
  const padding = askPadding(started.value, answers);
  const results = padding.option.sections.map((section) =>
    placeSection(section, option.optionIndex),
  );
  return createSuccess({
    sections: results.map(({ placed }) => placed),
    questions: [...questions, ...padding.questions],
    warnings: results.flatMap(({ warnings }) => warnings),
  });
}
