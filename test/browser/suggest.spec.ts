import { expect, test } from '../support/browserTest';
import { FIXED_CANDIDATE } from '../support/fakeServices';

for (const [expected, response] of [
  ["Couldn't get suggestions, try again", { status: 500 }],
  [
    'No valid suggestions; try another hint',
    { json: { candidates: [{ ...FIXED_CANDIDATE, startMatra: 2 }] } },
  ],
]) {
  test(`AI Mode shows "${expected}"`, async ({ app, page }) => {
    await page.route('**/suggest', (route) => route.fulfill(response));
    await app.createComposition({ mode: 'ai' });
    await app.tapButton('Suggest');
    await expect(app.getText(expected)).toBeVisible();
  });
}

test('discarding a suggestion leaves nothing in the library', async ({ app, page }) => {
  await page.route('**/suggest', (route) =>
    route.fulfill({ json: { candidates: [FIXED_CANDIDATE] } }),
  );
  await app.createComposition({ mode: 'ai' });
  await app.tapButton('Suggest');
  await app.tapButton('Discard');
  await expect(app.getById('suggestion')).toHaveCount(0);
  expect(await app.readStoredRows('comp:')).toEqual([]);
});

test('after ten requests, AI Mode says when the next is free', async ({ app }) => {
  await app.launch({
    suggestionQuota: JSON.stringify({ requestTimes: Array(10).fill(Date.now()) }),
  });
  await app.tapIds('mode-ai', 'create');
  await expect(app.getButton('Suggest')).toBeDisabled();
  await expect(app.getText(/The next is free at \d/)).toBeVisible();
});
