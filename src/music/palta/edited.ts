// Tells a palta that the user has changed from one that any release generated.
import isEqual from 'fast-deep-equal';
import { repeatItem } from '../../utils/arrays';
import { getRaag, RAAGS, type Raag } from '../catalog';
import { countLayers, getLayerCells, type Composition, type PaltaSpec } from '../model';
import { parseSwaras, REST, SUSTAIN, type SwaraUnit, type Unit } from '../units';
import { groupIntoCells, padToAvartans } from './generate';
import { getAscendingLadder } from './ladder';
import { analyzeRisingSeed, analyzeSeed, listPaltaSwaras } from './pattern';

/** The only ladder that has changed since release 1.0. */
const HINDOL_V1: Raag = { ...getRaag('hindol'), ladderUp: parseSwaras("S G M D N S'") };

/** Release 1.0 had no divisions 5 and 7, so a full group held its last note for one more unit. */
function widenToV1Division(cell: readonly Unit[]): Unit[] {
  const filler = cell.at(-1)?.kind === 'rest' ? REST : SUSTAIN;
  return [...cell, ...repeatItem(filler, [5, 7].includes(cell.length) ? 1 : 0)];
}

function isGeneratedIn(raag: Raag, spec: PaltaSpec, swaras: readonly SwaraUnit[]): boolean {
  // Release 1.0 read every seed as rising, and anchored it at its first note only if that was Sa.
  const shapeV1 = analyzeRisingSeed(spec.seed, getAscendingLadder(raag), [0]);
  return [analyzeSeed(spec.seed, raag), shapeV1].some((shape) =>
    isEqual(listPaltaSwaras(raag, shape, spec.direction), swaras),
  );
}

/** Whether the grid differs from what its saved spec generates. */
export function hasPaltaEdits({ paltaSpec, sections, taalId }: Composition): boolean {
  if (!paltaSpec || countLayers(sections) > 1) return true;
  const cells = getLayerCells(sections, 0);
  const swaras = cells.flatMap((cell) => cell?.filter((unit) => unit.kind === 'swara') ?? []);
  const groups = groupIntoCells(swaras, paltaSpec.grouping);
  const hasGeneratedRhythm = [groups, groups.map(widenToV1Division)].some((candidate) =>
    isEqual(padToAvartans(candidate, taalId), cells),
  );
  // Any raag may be the source, because changing the raag under Details keeps the notes.
  const sourceRaags = [...RAAGS, HINDOL_V1];
  return !hasGeneratedRhythm || !sourceRaags.some((raag) => isGeneratedIn(raag, paltaSpec, swaras));
}
