import { describeSum, formatHeadline, lineUpRepeats, listFindings } from '../../src/music/tihai';
import { buildSections, repeatPhrase } from '../support/compositions';
import { FARMAISHI_TEXT, PHRASE_END_TEXT, TEXTBOOK_TEXT } from '../support/pieces';
import { checkText, explainTihai, readShape } from '../support/tihais';

const THEKA = 'Dha Dhin Dhin Dha Dha Dhin Dhin Dha Dha Tin Tin Ta Ta Dhin Dhin Dha';
const KAIDA = 'DhaGe TeTe DhaGe TunNa TaKe TeTe DhaGe DhinNa ';
const THREE_DHAS = 'TiRa KiTa Dha Dha Dha';
const KAMALI_TEXT = repeatPhrase(
  `${'DhaGe TeTe TaGe TeTe KreDha TeTe KaTa '.repeat(2)} ${repeatPhrase('GeNa Tun Dha Dha Dha')}`,
  '- '.repeat(13),
);

describe('verdict', () => {
  test.each([
    [4, 'G R S G R S G R S , , , , P', 'fail', 'The tihai ends on matra 12'],
    [6, 'G R S , G R S , , G R S', 'fail', 'The gaps are 1 and 2'],
    [16, `${THREE_DHAS} - ${THREE_DHAS} - - ${THREE_DHAS}`, 'fail', 'The gaps are 1 and 2'],
    [1, 'S R G m P , S R G P , S R G m P', 'fail', 'Repeat 2 lacks Ma'],
    [1, 'S R G m P , S R G G m P , S R G m P', 'fail', 'Repeat 2 has Ga twice'],
    [9, 'Dha Tirakita Dha Dha Ka Dha Dha Tirakita Dha', 'warning', 'Repeat 2 has Ka'],
    [12, 'R S R G R S', 'warning', 'Repeat 2 has Ga'],
    [9, 'SR Gm P- SR G- P- SR Gm P-', 'warning', 'Repeat 2 lacks Ma on matra 13.5'],
    [8, 'G R S G R S G R S', 'warning', 'No stroke falls on sam'],
    [6, 'G R S G R S G R S G R S', 'warning', 'The phrase is played four times'],
    [9, 'G R S G R S G R S - G m P D N D P', 'pass', 'all three repeats match'],
    [9, 'G R S G R S G R S G m P D', 'pass', 'all three repeats match'],
    [5, 'S R G m S R G m S R G m P', 'pass', 'all three repeats match'],
    [7, repeatPhrase('Dha Tirakita Dha', 'Na'), 'pass', 'all three repeats match'],
    [13, 'Dha - Dha - Dha', 'pass', 'all three repeats match'],
    [9, 'P m G m G R G R S', 'pass', 'a step lower each time'],
    [7, 'S R G - G m P - P D N', 'pass', '2 steps higher each time'],
    [9, "G' R' S' G R S .G .R .S", 'pass', 'an octave lower each time'],
    [6, 'S R G m P R G m P G m P', 'pass', 'Gopuchha: 5, 4, 3'],
    [6, 'G R S m G R S P m G R S', 'pass', 'Srotovaha: 3, 4, 5'],
    [4, 'S R G - S R G m - S R G m P', 'pass', 'Srotovaha: 3, 4, 5'],
    [4, 'Kat TeTe TeTe TeTe Dha - Kat TeTe TeTe Dha - Kat TeTe Dha', 'pass', 'Gopuchha: 5, 4, 3'],
    [1, `${THEKA} ${repeatPhrase('TiRa KiTa TaKa Ta Dha', '-')} Dhin Dhin Dha`, 'pass', 'match'],
    [2, `${TEXTBOOK_TEXT} D N D P m G`, 'fail', 'The tihai ends on matra 2'],
    [12, 'TeTe Kat TeTe Kat TeTe Kat Dha', 'fail', 'The tihai ends on matra 2'],
    [1, KAIDA.repeat(4) + repeatPhrase('DhaGe TeTe DhaGe TunNa Dha', '-'), 'pass', 'match'],
    [6, 'Dha TeTe Dha Na Dha TeTe Dha Na Na Dha TeTe Dha', 'fail', 'The gaps are 1 and 2'],
    [
      16,
      `${repeatPhrase('TeTe Dha')} - TeTe Dha TeTe Dha - ${repeatPhrase('TeTe Dha')}`,
      'warning',
      'Repeat 2 lacks',
    ],
    [16, 'GRSGRSGR S,,,,,,,', 'fail', 'P ≥ 1'],
  ])('from matra %i, "%s" is %s: %s', (firstMatra, text, expectedTone, expectedText) => {
    const tihai = checkText(text, { firstMatra });
    expect(tihai.verdict.tone).toBe(expectedTone);
    expect(explainTihai(tihai)).toContain(expectedText);
  });

  test.each([
    ['the theka twice', 1, `${THEKA} ${THEKA} Dha`],
    [
      'a variant of the theka three times',
      1,
      `${repeatPhrase(THEKA.replace('Ta Ta', 'Tun Kat'))} Dha`,
    ],
    ["a kaida's theme twice", 1, `${KAIDA.repeat(2)} Dha`],
    ['a line of a gat three times', 1, `${repeatPhrase('G m P D N D P m G - R G m G R S')} G`],
    ['a scale', 9, "R' S' N D P m G R S"],
    ['a palta', 12, "SRG RGm GmP mPD PDN DNS'"],
    ['a palta of three groups', 16, "S R G m P D R G m P D N G m P D N S'"],
    ['a phrase played twice', 10, 'm G R S m G R S'],
    ['a gat with three equal notes to sam', 12, 'P m G R R R S R G m'],
    ['a taan that begins a figure a third time', 9, "PD NS' ND PD NS' ND PD NR' S'N Pm GP GR S"],
  ])('%s is not a tihai', (_, firstMatra, text) => {
    expect(checkText(text, { firstMatra })).toBeUndefined();
  });

  test.each([
    [TEXTBOOK_TEXT, {}, 'Lands on sam'],
    [PHRASE_END_TEXT, {}, 'Ends at sam'],
    [TEXTBOOK_TEXT, { firstMatra: 2 }, '1 matra past sam'],
    [TEXTBOOK_TEXT, { firstMatra: 15 }, '2 matras before sam'],
    [TEXTBOOK_TEXT, { landingRule: 'phraseEnd' }, '1 matra past sam'],
    [TEXTBOOK_TEXT, { firstMatra: 9, landingMatra: 9 }, 'Lands on matra 9'],
    ['G R - G R - G R', { taalId: 'rupak' }, 'Lands on sam'],
    ['SRGmP --SRG mP--S RGmP-', { firstMatra: 14 }, '3/5 matra past sam'],
    [',SRGmPD NSRGmPD NSRGmPD N', { firstMatra: 14 }, 'Lands on sam'],
  ])('the headline of "%s" with %j is "%s"', (text, overrides, expected) => {
    expect(formatHeadline(checkText(text, overrides))).toBe(expected);
  });

  test('judges the landing in the taal where it falls', () => {
    const sections = [
      ...buildSections('G R - G R - G', 'rupak'),
      ...buildSections('R', 'jhaptaal'),
    ];
    expect(checkText('', { sections }).status).toBe('lands');
  });

  test('never lands on a matra that the taal does not have', () => {
    expect(checkText('G R - G R - G R', { taalId: 'rupak', landingMatra: 8 }).status).toBe(
      'misses',
    );
  });

  test.each([
    ['ornaments', '{m}G R S G (R) S G R> S'],
    ['spellings of one stroke', 'Dha Ge Na Dha Ghe Na Dha Ge Na'],
    ['a compound spelt out', 'Ta Tirakita Dha Ta TiRaKiTa Dha Ta Tirakita Dha'],
  ])('%s cannot make repeats differ', (_, text) => {
    expect(checkText(text, { firstMatra: 9 }).status).toBe('lands');
  });

  test('counts steps along an aroha that omits swaras', () => {
    const tihai = checkText('.n S g - S g m - g m P', { raagId: 'bhimpalasi' });
    expect(tihai.variation).toEqual({ kind: 'step', count: 1 });
  });
});

describe('reading', () => {
  test.each([
    ['a gap of rests', TEXTBOOK_TEXT, [0, 5, 1]],
    ['a repeat that starts mid-matra', PHRASE_END_TEXT, [0, 5, 0.5]],
    ['no gap', 'GR SG RS GR S', [0, 1.5, 0]],
    ['a lead-in', `S'N DP mG ${repeatPhrase('Gm P', '-')}`, [3, 2, 1]],
    ['blanks inside the phrase', repeatPhrase('Dha ~ Ge Na', '~'), [0, 4, 1]],
    ['bols in the gap', repeatPhrase('TiRaKiTa Tun Dha', 'GeNa'), [0, 3, 1]],
    ['a bol in only one gap', 'KaTe Dha- -Ka TeDha Ge- KaTe Dha', [0, 1.5, 1]],
    ['an added landing stroke', `${repeatPhrase('KaTa GaDi GeNa')} Dha`, [0, 3, 0]],
    ['a nested tihai', repeatPhrase(repeatPhrase('TeTe Dha'), '-'), [0, 6, 1]],
    ['a one-stroke phrase', 'Dha - Dha - Dha', [0, 1, 1]],
  ])('finds the start, P and G with %s', (_, text, expected) => {
    expect(readShape(checkText(text))).toEqual(expected);
  });

  test.each([
    [TEXTBOOK_TEXT, 1, '3 × 5 + 2 × 1 = 17: 16 matras, then the stroke on sam'],
    [PHRASE_END_TEXT, 1, '3 × 5 + 2 × 0.5 = 16: it ends at sam'],
    ['Dha - Dha - Dha', 13, '3 × 1 + 2 × 1 = 5: 4 matras, then the stroke on sam'],
    ["Gm DN S'- Gm NS' -G mD NS'", 9, '3 × 2.5 + 2 × 0.5 = 8.5, less the missing 0.5'],
    ['G R S , G R S , , G R S', 6, '3 × 3 + 2 × 1 = 11, plus 1 in the second gap'],
  ])('the sum of "%s" from matra %i is %s', (text, firstMatra, expected) => {
    const { equation, remark } = describeSum(checkText(text, { firstMatra }));
    expect(equation + remark).toBe(expected);
  });

  test.each([
    ['bedam', repeatPhrase('G R S')],
    ['damdar', TEXTBOOK_TEXT],
    ['damdar', repeatPhrase('SR Gm P-')],
    ['chakradar', `~ ${FARMAISHI_TEXT}`],
    ['farmaishi', FARMAISHI_TEXT],
    ['kamali', KAMALI_TEXT],
  ])('names a %s', (expected, text) => {
    expect(checkText(text).form).toBe(expected);
  });
});

describe('slips', () => {
  test.each([
    ['S R G m P , S R D m P , S R G m P', 'Repeat 2 has Dha on matra 9, in place of Ga.'],
    ['N R G m P , S R G m P , S R G m P', 'Repeat 1 has Ni on sam, in place of Sa.'],
    ['P D N R G m P , S R G m P , S R G m P', 'Repeat 1 has Ni on matra 3, in place of Sa.'],
    ['S R G m P , S R G m P , N R G m P', 'Repeat 3 has Ni on matra 13, in place of Sa.'],
    ['S R G m P , S R G m P , S R G m D', 'Repeat 3 has Dha on sam, in place of Pa.'],
    ['R G m P , S R G m P , S R G m P', 'Repeat 1 lacks Sa on sam.'],
    ['S R G m , S R G m P , S R G m P', 'Repeat 1 lacks Pa on matra 5.'],
    ['S R G m P , S R G m P , S R G m', 'Repeat 3 lacks Pa on sam.'],
    ['S R G m P , S S R G m P , S R G m P', 'Repeat 2 has Sa twice, at matra 7.'],
    ['S R G m P , S R - G m P , S R G m P', 'Repeat 2 waits 1 matra longer at matra 9.'],
    [
      'S G m P , S R G m P , S R G D P',
      'Repeat 1 lacks Re on matra 2. Repeat 3 has Dha on matra 15, in place of Ma.',
    ],
    ["S' N D P - N D G m - D P m G", 'Repeat 2 has Ga on matra 8, in place of Pa.'],
  ])('in "%s": %s', (text, expected) => {
    expect(explainTihai(checkText(text))).toBe(expected);
  });

  test('a wrong stroke is not hidden behind a clean inner tihai', () => {
    expect(checkText(FARMAISHI_TEXT.replace('KreDha', 'KreDhin')).status).toBe('repeatsDiffer');
  });

  test('a finding addresses the exact slot', () => {
    const [{ address }] = listFindings(checkText('SR Gm P- SR G- P- SR Gm P-', { firstMatra: 9 }));
    expect(address).toEqual({ layerIndex: 0, matraIndex: 12, unitIndex: 1 });
  });

  test.each([
    ['S R G P , S G P , S R G P', ['S R G P ,', 'S [R] G P ,', 'S R G P _']],
    ['S R G P S R R G P S R G P', ['S _ R G P', 'S R! R G P', 'S _ R G P']],
    ['G R S - G R S - - G R S', ['G R S - _', 'G R S - -!', 'G R S _ _']],
    ['S R G m P R G m P G m P', ['S R G m P', '_ R G m P', '_ _ G m P']],
  ])('the lineup of "%s" shows the difference in place', (text, expectedRows) => {
    const formatCell = ({ unit: { value }, state }) =>
      ({ agrees: value, differs: `${value}!`, missing: `[${value}]` })[state];
    const { columns } = lineUpRepeats(checkText(text));
    const rows = [0, 1, 2].map((row) =>
      columns.map((column) => (column[row] ? formatCell(column[row]) : '_')).join(' '),
    );
    expect(rows).toEqual(expectedRows);
  });
});
