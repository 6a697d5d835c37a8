import { getItemAt } from '../../../utils/arrays';
import { createDependencyCache } from '../../../utils/memoize';
import { countLayers, getPartAim, type Composition, type Part } from '../../model';
import { doReadingsOverlap } from '../detection';
import { judgeReading, type TihaiSetting } from './judge';
import { readLayer, readRunOn } from './layer';
import { createPartClock } from './partClock';
import { getPartVerdict } from './summary';
import { checkPartInTaal } from './taalCheck';
import type { PartAnalysis, Tihai } from './tihai';

/** What a part's analysis depends on, beside its own sections. */
export interface PartSurroundings {
  readonly mukhdaMatra: number;
  /** Whether the piece opens with a line to return to, and not with a tihai of its own. */
  readonly hasGat: boolean;
  readonly nextPart: Part | undefined;
  /** The previous part's tihais that run on into this one. */
  readonly runOns: readonly Tihai[];
}

export function getPartSetting(
  composition: Composition,
  part: Part,
  { mukhdaMatra, hasGat }: Pick<PartSurroundings, 'mukhdaMatra' | 'hasGat'>,
): Omit<TihaiSetting, 'clock' | 'layerIndex'> {
  const aim = getPartAim(composition, part);
  return {
    partIndex: part.partIndex,
    raagId: composition.raagId,
    aim,
    aimMatra: aim === 'mukhda' ? mukhdaMatra : aim,
    // Any piece that starts on sam has its mukhda there, but only a gat takes over from a tihai.
    aimsAtMukhda: aim === 'mukhda' || (aim === mukhdaMatra && (aim !== 1 || hasGat)),
  };
}

function computePartAnalysis(
  composition: Composition,
  part: Part,
  surroundings: PartSurroundings,
): PartAnalysis {
  const { type } = composition;
  const { nextPart, runOns, mukhdaMatra } = surroundings;
  const setting = getPartSetting(composition, part, surroundings);
  const clock = createPartClock(part);

  function readTihais(layerIndex: number) {
    const source = { ...setting, type, layerIndex, timeline: clock.timeline };
    const { readings, fallback, isComplete } = readLayer(source);
    const own = readings.map((reading) => judgeReading({ ...setting, layerIndex, clock }, reading));
    const fallbacks = fallback ? [judgeReading({ ...setting, layerIndex, clock }, fallback)] : [];
    const last = own.at(-1);
    if (!nextPart || (last && concludesPart(part, last))) {
      return { tihais: own, fallbacks, isComplete };
    }

    const longClock = createPartClock(part, nextPart.sections);
    const longSource = { ...source, timeline: longClock.timeline };
    const runOn = readRunOn(longSource, part.sections.length, readings);
    const tihais = runOn
      ? [
          ...own.filter(({ reading }) => !doReadingsOverlap(reading, runOn)),
          judgeReading({ ...setting, layerIndex, clock: longClock }, runOn),
        ]
      : own;
    return { tihais, fallbacks, isComplete };
  }

  const isOwn = ({ layerIndex, landing }: Tihai) =>
    !runOns.some(
      (runOn) =>
        runOn.layerIndex === layerIndex &&
        landing.location.matraIndex <= runOn.landing.location.matraIndex,
    );
  const layers = Array.from({ length: countLayers(part.sections) }, (_, index) =>
    readTihais(index),
  );
  const anchored = layers.flatMap((layer) => layer.tihais).filter(isOwn);
  const tihais =
    anchored.length > 0 ? anchored : layers.flatMap((layer) => layer.fallbacks).filter(isOwn);
  const taalCheck = type === 'surmalika' ? checkPartInTaal(part, nextPart, mukhdaMatra) : null;
  return {
    tihais,
    taalCheck,
    verdict: getPartVerdict(tihais, taalCheck),
    isComplete: layers.every((layer) => layer.isComplete),
  };
}

/** A tihai that is complete in the part's last avartan leaves nothing to run on. */
function concludesPart(part: Part, { verdict, source, landing: { location } }: Tihai): boolean {
  const isComplete = verdict.tone === 'pass' || source !== 'automatic';
  return isComplete && part.endIndex - location.matraIndex <= location.taal.matras;
}

const getCachedAnalysis = createDependencyCache<PartAnalysis>();

/** An unchanged part returns the same object, so views can memoise on it. */
export function analyzePart(
  composition: Composition,
  part: Part,
  surroundings: PartSurroundings,
): PartAnalysis {
  const { type, raagId, landingMatra } = composition;
  const { mukhdaMatra, hasGat, nextPart, runOns } = surroundings;
  const { partIndex, sectionIndex, startIndex, sections } = part;
  const values: unknown[] = [
    type,
    raagId,
    landingMatra,
    mukhdaMatra,
    hasGat,
    partIndex,
    sectionIndex,
    startIndex,
  ];
  const dependencies = values.concat(sections, nextPart?.sections, runOns);
  return getCachedAnalysis(getItemAt(part.sections, 0), dependencies, () =>
    computePartAnalysis(composition, part, surroundings),
  );
}
