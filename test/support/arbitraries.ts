import * as fc from 'fast-check';
import { RAAGS, TAALS } from '../../src/music/catalog';
import { DIVISIONS, replaceSections } from '../../src/music/model';
import {
  BUNDLED_BOLS,
  createBol,
  createSwara,
  OCTAVES,
  REST,
  SUSTAIN,
  SWARAS,
} from '../../src/music/units';
import { buildComposition } from './compositions';

// A fixed seed makes every property test repeatable. Set FAST_CHECK_SEED to explore other cases.
fc.configureGlobal({ seed: Number(process.env.FAST_CHECK_SEED ?? 1926), numRuns: 200 });

export const anyTaal = fc.constantFrom(...TAALS);
export const anyRaag = fc.constantFrom(...RAAGS);
export const anyDivision = fc.constantFrom(...DIVISIONS);
export const anySwara = fc
  .tuple(fc.constantFrom(...SWARAS), fc.constantFrom(...OCTAVES))
  .map(([swara, octave]) => createSwara(swara, octave));

const anyBol = fc.constantFrom(...BUNDLED_BOLS.keys(), 'ghen', 'sa', 'dhage').map(createBol);
const anyUnit = fc.oneof(anySwara, anyBol, fc.constantFrom(SUSTAIN, REST));
const arrayOfLength = (item, length) => fc.array(item, { minLength: length, maxLength: length });

export const anyCell = fc.option(
  anyDivision.chain((division) => arrayOfLength(anyUnit, division)),
  { freq: 3 },
);

function buildSectionArbitrary(layerCount: number) {
  return fc.tuple(anyTaal, fc.integer({ min: 1, max: 2 })).chain(([taal, avartans]) =>
    fc.record({
      name: fc.constantFrom('', 'Sthayi', 'अंतरा', 'Part (b): fast'),
      taalId: fc.constant(taal.id),
      avartans: fc.constant(avartans),
      aim: fc.constant(null),
      readings: fc.constant([]),
      layers: arrayOfLength(arrayOfLength(anyCell, avartans * taal.matras), layerCount),
    }),
  );
}

export const anyComposition = fc
  .record({
    title: fc.string({ unit: 'grapheme', maxLength: 10 }).map((text) => `A${text}Z`),
    notes: fc.string({ unit: 'binary', maxLength: 40 }),
    raagId: anyRaag.map((raag) => raag.id),
    sections: fc
      .integer({ min: 1, max: 4 })
      .chain((layerCount) =>
        fc.array(buildSectionArbitrary(layerCount), { minLength: 1, maxLength: 3 }),
      ),
  })
  .map(({ sections, ...fields }) => replaceSections(buildComposition('', fields), sections));

/** A phrase of different swaras, so that it has only one reading. */
export const anyDistinctPhrase = fc
  .shuffledSubarray([...SWARAS], { minLength: 3 })
  .map((swaras) => swaras.map((swara) => createSwara(swara)));
