// Reads the raag, taal, title, tempo and start from headings.
import { joinPatterns } from '../../../utils/strings';
import { foldSpelling, RAAGS, TAALS, type Raag, type Taal } from '../../catalog';
import { LAYAS, MAX_TEMPO_BPM, MAX_TITLE_LENGTH, MIN_TEMPO_BPM } from '../../model';
import { OCTAVES } from '../../units';
import { quoteExcerpt } from '../failure';
import type { TextDetails } from './lines';
import { findNumber } from './tokens';
import { isVocabulary } from './vocabulary';

export interface DetailHeading {
  readonly details: TextDetails;
  readonly warning?: string;
}

const MAX_HEADING_LENGTH = 200;
const MAX_NAME_WORD_COUNT = 3;
const MAX_TITLE_WORD_COUNT = 10;

const RAAG_KEYWORD = /^(?:r[aā]+ga?|राग)$/i;
const TAAL_KEYWORD = /^(?:t[aā]+la?|ताल)$/i;
const START_PHRASE =
  /(?:from|start\w* (?:on|at)) (?:the )?(?:(?:matra|beat) \d+|\d+\w{0,2} (?:matra|beat))/i;
const LAYA_PATTERNS = {
  vilambit: /vilambit|विल(?:ं|म्)बित/i,
  madhya: /madhya|मध्य/i,
  drut: /drut|द्रुत/i,
};

const TITLE_KEY = /title|name|शीर्षक/i;
const DETAIL_KEYS = [
  /r[aā]+ga?|राग/,
  /t[aā]+la?|ताल/,
  /laya?|लय|tempo|bpm/,
  /base octave/,
  /lands on|start(?:s|ing)? (?:on|from|at)/,
  new RegExp(`(?:${TITLE_KEY.source})(?= ?[:-])`),
];
// Groups: the key, then the value.
const DETAIL_HEADING = new RegExp(`^(${joinPatterns(DETAIL_KEYS)})[\\s:=—-]+(.+)$`, 'i');
const TEMPO_PHRASE = /[\d०-९.]+ ?bpm|(?:tempo|bpm|laya?|लय)[\s:=-]+[\d०-९]+/i;

function indexByName(entries: readonly (Raag | Taal)[]): ReadonlyMap<string, string> {
  return new Map(
    entries.flatMap(({ id, name, devanagari, aliases }) =>
      [...aliases, id, name, devanagari].map((spelling) => [foldSpelling(spelling), id] as const),
    ),
  );
}

const RAAG_IDS = indexByName(RAAGS);
const TAAL_IDS = indexByName(TAALS);

export function findTaalId(name: string): string | undefined {
  const key = foldSpelling(name);
  return (
    TAAL_IDS.get(key) ??
    TAAL_IDS.get(key.replace(/tala$/, 'tal')) ??
    TAAL_IDS.get(key.replace(/^(?:tala?|ताल)|(?:tala?|ताल)$/, ''))
  );
}

/** Each name in `words`, longest first at each position. */
function listNames(words: readonly string[], findId: (name: string) => string | undefined) {
  const names = [];
  for (let index = 0; index < words.length; index++) {
    for (let end = Math.min(words.length, index + MAX_NAME_WORD_COUNT); end > index; end--) {
      const nameWords = words.slice(index, end);
      const id = findId(nameWords.join(''));
      if (id) names.push({ id, nameWords, previousWord: words[index - 1] ?? '' });
    }
  }
  return names;
}

/** Many names are also everyday words, so one counts only after its keyword or among musical terms. */
export function findNamedDetails(text: string, maxWordCount = MAX_TITLE_WORD_COUNT): TextDetails {
  const words = text.slice(0, MAX_HEADING_LENGTH).match(/[\p{L}\p{M}]+/gu) ?? [];
  if (words.length > maxWordCount) return {};
  const raags = listNames(words, (name) => RAAG_IDS.get(foldSpelling(name)));
  const taals = listNames(words, findTaalId);
  const allNameWords = [...raags, ...taals].flatMap(({ nameWords }) => nameWords);
  const isMusical = words.every((word) => allNameWords.includes(word) || isVocabulary(word));
  const raag = raags.find(({ previousWord }) => isMusical || RAAG_KEYWORD.test(previousWord));
  const taal = taals.find(({ nameWords }) => isMusical || /t[aā]+l|ताल/i.test(nameWords.join('')));
  const startMatra = findNumber(START_PHRASE.exec(text.slice(0, MAX_HEADING_LENGTH))?.[0] ?? '');
  return {
    ...(raag && { raagId: raag.id }),
    ...(taal && { taalId: taal.id }),
    ...(startMatra && { startMatra }),
  };
}

function readTempo(text: string): DetailHeading {
  const laya = LAYAS.find((candidate) => LAYA_PATTERNS[candidate].test(text));
  const tempoBpm = findNumber(TEMPO_PHRASE.exec(text)?.[0] ?? '');
  const details = { ...(laya && { laya }) };
  if (tempoBpm === undefined) return { details };
  return tempoBpm >= MIN_TEMPO_BPM && tempoBpm <= MAX_TEMPO_BPM
    ? { details: { ...details, tempoBpm } }
    : {
        details,
        warning: `A tempo is ${MIN_TEMPO_BPM} to ${MAX_TEMPO_BPM} BPM, so ${tempoBpm} is not used.`,
      };
}

/** Cuts `text` to `maxLength` without leaving half of a surrogate pair. */
export function truncateText(text: string, maxLength: number): string {
  return text.length > maxLength ? text.slice(0, maxLength).replace(/[\ud800-\udbff]$/, '') : text;
}

/** Reads a line that starts with a key, such as "Raag: Yaman, Teentaal". Null for any other line. */
export function readDetailHeading(text: string): DetailHeading | null {
  const heading = text.slice(0, MAX_HEADING_LENGTH);
  const [, key, value] = DETAIL_HEADING.exec(heading) ?? [];
  if (!key || !value) return null;
  if (TITLE_KEY.test(key)) {
    return { details: { title: truncateText(value, MAX_TITLE_LENGTH) } };
  }
  if (/^base/i.test(key)) {
    const baseOctave = OCTAVES.find((octave) => octave === value.toLowerCase());
    return baseOctave ? { details: { baseOctave } } : null;
  }
  if (/^(?:lands|start)/i.test(key)) {
    const matra = /^sam\b/i.test(value) ? 1 : findNumber(value);
    if (!matra) return null;
    return { details: /^lands/i.test(key) ? { landingMatra: matra } : { startMatra: matra } };
  }

  if ((heading.match(/[\p{L}\p{M}]{4,}/gu)?.length ?? 0) > MAX_TITLE_WORD_COUNT) return null;
  const tempo = readTempo(heading);
  const details = { ...findNamedDetails(heading, Infinity), ...tempo.details };
  const warnUnknown = (noun: string) => ({
    details,
    warning: `${quoteExcerpt(value)} is not a ${noun} that Aamad knows, so the piece’s own is used.`,
  });
  if (RAAG_KEYWORD.test(key) && !details.raagId) return warnUnknown('raag');
  if (TAAL_KEYWORD.test(key) && !details.taalId) return warnUnknown('taal');
  return { ...tempo, details };
}
