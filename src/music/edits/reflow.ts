// Inserts or removes one unit, and moves the rest of its run of written matras by that unit's length.
import { getItemAt, repeatItem } from '../../utils/arrays';
import type { Result } from '../../utils/result';
import {
  convertCellsToSpans,
  getLayerCells,
  getPart,
  measureSpans,
  packSpans,
  TICKS_PER_MATRA,
  type Cell,
  type Composition,
  type PartAddress,
  type Span,
  type UnitAddress,
} from '../model';
import { isSoundUnit, SUSTAIN } from '../units';
import { resampleUnits } from './cell';
import { writeCells } from './write';

type UnitTarget = PartAddress & UnitAddress;

/** The cells from `address` up to the next blank or the end of the part. */
function listRunCells({ sections }: Composition, address: PartAddress): Cell[] {
  const part = getPart(sections, address.partIndex);
  const following = getLayerCells(part.sections, address.layerIndex).slice(
    address.matraIndex - part.startIndex,
  );
  return following.includes(null) ? following.slice(0, following.indexOf(null)) : following;
}

/** True when the first unit of `run` fills its matra, so the later cells move with their divisions. */
function startsWithWholeMatra(run: readonly Cell[]): boolean {
  return run[0]?.length === 1;
}

/** Writes `spans` over `run`. Each matra keeps its division where that still holds its notes. */
function rewriteRun(
  composition: Composition,
  address: PartAddress,
  run: readonly Cell[],
  spans: readonly Span[],
): Result<Composition> {
  const packed = packSpans(spans);
  if (!packed.ok) return packed;
  const cells = packed.value.map(
    (cell, index) => cell && (resampleUnits(cell, run[index]?.length ?? 1) ?? cell),
  );

  // A fraction of a matra with no stroke is only the padding of the last note.
  const endsInPadding =
    measureSpans(spans) % TICKS_PER_MATRA !== 0 && !cells.at(-1)?.some(isSoundUnit);
  const kept = endsInPadding ? cells.slice(0, -1) : cells;
  return writeCells(composition, address, [
    ...kept,
    ...repeatItem(null, Math.max(0, run.length - kept.length)),
  ]);
}

/** Inserts a sustain before the unit at `address`, for the next key to fill. */
export function insertUnitAt(composition: Composition, address: UnitTarget): Result<Composition> {
  const run = listRunCells(composition, address);
  if (startsWithWholeMatra(run)) return writeCells(composition, address, [[SUSTAIN], ...run]);
  const spans = convertCellsToSpans(run);
  spans.splice(address.unitIndex, 0, { ...getItemAt(spans, address.unitIndex), unit: SUSTAIN });
  return rewriteRun(composition, address, run, spans);
}

export function removeUnitAt(composition: Composition, address: UnitTarget): Result<Composition> {
  const run = listRunCells(composition, address);
  if (startsWithWholeMatra(run)) return writeCells(composition, address, [...run.slice(1), null]);
  const spans = convertCellsToSpans(run).filter((_, index) => index !== address.unitIndex);
  return rewriteRun(composition, address, run, spans);
}
