import { getItemAt } from '../../utils/arrays';
import { memoizeByIdentity } from '../../utils/memoize';
import type { Raag } from '../catalog';
import { getPitch, SWARAS, type SwaraUnit } from '../units';

const OCTAVE = SWARAS.length;

/** Ascending pitches, repeated by octaves beyond both ends of the written ladder. */
export interface Ladder {
  readonly pitches: readonly number[];
  /** Index of the written ladder's lowest note. */
  readonly footIndex: number;
}

function buildLadder(raag: Raag, written: readonly SwaraUnit[] | null): Ladder {
  const scale = [...[...raag.swaras].map((swara) => SWARAS.indexOf(swara)), OCTAVE];
  const core = (written?.map(getPitch) ?? scale).sort((left, right) => left - right);
  const transposed = [-2, -1, 1, 2].flatMap((octaves) =>
    core.map((pitch) => pitch + octaves * OCTAVE),
  );
  const extension = [...new Set(transposed)].sort((left, right) => left - right);
  const below = extension.filter((pitch) => pitch < getItemAt(core, 0));
  const above = extension.filter((pitch) => pitch > getItemAt(core, -1));
  return { pitches: [...below, ...core, ...above], footIndex: below.length };
}

export const getAscendingLadder = memoizeByIdentity((raag: Raag) =>
  buildLadder(raag, raag.ladderUp),
);

export const getDescendingLadder = memoizeByIdentity((raag: Raag) =>
  buildLadder(raag, raag.ladderDown),
);
