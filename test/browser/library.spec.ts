import { readFile } from 'node:fs/promises';
import { writeCompositionFile } from '../../src/services/storage/compositionFile';
import { buildStorageRows } from '../support/appDriver';
import { GAT_ENDING, LATE_TIHAI, PALTA, SURMALIKA } from '../support/pieces';
import { expect, test } from '../support/browserTest';

const ROWS = buildStorageRows([GAT_ENDING, SURMALIKA, PALTA, LATE_TIHAI]);
const DAMAGED_TEXT = '{"version":2,"title":"Evening class","sec';

async function readDownload(page, startDownload: () => Promise<void>): Promise<string> {
  const [download] = await Promise.all([page.waitForEvent('download'), startDownload()]);
  return readFile(await download.path(), 'utf8');
}

/** Returns a function that makes writes succeed again. */
async function failWrites(page) {
  const originalSetItem = await page.evaluateHandle(() => Storage.prototype.setItem);
  await page.evaluate(() => {
    Storage.prototype.setItem = () => {
      throw new Error('Storage is full');
    };
  });
  return () =>
    page.evaluate((setItem) => void (Storage.prototype.setItem = setItem), originalSetItem);
}

test('items show their raag, taal, opening notes, verdict and last edit', async ({ app }) => {
  await app.launch(ROWS);
  await expect(app.getById('library-item')).toHaveText([
    /Tihai · Bhimpalasi · TeentaalnS\s+gm\s+Pn.*Lands on samToday/,
    /In raagYesterday/,
    /Palta · Bilawal · DadraS\s+R\s+G/,
    /1 matra late/,
  ]);
});

test('search and the type filter combine', async ({ app }) => {
  await app.launch(ROWS);
  await app.getTextbox('Search').fill('bhimpalas');
  await app.getRadio('Surmalika').click();
  await expect(app.getById('library-item')).toHaveText([/Sargam for class 3/]);
});

test('a swipe offers Duplicate', async ({ app }) => {
  await app.launch(buildStorageRows([GAT_ENDING]));
  const { y } = await app.findCenter(app.getById('library-item'));
  await app.dragFingers([
    [
      { x: 300, y },
      { x: 60, y },
    ],
  ]);
  await app.tapButton('Duplicate');
  await expect(app.getText('Gat ending copy')).toBeVisible();
});

test('a duplicate made far down the list is brought into view', async ({ app, page }) => {
  await app.launch(buildStorageRows([...Array(8).fill(GAT_ENDING), PALTA]));
  await app.getById('library-item').first().hover();
  await page.mouse.wheel(0, 2000);
  await app.tapButton('Options for Morning riyaz');
  await app.tapButton('Duplicate');
  await expect(app.getText('Morning riyaz copy')).toBeInViewport();
});

test('an import that the search would hide is brought into view', async ({ app }) => {
  await app.launch(buildStorageRows([PALTA]));
  await app.getTextbox('Search').fill('riyaz');
  await app.importFile(writeCompositionFile(GAT_ENDING));
  await expect(app.getText('Gat ending')).toBeInViewport();
});

test('an import that cannot be stored is not announced as added', async ({ app, page }) => {
  await app.launch();
  await failWrites(page);
  await app.importFile(writeCompositionFile(GAT_ENDING));
  await expect(app.getText('nothing was added')).toBeVisible();
  await expect(app.getText('Added to your library')).toHaveCount(0);
});

test('"Today" becomes "Yesterday" while the list stays open', async ({ app, page }) => {
  await page.clock.install();
  await app.launch(buildStorageRows([GAT_ENDING]));
  await expect(app.getById('library-item')).toContainText('Today');
  await page.clock.fastForward('24:00:00');
  await expect(app.getById('library-item')).toContainText('Yesterday');
});

test('a damaged record is named, shared as it is and deleted', async ({ app, page }) => {
  await app.launch({ ...ROWS, 'comp:damaged': DAMAGED_TEXT });
  await app.tapButton('Review');
  expect(await readDownload(page, () => app.tapButton('Share Evening class'))).toBe(DAMAGED_TEXT);
  await app.tapButton('Delete Evening class');
  await app.tapButton('Delete');
  await expect(app.getText('damaged composition')).toHaveCount(0);
  await expect(app.getById('library-item')).toHaveCount(4);
});

test('a backup restores the library on an empty device', async ({ app, page }) => {
  await app.launch(ROWS);
  const backupText = await readDownload(page, () => app.tapIds('settings-open', 'backup'));
  await expect(app.getText('Last backup: Today')).toBeVisible();
  await page.evaluate(() => localStorage.clear());
  await page.reload();
  await app.importFile(backupText);
  await expect(app.getText('Restored 4 compositions.')).toBeVisible();
  await expect(app.getById('library-item')).toHaveText([/Gat/, /Sargam/, /riyaz/, /Late/]);
});

test('a new title is listed on going back', async ({ app }) => {
  await app.createComposition();
  await app.tapButton(/Edit details/);
  await app.getTextbox('Title').fill('Evening class');
  await app.tapButton('Close');
  await app.tapIds('back');
  await expect(app.getById('library-item')).toContainText('Evening class');
});

test('a failed save is shown until a retry stores the edit', async ({ app, page }) => {
  await app.createComposition();
  const restoreWrites = await failWrites(page);
  await app.pressKeys('P');
  await app.tapButton('Save');
  await expect(app.getText('Couldn’t save')).toBeVisible();
  await restoreWrites();
  await expect(app.getText('Couldn’t save')).toBeHidden();
  expect((await app.readStoredRows('comp:'))[0].sections[0].layers[0][0]).toBe('P');
});

test('the picker lists the current raag first', async ({ app, page }) => {
  await app.launch();
  await app.tapIds('mode-expert', 'raag-picker');
  await expect(
    page
      .getByRole('dialog')
      .getByTestId(/^raag-/)
      .first(),
  ).toContainText('Bilawal thaat');
});

test('a tempo outside the laya shows a hint', async ({ app }) => {
  await app.launch(buildStorageRows([], { defaultTempoBpm: 200 }));
  await app.tapIds('mode-expert');
  await app.tapButton('Increase Tempo');
  await expect(app.getText('Madhya laya is usually 80–200 BPM. You can keep 201.')).toBeVisible();
});

test('turning AI Mode off hides it, also after a restart', async ({ app, page }) => {
  await app.launch();
  await app.tapButton('Settings');
  await app.getSwitch('AI Mode').click();
  await page.reload();
  await expect(app.getButton(/ Mode/)).toHaveText([/Expert/, /Palta/]);
});
