import { getItemAt } from '../../../utils/arrays';
import { createDependencyCache } from '../../../utils/memoize';
import { countLayers, getMatraTick, getPartAim, type Composition, type Part } from '../../model';
import { doReadingsOverlap } from '../detection';
import { judgeReading, type TihaiSetting } from './judge';
import { readLayer, readRunOn, type LayerSource } from './layer';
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

/** What a part's own notes give in one layer. */
interface LayerAnalysis {
  readonly source: LayerSource;
  readonly setting: TihaiSetting;
  readonly tihais: readonly Tihai[];
  readonly fallbacks: readonly Tihai[];
  readonly isComplete: boolean;
}

function analyzeLayers(
  composition: Composition,
  part: Part,
  surroundings: PartSurroundings,
): LayerAnalysis[] {
  const partSetting = getPartSetting(composition, part, surroundings);
  const clock = createPartClock(part);
  return Array.from({ length: countLayers(part.sections) }, (_, layerIndex) => {
    const setting = { ...partSetting, layerIndex, clock };
    const source = { ...setting, type: composition.type, timeline: clock.timeline };
    const { readings, fallback, isComplete } = readLayer(source);
    const tihais = readings.map((reading) => judgeReading(setting, reading));
    const fallbacks = fallback ? [judgeReading(setting, fallback)] : [];
    return { source, setting, tihais, fallbacks, isComplete };
  });
}

/** A tihai that is complete in the part's last avartan leaves nothing to run on. */
function concludesPart(part: Part, { verdict, source, landing: { location } }: Tihai): boolean {
  const isComplete = verdict.tone === 'pass' || source !== 'automatic';
  return isComplete && part.endIndex - location.matraIndex <= location.taal.matras;
}

function includeRunOn(part: Part, nextPart: Part, { source, setting, tihais }: LayerAnalysis) {
  const last = tihais.at(-1);
  if (last && concludesPart(part, last)) return tihais;
  const clock = createPartClock(part, nextPart.sections);
  const runOn = readRunOn(
    { ...source, timeline: clock.timeline },
    part.sections.length,
    tihais.map(({ reading }) => reading),
  );
  if (!runOn) return tihais;
  return [
    ...tihais.filter(({ reading }) => !doReadingsOverlap(reading, runOn)),
    judgeReading({ ...setting, clock }, runOn),
  ];
}

function joinLayers(
  { type }: Composition,
  part: Part,
  { nextPart, runOns, mukhdaMatra }: PartSurroundings,
  layers: readonly LayerAnalysis[],
): PartAnalysis {
  const isOwn = ({ layerIndex, landing }: Tihai) =>
    !runOns.some(
      (runOn) =>
        runOn.layerIndex === layerIndex &&
        landing.location.matraIndex <= runOn.landing.location.matraIndex,
    );
  const anchored = layers
    .flatMap((layer) => (nextPart ? includeRunOn(part, nextPart, layer) : layer.tihais))
    .filter(isOwn);
  const tihais =
    anchored.length > 0 ? anchored : layers.flatMap((layer) => layer.fallbacks).filter(isOwn);
  const taalCheck = type === 'surmalika' ? checkPartInTaal(part, nextPart, mukhdaMatra) : null;
  return {
    tihais,
    runOns: tihais.filter(({ range }) => range.endTick > getMatraTick(part.endIndex)),
    taalCheck,
    verdict: getPartVerdict(tihais, taalCheck),
    isComplete: layers.every((layer) => layer.isComplete),
  };
}

const getCachedLayers = createDependencyCache<readonly LayerAnalysis[]>();
const getCachedAnalysis = createDependencyCache<PartAnalysis>();

/** An unchanged part returns the same object, and keeps its tihais when only the next part changes. */
export function analyzePart(
  composition: Composition,
  part: Part,
  surroundings: PartSurroundings,
): PartAnalysis {
  const { type, raagId, landingMatra } = composition;
  const { mukhdaMatra, hasGat, nextPart, runOns } = surroundings;
  const { partIndex, sectionIndex, startIndex, sections } = part;
  const layers = getCachedLayers(
    getItemAt(sections, 0),
    [
      type,
      raagId,
      landingMatra,
      mukhdaMatra,
      hasGat,
      partIndex,
      sectionIndex,
      startIndex,
      ...sections,
    ],
    () => analyzeLayers(composition, part, surroundings),
  );
  return getCachedAnalysis(layers, [...(nextPart?.sections ?? []), ...runOns], () =>
    joinLayers(composition, part, surroundings, layers),
  );
}
