import { expect, test } from '../support/browserTest';
import { buildComposition } from '../support/compositions';
import { GAT_ENDING, LATE_TIHAI } from '../support/pieces';

test('the builder writes a landing tihai in three taps and the notes', async ({ app }) => {
  await app.createComposition();
  await app.tapButton('Build a tihai');
  for (const name of ['Ga', 'Re', 'Sa', 'Done', 'Write to grid']) await app.tapButton(name);
  await app.expectCells('G R S G R S G R S');
  await expect(app.getButton('Check: Lands on sam')).toBeVisible();
});

test('the builder says what fits before any phrase is entered', async ({ app }) => {
  await app.createComposition();
  await app.getCell(9).click();
  await app.tapButton('Build a tihai');
  await app.tapButton('See what fits first');
  await expect(app.getText('P 3 · G 0')).toBeVisible();
});

test('a chakradar replaces the tihai after asking, in one undo step', async ({ app }) => {
  await app.openComposition(GAT_ENDING);
  await app.tapButton('Build a tihai');
  await app.getRadio('Chakradar').click();
  await app.tapButton('Write to grid');
  await app.tapButton('Replace');
  await app.tapIds('checker-open');
  await expect(app.getText(/lands on sam. (Chakradar|Farmaishi)/)).toBeVisible();
  await app.tapButton('Close');
  await app.tapButton('Undo');
  await expect(app.getButton('Undo')).toBeDisabled();
});

test('a repair makes a late tihai land', async ({ app }) => {
  await app.openComposition(LATE_TIHAI);
  await app.tapIds('checker-open');
  await app.tapButton('Apply: Shorten the gap to 0.5');
  await expect(app.getById('checker-verdict')).toHaveText('Pass');
});

test('a warning jumps to the stroke that differs', async ({ app }) => {
  await app.openComposition(buildComposition('S R G m P , S R D m P , S R G m P'));
  await app.tapIds('checker-open');
  await app.tapButton('Show');
  await app.pressKeys('G');
  await expect(app.getCell(9)).toHaveAccessibleName('Matra 9, khali, Ga');
});

test('Read as changes the reading and no note', async ({ app }) => {
  await app.openComposition(GAT_ENDING);
  await app.tapIds('checker-open');
  await app.tapButton('Read as: automatic');
  await app.tapButton('Increase P');
  await app.tapButton('Decrease G');
  await expect(app.getById('checker-p')).toHaveText('5.5');
  await app.expectCells('nS gm Pn DP S – nS gm Pn DP S – nS gm Pn DP S');
});
