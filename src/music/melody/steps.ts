// A step is a move to the next letter that the raag uses. Komal and shuddha Ni share one step.
import { getItemAt } from '../../utils/arrays';
import { memoizeByIdentity } from '../../utils/memoize';
import { wrapIndex } from '../../utils/numbers';
import type { Raag } from '../catalog';
import { SWARA_INFO, SWARAS, transposeSwara, type Swara, type SwaraUnit } from '../units';

/** The swaras of each step of one octave, from Sa upwards. */
export type Scale = readonly (readonly Swara[])[];

function groupByLetter(swaras: ReadonlySet<Swara>): Scale {
  const letters = new Set(
    SWARAS.filter((swara) => swaras.has(swara)).map((swara) => SWARA_INFO[swara].syllable),
  );
  return [...letters].map((letter) =>
    SWARAS.filter((swara) => SWARA_INFO[swara].syllable === letter),
  );
}

/** By letter, and also by swara where `swaras` has both forms of a letter. */
function listSetScales(swaras: ReadonlySet<Swara>): Scale[] {
  const byLetter = groupByLetter(swaras);
  const bySwara = SWARAS.filter((swara) => swaras.has(swara)).map((swara) => [swara]);
  return bySwara.length === byLetter.length ? [byLetter] : [byLetter, bySwara];
}

/** Every way in which steps are counted in `raag`. The first is the default of `stepSwara`. */
export const listScales = memoizeByIdentity((raag: Raag): readonly Scale[] => {
  const ladders = [raag.ladderUp ?? raag.aroha, raag.ladderDown ?? raag.avaroha];
  const scales = [
    ...listSetScales(raag.swaras),
    ...ladders.flatMap((ladder) => listSetScales(new Set(ladder.map(({ value }) => value)))),
    groupByLetter(new Set(SWARAS)),
  ];
  return [...new Map(scales.map((scale) => [scale.join(' '), scale])).values()];
});

/** Steps from madhya Sa to `pitch`; NaN if `scale` has no step for it. */
export function getScaleDegree(scale: Scale, pitch: number): number {
  const swara = getItemAt(SWARAS, wrapIndex(pitch, SWARAS.length));
  const stepIndex = scale.findIndex((step) => step.includes(swara));
  return stepIndex < 0 ? NaN : Math.floor(pitch / SWARAS.length) * scale.length + stepIndex;
}

function stepPitch(raag: Raag, scale: Scale, pitch: number, stepCount: number): number {
  const degree = getScaleDegree(scale, pitch) + stepCount;
  // A letter that the raag omits counts as the one below it.
  if (Number.isNaN(degree)) return stepPitch(raag, scale, pitch - 1, stepCount);
  const step = getItemAt(scale, wrapIndex(degree, scale.length));
  const forms = step.filter((swara) => raag.swaras.has(swara));
  const line = stepCount > 0 ? raag.aroha : raag.avaroha;
  const swara =
    line.find(({ value }) => forms.includes(value))?.value ?? forms[0] ?? getItemAt(step, 0);
  return Math.floor(degree / scale.length) * SWARAS.length + SWARAS.indexOf(swara);
}

/** Moves `swara` and its kan by `stepCount` steps. Returns null if any leaves the three octaves. */
export function stepSwara(
  raag: Raag,
  swara: SwaraUnit,
  stepCount: number,
  scale = getItemAt(listScales(raag), 0),
): SwaraUnit | null {
  if (stepCount === 0) return swara;
  return transposeSwara(swara, (pitch) => stepPitch(raag, scale, pitch, stepCount));
}
