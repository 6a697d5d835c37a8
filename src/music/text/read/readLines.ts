// Stage 4: reads classified lines into sections of layers, under one reading of each convention.
import { getItemAt } from '../../../utils/arrays';
import { createFailure, createSuccess } from '../../../utils/result';
import { getRaag } from '../../catalog';
import { TOO_LONG_REASON } from '../../edits';
import { MAX_MATRA_COUNT } from '../../model';
import {
  listMusicLines,
  type GuideLine,
  type MusicLine,
  type SectionHeading,
  type TextDetails,
  type TextLine,
} from '../classify/lines';
import { listWords } from '../classify/tokens';
import type { SourceLine } from '../clean/cleanLines';
import type { Reading } from '../conventions/questions';
import { createLineFailure, type TextFailure, type TextResult } from '../failure';
import {
  createExactWordReader,
  createWordReader,
  type WordContext,
  type WordReader,
} from '../words/wordReader';
import { appendLine, createLayerText, findUnclosedRepeat, type LayerText } from './layerText';
import { applyTrailingStart, countSectionCells, type SectionText } from './sectionText';

export interface NotationText {
  readonly sections: readonly SectionText[];
  readonly hasLayerHeadings: boolean;
  /** The lines that a reading left out, and the headings with no notes. */
  readonly skipped: readonly SourceLine[];
}

interface ReaderState {
  readonly context: WordContext;
  readonly readings: readonly Reading[];
  readonly tableWidth: number;
  readonly readExactWord: WordReader;
  readonly sections: SectionText[];
  readonly skipped: SourceLine[];
  /** The kinds of guide that stand above their notes in this layer. */
  readonly leadingGuideKinds: Set<GuideLine['labelKind']>;
  readWord: WordReader;
  layer: LayerText;
  pendingGuide?: GuideLine;
  /** The matras in all sections before the current one. */
  earlierMatraCount: number;
}

function switchLayer(state: ReaderState, layerIndex: number): TextFailure | null {
  const failure = findUnclosedRepeat(state.layer);
  const { layers } = getItemAt(state.sections, -1);
  while (layers.length <= layerIndex) layers.push(createLayerText());
  state.layer = getItemAt(layers, layerIndex);
  state.leadingGuideKinds.clear();
  return failure;
}

function beginSection(
  state: ReaderState,
  heading: SectionHeading,
  source: SourceLine | null,
): TextFailure | null {
  const previous = getItemAt(state.sections, -1);
  state.earlierMatraCount += Math.max(1, countSectionCells(previous));
  if (state.earlierMatraCount > MAX_MATRA_COUNT) return createFailure(TOO_LONG_REASON);
  state.sections.push({
    heading,
    source,
    layers: [],
    savedReadingLines: [],
    taalId: heading.taalId ?? previous.taalId,
    start: heading.start,
  });
  return switchLayer(state, 0);
}

/** A label that is only a start, such as "From khali", belongs to the section above it if that has no notes. */
function applyLabel(
  state: ReaderState,
  heading: SectionHeading,
  source: SourceLine,
): TextFailure | null {
  const section = getItemAt(state.sections, -1);
  if (heading.name || heading.taalId || heading.aim || countSectionCells(section) > 0) {
    return beginSection(state, heading, source);
  }
  section.start = heading.start;
  return null;
}

/** A raag, taal or start applies to the notes below it. */
function applyDetailLine(
  state: ReaderState,
  { raagId, taalId, startMatra }: TextDetails,
  source: SourceLine,
): TextFailure | null {
  if (raagId) {
    state.readWord = createWordReader({ ...state.context, scale: getRaag(raagId) }, state.readings);
  }
  const section = getItemAt(state.sections, -1);
  const start = startMatra ? { matra: startMatra, avartan: 1 } : undefined;
  if (countSectionCells(section) > 0) {
    const beginsSection = start || (taalId && taalId !== section.taalId);
    return beginsSection ? beginSection(state, { name: '', taalId, start }, source) : null;
  }
  section.taalId = taalId ?? section.taalId;
  if (start && section.heading) section.start = start;
  return null;
}

/** Matra numbers say more than markers, so they win where a line has both. */
function chooseGuide(current: GuideLine | undefined, added: GuideLine): GuideLine {
  return current && (current.labelKind === 'number' || added.labelKind === 'marker')
    ? current
    : added;
}

function attachGuide(state: ReaderState, guide: GuideLine): void {
  const row = state.layer.rows.at(-1);
  if (row && !state.leadingGuideKinds.has(guide.labelKind)) {
    row.guide = chooseGuide(row.guide, guide);
    return;
  }
  state.leadingGuideKinds.add(guide.labelKind);
  state.pendingGuide = chooseGuide(state.pendingGuide, guide);
}

function appendMusic(state: ReaderState, typed: MusicLine): TextFailure | null {
  if (typed.isExact) return appendLine(state.layer, typed, state.readExactWord, 0);
  let line = typed;
  for (const { rewriteLine } of state.readings) {
    const rewritten = rewriteLine ? rewriteLine(line) : line;
    if (!rewritten) {
      state.skipped.push(typed.source);
      return null;
    }
    line = rewritten;
  }
  const failure = appendLine(state.layer, line, state.readWord, state.tableWidth);
  const row = state.layer.rows.at(-1);
  if (row) row.guide ??= state.pendingGuide;
  state.pendingGuide = undefined;
  return failure;
}

function applyLine(state: ReaderState, line: TextLine): TextFailure | null {
  switch (line.type) {
    case 'music':
      return appendMusic(state, line);
    case 'section':
      return line.canBeBlank
        ? beginSection(state, line.heading, null)
        : applyLabel(state, line.heading, line.source);
    case 'caption':
      if (state.layer.cells.length > 0) return beginSection(state, line.heading, line.source);
      getItemAt(state.sections, -1).start ??= line.heading.start;
      state.skipped.push(line.source);
      return null;
    case 'details':
      return applyDetailLine(state, line.details, line.source);
    case 'invalid':
      return createLineFailure(line.source, line.source.verbatim, line.reason);
    case 'layer': {
      const failure = switchLayer(state, line.layerIndex);
      state.layer.start ??= line.start;
      return failure;
    }
    case 'savedReading':
      getItemAt(state.sections, -1).savedReadingLines.push(line.source);
      return null;
    case 'guide':
      attachGuide(state, line);
      return null;
    default:
      return null;
  }
}

function measureTableWidth(lines: readonly TextLine[]): number {
  return listMusicLines(lines)
    .filter(({ isTable }) => isTable)
    .reduce((width, { tokens }) => Math.max(width, (listWords(tokens).at(-1)?.column ?? 0) + 1), 0);
}

/** A failure names the line and the word. */
export function readLines(
  lines: readonly TextLine[],
  context: WordContext,
  readings: readonly Reading[],
): TextResult<NotationText> {
  const layer = createLayerText();
  const state: ReaderState = {
    context,
    readings,
    layer,
    tableWidth: measureTableWidth(lines),
    readWord: createWordReader(context, readings),
    readExactWord: createExactWordReader(context.kind),
    sections: [{ heading: null, source: null, layers: [layer], savedReadingLines: [] }],
    skipped: [],
    leadingGuideKinds: new Set(),
    earlierMatraCount: 0,
  };
  for (const line of lines) {
    const failure = applyLine(state, line);
    if (failure) return failure;
  }
  const failure = findUnclosedRepeat(state.layer);
  if (failure) return failure;

  applyTrailingStart(state.sections);
  const isKept = (section: SectionText) =>
    countSectionCells(section) > 0 || (section.heading !== null && !section.source);
  const sections = state.sections.filter(isKept);
  if (sections.length === 0) return createFailure('There is no notation in this text.');
  return createSuccess({
    sections,
    hasLayerHeadings: lines.some(({ type }) => type === 'layer'),
    skipped: [
      ...state.skipped,
      ...state.sections.flatMap((section) =>
        isKept(section) || !section.heading?.name ? [] : (section.source ?? []),
      ),
    ],
  });
}
