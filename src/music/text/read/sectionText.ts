// One section of a text, as it is being read.
import { getItemAt } from '../../../utils/arrays';
import type { SectionHeading, StartPosition } from '../classify/lines';
import type { SourceLine } from '../clean/cleanLines';
import type { LayerText } from './layerText';

export interface SectionText {
  /** Null for notes that precede any heading. */
  readonly heading: SectionHeading | null;
  /** The heading's line, which is listed as skipped if no notes follow it. Null if it may stay blank. */
  readonly source: SourceLine | null;
  readonly layers: LayerText[];
  readonly savedReadingLines: SourceLine[];
  /** The taal that the text last named. */
  taalId?: string;
  start?: StartPosition;
}

export function countSectionCells({ layers }: SectionText): number {
  return Math.max(...layers.map(({ cells }) => cells.length));
}

/** "Starts from 9" with no notes below it describes the notes above. */
export function applyTrailingStart(sections: readonly SectionText[]): void {
  const last = getItemAt(sections, -1);
  const previous = sections.at(-2);
  if (previous && !last.heading?.name && last.source && countSectionCells(last) === 0) {
    previous.start ??= last.start;
  }
}
