// Samples paths through the raag's graph that follow a contour and meet fixed notes.
import { SUSTAIN, type Unit } from '../../../src/music/units';
import { WORK_PER_UNIT, type ComposerContext } from '../draft';
import type { Edge, MelodyNode } from './raagModel';
import { closesLoop } from './rating';
import type { Slot } from './slots';

const CONTOUR_TOLERANCE_SEMITONES = 3.5;
const LOOP_WEIGHT = 0.03;

/** A bell curve, indexed by whole semitones from the target pitch. */
const CONTOUR_WEIGHTS = Float64Array.from({ length: 48 }, (_, distance) =>
  Math.exp(-0.5 * (distance / CONTOUR_TOLERANCE_SEMITONES) ** 2),
);

function weighNode(slot: Slot, { swara, pitch, isHold }: MelodyNode): number {
  if (slot.fixedPitch !== null && pitch !== slot.fixedPitch) return 0;
  if (slot.allowedSwaras && !slot.allowedSwaras.has(swara.value)) return 0;
  return (
    (isHold ? slot.holdWeight : 1) * (CONTOUR_WEIGHTS[Math.abs(pitch - slot.targetPitch)] ?? 0)
  );
}

/**
 * A row for each slot and a column for each node, holding the total weight of the valid paths
 * onward from there. A walk that follows these weights always reaches the last slot.
 */
function computePathWeights(nodes: readonly MelodyNode[], slots: readonly Slot[]): Float64Array {
  const weights = new Float64Array(slots.length * nodes.length);
  let nextRowStart = weights.length;
  for (const slot of slots.toReversed()) {
    const rowStart = nextRowStart - nodes.length;
    for (const node of nodes) {
      let weight = weighNode(slot, node);
      if (weight > 0 && nextRowStart < weights.length) {
        let onwardWeight = 0;
        for (const edge of node.edges) {
          onwardWeight += edge.weight * (weights[nextRowStart + edge.node.index] ?? 0);
        }
        weight *= onwardWeight;
      }
      weights[rowStart + node.index] = weight;
    }
    nextRowStart = rowStart;
  }
  return weights;
}

/** `count` random melodies of one unit per slot, or none if no path meets the constraints. */
export function sampleMelodies(
  { model: { nodes, entryEdges }, random, budget }: ComposerContext,
  slots: readonly Slot[],
  count: number,
): Unit[][] {
  budget.remainingWork -= slots.length * nodes.length;
  const weights = computePathWeights(nodes, slots);
  const melodies: Unit[][] = [];
  while (melodies.length < count) {
    const units: Unit[] = [];
    const pitches: number[] = [];
    const weighEdge = ({ node, weight }: Edge) => {
      const pathWeight = weight * (weights[units.length * nodes.length + node.index] ?? 0);
      const isLoop =
        pathWeight > 0 && !node.isHold && closesLoop(pitches, pitches.length, node.pitch);
      return isLoop ? LOOP_WEIGHT * pathWeight : pathWeight;
    };
    for (let edges = entryEdges; units.length < slots.length;) {
      const node: MelodyNode | undefined = random.pickWeightedItem(edges, weighEdge)?.node;
      if (!node) return [];
      units.push(node.isHold ? SUSTAIN : node.swara);
      if (!node.isHold) pitches.push(node.pitch);
      edges = node.edges;
    }
    melodies.push(units);
    budget.remainingWork -= slots.length * WORK_PER_UNIT;
  }
  return melodies;
}
