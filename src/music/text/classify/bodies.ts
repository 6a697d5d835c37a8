// The body of a line, and whether a text's bodies are swaras or bols.
import { sumNumbers } from '../../../utils/numbers';
import type { SourceLine } from '../clean/cleanLines';
import type { NotationKind } from '../words/cellText';
import { listGuideLabels } from './guideLabels';
import type { TextLine } from './lines';
import type { WordToken } from './tokens';
import { countNoteWords, isSentence, type WordCounter, type WordCounts } from './wordClasses';

/** The rest of a line after any label. */
export interface Body {
  readonly type: 'body';
  readonly source: SourceLine;
  readonly text: string;
  readonly isTable: boolean;
  /** The heading that the line's label is, if the body turns out to be notes. */
  readonly label?: TextLine;
}

export interface MeasuredBody extends Body {
  readonly counts: WordCounts;
  /** Null unless the body has only markers and numbers. */
  readonly labels: readonly WordToken[] | null;
}

export function isMostlyNotes({ counts, labels, text }: MeasuredBody): boolean {
  return !labels && !isSentence(counts) && (countNoteWords(counts) > 0 || /[Ss~-]/.test(text));
}

export function measureBodies(bodies: readonly Body[], countWords: WordCounter): MeasuredBody[] {
  return bodies.map((body) => ({
    ...body,
    counts: countWords(body.text),
    labels: listGuideLabels(body.text, body.isTable),
  }));
}

/** A row of swaras counts double, since a row of strokes or tarana syllables may stand under it. */
function measureBolExcess({ bol, swara }: WordCounts): number {
  return bol === 0 && swara > 1 ? -2 * swara : bol - swara;
}

/** Dha, Ga and Re read either way. Dha alone is a bol, as are counts. */
export function detectKind(
  bodies: readonly MeasuredBody[],
  preferredKind: NotationKind,
): NotationKind {
  const noteBodies = bodies.filter(isMostlyNotes);
  const balance = sumNumbers(noteBodies.map(({ counts }) => measureBolExcess(counts)));
  if (balance !== 0) return balance > 0 ? 'bol' : 'swara';
  const text = (noteBodies.length > 0 ? noteBodies : bodies.filter(({ labels }) => labels))
    .map((body) => body.text)
    .join(' ');
  if (/dha|धा/i.test(text)) {
    return text.includes('[') || !/ga|re|ग|रे/i.test(text) ? 'bol' : preferredKind;
  }
  if (/s/i.test(text)) return 'swara';
  return /(?:^|[\s(])[1-9१-९]/.test(text) && !/[^\P{L}x]/u.test(text) ? 'bol' : preferredKind;
}
