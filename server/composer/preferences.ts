import type { Division } from '../../src/music/model';
import type { Swara, Unit } from '../../src/music/units';

/** What a hint asks for. Every field is optional. */
export interface Preferences {
  length?: 'short' | 'long';
  cycleCount?: number;
  startMatra?: number;
  /** Set in place of `startMatra` when the taal has no khali, so that it is reported as not met. */
  startAccent?: 'khali';
  landingMatra?: number;
  gap?: 'bedam' | 'damdar';
  isChakradar?: boolean;
  isStepping?: boolean;
  division?: Division;
  kind?: 'bol' | 'swara';
  direction?: 'rising' | 'falling';
  register?: 'low' | 'middle' | 'high';
  difficulty?: 'easy' | 'hard';
  /** In any octave. A hint that names the octave sets `endingPitch` instead. */
  endingSwara?: Swara;
  endingPitch?: number;
  omittedSwaras?: readonly Swara[];
  phrase?: readonly Unit[];
}

/**
 * The same properties, as measured on music. A preference is met when its trait is identical,
 * so a trait that meets `phrase` or `omittedSwaras` is the preference's own array.
 */
export type Traits = Preferences;

export interface Rated {
  readonly traits: Traits;
  /** Lower is more musical. Does not include missed preferences. */
  readonly cost: number;
}

/** The cost of missing each preference. Each outweighs any difference in musical cost. */
const MISS_COSTS: Record<keyof Preferences, number> = {
  phrase: 600,
  kind: 400,
  omittedSwaras: 350,
  isChakradar: 300,
  isStepping: 250,
  gap: 200,
  division: 200,
  startMatra: 200,
  startAccent: 200,
  cycleCount: 150,
  endingSwara: 150,
  endingPitch: 150,
  landingMatra: 100,
  length: 100,
  direction: 100,
  register: 100,
  difficulty: 80,
};

export function listPreferenceKeys(preferences: Preferences): (keyof Preferences)[] {
  const keys = Object.keys(MISS_COSTS) as (keyof Preferences)[];
  return keys.filter((key) => preferences[key] !== undefined);
}

/** Best first, by musical cost plus missed preferences. */
export function sortByCost<Item extends Rated>(
  items: readonly Item[],
  preferences: Preferences,
  getCost = (item: Item) => item.cost,
): Item[] {
  const keys = listPreferenceKeys(preferences);
  return items
    .map((item) => ({
      item,
      totalCost: keys.reduce(
        (cost, key) => (item.traits[key] === preferences[key] ? cost : cost + MISS_COSTS[key]),
        getCost(item),
      ),
    }))
    .sort((left, right) => left.totalCost - right.totalCost)
    .map(({ item }) => item);
}
