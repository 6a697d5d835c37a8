import { expect, test } from '../support/browserTest';
import { buildComposition, buildParts } from '../support/compositions';
import { GAT_ENDING, TEXTBOOK_TEXT } from '../support/pieces';
import { SIX_TAANS, startOnMatra } from '../support/tihais';

test('the toolbar follows the cursor, and the sheet pages on to a slip and repairs it', async ({
  app,
}) => {
  await app.openComposition(SIX_TAANS);
  await expect(app.getById('section-verdict').first()).toHaveText('Meets the mukhda');
  await app.getCell(33).click();
  await app.tapButton('Check: Meets the mukhda');
  await app.tapIds('checker-next', 'checker-next');
  await expect(app.getText('Taan 3 · tihai 3 of 6')).toBeVisible();
  await expect(app.getById('checker-warning')).toHaveText('Repeat 2 lacks Dha on matra 13.');
  await app.tapButton('Apply: Put Dha back');
  await expect(app.getById('checker-verdict')).toHaveText('Pass');
});

test('looking at an unfinished tihai does not change its verdict', async ({ app }) => {
  await app.openComposition(buildComposition(TEXTBOOK_TEXT.slice(0, -4)));
  await app.getCell(16).click();
  await app.pressKeys('m');
  await app.tapIds('checker-open');
  await app.tapButton('Close');
  await app.pressKeys('P');
  await expect(app.getButton('Check: Lands on sam')).toBeVisible();
});

test('Show selects the slot of the missing stroke', async ({ app }) => {
  await app.openComposition(buildComposition('SR Gm P- SR G- P- SR Gm P-', { firstMatra: 9 }));
  await app.tapIds('checker-open');
  await app.tapButton('Show');
  await app.pressKeys('m');
  await expect(app.getCell(13)).toHaveAccessibleName('Matra 13, tali, Ga, Ma');
});

test('Read as changes the reading and no note', async ({ app }) => {
  await app.openComposition(GAT_ENDING);
  await app.tapIds('checker-open');
  for (const name of ['Lands with, Read as', 'Increase P', 'Decrease G']) await app.tapButton(name);
  await expect(app.getById('checker-p')).toHaveText('5.5');
  await app.expectCells('nS gm Pn DP S – nS gm Pn DP S – nS gm Pn DP S');
});

test('a note outside the raag is listed beside the warning that it causes', async ({ app }) => {
  await app.openComposition(buildComposition('S R G m P , S R g m P , S R G m P'));
  await app.tapIds('checker-open');
  await expect(app.getById('checker-warning')).toContainText('Repeat 2 has komal Ga');
  await expect(app.getById('outside-raag')).toContainText('Komal Ga is outside raag');
});

test("a surmalika's part is checked in taal", async ({ app }) => {
  const Sthayi = startOnMatra(9, 'G m P D N D P m G - R G m G R');
  await app.openComposition(buildParts({ Sthayi }, { type: 'surmalika' }));
  await expect(app.getById('section-verdict')).toHaveText('1 matra short');
  await app.tapIds('checker-open');
  await expect(app.getById('checker-warning')).toContainText('short of returning to matra 9');
});
