import {
  createSampleBank,
  planPerformance,
  renderSamples,
  SAMPLE_RATE,
} from '../../src/music/sound';
import { buildComposition } from './compositions';

export const NO_ACCOMPANIMENT = { theka: false, metronome: false, drone: false, countIn: false };

/** Sa is 220 Hz. */
export const BANK = createSampleBank('A');

/** Defaults to one matra a second. */
export function planText(
  text,
  { accompaniment = NO_ACCOMPANIMENT, request = {}, ...overrides } = {},
) {
  return planPerformance({
    composition: buildComposition(text, { tempoBpm: 60, ...overrides }),
    accompaniment,
    ...request,
  });
}

export function renderSeconds(performance, startSeconds, seconds) {
  return renderSamples(
    performance,
    BANK,
    Math.round(startSeconds * SAMPLE_RATE),
    Math.round(seconds * SAMPLE_RATE),
  );
}
