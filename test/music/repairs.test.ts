import * as fc from 'fast-check';
import {
  buildTimeline,
  getPart,
  listStrokes,
  packSpans,
  TICKS_PER_MATRA,
} from '../../src/music/model';
import { getReadingDraft, listRepairs } from '../../src/music/tihai';
import { SUSTAIN } from '../../src/music/units';
import { applyRepair, setUserReading, stepTihai } from '../../src/services/editor/commands/checker';
import { anyDistinctPhrase, anyDivision, anyTaal } from '../support/arbitraries';
import {
  buildComposition,
  buildParts,
  formatCells,
  repeatPhrase,
  unwrapResult,
} from '../support/compositions';
import { createTestEditor } from '../support/editorHarness';
import { LATE_TIHAI, PHRASE_END_TEXT, TEXTBOOK_TEXT } from '../support/pieces';
import { listTihais, readShape, startOnMatra } from '../support/tihais';

const GAT = startOnMatra(9, 'G m P D N D P m G - R G m G R S');

/** An editor with shortcuts for the piece's first tihai. */
function openChecker(composition) {
  const editor = createTestEditor(composition);
  const getTihai = () => listTihais(editor.getComposition())[0];
  const getRepairs = () => listRepairs(editor.getComposition(), getTihai());
  return {
    ...editor,
    getTihai,
    listRepairTitles: () => getRepairs().map(({ title }) => title),
    applyRepairAt: (index) => editor.dispatch(applyRepair(getRepairs()[index])),
    stepField: (field, direction) => editor.dispatch(stepTihai(getTihai(), field, direction)),
  };
}

const openText = (text, firstMatra = 1) => openChecker(buildComposition(text, { firstMatra }));

describe('the steppers', () => {
  test.each([
    ['moves the later phrases', PHRASE_END_TEXT, TEXTBOOK_TEXT],
    ['keeps a varied repeat', 'SR Gm SR Gm SR Dm', 'SR Gm -S RG m SR Dm'],
    ['keeps ornaments', '{m}GR (S)S GR SS G>R SS', '{m}GR (S)S -G RS S G>R SS'],
    [
      'keeps an added landing stroke',
      'KaTa GeNa KaTa GeNa KaTa GeNa Dha',
      'KaTa GeNa -Ka TaGe Na KaTa GeNa Dha',
    ],
    ['moves the notes that follow', 'G R S G R S G R S D N P', 'G R S -G -R -S - G R S D N P'],
  ])('a longer gap %s', (_, text, expected) => {
    const checker = openText(text);
    checker.stepField('gap', 1);
    expect(checker.readLayer()).toBe(expected);
  });

  test('a longer gap leaves P alone when a bol is played in it', () => {
    const checker = openText(repeatPhrase('Dha Tirakita Dha', 'Na'), 7);
    checker.stepField('gap', 1);
    expect(readShape(checker.getTihai())).toEqual([6, 3, 1.25]);
  });

  test.each(['gap', 'start'])('a step of the %s and a step back restore the notes', (field) => {
    const checker = openText(PHRASE_END_TEXT);
    checker.stepField(field, 1);
    checker.stepField(field, -1);
    expect(checker.getComposition().sections[0].layers).toEqual(
      buildComposition(PHRASE_END_TEXT).sections[0].layers,
    );
  });

  test.each([
    ['gap', repeatPhrase('TeTe Tun Dha', 'GeNa'), 'Remove 2 strokes?'],
    ['start', `N DP ${repeatPhrase('G R S')}`, 'Remove 1 stroke?'],
  ])('a smaller %s asks before it removes strokes', (field, text, expected) => {
    const checker = openText(text);
    checker.stepField(field, -1);
    expect(checker.dialogs[0].title).toBe(expected);
  });

  test('a gap that no division holds is refused, with the nearest that fits', () => {
    const checker = openText(repeatPhrase('SRG mPDN S'));
    checker.stepField('gap', 1);
    expect(checker.dialogs[0].message).toMatch(/^No division holds/);
    checker.chooseAction('Nearest that fits: 1 matra');
    expect(checker.readLayer()).toBe(repeatPhrase('SRG mPDN S', '-'));
  });

  test("moving an antara's tihai from matra 9 to 8.5 inserts no silent avartan", () => {
    const checker = openChecker(
      buildParts({ Sthayi: GAT.slice(0, -2), Antara: startOnMatra(9, repeatPhrase('SR Gm P')) }),
    );
    const getLastTick = () =>
      listStrokes(buildTimeline(checker.getComposition().sections), 0).at(-1).tick;
    const lastTickBefore = getLastTick();
    checker.stepField('start', -1);
    expect(getLastTick()).toBe(lastTickBefore - TICKS_PER_MATRA / 2);
    expect(checker.readPart(0)).toBe(GAT.slice(0, -2));
  });

  test('that move is refused while the sthayi still fills matra 8', () => {
    const composition = buildParts({
      Sthayi: GAT,
      Antara: startOnMatra(9, repeatPhrase('SR Gm P')),
    });
    const checker = openChecker(composition);
    checker.stepField('start', -1);
    expect(checker.dialogs[0].message).toBe('The part before this one is still playing there.');
    expect(checker.getComposition()).toBe(composition);
  });

  test('a tihai that outgrows its part lengthens that part alone', () => {
    const checker = openChecker(buildParts({ Tihai: PHRASE_END_TEXT, Gat: 'D N D P' }));
    checker.stepField('gap', 1);
    expect([checker.readPart(0), checker.readPart(1)]).toEqual([TEXTBOOK_TEXT, 'D N D P']);
  });

  test('a tihai that runs on into the next part is not rewritten', () => {
    const checker = openChecker(buildParts({ Taan: TEXTBOOK_TEXT.slice(0, -2), Gat: 'P D N' }));
    checker.stepField('gap', 1);
    expect(checker.dialogs[0].message).toMatch(/runs on into the next part/);
  });
});

describe('the first repair', () => {
  test.each([
    ['S R G m P , S R G P , S R G m P', 'Put Ma back'],
    ['S R G m P , S R G G m P , S R G m P', 'Remove one Ga'],
    ['S R G m P , S R D m P , S R G m P', 'Change Dha to Ga'],
    ['R G m P , S R G m P , S R G m P', 'Put Sa back'],
    ['~ R G m P , S R G m P , S R G m P', 'Put Sa back'],
    ['S R G m P , S R G m P , S R G m', 'Put Pa back'],
    ['S R G m P , , S R G m P , S R G m P', 'Make both gaps 1'],
    ['S R G m P , S R G m P S R G m P', 'Make both gaps 1'],
  ])('of "%s" is "%s", and undoes the slip without a question', (text, expectedTitle) => {
    const checker = openText(text);
    expect(checker.listRepairTitles()[0]).toBe(expectedTitle);
    checker.applyRepairAt(0);
    expect(checker.readLayer()).toBe(TEXTBOOK_TEXT);
  });

  test.each([
    ['D P m N R S - P m G R S - m G R S', 'Change Ni to Ga'],
    ['D P m G R S - P m R S - m G R S', 'Put Ga back'],
    ['D P m G R S - P m G R - m G R S', 'Put Sa back'],
    ['D P m G R S - P m G R S - m G G R S', 'Remove one Ga'],
  ])('of the gopuchha "%s" is "%s", and keeps its form', (text, expectedTitle) => {
    const checker = openText(text);
    expect(checker.listRepairTitles()[0]).toBe(expectedTitle);
    checker.applyRepairAt(0);
    expect(checker.readLayer()).toBe('D P m G R S - P m G R S - m G R S');
  });

  test('of a tihai held to its phrase end counts it by its last stroke', () => {
    const checker = openText(PHRASE_END_TEXT);
    checker.stepField('gap', 1);
    expect(checker.getTihai().verdict.label).toBe('1 matra late');
    checker.applyRepairAt(0);
    expect([checker.getTihai().status, checker.readLayer()]).toEqual(['lands', TEXTBOOK_TEXT]);
  });

  test('of a tihai that meets the mukhda aims there', () => {
    const checker = openChecker(buildParts({ Gat: GAT, Taan: `SR Gm ${repeatPhrase('Pm GR')}` }));
    checker.applyRepairAt(0);
    expect(checker.getTihai()).toMatchObject({ aim: 'mukhda', status: 'meetsMukhda' });
  });

  test('moves the lead-in too, when the tihai alone would cover it', () => {
    const text = `N D P ${repeatPhrase('G R S')}`;
    const checker = openText(text, 7);
    checker.applyRepairAt(0);
    expect(checker.readLayer()).toBe(startOnMatra(6, text));
  });

  test('leaves the cursor after the landing stroke', () => {
    const checker = openChecker(LATE_TIHAI);
    checker.applyRepairAt(0);
    checker.pressKeys('D');
    expect(checker.readLayer()).toBe(`${repeatPhrase('S R G m P', '-')} D`);
  });
});

describe('the other repairs', () => {
  test.each([
    [TEXTBOOK_TEXT, 2, ['Start on sam', 'Shorten the gap to 0.5']],
    [TEXTBOOK_TEXT, 4, ['Start on sam', "Trim 1 matra from each phrase's opening"]],
    [
      TEXTBOOK_TEXT,
      14,
      ['Start on sam', 'Lengthen the gap to 2.5', 'Hold each phrase 1 matra longer'],
    ],
    [repeatPhrase('S R G'), 15, ['Start on matra 9', 'Lengthen the gap to 5']],
    [repeatPhrase('G R S'), 8, ['Put the last stroke on sam', 'Add Ga on sam']],
  ])('of "%s" from matra %i are %j', (text, firstMatra, expectedTitles) => {
    expect(openText(text, firstMatra).listRepairTitles()).toEqual(expectedTitles);
  });

  test('never trim into a held first stroke, which would move the start', () => {
    const titles = openText(repeatPhrase('S - R G m'), 6).listRepairTitles();
    expect(titles.join()).not.toContain('Trim');
  });

  test('exist for every miss, and each lands without a question', () => {
    const anyRule = fc.constantFrom(null, 'lastStroke', 'phraseEnd');
    const property = fc.property(
      anyTaal,
      anyDivision,
      anyDistinctPhrase,
      fc.nat(6),
      fc.nat(40),
      anyRule,
      (taal, division, notes, gapCount, startCount, landingRule) => {
        const ticks = TICKS_PER_MATRA / division;
        const phrase = notes.map((unit) => ({ unit, ticks }));
        const gap = { unit: SUSTAIN, ticks: gapCount * ticks };
        const spans = [
          { unit: null, ticks: startCount * ticks },
          ...phrase,
          gap,
          ...phrase,
          gap,
          ...phrase,
        ];
        const composition = buildComposition(formatCells(unwrapResult(packSpans(spans))), {
          taalId: taal.id,
          landingRule,
        });
        fc.pre(listTihais(composition)[0]?.status === 'misses');
        const missTicksAfter = openChecker(composition)
          .listRepairTitles()
          .map((_, index) => {
            const checker = openChecker(composition);
            checker.applyRepairAt(index);
            return checker.getTihai().landing.missTicks;
          });
        expect(new Set(missTicksAfter)).toEqual(new Set([0]));
      },
    );
    fc.assert(property, { numRuns: 80 });
  });
});

describe('Read as', () => {
  function acceptSuggestion(checker) {
    const composition = checker.getComposition();
    const scope = { ...getPart(composition.sections, 0), layerIndex: 0 };
    checker.dispatch(
      setUserReading(getReadingDraft(composition, scope, checker.getTihai() ?? null)),
    );
  }

  test('can accept its own suggestion', () => {
    const checker = openText('S G R P m D G N P', 9);
    acceptSuggestion(checker);
    expect(readShape(checker.getTihai())).toEqual([8, 3, 0]);
  });

  test('ends when its notes are keyed again', () => {
    const checker = openText(repeatPhrase('G R S'), 9);
    acceptSuggestion(checker);
    checker.pressKeys(`@9 ${repeatPhrase('P m G R')}`);
    expect(checker.getTihai().verdict.label).toBe('3 matras late');
  });
});
