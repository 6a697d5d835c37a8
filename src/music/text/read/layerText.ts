// Reads the lines of one layer into cells, expanding repeats and noting where bars and words fall.
import { createFailure } from '../../../utils/result';
import { TOO_LONG_REASON } from '../../edits';
import { MAX_MATRA_COUNT, type Cell } from '../../model';
import type { GuideLine, MusicLine, StartPosition } from '../classify/lines';
import type { SourceLine } from '../clean/cleanLines';
import { createLineFailure, type TextFailure } from '../failure';
import type { WordReader } from '../words/wordReader';

/** A line of notes after reading. Offsets count matras from the first cell of its layer. */
export interface NoteRow {
  readonly source: SourceLine;
  readonly isTable: boolean;
  readonly offset: number;
  readonly words: { readonly column: number; readonly offset: number }[];
  readonly barOffsets: number[];
  guide?: GuideLine;
}

export interface LayerText {
  readonly cells: Cell[];
  readonly rows: NoteRow[];
  readonly openRepeats: { readonly offset: number; readonly source: SourceLine }[];
  start?: StartPosition;
  /** A table's empty cells become blanks only when a note follows them. */
  pendingBlankCount: number;
  /** The layer begins with a table's empty cells, which count from sam. */
  isFromSam: boolean;
}

export function createLayerText(): LayerText {
  return { cells: [], rows: [], openRepeats: [], pendingBlankCount: 0, isFromSam: false };
}

export function findUnclosedRepeat({ openRepeats }: LayerText): TextFailure | null {
  const unclosed = openRepeats.at(-1);
  return unclosed
    ? createLineFailure(unclosed.source, '(', 'This repeat is never closed. End it with )x3.')
    : null;
}

/** Expands the innermost open repeat. Returns the reason if it cannot. */
function closeRepeat({ cells, openRepeats }: LayerText, repeatCount: number): string | null {
  const startOffset = openRepeats.pop()?.offset;
  if (startOffset === undefined) return 'This repeat was never opened.';
  if (repeatCount < 1) return 'A repeat needs its count, as in ( … )x3.';
  if (startOffset >= cells.length) return 'There is nothing to repeat.';
  if (repeatCount === 1) return null;
  const repeated = cells.slice(startOffset);
  if (startOffset + repeated.length * repeatCount > MAX_MATRA_COUNT) return TOO_LONG_REASON;
  for (let copy = 1; copy < repeatCount; copy++) cells.push(...repeated);
  return null;
}

/** Appends `line` to `layer`. Empty cells from `tableWidth` on are margins, not matras. */
export function appendLine(
  layer: LayerText,
  line: MusicLine,
  readWord: WordReader,
  tableWidth: number,
): TextFailure | null {
  const { source } = line;
  const { cells } = layer;
  const getOffset = () => cells.length + layer.pendingBlankCount;
  const row: NoteRow = {
    source,
    isTable: Boolean(line.isTable),
    offset: getOffset(),
    words: [],
    barOffsets: [],
  };
  for (const token of line.tokens) {
    if (token.type === 'word') {
      const read = readWord(token.text);
      if (!read.ok) return createLineFailure(source, token.text, read.reason);
      if (getOffset() + read.value.length > MAX_MATRA_COUNT) return createFailure(TOO_LONG_REASON);
      for (; layer.pendingBlankCount > 0; layer.pendingBlankCount--) cells.push(null);
      for (const cell of read.value) {
        row.words.push({ column: token.column, offset: cells.push(cell) - 1 });
      }
    } else if (token.type === 'emptyCell') {
      layer.isFromSam ||= cells.length === 0;
      if (token.column < tableWidth) layer.pendingBlankCount++;
    } else if (token.type === 'close') {
      const reason = closeRepeat(layer, token.repeatCount);
      if (reason) return createLineFailure(source, token.text, reason);
    } else if (token.type === 'invalid') return createLineFailure(source, token.text, token.reason);
    else if (token.type === 'open') layer.openRepeats.push({ offset: getOffset(), source });
    else row.barOffsets.push(getOffset());
  }
  if (row.words.length > 0) layer.rows.push(row);
  return null;
}
