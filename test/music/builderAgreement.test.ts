// Whatever the builder offers, the checker must read as the builder described it.
import * as fc from 'fast-check';
import { setPartAim } from '../../src/music/edits';
import {
  getPart,
  listParts,
  measureSpans,
  replaceSections,
  TICKS_PER_MATRA,
} from '../../src/music/model';
import {
  analyzeComposition,
  buildDrillSheet,
  buildTihai,
  createBuildRequest,
  offerWays,
} from '../../src/music/tihai';
import { anyTaal } from '../support/arbitraries';
import { anyMaterial } from '../support/builderArbitraries';
import { openDraft } from '../support/builderHarness';
import { buildComposition, buildSections, unwrapResult } from '../support/compositions';

const VARIATIONS = {
  same: null,
  stepUp: { kind: 'step', count: 1 },
  stepDown: { kind: 'step', count: -1 },
  octaveUp: { kind: 'octave', count: 1 },
  octaveDown: { kind: 'octave', count: -1 },
};

/** A gat, a taan that may be blank or change taal, and a last part. The cursor is in the taan. */
const anyLesson = fc
  .record({
    material: anyMaterial,
    taals: fc.array(anyTaal, { minLength: 1, maxLength: 2 }),
    mukhdaMatra: fc.integer({ min: 1, max: 6 }),
    taanPicks: fc.array(fc.array(fc.nat(), { minLength: 1, maxLength: 2 }), {
      maxLength: 12,
      size: 'max',
    }),
    isSurmalika: fc.boolean(),
    usesProposal: fc.boolean(),
    aim: fc.constantFrom(1, 1, 'mukhda', 4),
    isChakradar: fc.constantFrom(false, false, true),
  })
  .map(({ material: { raag, phrase, ...material }, taals, mukhdaMatra, taanPicks, ...choices }) => {
    const swaras = [...raag.swaras];
    const taanText = taanPicks
      .map((picks) => picks.map((pick) => swaras[pick % swaras.length]).join(''))
      .join(' ');
    const type = choices.isSurmalika && phrase[0].unit.kind === 'swara' ? 'surmalika' : 'tihai';
    const composition = replaceSections(buildComposition('', { raagId: raag.id, type }), [
      ...buildSections('~ '.repeat(mukhdaMatra - 1) + swaras.join(' '), taals[0].id, 'Gat'),
      ...buildSections(taanText, taals[0].id, 'Taan 1'),
      ...taals.slice(1).flatMap((taal) => buildSections('', taal.id)),
      ...buildSections(swaras.join(' '), taals.at(-1).id, 'Jhala'),
    ]);
    const options = {
      ...material,
      ...(!(choices.usesProposal && taanPicks.length > 3) && { phrase }),
      isChakradar: choices.isChakradar,
      partIndex: 1,
    };
    return { composition: setPartAim(composition, 1, choices.aim), options };
  });

function createRequest({ composition, options }, destination) {
  const draft = openDraft(composition, { ...options, destination });
  return unwrapResult(createBuildRequest(composition, draft.options));
}

function expectAgreement(request, way, composition, partIndex) {
  const part = getPart(composition.sections, partIndex);
  const { chakradar } = request.material;
  const phraseTicks = measureSpans(way.phrase);
  const endStatus =
    part.sections[0].aim === 'mukhda' ? /meetsMukhda/ : /meetsMukhda|noLandingStroke/;
  expect(analyzeComposition(composition).parts[partIndex].tihais.at(-1)).toMatchObject({
    range: { startTick: part.startIndex * TICKS_PER_MATRA + way.startTick },
    phraseTicks: chakradar
      ? measureSpans(chakradar.opening) + 3 * phraseTicks + 2 * way.gapTicks
      : phraseTicks,
    gapTicks: chakradar ? way.outerGapTicks : way.gapTicks,
    variation: VARIATIONS[request.movement],
    landing: { rule: way.rule, missTicks: 0 },
    status: way.rule === 'lastStroke' ? 'lands' : expect.stringMatching(endStatus),
    ...(way.form && { form: way.form }),
  });
}

test('every way is judged as it was offered, and changes no other part', () => {
  const property = fc.property(
    anyLesson,
    fc.constantFrom('this-part', 'new-line'),
    (lesson, destination) => {
      const request = createRequest(lesson, destination);
      const offer = offerWays(request, null);
      fc.pre(offer.ok);
      const listOtherParts = ({ sections }) =>
        listParts(sections)
          .toSpliced(request.partIndex, 1)
          .map((part) => part.sections);
      for (const way of offer.value.ways) {
        const { composition } = unwrapResult(buildTihai(request, way));
        expectAgreement(request, way, composition, request.partIndex);
        expect(listOtherParts(composition)).toEqual(listOtherParts(request.composition));
      }
    },
  );
  fc.assert(property, { numRuns: 50 });
});

test('every drill line is judged as it was offered', () => {
  const property = fc.property(anyLesson, (lesson) => {
    const request = createRequest(lesson, 'every-matra');
    const sheet = buildDrillSheet(request);
    fc.pre(sheet.ok);
    for (const { way, range } of sheet.value.lines) {
      expectAgreement(request, way, sheet.value.composition, range.partIndex);
    }
  });
  fc.assert(property, { numRuns: 12 });
});
