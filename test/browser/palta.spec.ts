import { expect, test } from '../support/browserTest';
import { buildSections } from '../support/compositions';
import { PALTA } from '../support/pieces';

const FAST_PALTA = { ...PALTA, tempoBpm: 360 };

test('a foreign note is named, and the palta is labelled with the seed used', async ({ app }) => {
  await app.createComposition({ mode: 'palta', raagId: 'bhupali' });
  await app.getById('palta-seed').fill('P D N');
  await expect(app.getText('Ni is not in Bhupali. Using S R G')).toBeInViewport();
  await app.tapIds('palta-generate');
  await expect(app.getText('Bhupali · Teentaal · seed SRG')).toBeVisible();
});

test('a reopened palta is generated again without a question', async ({ app }) => {
  await app.openComposition(PALTA);
  await app.tapButton('Change pattern');
  await app.getById('palta-seed').fill("S' N D");
  await app.tapIds('palta-desc', 'palta-generate');
  await app.expectCells('SND NDP DPm PmG mGR GRS');
});

test('the start, step and target are remembered after a restart', async ({ app, page }) => {
  await app.openComposition(PALTA);
  await app.tapButton('Increase Start tempo', 2);
  await app.tapButton('Decrease Target tempo');
  await app.tapButton('Decrease Step');
  await app.tapIds('back');
  await expect
    .poll(() => app.readStoredRows('comp:'))
    .toMatchObject([{ practicePlan: { stepBpm: 9 } }]);
  await page.reload();
  await app.tapIds('library-item');
  await expect(app.getText(/^(\d+ BPM|\+\d+)$/)).toHaveText(['62 BPM', '89 BPM', '+9']);
});

test('a false start cannot be confirmed, and is not progress', async ({ app }) => {
  await app.openComposition({ ...PALTA, tempoBpm: 30 });
  await app.tapButton('Start practice');
  await expect(app.getById('practice-count-in')).toBeVisible();
  await expect(app.getButton('Clean loop')).toBeDisabled();
  await app.tapIds('back');
  await app.tapButton('History');
  await expect(app.getText('Tried at 30 BPM')).toBeVisible();
  await expect(app.getText('Last time')).toBeHidden();
});

test('the palta keeps looping until a tap', async ({ app }) => {
  await app.openComposition(FAST_PALTA);
  await app.tapButton('Start practice');
  await expect(app.getText('Was that clean?')).toBeVisible();
  await expect(app.getText(/Loop [2-9]/)).toBeVisible();
  await expect(app.getById('playhead')).toBeVisible();
});

test('resuming is offered from the clean tempo until its session is deleted', async ({ app }) => {
  await app.openComposition(FAST_PALTA);
  await app.tapButton('Start practice');
  await app.tapButton('Clean loop', 2);
  await app.tapIds('back');
  await expect(app.getText('Last time you reached 370 BPM')).toBeVisible();
  await app.tapButton('History');
  await app.tapButton(/^Delete session/);
  await app.tapButton('Delete');
  await expect(app.getText('No sessions yet')).toBeVisible();
  await expect(app.getText('Last time')).toBeHidden();
});

test('every practice setting fits a small phone, under two rows of notes', async ({
  app,
  page,
}) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await app.openComposition(PALTA);
  for (const locator of [
    app.getCell(7),
    app.getButton('Increase Loops'),
    app.getSwitch('Metronome'),
  ]) {
    await expect(locator).toBeInViewport({ ratio: 1 });
  }
});

test('the next row of notes is in view on a small phone', async ({ app, page }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await app.openComposition(PALTA);
  await app.tapButton('Start practice');
  await expect(app.getById('practice-tempo')).toBeInViewport({ ratio: 1 });
  await expect(
    page
      .getByLabel(/taar Sa, Ni, Dha$/)
      .filter({ visible: true })
      .last(),
  ).toBeInViewport({ ratio: 1 });
});

test('the first row comes into view again before a long palta repeats', async ({ app, page }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await app.openComposition({ ...FAST_PALTA, sections: buildSections('SRG '.repeat(18), 'dadra') });
  await app.tapButton('Start practice');
  await expect(app.getById('loop-first-row')).toBeInViewport({ ratio: 0.9 });
});
