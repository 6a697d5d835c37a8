// Finds notation in a hint. The app's word readers also accept English such as "sad" (Sa d) and
// "take" (Ta Ke), so a word must be spelled as notation before it is read.
import type { Raag } from '../../../src/music/catalog';
import { containsBol } from '../../../src/music/model';
import { buildBolDictionary, readBolWord, readSwaraWord } from '../../../src/music/text';
import { BUNDLED_BOLS, isSoundUnit, type Unit } from '../../../src/music/units';
import { getItemAt } from '../../../src/utils/arrays';
import { NEGATION } from './rules';

const MIN_STROKE_COUNT = 2;
const MAX_PHRASE_LENGTH = 24;
const BOL_DICTIONARY = buildBolDictionary([]);

const WORD = /(?:\([kt]\)|[^\s,;:!?"“”()|])+/g;
const WORD_SEPARATOR = /^[\s,|]*$/;

const LONG_SARGAM_WORD = /^(?:sa|re|ga|ma|pa|dha|ni){4,}$/i;

/** "S", ".NRG", "Ga", "GaMa(t)", "saregama" or "सारे", but not "sad", "saga" or "PAPA". */
const SWARA_SPELLINGS = [
  /^[srgmpdn.'_#-]+$/i,
  /^\.?(?:saa?|r[ei]|ga|ma|pa|dha|ni|nee)(?:['_#-]|\([kt]\))*$/i,
  /^(?:Sa|R[ei]|Ga|Ma|Pa|Dha|Ni|[.'_#-]|\([kt]\))+$/,
  LONG_SARGAM_WORD,
  /^(?!सम$)[\p{Script=Devanagari}.'_#-]+$/u,
];

/** Compounds that are typed without capitals. Any other must be one bol or be like "DhaGe". */
const BOL_SPELLINGS = [
  /dh|^t[ie]r.?k|^(?:t[ei]t[ea]|kita|taka|kata|gadi|g[ei]n[ae]|t[ui]na|k[ei]na|[nt]age|takita)+-*$/i,
  /^(?:\p{Lu}\p{Ll}+-*){2,}$|^\p{L}*-+$/u,
  /^[\p{Script=Devanagari}-]+$/u,
];

/** Spellings that no English word has. "ma", "pa", "tin" and "too" are not among them. */
const UNMISTAKABLE_SPELLINGS = [
  // Syllables and bols.
  /^(?:sa|ga|ni|ge|na|kre|thei|kita|takita|gadi)\b|^t[ie]r.?k|dh(?:a(?!r)|[ei])/i,
  LONG_SARGAM_WORD,
  // Swara letters: "S", "SRG", "gmP" and "gmdn", but not "PM" or "grr".
  /^[SRGMPDN]'?$|^(?=.*[SRGMPDN])[SRGMPDNrgmdn.'-]{3,}$|^(?!.*(.)\1)[rgmdn]{3,}$/,
  // A capital inside a word, or a mandra dot.
  /\p{Ll}\p{Lu}\p{Ll}|^\.\p{L}/u,
  // Devanagari that is not everyday Hindi.
  /^(?:सा|ग|म|प|ध|नि)$|सारेग|गमप|धा|धि|तिं|किट|थेई/,
];

/** Dha alone is the tabla's stroke, not the swara. */
const ONLY_DHA = /^(?:dha|धा|[\s,-])+$/i;

const INTRODUCTION = /(?:["“]|\b(?:phrase|notes|motif|use) ?: ?)$/i;
const NEGATED = new RegExp(`\\b${NEGATION} ["“]?$`, 'i');

interface Word {
  readonly text: string;
  readonly startIndex: number;
  readonly endIndex: number;
  readonly units: readonly Unit[];
}

function readSwaras(word: string, raag: Raag): readonly Unit[] | null {
  if (!SWARA_SPELLINGS.some((spelling) => spelling.test(word))) return null;
  const units = readSwaraWord(word, raag);
  return units.ok ? units.value : null;
}

function readBols(word: string, raag: Raag): readonly Unit[] | null {
  const isSpelledAsBols =
    BOL_DICTIONARY.has(word.toLowerCase()) || BOL_SPELLINGS.some((spelling) => spelling.test(word));
  // A number in a hint counts matras or cycles; it is not a ginti bol.
  if (!isSpelledAsBols || /\p{N}/u.test(word)) return null;
  const units = readBolWord(word, BOL_DICTIONARY, raag);
  return units.ok && units.value.every((unit) => !isSoundUnit(unit) || BUNDLED_BOLS.has(unit.value))
    ? units.value
    : null;
}

/** The words of `text`, without a closing full stop. */
export function listWords(text: string): Omit<Word, 'units'>[] {
  return [...text.matchAll(WORD)].map((match) => {
    const word = match[0].replace(/\.+$/, '');
    return { text: word, startIndex: match.index, endIndex: match.index + word.length };
  });
}

/** Each run of consecutive words that `readWord` accepts. */
function listRuns(text: string, readWord: (word: string) => readonly Unit[] | null): Word[][] {
  const runs: Word[][] = [];
  for (const word of listWords(text)) {
    const units = readWord(word.text);
    if (!units) continue;
    const previous = runs.at(-1)?.at(-1);
    if (!previous || !WORD_SEPARATOR.test(text.slice(previous.endIndex, word.startIndex))) {
      runs.push([]);
    }
    getItemAt(runs, -1).push({ ...word, units });
  }
  return runs;
}

function isPlainlyNotation(run: readonly Word[]): boolean {
  const swaraWords = run.filter(({ units }) => units.length === 1 && units[0]?.kind === 'swara');
  return (
    run.some(({ text }) => UNMISTAKABLE_SPELLINGS.some((spelling) => spelling.test(text))) ||
    // Each of "re ma pa" and "Ma Pa" is an English word, but the sequence is not English.
    new Set(swaraWords.filter(({ text }) => text.length <= 2).map(({ units }) => units[0]?.value))
      .size >= 3 ||
    swaraWords.filter(({ text }) => /^[A-Z][a-z]$/.test(text)).length >= 2
  );
}

/** The longest run of swaras or bols that is plainly notation or is introduced as a phrase. */
export function findPhrase(text: string, raag: Raag): Omit<Word, 'text'> | undefined {
  // Swaras first: "dha ga re" can be either, and the sort is stable.
  return [readSwaras, readBols]
    .flatMap((readWord) => listRuns(text, (word) => readWord(word, raag)))
    .flatMap((run) => {
      const { startIndex } = getItemAt(run, 0);
      const { endIndex } = getItemAt(run, -1);
      const before = text.slice(0, startIndex);
      const allUnits = run.flatMap((word) => word.units);
      const units = allUnits.slice(
        allUnits.findIndex(isSoundUnit),
        allUnits.findLastIndex(isSoundUnit) + 1,
      );
      const isPhrase =
        units.filter(isSoundUnit).length >= MIN_STROKE_COUNT &&
        units.length <= MAX_PHRASE_LENGTH &&
        !NEGATED.test(before) &&
        (containsBol(units) || !ONLY_DHA.test(text.slice(startIndex, endIndex))) &&
        (isPlainlyNotation(run) || INTRODUCTION.test(before));
      return isPhrase ? { startIndex, endIndex, units } : [];
    })
    .sort((left, right) => right.units.length - left.units.length)[0];
}
