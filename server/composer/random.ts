import { uniformFloat32 } from 'pure-rand/distribution/uniformFloat32';
import { mersenne } from 'pure-rand/generator/mersenne';
import { getItemAt } from '../../src/utils/arrays';
import { sumNumbers } from '../../src/utils/numbers';

export function createRandom(seed: number) {
  const generator = mersenne(seed);
  const nextFloat = () => uniformFloat32(generator);

  /** Returns -1 when every weight is 0. */
  function pickWeightedIndex(weights: readonly number[]): number {
    let threshold = nextFloat() * sumNumbers(weights);
    for (const [index, weight] of weights.entries()) {
      threshold -= weight;
      if (threshold < 0) return index;
    }
    return -1;
  }

  function pickItem<Item>(items: readonly Item[]): Item {
    return getItemAt(items, Math.floor(nextFloat() * items.length));
  }

  return { nextFloat, pickWeightedIndex, pickItem };
}

export type Random = ReturnType<typeof createRandom>;
