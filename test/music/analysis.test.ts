import { saveReading, setPartAim, writeCells } from '../../src/music/edits';
import { convertToTickRange, getPart, TICKS_PER_MATRA } from '../../src/music/model';
import {
  analyzeComposition,
  checkRange,
  getMukhdaMatra,
  getVerdictAt,
} from '../../src/music/tihai';
import {
  buildComposition,
  buildParts,
  parseCells,
  repeatPhrase,
  unwrapResult,
} from '../support/compositions';
import { PHRASE_END_TEXT, SURMALIKA, TEXTBOOK_TEXT } from '../support/pieces';
import { checkText, listTihais, readShape, SIX_TAANS, startOnMatra } from '../support/tihais';

const LINE = 'G m P D N D P m G - R G m G R S';

const listBadges = (composition) =>
  analyzeComposition(composition).parts.map(({ verdict }) => verdict?.label);

function createShape(source, phraseMatras, gapMatras) {
  return {
    source,
    phraseTicks: phraseMatras * TICKS_PER_MATRA,
    gapTicks: gapMatras * TICKS_PER_MATRA,
  };
}

describe('a lesson', () => {
  test('gives each part its own badge, and the gat none', () => {
    expect(listBadges(SIX_TAANS)).toEqual([
      undefined,
      'Meets the mukhda',
      'Lands on sam',
      'Repeat 2 is short',
      'Lands on sam',
      'Lands on sam',
      'Meets the mukhda',
    ]);
  });

  test('counts the tihais that land', () => {
    expect(analyzeComposition(SIX_TAANS).verdict).toEqual({ tone: 'fail', label: '5 of 6 land' });
  });

  test.each([
    [0, 'No tihai here'],
    [1, 'Meets the mukhda'],
    [3, '0.5 matra early'],
  ])('with the cursor in part %i, the toolbar says "%s"', (partIndex, expected) => {
    const cursor = {
      partIndex,
      layerIndex: 0,
      matraIndex: getPart(SIX_TAANS.sections, partIndex).startIndex,
    };
    expect(getVerdictAt(SIX_TAANS, cursor, null).label).toBe(expected);
  });

  test('keeps the analysis of parts that an edit does not touch', () => {
    const before = analyzeComposition(SIX_TAANS);
    const address = { partIndex: 1, layerIndex: 0, matraIndex: 32 };
    const edited = unwrapResult(writeCells(SIX_TAANS, address, parseCells('S')));
    expect(analyzeComposition(edited).parts[4]).toBe(before.parts[4]);
  });

  test('typed rests do not count towards the mukhda', () => {
    expect(getMukhdaMatra(buildComposition(', , , G m P'))).toBe(4);
  });

  test.each([
    ['a gat', LINE, 'Meets the mukhda'],
    ['another tihai', TEXTBOOK_TEXT, 'Ends at sam'],
  ])('after %s from sam, a phrase end at sam is "%s"', (_, firstText, expected) => {
    expect(listBadges(buildParts({ First: firstText, Second: PHRASE_END_TEXT }))[1]).toBe(expected);
  });

  test('a part aims where it is told to', () => {
    expect(listBadges(setPartAim(SIX_TAANS, 2, 3))[2]).toBe('2 matras early');
  });
});

describe('a part', () => {
  test('is judged by its tihai in any layer', () => {
    const theka = 'Dha Dhin Dhin Dha Dha Dhin Dhin Dha Dha Tin Tin Ta Ta Dhin Dhin Dha ';
    const tihais = listTihais(buildComposition([theka.repeat(2), `~ ${TEXTBOOK_TEXT}`]));
    expect(tihais).toMatchObject([{ layerIndex: 1, verdict: { label: '1 matra late' } }]);
  });

  test('can hold several tihais', () => {
    const text = `${TEXTBOOK_TEXT} D N D ${repeatPhrase('P m G R', '-')}`;
    expect(listBadges(buildComposition(text))).toEqual(['1 of 2 land']);
  });

  test('owns a tihai that runs on into the next', () => {
    const composition = buildParts({ Taan: 'S R G m P , S R G m P , S R G m', Gat: `P ${LINE}` });
    expect(listBadges(composition)).toEqual(['Lands on sam', undefined]);
  });

  test('does not join a copy of itself in the next part', () => {
    const text = repeatPhrase('m G R S');
    const composition = buildParts({ First: text, Second: text }, { taalId: 'ektaal' });
    expect(listBadges(composition)).toEqual(['Ends at sam', 'Ends at sam']);
  });

  test('says when it is too long to be read in full', () => {
    const composition = buildComposition('DhaDhaDhaDhaDhaDhaDhaDha '.repeat(512));
    expect(analyzeComposition(composition).parts[0].isComplete).toBe(false);
  });
});

test('a selection is read alone', () => {
  const composition = buildComposition('G R S G R S G R S G R S', { firstMatra: 6 });
  expect(checkRange(composition, { layerIndex: 0, startIndex: 8, endIndex: 17 }).status).toBe(
    'lands',
  );
});

describe('a saved reading', () => {
  test("keeps the builder's split of P and G", () => {
    const shape = createShape('builder', 2.5, 0.5);
    expect(readShape(checkText('SR Gm P- SR Gm P- SR Gm P', { shape }))).toEqual([0, 2.5, 0.5]);
  });

  test.each([
    ['builder', 2, 0],
    ['builder', 4, 2],
    ['user', 3, 0],
  ])('of the %s with P %d and G %d is ignored when the notes do not fit it', (...shapeValues) => {
    expect(readShape(checkText(TEXTBOOK_TEXT, { shape: createShape(...shapeValues) }))).toEqual([
      0, 5, 1,
    ]);
  });

  test('of the user cannot move the last stroke', () => {
    const tihai = checkText(TEXTBOOK_TEXT, { firstMatra: 2, shape: createShape('user', 4, 2) });
    expect(tihai.verdict.label).toBe('1 matra late');
  });

  test('of the user is amber where its phrases differ', () => {
    const tihai = checkText('S G R P m D G N P', {
      firstMatra: 9,
      shape: createShape('user', 3, 0),
    });
    expect(tihai.status).toBe('repeatsDiffer');
  });

  test('over only the last matra holds its tihai to its rule', () => {
    const composition = saveReading(buildComposition(TEXTBOOK_TEXT), {
      ...convertToTickRange({ startIndex: 16, endIndex: 17 }),
      layerIndex: 0,
      shape: null,
      landingRule: 'phraseEnd',
    });
    expect(listBadges(composition)).toEqual(['1 matra late']);
  });
});

describe('a surmalika', () => {
  const buildSurmalika = (textsByName) => buildParts(textsByName, { type: 'surmalika' });
  const SHORT_STHAYI = startOnMatra(9, `${LINE} ${LINE.slice(0, -2)}`);

  test.each([
    [{ Sthayi: startOnMatra(9, LINE) }, ['Returns to matra 9']],
    [{ Sthayi: SHORT_STHAYI }, ['1 matra short']],
    [{ Sthayi: startOnMatra(9, `${LINE} R G`) }, ['2 matras over']],
    [{ Sthayi: startOnMatra(13, 'S G m D'), Antara: LINE }, ['Runs on', 'Whole avartans']],
    [{ Sthayi: startOnMatra(13, 'S G m D P -') }, ['Ends on sam']],
    [{ Sthayi: '' }, [undefined]],
  ])('with parts %j has the badges %j', (textsByName, expected) => {
    expect(listBadges(buildSurmalika(textsByName))).toEqual(expected);
  });

  test('is amber while a part is not whole', () => {
    const { verdict, parts } = analyzeComposition(buildSurmalika({ Sthayi: SHORT_STHAYI }));
    expect(verdict.tone).toBe('warning');
    expect(parts[0].taalCheck.description).toBe('1 matra short of returning to matra 9');
  });

  test.each([
    ['lands', TEXTBOOK_TEXT, 1],
    ['closes a part with three strokes', `D P ${repeatPhrase('G R S')}`, 1],
    ['closes a part with two strokes', `D P ${repeatPhrase('R S')}`, 0],
    ['misses in mid-line', `${repeatPhrase('G R S')} D P`, 0],
  ])('with a tihai that %s, "%s", reports %i', (_, text, expectedCount) => {
    expect(listTihais(buildSurmalika({ Sthayi: text }))).toHaveLength(expectedCount);
  });

  test('without a tihai reports none', () => {
    expect(listTihais(SURMALIKA)).toEqual([]);
  });
});
