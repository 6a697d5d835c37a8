import type { Accent } from '../catalog';
import { synthesizeStrike } from './percussion';
import { synthesizeDrone, synthesizeHarmonium } from './reeds';
import { synthesizeTabla, type TablaSound } from './tabla';
import { getTonicFrequency, transposeFrequency, type Tonic } from './tuning';

const CLICKS = {
  sam: { frequencyHz: 1760, level: 1 },
  tali: { frequencyHz: 1320, level: 0.8 },
  khali: { frequencyHz: 620, level: 0.7 },
  matra: { frequencyHz: 990, level: 0.45 },
};

function synthesizeClick(accent: Accent | null): Float32Array {
  const { frequencyHz, level } = CLICKS[accent ?? 'matra'];
  const modes = [
    [1, 1, 0.018],
    [2.7, 0.3, 0.006],
  ] as const;
  return synthesizeStrike({ modes, noiseLevel: 0.3, noiseDecaySeconds: 0.001, level }, frequencyHz);
}

/** Every source sound for one tonic, synthesised on first use. No sample exceeds a peak of 1. */
export function createSampleBank(tonic: Tonic) {
  const tonicHz = getTonicFrequency(tonic);
  const cache = new Map<string, Float32Array>();

  function getCached(key: string, synthesize: () => Float32Array): Float32Array {
    const samples = cache.get(key) ?? synthesize();
    cache.set(key, samples);
    return samples;
  }

  return {
    tonic,
    getTone: (pitch: number) =>
      getCached(`tone:${pitch}`, () => synthesizeHarmonium(transposeFrequency(tonicHz, pitch))),
    getTabla: (sound: TablaSound) =>
      getCached(`tabla:${sound}`, () => synthesizeTabla(sound, tonicHz)),
    getClick: (accent: Accent | null) =>
      getCached(`click:${accent}`, () => synthesizeClick(accent)),
    getDrone: (ratio: number) => getCached(`drone:${ratio}`, () => synthesizeDrone(tonicHz, ratio)),
  };
}

export type SampleBank = ReturnType<typeof createSampleBank>;
