import { expect, test } from '../support/browserTest';
import { buildParts } from '../support/compositions';

test('the verdict of a long surmalika counts a note in its last part', async ({ app }) => {
  const parts = Array.from({ length: 20 }, (_, index) => [`Line ${index + 1}`, 'S R G m']);
  await app.openComposition(
    buildParts({ ...Object.fromEntries(parts), Last: 'S r' }, { type: 'surmalika' }),
  );
  await expect(app.getButton('Check: 1 outside raag')).toBeVisible();
});
