// Finds the matra on which each layer of a text starts, from its heading, guide rows, table or bars.
import { getItemAt, repeatItem } from '../../../utils/arrays';
import { formatCount, wrapIndex } from '../../../utils/numbers';
import { createFailure, createSuccess, type Result } from '../../../utils/result';
import { findKhaliMatra, type Taal } from '../../catalog';
import type { Cell } from '../../model';
import type { StartPosition } from '../classify/lines';
import type { LayerText, NoteRow } from '../read/layerText';
import { listGuidedStarts } from './guidedStarts';

export interface StartedLayer {
  readonly cells: readonly Cell[];
  /** The possible offsets of `cells` from sam, with the one as written first. Null is the default start. */
  readonly starts: readonly (number | null)[];
  readonly warnings: readonly string[];
  /** Set when guides added blanks to `cells` although the bars suggest another taal. */
  readonly unpaddedCells?: readonly Cell[];
}

const MAX_START_OPTION_COUNT = 4;

function resolveStart({ matra, avartan }: StartPosition, taal: Taal): Result<number> {
  const matraNumber = matra === 'khali' ? (findKhaliMatra(taal) ?? 1) : matra;
  return matraNumber >= 1 && matraNumber <= taal.matras
    ? createSuccess((avartan - 1) * taal.matras + matraNumber - 1)
    : createFailure(
        `${taal.name} has ${taal.matras} matras, so nothing can start on matra ${matraNumber}.`,
      );
}

/** The first guides fix the start. A later one that disagrees moves its line on, past blank matras. */
function followGuides(layer: LayerText, taal: Taal): StartedLayer {
  const cells = [...layer.cells];
  const warnings: string[] = [];
  const pendingRows: NoteRow[] = [];
  let starts: number[] = [];
  for (const row of layer.rows) {
    pendingRows.push(row);
    if (!row.guide) continue;
    const isGuideBelow = row.guide.source.lineNumber > row.source.lineNumber;
    const guidedRows = pendingRows.splice(0).slice(isGuideBelow ? 0 : -1);
    const addedCount = cells.length - layer.cells.length;
    const rowStarts = listGuidedStarts(guidedRows, row.guide, taal).map((start) =>
      wrapIndex(start - addedCount, taal.matras),
    );
    const agreed =
      starts.length === 0 ? rowStarts : starts.filter((start) => rowStarts.includes(start));
    if (agreed.length > 0) starts = agreed;
    else if (rowStarts.length === 1) {
      starts = starts.slice(0, 1);
      const blankCount = wrapIndex(getItemAt(rowStarts, 0) - getItemAt(starts, 0), taal.matras);
      cells.splice(row.offset + addedCount, 0, ...repeatItem(null, blankCount));
      warnings.push(
        `To start where line ${row.guide.source.lineNumber} says, line ${row.source.lineNumber} has ${formatCount(blankCount, 'blank matra')} before it.`,
      );
    } else {
      warnings.push(
        `Line ${row.guide.source.lineNumber} does not fit these notes in ${taal.name}, so it sets no start.`,
      );
    }
  }
  return { cells, starts, warnings };
}

/** Offers the starts that put the bars on vibhags, if the default does not. A bar on sam comes first. */
function followBars({ cells, rows }: LayerText, taal: Taal, defaultStart: number): StartedLayer {
  const barOffsets = rows
    .flatMap((row) => (row.isTable ? [] : row.barOffsets))
    .filter((offset) => offset > 0 && offset < cells.length);
  const fitsVibhags = (start: number) =>
    barOffsets.every((offset) => taal.matraMarkers[(start + offset) % taal.matras]);
  if (fitsVibhags(defaultStart)) return { cells, starts: [null], warnings: [] };

  const starts = taal.matraMarkers
    .map((_, matraIndex) => wrapIndex(matraIndex - getItemAt(barOffsets, 0), taal.matras))
    .filter(fitsVibhags)
    .sort((left, right) => Number(right === 0) - Number(left === 0));
  return {
    cells,
    starts: [null, ...starts.slice(0, MAX_START_OPTION_COUNT)],
    warnings:
      starts.length > 0
        ? []
        : [`The bars do not match the vibhags of ${taal.name}. Each word is read as one matra.`],
  };
}

/** `start` is that of the first note. `defaultStart` is the offset from sam where the text gives none. */
export function findLayerStart(
  layer: LayerText,
  start: StartPosition | undefined,
  taal: Taal,
  defaultStart: number,
): Result<StartedLayer> {
  if (start) {
    const offset = resolveStart(start, taal);
    if (!offset.ok) return offset;
    const cells = layer.cells.slice(Math.max(0, layer.cells.findIndex(Boolean)));
    return createSuccess({ cells, starts: [offset.value], warnings: [] });
  }
  const guided = followGuides(layer, taal);
  const barred = followBars(layer, taal, defaultStart);
  const warnings = [...guided.warnings, ...barred.warnings];
  if (guided.starts.length > 0) {
    const isDoubtful = guided.cells.length > layer.cells.length && barred.warnings.length > 0;
    return createSuccess({
      ...guided,
      warnings,
      ...(isDoubtful && { unpaddedCells: layer.cells }),
    });
  }
  return createSuccess({ ...barred, warnings, starts: layer.isFromSam ? [0] : barred.starts });
}
