import { expect, test } from '../support/browserTest';

const STHAYI = "S R G m P D N S' S' N D P m G R S";
const ANTARA = "P P D N S' - S' -";

function listPartTexts({ sections }) {
  return sections.map(({ name, layers: [cells] }) => {
    const words = cells.map((cell) => cell.replaceAll(' ', '') || '~');
    return `${name}: ${words.join(' ').replace(/( ~)+$/, '')}`;
  });
}

test('a two-part surmalika is written, reworked, restarted and restored', async ({ app, page }) => {
  await app.createComposition({ type: 'surmalika' });
  await app.insertText(`Sthayi: ${STHAYI}\nAntara: ${ANTARA}`);
  await app.getCell(16).click();
  await app.pressKeys('S G');
  await app.getCell(1).click();
  await app.tapButton(/^Select from matra/);
  await app.tapButton('Half speed');
  await app.tapButton('Save');
  await expect(app.getText('Saved')).toBeVisible();

  await page.reload();
  const download = page.waitForEvent('download');
  await app.tapIds('settings-open', 'backup');
  const backup = Buffer.concat(await (await (await download).createReadStream()).toArray());
  await page.evaluate(() => localStorage.clear());
  await page.reload();
  await app.importFile(backup);

  await app.tapIds('library-item');
  expect(listPartTexts(JSON.parse(await app.exportFile('json')))).toEqual([
    "Sthayi: S - R G m P D N S' S' N D P m G R S G",
    `Antara: ${ANTARA}`,
  ]);
});
