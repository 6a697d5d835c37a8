import { getItemAt } from '../../utils/arrays';
import { createDependencyCache } from '../../utils/memoize';
import { sumNumbers, wrapIndex } from '../../utils/numbers';
import { getRaag, type Raag } from '../catalog';
import {
  countLayers,
  countSectionMatras,
  getLayerCells,
  type Composition,
  type Section,
  type UnitAddress,
} from '../model';
import { findSwaraAtPitch, getPitch, SWARAS, type SwaraUnit, type Unit } from '../units';

interface RaagFinding {
  readonly address: UnitAddress;
  readonly swara: SwaraUnit;
}

export interface OutsideRaagFinding extends RaagFinding {
  /** Set when `swara` is one of the grace swaras of the note at `address`. */
  readonly kanIndex: number | null;
}

export interface DirectionHint extends RaagFinding {
  /** The direction in which the melody passes through the swara. */
  readonly direction: 'rising' | 'falling';
}

export function isOutsideRaag(raag: Raag, unit: Unit): boolean {
  return unit.kind === 'swara' && !raag.swaras.has(unit.value);
}

const getCachedFindings = createDependencyCache<readonly OutsideRaagFinding[]>();

/** Each `matraIndex` counts from the start of the section. */
function listSectionFindings(raag: Raag, section: Section): readonly OutsideRaagFinding[] {
  return getCachedFindings(section, [raag], () => {
    const findings: OutsideRaagFinding[] = [];
    section.layers.forEach((cells, layerIndex) => {
      cells.forEach((cell, matraIndex) => {
        cell?.forEach((unit, unitIndex) => {
          if (unit.kind !== 'swara') return;
          const addIfOutside = (swara: SwaraUnit, kanIndex: number | null) => {
            if (!isOutsideRaag(raag, swara)) return;
            findings.push({ address: { layerIndex, matraIndex, unitIndex }, swara, kanIndex });
          };
          unit.kan?.forEach(addIfOutside);
          addIfOutside(unit, null);
        });
      });
    });
    return findings;
  });
}

/** Swaras and kans that are in neither the aroha nor the avaroha, by section, layer and position. */
export function listOutsideRaag({ raagId, sections }: Composition): OutsideRaagFinding[] {
  let endIndex = 0;
  return sections.flatMap((section) => {
    const startIndex = endIndex;
    endIndex += countSectionMatras(section);
    return listSectionFindings(getRaag(raagId), section).map((finding) => ({
      ...finding,
      address: { ...finding.address, matraIndex: startIndex + finding.address.matraIndex },
    }));
  });
}

export function countOutsideRaag({ raagId, sections }: Composition): number {
  return sumNumbers(
    sections.map((section) => listSectionFindings(getRaag(raagId), section).length),
  );
}

// More than the 71 intervals that three octaves hold, so no two moves share a key.
const MOVE_KEY_STRIDE = 128;

/** Identifies a melodic move independently of its octave. */
export function getMoveKey(fromPitch: number, toPitch: number): number {
  return MOVE_KEY_STRIDE * wrapIndex(fromPitch, SWARAS.length) + toPitch - fromPitch;
}

function listMoveKeys(line: readonly SwaraUnit[]): number[] {
  return line
    .slice(1)
    .map((swara, index) => getMoveKey(getPitch(getItemAt(line, index)), getPitch(swara)));
}

/** Splits a layer at rests, blanks and bols, and merges immediately repeated swaras. */
function listMelodicLines({ sections }: Composition, layerIndex: number): RaagFinding[][] {
  const lines: RaagFinding[][] = [[]];
  getLayerCells(sections, layerIndex).forEach((cell, matraIndex) => {
    (cell ?? [null]).forEach((unit, unitIndex) => {
      const line = getItemAt(lines, -1);
      const previous = line.at(-1);
      if (unit?.kind === 'swara') {
        if (previous && getPitch(previous.swara) === getPitch(unit)) return;
        line.push({ address: { layerIndex, matraIndex, unitIndex }, swara: unit });
      } else if (unit?.kind !== 'sustain' && previous) {
        lines.push([]);
      }
    });
  });
  return lines;
}

/** Rises through a descent-only swara, and the reverse, unless the raag's own lines have the move. */
export function listDirectionHints(composition: Composition): DirectionHint[] {
  const raag = getRaag(composition.raagId);
  const knownMoves = new Set([raag.aroha, raag.avaroha, ...raag.pakad].flatMap(listMoveKeys));
  const hints: DirectionHint[] = [];
  for (let layerIndex = 0; layerIndex < countLayers(composition.sections); layerIndex++) {
    for (const line of listMelodicLines(composition, layerIndex)) {
      for (let index = 1; index < line.length - 1; index++) {
        const finding = getItemAt(line, index);
        const pitch = getPitch(finding.swara);
        const nextPitch = getPitch(getItemAt(line, index + 1).swara);
        const isRising = nextPitch > pitch;
        const wasRising = pitch > getPitch(getItemAt(line, index - 1).swara);
        if (isRising !== wasRising || isOutsideRaag(raag, finding.swara)) continue;
        const scale = isRising ? raag.aroha : raag.avaroha;
        if (scale.some(({ value }) => value === finding.swara.value)) continue;
        if (!knownMoves.has(getMoveKey(pitch, nextPitch))) {
          hints.push({ ...finding, direction: isRising ? 'rising' : 'falling' });
        }
      }
    }
  }
  return hints;
}

/** The raag's nearest swara below and above `swara`, within the three octaves. */
export function listNearestSwaras(raag: Raag, swara: SwaraUnit): SwaraUnit[] {
  return [-1, 1].flatMap((direction) => {
    let candidate = findSwaraAtPitch(getPitch(swara) + direction);
    while (candidate && isOutsideRaag(raag, candidate)) {
      candidate = findSwaraAtPitch(getPitch(candidate) + direction);
    }
    return candidate ?? [];
  });
}
