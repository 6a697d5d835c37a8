import { repeatItem } from '../../utils/arrays';
import { capitalizeWord } from '../../utils/strings';
import { getRaag, getTaal } from '../catalog';
import type { Octave, SwaraUnit, Unit } from '../units';
import type { Laya } from './laya';
import type { Ticks } from './time';

/** The types that are written or suggested. A palta is generated from a seed. */
export const COMPOSED_TYPES = ['tihai', 'surmalika'] as const;
export const COMPOSITION_TYPES = [...COMPOSED_TYPES, 'palta'] as const;
export type CompositionType = (typeof COMPOSITION_TYPES)[number];

export const MODES = ['expert', 'palta', 'ai'] as const;
export type Mode = (typeof MODES)[number];

export const LANDING_RULES = ['lastStroke', 'phraseEnd'] as const;
export type LandingRule = (typeof LANDING_RULES)[number];

export const PALTA_DIRECTIONS = ['asc', 'desc', 'both'] as const;
export type PaltaDirection = (typeof PALTA_DIRECTIONS)[number];

/** One matra of one layer. Its length is its division; null is a blank, which is not a rest. */
export type Cell = readonly Unit[] | null;

/** Where a part's tihais should land: the mukhda, or a 1-based matra number, where 1 is sam. */
export type Aim = 'mukhda' | number;

/** A P and G that take precedence over the automatic split. */
export interface SavedShape {
  /** "user" is set under Read as. */
  readonly source: 'builder' | 'user';
  readonly phraseTicks: Ticks;
  readonly gapTicks: Ticks;
}

/** How one tihai is read. It moves with the notes it covers and ends when any is replaced. */
export interface SavedReading {
  readonly layerIndex: number;
  /** From the start of the section that stores it to the tihai's first stroke. */
  readonly offsetTicks: Ticks;
  /** The extent of the notes it covers, which may continue into later sections. */
  readonly lengthTicks: Ticks;
  readonly shape: SavedShape | null;
  /** While null, either rule passes. */
  readonly landingRule: LandingRule | null;
}

export interface Section {
  /** A name begins a part. An unnamed section continues the part before it. */
  readonly name: string;
  readonly taalId: string;
  readonly avartans: number;
  /** Applies when the section begins a part. Null uses the composition's `landingMatra`. */
  readonly aim: Aim | null;
  /** The readings that start in this section. Those of one layer do not overlap. */
  readonly readings: readonly SavedReading[];
  /** Each layer has one cell per matra. All sections have the same layer count. */
  readonly layers: readonly (readonly Cell[])[];
}

export interface PaltaSpec {
  readonly seed: readonly SwaraUnit[];
  readonly direction: PaltaDirection;
  readonly grouping: number;
}

export interface PracticePlan {
  readonly startBpm: number;
  readonly stepBpm: number;
  readonly targetBpm: number;
  /** How many times the palta is played before each confirmation. */
  readonly loopCount: number;
  readonly hasMetronome: boolean;
}

/** The choices made before a composition exists. */
export interface CompositionSetup {
  readonly type: CompositionType;
  readonly mode: Mode;
  readonly raagId: string;
  /** Always the first section's taal; `replaceSections` maintains this. */
  readonly taalId: string;
  readonly laya: Laya;
  readonly tempoBpm: number;
  readonly baseOctave: Octave;
}

/** The musical document. The library adds its id and timestamps. */
export interface Composition extends CompositionSetup {
  readonly title: string;
  readonly notes: string;
  /** 1-based within the avartan. */
  readonly startMatra: number;
  /** The default aim: 1-based within the avartan, where 1 is sam. */
  readonly landingMatra: number;

  readonly paltaSpec: PaltaSpec | null;
  /** Null until the user changes a palta's default plan. */
  readonly practicePlan: PracticePlan | null;
  readonly sections: readonly Section[];
}

export function containsBol(cell: Cell): boolean {
  return cell?.some((unit) => unit.kind === 'bol') ?? false;
}

export function createBlankSection(taalId: string, avartans: number, layerCount: number): Section {
  const blankLayer = repeatItem<Cell>(null, avartans * getTaal(taalId).matras);
  return {
    name: '',
    taalId,
    avartans,
    aim: null,
    readings: [],
    layers: repeatItem(blankLayer, layerCount),
  };
}

export function getDefaultTitle({ raagId, type }: CompositionSetup): string {
  return `${getRaag(raagId).name} ${type}`;
}

/** Creates a composition with one blank avartan. */
export function createComposition(setup: CompositionSetup): Composition {
  const section = createBlankSection(setup.taalId, 1, 1);
  return {
    ...setup,
    title: getDefaultTitle(setup),
    notes: '',
    startMatra: 1,
    landingMatra: 1,

    paltaSpec: null,
    practicePlan: null,
    sections: [setup.type === 'surmalika' ? { ...section, name: 'Sthayi' } : section],
  };
}

export function replaceSections(
  composition: Composition,
  sections: readonly Section[],
): Composition {
  return { ...composition, sections, taalId: sections[0]?.taalId ?? composition.taalId };
}

/** The section's name, or a default for an unnamed one. */
export function getSectionTitle({ sections, type }: Composition, sectionIndex: number): string {
  const isWholeFirstPart = sectionIndex === 0 && sections[1]?.name !== '';
  return (
    sections[sectionIndex]?.name ||
    (isWholeFirstPart ? capitalizeWord(type) : `Section ${sectionIndex + 1}`)
  );
}

/** "Tihai · Yaman · Jhaptaal". */
export function describeSetup({
  type,
  raagId,
  taalId,
}: Pick<CompositionSetup, 'type' | 'raagId' | 'taalId'>): string {
  return `${capitalizeWord(type)} · ${getRaag(raagId).name} · ${getTaal(taalId).name}`;
}
