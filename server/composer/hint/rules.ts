import { findKhaliMatra, type Raag, type Taal } from '../../../src/music/catalog';
import { getPitch, PRIMARY_BOLS } from '../../../src/music/units';
import type { Preferences } from '../preferences';
import { listNamedSwaras, readSwaraName, SWARA } from './swaraNames';

export interface HintContext {
  readonly raag: Raag;
  readonly taal: Taal;
}

/** Returns null when the words cannot apply in this raag or taal. */
type ReadMatch = (
  groups: readonly string[],
  context: HintContext,
  earlier: Preferences,
) => Preferences | null;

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
const LETTER = '[\\w\\u00c0-\\u097f]';
const NUMBER = `(\\d+|${NUMBER_WORDS.join('|')})`;
// "Ma Ni" or "Ma, Pa and Ni". It stops before a phrase, as in "without Ma, S R G".
const SWARA_LIST = `(${SWARA}(?: ${SWARA}){0,6}(?:(?:,? (?:and|n?or|&) |[,/] ?)${SWARA}){0,6})(?! ${SWARA}| (?:${PRIMARY_BOLS.join('|')})\\b)`;
const START = '(?:(?:start|begin|enter)\\w*(?: (?:on|at|from))?|from)(?: the)?';
const ENDING = '(?:end|land|finish|rest|resolv|clos)\\w*(?: (?:on|at|with|in|to))?(?: the)?';
export const NEGATION =
  "(?:no|not|nothing|never|without|except|avoid(?:ing)?|skip(?:ping)?|omit(?:ting)?|leav(?:e|ing) out|don'?t)(?: use| using| want)?(?: too| so| that| very| any| the| a)?(?: notes?)?";

function parseNumber(word = ''): number {
  return (
    Number(word) ||
    NUMBER_WORDS.findIndex((spellings) => spellings.split('|').includes(word.toLowerCase())) + 1
  );
}

const readEnding: ReadMatch = ([madhya, name = ''], { raag }) => {
  if (/vadi/i.test(name)) return { endingSwara: /sam/i.test(name) ? raag.samvadi : raag.vadi };
  const swara = readSwaraName(name, raag);
  if (!swara) return null;
  const hasOctave = madhya !== undefined || swara.octave !== 'madhya';
  return hasOctave ? { endingPitch: getPitch(swara) } : { endingSwara: swara.value };
};

const readOmission: ReadMatch = (groups, { raag }, { omittedSwaras = [] }) => {
  const named = listNamedSwaras(groups.join(' '), raag);
  return named.length > 0 ? { omittedSwaras: [...new Set([...omittedSwaras, ...named])] } : null;
};

const readKhaliStart: ReadMatch = (_, { taal }) => {
  const startMatra = taal.markers[0] === '0' ? 1 : findKhaliMatra(taal);
  return startMatra === null ? { startAccent: 'khali' } : { startMatra };
};

/** The pattern matches whole words. Its first group is an optional negation. */
function defineRule(
  source: string,
  meaning: Preferences | ReadMatch,
  opposite?: Preferences,
): HintRule {
  return {
    pattern: new RegExp(`(?<!${LETTER})(${NEGATION} )?(?:${source})(?!${LETTER})`, 'gi'),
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
  // Several swaras after "ending with" are a phrase.
  defineRule(`${ENDING}(?= ${SWARA} ${SWARA})`, {}),
  defineRule(`${ENDING} (madhya |middle )?(vadi|samvadi|${SWARA})`, readEnding),
  defineRule(`${NEGATION} ${SWARA_LIST}|${SWARA_LIST} (?:ke bina|varjit|varjya)`, readOmission),
  defineRule('(?:a |one )?step (higher|lower)(?: each time)?', ([direction = '']) => ({
    isStepping: true,
    direction: /higher/i.test(direction) ? 'rising' : 'falling',
  })),
  defineRule('step(?:s|ping|ped|wise)?', { isStepping: true }, { isStepping: false }),
  defineRule(`${START} (?:s[au]m|first)|s[au]m (?:to s[au]m|se)|सम से`, { startMatra: 1 }),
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
  defineRule('khanda?|quintuplets?|fives|खंड', { division: 5 }),
  defineRule('chh?[ae]h?gun|sextuplets?', { division: 6 }),
  defineRule('mish?ra|septuplets?|sevens|मिश्र', { division: 7 }),
  defineRule('a+thgun', { division: 8 }),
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
