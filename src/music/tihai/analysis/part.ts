import { getItemAt, haveSameItems } from '../../../utils/arrays';
import { sumNumbers } from '../../../utils/numbers';
import {
  countLayers,
  getMatraTick,
  getPartAim,
  type Composition,
  type Part,
  type Section,
} from '../../model';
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
  readonly isOverBudget: boolean;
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
  readonly work: number;
}

function analyzeLayers(
  composition: Composition,
  part: Part,
  surroundings: PartSurroundings,
): LayerAnalysis[] {
  const partSetting = getPartSetting(composition, part, surroundings);
  const { isOverBudget } = surroundings;
  const clock = createPartClock(part);
  return Array.from({ length: countLayers(part.sections) }, (_, layerIndex) => {
    const setting = { ...partSetting, layerIndex, clock };
    const source = { ...setting, type: composition.type, timeline: clock.timeline, isOverBudget };
    const { readings, fallback, isComplete, work } = readLayer(source);
    const tihais = readings.map((reading) => judgeReading(setting, reading));
    const fallbacks = fallback ? [judgeReading(setting, fallback)] : [];
    return { source, setting, tihais, fallbacks, isComplete, work };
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
    work: sumNumbers(layers.map((layer) => layer.work)),
  };
}

interface CacheEntry extends Pick<Composition, 'type' | 'raagId' | 'landingMatra'> {
  readonly part: Part;
  readonly surroundings: PartSurroundings;
  readonly layers: readonly LayerAnalysis[];
  readonly analysis: PartAnalysis;
}

// Every key looks up every part here, so a hit allocates nothing.
const entriesByFirstSection = new WeakMap<Section, CacheEntry>();

function hasSameLayers(
  entry: CacheEntry,
  composition: Composition,
  part: Part,
  surroundings: PartSurroundings,
): boolean {
  return (
    entry.type === composition.type &&
    entry.raagId === composition.raagId &&
    entry.landingMatra === composition.landingMatra &&
    entry.surroundings.mukhdaMatra === surroundings.mukhdaMatra &&
    entry.surroundings.hasGat === surroundings.hasGat &&
    entry.surroundings.isOverBudget === surroundings.isOverBudget &&
    entry.part.partIndex === part.partIndex &&
    entry.part.sectionIndex === part.sectionIndex &&
    entry.part.startIndex === part.startIndex &&
    haveSameItems(entry.part.sections, part.sections)
  );
}

function hasSameNeighbours({ surroundings }: CacheEntry, { nextPart, runOns }: PartSurroundings) {
  return (
    haveSameItems(surroundings.nextPart?.sections ?? [], nextPart?.sections ?? []) &&
    haveSameItems(surroundings.runOns, runOns)
  );
}

/** An unchanged part returns the same object, and keeps its tihais when only the next part changes. */
export function analyzePart(
  composition: Composition,
  part: Part,
  surroundings: PartSurroundings,
): PartAnalysis {
  const firstSection = getItemAt(part.sections, 0);
  const entry = entriesByFirstSection.get(firstSection);
  const isCurrent = entry !== undefined && hasSameLayers(entry, composition, part, surroundings);
  if (isCurrent && hasSameNeighbours(entry, surroundings)) return entry.analysis;

  const { type, raagId, landingMatra } = composition;
  const layers = isCurrent ? entry.layers : analyzeLayers(composition, part, surroundings);
  const analysis = joinLayers(composition, part, surroundings, layers);
  entriesByFirstSection.set(firstSection, {
    type,
    raagId,
    landingMatra,
    part,
    surroundings,
    layers,
    analysis,
  });
  return analysis;
}
