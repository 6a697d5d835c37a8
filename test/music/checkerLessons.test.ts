// Lines of the kinds found in lesson notebooks. They were written for these tests, and are model-labelled.
import { listParts } from '../../src/music/model';
import { analyzeComposition, checkRange, listRepairs } from '../../src/music/tihai';
import { chunkItems } from '../../src/utils/arrays';
import { buildComposition, buildParts, repeatPhrase } from '../support/compositions';
import { TEXTBOOK_TEXT } from '../support/pieces';
import { checkText, explainTihai, listTihais, readShape, startOnMatra } from '../support/tihais';
import { createTrials } from '../support/tihaiTrials';

const GAT_LINE = 'G m P D N D P m G - R G m G R S ';
const BHARI = 'DhaDha TiTa DhaDha TiTa DhaDha TiTa DhaDha TuNa';
const KAIDA_VARIATION = `${BHARI} TaTa TiTa TaTa TiTa DhaDha TiTa DhaDha DhiNa`;

const listBadges = (composition) =>
  analyzeComposition(composition).parts.map(({ verdict }) => verdict?.label);

test.each([
  ['a gat from its mukhda, three times', GAT_LINE.repeat(3), { firstMatra: 9 }],
  ['a gat four times', GAT_LINE.repeat(4), { firstMatra: 9 }],
  ['a gat twice and on to sam', `${GAT_LINE.repeat(2)} G m P D N D P m G - R`, { firstMatra: 7 }],
  ['a lehra with a held sam', `${"G - R G m D N S' N D P m G R S - ".repeat(3)} G`, {}],
  ['a laggi', `${'DhaTi NaDa TaTi NaDa '.repeat(4)} Dha`, { taalId: 'keherwa' }],
  ['tatkar in dugun', `${'TaThei TheiTat AaThei TheiTat '.repeat(4)} Ta`, {}],
  [
    'a theka in tigun',
    'DhiNaDhi DhiNaTi NaDhiDhi NaDhiNa DhiDhiNa TiNaDhi DhiNaDhi NaDhiDhi NaTiNa DhiDhiNa Dhi',
    { taalId: 'jhaptaal' },
  ],
  ['a variant theka in tigun', `${'DhaDhinNa DhaTuNa '.repeat(3)} Dha`, { taalId: 'dadra' }],
  ['a theka recited with Na', 'Na Dhin Dhin Na Na Dhin Dhin Na Na Tin Tin Na Na Dhin Dhin Na', {}],
  ["a kaida's bhari alone", BHARI, {}],
  ["a kaida's variation", KAIDA_VARIATION, {}],
  [
    "a kaida's variation with pauses",
    'DhaDha TiTa Dha- DhaDha TiTa Dha- DhaDha TiTa TaTa TiTa Ta- TaTa TiTa Dha- DhaDha TiTa',
    {},
  ],
  ['a widening palta', 'S S R S S R G R S S R G m G R S S R G m P m G R S', { firstMatra: 9 }],
  ['a widening taan', '.NR GR S- .NR Gm GR S- .NR Gm Pm GR S-', {}],
  ['a taan that opens on a figure played three times', "NN DN ND NN DP mP Gm DN S'N DP", {}],
  ['a taan that ends in a trill', "S'N DP mG RS RS RS", {}],
  ['a jhala', "GS'S'S' RS'S'S' SS'S'S' RS'S'S' GS'S'S' mS'S'S' GS'S'S' RS'S'S'", {}],
])('%s has no badge', (_, text, overrides) => {
  expect(listBadges(buildComposition(text, overrides))).toEqual([undefined]);
});

test.each([
  [1, `${KAIDA_VARIATION} ${repeatPhrase('DhaDha TiTa DhaDha TuNa Dha', '-')}`, 'pass', 'match'],
  [9, "Gm DN S'- Gm DN S'- Gm DN S'S'", 'fail', 'Repeat 3 has taar Sa twice'],
  [7, "Pm R- GG mD NS' -G mD NS' -G mD NS'", 'fail', 'Repeat 1 has Ga twice'],
  [2, 'Dha Ge Ti Ta Dha - Dha Ge Ti Ta Dha - Dha Ge Ti Ta', 'warning', 'Repeat 3 lacks Dha'],
  [6, `Dha Dhin Dhin Dha ${repeatPhrase('Ge Na Dha')} Dhin Dhin`, 'fail', 'ends on matra 2'],
  [15, 'D N S R G m P , S R G m P , R G m P D N', 'warning', 'Repeat 3 lacks Sa'],
  [1, 'SR Gm PD NS RG mP DN RG mP DN', 'fail', 'Repeat 3 lacks Sa'],
  [1, 'SR Gm PD RG mP DN SR Gm PD N', 'fail', 'Repeat 2 lacks Sa'],
  [7, 'P m G - - m G R - G R S', 'fail', 'The gaps are 2 and 1'],
  [3, 'S R G m P - - R G m P - G m P', 'fail', 'The gaps are 2 and 1'],
  [1, "D N S' N P - G m P m R - R G m R S", 'warning', 'Repeat 3 has'],
])('from matra %i, "%s" is %s: %s', (firstMatra, text, expectedTone, expectedText) => {
  const tihai = checkText(text, { firstMatra });
  expect(tihai.verdict.tone).toBe(expectedTone);
  expect(explainTihai(tihai)).toContain(expectedText);
});

test('a ginti tihai lands', () => {
  const tihai = checkText('12 34 5- 12 34 5- 12 34 5', { firstMatra: 9 });
  expect(tihai.verdict).toEqual({ tone: 'pass', label: 'Lands on sam' });
});

test.each([
  ['a late tihai whose lead-in ends on its first note', 7, 'D P G G R S G R S G R S', [9, 3, 0]],
  ['a phrase with a khali half', 5, `${repeatPhrase('DhaGe TiTa TaGe TiTa')} Dha`, [4, 4, 0]],
])('finds the start, P and G of %s', (_, firstMatra, text, expected) => {
  expect(readShape(checkText(text, { firstMatra, taalId: 'keherwa' }))).toEqual(expected);
});

describe('a run-on', () => {
  test('may have repeats that move', () => {
    const Taan = startOnMatra(9, "R'S' ND P- S'N DP m- ND Pm");
    expect(listBadges(buildParts({ Taan, Gat: GAT_LINE }))).toEqual(['Lands on sam', undefined]);
  });

  test("does not make the next part's late tihai land by borrowing a note", () => {
    const Gat = startOnMatra(9, 'G m P D N D P m G - R G m G R GS');
    const Taan = startOnMatra(9, 'ND Pm GS ND Pm GS ND Pm GS');
    expect(listBadges(buildParts({ Gat, Taan }))).toEqual([undefined, '0.5 matra late']);
  });
});

test.each([
  ['Add Dha on sam', buildComposition(repeatPhrase('TiTa KaTa GaDi GeNa', 'Dha -'))],
  [
    'Change Sa to komal Ni',
    buildComposition("S g m P - g m P S - m P n S'", { firstMatra: 4, raagId: 'bhimpalasi' }),
  ],
  [
    'Change Dha to Ga, and make both gaps 1',
    buildComposition("S R G m P N S' , S R D m P N S' , , S R G m P N S'", { firstMatra: 11 }),
  ],
  [
    'Put Ni back',
    buildParts(
      { Gat: startOnMatra(9, GAT_LINE), Taan: "Gm S'N DP -S' DP -S' ND P" },
      { landingMatra: 9 },
    ),
  ],
])('the first repair, "%s", makes the tihai green', (expectedTitle, composition) => {
  const [repair] = listRepairs(composition, listTihais(composition)[0]);
  expect(repair.title).toBe(expectedTitle);
  expect(listTihais(repair.composition)[0].verdict.tone).toBe('pass');
});

describe('after parts that use up the work allowed for a piece', () => {
  const { pickCount } = createTrials(1926);
  const createNoise = () =>
    chunkItems(
      Array.from({ length: 128 }, () => 'SR'[pickCount(0, 1)]),
      8,
    )
      .map((cell) => cell.join(''))
      .join(' ');
  const noiseParts = Array.from({ length: 16 }, (_, index) => [
    `Noise ${index}`,
    Array.from({ length: 4 }, createNoise),
  ]);
  const composition = buildParts({
    ...Object.fromEntries(noiseParts),
    Plain: [TEXTBOOK_TEXT, '', '', ''],
    Repetitive: [`${createNoise()} ${TEXTBOOK_TEXT}`, '', '', ''],
  });

  test('a plain tihai is still judged', () => {
    expect(listBadges(composition).at(-2)).toBe('Lands on sam');
  });

  test('a part that needs a long search is marked incomplete, with no verdict', () => {
    expect(analyzeComposition(composition).parts.at(-1)).toMatchObject({
      verdict: null,
      isComplete: false,
    });
  });

  test('a selection is read in full', () => {
    const range = { ...listParts(composition.sections).at(-1), layerIndex: 0 };
    expect(checkRange(composition, range).status).toBe('lands');
  });
});
