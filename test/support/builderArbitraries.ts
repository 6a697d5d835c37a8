import * as fc from 'fast-check';
import { TICKS_PER_MATRA } from '../../src/music/model';
import { createBol, createSwara, SUSTAIN } from '../../src/music/units';
import { anyDivision, anyRaag } from './arbitraries';

const BOLS = ['dha', 'dhin', 'ge', 'na', 'ti', 'ra', 'ki', 'tun', 'kat'].map(createBol);

/** The closing stroke occurs once, so the phrase is not itself a run of repeats. */
function buildPhraseArbitrary(units) {
  return fc
    .tuple(
      fc.shuffledSubarray(units, { minLength: 4 }),
      fc.array(fc.nat(), { maxLength: 8 }),
      anyDivision,
    )
    .map(([[closing, first, second, ...others], picks, division]) => {
      const pool = [first, second, ...others, SUSTAIN];
      const notes = [first, second, ...picks.map((pick) => pool[pick % pool.length]), closing];
      return notes.map((unit) => ({ unit, ticks: TICKS_PER_MATRA / division }));
    });
}

/** A raag, with a phrase and an opening in its madhya swaras or in bols, in any division. */
export const anyMaterial = fc.tuple(anyRaag, fc.boolean()).chain(([raag, usesBols]) => {
  const units = usesBols ? BOLS : [...raag.swaras].map((swara) => createSwara(swara));
  return fc.record({
    raag: fc.constant(raag),
    phrase: buildPhraseArbitrary(units),
    opening: fc
      .subarray(units, { maxLength: 3 })
      .map((notes) => notes.map((unit) => ({ unit, ticks: TICKS_PER_MATRA }))),
    gapStyle: fc.constantFrom('held', 'silent'),
    movement: fc.constantFrom('same', 'same', 'stepUp', 'stepDown', 'octaveUp', 'octaveDown'),
  });
});
