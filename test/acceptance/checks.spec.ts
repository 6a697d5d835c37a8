import { encodeComposition, FORMAT_VERSION } from '../../src/services/storage/compositionFormat';
import type { AppDriver } from '../support/appDriver';
import { buildComposition, buildSections } from '../support/compositions';
import { GAT_ENDING, PALTA, THREE_AGAINST_FOUR } from '../support/pieces';
import { expect, test } from '../support/browserTest';

/** Keys P 5, G 0.5 from matra 1 of the second avartan, and opens the checker. */
async function keyAndCheckTihai(app: AppDriver) {
  await app.createComposition();
  await app.tapButton('Add avartan');
  await app.getCell(17).click();
  await app.pressKeys('S R G m P /2 , S - R - G - m - P - , /1 S R G m P');
  await app.tapIds('checker-open');
}

async function expectChecker(app: AppDriver, expectedFields: Record<string, string>) {
  for (const [field, expected] of Object.entries(expectedFields)) {
    await expect(app.getById(`checker-${field}`)).toHaveText(expected);
  }
}

async function practiseToTarget(app: AppDriver) {
  await app.openComposition({ ...PALTA, sections: buildSections('SRG', PALTA.taalId) });
  await app.tapButton('Start practice');
  await app.tapButton('Clean loop', 3);
}

test('check 1: the empty library shows three mode buttons', async ({ app }) => {
  await app.launch();
  await expect(app.getText('No compositions yet')).toBeVisible();
  await expect(app.getButton(/(Expert|Palta|AI) Mode/)).toHaveCount(3);
});

test('check 2: a tihai with P 5 and G 0.5 passes', async ({ app }) => {
  await keyAndCheckTihai(app);
  await expectChecker(app, { p: '5', g: '0.5', verdict: 'Pass' });
  await expect(app.getText('3 × 5 + 2 × 0.5 = 16')).toBeVisible();
});

test('check 3: the same tihai with a gap of 1 fails, landing on matra 2', async ({ app }) => {
  await keyAndCheckTihai(app);
  await app.tapButton('Increase Gap');
  await expectChecker(app, { g: '1', landing: '2', verdict: 'Fail' });
  await expect(app.getText('1 matra past sam')).toBeVisible();
  await expect(app.getById('checker-repair').first()).toHaveAccessibleName(
    'Apply: Its last stroke is on sam: count it that way',
  );
});

test('check 4: seed SRG in Bilawal ascends through the raag', async ({ app }) => {
  await app.createComposition({ mode: 'palta', raagId: 'bilawal' });
  await app.getById('palta-seed').fill('SRG');
  await app.tapIds('palta-asc', 'palta-generate');
  await expect(app.getCell(3)).toHaveAccessibleName('Matra 3, Ga, Ma, Pa');
  await app.expectCells('SRG RGm GmP mPD PDN DNS , , , , , , , , , ,');
});

test('check 5: three clean loops go from 60 to 90 and are logged', async ({ app }) => {
  await practiseToTarget(app);
  await expect(app.getText('Target reached')).toBeVisible();
  await expect(app.getById('practice-tempo')).toHaveText('90');
  await expect
    .poll(() => app.readStoredRows('session:'))
    .toMatchObject([{ startBpm: 60, endBpm: 90, stepBpm: 10, loops: 3 }]);
});

test('check 6: Suggest is disabled offline', async ({ app, context }) => {
  await app.createComposition({ mode: 'ai' });
  await context.setOffline(true);
  await expect(app.getButton('Suggestions need a connection')).toBeDisabled();
});

test('check 7: suggestions from the server pass, and Use opens one in the editor', async ({
  app,
}) => {
  await app.createComposition({ mode: 'ai', raagId: 'yaman', taalId: 'jhaptaal' });
  await app.tapButton('Suggest');
  const cards = app.getById('suggestion');
  await expect(cards.getByText('Pass', { exact: true })).toHaveCount(3);
  const previewCells = cards.first().getByRole('img', { name: /^Matra/ });
  await expect(previewCells.first()).toBeVisible();
  const suggestedNotation = (await previewCells.allTextContents()).filter(Boolean).join(' ');

  await app.getButton('Use').first().click();
  await expect(app.getButton('Check: Lands on sam')).toBeVisible();
  await app.tapButton('Hide keypad');
  await app.expectCells(suggestedNotation);
  expect(await app.readStoredRows('comp:')).toMatchObject([
    { mode: 'expert', raagId: 'yaman', taalId: 'jhaptaal' },
  ]);
});

test('check 8: an exported file imports as a new piece with the same cells', async ({ app }) => {
  await app.openComposition(THREE_AGAINST_FOUR);
  const fileText = await app.exportFile('json');
  await app.tapIds('back');
  await app.importFile(fileText);
  await expect(app.getById('library-item')).toHaveCount(2);
  const [first, second] = await app.readStoredRows('comp:');
  expect(second.sections).toEqual(first.sections);
});

test('check 9: a newer file is refused', async ({ app }) => {
  await app.launch();
  await app.importFile(
    JSON.stringify({ ...encodeComposition(GAT_ENDING), version: FORMAT_VERSION + 1 }),
  );
  await expect(app.getText('Made with a newer version')).toBeVisible();
  expect(await app.readStoredRows('comp:')).toEqual([]);
});

test('check 10: deleting a composition removes its sessions', async ({ app }) => {
  await practiseToTarget(app);
  await app.tapButton('Done');
  await app.tapIds('back');
  expect(await app.readStoredRows('session:')).toHaveLength(1);
  await app.tapButton('Options for Morning riyaz');
  await app.tapButton('Delete', 2);
  await expect(app.getText('No compositions yet')).toBeVisible();
  expect(await app.readStoredRows('session:')).toEqual([]);
});

test('check 11: changing to rupak asks before removing cells beyond matra 7', async ({ app }) => {
  await app.openComposition(buildComposition('S R G m P D', { firstMatra: 11 }));
  await app.tapButton(/Section options/);
  await app.tapIds('taal-picker', 'taal-rupak');
  await expect(app.getText('Remove notes beyond matra 7?')).toBeVisible();
  await app.tapButton('Cancel');
  await app.expectCells('S R G m P D');
});

test('check 12: an edit is still there after three seconds and a restart', async ({
  app,
  page,
  context,
}) => {
  await app.createComposition();
  await app.pressKeys('S R G');
  await page.waitForTimeout(3000);
  // A second page, because unloading the first would itself trigger a save.
  const restarted = await context.newPage();
  await restarted.goto('/');
  await restarted.getByTestId('library-item').click();
  await expect(restarted.getByTestId('cell-0-3')).toHaveText('G');
});
