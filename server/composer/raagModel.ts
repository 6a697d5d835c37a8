// A raag as a weighted graph: only the moves in its aroha, avaroha, pakad and ladders exist.
import type { Raag } from '../../src/music/catalog';
import { getMoveKey, listMoveKeys } from '../../src/music/melody';
import {
  createSwara,
  findSwaraAtPitch,
  getPitch,
  type Swara,
  type SwaraUnit,
} from '../../src/music/units';
import { getItemAt } from '../../src/utils/arrays';

const LOWEST_PITCH = -8;
const HIGHEST_PITCH = 17;
const VADI_EMPHASIS = 1.7;
const MOVE_WEIGHTS = { scale: 1, ladder: 0.5, pakad: 1.2, repeat: 0.04 };

export interface RaagModel {
  /** The raag's swaras within a singable range, ascending. They are the graph's nodes. */
  readonly swaras: readonly SwaraUnit[];
  readonly pitches: readonly number[];
  /** moveWeights[from][to], by node index. 0 means that the raag has no such move. */
  readonly moveWeights: readonly (readonly number[])[];
  /** Keys of the three-note figures that occur in the raag's own lines. */
  readonly figureKeys: ReadonlySet<string>;
  /** The weight of any other figure. It is low in a zigzag raag, which lives in its figures. */
  readonly freeFigureWeight: number;
}

export function getFigureKey(first: number, second: number, third: number): string {
  return getMoveKey(first, second) + getMoveKey(second, third);
}

export function listRestingSwaras({ vadi, samvadi }: Raag): Swara[] {
  return ['S', vadi, samvadi];
}

function sumMoveWeights(raag: Raag): Map<string, number> {
  const weights = new Map<string, number>();
  const addLines = (lines: readonly (readonly SwaraUnit[] | null)[], weight: number) => {
    for (const key of new Set(lines.flatMap((line) => listMoveKeys(line ?? [])))) {
      weights.set(key, (weights.get(key) ?? 0) + weight);
    }
  };
  addLines([raag.aroha, raag.avaroha], MOVE_WEIGHTS.scale);
  // Some avarohas, such as Lalit's, skip taar Sa, which would otherwise leave Sa with no exit.
  const descentFromSa = [
    createSwara('S', 'taar'),
    ...raag.avaroha.filter((swara) => swara.octave !== 'taar').slice(0, 1),
  ];
  addLines([raag.ladderUp, raag.ladderDown, descentFromSa], MOVE_WEIGHTS.ladder);
  addLines(raag.pakad, MOVE_WEIGHTS.pakad);
  return weights;
}

export function buildRaagModel(raag: Raag): RaagModel {
  const swaras = Array.from(
    { length: HIGHEST_PITCH - LOWEST_PITCH + 1 },
    (_, index) => findSwaraAtPitch(LOWEST_PITCH + index) ?? [],
  )
    .flat()
    .filter((swara) => raag.swaras.has(swara.value));
  const pitches = swaras.map(getPitch);
  const weights = sumMoveWeights(raag);
  const moveWeights = pitches.map((fromPitch) =>
    swaras.map((swara) => {
      const toPitch = getPitch(swara);
      const weight =
        toPitch === fromPitch
          ? MOVE_WEIGHTS.repeat
          : (weights.get(getMoveKey(fromPitch, toPitch)) ?? 0);
      return swara.value === raag.vadi ? VADI_EMPHASIS * weight : weight;
    }),
  );
  const figureKeys = [raag.aroha, raag.avaroha, ...raag.pakad]
    .map(listMoveKeys)
    .flatMap((moveKeys) => moveKeys.slice(1).map((key, index) => getItemAt(moveKeys, index) + key));
  return {
    swaras,
    pitches,
    moveWeights,
    figureKeys: new Set(figureKeys),
    freeFigureWeight: raag.ladderUp ? 0.7 : 0.2,
  };
}
