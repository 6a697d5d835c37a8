// Lists what sounds within a range of stream ticks.
import { wrapIndex } from '../../utils/numbers';
import { getAccent, type Accent } from '../catalog';
import {
  addTicks,
  getCell,
  getEarlierTick,
  getLaterTick,
  listStrokes,
  locateTick,
  TICKS_PER_MATRA,
  type PerformedTick,
  type Stroke,
  type TickRange,
  type Ticks,
  type Timeline,
} from '../model';
import type { SwaraUnit } from '../units';
import {
  convertStreamTick,
  convertTickToSample,
  getPass,
  getPassIndex,
  locateBeat,
  type Pass,
  type Performance,
} from './performance';

/** A stroke in stream samples. */
export interface SoundEvent {
  readonly unit: Stroke['unit'];
  readonly startSample: number;
  readonly endSample: number;
  /** The sound decays freely after `endSample` instead of being stopped. */
  readonly ringsOut: boolean;
  /** The swara that this one glides into. It is the next event, and has no attack. */
  readonly meendTarget: SwaraUnit | null;
}

interface Click {
  readonly accent: Accent | null;
  readonly sample: number;
}

function listPasses(performance: Performance, streamRange: TickRange<Ticks>): Pass[] {
  const firstIndex = getPassIndex(performance, streamRange.startTick);
  const passCount = getPassIndex(performance, streamRange.endTick) - firstIndex + 1;
  return Array.from({ length: passCount }, (_, index) => getPass(performance, firstIndex + index));
}

/** The start of the nearest matra at or before `tick` that does not begin with a sustain. */
function findSustainOrigin(
  timeline: Timeline,
  layerIndex: number,
  tick: PerformedTick,
): PerformedTick {
  let originTick = addTicks(tick, -wrapIndex(tick, TICKS_PER_MATRA));
  while (originTick > 0 && getUnitKindAt(timeline, layerIndex, originTick) === 'sustain') {
    originTick = addTicks(originTick, -TICKS_PER_MATRA);
  }
  return originTick;
}

function getUnitKindAt(timeline: Timeline, layerIndex: number, tick: PerformedTick) {
  const { matraIndex, offsetTicks } = locateTick(timeline, tick);
  const cell = getCell(timeline.sections, { layerIndex, matraIndex });
  return cell?.[Math.floor((offsetTicks * cell.length) / TICKS_PER_MATRA)]?.kind;
}

/** A meend reaches only a swara that follows it without a silence, within the notes played. */
function findMeendTarget(
  { timeline, noteRange }: Performance,
  layerIndex: number,
  { unit, endTick }: Stroke,
): SwaraUnit | null {
  if (unit.kind !== 'swara' || !unit.meend || endTick >= noteRange.endTick) return null;
  const [next] = listStrokes(timeline, layerIndex, {
    startTick: endTick,
    endTick: addTicks(endTick, 1),
  });
  return next?.unit.kind === 'swara' ? next.unit : null;
}

export function listLayerEvents(
  performance: Performance,
  layerIndex: number,
  streamRange: TickRange<Ticks>,
): SoundEvent[] {
  const { timeline, noteRange } = performance;
  return listPasses(performance, streamRange).flatMap((pass) => {
    const firstTick = getEarlierTick(
      convertStreamTick(pass, streamRange.startTick),
      addTicks(noteRange.endTick, -1),
    );
    const originTick = findSustainOrigin(timeline, layerIndex, firstTick);
    const strokes = listStrokes(timeline, layerIndex, {
      startTick: getLaterTick(
        getLaterTick(pass.startTick, noteRange.startTick),
        // The stroke before the first sounding one may glide into it.
        findSustainOrigin(timeline, layerIndex, addTicks(originTick, -1)),
      ),
      endTick: getEarlierTick(noteRange.endTick, convertStreamTick(pass, streamRange.endTick)),
    });
    return strokes.map((stroke) => ({
      unit: stroke.unit,
      startSample: convertTickToSample(performance, stroke.tick + pass.streamOffset),
      endSample: convertTickToSample(
        performance,
        Math.min(stroke.endTick, noteRange.endTick) + pass.streamOffset,
      ),
      ringsOut: !performance.isLooping && stroke.endTick >= noteRange.endTick,
      meendTarget: findMeendTarget(performance, layerIndex, stroke),
    }));
  });
}

/** The matras that start in `streamRange`. Music that ends just before sam is given that sam too. */
function listBeats(performance: Performance, streamRange: TickRange<Ticks>) {
  return listPasses(performance, streamRange).flatMap((pass) => {
    const hasClosingSam =
      !performance.isLooping && locateBeat(performance, pass.endTick).matraNumber === 1;
    const startTick = getLaterTick(pass.startTick, convertStreamTick(pass, streamRange.startTick));
    const endTick = Math.min(
      pass.endTick + Number(hasClosingSam),
      streamRange.endTick - pass.streamOffset,
    );
    const beats = [];
    for (
      let tick = addTicks(startTick, -wrapIndex(startTick, TICKS_PER_MATRA));
      tick < endTick;
      tick = addTicks(tick, TICKS_PER_MATRA)
    ) {
      beats.push({ ...locateBeat(performance, tick), streamTick: tick + pass.streamOffset });
    }
    return beats;
  });
}

export function listThekaEvents(
  performance: Performance,
  streamRange: TickRange<Ticks>,
): SoundEvent[] {
  return listBeats(performance, streamRange).flatMap(({ taal, matraNumber, streamTick }) =>
    (taal.theka[matraNumber - 1] ?? []).flatMap((unit, unitIndex, units) => {
      const getUnitSample = (index: number) =>
        convertTickToSample(performance, streamTick + (index * TICKS_PER_MATRA) / units.length);
      if (unit.kind !== 'bol') return [];
      return {
        unit,
        startSample: getUnitSample(unitIndex),
        endSample: getUnitSample(unitIndex + 1),
        ringsOut: true,
        meendTarget: null,
      };
    }),
  );
}

/** The count-in is the matras before the entry, with their own accents. */
export function listClicks(performance: Performance, streamRange: TickRange<Ticks>): Click[] {
  const { taal, matraNumber } = locateBeat(performance, performance.entryTick);
  const countInMatras = performance.countInTicks / TICKS_PER_MATRA;
  const countInBeats = Array.from({ length: countInMatras }, (_, index) => ({
    taal,
    matraNumber: wrapIndex(matraNumber - 1 - countInMatras + index, taal.matras) + 1,
    streamTick: index * TICKS_PER_MATRA,
  }));
  const metronomeBeats = performance.accompaniment.metronome
    ? listBeats(performance, streamRange)
    : [];
  return [...countInBeats, ...metronomeBeats].map((beat) => ({
    accent: getAccent(beat.taal, beat.matraNumber),
    sample: convertTickToSample(performance, beat.streamTick),
  }));
}
