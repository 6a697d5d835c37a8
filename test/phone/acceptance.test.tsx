import { screen, within } from '@testing-library/react-native';
import { getNetworkStateAsync } from 'expo-network';
import { writeCompositionFile } from '../../src/services/storage/compositionFile';
import { FORMAT_VERSION } from '../../src/services/storage/compositionFormat';
import { buildComposition, buildSections, repeatPhrase } from '../support/compositions';
import { FIXED_CANDIDATE } from '../support/fakeServices';
import { PALTA, PHRASE_END_TEXT, THREE_AGAINST_FOUR } from '../support/pieces';
import * as app from './phoneDriver';
import { sharedFiles } from './standIns/expoSharing';

const COUNT_IN_AND_LOOP_MS = 8000;

beforeEach(app.installApp);

function expectChecker(expectedFields: Record<string, string>) {
  for (const [field, expected] of Object.entries(expectedFields)) {
    expect(screen.getByTestId(`checker-${field}`)).toHaveTextContent(expected);
  }
}

async function practiseThreeLoops() {
  await app.openComposition({ ...PALTA, sections: buildSections('SRG', PALTA.taalId) });
  await app.pressText('Start practice');
  for (let loop = 0; loop < 3; loop++) {
    await app.advanceTime(COUNT_IN_AND_LOOP_MS);
    await app.pressText('Clean loop');
  }
}

test('check 1: the empty library shows three mode buttons', async () => {
  expect(await screen.findByText('No compositions yet')).toBeOnTheScreen();
  expect(screen.getAllByRole('button', { name: /(Expert|Palta|AI) Mode/ })).toHaveLength(3);
});

test('check 2: a tihai keyed with P 5 and G 0.5 in the second avartan passes', async () => {
  await app.pressIds('mode-expert', 'create');
  await app.pressLabel('Add avartan');
  await app.pressIds('cell-0-17');
  await app.pressKeys('S R G m P /2 , S - R - G - m - P - , /1 S R G m P');
  await app.pressIds('checker-open');
  await app.advanceTime(2000);
  expectChecker({ p: '5', g: '0.5', verdict: 'Pass' });
  expect(await app.readStoredNotes()).toEqual([{ firstMatra: 17, text: PHRASE_END_TEXT }]);
});

test('check 3: the same tihai with a gap of 1 fails', async () => {
  await app.openComposition(buildComposition(PHRASE_END_TEXT, { firstMatra: 17 }));
  await app.pressIds('checker-open');
  await app.pressLabel('Increase Gap');
  await app.advanceTime(2000);
  expectChecker({ g: '1', landing: '2', verdict: 'Fail' });
  expect(await app.readStoredNotes()).toEqual([
    { firstMatra: 17, text: repeatPhrase('S R G m P', ',') },
  ]);
});

test('check 4: seed SRG in Bilawal ascends through the raag', async () => {
  await app.pressIds('mode-palta');
  await app.pickFromCatalog('raag', 'bilawal');
  await app.pressIds('create');
  app.typeText('palta-seed', 'SRG');
  await app.pressIds('palta-asc', 'palta-generate');
  expect(await screen.findByTestId('cell-0-3')).toHaveAccessibleName('Matra 3, Ga, Ma, Pa');
  expect(await app.readStoredNotes()).toEqual([
    { firstMatra: 1, text: "SRG RGm GmP mPD PDN DNS' , , , , , , , , , ," },
  ]);
});

test('check 5: three clean loops go from 60 to 90 and are logged', async () => {
  await practiseThreeLoops();
  expect(screen.getByText('Target reached')).toBeOnTheScreen();
  expect(await app.readStoredRows('session:')).toMatchObject([
    { startBpm: 60, endBpm: 90, stepBpm: 10, loops: 3 },
  ]);
});

test('check 6: Suggest is disabled offline', async () => {
  getNetworkStateAsync.mockResolvedValueOnce({ isConnected: false });
  await app.pressIds('mode-ai', 'create');
  expect(screen.getByRole('button', { name: 'Suggestions need a connection' })).toBeDisabled();
});

test('check 7: only passing suggestions are shown, and Use opens one in Expert Mode', async () => {
  // From matra 3 of jhaptaal the ninth note is on sam. From matra 4 it is a matra late.
  const candidates = [3, 4].map((startMatra) => ({ ...FIXED_CANDIDATE, startMatra }));
  globalThis.fetch = jest.fn(async () => ({ ok: true, json: async () => ({ candidates }) }));
  await app.pressIds('mode-ai');
  await app.pickFromCatalog('raag', 'yaman');
  await app.pickFromCatalog('taal', 'jhaptaal');
  await app.pressIds('create');
  await app.pressText('Suggest');
  expect(fetch).toHaveBeenCalledWith(`${app.SERVER_URL}/suggest`, expect.anything());
  expect(within(await screen.findByTestId('suggestion')).getByText('Pass')).toBeOnTheScreen();

  await app.pressText('Use');
  expect(await screen.findByTestId('cell-0-3')).toHaveTextContent('G');
  expect(await app.readStoredRows('comp:')).toMatchObject([
    { mode: 'expert', raagId: 'yaman', taalId: 'jhaptaal' },
  ]);
  expect(await app.readStoredNotes()).toEqual([{ firstMatra: 3, text: repeatPhrase('G R S') }]);
});

test('check 8: an exported file imports as a new piece with the same cells', async () => {
  await app.openComposition(THREE_AGAINST_FOUR);
  await app.pressIds('export-open', 'export-json');
  await app.pressLabel('Close');
  await app.pressIds('back');
  await app.importFile(sharedFiles.at(-1).content);
  const storedSections = (await app.readStoredCompositions()).map(({ sections }) => sections);
  expect(storedSections).toEqual([THREE_AGAINST_FOUR.sections, THREE_AGAINST_FOUR.sections]);
});

test('check 9: a newer file is refused', async () => {
  const file = JSON.parse(writeCompositionFile(PALTA));
  await app.importFile(JSON.stringify({ ...file, version: FORMAT_VERSION + 1 }));
  expect(await screen.findByText('Made with a newer version')).toBeOnTheScreen();
  expect(await app.readStoredRows('comp:')).toEqual([]);
});

test('check 10: deleting a composition removes its sessions', async () => {
  await practiseThreeLoops();
  await app.restartApp();
  expect(await app.readStoredRows('session:')).toHaveLength(1);
  await app.pressLabel(`Options for ${PALTA.title}`);
  await app.pressText('Delete');
  await app.pressText('Delete');
  expect(await screen.findByText('No compositions yet')).toBeOnTheScreen();
  expect(await app.readStoredRows('session:')).toEqual([]);
});

test('check 11: changing to rupak asks before removing cells beyond matra 7', async () => {
  await app.openComposition(buildComposition('S R G m P D', { firstMatra: 11 }));
  await app.pressLabel(/Section options/);
  await app.pickFromCatalog('taal', 'rupak');
  expect(screen.getByText(/beyond matra 7\?/)).toBeOnTheScreen();
  await app.advanceTime(2000);
  expect(await app.readStoredNotes()).toEqual([{ firstMatra: 11, text: 'S R G m P D' }]);
});

test('check 12: an edit is still there after three seconds and a restart', async () => {
  await app.pressIds('mode-expert', 'create', 'cell-0-9');
  await app.pressKeys('S R G');
  await app.advanceTime(3000);
  await app.restartApp();
  await app.pressIds('library-item');
  expect(await screen.findByTestId('cell-0-11')).toHaveTextContent('G');
  expect(await app.readStoredNotes()).toEqual([{ firstMatra: 9, text: 'S R G' }]);
});
