import { expect, test } from '../support/browserTest';
import { FIXED_CANDIDATE } from '../support/fakeServices';

const VALID_RESPONSE = { json: { candidates: [FIXED_CANDIDATE] } };

const mockResponse = (app, response) =>
  app.page.route('**/suggest', (route) => route.fulfill(response));

async function showFixedCard(app) {
  await mockResponse(app, VALID_RESPONSE);
  await app.createComposition({ mode: 'ai', raagId: 'bilawal' });
  await app.tapButton('Suggest');
  await expect(app.getById('suggestion')).toHaveCount(1);
}

async function changeRaag(app, raagId) {
  await app.tapButton('Change raag, taal or type');
  await app.tapIds('raag-picker', `raag-${raagId}`);
  await app.tapButton('Close');
}

for (const [expected, response] of [
  ["Couldn't get suggestions, try again", { status: 500 }],
  [
    'No valid suggestions; try another hint',
    { json: { candidates: [{ ...FIXED_CANDIDATE, startMatra: 2 }] } },
  ],
]) {
  test(`"${expected}" is shown above the earlier cards`, async ({ app }) => {
    await showFixedCard(app);
    await mockResponse(app, response);
    await app.tapButton('Suggest');
    await expect(app.getText(expected)).toBeVisible();
    await expect(app.getById('suggestion')).toHaveCount(1);
  });
}

test('cards are shown only under the raag that they were requested for', async ({ app }) => {
  await showFixedCard(app);
  await changeRaag(app, 'bhairav');
  await expect(app.getText('Three ideas at a time')).toBeVisible();
  await changeRaag(app, 'bilawal');
  await expect(app.getById('suggestion')).toHaveCount(1);
});

test('Discard can be undone', async ({ app }) => {
  await showFixedCard(app);
  await app.tapButton('Discard');
  await expect(app.getById('suggestion')).toHaveCount(0);
  await app.tapButton('Undo');
  await expect(app.getById('suggestion')).toContainText(FIXED_CANDIDATE.explanation);
});

test('a double tap on Use makes one piece', async ({ app }) => {
  await showFixedCard(app);
  await app.getButton('Use').dblclick();
  await expect(app.getById('grid')).toBeVisible();
  expect(await app.readStoredRows('comp:')).toHaveLength(1);
});

test('a card shows the verdict, P, G and sum that the checker shows', async ({ app }) => {
  await app.createComposition({ mode: 'ai' });
  await app.getTextbox('Hint').fill('damdar in dugun');
  await app.tapButton('Suggest');
  const cardText = await app.getById('suggestion').first().innerText();
  const [, phraseLength, gap] = /P (\S+) · G (\S+)/.exec(cardText);
  const [, verdict, sum] = /(Lands on sam)\s+(3 × .* = [\d.]+)/.exec(cardText);

  await app.getButton('Use').first().click();
  await app.tapIds('checker-open');
  await expect(app.getById('checker-p')).toHaveText(phraseLength);
  await expect(app.getById('checker-g')).toHaveText(gap);
  await expect(app.getById('checker-sheet')).toContainText(verdict);
  await expect(app.getById('checker-sheet')).toContainText(sum);
});

test('a card shows every matra of a long surmalika', async ({ app }) => {
  await app.createComposition({ mode: 'ai', type: 'surmalika' });
  await app.getTextbox('Hint').fill('4 cycles from sam');
  await app.tapButton('Suggest');
  const card = app.getById('suggestion').first();
  await expect(card.getByRole('img', { name: /^Matra/ })).toHaveCount(2 * 4 * 16);
});

test('the tenth answered request uses up the hour, but a failed one does not', async ({
  app,
  page,
}) => {
  await app.launch({
    suggestionQuota: JSON.stringify({ requestTimes: Array(9).fill(Date.now()) }),
  });
  await app.tapIds('mode-ai', 'create');
  await page.route('**/suggest', (route) => route.abort('connectionrefused'));
  await app.tapButton('Suggest');
  await expect(app.getText("Couldn't get suggestions, try again")).toBeVisible();

  await mockResponse(app, VALID_RESPONSE);
  await app.tapButton('Suggest');
  await expect(app.getText(/The next is free at \d/)).toBeVisible();
  await expect(app.getButton('Suggest')).toBeDisabled();
});
