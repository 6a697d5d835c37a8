import { BUNDLED_BOLS, formatBolInLatin, getBolStroke } from '../units';
import { synthesizeStrike, type StrikeModel } from './percussion';

export type Drum = 'dayan' | 'bayan';

const BAYAN_HZ = 88;

// The dayan's loaded head has near-harmonic modes, tuned here to Sa.
const TABLA_SOUNDS = {
  // Struck on the rim: the fundamental is damped and the upper modes ring.
  na: {
    drum: 'dayan',
    modes: [
      [1, 0.15, 0.05],
      [2, 1, 0.2],
      [3, 0.8, 0.16],
      [4, 0.45, 0.11],
      [5, 0.28, 0.07],
      [7.1, 0.16, 0.025],
    ],
    noiseLevel: 0.9,
    noiseDecaySeconds: 0.003,
    level: 0.55,
  },
  tin: {
    drum: 'dayan',
    modes: [
      [1, 0.7, 0.17],
      [2, 1, 0.22],
      [3, 0.3, 0.12],
      [4, 0.12, 0.06],
    ],
    noiseLevel: 0.4,
    noiseDecaySeconds: 0.003,
    level: 0.5,
  },
  tun: {
    drum: 'dayan',
    modes: [
      [1, 1, 0.26],
      [2, 0.25, 0.14],
      [3, 0.1, 0.07],
    ],
    noiseLevel: 0.3,
    noiseDecaySeconds: 0.003,
    level: 0.55,
  },
  ti: {
    drum: 'dayan',
    modes: [
      [1.3, 1, 0.016],
      [2.4, 0.7, 0.012],
      [3.9, 0.45, 0.008],
    ],
    noiseLevel: 1.4,
    noiseDecaySeconds: 0.006,
    level: 0.5,
  },
  ra: {
    drum: 'dayan',
    modes: [
      [1.6, 0.8, 0.014],
      [2.9, 1, 0.011],
      [4.6, 0.5, 0.007],
    ],
    noiseLevel: 1.5,
    noiseDecaySeconds: 0.005,
    level: 0.44,
  },
  // A kathak count is clapped. The clap is the right hand's, so it damps the dayan.
  clap: {
    drum: 'dayan',
    modes: [
      [4.3, 1, 0.012],
      [6.1, 0.7, 0.009],
    ],
    noiseLevel: 3.2,
    noiseDecaySeconds: 0.02,
    level: 0.55,
  },
  // The upper modes carry the bass stroke on a phone speaker.
  ge: {
    drum: 'bayan',
    modes: [
      [1, 1, 0.22],
      [2, 0.5, 0.14],
      [3, 0.25, 0.09],
      [4.2, 0.14, 0.03],
    ],
    noiseLevel: 0.2,
    noiseDecaySeconds: 0.004,
    bend: 0.26,
    level: 0.45,
  },
  ka: {
    drum: 'bayan',
    modes: [
      [2.1, 1, 0.014],
      [3.7, 0.8, 0.012],
      [6.3, 0.5, 0.009],
    ],
    noiseLevel: 2.6,
    noiseDecaySeconds: 0.013,
    level: 0.45,
  },
} as const satisfies Record<string, StrikeModel & { drum: Drum }>;

export type TablaSound = keyof typeof TABLA_SOUNDS;

/** The first pattern that matches a custom bol names the bundled bol it sounds like. */
const NEAREST_BOL_PATTERNS: readonly (readonly [RegExp, string])[] = [
  [/^dh(i|ee|u)[nm]/, 'dhin'],
  [/^dh[eir]/, 'dhe'],
  [/^(dh|jh|b)/, 'dha'],
  [/^g/, 'ge'],
  [/^[kcq][rd]/, 'kre'],
  [/^[kcq]/, 'ka'],
  [/^[td]h?[uo]/, 'tun'],
  [/^[td]h?(i|ee)[nm]/, 'tin'],
  [/^([td]h?a|[nm])/, 'na'],
];

function isTablaSound(name: string): name is TablaSound {
  return name in TABLA_SOUNDS;
}

/** The sounds struck together for `bol`: dha is na with ge. */
export function listBolSounds(bol: string): TablaSound[] {
  // The ṭa of kiṭa is compared as ta, but is played as a closed stroke.
  if (bol === 'ṭa') return ['ti'];
  const stroke = getBolStroke(bol);
  const nearestBol = BUNDLED_BOLS.has(stroke)
    ? stroke
    : NEAREST_BOL_PATTERNS.find(([pattern]) => pattern.test(formatBolInLatin(stroke)))?.[1];
  return BUNDLED_BOLS.get(nearestBol ?? 'ti')?.sounds.filter(isTablaSound) ?? [];
}

export function getDrum(sound: TablaSound): Drum {
  return TABLA_SOUNDS[sound].drum;
}

export function synthesizeTabla(sound: TablaSound, tonicHz: number): Float32Array {
  return synthesizeStrike(TABLA_SOUNDS[sound], getDrum(sound) === 'dayan' ? tonicHz : BAYAN_HZ);
}
