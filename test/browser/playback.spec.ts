import { expect, test } from '../support/browserTest';
import { buildComposition, buildParts } from '../support/compositions';
import { NO_ACCOMPANIMENT } from '../support/performances';
import { SURMALIKA } from '../support/pieces';

/** Routes everything sent to the speakers through an analyser as well. */
function installOutputMeter() {
  const { connect } = AudioNode.prototype;
  let analyser;
  AudioNode.prototype.connect = function (destination) {
    if (destination instanceof AudioDestinationNode) {
      connect.call(this, (analyser ??= new AnalyserNode(this.context)));
    }
    return connect.call(this, destination);
  };
  window.readOutputPeak = () => {
    const samples = new Float32Array(2048);
    analyser?.getFloatTimeDomainData(samples);
    return Math.max(...samples);
  };
}

const pollOutputPeak = (page) => expect.poll(() => page.evaluate(() => window.readOutputPeak()));

test.beforeEach(({ page }) => page.addInitScript(installOutputMeter));

test('Play makes sound and moves the playhead', async ({ app, page }) => {
  await app.openComposition(SURMALIKA);
  await app.tapIds('play');
  await pollOutputPeak(page).toBeGreaterThan(0.05);
  const firstBox = await app.getById('playhead').boundingBox();
  await expect.poll(() => app.getById('playhead').boundingBox()).not.toEqual(firstBox);
});

test('leaving the screen stops the sound', async ({ app, page }) => {
  await app.openComposition({ ...SURMALIKA, tempoBpm: 30 });
  await app.tapIds('play');
  await pollOutputPeak(page).toBeGreaterThan(0.05);
  await app.tapIds('back');
  await pollOutputPeak(page).toBe(0);
});

test('the grid scrolls to follow the playhead', async ({ app }) => {
  await app.openComposition(buildComposition('DhaTiRaKiTaTaKaDhin '.repeat(24), { tempoBpm: 400 }));
  await app.tapIds('play');
  await expect(app.getCell(22)).toBeInViewport();
});

test('a note keyed during a loop is heard without a restart', async ({ app, page }) => {
  const silence = buildComposition(', - - - - -', { taalId: 'dadra', tempoBpm: 400 });
  await app.openComposition(silence, { accompaniment: NO_ACCOMPANIMENT });
  await app.tapIds('playback-open');
  await app.getSwitch('Loop').click();
  await app.tapIds('play');
  await app.getCell(1).click();
  await app.pressKeys('P');
  await pollOutputPeak(page).toBeGreaterThan(0.05);
  await expect(app.getButton('Stop')).toBeVisible();
});

test('a tempo set on the panel is one edit', async ({ app }) => {
  await app.openComposition(SURMALIKA);
  await app.tapIds('playback-open');
  await app.tapButton('Increase Tempo', 3);
  await expect(app.getById('playback-tempo')).toHaveText('123 BPM');
  await app.tapButton('Undo');
  await expect(app.getById('playback-tempo')).toHaveText('120 BPM');
});

test('the panel still changes the sound after a refused From cursor', async ({ app, page }) => {
  const silence = buildComposition(', '.repeat(12), { tempoBpm: 30 });
  await app.openComposition(silence, { accompaniment: NO_ACCOMPANIMENT });
  await app.tapIds('play');
  await app.getCell(14).click();
  await app.tapButton('Play from cursor');
  await expect(app.getText('There are no notes to play here')).toBeVisible();
  await app.getSwitch('Drone').click();
  await pollOutputPeak(page).toBeGreaterThan(0.02);
});

test('a blank part sounds with the gat', async ({ app, page }) => {
  const lesson = buildParts(
    { Gat: 'S R G m P D', 'Taan 1': '~ ~ ~ ~ ~ ,' },
    { taalId: 'dadra', tempoBpm: 30 },
  );
  await app.openComposition(lesson, { accompaniment: NO_ACCOMPANIMENT });
  await app.getCell(12).click();
  await app.tapIds('playback-open');
  await app.getRadio('This part').click();
  await app.getSwitch('With the gat').click();
  await app.tapIds('play');
  await pollOutputPeak(page).toBeGreaterThan(0.05);
});

test('every playback option fits a small phone, under a row of notation', async ({ app, page }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await app.openComposition(buildParts({ Gat: 'S R', 'Taan 1': 'G m' }));
  await app.tapIds('playback-open');
  for (const locator of [
    app.getCell(1),
    app.getSwitch('Loop'),
    app.getSwitch('With the gat'),
    app.getButton('Increase Pitch of Sa'),
  ]) {
    await expect(locator).toBeInViewport({ ratio: 1 });
  }
});

test('the grid stays with the cursor while the keypad is up', async ({ app }) => {
  await app.openComposition(buildComposition('DhaTiRaKiTaTaKaDhin '.repeat(24), { tempoBpm: 400 }));
  await app.tapIds('play', 'playback-close', 'key-rest');
  await expect(app.getButton('Play')).toBeVisible();
  await expect(app.getCell(1)).toBeInViewport();
});
