import { expect, test } from '../support/browserTest';
import { buildComposition, buildParts } from '../support/compositions';

test('Insert waits for the answer to a question', async ({ app }) => {
  await app.openComposition(buildComposition(''));
  await app.tapIds('text-open');
  await app.getById('text-input').fill('Monday class\nRaag: Yaman\nSa, Re, Ga, Ma');
  await expect(app.getById('text-insert')).toBeDisabled();
  await expect(app.getText(/^Skipped · 1 line$/i)).toBeVisible();
  await expect(app.getText(/takes from the headings: Yaman/)).toBeVisible();

  await app.getRadio('Punctuation').click();
  await app.tapIds('text-insert');
  await app.expectCells('S R G M');
});

test('an error in pasted text selects its word, and typing replaces it', async ({ app, page }) => {
  await app.openComposition(buildComposition(''));
  await app.tapIds('text-open');
  const input = app.getById('text-input');
  await input.fill('S R G m\nP Qx N');
  await expect
    .poll(() =>
      input.evaluate((box: HTMLTextAreaElement) =>
        box.value.slice(box.selectionStart, box.selectionEnd),
      ),
    )
    .toBe('Qx');

  await page.keyboard.type('.D');
  await expect(input).toHaveValue('S R G m\nP .D N');
});

test('a Devanagari export pasted into a new piece exports the same text', async ({ app }) => {
  const lesson = buildParts(
    { Sthayi: '~ ~ {r}g M> d', 'Taan 1': ".NS rg S'" },
    { raagId: 'todi', landingMatra: 9 },
  );
  await app.openComposition(lesson, { script: 'devanagari' });
  const exported = await app.exportFile('text');
  expect(exported).toContain('{रे॒}ग॒');

  await app.openComposition(buildComposition(''), { script: 'devanagari' });
  await app.insertText(exported);
  expect(await app.exportFile('text')).toBe(exported);
});

test('the keypad enters each spelling of Ta, and the counts', async ({ app }) => {
  await app.openComposition(buildComposition('~ ~ ~ ~ ~ ~ Dha'), { script: 'devanagari' });
  await app.getCell(1).click();
  await app.pressKeys('ki ṭa ta');
  await app.getSwitch('More bols').click();
  await app.pressKeys('tă 5');
  await app.expectCells('कि ट ता त ५ धा');
});
