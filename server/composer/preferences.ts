import type { Division } from '../../src/music/model';
import type { Swara, Unit } from '../../src/music/units';

/** What a hint asks for. Every field is optional. */
export interface Preferences {
  length?: 'short' | 'long';
  cycleCount?: number;
  startMatra?: number;
  landingMatra?: number;
  gap?: 'bedam' | 'damdar';
  isChakradar?: boolean;
  division?: Division;
  kind?: 'bol' | 'swara';
  direction?: 'rising' | 'falling';
  register?: 'low' | 'middle' | 'high';
  difficulty?: 'easy' | 'hard';
  endingSwara?: Swara;
  phrase?: readonly Unit[];
}

/** The same properties, as measured on a finished candidate. */
export type Traits = Preferences;

/** How much a missed preference counts against a candidate. */
const PREFERENCE_WEIGHTS: readonly (readonly [keyof Preferences, number])[] = [
  ['phrase', 60],
  ['kind', 40],
  ['isChakradar', 30],
  ['gap', 20],
  ['division', 20],
  ['startMatra', 20],
  ['cycleCount', 15],
  ['endingSwara', 15],
  ['landingMatra', 0],
  ['length', 10],
  ['direction', 10],
  ['register', 10],
  ['difficulty', 8],
];

export function comparePreferences(preferences: Preferences, traits: Traits) {
  return PREFERENCE_WEIGHTS.filter(([key]) => preferences[key] !== undefined).map(
    ([key, weight]) => ({
      key,
      weight,
      isMet: preferences[key] === traits[key],
    }),
  );
}

function computeMismatchCost(preferences: Preferences, traits: Traits): number {
  return comparePreferences(preferences, traits).reduce(
    (cost, { weight, isMet }) => (isMet ? cost : cost + weight),
    0,
  );
}

/** Best first, by musical cost plus missed preferences. */
export function sortByCost<Item extends { traits: Traits; cost: number }>(
  items: readonly Item[],
  preferences: Preferences,
): Item[] {
  return items
    .map((item) => ({ item, totalCost: item.cost + computeMismatchCost(preferences, item.traits) }))
    .sort((left, right) => left.totalCost - right.totalCost)
    .map(({ item }) => item);
}
