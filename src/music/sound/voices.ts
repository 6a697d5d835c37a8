// Converts part of a performance into voices: source samples with a start, an end and a gain.
import { getRaag } from '../catalog';
import type { Composition } from '../model';
import { createSwara, getPitch } from '../units';
import { listClicks, listLayerEvents, listThekaEvents, type SoundEvent } from './events';
import { buildContour, type ContourPoint } from './ornaments';
import { countSamples, RING_OUT_SAMPLES, type Performance } from './performance';
import { getHarmoniumCycle, MAIN_REED_LEVEL } from './reeds';
import type { SampleBank } from './sampleBank';
import { convertSecondsToSamples, SAMPLE_RATE } from './samples';
import { getDrum, listBolSounds, type Drum } from './tabla';
import { getTonicFrequency, transposeFrequency } from './tuning';

export interface Voice {
  /** Looped when the voice is longer than it. */
  readonly source: Float32Array;
  /** With a contour, `source` is one cycle, which is read at the contour's frequency. */
  readonly contour?: readonly ContourPoint[];
  readonly startSample: number;
  endSample: number;
  readonly attackSamples: number;
  /** The fade is inside the voice, so consecutive voices of one instrument never overlap. */
  readonly releaseSamples: number;
  readonly gain: number;
}

const GAINS = { tabla: 1, melody: 0.5, theka: 0.75, click: 0.3, drone: 0.11 };
const TONE_ATTACK_SAMPLES = convertSecondsToSamples(0.012);
const TONE_RELEASE_SAMPLES = convertSecondsToSamples(0.03);
const DRUM_RELEASE_SAMPLES = convertSecondsToSamples(0.012);

/** An upper bound on the sum of all voices at any sample. */
export function getPeakGain({ audibleLayers, accompaniment }: Performance): number {
  const { theka, metronome, drone } = accompaniment;
  const layerGain = Math.max(1, audibleLayers.length) * GAINS.tabla;
  return (
    layerGain +
    Number(theka) * GAINS.theka +
    Number(metronome) * GAINS.click +
    Number(drone) * GAINS.drone
  );
}

function createStruckVoice(source: Float32Array, startSample: number, gain: number): Voice {
  return {
    source,
    startSample,
    endSample: startSample + source.length,
    attackSamples: 0,
    releaseSamples: DRUM_RELEASE_SAMPLES,
    gain,
  };
}

/** A drum rings until it is struck again or until a silence. `events` are in time order. */
function listDrumVoices(events: readonly SoundEvent[], bank: SampleBank, gain: number): Voice[] {
  const voices: Voice[] = [];
  const ringing = new Map<Drum, Voice>();
  const dampVoice = (voice: Voice | undefined, sample: number) => {
    if (voice) voice.endSample = Math.min(voice.endSample, sample);
  };
  events.forEach(({ unit, startSample, endSample, ringsOut }, index) => {
    for (const sound of unit.kind === 'bol' ? listBolSounds(unit.value) : []) {
      const voice = createStruckVoice(bank.getTabla(sound), startSample, gain);
      dampVoice(ringing.get(getDrum(sound)), startSample);
      ringing.set(getDrum(sound), voice);
      voices.push(voice);
    }
    const isFollowedBySilence = events[index + 1]?.startSample !== endSample;
    if (isFollowedBySilence && !ringsOut) ringing.forEach((voice) => dampVoice(voice, endSample));
  });
  return voices;
}

function listToneVoices(
  events: readonly SoundEvent[],
  bank: SampleBank,
  { baseOctave, raagId }: Composition,
): Voice[] {
  const transposition = getPitch(createSwara('S', baseOctave));
  const saHz = transposeFrequency(getTonicFrequency(bank.tonic), transposition);
  return events.flatMap(({ unit, startSample, endSample, ringsOut, meendTarget }, index) => {
    if (unit.kind !== 'swara') return [];
    const isMeendTarget = Boolean(events[index - 1]?.meendTarget);
    const releaseSamples = ringsOut ? RING_OUT_SAMPLES : TONE_RELEASE_SAMPLES;
    const envelope = {
      startSample,
      endSample: ringsOut ? endSample + RING_OUT_SAMPLES : endSample,
      attackSamples: isMeendTarget ? 0 : TONE_ATTACK_SAMPLES,
      releaseSamples: meendTarget ? 0 : releaseSamples,
    };
    if (!unit.kan && !unit.khatka && !meendTarget && !isMeendTarget) {
      const source = bank.getTone(getPitch(unit) + transposition);
      return { ...envelope, source, gain: GAINS.melody };
    }
    const note = { swara: unit, sampleCount: endSample - startSample, meendTarget };
    const contour = buildContour(note, getRaag(raagId), saHz);
    const highestHz = SAMPLE_RATE * Math.max(...contour.map((point) => point.cyclesPerSample));
    const source = getHarmoniumCycle(highestHz);
    return { ...envelope, source, contour, gain: GAINS.melody * MAIN_REED_LEVEL };
  });
}

/** The drone's second tone is Pa, or Ma in a raag without Pa, or else Sa again. */
function createDroneVoice(performance: Performance, bank: SampleBank): Voice {
  const { swaras } = getRaag(performance.composition.raagId);
  const fallbackRatio = swaras.has('m') ? 4 / 3 : 1;
  return {
    source: bank.getDrone(swaras.has('P') ? 3 / 2 : fallbackRatio),
    startSample: 0,
    endSample: countSamples(performance),
    attackSamples: convertSecondsToSamples(0.2),
    releaseSamples: RING_OUT_SAMPLES,
    gain: GAINS.drone,
  };
}

/** Lists at least the voices that sound in [startSample, endSample). */
export function listVoices(
  performance: Performance,
  bank: SampleBank,
  startSample: number,
  endSample: number,
): Voice[] {
  const { accompaniment, samplesPerTick } = performance;
  // Earlier strokes may still ring, and a later one decides where a fade begins.
  const streamRange = {
    startTick: Math.floor((startSample - RING_OUT_SAMPLES) / samplesPerTick),
    endTick: Math.ceil((endSample + DRUM_RELEASE_SAMPLES) / samplesPerTick) + 1,
  };
  const layerVoices = performance.audibleLayers.flatMap((layerIndex) => {
    const events = listLayerEvents(performance, layerIndex, streamRange);
    return [
      ...listToneVoices(events, bank, performance.composition),
      ...listDrumVoices(events, bank, GAINS.tabla),
    ];
  });
  const clickVoices = listClicks(performance, streamRange).map(({ accent, sample }) =>
    createStruckVoice(bank.getClick(accent), sample, GAINS.click),
  );
  return [
    ...layerVoices,
    ...clickVoices,
    ...(accompaniment.theka
      ? listDrumVoices(listThekaEvents(performance, streamRange), bank, GAINS.theka)
      : []),
    ...(accompaniment.drone ? [createDroneVoice(performance, bank)] : []),
  ];
}
