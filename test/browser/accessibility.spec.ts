import { AxeBuilder } from '@axe-core/playwright';
import { buildStorageRows, type AppDriver } from '../support/appDriver';
import { GAT_ENDING, LATE_TIHAI, PALTA, SURMALIKA } from '../support/pieces';
import { expect, test } from '../support/browserTest';

const ANIMATION_SETTLE_MS = 350;

/** Taps each button in turn, and runs axe on every state that this opens. */
async function auditStates(app: AppDriver, buttonNames: (string | RegExp)[]) {
  for (const name of buttonNames) {
    await app.getButton(name).first().click();
    if (name === 'Close') continue;
    await app.page.waitForTimeout(ANIMATION_SETTLE_MS);
    const { violations } = await new AxeBuilder({ page: app.page })
      .setLegacyMode()
      .options({ resultTypes: ['violations'] })
      .analyze();
    const serious = violations.filter(
      ({ impact }) => impact === 'serious' || impact === 'critical',
    );
    expect
      .soft(
        serious.map(({ id, nodes }) => `${id}: ${nodes[0].html}`),
        `after tapping ${name}`,
      )
      .toEqual([]);
  }
}

test('the first screens have no serious violations', async ({ app }) => {
  await app.launch();
  await auditStates(app, ['Settings', 'Back', /AI Mode/, /^Taal/, 'Close', 'Create', 'Suggest']);
});

test('the library and the editor have no serious violations', async ({ app }) => {
  await app.launch(
    buildStorageRows([{ ...SURMALIKA, raagId: 'bageshree' }, GAT_ENDING, PALTA, LATE_TIHAI]),
  );
  await auditStates(app, [
    /^Sargam/,
    /^Check/,
    'Close',
    /Section options/,
    'Close',
    'Export',
    'Close',
    /Edit details/,
    'Close',
    'Back',
  ]);
});

test('the tihai tools have no serious violations', async ({ app }) => {
  await app.openComposition(LATE_TIHAI);
  await auditStates(app, [
    /^Check/,
    'Close',
    'Layers and view',
    'Close',
    'Type or paste notation',
    'Close',
    /Select from/,
    'End selection',
    'Build a tihai',
    'Increase Gap',
    'Write to grid',
  ]);
});

test('Palta Mode has no serious violations', async ({ app }) => {
  await app.openComposition(PALTA);
  await auditStates(app, [
    'Change pattern',
    'Close',
    'Play',
    'Stop',
    'Start practice',
    'End session',
    'Done',
    'History',
  ]);
});
