// The part of "Why" that answers the hint.
import { describeMatra } from '../../src/music/tihai';
import { createSwara, describeSwara } from '../../src/music/units';
import { formatCount } from '../../src/utils/numbers';
import type { ParsedHint } from './hint';
import { comparePreferences, type Preferences, type Traits } from './preferences';

export const DIVISION_NAMES = {
  1: 'one note to a matra',
  2: 'dugun',
  3: 'tigun',
  4: 'chaugun',
  5: 'khand',
  6: 'chhagun',
  7: 'misra',
  8: 'athgun',
};

const MAX_QUOTED_WORD_COUNT = 6;

function describePreferences(
  preferences: Preferences,
): Record<keyof Preferences, string | undefined> {
  const {
    length,
    gap,
    direction,
    difficulty,
    division,
    endingSwara,
    cycleCount = 0,
    startMatra = 1,
    landingMatra = 1,
  } = preferences;
  return {
    length,
    gap,
    direction,
    difficulty,
    phrase: 'your phrase',
    kind: `${preferences.kind}s`,
    isChakradar: preferences.isChakradar ? 'chakradar' : 'no chakradar',
    division: division && DIVISION_NAMES[division],
    startMatra: `from ${describeMatra(startMatra)}`,
    landingMatra: `landing on ${describeMatra(landingMatra)}`,
    cycleCount: formatCount(cycleCount, 'cycle'),
    endingSwara: endingSwara && `ending on ${describeSwara(createSwara(endingSwara))}`,
    register: `${preferences.register} register`,
  };
}

export function reportOnHint({ preferences, unknownWords }: ParsedHint, traits: Traits): string[] {
  const descriptions = describePreferences(preferences);
  const comparisons = comparePreferences(preferences, traits);
  const listDescriptions = (isMet: boolean) =>
    comparisons
      .filter((comparison) => comparison.isMet === isMet)
      .map(({ key }) => descriptions[key])
      .join(', ');
  const met = listDescriptions(true);
  const unmet = listDescriptions(false);
  const unknown = unknownWords.slice(0, MAX_QUOTED_WORD_COUNT).join(' ');
  return [
    met && `As you asked: ${met}.`,
    unmet && `Could not be met here: ${unmet}.`,
    unknown && `Not understood: “${unknown}”.`,
  ].filter(Boolean);
}
