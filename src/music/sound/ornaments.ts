// Kan, khatka and meend as a pitch contour inside the note's own time, so no onset moves.
import { getItemAt } from '../../utils/arrays';
import { sumNumbers, wrapIndex } from '../../utils/numbers';
import type { Raag } from '../catalog';
import { getPitch, SWARA_INFO, SWARAS, type SwaraUnit } from '../units';
import { convertSecondsToSamples, SAMPLE_RATE } from './samples';
import { transposeFrequency } from './tuning';

/** The frequency is linear between points. `offset` is in samples from the note's onset. */
export interface ContourPoint {
  readonly offset: number;
  readonly cyclesPerSample: number;
}

interface OrnamentedNote {
  readonly swara: SwaraUnit;
  readonly sampleCount: number;
  readonly meendTarget: SwaraUnit | null;
}

const MAX_GRACE_SAMPLES = convertSecondsToSamples(0.075);
/** The share of a grace swara, and of a note with a meend, that is steady before the pitch moves. */
const GRACE_STEADY_FRACTION = 0.8;
const MEEND_STEADY_FRACTION = 0.25;
/** The share of the interval covered at equal steps of time. */
const MEEND_CURVE = [0, 0.16, 0.5, 0.84, 1];

/** The raag's next swara in `direction`. The other form of the same swara is not a neighbour. */
function findNeighbourPitch(raag: Raag, swara: SwaraUnit, direction: 1 | -1): number {
  const { syllable } = SWARA_INFO[swara.value];
  for (let pitch = getPitch(swara) + direction; ; pitch += direction) {
    const neighbour = getItemAt(SWARAS, wrapIndex(pitch, SWARAS.length));
    if (raag.swaras.has(neighbour) && SWARA_INFO[neighbour].syllable !== syllable) return pitch;
  }
}

function listGracePitches(raag: Raag, swara: SwaraUnit): number[] {
  const turn = swara.khatka
    ? [findNeighbourPitch(raag, swara, 1), getPitch(swara), findNeighbourPitch(raag, swara, -1)]
    : [];
  return [...(swara.kan ?? []).map(getPitch), ...turn];
}

/** The cycles completed from `start` up to `end`. */
export function countCycles(start: ContourPoint, end: ContourPoint): number {
  return ((end.offset - start.offset) * (start.cyclesPerSample + end.cyclesPerSample)) / 2;
}

function countContourCycles(contour: readonly ContourPoint[]): number {
  return sumNumbers(
    contour.slice(1).map((point, index) => countCycles(getItemAt(contour, index), point)),
  );
}

/**
 * Adds up to half a cycle to the middle of the closing glide, so that the note ends at phase 0,
 * where the next one begins. Each note of a chain can then be rendered without those before it.
 */
function roundToWholeCycles(contour: readonly ContourPoint[]): ContourPoint[] {
  const weights = contour.map(({ offset }, index) => {
    const isInsideGlide = index > contour.length - MEEND_CURVE.length && index < contour.length - 1;
    return { offset, cyclesPerSample: Number(isInsideGlide) };
  });
  const cycleCount = countContourCycles(contour);
  const correction = (Math.round(cycleCount) - cycleCount) / countContourCycles(weights);
  return contour.map(({ offset, cyclesPerSample }, index) => ({
    offset,
    cyclesPerSample: cyclesPerSample + correction * getItemAt(weights, index).cyclesPerSample,
  }));
}

/** `saHz` is the sounding frequency of madhya Sa. */
export function buildContour(
  { swara, sampleCount, meendTarget }: OrnamentedNote,
  raag: Raag,
  saHz: number,
): ContourPoint[] {
  const createPoint = (offset: number, pitch: number) => ({
    offset: Math.round(offset),
    cyclesPerSample: transposeFrequency(saHz, pitch) / SAMPLE_RATE,
  });
  const mainPitch = getPitch(swara);
  const gracePitches = listGracePitches(raag, swara);
  // The main swara lasts at least twice as long as a grace swara.
  const graceSamples = Math.min(MAX_GRACE_SAMPLES, sampleCount / (gracePitches.length + 2));
  const mainOffset = gracePitches.length * graceSamples;
  const opening = [
    ...gracePitches.flatMap((pitch, index) => [
      createPoint(index * graceSamples, pitch),
      createPoint((index + GRACE_STEADY_FRACTION) * graceSamples, pitch),
    ]),
    createPoint(mainOffset, mainPitch),
  ];
  if (!meendTarget) return [...opening, createPoint(sampleCount, mainPitch)];

  const glideSamples = (1 - MEEND_STEADY_FRACTION) * (sampleCount - mainOffset);
  const glide = MEEND_CURVE.map((share, index) =>
    createPoint(
      sampleCount - glideSamples * (1 - index / (MEEND_CURVE.length - 1)),
      mainPitch + share * (getPitch(meendTarget) - mainPitch),
    ),
  );
  return roundToWholeCycles([...opening, ...glide]);
}
