import { setPartAim } from '../../src/music/edits';
import { listReadings, measureSpans, TICKS_PER_MATRA } from '../../src/music/model';
import {
  changeOptions,
  changeWayGaps,
  createBuildRequest,
  createEmptyWay,
  formatPhraseAndGap,
  listPhraseFits,
  offerWays,
} from '../../src/music/tihai';
import { openDraft, parsePhrase, runBuilder, solveDraft } from '../support/builderHarness';
import {
  buildComposition,
  buildParts,
  buildSections,
  repeatPhrase,
  unwrapResult,
} from '../support/compositions';
import { FARMAISHI_TEXT, PHRASE_END_TEXT, TEXTBOOK_TEXT } from '../support/pieces';

const BLANK = buildComposition('');
const TAAN_TEXT = "S- .NR GM PM GM DN S'- N-";
const GRS = parsePhrase('G R S');

const removeBlanks = (text) => text.replaceAll('~ ', '');
const getStartMatra = (way) => way.startTick / TICKS_PER_MATRA + 1;

function getRefusalReason(composition, options) {
  const request = createBuildRequest(composition, openDraft(composition, options).options);
  return offerWays(unwrapResult(request), null).reason;
}

const GAT_AND_TAAN = buildParts(
  { Gat: `${'~ '.repeat(8)}N D P M G R .N R G - G R G M P D`, Taan: 'GM DN DP MG RG MP MG RS' },
  { raagId: 'yaman' },
);

describe('ways to land', () => {
  test('the first way for a three-matra phrase is a bedam from khali', () => {
    expect(runBuilder(BLANK, { phrase: GRS }).text).toBe('~ ~ ~ ~ ~ ~ ~ ~ G R S G R S G R S');
  });

  test('a way from the cursor comes first', () => {
    expect(getStartMatra(runBuilder(BLANK, { phrase: GRS, matra: 7 }).way)).toBe(7);
  });

  test('a half-matra gap is written in the smallest divisions', () => {
    const draft = openDraft(BLANK, { phrase: parsePhrase('S R G m P'), gapStyle: 'silent' });
    const chosenWay = changeWayGaps(solveDraft(BLANK, draft).way, {
      gapTicks: TICKS_PER_MATRA / 2,
    });
    expect(solveDraft(BLANK, { ...draft, chosenWay }).text).toBe(PHRASE_END_TEXT);
  });

  test('a rhythm whose last stroke cannot fall on a beat is offered by phrase end', () => {
    const { ways, tihai } = runBuilder(BLANK, { phrase: parsePhrase('SRGm PDN') });
    expect(new Set(ways.map(({ rule }) => rule))).toEqual(new Set(['phraseEnd']));
    expect(tihai.landing).toMatchObject({ rule: 'phraseEnd', missTicks: 0 });
  });

  test('a phrase under one matra holds its last note to P 1', () => {
    expect(runBuilder(BLANK, { phrase: parsePhrase('GRS,') }).tihai).toMatchObject({
      phraseTicks: TICKS_PER_MATRA,
      verdict: { tone: 'pass' },
    });
  });

  test.each(['SRGmP DP,,,', 'SRGmPDN DPm,,,,'])('%s keeps its division and lands', (text) => {
    const { way, tihai } = runBuilder(BLANK, { phrase: parsePhrase(text) });
    expect([way.division, tihai.verdict.tone]).toEqual([null, 'pass']);
  });

  test('an aim that the taal lacks is given as the reason', () => {
    const composition = buildComposition('', { taalId: 'dadra' });
    expect(getRefusalReason(composition, { phrase: GRS, aim: 9 })).toBe('Dadra has no matra 9.');
  });

  test('a phrase too long for the piece is given that reason', () => {
    expect(getRefusalReason(BLANK, { phrase: parsePhrase('SRGm PDN '.repeat(350)) })).toMatch(
      /2048 matras/,
    );
  });

  test.each([
    ['G R S', ['farmaishi', 'chakradar']],
    ['GaDiGaNe DhaDha Dha,', ['kamali', 'farmaishi', 'chakradar']],
  ])('the chakradar ways of %s are listed as %j', (text, expectedForms) => {
    const { ways } = runBuilder(BLANK, { phrase: parsePhrase(text), isChakradar: true });
    expect([...new Set(ways.map(({ form }) => form))]).toEqual(expectedForms);
  });
});

describe('moving repeats', () => {
  const YAMAN = buildComposition('', { raagId: 'yaman' });

  test.each([
    ['stepUp', '{R}G (M) P>', '{R}G (M) P> {G}M (P) D> {M}P (D) N>'],
    ['stepDown', 'G R S', 'G R S R S .N S .N .D'],
    ['octaveUp', '{R}G R S', "{.R}.G .R .S {R}G R S {R'}G' R' S'"],
    ['octaveDown', "G' R' (S')", "G' R' (S') G R (S) .G .R (.S)"],
  ])('%s moves %s with its ornaments', (movement, phraseText, expected) => {
    const { text } = runBuilder(YAMAN, { phrase: parsePhrase(phraseText), movement });
    expect(removeBlanks(text)).toBe(expected);
  });

  test.each([
    ['octaveUp', "D N S'", /must stay within one/],
    ['stepUp', "P' D' N'", /out of the three octaves/],
    ['stepDown', 'P m G', /Yaman has no Ma/],
  ])('%s is refused for %s with the true reason', (movement, text, expected) => {
    expect(getRefusalReason(YAMAN, { phrase: parsePhrase(text), movement })).toMatch(expected);
  });
});

describe('finishing a part', () => {
  const LESSON = buildParts(
    { Gat: '~ ~ ~ ~ ~ ~ ~ ~ N DD P M G R .N R G - G R G M P M', 'Taan 1': TAAN_TEXT, 'Taan 2': '' },
    { raagId: 'yaman' },
  );

  test('the tihai follows the notes', () => {
    const options = { partIndex: 1, phrase: parsePhrase("R'S' ND P,"), movement: 'stepDown' };
    expect(runBuilder(LESSON, options).text).toBe(`${TAAN_TEXT} R'S' ND P S'N DP M ND PM G`);
  });

  test('the proposed phrase is the last notes, and starts straight after them', () => {
    const composition = buildComposition(".NR GM DN S'N DP MG RS DN S'N DP MG RS .NR GM PM GR");
    const { way } = runBuilder(composition);
    expect(getStartMatra(way)).toBe(17);
    expect('NDPMGRSNRGMPMGR').toMatch(
      new RegExp(`${way.phrase.map(({ unit }) => unit.value).join('')}$`),
    );
  });

  test('a proposed phrase still starts straight after the notes when the aim changes', () => {
    const { way, tihai } = runBuilder(GAT_AND_TAAN, { partIndex: 1, aim: 'mukhda' });
    expect(getStartMatra(way)).toBe(9);
    expect(tihai.verdict.tone).toBe('pass');
  });

  test('a keyed phrase is written as keyed, even if it cannot start straight after the notes', () => {
    const phrase = parsePhrase('PM GR S,');
    const { way } = runBuilder(GAT_AND_TAAN, { partIndex: 1, aim: 'mukhda', phrase });
    expect(way.phrase).toEqual(phrase);
  });

  test('a taan that ends in three equal notes is finished, not replaced', () => {
    const { text } = runBuilder(buildComposition("S R G m P D N S' S' S'"));
    expect(text).toMatch(/^S R G m P D N S' S' S' \S/);
  });

  test('a selection is the phrase, and stays where it is', () => {
    const composition = buildComposition('S R G m P m G R');
    const selection = { layerIndex: 0, startIndex: 2, endIndex: 5 };
    expect(runBuilder(composition, { selection }).text).toBe('S R G m P m G R G m P G m P G m P');
  });

  test('no way makes the last notes a fourth repeat', () => {
    const { ways } = runBuilder(buildComposition("S' N D P m G R S"), { phrase: GRS });
    expect(
      ways.filter((way) => getStartMatra(way) === 9 && !way.division && !way.addedCount),
    ).toEqual([]);
  });

  test('a tihai aimed at the mukhda ends just before it', () => {
    const { text } = runBuilder(setPartAim(LESSON, 2, 'mukhda'), {
      partIndex: 2,
      phrase: parsePhrase('PM GR'),
    });
    expect(text).toBe('PM GR - PM GR - PM GR');
  });

  test('a tihai that opens the piece keeps landing where the mukhda was', () => {
    const composition = buildComposition('', { startMatra: 9 });
    const { tihai } = runBuilder(composition, { phrase: GRS, aim: 'mukhda' });
    expect(tihai).toMatchObject({ aimMatra: 9, verdict: { tone: 'pass' } });
  });
});

describe('reopening a tihai', () => {
  test.each([
    ['silent gaps', TEXTBOOK_TEXT],
    ['a chakradar', FARMAISHI_TEXT],
    ['an added landing stroke', '~ ~ ~ ~ ~ ~ ~ P m G P m G P m G S'],
    ['bols in the gap', repeatPhrase('DheRe Kat Ge Dha', 'KaTa Tin')],
  ])('with %s rebuilds the same notes', (_, text) => {
    expect(runBuilder(buildComposition(text)).text).toBe(text);
  });

  test('an added landing stroke survives a new phrase', () => {
    const composition = buildComposition('P m G P m G P m G S', { firstMatra: 8 });
    expect(removeBlanks(runBuilder(composition, { phrase: parsePhrase('m G R') }).text)).toBe(
      'm G R m G R m G R S',
    );
  });

  test("switching to Tihai and back keeps a chakradar's opening", () => {
    const plain = openDraft(buildComposition(FARMAISHI_TEXT), { isChakradar: false });
    const { options } = changeOptions(plain, { isChakradar: true });
    expect(measureSpans(options.opening)).toBe(12 * TICKS_PER_MATRA);
  });

  test('writing it unchanged holds no landing rule', () => {
    const { built } = runBuilder(buildComposition(PHRASE_END_TEXT));
    expect(listReadings(built.composition.sections)).toMatchObject([
      { landingRule: null, shape: { source: 'builder', phraseTicks: 5 * TICKS_PER_MATRA } },
    ]);
  });

  test('changing the gap of one that passes by phrase end holds it to that rule', () => {
    const composition = buildComposition(PHRASE_END_TEXT);
    const draft = openDraft(composition);
    const chosenWay = changeWayGaps(draft.chosenWay, { gapTicks: TICKS_PER_MATRA });
    expect(solveDraft(composition, { ...draft, chosenWay }).tihai.landing).toMatchObject({
      rule: 'phraseEnd',
      missTicks: TICKS_PER_MATRA,
    });
  });
});

describe('a chosen start', () => {
  test('survives a change of phrase, and the gap makes it land', () => {
    const draft = openDraft(BLANK, { phrase: GRS });
    const chosenWay = solveDraft(BLANK, draft).ways.find((way) => getStartMatra(way) === 5);
    const edited = changeOptions({ ...draft, chosenWay }, { phrase: parsePhrase('Pm GR GR S') });
    const { way, tihai } = solveDraft(BLANK, edited);
    expect([getStartMatra(way), tihai.verdict.tone]).toEqual([5, 'pass']);
  });

  test.each([
    [1, ['P 3 · G 0', 'P 2 · G 1.5', 'P 8 · G 0.5', 'P 7 · G 2']],
    [2, ['P 2.5 · G 0.5', 'P 7.5 · G 1', 'P 6.5 · G 2.5', 'P 5.5 · G 4']],
  ])('lists what fits from matra 9 at %i to a matra', (division, expected) => {
    const target = { sections: buildSections(''), landingMatra: 1, rule: 'lastStroke' };
    const fits = listPhraseFits(target, 8 * TICKS_PER_MATRA, TICKS_PER_MATRA / division);
    expect(fits.slice(0, 4).map(formatPhraseAndGap)).toEqual(expected);
  });

  test.each([1, 3, 5, 7])('every fit at %i to a matra is written as it was listed', (division) => {
    const composition = buildComposition('', { taalId: 'rupak' });
    const draft = openDraft(composition, { matra: 4 });
    const request = unwrapResult(createBuildRequest(composition, draft.options));
    const ticks = TICKS_PER_MATRA / division;
    const fits = listPhraseFits(request.target, request.cursorTick, ticks);
    const written = fits.map(({ phraseTicks, gapTicks }) => {
      const phrase = Array.from({ length: phraseTicks / ticks }, () => ({
        unit: GRS[0].unit,
        ticks,
      }));
      const chosenWay = { ...createEmptyWay(request), gapTicks };
      return solveDraft(composition, changeOptions({ ...draft, chosenWay }, { phrase })).way;
    });
    expect(written.length).toBeGreaterThan(0);
    expect(written).toMatchObject(
      fits.map(({ gapTicks }) => ({ gapTicks, startTick: 3 * TICKS_PER_MATRA })),
    );
  });
});
