import { expect, test } from '../support/browserTest';
import { buildComposition } from '../support/compositions';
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
