import * as fc from 'fast-check';
import { getRaag, RAAGS } from '../../src/music/catalog';
import { writeCells } from '../../src/music/edits';
import { listOutsideRaag } from '../../src/music/melody';
import { getLayerCells } from '../../src/music/model';
import {
  CLASSIC_SEEDS,
  createResumePlan,
  findExactTaal,
  findPlanProblem,
  generatePalta,
  getDefaultGrouping,
  hasPaltaEdits,
  listTempoSteps,
  readSeed,
} from '../../src/music/palta';
import { parseSwaras } from '../../src/music/units';
import { anySwara, anyTaal } from '../support/arbitraries';
import { buildComposition, formatLayer, parseCells, unwrapResult } from '../support/compositions';
import { PALTA } from '../support/pieces';

function generateFrom(raagId, seedText, direction, grouping) {
  const seed = parseSwaras(seedText);
  return generatePalta(buildComposition('', { type: 'palta', raagId }), {
    seed,
    direction,
    grouping: grouping ?? getDefaultGrouping(seed.length),
  });
}

const formatPalta = (result) => formatLayer(unwrapResult(result).composition).replace(/( ,)+$/, '');

test.each([
  ['kafi', 'SRgm', 'both', "SRgm RgmP gmPD mPDn PDnS' S'nDP nDPm DPmg PmgR mgRS"],
  ['hamsadhwani', 'SRSG', 'both', "SRSG RGRP GPGN PNPS' S'NS'P NPNG PGPR GRGS"],
  ['desh', 'SR', 'both', "SR Rm mP PN NS' S'n nD DP Pm mG GR RS"],
  ['yaman', 'SRGm', 'asc', ".NRGM RGMD GMDN MDNS'"],
  ['bhupali', 'GRS', 'both', "GRS PGR DPG S'DP PDS' GPD RGP SRG"],
  ['durga', 'S.DS', 'asc', "S.DS RSR mRm PmP DPD S'DS'"],
  ['bilawal', "S'ND", 'desc', "S'ND NDP DPm PmG mGR GRS"],
  ['bhupali', "S'DS'P", 'both', "SRSG RGRP GPGD PDPS' S'DS'P DPDG PGPR GRGS"],
  ['bhupali', "S'ND", 'desc', "S'DP DPG PGR GRS"],
  ['desh', "S'nD", 'both', "SRm RmP mPN PNS' S'nD nDP DPm PmG mGR GRS"],
  ['durga', 'SRmRS', 'asc', "SRmRS RmPmR mPDPm PDS'DP"],
])('%s with seed %s, %s', (raagId, seed, direction, expected) => {
  expect(formatPalta(generateFrom(raagId, seed, direction))).toBe(expected);
});

test('a grouping other than the seed length regroups the notes', () => {
  expect(formatPalta(generateFrom('durga', 'SR', 'asc', 4))).toBe("SRRm mPPD DS',,");
});

test.each([
  ['PDN', 'bhupali', 'asc', 'Ni is not in Bhupali. Using S R G'],
  ['mPN', 'bhupali', 'asc', 'Ma and Ni are not in Bhupali. Using S R P'],
  ['SRG', 'kafi', 'both', 'Shuddha Ga is not in Kafi. Using S R g'],
  ['SRG', 'yaman', 'both', 'Yaman does not climb through Sa. Using .N R G'],
  ["S'ND", 'bhupali', 'desc', "Ni is not in Bhupali. Using S' D P"],
  ["S'ND", 'bilawal', 'asc', 'The climb mirrors the seed, so it begins S R G'],
  ['GRS', 'bilawal', 'desc', "The descent mirrors the seed, so it begins D N S'"],
  ['SRG', 'kedar', 'asc', expect.stringContaining('exercise on its notes')],
])('%s in %s, %s, is explained', (seed, raagId, direction, expected) => {
  expect(unwrapResult(generateFrom(raagId, seed, direction)).remarks).toEqual([expected]);
});

test('the saved seed is the one that was used', () => {
  const { composition } = unwrapResult(generateFrom('bhupali', 'PDN', 'asc'));
  expect(composition.paltaSpec.seed).toEqual(parseSwaras('SRG'));
});

test('a seed that leaves three octaves is refused', () => {
  expect(generateFrom('bilawal', 'S.S', 'desc').reason).toContain('beyond the three octaves');
});

test('a seed can be typed as syllables', () => {
  expect(unwrapResult(readSeed('Sa, Re, Ga', getRaag('bhairavi')))).toEqual(parseSwaras('Srg'));
});

test.each(['{R}S G', 'S> G', '(S) G', 'S - G'])('the seed %s is refused', (text) => {
  expect(readSeed(text, getRaag('bilawal')).reason).toContain('no holds or ornaments');
});

test('twelve matras fill ektaal exactly', () => {
  expect(findExactTaal(12).id).toBe('ektaal');
});

test('only a changed step counts as an edit', () => {
  const edited = unwrapResult(
    writeCells(PALTA, { partIndex: 0, layerIndex: 0, matraIndex: 0 }, parseCells('P')),
  );
  expect([PALTA, edited].map(hasPaltaEdits)).toEqual([false, true]);
});

test('a saved seed that is off the ladder does not count as an edit', () => {
  const paltaSpec = { seed: parseSwaras('PDN'), direction: 'asc', grouping: 3 };
  const setup = { raagId: 'bhupali', taalId: 'dadra', paltaSpec };
  expect(hasPaltaEdits(buildComposition("SRG RGP GPD PDS' , ,", setup))).toBe(false);
});

test.each([
  ['an ornament', "{R}SRG RGP GPD PDS' , ,"],
  ['a hold', "SRG RGP GPD PDS' - ,"],
  ['a changed rhythm', "SR GRGP GPD PDS' , ,"],
])('%s counts as an edit', (_, text) => {
  const paltaSpec = { seed: parseSwaras('SRG'), direction: 'asc', grouping: 3 };
  const palta = buildComposition(text, { raagId: 'bhupali', taalId: 'dadra', paltaSpec });
  expect(hasPaltaEdits(palta)).toBe(true);
});

test.each(RAAGS)(
  'a palta in $id stays in the raag, fills its avartans and follows its saved seed',
  (raag) => {
    const anySeed = fc.oneof(
      fc
        .constantFrom(...CLASSIC_SEEDS)
        .map((text) => ({ seed: parseSwaras(text), mayBeRefused: false })),
      fc
        .array(anySwara, { minLength: 1, maxLength: 16 })
        .map((seed) => ({ seed, mayBeRefused: true })),
    );
    const property = fc.property(
      anyTaal,
      anySeed,
      fc.constantFrom('asc', 'desc', 'both'),
      fc.integer({ min: 2, max: 8 }),
      (taal, { seed, mayBeRefused }, direction, grouping) => {
        const result = generatePalta(buildComposition('', { raagId: raag.id, taalId: taal.id }), {
          seed,
          direction,
          grouping,
        });
        fc.pre(result.ok || !mayBeRefused);
        const { composition } = unwrapResult(result);
        expect(listOutsideRaag(composition)).toEqual([]);
        expect(getLayerCells(composition.sections, 0)).not.toContain(null);
        expect(hasPaltaEdits(composition)).toBe(false);
      },
    );
    fc.assert(property, { numRuns: 30 });
  },
);

test('the last tempo step is clamped to the target', () => {
  expect(listTempoSteps({ startBpm: 60, stepBpm: 10, targetBpm: 85 })).toEqual([60, 70, 80, 85]);
});

test.each([
  [200, 200],
  [90, 110],
])('resuming from a clean 80 turns the target %i into %i', (targetBpm, expectedBpm) => {
  expect(createResumePlan({ startBpm: 60, stepBpm: 10, targetBpm }, 80)).toEqual({
    startBpm: 80,
    stepBpm: 10,
    targetBpm: expectedBpm,
  });
});

test('a target at the start tempo is explained', () => {
  expect(findPlanProblem({ startBpm: 90, targetBpm: 90 })).toContain('above 90 BPM');
});

test('a format 1 palta in fives, with its held notes, does not count as edited', () => {
  const stored = buildComposition("SRmRS- RmPmR- mPDPm- PDS'DP- , ,", {
    type: 'palta',
    raagId: 'durga',
    taalId: 'dadra',
    paltaSpec: { seed: parseSwaras('SRmRS'), direction: 'asc', grouping: 5 },
  });
  expect(hasPaltaEdits(stored)).toBe(false);
});
