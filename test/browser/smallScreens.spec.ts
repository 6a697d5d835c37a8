import type { AppDriver } from '../support/appDriver';
import { expect, test } from '../support/browserTest';
import { buildComposition } from '../support/compositions';
import { GAT_ENDING } from '../support/pieces';

const SMALL_PHONE = { width: 320, height: 568 };
const LANDSCAPE = { width: 844, height: 390 };
const LANDSCAPE_ABOVE_KEYBOARD = { width: 844, height: 150 };
const WHOLE = { ratio: 0.99 };

async function openOnSmallPhone(app: AppDriver) {
  await app.page.setViewportSize(SMALL_PHONE);
  const session = await app.page.context().newCDPSession(app.page);
  await session.send('Emulation.setSafeAreaInsetsOverride', { insets: { top: 47, bottom: 34 } });
  await app.openComposition(GAT_ENDING);
}

test('a small phone with a notch shows every key and a full row of notation', async ({ app }) => {
  await openOnSmallPhone(app);
  await app.getCell(1).click();
  for (const testId of ['key-S', 'key-rest', 'cell-0-1']) {
    await expect(app.getById(testId)).toBeInViewport(WHOLE);
  }
});

test('a small phone shows all three modes in the empty library', async ({ app, page }) => {
  await page.setViewportSize(SMALL_PHONE);
  await app.launch();
  await expect(app.getById('mode-ai')).toBeInViewport(WHOLE);
});

test('a small phone does not truncate the header', async ({ app }) => {
  await openOnSmallPhone(app);
  const overflows = await app
    .getButton(/Edit details/)
    .getByText(/\w/)
    .evaluateAll((lines) => lines.map((line) => line.scrollHeight > line.clientHeight + 2));
  expect(overflows).toEqual([false, false]);
});

test('in landscape, every row of the keypad is in view', async ({ app, page }) => {
  await page.setViewportSize(LANDSCAPE);
  await app.openComposition(GAT_ENDING);
  for (const control of [
    app.getButton(/^Select from/),
    app.getById('division-8'),
    app.getById('key-rest'),
  ]) {
    await expect(control).toBeInViewport(WHOLE);
  }
});

test('in landscape, a phrase of bols is in view above its keys', async ({ app, page }) => {
  await page.setViewportSize(LANDSCAPE);
  await app.openComposition(buildComposition(''));
  await app.tapIds('builder-open');
  await app.getRadio('Bol').click();
  await app.tapButton('dha');
  await expect(page.getByRole('dialog').getByLabel(/1, dha$/)).toBeInViewport(WHOLE);
});

test('repeats that are too long for the checker show part of their next stroke', async ({
  app,
}) => {
  await app.openComposition(GAT_ENDING);
  await app.tapIds('checker-open');
  const lastStroke = app.getById('checker-sheet').getByText('D', { exact: true }).first();
  await expect(lastStroke).toBeInViewport({ ratio: 0.3 });
  await expect(lastStroke).not.toBeInViewport({ ratio: 0.9 });
});

test("in landscape, a sheet's focused field stays above the keyboard", async ({ app, page }) => {
  await page.setViewportSize(LANDSCAPE);
  await app.openComposition(GAT_ENDING);
  await app.tapButton(/Edit details/);
  const lastField = page.getByRole('dialog').getByRole('textbox').last();
  await lastField.click();
  await page.setViewportSize(LANDSCAPE_ABOVE_KEYBOARD);
  await expect(app.getButton('Close')).toBeHidden();
  await expect(lastField).toBeInViewport(WHOLE);
  await expect(lastField).toBeFocused();
});

test('a tall sheet rests on the keyboard when it opens', async ({ app, page }) => {
  await app.openComposition(GAT_ENDING);
  await app.tapIds('text-open', 'text-input');
  await page.setViewportSize({ width: 390, height: 500 });
  await expect(app.getById('text-insert')).toBeInViewport(WHOLE);
  expect(await app.findCenter(app.getById('sheet-handle'))).toEqual({ x: 195, y: 36 });
});

test('a swipe down on its handle closes a sheet', async ({ app, page }) => {
  await openOnSmallPhone(app);
  await app.tapIds('export-open');
  const handle = await app.findCenter(app.getById('sheet-handle'));
  await app.dragFingers([[handle, { ...handle, y: handle.y + 200 }]]);
  await expect(page.getByRole('dialog')).toHaveCount(0);
});

test('a save failure stays above a sheet', async ({ app, page }) => {
  await app.createComposition();
  await expect(app.getById('grid')).toBeVisible();
  await page.evaluate(() => {
    Storage.prototype.setItem = () => {
      throw new DOMException('Storage is full', 'QuotaExceededError');
    };
  });
  await app.pressKeys('S');
  await app.tapButton('Save');
  await app.tapButton(/Edit details/);
  await expect(page.getByRole('dialog')).toBeVisible();
  await expect(page.getByRole('alert')).toContainText('Couldn’t save');
  await app.getButton('Retry').click({ trial: true });
});
