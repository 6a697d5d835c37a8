// Recognises rows of taal markers and matra numbers.
import { TAALS } from '../../catalog';
import type { GuideLine } from './lines';
import { findNumber, type WordToken } from './tokens';

const LONGEST_TAAL_LENGTH = Math.max(...TAALS.map(({ matras }) => matras));
const MAX_LABEL_COUNT = 128;
const SAM_LABEL = /^[x×+]$/i;

/** The labels of `text` if it has only markers, numbers and bars; otherwise null. */
export function listGuideLabels(text: string, isTable: boolean): WordToken[] | null {
  if (/[^\s|/x×+o\d०-९]/i.test(text)) return null;
  const labels = (isTable ? text.split('\t') : [text]).flatMap((cell, cellIndex) =>
    Array.from(cell.matchAll(/[^\s|/]+/g), (match): WordToken => ({
      type: 'word',
      text: match[0],
      column: isTable ? cellIndex : match.index,
    })),
  );
  const areLabels = labels.every((label) => /^(?:[x×+o]|[\d०-९]+)$/i.test(label.text));
  return areLabels && labels.length > 0 && labels.length <= MAX_LABEL_COUNT ? labels : null;
}

/** "X", "0" or a number. */
export function normalizeLabel({ text }: WordToken): string {
  return SAM_LABEL.test(text) ? 'X' : String(findNumber(text) ?? 0);
}

export function hasSamOrKhali(labels: readonly WordToken[]): boolean {
  return labels.some((label) => ['X', '0'].includes(normalizeLabel(label)));
}

export function listNumbers(labels: readonly WordToken[]): number[] {
  return labels.map(({ text }) => findNumber(text) ?? 0);
}

export function areConsecutiveMatras(labels: readonly WordToken[]): boolean {
  return listNumbers(labels).every((number, index, numbers) => {
    const previous = numbers[index - 1] ?? number - 1;
    return (
      number === previous + 1 || (number === 1 && TAALS.some(({ matras }) => matras === previous))
    );
  });
}

/** "2" or "3 4" are markers in a text that has other marker rows. */
export function findLabelKind(
  labels: readonly WordToken[],
  hasMarkerRow: boolean,
): GuideLine['labelKind'] | null {
  const numbers = listNumbers(labels);
  if (hasSamOrKhali(labels) || (hasMarkerRow && labels.length <= 2 && Math.max(...numbers) <= 5)) {
    return 'marker';
  }
  const fallCount = numbers.filter((number, index) => number <= (numbers[index - 1] ?? 0)).length;
  const numbersVibhags = fallCount <= 1 && Math.max(...numbers) <= LONGEST_TAAL_LENGTH;
  return labels.length > 1 && (areConsecutiveMatras(labels) || numbersVibhags) ? 'number' : null;
}
