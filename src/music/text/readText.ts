// The reader's stages in order: clean, classify lines, find the text's conventions, read, place.
import { createFailure } from '../../utils/result';
import { getRaag } from '../catalog';
import type { Composition, PartAddress } from '../model';
import { classifyLines } from './classify/classifyLines';
import { cleanLines, type SourceLine } from './clean/cleanLines';
import { findConventions } from './conventions/findConventions';
import { settleConventions, type Answers } from './conventions/questions';
import { applyNotation, applyPhrase, type Outcome } from './place/applyNotation';
import { collectDetails } from './place/details';
import { readLines, type NotationText } from './read/readLines';
import { buildBolDictionary, type BolDictionary } from './words/bolDictionary';
import type { NotationKind } from './words/cellText';

/** Where a text is pasted. */
export interface TextTarget {
  readonly composition: Composition;
  readonly cursor: PartAddress;
  /** Used for text that reads equally well as swaras and as bols. */
  readonly keypadKind: NotationKind;
}

/** A text with the user's settings and choices about it. */
export interface TextInput {
  readonly text: string;
  readonly customBols?: readonly string[];
  /** Overrides the detected kind. */
  readonly kind?: NotationKind;
  readonly answers?: Answers;
  /** The lines to leave out, as typed. */
  readonly skippedLines?: readonly string[];
  /** Takes only the notes of the first layer, and nothing from the headings. */
  readonly isPhrase?: boolean;
}

export interface TextReading extends Outcome {
  readonly kind: NotationKind;
  /** The lines that were not used, as typed. */
  readonly skipped: readonly string[];
  /** Bols that are neither bundled nor custom. */
  readonly newBols: readonly string[];
}

const NO_FINDINGS = { questions: [], taken: [], warnings: [], skipped: [], newBols: [] };

function listLayerCells({ sections }: NotationText) {
  return sections.flatMap(({ layers }) => layers.map(({ cells }) => cells));
}

function listNewBols(notation: NotationText, dictionary: BolDictionary): string[] {
  const bols = new Set<string>();
  for (const cell of new Set(listLayerCells(notation).flat())) {
    for (const { kind, value } of cell ?? []) {
      if (kind === 'bol' && !dictionary.has(value)) bols.add(value);
    }
  }
  return [...bols];
}

function listInOrder(sources: readonly SourceLine[]): string[] {
  return [...new Set(sources)]
    .sort((left, right) => left.lineNumber - right.lineNumber)
    .map(({ verbatim }) => verbatim);
}

/** Reads typed or pasted notation, and works out the composition that inserting it would give. */
export function readText(input: TextInput, target: TextTarget): TextReading {
  const { answers = {}, customBols = [], isPhrase } = input;
  const sourceLines = cleanLines(input.text);
  if (!sourceLines.ok) {
    return { ...NO_FINDINGS, kind: input.kind ?? target.keypadKind, insertion: sourceLines };
  }

  const dictionary = buildBolDictionary(customBols);
  const {
    kind,
    isExport,
    hasForbiddenBols,
    lines: allLines,
  } = classifyLines(sourceLines.value, {
    dictionary,
    scale: getRaag(target.composition.raagId),
    skippedLines: input.skippedLines ?? [],
    allowsBols: target.composition.type === 'tihai',
    chosenKind: input.kind,
    preferredKind: target.keypadKind,
  });
  const lines = isPhrase ? allLines.filter(({ type }) => type !== 'details') : allLines;
  const skipped = lines.flatMap((line) => (line.type === 'skipped' ? line.source : []));
  const details = collectDetails(lines);
  const context = { kind, dictionary, scale: getRaag(details.raagId ?? target.composition.raagId) };

  const { readings, questions } = settleConventions(
    findConventions(lines, context, answers),
    answers,
    (trial) => {
      const read = readLines(lines, context, trial);
      return read.ok ? listLayerCells(read.value) : null;
    },
  );
  const notation = readLines(lines, context, readings);
  if (!notation.ok) {
    const insertion = hasForbiddenBols
      ? createFailure(`These are bols. A ${target.composition.type} uses swaras only.`)
      : notation;
    return { ...NO_FINDINGS, kind, skipped: listInOrder(skipped), insertion };
  }

  const outcome = isPhrase
    ? applyPhrase(notation.value, target)
    : applyNotation(notation.value, { ...target, details, isExport }, answers);
  const headingWarnings = lines.flatMap((line) => (line.type === 'details' && line.warning) || []);
  return {
    ...outcome,
    kind,
    questions: [...questions, ...outcome.questions],
    warnings: [...new Set([...headingWarnings, ...outcome.warnings])],
    skipped: listInOrder([...skipped, ...notation.value.skipped]),
    newBols: listNewBols(notation.value, dictionary),
  };
}
