// Tihais whose repeats each move by one step of the raag.
import type { Raag } from '../../../src/music/catalog';
import { stepSwara } from '../../../src/music/melody';
import { getPitch, type Unit } from '../../../src/music/units';
import { getItemAt } from '../../../src/utils/arrays';
import type { ComposerContext } from '../draft';
import { listSwaras } from '../melody/facts';
import type { RaagModel } from '../melody/raagModel';

function stepPhrase(raag: Raag, phrase: readonly Unit[], stepCount: number): Unit[] | null {
  const units = phrase.map((unit) =>
    unit.kind === 'swara' ? stepSwara(raag, unit, stepCount) : unit,
  );
  return units.every((unit) => unit !== null) ? units : null;
}

/** Whether `phrase` is a path in the raag's graph, with no weak swara at either end. */
function isIdiomatic(raag: Raag, model: RaagModel, phrase: readonly Unit[]): boolean {
  const swaras = listSwaras(phrase);
  let edges = model.entryEdges;
  for (const pitch of swaras.map(getPitch)) {
    const edge = edges.find(({ node }) => !node.isHold && node.pitch === pitch);
    if (!edge) return false;
    edges = edge.node.edges;
  }
  return !raag.weakSwaras.has(getItemAt(swaras, -1).value);
}

/**
 * Three repeats that end with `lastPhrase`, each `stepCount` steps above the one before.
 * Returns null if a repeat breaks the raag's moves. A phrase from the hint is exempt.
 */
export function buildSteppingPhrases(
  { raag, model, preferences }: ComposerContext,
  lastPhrase: readonly Unit[],
  stepCount: number,
): (readonly Unit[])[] | null {
  const phrases = [lastPhrase];
  for (const distance of [1, 2]) {
    const phrase = stepPhrase(raag, lastPhrase, -distance * stepCount);
    if (!phrase || !(preferences.phrase || isIdiomatic(raag, model, phrase))) return null;
    phrases.unshift(phrase);
  }
  return phrases;
}
