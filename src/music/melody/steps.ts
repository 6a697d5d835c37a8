// A step is a move to the next swara that the raag uses, in either its aroha or its avaroha.
import { getItemAt } from '../../utils/arrays';
import { memoizeByIdentity } from '../../utils/memoize';
import { wrapIndex } from '../../utils/numbers';
import type { Raag } from '../catalog';
import { SWARAS, transposeSwara, type SwaraUnit } from '../units';

const listScalePitches = memoizeByIdentity((raag: Raag) =>
  SWARAS.flatMap((swara, pitch) => (raag.swaras.has(swara) ? pitch : [])),
);

/** Steps from madhya Sa. A pitch outside the raag counts as the raag's swara below it. */
export function getScaleDegree(raag: Raag, pitch: number): number {
  const scalePitches = listScalePitches(raag);
  const pitchClass = wrapIndex(pitch, SWARAS.length);
  return (
    Math.floor(pitch / SWARAS.length) * scalePitches.length +
    scalePitches.findLastIndex((scalePitch) => scalePitch <= pitchClass)
  );
}

/** Moves `swara` and its kan by `stepCount` steps. Returns null if any leaves the three octaves. */
export function stepSwara(raag: Raag, swara: SwaraUnit, stepCount: number): SwaraUnit | null {
  const scalePitches = listScalePitches(raag);
  return transposeSwara(swara, (pitch) => {
    if (stepCount === 0) return pitch;
    const degree = getScaleDegree(raag, pitch) + stepCount;
    return (
      Math.floor(degree / scalePitches.length) * SWARAS.length +
      getItemAt(scalePitches, wrapIndex(degree, scalePitches.length))
    );
  });
}
