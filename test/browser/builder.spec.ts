import type { AppDriver } from '../support/appDriver';
import { expect, test } from '../support/browserTest';
import { buildComposition, buildParts } from '../support/compositions';
import { GAT_ENDING } from '../support/pieces';

const GAT_TEXT = 'N DD P M G R .N R G - G R G M P D';

async function tapButtons(app: AppDriver, ...names: string[]) {
  for (const name of names) await app.tapButton(name);
}

test('one tihai takes three taps and its notes', async ({ app }) => {
  await app.createComposition();
  await tapButtons(app, 'Build a tihai', 'Ga', 'Re', 'Sa', 'Done', 'Write to grid');
  await app.expectCells('G R S G R S G R S');
  await expect(app.getButton('Check: Lands on sam')).toBeVisible();
});

test('a lesson gets one taan that lands on sam and one that meets the mukhda', async ({
  app,
  page,
}) => {
  await page.setViewportSize({ width: 390, height: 1600 });
  await app.openComposition(
    buildParts(
      {
        Gat: '~ '.repeat(8) + GAT_TEXT,
        'Taan 1': ".NR GM DN S'N DP MG RS",
        'Taan 2': `${'~ '.repeat(8)}GM DN S'N DP MG RS .NR GM`,
      },
      { raagId: 'yaman' },
    ),
  );
  await app.getCell(57).click();
  await tapButtons(app, 'Build a tihai', 'Edit phrase', 'Clear phrase');
  await app.getRadio('2').click();
  await tapButtons(app, 'Ga', 'Re', 'Sa', 'Re', 'Done');
  await app.getRadio(/^Mukhda/).click();
  await expect(app.getById('builder-verdict')).toContainText('Meets the mukhda');
  await app.tapIds('builder-write');

  await app.getCell(33).click();
  await app.tapIds('builder-open');
  await expect(app.getRadio('Finish Taan 1')).toBeChecked();
  await expect(app.getRadio(/^Matra 8 right after your notes$/)).toBeChecked();
  await app.tapIds('builder-write');

  await expect(app.getById('section-verdict')).toContainText(['Lands on sam', 'Meets the mukhda']);
  await app.expectCells(
    [
      'N DD P M G R N R G – G R G M P D',
      'NR GM DN SN DP MG RS PM GR S –P MG RS – PM GR S',
      'GM DN SN DP MG RS NR GM GR SR – GR SR – GR SR',
    ].join(' '),
  );
});

test('a drill sheet takes four taps and its notes, and one undo removes it', async ({ app }) => {
  await app.createComposition();
  await tapButtons(app, 'Build a tihai', 'Ga', 'Re', 'Sa', 'Done');
  await app.tapIds('builder-every-matra');
  await expect(app.getById('builder-verdict')).toContainText('All 16 lines land');
  await app.tapIds('builder-write');
  await expect(app.getById('section-verdict').first()).toContainText('Lands on sam');
  await expect
    .poll(async () => (await app.readStoredRows('comp:'))[0].sections.map(({ name }) => name))
    .toEqual(Array.from({ length: 16 }, (_, index) => `From matra ${index + 1}`));
  await app.tapButton('Undo');
  await expect(app.getButton('Undo')).toBeDisabled();
  await expect(app.getById('section-verdict')).toHaveCount(0);
});

test('a fit from matra 9 gives its slots, and the notes are written from there', async ({
  app,
}) => {
  await app.createComposition();
  await app.getCell(9).click();
  await tapButtons(app, 'Build a tihai', 'See what fits first');
  await app.tapButton(/^P 7 · G 2/);
  await expect(app.getRadio(/empty slot$/)).toHaveCount(7);
  await tapButtons(app, 'Sa', 'Re', 'Ga', 'Ma', 'Pa', 'Ga', 'Sa', 'Done', 'Write to grid');
  await app.tapIds('checker-open');
  await expect(app.getById('checker-start')).toHaveText('9');
  await expect(app.getById('checker-g')).toHaveText('2');
  await expect(app.getById('checker-verdict')).toHaveText('Pass');
});

test('a reopened phrase is edited in the middle, and the checker repeats its sum', async ({
  app,
}) => {
  await app.createComposition();
  await app.tapIds('builder-open');
  await app.getRadio('2').click();
  await tapButtons(app, 'Sa', 'Re', 'Ga', 'Ma', 'Pa', 'Done', 'Edit phrase');
  await app.getRadio('Matra 1, note 2, Re').click();
  await tapButtons(app, 'Ni', 'Undo', 'Sa', 'Done');
  await expect(app.getText('3 × 2.5 + 2 × 0.5 = 8.5')).toBeVisible();
  await app.tapIds('builder-write');
  await app.expectCells('SS Gm P SS Gm P SS Gm P');
  await app.tapIds('checker-open');
  await expect(app.getText('3 × 2.5 + 2 × 0.5 = 8.5')).toBeVisible();
});

test('no swipe, Close or tap on the backdrop drops a keyed phrase unasked', async ({
  app,
  page,
}) => {
  await app.createComposition();
  await tapButtons(app, 'Build a tihai', 'Ga', 'Re', 'Sa', 'Close');
  await expect(app.getText('Phrase · 3 matras')).toBeVisible();
  const handle = await app.findCenter(app.getById('sheet-handle'));
  await app.dragFingers([[handle, { ...handle, y: handle.y + 400 }]]);
  await tapButtons(app, 'Close', 'Cancel');
  await page.mouse.click(200, 8);
  await app.tapButton('Discard');
  await expect(app.getById('builder-write')).toHaveCount(0);
});

test('a farmaishi chakradar replaces the tihai after asking', async ({ app }) => {
  await app.openComposition(GAT_ENDING);
  await app.tapIds('builder-open');
  await app.getRadio('Chakradar').click();
  await expect(app.getRadio(/^Farmaishi from .*inner gap.*outer gap/).first()).toBeChecked();
  await tapButtons(app, 'Write to grid', 'Replace');
  await app.tapIds('checker-open');
  await expect(app.getById('checker-sheet')).toContainText(/farmaishi/i);
});

test('text pasted as a phrase keeps one part, and its headings leave the piece alone', async ({
  app,
}) => {
  await app.openComposition(buildComposition(''));
  await tapButtons(app, 'Build a tihai', 'Type or paste notation');
  await app.getById('text-input').fill('Taal: Jhaptaal\nSthayi:\nG R S\nAntara:\nP D N');
  await expect(app.getText(/keeps one/)).toBeVisible();
  await tapButtons(app, 'Insert', 'Done', 'Write to grid');
  await app.expectCells('G R S G R S G R S');
  await expect(app.getCell(9)).toHaveAccessibleName('Matra 9, khali, Ga');
});

test("a chakradar's opening starts at the phrase's speed", async ({ app }) => {
  await app.openComposition(GAT_ENDING);
  await app.tapIds('builder-open');
  await app.getRadio('Chakradar').click();
  await app.tapButton('Edit opening');
  await expect(app.getRadio('2')).toBeChecked();
});
