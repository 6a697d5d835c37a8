// The part of "Why" that answers the hint.
import type { Taal } from '../../../src/music/catalog';
import { describeStartMatra, type SuggestionRequest } from '../../../src/music/suggestion';
import { describeMatra } from '../../../src/music/tihai';
import { createSwara, describeSwara, findSwaraAtPitch, type Swara } from '../../../src/music/units';
import { formatCount } from '../../../src/utils/numbers';
import { listPreferenceKeys, type Preferences, type Traits } from '../preferences';
import { DIVISION_NAMES } from '../wording';
import type { ParsedHint } from './parseHint';

const MAX_QUOTED_WORD_COUNT = 6;

interface ReportContext extends Pick<SuggestionRequest, 'type'> {
  readonly taal: Taal;
}

function nameSwara(swara: Swara): string {
  return describeSwara(createSwara(swara));
}

/** A tihai that starts away from sam does not last whole cycles, so its sams are counted. */
function describeCycles({ cycleCount = 0, startMatra = 1 }: Preferences, { type }: ReportContext) {
  const cycles = formatCount(cycleCount, 'cycle');
  if (type === 'surmalika') return `${cycles} in each part`;
  if (startMatra === 1 || cycleCount === 0) return cycles;
  return cycleCount === 1
    ? 'landing on the next sam'
    : `passing ${formatCount(cycleCount - 1, 'sam')} before it lands`;
}

function describePreferences(
  preferences: Preferences,
  context: ReportContext,
): Record<keyof Preferences, string | null | undefined> {
  const { division, endingSwara, endingPitch = 0, startMatra = 1, landingMatra = 1 } = preferences;
  const ending = findSwaraAtPitch(endingPitch);
  return {
    length: preferences.length,
    gap: preferences.gap,
    direction: preferences.direction,
    difficulty: preferences.difficulty,
    phrase: 'your phrase',
    kind: `${preferences.kind}s`,
    isChakradar: preferences.isChakradar ? 'chakradar' : 'no chakradar',
    isStepping: preferences.isStepping ? 'stepping' : 'no stepping',
    division: division && DIVISION_NAMES[division],
    startMatra: `from ${describeStartMatra(context.taal, startMatra)}`,
    landingMatra: `landing on ${describeMatra(landingMatra)}`,
    startAccent: 'from khali',
    cycleCount: describeCycles(preferences, context),
    endingSwara: endingSwara && `ending on ${nameSwara(endingSwara)}`,
    endingPitch:
      ending && `ending on ${ending.octave === 'madhya' ? 'madhya ' : ''}${describeSwara(ending)}`,
    omittedSwaras: `without ${preferences.omittedSwaras?.map(nameSwara).join(' or ')}`,
    register: `${preferences.register} ${context.type === 'tihai' ? 'register' : 'sthayi'}`,
  };
}

export function reportOnHint(
  { preferences, unknownWords }: ParsedHint,
  traits: Traits,
  context: ReportContext,
): string[] {
  const descriptions = describePreferences(preferences, context);
  const listDescriptions = (isMet: boolean) =>
    listPreferenceKeys(preferences)
      .filter((key) => (preferences[key] === traits[key]) === isMet)
      .map((key) => descriptions[key])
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
