// The start that a row of taal markers or matra numbers gives to a line of notes.
import { getItemAt } from '../../../utils/arrays';
import { sumNumbers, wrapIndex } from '../../../utils/numbers';
import type { Taal } from '../../catalog';
import { listNumbers, normalizeLabel } from '../classify/guideLabels';
import type { GuideLine } from '../classify/lines';
import type { SourceLine } from '../clean/cleanLines';
import type { NoteRow } from '../read/layerText';

/** A label of a guide, and the matra that it stands under or over. */
interface Alignment {
  readonly labelIndex: number;
  readonly offset: number;
}

const MIN_INDENT = 2;

/** Each way that the markers follow those of `taal`, as the 0-based matra of each label. */
function listMarkerMatras({ labels }: GuideLine, taal: Taal): number[][] {
  const vibhagStarts = taal.matraMarkers.flatMap((marker, index) => (marker ? index : []));
  const markers = labels.map(normalizeLabel);
  // Rupak's sam is khali, and is also written X, with its talis as 2 and 3.
  const ordinals = taal.markers.map((marker, index) =>
    taal.markers[0] === '0' ? String(index + 1) : marker,
  );
  const fits = (marker: string, vibhagIndex: number) =>
    [
      taal.markers[vibhagIndex],
      ordinals[vibhagIndex],
      ...(vibhagIndex === 0 ? ['X', '1'] : []),
    ].includes(marker);
  return vibhagStarts
    .map((_, first) => markers.map((__, index) => (first + index) % vibhagStarts.length))
    .filter((indices) =>
      indices.every((vibhagIndex, index) => fits(getItemAt(markers, index), vibhagIndex)),
    )
    .map((indices) => indices.map((vibhagIndex) => getItemAt(vibhagStarts, vibhagIndex)));
}

function measureIndent({ raw }: SourceLine): number {
  return raw.search(/[^\s>]/);
}

/** Pairs each label with the nearest word, leaving out the labels beyond either end of the row. */
function alignByColumn({ words }: NoteRow, { labels }: GuideLine, tolerance: number): Alignment[] {
  return labels.flatMap(({ column }, labelIndex) => {
    if (
      column < getItemAt(words, 0).column - tolerance ||
      column > getItemAt(words, -1).column + tolerance
    ) {
      return [];
    }
    const nearest = words.reduce((best, word) =>
      Math.abs(word.column - column) < Math.abs(best.column - column) ? word : best,
    );
    return { labelIndex, offset: nearest.offset };
  });
}

/** Several alignments mean that spacing alone relates the rows, and each is a possible one. */
function alignGuide(row: NoteRow, guide: GuideLine): Alignment[] {
  const { labels } = guide;
  if (row.isTable && guide.isTable) return alignByColumn(row, guide, 0).slice(0, 1);
  const firstOffset = getItemAt(row.words, 0).offset;
  const lastOffset = getItemAt(row.words, -1).offset;
  const groupOffsets = [
    ...new Set([
      firstOffset,
      ...row.barOffsets.filter((offset) => offset > firstOffset && offset <= lastOffset),
    ]),
  ];
  const atStart = [{ labelIndex: 0, offset: firstOffset }];
  const isInline = guide.source.lineNumber === row.source.lineNumber;
  if (isInline || labels.length === row.words.length) return atStart;
  if (labels.length === groupOffsets.length && labels.length > 1) {
    // The first group may be the end of a vibhag.
    const samIndex = labels.findIndex((label) => normalizeLabel(label) === 'X');
    const labelIndex = samIndex < 0 ? 1 : samIndex;
    return [{ labelIndex, offset: getItemAt(groupOffsets, labelIndex) }];
  }

  const indent = measureIndent(guide.source) - measureIndent(row.source);
  const [, secondOffset, thirdOffset = lastOffset + 1] = groupOffsets;
  if (secondOffset !== undefined && labels.length === groupOffsets.length - 1) {
    const hasPickup = secondOffset - firstOffset < thirdOffset - secondOffset;
    if (hasPickup || indent >= MIN_INDENT) return [{ labelIndex: 0, offset: secondOffset }];
  }
  return Math.abs(indent) >= MIN_INDENT && !row.isTable && !guide.isTable
    ? alignByColumn(row, guide, 1)
    : atStart;
}

/** The matras from the first label to the last. */
function measureSpan(matras: readonly number[], taal: Taal): number {
  return sumNumbers(
    matras.map((matra, index) => wrapIndex(matra - (matras[index - 1] ?? matra), taal.matras)),
  );
}

/** A guide that is longer than the last of `rows` describes the rows before it too. */
function joinSpannedRows(rows: readonly NoteRow[], span: number): NoteRow {
  return rows.reduceRight((joined, row) =>
    joined.words.length >= span
      ? joined
      : {
          ...row,
          isTable: false,
          words: [...row.words, ...joined.words],
          barOffsets: [...row.barOffsets, joined.offset, ...joined.barOffsets],
        },
  );
}

/**
 * The 0-based matras on which `guide` lets its layer begin; none if it does not fit `taal`.
 * `rows` are those since the previous guide, ending with the guide's own.
 */
export function listGuidedStarts(rows: readonly NoteRow[], guide: GuideLine, taal: Taal): number[] {
  const labelMatras =
    guide.labelKind === 'number'
      ? [listNumbers(guide.labels).map((number) => number - 1)]
      : listMarkerMatras(guide, taal);
  const row = joinSpannedRows(rows, measureSpan(labelMatras[0] ?? [], taal));
  const starts = alignGuide(row, guide).flatMap(({ labelIndex, offset }) =>
    labelMatras.map((matras) => wrapIndex(getItemAt(matras, labelIndex) - offset, taal.matras)),
  );
  return [...new Set(starts)];
}
