import { containsBol } from '../../../src/music/model';
import { normalizeText } from '../../../src/music/text';
import { collapseWhitespace } from '../../../src/utils/strings';
import type { Preferences } from '../preferences';
import { findPhrase, listWords } from './phrase';
import { HINT_RULES, type HintContext } from './rules';
import { abbreviateSwaraNames } from './swaraNames';

export interface ParsedHint {
  readonly preferences: Preferences;
  readonly unknownWords: readonly string[];
}

const STOP_WORDS = new Set(
  `a an the this and or but of for to in on at by with within inside after over across about that which is it be its i me my we please
  give make want like would need can could something some very quite really more bit little just only use using based
  phrase motif tihai tihais surmalika sam taal tala raag raga matra matras beat beats note notes octave saptak register speed jati se ki ka mein one`.split(
    /\s+/,
  ),
);

/** Replaces a range with punctuation of the same length, so that other indices stay valid. */
function maskRange(text: string, startIndex: number, endIndex: number): string {
  return text.slice(0, startIndex) + ';'.repeat(endIndex - startIndex) + text.slice(endIndex);
}

/** Reads keywords, then a phrase in notation, and reports whatever is left over. */
export function parseHint(hint: string, context: HintContext): ParsedHint {
  const preferences: Preferences = {};
  let text = abbreviateSwaraNames(collapseWhitespace(normalizeText(hint)));
  for (const { pattern, read, opposite } of HINT_RULES) {
    for (const match of text.matchAll(pattern)) {
      const [matchedText, negation, ...groups] = match;
      const meaning = negation ? opposite : read(groups, context, preferences);
      if (!meaning) continue;
      Object.assign(preferences, meaning);
      text = maskRange(text, match.index, match.index + matchedText.length);
    }
  }

  const phrase = findPhrase(text, context.raag);
  if (phrase) {
    preferences.phrase = phrase.units;
    text = maskRange(text, phrase.startIndex, phrase.endIndex);
  }
  // Among bols, "ending on dha" names the stroke that every bol tihai already ends on.
  const isBolRequest = preferences.kind === 'bol' || containsBol(preferences.phrase ?? null);
  if (isBolRequest && preferences.endingSwara?.toUpperCase() === 'D') {
    delete preferences.endingSwara;
  }
  return {
    preferences,
    unknownWords: listWords(text)
      .map((word) => word.text)
      .filter((word) => /[\p{L}\d]/u.test(word) && !STOP_WORDS.has(word.toLowerCase())),
  };
}
