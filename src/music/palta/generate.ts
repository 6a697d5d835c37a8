import { chunkItems, repeatItem } from '../../utils/arrays';
import { wrapIndex } from '../../utils/numbers';
import { createFailure, createSuccess, type Failure, type Result } from '../../utils/result';
import { getRaag, getTaal, TAALS, type Raag, type Taal } from '../catalog';
import { layOutSection } from '../edits';
import { replaceSections, type Cell, type Composition, type PaltaSpec } from '../model';
import { REST, type SwaraUnit, type Unit } from '../units';
import { getAscendingLadder } from './ladder';
import { analyzeSeed, fitSeed, listPaltaSwaras } from './pattern';
import { listRemarks } from './remarks';

export const MIN_GROUPING = 2;
export const MAX_GROUPING = 8;

export interface Palta {
  readonly composition: Composition;
  /** The length before padding with rests. */
  readonly matraCount: number;
  /** User-facing remarks on how the seed or the raag was adapted. */
  readonly remarks: readonly string[];
}

function groupIntoCells(swaras: readonly SwaraUnit[], grouping: number): Unit[][] {
  return chunkItems<Unit>(swaras, grouping).map((group) =>
    group.concat(repeatItem(REST, grouping - group.length)),
  );
}

function padToAvartans(cells: readonly Cell[], taalId: string): Cell[] {
  return cells.concat(repeatItem([REST], wrapIndex(-cells.length, getTaal(taalId).matras)));
}

function createRangeFailure(raag: Raag): Failure {
  return createFailure(
    `In ${raag.name} this seed runs beyond the three octaves. Try a narrower one.`,
  );
}

/**
 * Replaces the composition's music with the palta of `typedSpec`, in its raag and taal.
 * The saved spec has the seed that was used, which differs where the typed one is off the ladder.
 */
export function generatePalta(composition: Composition, typedSpec: PaltaSpec): Result<Palta> {
  const { raagId, taalId } = composition;
  const raag = getRaag(raagId);
  const typedShape = analyzeSeed(typedSpec.seed, raag);
  const seed = fitSeed(raag, typedShape);
  const swaras = seed && listPaltaSwaras(raag, analyzeSeed(seed, raag), typedSpec.direction);
  if (!swaras) return createRangeFailure(raag);
  const paltaSpec = { ...typedSpec, seed };
  const cells = groupIntoCells(swaras, paltaSpec.grouping);
  const sections = layOutSection({ name: '', taalId, layers: [padToAvartans(cells, taalId)] });
  return createSuccess({
    composition: {
      ...replaceSections(composition, sections),
      paltaSpec,
      startMatra: 1,
      landingMatra: 1,
    },
    matraCount: cells.length,
    remarks: listRemarks(raag, typedShape, paltaSpec, swaras),
  });
}

/** Generates `spec` in `raagId`. The seed keeps its shape in ladder steps, from the new ladder's foot. */
export function movePaltaToRaag(
  composition: Composition,
  spec: PaltaSpec,
  raagId: string,
): Result<Palta> {
  const raag = getRaag(raagId);
  const shape = analyzeSeed(spec.seed, getRaag(composition.raagId));
  const seed = fitSeed(raag, { ...shape, anchorIndex: getAscendingLadder(raag).footIndex });
  return seed
    ? generatePalta({ ...composition, raagId }, { ...spec, seed })
    : createRangeFailure(raag);
}

/** The longest taal that `matraCount` matras fill exactly. */
export function findExactTaal(matraCount: number): Taal | undefined {
  return TAALS.filter((taal) => matraCount % taal.matras === 0).sort(
    (left, right) => right.matras - left.matras,
  )[0];
}
