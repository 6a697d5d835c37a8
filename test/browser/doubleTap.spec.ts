import { setTimeout as sleep } from 'node:timers/promises';
import { buildStorageRows } from '../support/appDriver';
import { expect, test } from '../support/browserTest';
import { buildComposition } from '../support/compositions';
import { GAT_ENDING } from '../support/pieces';

const TAP_INTERVAL_MS = 120;

/** Sends real touches to one point, on the clock. Awaiting each would add a busy page's delay. */
async function tapRepeatedly(app, locator, tapCount = 2) {
  const { x, y } = await app.findCenter(locator);
  const taps = [];
  while (taps.length < tapCount) {
    taps.push(app.page.touchscreen.tap(x, y));
    await sleep(TAP_INTERVAL_MS);
  }
  await Promise.all(taps);
}

test('a double tap on Create makes one untouched piece', async ({ app }) => {
  await app.launch();
  await app.tapIds('mode-expert');
  await tapRepeatedly(app, app.getById('create'));
  await expect(app.getButton('Undo')).toBeDisabled();
  expect(await app.readStoredRows('comp:')).toHaveLength(1);
});

test('a double tap on Insert presses no key', async ({ app }) => {
  await app.openComposition(buildComposition(''));
  await app.tapIds('text-open');
  await app.getById('text-input').fill('S R G');
  await tapRepeatedly(app, app.getById('text-insert'));
  await app.expectCells('S R G');
});

test('a double tap on a library row presses no key', async ({ app }) => {
  await app.launch(buildStorageRows(Array(6).fill(GAT_ENDING)));
  await tapRepeatedly(app, app.getById('library-item').nth(4));
  await expect(app.getById('key-S')).toBeVisible();
  await expect(app.getButton('Undo')).toBeDisabled();
});

test('a double tap on a swiped Delete leaves the question open', async ({ app }) => {
  await app.launch(buildStorageRows(Array(4).fill(GAT_ENDING)));
  const start = await app.findCenter(app.getById('library-item').nth(2));
  await app.dragFingers([[start, { ...start, x: start.x - 180 }]]);
  await tapRepeatedly(app, app.getButton(/^Delete/));
  await expect(app.getButton('Cancel')).toBeVisible();
});

test('every quick tap on a key counts', async ({ app }) => {
  await app.openComposition(buildComposition(''));
  await tapRepeatedly(app, app.getById('key-S'), 4);
  await app.expectCells('S S S S');
});

test('every quick tap on a stepper counts', async ({ app }) => {
  await app.openComposition(buildComposition('S'));
  await app.tapButton(/^Select from matra/);
  await tapRepeatedly(app, app.getButton('Increase Up to'), 4);
  await expect(app.getText('5 matras selected')).toBeVisible();
});
