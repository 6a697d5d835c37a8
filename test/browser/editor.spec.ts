import { expect, test } from '../support/browserTest';
import { buildComposition } from '../support/compositions';
import { FARMAISHI_TEXT, FOUR_DENSE_LAYERS, GAT_ENDING, SURMALIKA } from '../support/pieces';

test('a screen reader hears the matra, its accent and its notes', async ({ app }) => {
  await app.openComposition(GAT_ENDING);
  await expect(app.getCell(9)).toHaveAccessibleName('Matra 9, khali, Pa, komal Ni');
});

test('the octave toggle applies to the next swaras', async ({ app }) => {
  await app.createComposition();
  await app.getSwitch('Taar').click();
  await app.pressKeys('S');
  await expect(app.getCell(1)).toHaveAccessibleName('Matra 1, sam, taar Sa');
});

test('a smaller division asks before dropping notes', async ({ app }) => {
  await app.openComposition(buildComposition('SRGm'));
  await app.pressKeys('/2');
  await expect(app.getText('leaves no room for Ga, Ma')).toBeVisible();
  await app.tapButton('Remove');
  await app.expectCells('SR');
});

test('writing begins on the start matra chosen in the details', async ({ app }) => {
  await app.createComposition();
  await app.tapButton(/Edit details/);
  await app.tapButton('Increase Starts on', 2);
  await app.tapButton('Close');
  await app.pressKeys('S');
  await expect(app.getCell(3)).toHaveText('S');
});

test('undo and redo step through keys', async ({ app }) => {
  await app.createComposition();
  await app.pressKeys('S R G');
  await app.tapButton('Undo', 2);
  await app.tapButton('Redo');
  await app.expectCells('S R');
});

test('a second layer takes bols in its own division', async ({ app }) => {
  await app.openComposition(buildComposition('SRG'));
  await app.tapButton('Layers and view');
  await app.tapButton('Add layer');
  await app.getRadio('Bol').click();
  await app.pressKeys('/4 dha ge na ka');
  await app.expectCells('SRG DhaGeNaKa');
});

test('a custom bol can be added from the keypad and written', async ({ app }) => {
  await app.createComposition();
  await app.getRadio('Bol').click();
  await app.tapButton('Add a custom bol');
  await app.getTextbox('New bol').fill('Ghen');
  await app.tapButton('Add');
  await app.tapButton('Close');
  await app.getSwitch('More bols').click();
  await app.pressKeys('ghen');
  await app.expectCells('Ghen');
});

test('a pasted 81-matra chakradar is named farmaishi', async ({ app }) => {
  await app.createComposition();
  await app.insertText(FARMAISHI_TEXT);
  await app.tapIds('checker-open');
  await expect(app.getText('Farmaishi, and all three repeats match')).toBeVisible();
});

test('unreadable text points at the word and cannot be inserted', async ({ app }) => {
  await app.createComposition();
  await app.tapIds('text-open');
  await app.getById('text-input').fill('S R SRGmPDNSR');
  await expect(app.getText('Line 1, “SRGmPDNSR”: It has 9 units')).toBeVisible();
  await expect(app.getById('text-insert')).toBeDisabled();
});

test('a swara outside the raag can be replaced from the check sheet', async ({ app }) => {
  await app.createComposition({ type: 'surmalika', raagId: 'bhupali' });
  await app.pressKeys('S R m');
  await app.tapIds('checker-open');
  await expect(app.getById('outside-raag')).toHaveCount(1);
  await app.tapButton('Use Ga');
  await app.expectCells('S R G');
});

test('the grid follows the script setting', async ({ app }) => {
  await app.openComposition(buildComposition('S rG Dha -', { raagId: 'bhairav' }), {
    script: 'devanagari',
  });
  await app.expectCells('सा रेग धा ऽ');
});

test('exported text pastes back as the same sections', async ({ app }) => {
  await app.openComposition(SURMALIKA);
  await app.insertText(await app.exportFile('text'));
  await app.tapButton('Save');
  await expect(app.getText('Saved')).toBeVisible();
  const [{ sections }] = await app.readStoredRows('comp:');
  expect(sections.slice(2)).toEqual(sections.slice(0, 2));
});

test('the PDF is printed with its fonts embedded', async ({ app, page }) => {
  await app.openComposition(SURMALIKA, { script: 'devanagari' });
  await app.tapIds('export-open', 'export-pdf');
  const body = page.frameLocator('#print-frame').locator('body');
  await expect(body).toContainText('स्थायी');
  await expect
    .poll(() => body.evaluate(() => [...document.fonts].map((font) => font.status)))
    .toEqual(['loaded', 'loaded', 'loaded']);
});

for (const script of ['latin', 'devanagari']) {
  test(`four layers of eight bols fit 320 px in ${script}`, async ({ app, page }) => {
    await page.setViewportSize({ width: 320, height: 640 });
    await app.openComposition(FOUR_DENSE_LAYERS, { script });
    const edges = await app.getCell(1, 2).evaluate((cell) =>
      [...cell.children]
        .filter((child) => child.textContent)
        .flatMap((glyph) => {
          const range = new Range();
          range.selectNodeContents(glyph);
          const { left, right } = range.getBoundingClientRect();
          return [left, right];
        }),
    );
    expect(edges).toHaveLength(16);
    expect([0, ...edges, 320]).toEqual([0, ...edges, 320].sort((left, right) => left - right));
  });
}

test('the section sheet stays on its section when the cursor’s avartan is removed', async ({
  app,
}) => {
  await app.openComposition(SURMALIKA);
  await app.getCell(33).click();
  await app.tapButton(/Sthayi.*Section options/);
  await app.tapButton('Decrease Avartans');
  await app.tapButton('Remove');
  await expect(app.getTextbox('Section name')).toHaveValue('Sthayi');
});
