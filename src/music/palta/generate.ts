import { chunkItems, getItemAt, repeatItem } from '../../utils/arrays';
import { wrapIndex } from '../../utils/numbers';
import { createFailure, createSuccess, type Result } from '../../utils/result';
import { getRaag, getTaal, TAALS, type Raag, type Taal } from '../catalog';
import { layOutSection } from '../edits';
import { replaceSections, type Cell, type Composition, type PaltaSpec } from '../model';
import { formatCellText } from '../text';
import {
  findSwaraAtPitch,
  getPitch,
  OCTAVES,
  REST,
  TAAR_SA_PITCH,
  type SwaraUnit,
  type Unit,
} from '../units';
import { getAscendingLadder, getDescendingLadder, type Ladder } from './ladder';

export const MIN_GROUPING = 2;
export const MAX_GROUPING = 8;

export interface Palta {
  readonly composition: Composition;
  /** The length before padding with rests. */
  readonly matraCount: number;
  /** User-facing remarks on how the seed or the raag was adapted. */
  readonly remarks: readonly string[];
}

interface SeedShape {
  /** Ladder steps from the anchor: the opening Sa if there is one, else the lowest note. */
  readonly steps: readonly number[];
  readonly anchorIndex: number;
  readonly isOnLadder: boolean;
}

const LETTERS = 'SRGMPDN';

function getLetterStep({ value, octave }: SwaraUnit): number {
  return LETTERS.indexOf(value.toUpperCase()) + (OCTAVES.indexOf(octave) - 1) * LETTERS.length;
}

function analyzeSeed(seed: readonly SwaraUnit[], ladder: Ladder): SeedShape {
  const ladderIndices = seed.map((swara) => ladder.pitches.indexOf(getPitch(swara)));
  const isOnLadder = !ladderIndices.includes(-1);
  const positions = isOnLadder ? ladderIndices : seed.map(getLetterStep);
  const anchor =
    getPitch(getItemAt(seed, 0)) === 0 ? getItemAt(positions, 0) : Math.min(...positions);
  return {
    steps: positions.map((position) => position - anchor),
    anchorIndex: isOnLadder ? anchor : ladder.footIndex,
    isOnLadder,
  };
}

/** Repeats `steps` along the ladder until a group reaches the end Sa. Null if it leaves the octaves. */
function walkLadder(
  ladder: Ladder,
  startIndex: number,
  steps: readonly number[],
  direction: 1 | -1,
): SwaraUnit[] | null {
  const swaras: SwaraUnit[] = [];
  let hasReachedEnd = false;
  for (let anchorIndex = startIndex; !hasReachedEnd; anchorIndex += direction) {
    for (const step of steps) {
      const pitch = ladder.pitches[anchorIndex + direction * step];
      const swara = pitch === undefined ? null : findSwaraAtPitch(pitch);
      if (!swara) return null;
      swaras.push(swara);
      hasReachedEnd ||= direction > 0 ? getPitch(swara) >= TAAR_SA_PITCH : getPitch(swara) <= 0;
    }
  }
  return swaras;
}

function groupIntoCells(swaras: readonly SwaraUnit[], grouping: number): Cell[] {
  return chunkItems<Unit>(swaras, grouping).map((group) =>
    group.concat(repeatItem(REST, grouping - group.length)),
  );
}

function listRemarks(raag: Raag, shape: SeedShape, firstGroup: readonly SwaraUnit[]): string[] {
  const remarks: string[] = [];
  if (!raag.ladderUp) {
    remarks.push(
      `${raag.name} moves in zigzags, so this is an exercise on its notes, not the raag itself.`,
    );
  }
  if (!shape.isOnLadder) {
    remarks.push(
      `${raag.name} does not climb through those notes, so the same shape starts as ${formatCellText(firstGroup, 'swara')}.`,
    );
  }
  return remarks;
}

/** Replaces the composition's music with the palta of `spec`, in its raag and taal. */
export function generatePalta(composition: Composition, spec: PaltaSpec): Result<Palta> {
  const { seed, direction, grouping } = spec;
  const raag = getRaag(composition.raagId);
  const ascending = getAscendingLadder(raag);
  const descending = getDescendingLadder(raag);
  const shape = analyzeSeed(seed, ascending);
  const ascent =
    direction === 'desc' ? [] : walkLadder(ascending, shape.anchorIndex, shape.steps, 1);
  const descent =
    direction === 'asc'
      ? []
      : walkLadder(descending, descending.pitches.indexOf(TAAR_SA_PITCH), shape.steps, -1);
  if (!ascent || !descent) {
    return createFailure(
      `In ${raag.name} this seed runs beyond the three octaves. Try a narrower one.`,
    );
  }

  const swaras = [...ascent, ...descent];
  const cells = groupIntoCells(swaras, grouping);
  const taal = getTaal(composition.taalId);
  const padded = cells.concat(repeatItem([REST], wrapIndex(-cells.length, taal.matras)));
  const sections = layOutSection({ name: '', taalId: taal.id, layers: [padded] });
  return createSuccess({
    composition: {
      ...replaceSections(composition, sections),
      paltaSpec: spec,

      startMatra: 1,
      landingMatra: 1,
    },
    matraCount: cells.length,
    remarks: listRemarks(raag, shape, swaras.slice(0, seed.length)),
  });
}

/** Whether the grid differs from what its saved spec generates. */
export function hasPaltaEdits(composition: Composition): boolean {
  const regenerated = composition.paltaSpec && generatePalta(composition, composition.paltaSpec);
  return (
    !regenerated?.ok ||
    JSON.stringify(regenerated.value.composition.sections) !== JSON.stringify(composition.sections)
  );
}

/** The longest taal that `matraCount` matras fill exactly. */
export function findExactTaal(matraCount: number): Taal | undefined {
  return TAALS.filter((taal) => matraCount % taal.matras === 0).sort(
    (left, right) => right.matras - left.matras,
  )[0];
}
