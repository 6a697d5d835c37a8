import { chunkItems, repeatItem } from '../../utils/arrays';
import { wrapIndex } from '../../utils/numbers';
import { createFailure, createSuccess, type Result } from '../../utils/result';
import { getRaag, getTaal, TAALS, type Taal } from '../catalog';
import { layOutSection } from '../edits';
import { replaceSections, type Cell, type Composition, type PaltaSpec } from '../model';
import { REST, type SwaraUnit, type Unit } from '../units';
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

export function groupIntoCells(swaras: readonly SwaraUnit[], grouping: number): Unit[][] {
  return chunkItems<Unit>(swaras, grouping).map((group) =>
    group.concat(repeatItem(REST, grouping - group.length)),
  );
}

export function padToAvartans(cells: readonly Cell[], taalId: string): Cell[] {
  return cells.concat(repeatItem([REST], wrapIndex(-cells.length, getTaal(taalId).matras)));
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
  if (!swaras) {
    return createFailure(
      `In ${raag.name} this seed runs beyond the three octaves. Try a narrower one.`,
    );
  }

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

/** The longest taal that `matraCount` matras fill exactly. */
export function findExactTaal(matraCount: number): Taal | undefined {
  return TAALS.filter((taal) => matraCount % taal.matras === 0).sort(
    (left, right) => right.matras - left.matras,
  )[0];
}
