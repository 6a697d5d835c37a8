import { expect, test } from '../support/browserTest';
import { PALTA } from '../support/pieces';

test('generating a palta again asks before replacing an edited step', async ({ app }) => {
  await app.openComposition(PALTA);
  await app.getCell(2).click();
  await app.pressKeys('P');
  await app.tapButton('Change pattern');
  await app.tapIds('palta-generate');
  await expect(app.getText('Replace your edits?')).toBeVisible();
});

test('a session left early is logged, and resuming is offered', async ({ app }) => {
  await app.openComposition(PALTA);
  await app.tapButton('Start practice');
  await app.tapButton('Clean loop', 2);
  await app.tapButton('Back');
  await expect(app.getButton('Resume at 70')).toBeVisible();
});

test('a session asks whether the loop was clean once it has played', async ({ app }) => {
  await app.openComposition({ ...PALTA, tempoBpm: 360 });
  await app.tapButton('Start practice');
  await expect(app.getText('Keep the three notes even')).toBeVisible();
  await expect(app.getText('Was that clean?')).toBeVisible();
});
