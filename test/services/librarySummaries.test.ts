import { formatDay } from '../../src/services/dates';
import { filterSummaries } from '../../src/services/library/search';
import { buildComposition, buildParts, buildSections } from '../support/compositions';
import { buildSession, startWith } from '../support/libraryHarness';
import { GAT_ENDING, LATE_TIHAI, PALTA, SURMALIKA, TEXTBOOK_TEXT } from '../support/pieces';

const failIndexWrites = (access, key) => access === 'write' && key.startsWith('index:');

function editIndexRows({ rows }, editText) {
  for (const [key, text] of rows) {
    if (key.startsWith('index:')) rows.set(key, editText(text));
  }
}

async function summarize(composition) {
  return (await startWith(composition)).listSummaries()[0];
}

beforeEach(() => jest.useFakeTimers());

describe('the index is rebuilt', () => {
  test('when it is corrupt', async () => {
    const app = await startWith(GAT_ENDING, PALTA);
    editIndexRows(app.storage, () => '{"summ');
    expect((await app.restart()).listSummaries()).toEqual(app.listSummaries());
  });

  test('a title after a cut write', async () => {
    const app = await startWith(GAT_ENDING);
    app.storage.shouldFail = failIndexWrites;
    await app.saveChanges(app.ids[0], { title: 'Renamed' });
    expect((await app.restart()).listTitles()).toEqual(['Renamed']);
  });

  test('a title far down the list, in the background', async () => {
    const app = await startWith(...Array(30).fill(GAT_ENDING));
    app.storage.shouldFail = failIndexWrites;
    await app.saveChanges(app.listSummaries().at(-1).id, { title: 'Renamed' });
    const restarted = await app.restart();
    await restarted.runBackgroundWork();
    expect(restarted.listTitles()[0]).toBe('Renamed');
  });

  test('a Best after a cut write', async () => {
    const app = await startWith(PALTA);
    app.storage.shouldFail = failIndexWrites;
    app.library.saveSession(buildSession(app.ids[0]));
    await app.writeQueue.flush();
    expect((await app.restart()).listSummaries()).toMatchObject([{ bestBpm: 80 }]);
  });

  test('a verdict made by an older checker', async () => {
    const app = await startWith(LATE_TIHAI);
    editIndexRows(app.storage, (text) =>
      text.replace(/"checkerVersion":\d+/, '"checkerVersion":1').replace('"fail"', '"pass"'),
    );
    expect((await app.restart()).listSummaries()).toMatchObject([{ verdict: { tone: 'fail' } }]);
  });
});

test('a launch with a current index writes nothing', async () => {
  const app = await (await startWith(PALTA, ...Array(20).fill(GAT_ENDING))).restart();
  const setItem = jest.spyOn(app.storage, 'setItem');
  await app.runBackgroundWork();
  expect(setItem).not.toHaveBeenCalled();
});

describe('a card', () => {
  test.each([
    ['skips leading blanks', buildComposition('GR S', { firstMatra: 9 }), ['G R', 'S']],
    ['reads the layer that starts first', buildComposition(['~ S', 'Dha Ge']), ['dha', 'ge']],
    ['leaves out ornaments', buildComposition('{R}(G)> S'), ['G', 'S']],
    [
      'stops at a whole matra',
      buildComposition('DhaTirakita '.repeat(3)),
      ['dha tirakita', 'dha tirakita'],
    ],
    ['is the seed of a palta', PALTA, ['S', 'R', 'G']],
  ])('has an opening that %s', async (_, composition, expected) => {
    expect((await summarize(composition)).opening).toEqual(expected);
  });

  test('counts the tihais that land', async () => {
    const lesson = buildParts({ 'Taan 1': TEXTBOOK_TEXT, 'Taan 2': `~ ${TEXTBOOK_TEXT}` });
    expect((await summarize(lesson)).verdict.label).toMatch(/^1 of 2 land/);
  });

  test('shows no failure for a piece with no tihai', async () => {
    expect((await summarize(buildComposition('S R G m P D N'))).verdict.tone).toBe('neutral');
  });
});

describe('search', () => {
  const PIECES = [
    GAT_ENDING,
    PALTA,
    SURMALIKA,
    buildComposition('S', { title: 'Bandish', taalId: 'ektaal' }),
    buildComposition('S', { title: 'Monsoon', raagId: 'desh', taalId: 'ektaal' }),
    buildComposition('S', { title: 'Routine', taalId: 'jhaptaal' }),
    buildComposition('', {
      title: 'Guruji’s mala',
      taalId: 'ektaal',
      sections: [...buildSections('S', 'ektaal'), ...buildSections('R', 'rupak')],
    }),
  ];

  test.each([
    ['class', 'all', ['Sargam for class 3']],
    ['tintal bhimpalas', 'tihai', ['Gat ending']],
    ['', 'palta', ['Morning riyaz']],
    ['Desh', 'all', ['Monsoon']],
    ['teen taal', 'tihai', ['Gat ending']],
    ["guruji's", 'all', ['Guruji’s mala']],
    ['rupak', 'all', ['Guruji’s mala']],
  ])('%j among %s finds %j', async (query, type, expected) => {
    const summaries = (await startWith(...PIECES)).listSummaries();
    expect(filterSummaries(summaries, query, type).map(({ title }) => title)).toEqual(expected);
  });
});

test.each([
  ['2027-01-08T23:59', 'Today'],
  ['2027-01-09T00:00', 'Yesterday'],
  ['2027-01-10T00:00', '8 Jan'],
  ['2028-01-01T00:00', '8 Jan 2027'],
])('at %s, an edit at noon on 8 January 2027 is dated "%s"', (now, expected) => {
  expect(formatDay(new Date('2027-01-08T12:00').toISOString(), Date.parse(now))).toBe(expected);
});
