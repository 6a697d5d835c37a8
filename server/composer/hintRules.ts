import { findKhaliMatra, type Raag, type Taal } from '../../src/music/catalog';
import { readSwaraWord } from '../../src/music/text';
import type { Preferences } from './preferences';

export interface HintContext {
  readonly raag: Raag;
  readonly taal: Taal;
}

/** Returns null when the words cannot apply in this raag or taal. */
type ReadMatch = (groups: readonly string[], context: HintContext) => Preferences | null;

interface HintRule {
  readonly pattern: RegExp;
  readonly read: ReadMatch;
  /** What the rule means after "no" or "not". */
  readonly opposite?: Preferences;
}

const NUMBER_WORDS = [
  'one|a|an|single|ek',
  'two|do',
  'three|teen',
  'four|char',
  'five',
  'six',
  'seven',
  'eight',
  'nine',
  'ten',
  'eleven',
  'twelve',
  'thirteen',
  'fourteen',
  'fifteen',
  'sixteen',
];
const NUMBER = `(\\d+|${NUMBER_WORDS.join('|')})`;
const SWARA = '(vadi|samvadi|sa|re|ga|ma|pa|dha|ni|[srgmpdn])';
const START = '(?:(?:start|begin|enter)\\w*(?: (?:on|at|from))?|from)(?: the)?';
const ENDING = '(?:end|land|finish|rest|resolv|clos)\\w*(?: (?:on|at|with|in|to))?(?: the)?';
const NEGATION = "(?:no|not|nothing|without|avoid|don't(?: use| want)?)(?: too| very| any)?";

function parseNumber(word = ''): number {
  return (
    Number(word) ||
    NUMBER_WORDS.findIndex((spellings) => spellings.split('|').includes(word.toLowerCase())) + 1
  );
}

const readEndingSwara: ReadMatch = ([octave, variant = '', name = ''], { raag }) => {
  const register = octave
    ? ({ register: /mandra|low/i.test(octave) ? 'low' : 'high' } as const)
    : {};
  if (/vadi/i.test(name)) {
    return { ...register, endingSwara: /sam/i.test(name) ? raag.samvadi : raag.vadi };
  }
  const marks: Record<string, string> = { komal: '(k)', tivra: '(t)', teevra: '(t)' };
  const word = /shud/i.test(variant)
    ? name.charAt(0).toUpperCase().replace('M', 'm')
    : name + (marks[variant.toLowerCase()] ?? '');
  const units = readSwaraWord(word, raag);
  return units.ok && units.value[0]?.kind === 'swara'
    ? { ...register, endingSwara: units.value[0].value }
    : null;
};

const readKhaliStart: ReadMatch = (_, { taal }) => {
  const startMatra = taal.markers[0] === '0' ? 1 : findKhaliMatra(taal);
  return startMatra === null ? null : { startMatra };
};

/** The pattern matches whole words. Its first group is an optional negation. */
function defineRule(
  source: string,
  meaning: Preferences | ReadMatch,
  opposite?: Preferences,
): HintRule {
  return {
    pattern: new RegExp(
      `(?<![\\p{L}\\p{M}\\d])(${NEGATION} )?(?:${source})(?![\\p{L}\\p{M}\\d])`,
      'giu',
    ),
    read: typeof meaning === 'function' ? meaning : () => meaning,
    opposite,
  };
}

/** Applied in order. Each rule consumes its words, so longer phrases come first. */
export const HINT_RULES: readonly HintRule[] = [
  defineRule(
    `${NUMBER}[ -](?:full |whole )?(?:cycles?|a+[vw]arta?ans?|a+[vw]artana?s?|rounds?|bars?)`,
    ([count]) => ({ cycleCount: parseNumber(count) }),
  ),
  defineRule(`${ENDING} s[au]m`, {}),
  defineRule(`${ENDING} kha+li`, (_, { taal }) => ({ landingMatra: findKhaliMatra(taal) ?? 1 })),
  defineRule(`${ENDING} (?:matra |beat )?(\\d+)(?:st|nd|rd|th)?`, ([matra]) => ({
    landingMatra: parseNumber(matra),
  })),
  defineRule(
    `${ENDING} (?:(taar|upper|high|mandra|lower|low) )?(?:(komal|te+vra|tivra|shudd?ha?) )?${SWARA}`,
    readEndingSwara,
  ),
  defineRule(`${START} (?:s[au]m|first)|s[au]m (?:to s[au]m|se)`, { startMatra: 1 }),
  defineRule(`(?:${START} )?(?:kha+li|खाली)`, readKhaliStart),
  defineRule(
    `(?:${START} )?(?:matra|beat) ${NUMBER}|${START} (\\d+)(?:st|nd|rd|th)?|(\\d+)(?:st|nd|rd|th) (?:matra|beat)`,
    (groups) => ({ startMatra: parseNumber(groups.find(Boolean)) }),
  ),
  defineRule('be-?d[au]m|gapless|continuous|बेदम', { gap: 'bedam' }, { gap: 'damdar' }),
  defineRule('d[au]m+-?da+r|gaps?|pauses?|दमदार', { gap: 'damdar' }, { gap: 'bedam' }),
  defineRule('chakk?a?ra?-?dh?a+r|nested|चक्रदार', { isChakradar: true }, { isChakradar: false }),
  defineRule('tha+h|ekgun|barabar|single speed|slow(?:er|ly)?|ठाह', { division: 1 }),
  defineRule('d(?:u|oo)gu?na?|double(?: speed)?|दुगुन', { division: 2 }),
  defineRule('t(?:i|ee)gu?na?|triplets?|triple(?: speed)?|tish?ra|तिगुन', { division: 3 }),
  defineRule('ch(?:au|ou|ow|o)gu?na?|quadruple(?: speed)?|चौगुन', { division: 4 }),
  defineRule('bols?|tabla|pakhawaj|kathak|drums?|बोल', { kind: 'bol' }, { kind: 'swara' }),
  defineRule(
    's[wv]ara?s?|sargam|melod(?:y|ic)|vocal|sing(?:ing)?|स्वर',
    { kind: 'swara' },
    { kind: 'bol' },
  ),
  defineRule(
    'short(?:er)?|brief|small|compact|chh?ot[ai]|छोटी',
    { length: 'short' },
    { length: 'long' },
  ),
  defineRule('long(?:er)?|big|extended|lamb[ai]|लंबी', { length: 'long' }, { length: 'short' }),
  defineRule(
    'ris(?:e|es|ing)|ascend(?:ing)?|(?:going )?up(?:wards?)?|a+roh[ai]?|climb(?:ing)?',
    { direction: 'rising' },
    { direction: 'falling' },
  ),
  defineRule(
    'fall(?:s|ing)?|descend(?:ing)?|(?:going |coming )?down(?:wards?)?|ava?roh[ai]?',
    { direction: 'falling' },
    { direction: 'rising' },
  ),
  defineRule('low(?:er)?|deep|mandra', { register: 'low' }, { register: 'middle' }),
  defineRule('high(?:er)?|upper|ta+r', { register: 'high' }, { register: 'middle' }),
  defineRule('middle|madhya saptak', { register: 'middle' }),
  defineRule(
    'eas(?:y|ier)|simpler?|basic|beginners?',
    { difficulty: 'easy' },
    { difficulty: 'hard' },
  ),
  defineRule(
    'hard(?:er)?|difficult|complex|advanced|tricky|challenging|fast(?:er)?',
    { difficulty: 'hard' },
    { difficulty: 'easy' },
  ),
];
