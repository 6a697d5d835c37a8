import { layOutInline, SCRIPTS } from '../../src/music/notation';
import { BUNDLED_BOLS, createBol, createSwara, REST, SUSTAIN, SWARAS } from '../../src/music/units';
import { containsDevanagari } from '../../src/utils/strings';
import { expect, test } from '../support/browserTest';
import { buildComposition, buildParts, repeatPhrase } from '../support/compositions';
import { engraveText } from '../support/engraving';
import { YAMAN_LESSON } from '../support/notationPieces';

test('one tap brings back the blank rows of a part, and another folds them', async ({ app }) => {
  await app.openComposition(YAMAN_LESSON);
  await expect(app.getCell(33)).toBeVisible();
  await expect(app.getCell(41)).toBeHidden();
  await app.tapButton('Show blank rows of Taan 1');
  await expect(app.getCell(41)).toBeVisible();
  await app.tapButton('Hide blank rows of Taan 1');
  await expect(app.getCell(41)).toBeHidden();
});

test('unfolding a part does not scroll back to the cursor', async ({ app, page }) => {
  await app.openComposition(YAMAN_LESSON);
  await expect(app.getById('phrase-tint').first()).toBeVisible();
  await app.getById('key-S').hover();
  await app.getCell(12).hover();
  await page.mouse.wheel(0, 500);
  await expect(app.getCell(12)).not.toBeInViewport();
  const expected = await app.findCenter(app.getButton('Show blank rows of Taan 3'));
  await app.tapButton('Show blank rows of Taan 3');
  await page.waitForTimeout(400);
  const { y, height } = await app.getButton('Hide blank rows of Taan 3').boundingBox();
  expect(y + height / 2).toBe(expected.y);
});

test('the tihai of every part is tinted', async ({ app }) => {
  const taan = repeatPhrase('PM GR');
  await app.openComposition(buildParts({ 'Taan 1': taan, 'Taan 2': taan }, { landingMatra: 7 }));
  await expect(app.getById('phrase-tint')).toHaveCount(6);
});

test('a cell stays in place when a tap takes the cursor from a blank row above', async ({
  app,
}) => {
  await app.openComposition(buildParts({ Gat: 'S R G m P D N S', Taan: 'P m' }));
  await app.getCell(8).click();
  await app.pressKeys('G');
  await expect(app.getCell(9)).toBeVisible();
  const expected = await app.findCenter(app.getCell(17));
  await app.getCell(17).click();
  expect(await app.findCenter(app.getCell(17))).toEqual(expected);
});

test('past the end of a middle part the cursor has a cell of its own', async ({ app }) => {
  await app.openComposition(buildParts({ Gat: 'S R G m P D', Taan: 'P m' }, { taalId: 'dadra' }));
  const nextSam = app.getButton('Continue Gat from the next sam');
  await app.getCell(6).click();
  await app.pressKeys('N');
  await expect(nextSam).toBeInViewport();
  await app.pressKeys('R');
  await expect(nextSam).toBeHidden();
  await app.expectCells('S R G m P N R P m');
});

test('a kan outside the raag is flagged', async ({ app }) => {
  await app.openComposition(buildComposition('S {n}D {N}D'));
  await expect(app.getCell(2)).toHaveAccessibleName('Matra 2, Dha with kan komal Ni, outside raag');
  await expect(app.getCell(3)).toHaveAccessibleName('Matra 3, Dha with kan Ni');
});

test('the export sheet’s script applies to the PDF and the text, not the app', async ({
  app,
  page,
}) => {
  await app.openComposition(buildComposition('S R G'));
  await app.tapIds('export-open');
  await app.getRadio('Devanagari').click();
  const download = page.waitForEvent('download');
  await app.tapIds('export-text', 'export-pdf');
  const chunks = await (await (await download).createReadStream()).toArray();
  expect(Buffer.concat(chunks).toString()).toContain('रे');
  await expect(page.frameLocator('#print-frame').locator('body')).toContainText('सारेग');
  await app.tapButton('Close');
  await app.expectCells('S R G');
});

test('the layout’s box for every swara and bol holds it in the bundled fonts', async ({
  app,
  page,
}) => {
  const units = [
    ...SWARAS.map((swara) => createSwara(swara)),
    ...[...BUNDLED_BOLS.keys()].map(createBol),
    SUSTAIN,
    REST,
  ];
  const glyphs = SCRIPTS.flatMap((script) => layOutInline([units], script, 1000)[0].glyphs).map(
    ({ text, box }) => ({
      text,
      box,
      font: `1000px ${containsDevanagari(text) ? 'NotoSansDevanagari' : 'Inter'}_600SemiBold`,
    }),
  );
  await app.launch();
  await expect(app.getById('mode-expert')).toBeVisible();
  const oversized = await page.evaluate(async (candidates) => {
    await Promise.all(candidates.map(({ font, text }) => document.fonts.load(font, text)));
    const context = document.createElement('canvas').getContext('2d');
    return candidates.filter(({ text, box, font }) => {
      context.font = font;
      const metrics = context.measureText(text);
      return (
        metrics.width > box.width + 1 ||
        metrics.actualBoundingBoxAscent > 5 - box.y ||
        metrics.actualBoundingBoxDescent > 5 + box.y + box.height
      );
    });
  }, glyphs);
  expect(oversized).toEqual([]);
});

for (const text of ['rdrgPdPg', 'MMMMmmmm', 'SRGNDPnS']) {
  test(`each letter of ${text} is drawn within a pixel of where its dot goes`, async ({ app }) => {
    await app.openComposition(buildComposition(text));
    await app.expectCells(text);
    const drawnCenters = await app.getCell(1).evaluate((cell) =>
      [...cell.children].flatMap(({ firstChild: textNode }) =>
        [...textNode.textContent].map((_, index) => {
          const range = new Range();
          range.setStart(textNode, index);
          range.setEnd(textNode, index + 1);
          const { x, width } = range.getBoundingClientRect();
          return x + width / 2 - cell.getBoundingClientRect().x;
        }),
      ),
    );
    const errors = engraveText(text)[0].cells[0].map(({ note }, index) =>
      Math.abs(note.centerX - drawnCenters[index]),
    );
    expect(Math.max(...errors)).toBeLessThan(1);
  });
}
