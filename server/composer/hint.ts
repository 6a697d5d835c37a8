import {
  buildBolDictionary,
  normalizeText,
  readBolWord,
  readSwaraWord,
} from '../../src/music/text';
import { isSoundUnit, type Unit } from '../../src/music/units';
import { collapseWhitespace } from '../../src/utils/strings';
import { HINT_RULES, type HintContext } from './hintRules';
import type { Preferences } from './preferences';

export interface ParsedHint {
  readonly preferences: Preferences;
  readonly unknownWords: readonly string[];
}

const MIN_PHRASE_STROKE_COUNT = 2;
const MAX_PHRASE_LENGTH = 24;
const BOL_DICTIONARY = buildBolDictionary([]);

const STOP_WORDS = new Set(
  `a an the and or but of for to in on at by with within inside after over across about that which is it be its i me my we please
  give make want like would need can could something some very quite really more bit little just only use using based
  phrase tihai tihais surmalika sam taal raag matra matras beat beats note notes octave saptak register speed se ki ka mein one`.split(
    /\s+/,
  ),
);

function splitWords(text: string): string[] {
  return text
    .split(/[\s,;:!?"“”()]+/)
    .map((word) => word.replace(/\.+$/, ''))
    .filter(Boolean);
}

/** The longest run of consecutive words that `readWord` accepts. */
function findLongestRun(
  words: readonly string[],
  readWord: (word: string) => readonly Unit[] | null,
) {
  let best = { startIndex: 0, wordCount: 0, units: [] as readonly Unit[] };
  let run = best;
  for (const [index, word] of words.entries()) {
    const units = readWord(word);
    run = units
      ? { ...run, wordCount: run.wordCount + 1, units: [...run.units, ...units] }
      : { startIndex: index + 1, wordCount: 0, units: [] };
    if (run.units.length > best.units.length) best = run;
  }
  return best;
}

function findPhrase(words: readonly string[], { raag }: HintContext) {
  const swaraRun = findLongestRun(words, (word) => {
    const units = readSwaraWord(word, raag);
    return units.ok ? units.value : null;
  });
  const bolRun = findLongestRun(words, (word) => {
    const units = readBolWord(word, BOL_DICTIONARY, raag);
    const isKnown =
      word !== 'S' &&
      units.ok &&
      units.value.every((unit) => !isSoundUnit(unit) || BOL_DICTIONARY.has(unit.value));
    return isKnown ? units.value : null;
  });
  const run = bolRun.units.length >= swaraRun.units.length ? bolRun : swaraRun;
  const units = run.units.slice(
    run.units.findIndex(isSoundUnit),
    run.units.findLastIndex(isSoundUnit) + 1,
  );
  return units.filter(isSoundUnit).length >= MIN_PHRASE_STROKE_COUNT &&
    units.length <= MAX_PHRASE_LENGTH
    ? { ...run, units }
    : null;
}

/** Reads keywords, then a phrase in notation, and reports whatever is left over. */
export function parseHint(hint: string, context: HintContext): ParsedHint {
  const preferences: Preferences = {};
  let text = collapseWhitespace(normalizeText(hint));
  for (const { pattern, read, opposite } of HINT_RULES) {
    for (const match of text.matchAll(pattern)) {
      const [matchedText, negation, ...groups] = match;
      const meaning = negation ? opposite : read(groups, context);
      if (!meaning) continue;
      Object.assign(preferences, meaning);
      text =
        text.slice(0, match.index) +
        ','.repeat(matchedText.length) +
        text.slice(match.index + matchedText.length);
    }
  }

  const words = splitWords(text);
  const phrase = findPhrase(words, context);
  if (phrase) {
    preferences.phrase = phrase.units;
    words.splice(phrase.startIndex, phrase.wordCount);
  }
  // Among bols, "ending on dha" names the stroke that every bol tihai already ends on.
  const isBolRequest = preferences.kind === 'bol' || preferences.phrase?.[0]?.kind === 'bol';
  if (isBolRequest && preferences.endingSwara?.toUpperCase() === 'D') {
    delete preferences.endingSwara;
  }
  return {
    preferences,
    unknownWords: words.filter(
      (word) => /[\p{L}\d]/u.test(word) && !STOP_WORDS.has(word.toLowerCase()),
    ),
  };
}
