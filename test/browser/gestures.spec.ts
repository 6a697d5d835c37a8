import type { AppDriver } from '../support/appDriver';
import { buildComposition } from '../support/compositions';
import { expect, test } from '../support/browserTest';

const SCALE = buildComposition('S R G m P D N');

async function dragFromFirstCell(app: AppDriver, endPoint, beforeRelease?) {
  const beforeMove = () => expect(app.getText('1 matra selected')).toBeVisible();
  await app.dragFingers([[await app.findCenter(app.getCell(1)), endPoint]], {
    beforeMove,
    beforeRelease,
  });
}

test('a long-press drag selects across rows', async ({ app }) => {
  await app.openComposition(SCALE);
  await dragFromFirstCell(app, await app.findCenter(app.getCell(10)));
  await expect(app.getText('10 matras selected')).toBeVisible();
});

test('a drag held at the bottom edge scrolls and keeps selecting', async ({ app }) => {
  await app.openComposition(buildComposition('S '.repeat(96)));
  await dragFromFirstCell(app, { x: 370, y: 700 }, () =>
    expect(app.getText('96 matras selected')).toBeVisible(),
  );
  await expect(app.getCell(96)).toBeInViewport();
});

for (const edge of ['top', 'bottom']) {
  test(`a sideways drag along the ${edge} edge does not scroll`, async ({ app, page }) => {
    await app.openComposition(buildComposition('S '.repeat(160)));
    // The selection panel is opened first, because it changes the height of the grid.
    await app.tapButton(/Select from/);
    await app.tapButton('Increase Up to');
    await app.getCell(20).hover();
    await page.mouse.wheel(0, 250);
    await expect(app.getCell(9)).not.toBeInViewport();
    const grid = await app.getById('grid').boundingBox();
    const y = edge === 'top' ? grid.y + 30 : grid.y + grid.height - 30;
    await app.dragFingers(
      [
        [
          { x: 40, y },
          { x: 170, y },
        ],
      ],
      {
        beforeMove: () => expect(app.getText('1 matra selected')).toBeVisible(),
        // Edge scrolling would pass two rows in this time.
        beforeRelease: () => page.waitForTimeout(500),
      },
    );
    await expect(app.getText(/^4 matras selected/)).toBeVisible();
  });
}

test('a quick drag scrolls without selecting', async ({ app }) => {
  await app.openComposition(buildComposition('S '.repeat(96)));
  const start = await app.findCenter(app.getCell(28));
  await app.dragFingers([[start, { ...start, y: 20 }]]);
  await expect(app.getCell(1)).not.toBeInViewport();
  await expect(app.getText('selected')).toBeHidden();
});

test('a pinch zooms the grid', async ({ app }) => {
  await app.openComposition(SCALE);
  const { y } = await app.findCenter(app.getCell(12));
  await app.dragFingers([
    [
      { x: 170, y },
      { x: 40, y },
    ],
    [
      { x: 220, y },
      { x: 350, y },
    ],
  ]);
  await expect(app.getCell(1).getByText('S')).toHaveCSS('font-size', '34px');
});

test('a selection made with buttons is copied and pasted', async ({ app }) => {
  await app.openComposition(SCALE);
  await app.tapButton(/Select from/);
  await app.tapButton('Increase Up to');
  await app.tapButton('Copy');
  await app.getCell(6).click();
  await app.tapButton(/Select from/);
  await app.tapButton('Paste');
  await app.tapButton('Replace');
  await app.expectCells('S R G m P S R');
});

test('a selection is set in dugun', async ({ app }) => {
  await app.openComposition(SCALE);
  await dragFromFirstCell(app, await app.findCenter(app.getCell(4)));
  await app.tapButton('Dugun');
  await app.expectCells('SR Gm P D N');
});
