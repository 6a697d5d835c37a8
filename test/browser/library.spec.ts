import { buildStorageRows } from '../support/appDriver';
import { GAT_ENDING, LATE_TIHAI, PALTA, SURMALIKA } from '../support/pieces';
import { expect, test } from '../support/browserTest';

const ROWS = buildStorageRows([GAT_ENDING, SURMALIKA, PALTA, LATE_TIHAI]);

test('items show their raag, taal, verdict and last edit', async ({ app }) => {
  await app.launch(ROWS);
  await expect(app.getById('library-item')).toHaveText([
    /Tihai · Bhimpalasi · Teentaal.*Lands on samToday/,
    /In raagYesterday/,
    /Palta/,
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

test('a damaged record is reported and the rest are listed', async ({ app }) => {
  await app.launch({ ...ROWS, 'comp:damaged': '{"tit' });
  await expect(app.getText('1 damaged composition')).toBeVisible();
  await expect(app.getById('library-item')).toHaveCount(4);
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
  const originalSetItem = await page.evaluateHandle(() => Storage.prototype.setItem);
  await page.evaluate(() => {
    Storage.prototype.setItem = () => {
      throw new Error('Storage is full');
    };
  });
  await app.pressKeys('P');
  await app.tapButton('Save');
  await expect(app.getText('Couldn’t save')).toBeVisible();
  await page.evaluate((setItem) => void (Storage.prototype.setItem = setItem), originalSetItem);
  await expect(app.getText('Couldn’t save')).toBeHidden();
  expect((await app.readStoredRows('comp:'))[0].sections[0].layers[0][0]).toBe('P');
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
