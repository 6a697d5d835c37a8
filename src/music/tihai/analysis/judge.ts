// Gives a reading its verdict and its place on the grid.
import {
  getLaterTick,
  TICKS_PER_MATRA,
  type LandingRule,
  type PerformedRange,
  type PerformedTick,
} from '../../model';
import {
  doRepeatsAgree,
  getClosingStroke,
  hasAddedLanding,
  hasUnequalGaps,
  isEvenlySpaced,
  type TihaiReading,
} from '../detection';
import { measureMiss } from './aim';
import { classifyTihai, getInnerTihai } from './form';
import { listSavedReadings } from './layer';
import { getMarks } from './marks';
import { locateClockTick, placeRange } from './partClock';
import type { Landing, Tihai, TihaiStatus, VerdictTone } from './tihai';
import { formatStatus } from './verdictText';

/** Where a reading is, and what it aims at. */
export type TihaiSetting = Pick<
  Tihai,
  'partIndex' | 'layerIndex' | 'clock' | 'raagId' | 'aim' | 'aimMatra' | 'aimsAtMukhda'
>;

const STATUS_TONES: Readonly<Record<TihaiStatus, VerdictTone>> = {
  lands: 'pass',
  meetsMukhda: 'pass',
  noLandingStroke: 'warning',
  repeatsDiffer: 'warning',
  extraRepeat: 'warning',
  misses: 'fail',
  unequalGaps: 'fail',
  phraseTooShort: 'fail',
};

/** From the first stroke to the end of the last, on the tihai's clock. */
export function getPerformedRange({ phrases, lastStroke }: TihaiReading): PerformedRange {
  return {
    startTick: phrases[0].startTick,
    endTick: getLaterTick(phrases[2].endTick, lastStroke.endTick),
  };
}

export function getLandingTick(reading: TihaiReading, rule: LandingRule): PerformedTick {
  return rule === 'lastStroke' ? reading.lastStroke.tick : reading.phrases[2].endTick;
}

export function measureLanding(
  { clock, aimMatra }: Pick<Tihai, 'clock' | 'aimMatra'>,
  reading: TihaiReading,
  rule: LandingRule,
): Landing {
  const location = locateClockTick(clock, getLandingTick(reading, rule));
  return { rule, location, missTicks: measureMiss(location, aimMatra) };
}

/** A saved rule belongs to the tihai whose ending it covers. */
function findHeldRule({ clock, layerIndex }: TihaiSetting, reading: TihaiReading) {
  const saved = listSavedReadings(clock.timeline, layerIndex).find(
    ({ startTick, endTick, landingRule }) =>
      landingRule &&
      startTick <= reading.lastStroke.tick &&
      endTick > getClosingStroke(reading).tick,
  );
  return saved?.landingRule ?? null;
}

function chooseLanding(setting: TihaiSetting, reading: TihaiReading, heldRule: LandingRule | null) {
  const byLastStroke = measureLanding(setting, reading, 'lastStroke');
  // R = 3P + 2G says nothing about repeats of other lengths.
  if (heldRule === 'lastStroke' || !isEvenlySpaced(reading)) return byLastStroke;
  const byPhraseEnd = measureLanding(setting, reading, 'phraseEnd');
  const passesOnlyByPhraseEnd = byLastStroke.missTicks !== 0 && byPhraseEnd.missTicks === 0;
  return heldRule === 'phraseEnd' || passesOnlyByPhraseEnd ? byPhraseEnd : byLastStroke;
}

function getStatus(
  reading: TihaiReading,
  landing: Landing,
  hasLandingStroke: boolean,
  meetsMukhda: boolean,
): TihaiStatus {
  if (reading.phraseTicks < TICKS_PER_MATRA) return 'phraseTooShort';
  if (hasUnequalGaps(reading)) return 'unequalGaps';
  if (landing.missTicks !== 0) return 'misses';
  if (reading.slips.length > 0) return 'repeatsDiffer';
  if (reading.repeatCount > 3) return 'extraRepeat';
  if (hasLandingStroke) return 'lands';
  return meetsMukhda ? 'meetsMukhda' : 'noLandingStroke';
}

export function judgeReading(setting: TihaiSetting, reading: TihaiReading): Tihai {
  const { partIndex, layerIndex, clock, raagId, aim, aimMatra, aimsAtMukhda } = setting;
  const heldRule = findHeldRule(setting, reading);
  const landing = chooseLanding(setting, reading, heldRule);
  const isOnAim = landing.missTicks === 0;
  const hasLandingStroke =
    isOnAim && measureLanding(setting, reading, 'lastStroke').missTicks === 0;
  const meetsMukhda = isOnAim && !hasLandingStroke && aimsAtMukhda;
  const status = getStatus(reading, landing, hasLandingStroke, meetsMukhda);
  return {
    partIndex,
    layerIndex,
    clock,
    raagId,
    aim,
    aimMatra,
    aimsAtMukhda,
    status,
    verdict: {
      tone: STATUS_TONES[status],
      label: formatStatus({ aim, status, landing, reading }),
    },
    range: placeRange(clock, getPerformedRange(reading)),
    marks: getMarks(clock, layerIndex, reading, hasLandingStroke),
    start: locateClockTick(clock, reading.phrases[0].startTick),
    landing,
    heldRule,
    phraseTicks: reading.phraseTicks,
    gapTicks: reading.gapTicks,
    source: reading.source,
    form: classifyTihai(clock.timeline, layerIndex, reading),
    variation: reading.variation,
    inner: getInnerTihai(reading),
    doRepeatsAgree: doRepeatsAgree(reading),
    hasAddedLanding: hasAddedLanding(reading),
    meetsMukhda,
    reading,
  };
}
