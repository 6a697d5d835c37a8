import { wrapIndex } from '../../../../utils/numbers';
import {
  addTicks,
  buildTimeline,
  convertMatraRange,
  convertToTimelineTick,
  FIRST_PERFORMED_TICK,
  getEarlierTick,
  getLaterTick,
  listReadings,
  listStrokes,
  locateTick,
  TICKS_PER_MATRA,
  type Composition,
  type LandingRule,
  type MatraRange,
  type PerformedRange,
  type PerformedTick,
  type Stroke,
  type TickLocation,
  type Ticks,
  type Timeline,
} from '../../../model';
import { getTihaiEndTick, readTihai, type TihaiReading } from './reading';

export const MAX_CHECKED_STROKE_COUNT = 2048;
const SCAN_WINDOW_TICKS = 64 * TICKS_PER_MATRA;

/** A selection, or a whole layer. */
export type CheckScope = MatraRange | { readonly layerIndex: number };

interface Landing {
  readonly rule: LandingRule;
  readonly tick: PerformedTick;
  readonly location: TickLocation;
  /** Signed distance from the nearest landing matra; positive is late. */
  readonly missTicks: Ticks;
}

export interface TihaiCheck {
  readonly status: 'pass' | 'miss' | 'phraseTooShort' | 'noRepeats';
  readonly scope: CheckScope;
  readonly timeline: Timeline;
  readonly landingMatra: number;
  readonly reading: TihaiReading | null;
  readonly landing: Landing;
  /** The rule that the tihai is held to. While null, either passes. */
  readonly landingRule: LandingRule | null;
  /** Set when the stored rule misses and this one would pass. */
  readonly passingAlternative: LandingRule | null;
  /** True when the scope has more than MAX_CHECKED_STROKE_COUNT strokes. */
  readonly isTruncated: boolean;
}

/** Scans backwards, so the cost is bounded by `minCount` and not by the length of `range`. */
function listLastStrokes(
  timeline: Timeline,
  layerIndex: number,
  range: PerformedRange,
  minCount: number,
): Stroke[] {
  let strokes: Stroke[] = [];
  let endTick = range.endTick;
  while (endTick > range.startTick && strokes.length < minCount) {
    const startTick = getLaterTick(range.startTick, addTicks(endTick, -SCAN_WINDOW_TICKS));
    strokes = listStrokes(timeline, layerIndex, { startTick, endTick }).concat(strokes);
    endTick = startTick;
  }
  const lastStroke = strokes.at(-1);
  if (lastStroke) lastStroke.endTick = getEarlierTick(lastStroke.endTick, range.endTick);
  return strokes;
}

function measureLanding(
  timeline: Timeline,
  rule: LandingRule,
  tick: PerformedTick,
  landingMatra: number,
): Landing {
  const location = locateTick(timeline, tick);
  const distance = (location.matraNumber - landingMatra) * TICKS_PER_MATRA + location.offsetTicks;
  // A taal that has no such matra must not pass by wrapping round.
  if (landingMatra > location.taal.matras) return { rule, tick, location, missTicks: distance };
  const cycleTicks = location.taal.matras * TICKS_PER_MATRA;
  const lateTicks = wrapIndex(distance, cycleTicks);
  return {
    rule,
    tick,
    location,
    missTicks: lateTicks > cycleTicks / 2 ? lateTicks - cycleTicks : lateTicks,
  };
}

/** Checks the tihai that ends `scope`. Returns null when the scope has no strokes. */
export function checkTihai(
  composition: Composition,
  scope: CheckScope = { layerIndex: 0 },
): TihaiCheck | null {
  const { landingMatra } = composition;
  const timeline = buildTimeline(composition.sections);
  const range =
    'startIndex' in scope
      ? convertMatraRange(timeline, scope)
      : { startTick: FIRST_PERFORMED_TICK, endTick: timeline.endTick };
  const scannedStrokes = listLastStrokes(
    timeline,
    scope.layerIndex,
    range,
    MAX_CHECKED_STROKE_COUNT + 1,
  );
  const finalStroke = scannedStrokes.at(-1);
  if (!finalStroke) return null;

  const savedReading = listReadings(composition.sections).findLast(
    ({ layerIndex, startTick }) =>
      layerIndex === scope.layerIndex &&
      convertToTimelineTick(timeline, startTick) >= range.startTick,
  );
  const saved = savedReading?.shape
    ? { ...savedReading.shape, startTick: convertToTimelineTick(timeline, savedReading.startTick) }
    : null;
  const landingRule = savedReading?.landingRule ?? null;
  const recentStrokes = scannedStrokes.slice(-MAX_CHECKED_STROKE_COUNT);
  // The stroke limit applies to automatic detection only; a saved reading is read from its start.
  const earlierStrokes = saved
    ? listStrokes(timeline, scope.layerIndex, {
        startTick: saved.startTick,
        endTick: recentStrokes[0]?.tick ?? FIRST_PERFORMED_TICK,
      })
    : [];
  const reading = readTihai(earlierStrokes.concat(recentStrokes), saved);
  const isAutomatic = !reading || reading.source === 'automatic';
  const isTruncated = isAutomatic && scannedStrokes.length > MAX_CHECKED_STROKE_COUNT;

  const lastStrokeTick = (reading?.lastStroke ?? finalStroke).tick;
  const byLastStroke = measureLanding(timeline, 'lastStroke', lastStrokeTick, landingMatra);
  const base = {
    scope,
    timeline,
    landingMatra,
    reading,
    isTruncated,
    landing: byLastStroke,
    landingRule,
    passingAlternative: null,
  };
  if (!reading) return { ...base, status: 'noRepeats' };
  if (reading.phraseTicks < TICKS_PER_MATRA) return { ...base, status: 'phraseTooShort' };

  const landings = [
    byLastStroke,
    measureLanding(timeline, 'phraseEnd', getTihaiEndTick(reading), landingMatra),
  ];
  const passing = landings.find(({ missTicks }) => missTicks === 0);
  const landing = landings.find(({ rule }) => rule === landingRule) ?? passing ?? byLastStroke;
  if (landing.missTicks === 0) return { ...base, landing, status: 'pass' };
  return { ...base, landing, status: 'miss', passingAlternative: passing?.rule ?? null };
}

const MIN_CLOSING_PHRASE_STROKE_COUNT = 3;

/** In a surmalika, short repeats occur by chance, so they count as a tihai only if they land. */
export function isDeliberateTihai({ reading, status }: TihaiCheck): boolean {
  if (!reading) return false;
  const matchCount = (reading.phrases[0]?.length ?? 0) - reading.differences.length;
  return matchCount >= MIN_CLOSING_PHRASE_STROKE_COUNT || (matchCount > 1 && status === 'pass');
}

/** The check that represents a whole piece: that of the first layer with a tihai. */
export function checkMainTihai(composition: Composition): TihaiCheck | null {
  if (composition.type === 'palta') return null;
  let fallback: TihaiCheck | null = null;
  for (const layerIndex of composition.sections[0]?.layers.keys() ?? []) {
    const check = checkTihai(composition, { layerIndex });
    if (check?.reading && (composition.type === 'tihai' || isDeliberateTihai(check))) return check;
    fallback ??= check;
  }
  return composition.type === 'tihai' ? fallback : null;
}
