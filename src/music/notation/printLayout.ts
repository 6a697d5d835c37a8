// Breaks a run of matras in one taal into printed rows, which begin at the run's first matra.
import { chunkItems, getItemAt } from '../../utils/arrays';
import { sumNumbers } from '../../utils/numbers';
import { fitLineFontSize, type WidthRange } from './cellLayout';
import { breakRows, distributeWidths, sumWidths } from './rowBreaks';
import {
  createRow,
  measureMatra,
  type Matra,
  type MeasuredMatra,
  type Row,
  type RowStyle,
} from './rowLayout';

export interface PrintStyle extends RowStyle {
  readonly maxFontSize: number;
  /** Lets a row run on into the next avartan where that saves a row. */
  readonly isCondensed: boolean;
}

/** The matras that are printed one above another. */
interface Track extends WidthRange {
  readonly marker: string | null;
}

interface RowPlan {
  readonly matras: readonly MeasuredMatra[];
  /** At least one for each of `matras`. */
  readonly widths: readonly number[];
}

/** Short taals print as many avartans to a row as fit in this many matras. */
const FULL_ROW_MATRA_COUNT = 16;
/** A line that runs just past one row stays on it, rather than leave a few matras below. */
const MAX_SINGLE_ROW_PERIODS = 1.25;

/** One track for each position in `rows`, as wide as its widest matra. */
function listTracks(rows: readonly (readonly Track[])[]): Track[] {
  const tracks: Track[] = [];
  for (const row of rows) {
    row.forEach(({ marker, minWidth, preferredWidth }, index) => {
      tracks[index] = {
        marker,
        minWidth: Math.max(minWidth, tracks[index]?.minWidth ?? 0),
        preferredWidth: Math.max(preferredWidth, tracks[index]?.preferredWidth ?? 0),
      };
    });
  }
  return tracks;
}

function fitsRow(tracks: readonly Track[], rowWidth: number): boolean {
  return sumWidths(tracks, 'minWidth') <= rowWidth;
}

/** A short row keeps `standardWidth` columns, so that it lines up with the full rows of other parts. */
function sizeSingleRow(
  tracks: readonly Track[],
  standardWidth: number,
  rowWidth: number,
): number[] {
  const widths = tracks.map(({ preferredWidth }) => Math.max(preferredWidth, standardWidth));
  return sumNumbers(widths) <= rowWidth ? widths : distributeWidths(tracks, rowWidth);
}

/** Breaks each of `cycles` in the same places. All rows share their columns if that fits. */
function planBrokenRows(
  cycles: readonly (readonly MeasuredMatra[])[],
  rowWidth: number,
): RowPlan[] {
  const trackRows = breakRows(listTracks(cycles), rowWidth);
  const sharedTracks = listTracks(trackRows);
  let endIndex = 0;
  const pattern = trackRows.map((row) => {
    const widths = distributeWidths(fitsRow(sharedTracks, rowWidth) ? sharedTracks : row, rowWidth);
    endIndex += row.length;
    return { startIndex: endIndex - row.length, endIndex, widths };
  });
  return cycles.flatMap((cycle) =>
    pattern
      .filter((row) => row.startIndex < cycle.length)
      .map((row) => ({ matras: cycle.slice(row.startIndex, row.endIndex), widths: row.widths })),
  );
}

/** The number of matras after which the pattern of rows repeats. */
function choosePeriod(measured: readonly MeasuredMatra[], rowWidth: number): number {
  const { matras } = getItemAt(measured, 0).matra.taal;
  const longPeriod = matras * Math.max(1, Math.floor(FULL_ROW_MATRA_COUNT / matras));
  const tracks = listTracks(chunkItems(measured, longPeriod));
  const period = sumWidths(tracks, 'preferredWidth') <= rowWidth ? longPeriod : matras;
  const isOneRow =
    measured.length <= MAX_SINGLE_ROW_PERIODS * period && fitsRow(measured, rowWidth);
  return isOneRow ? Math.max(period, measured.length) : period;
}

/** Plans rows of at most `rowWidth` on a page whose full width is `style.width`. */
function planRows(matras: readonly Matra[], rowWidth: number, style: PrintStyle): RowPlan[] {
  const rowStyle = { ...style, width: rowWidth };
  const measured = matras.map((matra) => measureMatra(matra, rowStyle));
  const period = choosePeriod(measured, rowWidth);
  const cycles = chunkItems(measured, period);
  const tracks = listTracks(cycles);
  if (fitsRow(tracks, rowWidth)) {
    // The extra column is for a landing stroke.
    const standardWidth = style.width / (Math.min(period, FULL_ROW_MATRA_COUNT) + 1);
    const widths = sizeSingleRow(tracks, standardWidth, rowWidth);
    return cycles.map((cycle) => ({ matras: cycle, widths }));
  }

  const cyclicPlans = planBrokenRows(cycles, rowWidth);
  if (!style.isCondensed) return cyclicPlans;
  const flowingPlans = planBrokenRows([measured], rowWidth);
  return flowingPlans.length < cyclicPlans.length ? flowingPlans : cyclicPlans;
}

/** A last matra that would be alone on its row, as a landing stroke is, closes the row before. */
function planClosedRows(matras: readonly Matra[], style: PrintStyle): RowPlan[] {
  const plans = planRows(matras, style.width, style);
  const landing = measureMatra(getItemAt(matras, -1), style);
  const isLandingAlone = plans.length > 1 && getItemAt(plans, -1).matras.length === 1;
  if (!isLandingAlone || landing.minWidth > style.width / 2) return plans;

  const reservedWidth = Math.min(landing.preferredWidth, style.width / 2);
  const openPlans = planRows(matras.slice(0, -1), style.width - reservedWidth, style);
  const last = getItemAt(openPlans, -1);
  const widths = last.widths.slice(0, last.matras.length);
  const landingWidth = Math.min(
    style.width - sumNumbers(widths),
    Math.max(reservedWidth, Math.min(...widths)),
  );
  const closed = { matras: [...last.matras, landing], widths: [...widths, landingWidth] };
  return [...openPlans.slice(0, -1), closed];
}

/** The largest size that fits every cell, so that a passage is set in one size. */
function fitCommonFontSize(plans: readonly RowPlan[], style: PrintStyle): number {
  let fontSize = style.maxFontSize;
  for (const { matras, widths } of plans) {
    for (const [index, { matra }] of matras.entries()) {
      for (const cell of matra.cells) {
        if (cell) {
          fontSize = Math.min(fontSize, fitLineFontSize(cell, getItemAt(widths, index), style));
        }
      }
    }
  }
  return fontSize;
}

/** `matras` are consecutive in one taal, and there is at least one. */
export function layOutPrintedRows(matras: readonly Matra[], style: PrintStyle): Row[] {
  const plans = planClosedRows(matras, style);
  const rowStyle = { ...style, maxFontSize: fitCommonFontSize(plans, style) };
  return plans.map((plan) => createRow(plan.matras, plan.widths, rowStyle));
}
