// A raag as a graph. Only the moves in its aroha, avaroha and pakad exist, and each node
// remembers the note before it, so that a zigzag is followed through and not cut short.
import type { Raag } from '../../../src/music/catalog';
import { getMoveKey } from '../../../src/music/melody';
import {
  findSwaraAtPitch,
  getPitch,
  SWARAS,
  type Swara,
  type SwaraUnit,
} from '../../../src/music/units';
import { getItemAt } from '../../../src/utils/arrays';
import { memoizeByIdentity } from '../../../src/utils/memoize';
import { listPakadPairs, listSignatures, type Signature } from './signatures';

/** Mandra Ga and taar Ma. */
const LOWEST_PITCH = -8;
const HIGHEST_PITCH = 17;

const FIGURE_WEIGHTS = { written: 1, throughSa: 0.7, turn: 0.25, turnInZigzagRaag: 0.08 };
const VADI_EMPHASIS = 1.4;
const LONG_HOLD_WEIGHT = 0.1;
const RESTRIKE_WEIGHT = 0.3;

export interface Edge {
  readonly node: MelodyNode;
  readonly weight: number;
}

export interface MelodyNode {
  readonly index: number;
  readonly swara: SwaraUnit;
  readonly pitch: number;
  /** Null for a hold and for the first note of a phrase. */
  readonly previousPitch: number | null;
  readonly isHold: boolean;
  readonly edges: Edge[];
}

export interface RaagModel {
  readonly nodes: readonly MelodyNode[];
  /** Leads to each note that can begin a phrase. */
  readonly entryEdges: readonly Edge[];
  readonly signatures: readonly Signature[];
  /** How idiomatic three consecutive pitches are: 1 in the raag's own lines, 0 if forbidden. */
  readonly weighFigure: (first: number, second: number, third: number) => number;
}

/** Identifies two moves in any octave. The second interval is within ±32 semitones. */
function getFigureKey(first: number, second: number, third: number): number {
  return 64 * getMoveKey(first, second) + third - second;
}

function mergeRepeats(pitches: readonly number[]): number[] {
  return pitches.filter((pitch, index) => pitch !== pitches[index - 1]);
}

/** The raag's lines as pitches, skipping `skippedSwaras`. */
function listLines(raag: Raag, skippedSwaras: readonly Swara[]): number[][] {
  function listPitches(line: readonly SwaraUnit[]): number[] {
    const pitches = line.filter(({ value }) => !skippedSwaras.includes(value)).map(getPitch);
    return pitches.length < line.length ? mergeRepeats(pitches) : pitches;
  }
  // Joined, so that the turns at the top and bottom of the scale are moves too.
  const scale = mergeRepeats(listPitches([...raag.aroha, ...raag.avaroha, ...raag.aroha]));
  // Any raag may touch the swara above Sa and return, even one that skips it in ascent.
  const aboveSa = listPitches(raag.avaroha).filter((pitch) => pitch > 0);
  const saTurn = aboveSa.length > 0 ? [0, Math.min(...aboveSa), 0] : [];
  return [scale, saTurn, ...[...raag.pakad, ...listPakadPairs(raag)].map(listPitches)];
}

function buildGrammar(raag: Raag, omittedSwaras: readonly Swara[]) {
  const moveKeys = new Set<number>();
  const figureKeys = new Set<number>();
  // A weak swara may be touched or skipped.
  for (const skippedSwaras of [omittedSwaras, [...omittedSwaras, ...raag.weakSwaras]]) {
    for (const line of listLines(raag, skippedSwaras)) {
      line.forEach((first, index) => {
        const [second, third] = [line[index + 1], line[index + 2]];
        if (second === undefined) return;
        moveKeys.add(getMoveKey(first, second));
        if (third !== undefined) figureKeys.add(getFigureKey(first, second, third));
      });
    }
  }

  function weighFigure(first: number, second: number, third: number): number {
    if (figureKeys.has(getFigureKey(first, second, third))) return FIGURE_WEIGHTS.written;
    if ((second - first) * (third - second) <= 0) {
      return raag.ladderUp ? FIGURE_WEIGHTS.turn : FIGURE_WEIGHTS.turnInZigzagRaag;
    }
    // Only Sa joins two runs. Elsewhere that would straighten a zigzag, as P D n does in Bageshree.
    return second % SWARAS.length === 0 ? FIGURE_WEIGHTS.throughSa : 0;
  }

  return { weighFigure, hasMove: (from: number, to: number) => moveKeys.has(getMoveKey(from, to)) };
}

function buildRaagModel(raag: Raag, omittedSwaras: readonly Swara[]): RaagModel {
  const { weighFigure, hasMove } = buildGrammar(raag, omittedSwaras);
  const isWeak = ({ value }: SwaraUnit) => raag.weakSwaras.has(value);
  const swaras = Array.from({ length: HIGHEST_PITCH - LOWEST_PITCH + 1 }, (_, index) =>
    findSwaraAtPitch(LOWEST_PITCH + index),
  )
    .filter((swara) => swara !== null)
    .filter(({ value }) => raag.swaras.has(value) && !omittedSwaras.includes(value));

  const nodes: MelodyNode[] = [];
  function addNode(swara: SwaraUnit, previousPitch: number | null, isHold = false): MelodyNode {
    const pitch = getPitch(swara);
    nodes.push({ index: nodes.length, swara, pitch, previousPitch, isHold, edges: [] });
    return getItemAt(nodes, -1);
  }

  const moves = swaras
    .map(getPitch)
    .flatMap((from) =>
      swaras.filter((swara) => hasMove(from, getPitch(swara))).map((swara) => addNode(swara, from)),
    );
  const entryEdges: Edge[] = [];
  for (const swara of swaras) {
    const pitch = getPitch(swara);
    const arrivals = moves.filter((move) => move.pitch === pitch);
    const departures = moves.filter((move) => move.previousPitch === pitch);
    for (const { previousPitch, edges } of arrivals) {
      for (const node of departures) {
        const weight = weighFigure(previousPitch ?? pitch, pitch, node.pitch);
        const emphasis = node.swara.value === raag.vadi ? VADI_EMPHASIS : 1;
        if (weight > 0) edges.push({ node, weight: emphasis * weight });
      }
    }
    if (isWeak(swara)) continue;

    const entry = addNode(swara, null);
    entry.edges.push(...departures.map((node) => ({ node, weight: 1 })));
    entryEdges.push({ node: entry, weight: 1 });
    if (!raag.restingSwaras.has(swara.value)) continue;

    const hold = addNode(swara, null, true);
    for (const { edges } of [entry, ...arrivals]) edges.push({ node: hold, weight: 1 });
    hold.edges.push(
      { node: hold, weight: LONG_HOLD_WEIGHT },
      { node: entry, weight: RESTRIKE_WEIGHT },
      ...departures.filter((node) => !isWeak(node.swara)).map((node) => ({ node, weight: 1 })),
    );
  }

  const signatures = listSignatures(raag).filter(
    ({ spelling }) => !omittedSwaras.some((swara) => spelling.includes(swara)),
  );
  return { nodes, entryEdges, signatures, weighFigure };
}

const getCompleteModel = memoizeByIdentity((raag: Raag) => buildRaagModel(raag, []));

export function getRaagModel(raag: Raag, omittedSwaras?: readonly Swara[]): RaagModel {
  return omittedSwaras ? buildRaagModel(raag, omittedSwaras) : getCompleteModel(raag);
}
