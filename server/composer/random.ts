import { uniformFloat32 } from 'pure-rand/distribution/uniformFloat32';
import { mersenne } from 'pure-rand/generator/mersenne';
import { getItemAt } from '../../src/utils/arrays';
import { sumNumbers } from '../../src/utils/numbers';

export function createRandom(seed: number) {
  const generator = mersenne(seed);
  const nextFloat = () => uniformFloat32(generator);

  function pickItem<Item>(items: readonly Item[]): Item {
    return getItemAt(items, Math.floor(nextFloat() * items.length));
  }

  /** Returns undefined when every weight is 0. */
  function pickWeightedItem<Item>(items: readonly Item[], getWeight: (item: Item) => number) {
    const weights = items.map(getWeight);
    let threshold = nextFloat() * sumNumbers(weights);
    for (let index = 0; index < items.length; index++) {
      threshold -= weights[index] ?? 0;
      if (threshold < 0) return items[index];
    }
    return undefined;
  }

  return { nextFloat, pickItem, pickWeightedItem };
}

export type Random = ReturnType<typeof createRandom>;
