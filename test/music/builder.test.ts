import * as fc from 'fast-check';
import { convertCellsToSpans, measureSpans, TICKS_PER_MATRA } from '../../src/music/model';
import {
  buildTihai,
  checkTihai,
  createBuilderDraft,
  formatPhraseAndGap,
  getDraftTarget,
  getStepTicks,
  listPhraseFits,
  listPlacements,
  trimPhrase,
} from '../../src/music/tihai';
import { anyCell, anyTaal } from '../support/arbitraries';
import {
  buildComposition,
  buildSections,
  formatLayer,
  parseCells,
  unwrapResult,
} from '../support/compositions';
import { FARMAISHI, FARMAISHI_TEXT, PHRASE_END_TEXT } from '../support/pieces';

const parsePhrase = (text) => convertCellsToSpans(parseCells(text));

function createDraft(composition, material) {
  const draft = createBuilderDraft(composition, 0, null);
  return { ...draft, material: { ...draft.material, ...material } };
}

const solveDraft = (composition, draft) =>
  listPlacements(draft.material, getDraftTarget(composition, draft), draft.minStartTick);

const anyPhrase = fc
  .array(anyCell, { minLength: 1, maxLength: 4 })
  .map((cells) => trimPhrase(convertCellsToSpans(cells)))
  .filter((phrase) => measureSpans(phrase) >= TICKS_PER_MATRA);

test('the first way for a three-matra phrase is a bedam from khali', () => {
  const composition = buildComposition('');
  const [first] = solveDraft(
    composition,
    createDraft(composition, { phrase: parsePhrase('G R S') }),
  );
  expect(first).toMatchObject({ startTick: 8 * TICKS_PER_MATRA, gapTicks: 0 });
});

test('a half-matra gap is written in the smallest divisions ', () => {
  const composition = buildComposition('');
  const draft = createDraft(composition, { phrase: parsePhrase('S R G m P'), gapStyle: 'silent' });
  const built = unwrapResult(
    buildTihai(composition, draft, {
      startTick: 0,
      gapTicks: TICKS_PER_MATRA / 2,
      outerGapTicks: 0,
    }),
  ).composition;
  expect(formatLayer(built)).toBe(PHRASE_END_TEXT);
});

test('changing the gap of the same tihai keeps the stored rule', () => {
  const composition = buildComposition(PHRASE_END_TEXT, { landingRule: 'phraseEnd' });
  const draft = createBuilderDraft(composition, 0, null);
  const built = unwrapResult(
    buildTihai(composition, draft, { ...draft.placement, gapTicks: TICKS_PER_MATRA }),
  );
  expect([built.check.landingRule, built.check.status]).toEqual(['phraseEnd', 'miss']);
});

test('a chakradar read from the grid rebuilds the same notes', () => {
  const draft = createBuilderDraft(FARMAISHI, 0, null);
  expect(measureSpans(draft.material.chakradar.opening)).toBe(12 * TICKS_PER_MATRA);
  expect(formatLayer(unwrapResult(buildTihai(FARMAISHI, draft, draft.placement)).composition)).toBe(
    FARMAISHI_TEXT,
  );
});

test('suggested starts come after the music already written', () => {
  const composition = buildComposition("S R G m P D N S' N D");
  const starts = solveDraft(
    composition,
    createDraft(composition, { phrase: parsePhrase('G R S') }),
  ).map(({ startTick }) => startTick);
  expect(Math.min(...starts)).toBe(10 * TICKS_PER_MATRA);
});

test('from matra 9, the phrase lengths and gaps that fit are listed', () => {
  const target = { sections: buildSections(''), landingMatra: 1, rule: 'lastStroke' };
  const fits = listPhraseFits(target, 8 * TICKS_PER_MATRA, TICKS_PER_MATRA / 2, TICKS_PER_MATRA);
  expect(fits.slice(0, 3).map(formatPhraseAndGap)).toEqual([
    'P 3 · G 0',
    'P 2 · G 1.5',
    'P 8 · G 0.5',
  ]);
});

test('every listed way passes the checker, across changes of taal', () => {
  const anyMaterial = fc.record({
    phrase: anyPhrase,
    gapStyle: fc.constantFrom('held', 'silent'),
    chakradar: fc.option(fc.record({ opening: fc.oneof(fc.constant([]), anyPhrase) }), { freq: 2 }),
  });
  const anyTaals = fc.array(anyTaal, { minLength: 1, maxLength: 3 });
  fc.assert(
    fc.property(
      anyTaals,
      anyMaterial,
      fc.integer({ min: 1, max: 6 }),
      fc.nat(),
      (taals, material, landingMatra, choice) => {
        const composition = buildComposition('', {
          sections: taals.flatMap((taal) => buildSections('', taal.id)),
          landingMatra,
        });
        const draft = createDraft(composition, material);
        const placements = solveDraft(composition, draft);
        fc.pre(placements.length > 0);
        const built = unwrapResult(
          buildTihai(composition, draft, placements[choice % placements.length]),
        );
        expect(checkTihai(built.composition)).toMatchObject({
          status: 'pass',
          reading: { differences: [] },
        });
      },
    ),
  );
});

test('the solver finds exactly the ways that trying every start and gap finds', () => {
  const property = fc.property(
    fc.constantFrom('dadra', 'rupak', 'jhaptaal'),
    anyPhrase,
    (taalId, phrase) => {
      const composition = buildComposition('', { taalId });
      const draft = { ...createDraft(composition, { phrase }), landingRule: 'lastStroke' };
      const cycleTicks = composition.sections[0].layers[0].length * TICKS_PER_MATRA;
      const expected = [];
      for (let gapTicks = 0; gapTicks <= cycleTicks / 2; gapTicks += getStepTicks(phrase)) {
        for (let startTick = 0; startTick < cycleTicks; startTick += 4) {
          const built = buildTihai(composition, draft, { startTick, gapTicks, outerGapTicks: 0 });
          if (built.ok && built.value.check.status === 'pass') {
            expected.push({ startTick, gapTicks, outerGapTicks: 0 });
          }
        }
      }
      expect(
        solveDraft(composition, draft).sort((left, right) => left.gapTicks - right.gapTicks),
      ).toEqual(expected);
    },
  );
  fc.assert(property, { numRuns: 12 });
});
