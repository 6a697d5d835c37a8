import { expect, test } from '../support/browserTest';
import { buildComposition } from '../support/compositions';

async function readFirstCells(app, cellCount) {
  return JSON.parse(await app.exportFile('json')).sections[0].layers[0].slice(0, cellCount);
}

test('ornaments are keyed from the tools row', async ({ app }) => {
  await app.openComposition(buildComposition(''));
  await app.tapIds('tools-toggle', 'key-d', 'tool-kan', 'key-N', 'key-m', 'tool-meend');
  await app.tapIds('key-P', 'tool-khatka');
  expect(await readFirstCells(app, 4)).toEqual(['{N}d', 'm>', '(P)', '']);
});

test('Taar stays on after playback', async ({ app }) => {
  await app.openComposition(buildComposition('S R G m P D N'));
  await app.getSwitch('Taar').click();
  await app.tapButton('Play');
  await app.tapButton('Stop');
  await expect(app.getSwitch('Taar')).toBeChecked();
});

test('copied matras can be pasted at the end of the piece', async ({ app }) => {
  await app.openComposition(buildComposition('S R G m P', { taalId: 'dadra' }));
  await app.tapButton(/^Select from matra/);
  await app.tapButton('Copy');
  await app.getCell(6).click();
  await app.pressKeys('D');
  await app.tapButton(/^Select from matra/);
  await app.tapButton('Paste');
  await app.expectCells('S R G m P D S');
});

test('a recently chosen raag comes first in the picker', async ({ app, page }) => {
  await app.launch();
  await app.tapIds('mode-expert', 'raag-picker', 'raag-kirwani', 'raag-picker');
  await expect(
    page
      .getByRole('dialog')
      .getByTestId(/^raag-/)
      .first(),
  ).toContainText('Kirwani');
});
