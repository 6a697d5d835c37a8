import * as fc from 'fast-check';
import { TAALS } from '../../src/music/catalog';
import { listDirectionHints } from '../../src/music/melody';
import { listParts, measureSpans, TICKS_PER_MATRA } from '../../src/music/model';
import { formatToken } from '../../src/music/units';
import { anyMaterial } from '../support/builderArbitraries';
import { countStrokes, parsePhrase, runDrill } from '../support/builderHarness';
import { buildComposition, formatLayer, unwrapResult } from '../support/compositions';

function buildSheet(text, setup = {}) {
  return unwrapResult(runDrill(buildComposition('', setup), { phrase: parsePhrase(text) }));
}

test.each(TAALS.map((taal) => [taal.id, taal]))(
  'in %s, each line starts on its matra, lands, ends as the phrase does and stays in the raag',
  (taalId, taal) => {
    const property = fc.property(anyMaterial, ({ raag, phrase, gapStyle }) => {
      const composition = buildComposition('', { taalId, raagId: raag.id });
      const sheet = unwrapResult(runDrill(composition, { phrase, gapStyle }));
      const notes = phrase.map(({ unit }) => unit).filter(({ kind }) => kind !== 'sustain');

      const facts = listParts(sheet.composition.sections).map((part, index) => {
        const { strokes, cycleTicks } = countStrokes(part);
        const noteCount = strokes.length / 3;
        const periodTicks = strokes[noteCount].tick - strokes[0].tick;
        const { way } = sheet.lines[index];
        return {
          name: part.sections[0].name,
          startMatra: strokes[0].tick / TICKS_PER_MATRA + 1,
          lands: strokes.at(-1).tick % cycleTicks === 0,
          repeatsEvenly: strokes
            .slice(noteCount)
            .every(
              ({ unit, tick }, at) =>
                unit.value === strokes[at].unit.value && tick - strokes[at].tick === periodTicks,
            ),
          endsAsPhrase: notes
            .slice(-noteCount)
            .every((unit, at, ending) => strokes.at(at - ending.length).unit === unit),
          isInRaag: strokes.every(({ unit }) => unit.kind === 'bol' || raag.swaras.has(unit.value)),
          hasShortGap: way.gapTicks <= measureSpans(way.phrase),
        };
      });
      expect(facts).toEqual(
        Array.from({ length: taal.matras }, (_, index) => ({
          name: `From matra ${index + 1}`,
          startMatra: index + 1,
          lands: true,
          repeatsEvenly: true,
          endsAsPhrase: true,
          isInRaag: true,
          hasShortGap: true,
        })),
      );
    });
    fc.assert(property, { numRuns: 8 });
  },
);

test.each([
  ['keeps the phrase where it fits', 'G R S', 7, 'G R S - G R S - G R S'],
  ['leads into a falling phrase from above', 'G R S', 3, 'P m G R S P m G R S P m G R S'],
  ['doubles the speed near sam', 'G R S', 11, 'GR S -G RS - GR S'],
  ['continues a doubled pattern', 'GG RR S', 3, 'PP mm GG RR S PP mm GG RR S PP mm GG RR S'],
  [
    'shortens bols by whole words',
    'TeTe KaTa GaDi GeNa Dha',
    9,
    'GaDi GeNa Dha GaDi GeNa Dha GaDi GeNa Dha',
  ],
  [
    'leads in with its own bols',
    'TiRa KiTa Dha',
    4,
    'KiTa TiRa KiTa Dha - KiTa TiRa KiTa Dha - KiTa TiRa KiTa Dha',
  ],
])('a line %s', (_, text, startMatra, expected) => {
  const part = listParts(buildSheet(text).composition.sections)[startMatra - 1];
  expect(formatLayer(part)).toBe('~ '.repeat(startMatra - 1) + expected);
});

test.each([
  ['bhimpalasi', "Pn S',"],
  ['desh', "mP NS' R',"],
])('lead-in notes keep to the aroha and avaroha of %s', (raagId, text) => {
  const sheet = unwrapResult(
    runDrill(buildComposition('', { raagId }), { phrase: parsePhrase(text), gapStyle: 'silent' }),
  );
  const lengthened = sheet.lines.filter(({ way }) => way.addedCount > 1);
  const hints = lengthened.flatMap(({ way }) => {
    const phraseText = way.phrase.map(({ unit }) => formatToken(unit)).join(' ');
    return listDirectionHints(buildComposition(phraseText, { raagId }));
  });
  expect([lengthened.length > 0, hints]).toEqual([true, []]);
});

test('no line opens on a weak swara', () => {
  const { lines } = buildSheet('N D P m G', { raagId: 'bihag' });
  expect(lines.map(({ way }) => way.phrase[0].unit.value).join('')).not.toMatch(/[RD]/);
});

test('a khand phrase stays in fives', () => {
  const { lines } = buildSheet('DhaGeTiTaKa TaGaDiGaNe Dha', { taalId: 'jhaptaal' });
  expect(lines.filter(({ way }) => way.division !== null)).toEqual([]);
});

test('a sheet that would pass the matra limit is refused', () => {
  const composition = buildComposition('S '.repeat(1800));
  expect(runDrill(composition, { phrase: parsePhrase('G R S') }).reason).toMatch(/2048 matras/);
});
