// Applies a text that has been read to a composition, or to the builder's phrase.
import { getItemAt } from '../../../utils/arrays';
import { createFailure } from '../../../utils/result';
import { getTaal } from '../../catalog';
import { getStartIndex } from '../../edits';
import { findLongestTaalLength, type Aim } from '../../model';
import type { Answers, Question } from '../conventions/questions';
import type { TextResult } from '../failure';
import type { NotationText } from '../read/readLines';
import { isUnprepared } from './destination';
import { applyDetails } from './details';
import {
  writeAtCursor,
  writeLayers,
  writeParts,
  type Insertion,
  type PlacedSection,
} from './insert';
import { isPlainText, placeSections, type PlacementContext } from './placeSections';

export interface Outcome {
  /** Follows the first option of each unanswered question. */
  readonly insertion: TextResult<Insertion>;
  readonly questions: readonly Question[];
  /** What the composition takes from the headings, in the user's words. */
  readonly taken: readonly string[];
  readonly warnings: readonly string[];
}

/** A part with no aim of its own takes the text's landing, or the aim of the blank section that it replaces. */
function assignAims(
  sections: readonly PlacedSection[],
  { composition, details }: PlacementContext,
): PlacedSection[] {
  const { landingMatra } = details;
  const textAim = landingMatra === composition.landingMatra ? null : landingMatra;
  const aim =
    !landingMatra && isUnprepared(composition) ? getItemAt(composition.sections, 0).aim : textAim;
  return sections.map((section, index) =>
    index === 0 || section.heading?.name
      ? { ...section, heading: { name: '', aim, ...section.heading } }
      : section,
  );
}

function findAimFailure(
  sections: readonly PlacedSection[],
  { composition, details }: PlacementContext,
) {
  const longestTaal = sections.reduce(
    (length, { taalId }) => Math.max(length, getTaal(taalId).matras),
    findLongestTaalLength(composition.sections),
  );
  const isOutside = (aim?: Aim | null) => typeof aim === 'number' && (aim < 1 || aim > longestTaal);
  const aim = [details.landingMatra, ...sections.map(({ heading }) => heading?.aim)].find(
    isOutside,
  );
  return aim === undefined ? null : createFailure(`This piece has no matra ${aim} to land on.`);
}

function writeSections(
  notation: NotationText,
  sections: readonly PlacedSection[],
  context: PlacementContext,
) {
  const { composition, cursor, isExport } = context;
  return isPlainText(notation.sections, isExport)
    ? writeAtCursor(
        composition,
        notation.hasLayerHeadings ? { ...cursor, layerIndex: 0 } : cursor,
        getItemAt(sections, 0),
      )
    : writeParts(composition, cursor.layerIndex, assignAims(sections, context));
}

export function applyNotation(
  notation: NotationText,
  original: PlacementContext,
  answers: Answers,
): Outcome {
  const { composition, taken, warnings } = applyDetails(original.composition, original.details);
  const isTaalChanged = composition.taalId !== original.composition.taalId;
  const cursor = isTaalChanged
    ? { ...original.cursor, matraIndex: getStartIndex(composition) }
    : original.cursor;
  const context = { ...original, composition, cursor };

  const placement = placeSections(notation.sections, context, answers);
  if (!placement.ok) return { insertion: placement, questions: [], taken, warnings };
  const { sections, questions } = placement.value;
  return {
    insertion: findAimFailure(sections, context) ?? writeSections(notation, sections, context),
    questions,
    taken,
    warnings: [...warnings, ...placement.value.warnings],
  };
}

/** Writes the first layer that has notes at the cursor, without the blanks around it. */
export function applyPhrase(
  { sections }: NotationText,
  { composition, cursor }: Pick<PlacementContext, 'composition' | 'cursor'>,
): Outcome {
  const [layers = [], ...laterSections] = sections
    .map((section) =>
      section.layers.map(({ cells }) => cells).filter((cells) => cells.some(Boolean)),
    )
    .filter(({ length }) => length > 0);
  const [cells = []] = layers;
  const phrase = cells.slice(cells.findIndex(Boolean), cells.findLastIndex(Boolean) + 1);
  return {
    insertion:
      phrase.length > 0
        ? writeLayers(composition, cursor, [phrase])
        : createFailure('There are no notes in this text.'),
    questions: [],
    taken: [],
    warnings: [
      ...(layers.length > 1
        ? [`This text has ${layers.length} layers. A phrase keeps one layer: the first.`]
        : []),
      ...(laterSections.length > 0
        ? ['This text has several parts. A phrase keeps one: the first.']
        : []),
    ],
  };
}
